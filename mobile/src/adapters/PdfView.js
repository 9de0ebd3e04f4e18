import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { AppError } from '../utils/AppError';

const MAX_SCALE = 5;

function toAppError(cause) {
  const code = /password/i.test(cause.message) ? 'pdf_password_protected' : 'pdf_damaged';
  return new AppError(code, 'The native viewer cannot open the PDF', { cause });
}

/** Shows the local PDF at `uri`. */
export function PdfView({ uri, onLoad, onPageChange, onError }) {
  return (
    <Pdf
      source={{ uri }}
      style={styles.pdf}
      trustAllCerts={false}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
      onError={(error) => onError?.(toAppError(error))}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
