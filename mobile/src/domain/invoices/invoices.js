import { addCalendarDays } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';
import { getSuccessorIds } from '../record/formerIds';
import { invoiceKind } from '../record/kinds/invoice';

const DUE_SOON_DAY_COUNT = 7;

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

export const isToPay = ({ paidDate, amountCents, dueDate, iban }) =>
  paidDate === null && (amountCents > 0 || dueDate !== null || iban !== null);

/** Whether the unpaid invoice is overdue or due within DUE_SOON_DAY_COUNT days. */
export const isPaymentDueSoon = ({ paidDate, dueDate }, today) =>
  paidDate === null && dueDate !== null && dueDate <= addCalendarDays(today, DUE_SOON_DAY_COUNT);

/** Returns the entries of `invoices` whose payment is due soon, the earliest `dueDate` first. */
export function listDuePayments(invoices, today) {
  const dueInvoices = [...invoices.values()].filter(({ value }) => isPaymentDueSoon(value, today));
  return sortByKey(dueInvoices, ({ id, value }) => `${value.dueDate}/${id}`);
}
