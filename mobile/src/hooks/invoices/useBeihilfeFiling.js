import { toCalendarDate } from '../../utils/dates';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

/** A mutation that marks the invoices `invoiceIds` as filed with Beihilfe today. */
export function useBeihilfeFiling(options) {
  const { invoices } = useServices();
  return useMutationWithErrorToast(
    (invoiceIds) =>
      invoices.updateInvoices(invoiceIds, ({ beihilfeFiledDate }) => ({
        beihilfeFiledDate: beihilfeFiledDate ?? toCalendarDate(new Date()),
      })),
    options,
  );
}
