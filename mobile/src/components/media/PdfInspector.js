import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { Column } from '../layout';

// Android's viewer loads a document only once it has a size.
const VIEW_SIZE = 64;

/** Resolves the requests of the `pdfInspection` service by loading each PDF invisibly. */
export function PdfInspector() {
  const { pdfInspection, adapters } = useServices();
  const { requests } = useStore(pdfInspection.store);
  return requests.map(({ uri, resolve, reject }) => (
    <Column
      key={uri}
      aria-hidden
      pointerEvents="none"
      position="absolute"
      width={VIEW_SIZE}
      height={VIEW_SIZE}
      opacity={0}
    >
      <adapters.PdfView uri={uri} onLoad={resolve} onError={reject} />
    </Column>
  ));
}
