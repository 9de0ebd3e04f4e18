import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { getSuccessorIds } from '../record/formerIds';
import { invoiceKind } from '../record/kinds/invoice';

const DUE_SOON_DAY_COUNT = 7;
const FIGURE_FIELD_NAMES = [
  'personId',
  'rates',
  'amountCents',
  'statedAmountCents',
  'postalReimbursementCents',
  'beihilfePaidCents',
];

/** The value of a submission without details. */
export const BLANK_INVOICE = invoiceKind.schema.parse({});

const resolvedInvoices = new WeakMap();

function resolvePeople(entries) {
  const successorIds = getSuccessorIds(entries);
  function resolvePerson(invoice) {
    const { personId } = invoice.value;
    if (personId === null || entries.person.has(personId)) return invoice;
    return {
      ...invoice,
      value: { ...invoice.value, personId: successorIds.get(personId) ?? null },
    };
  }
  return new Map([...entries.invoice].map(([id, invoice]) => [id, resolvePerson(invoice)]));
}

/**
 * Returns the invoice entries by id. A `personId` is that of a present person: the successor of a
 * merged one, and null for a deleted one. The result changes only with the invoices or the people.
 */
export function getInvoices(entries) {
  if (resolvedInvoices.get(entries.invoice)?.people !== entries.person) {
    resolvedInvoices.set(entries.invoice, {
      people: entries.person,
      invoices: resolvePeople(entries),
    });
  }
  return resolvedInvoices.get(entries.invoice).invoices;
}

export const getInvoiceTitle = invoiceKind.getName;

/** It stays true until the server has the submission, so a queued or sent one takes precedence. */
export const isKept = ({ keptAt }) => keptAt !== null;

/**
 * Returns the entry's `value` with null in each field that the figures depend on and the phones
 * dispute. Without such a field, it is `value` itself.
 */
export function getUndisputedValue({ value, disputes }) {
  const disputedNames = disputes
    .flatMap(({ fieldNames }) => fieldNames)
    .filter((name) => FIGURE_FIELD_NAMES.includes(name));
  if (disputedNames.length === 0) return value;
  return { ...value, ...Object.fromEntries(disputedNames.map((name) => [name, null])) };
}

/** Each date falls back to the other, then to the earliest day on which the invoice existed. */
export function getInvoiceDates(invoice, enteredAt) {
  const { invoiceDate, treatmentDate, paidDate, dueDate } = invoice ?? BLANK_INVOICE;
  const fallbackDate =
    invoiceDate ??
    treatmentDate ??
    [paidDate, dueDate, toCalendarDate(new Date(enteredAt))].filter(Boolean).sort()[0];
  return { invoiceDate: fallbackDate, treatmentDate: treatmentDate ?? fallbackDate };
}

const hasPaymentRequest = ({ dueDate, iban }) => Boolean(dueDate || iban);

/** A prescription comes with the pharmacy's receipt, unless it has a `dueDate` or an `iban`. */
export const isPaidAtPharmacy = (invoice, type) =>
  type === 'prescription' && !hasPaymentRequest(invoice);

export const isToPay = (invoice, type) =>
  invoice.paidDate === null &&
  !isPaidAtPharmacy(invoice, type) &&
  (invoice.amountCents > 0 || hasPaymentRequest(invoice));

/** Whether the unpaid invoice is overdue or due within DUE_SOON_DAY_COUNT days. */
export const isPaymentDueSoon = ({ paidDate, dueDate }, today) =>
  paidDate === null && dueDate !== null && dueDate <= addCalendarDays(today, DUE_SOON_DAY_COUNT);
