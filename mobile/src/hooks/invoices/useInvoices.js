import { getInvoices } from '../../domain/invoices/invoices';
import { useRecordStore } from '../record/useRecord';

/** Returns the invoice entries by id. The map is empty until the record `isLoaded`. */
export function useInvoices() {
  return useRecordStore((state) => getInvoices(state.entries));
}

/** Returns undefined for a submission without details, and until the record `isLoaded`. */
export function useInvoice(invoiceId) {
  return useRecordStore((state) => getInvoices(state.entries).get(invoiceId));
}
