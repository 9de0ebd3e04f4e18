import { BLANK_INVOICE, getInvoiceDates, getInvoices } from '../../domain/invoices/invoices';
import { buildRateTable, findTerms } from '../../domain/invoices/rates';
import { buildSave, combineEdits } from '../../domain/record/edits';
import { KINDS } from '../../domain/record/kinds';
import { toCalendarDate } from '../../utils/dates';

const KIND = 'invoice';

/** An invoice keeps its stored rates for as long as it keeps its person. */
function applyRates(entries, { invoiceId, value, sentAt }, rateTable) {
  const previousValue = getInvoices(entries).get(invoiceId)?.value ?? value;
  const storedPersonId = entries.invoice.get(invoiceId)?.value.personId;
  const isSamePerson = [previousValue.personId, storedPersonId].includes(value.personId);
  // With personId=null, the invoice could get the policyholder's rates and deductible.
  if (previousValue.isPersonDeleted && isSamePerson) return { ...value, personId: storedPersonId };
  if (value.rates && isSamePerson) return value;
  const { treatmentDate } = getInvoiceDates(value, sentAt ?? Date.now());
  const { rates } = findTerms(rateTable, { personId: value.personId, treatmentDate });
  return { ...value, rates };
}

function buildInvoiceEdit(entries, { invoiceId, changes, sentAt, rateTable }, author) {
  const { value = BLANK_INVOICE, versions = [] } = entries.invoice.get(invoiceId) ?? {};
  const changedFields = typeof changes === 'function' ? changes(value, invoiceId) : changes;
  const changedValue = KINDS[KIND].schema.parse({ ...value, ...changedFields });
  const save = {
    kind: KIND,
    entryId: invoiceId,
    value: applyRates(entries, { invoiceId, value: changedValue, sentAt }, rateTable),
    openedVersions: versions,
  };
  return buildSave(entries, save, author);
}

/**
 * Writes the private details of submissions to the record. `getSentAt(invoiceId)` returns when the
 * server got the submission, or null.
 */
export function createInvoiceService({ getSentAt, record, session }) {
  /**
   * Applies `changes`, an object of fields or a function of the current value and id, in one
   * transaction with `otherRows`. A submission gets its entry with its first detail.
   */
  function updateInvoices(invoiceIds, changes, otherRows) {
    function buildEdit(entries, author) {
      const { account } = session.store.getState();
      const rateTable = buildRateTable(account, [...entries.person.values()]);
      return combineEdits(
        invoiceIds.map((invoiceId) =>
          buildInvoiceEdit(
            entries,
            { invoiceId, changes, sentAt: getSentAt(invoiceId), rateTable },
            author,
          ),
        ),
      );
    }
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
