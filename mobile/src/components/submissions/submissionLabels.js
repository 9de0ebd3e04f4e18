import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Pill from 'lucide-react-native/icons/pill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { countPages } from '../../domain/submissions/submissions';

export const TYPE_ICONS = { invoice: ReceiptText, prescription: Pill, contractDoc: FilePenLine };

/** Returns the page numbers that the file at `index` covers: "3" or "3–5". */
export function formatPageRange(files, index) {
  const firstPageNumber = countPages(files.slice(0, index)) + 1;
  const { pageCount } = files[index];
  return pageCount > 1
    ? `${firstPageNumber}–${firstPageNumber + pageCount - 1}`
    : `${firstPageNumber}`;
}

/** Returns a PDF's name, or a photo's page number. */
export function getFileLabel(files, index, t) {
  return (
    files[index].name ?? t('submissions.page.label', { pageRange: formatPageRange(files, index) })
  );
}
