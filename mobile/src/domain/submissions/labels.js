import { getInvoiceTitle } from '../invoices/invoices';

/** Returns the provider or the payee of a row, or null. */
export const getProvider = ({ invoice }) => invoice && getInvoiceTitle(invoice);

export const getRowName = (row, t) => getProvider(row) ?? t(`submissions.types.${row.type}`);

/** Returns the back office's reason, or the translation of the upload's `rejectCode`. */
export function getRejectReason({ rejectReason, rejectCode }, t) {
  return rejectReason ?? t([`errors.${rejectCode}`, 'submissions.rejection.unknownReason']);
}
