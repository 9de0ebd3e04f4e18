import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { Column } from '../layout';

/** Answers the requests of the `pdfInspection` service by loading the PDF invisibly. */
export function PdfInspector() {
  const { pdfInspection, adapters } = useServices();
  const request = useStore(pdfInspection.store, (state) => state.request);
  if (!request) return null;
  // Android's viewer loads a document only once it has a size.
  return (
    <Column aria-hidden pointerEvents="none" position="absolute" width={64} height={64} opacity={0}>
      <adapters.PdfView
        key={request.uri}
        uri={request.uri}
        onLoad={request.resolve}
        onError={request.reject}
      />
    </Column>
  );
}
