// What the statements, in the mailbox or by post, say about one row. An item with
// invoicedCents=0 is a further payment or a reclaim, and any other is a first payment.
import { sumBy } from '../../utils/sumBy';

export const hasFirstPayment = ({ reimbursement }) => reimbursement?.invoicedCents > 0;

/** Whether only the user can supply the amount, as `statedAmountCents`, beside a payment. */
export const needsStatedAmount = (row) =>
  (row.invoice?.amountCents ?? null) === null && !hasFirstPayment(row);

export function getAmountCents(row) {
  if (needsStatedAmount(row)) return row.invoice?.statedAmountCents ?? null;
  return row.invoice?.amountCents ?? row.reimbursement.invoicedCents;
}

/** A first payment in the mailbox replaces the entered one, unless a statement by post follows it. */
export function acceptsPostalPayment(row) {
  const { reimbursement, postalStatementOn } = row;
  if (!hasFirstPayment(row)) return true;
  if (!postalStatementOn) return false;
  return reimbursement.items.every(
    ({ invoicedCents, issuedAt }) => invoicedCents === 0 || issuedAt <= postalStatementOn,
  );
}

/** Returns the entered payment if it counts. It is the insurer's total up to that statement. */
export const getPostalCents = (row) =>
  acceptsPostalPayment(row) ? (row.invoice?.postalReimbursementCents ?? null) : null;

export const lacksPostalPayment = (row) =>
  Boolean(row.postalStatementOn) &&
  row.status !== 'rejected' &&
  acceptsPostalPayment(row) &&
  getPostalCents(row) === null;

/** Returns the items of the mailbox's statements that add to a payment entered for `row`. */
export const listItemsAfterPostal = (row) =>
  (row.reimbursement?.items ?? []).filter(
    ({ issuedAt }) => !hasFirstPayment(row) || issuedAt > row.postalStatementOn,
  );

/** Returns whether the insurer has decided on `row`, and what it has paid in total. */
export function readInsurerPayment(row) {
  const postalCents = getPostalCents(row);
  const totalCents =
    postalCents === null
      ? (row.reimbursement?.reimbursedCents ?? 0)
      : postalCents + sumBy(listItemsAfterPostal(row), ({ reimbursedCents }) => reimbursedCents);
  return {
    hasDecision: hasFirstPayment(row) || postalCents !== null,
    receivedCents: Math.max(0, totalCents),
  };
}
