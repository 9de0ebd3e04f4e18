import { BLANK_INVOICE } from '../../domain/invoices/invoices';
import { buildSave, combineEdits } from '../../domain/record/edits';
import { KINDS } from '../../domain/record/kinds';
import { toCalendarDate } from '../../utils/dates';

const KIND = 'invoice';

function buildInvoiceEdit(entries, { invoiceId, changes }, author) {
  const { value = BLANK_INVOICE, versions = [] } = entries.invoice.get(invoiceId) ?? {};
  const changedFields = typeof changes === 'function' ? changes(value) : changes;
  const save = {
    kind: KIND,
    entryId: invoiceId,
    value: KINDS[KIND].schema.parse({ ...value, ...changedFields }),
    openedVersions: versions,
  };
  return buildSave(entries, save, author);
}

/** Writes the private details of submissions to the record. */
export function createInvoiceService({ record }) {
  /**
   * Applies `changes`, an object of fields or a function from the current value to one, in one
   * transaction with `otherRows`. A submission gets its entry with its first detail.
   */
  function updateInvoices(invoiceIds, changes, otherRows) {
    const buildEdit = (entries, author) =>
      combineEdits(
        invoiceIds.map((invoiceId) => buildInvoiceEdit(entries, { invoiceId, changes }, author)),
      );
    return record.applyEdit(invoiceIds, buildEdit, otherRows);
  }

  const updateInvoice = (invoiceId, changes, otherRows) =>
    updateInvoices([invoiceId], changes, otherRows);

  return {
    updateInvoices,
    updateInvoice,
    markPaid: (invoiceId) =>
      updateInvoice(invoiceId, ({ paidDate }) => ({
        paidDate: paidDate ?? toCalendarDate(new Date()),
      })),
    markUnpaid: (invoiceId) => updateInvoice(invoiceId, { paidDate: null }),
    deleteInvoice: (invoiceId) => record.deleteEntries(KIND, [invoiceId]),
  };
}
