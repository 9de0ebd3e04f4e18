import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet } from 'react-native';

import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { usePlaintextCopy } from '../../hooks/usePlaintextCopy';
import { useServices } from '../../hooks/useServices';
import { Icon } from '../Icon';
import { Center, Overlay } from '../layout';

export const PAGE_ASPECT_RATIO = 1.4;
// Rendering a PDF decrypts the whole file, which is too costly for the thumbnails of list rows.
const MIN_PDF_PREVIEW_WIDTH = 64;

function FilePreview({ file }) {
  const { PdfView } = useServices().adapters;
  const { uri } = usePlaintextCopy({ ...file, ...file.thumbnail });
  if (!uri) return null;
  return (
    <Overlay
      backgroundColor={file.mediaType === MEDIA_TYPES.jpeg ? '$surfaceMuted' : '$paperWhite'}
    >
      {file.mediaType === MEDIA_TYPES.pdf ? (
        <PdfView uri={uri} isThumbnail />
      ) : (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Overlay>
  );
}

/** A decorative preview. It shows an icon while the file is loading or unavailable. */
export function FileThumbnail({ file, width, height = width * PAGE_ASPECT_RATIO }) {
  const isPdf = file.mediaType === MEDIA_TYPES.pdf;
  return (
    <Center
      aria-hidden
      pointerEvents="none"
      width={width}
      height={height}
      overflow="hidden"
      borderRadius="$page"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$surfaceMuted"
    >
      <Icon icon={isPdf ? FileText : ImageIcon} color="$textMuted" />
      {(!isPdf || width >= MIN_PDF_PREVIEW_WIDTH) && <FilePreview file={file} />}
    </Center>
  );
}
