import { addCalendarDays, getEarliestDate } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { listPossibleValues } from '../record/alternatives';
import { SELF_PERSON_ID } from '../record/entries';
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

const DATE_FIELD_NAMES = ['invoiceDate', 'treatmentDate', 'dueDate'];

/** The value of a submission without details. */
export const BLANK_INVOICE = invoiceKind.schema.parse({});

const resolvedInvoices = new WeakMap();

function resolvePeople(entries) {
  const successorIds = getSuccessorIds(entries);
  function resolvePerson(invoice) {
    const { personId } = invoice.value;
    if (personId === null || entries.person.has(personId)) return invoice;
    const personFields = successorIds.has(personId)
      ? { personId: successorIds.get(personId) }
      : { personId: null, isPersonDeleted: personId !== SELF_PERSON_ID };
    return { ...invoice, value: { ...invoice.value, ...personFields } };
  }
  return new Map([...entries.invoice].map(([id, invoice]) => [id, resolvePerson(invoice)]));
}

/**
 * Returns the invoice entries by id. A `personId` is that of a present person: the successor of a
 * merged one, and null for a deleted one, in which case the value has `isPersonDeleted`. The result
 * changes only with the invoices or the people.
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
 * Returns the entry's `value` with null in each figure that the phones dispute, and the earliest
 * option of a disputed date, so that no deadline is missed. Without either, it is `value` itself.
 */
export function getUndisputedValue(invoice) {
  const findEarliestOption = (name) =>
    getEarliestDate(listPossibleValues(invoice).flatMap((value) => value[name] ?? []));
  const replacements = invoice.disputes
    .flatMap(({ fieldNames }) => fieldNames)
    .flatMap((name) => {
      if (FIGURE_FIELD_NAMES.includes(name)) return [[name, null]];
      return DATE_FIELD_NAMES.includes(name) ? [[name, findEarliestOption(name)]] : [];
    });
  if (replacements.length === 0) return invoice.value;
  return { ...invoice.value, ...Object.fromEntries(replacements) };
}

/** Returns the undisputed values of those `invoiceIds` that exist, each with its `invoiceId`. */
export const listUndisputedValues = (invoices, invoiceIds) =>
  invoiceIds
    .filter((invoiceId) => invoices.has(invoiceId))
    .map((invoiceId) => ({ ...getUndisputedValue(invoices.get(invoiceId)), invoiceId }));

/** Each date falls back to the other, then to the earliest day on which the invoice existed. */
export function getInvoiceDates(invoice, enteredAt) {
  const { invoiceDate, treatmentDate, paidDate, dueDate } = invoice ?? BLANK_INVOICE;
  const fallbackDate =
    invoiceDate ??
    treatmentDate ??
    getEarliestDate([paidDate, dueDate, toCalendarDate(new Date(enteredAt))].filter(Boolean));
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
