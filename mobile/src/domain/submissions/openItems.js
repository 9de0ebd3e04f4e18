// What Home's to-dos need of the invoices. It is small enough to store, and holds on any later day.
import { listUnsentPages } from './keptInvoices';
import { getProvider } from './labels';
import { countPages } from './submissions';
import { sortByKey } from '../../utils/sortByKey';
import { createDeadlineCheck } from '../invoices/beihilfeDeadlines';
import { getInvoiceTitle, getUndisputedValue, isPaymentDueSoon } from '../invoices/invoices';

export const NO_OPEN_ITEMS = {
  payments: [],
  unsentPages: [],
  rejections: [],
  originals: [],
  claims: [],
};

function listPayments(invoices) {
  const payments = [...invoices.values()]
    .filter(({ value }) => value.dueDate !== null && value.paidDate === null)
    .map((invoice) => {
      const { personId, amountCents, dueDate } = getUndisputedValue(invoice);
      return {
        id: invoice.id,
        provider: getInvoiceTitle(invoice.value),
        personId,
        amountCents,
        dueDate,
      };
    });
  return sortByKey(payments, ({ id, dueDate }) => `${dueDate}/${id}`);
}

function describeRow(row) {
  const { id, type, createdAt, reference } = row;
  return { id, type, createdAt, reference, provider: getProvider(row) };
}

function listClaims(rows) {
  const claims = rows
    .filter(({ shares }) => shares?.beihilfe?.state === 'toFile')
    .map((row) => {
      const { state, deadline, expectedCents } = row.shares.beihilfe;
      return { type: row.type, provider: getProvider(row), state, deadline, expectedCents };
    });
  return sortByKey(claims, ({ deadline }) => deadline);
}

/** Takes the state of `createSubmissionRows`. Beihilfe's shares are certain only once it `isLoaded`. */
export function buildOpenItems({ rows, invoices, isLoaded }) {
  return {
    payments: listPayments(invoices),
    unsentPages: rows
      .filter((row) => listUnsentPages(row).length > 0)
      .map((row) => ({ ...describeRow(row), pageCount: countPages(listUnsentPages(row)) })),
    rejections: rows
      .filter(({ needsFix }) => needsFix)
      .map((row) => ({
        ...describeRow(row),
        rejectReason: row.rejectReason,
        rejectCode: row.rejectCode ?? null,
      })),
    originals: rows.filter(({ isOriginalDue }) => isOriginalDue).map(describeRow),
    claims: isLoaded ? listClaims(rows) : [],
  };
}

/** Returns the payments that are overdue or due soon, the earliest first. */
export const listDuePayments = ({ payments }, today) =>
  payments.filter(({ dueDate }) => isPaymentDueSoon({ dueDate, paidDate: null }, today));

/** Returns the Beihilfe claims whose deadline is near and has not passed, the nearest first. */
export const listDueClaims = ({ claims }, today) =>
  claims.filter(({ deadline }) => deadline >= today).filter(createDeadlineCheck(today));
