import { sumBy } from '../../utils/sumBy';
import { getShortfallCents, getYear } from '../invoices/shares';
import { getPaperClaimId } from '../submissions/paperClaims';

export function getStatementYear({ issuedAt }) {
  return getYear(issuedAt);
}

/** The server does not count a replaced statement as unread either. */
export const isUnread = ({ read, replaced }) => !read && !replaced;

/** Names what the amounts of a statement, or of one of its items, mean for the policyholder. */
export function getOutcome({ invoicedCents, reimbursedCents }) {
  if (reimbursedCents < 0) return 'reclaim';
  if (reimbursedCents === 0) return 'unpaid';
  return invoicedCents === 0 ? 'furtherPayment' : 'payment';
}

/** Sums the further payments and reclaims that followed the statement `statementId`. */
function sumLaterAdjustments(row, statementId) {
  const payments = row.reimbursement?.items ?? [];
  const lastIndex = payments.map((payment) => payment.statementId).lastIndexOf(statementId);
  const adjustments = payments.filter(
    ({ invoicedCents }, index) => lastIndex >= 0 && index > lastIndex && invoicedCents === 0,
  );
  return sumBy(adjustments, ({ reimbursedCents }) => reimbursedCents);
}

/** Returns what has become of the submission's payment. A later reclaim is no shortfall here. */
function getBalance(row, statementId) {
  const laterCents = sumLaterAdjustments(row, statementId);
  const { shortfallCents, expectedCents, receivedCents } = row.shares.insurer;
  const ownShortfallCents = getShortfallCents(expectedCents, receivedCents - laterCents);
  return { laterCents, shortfallCents: Math.min(shortfallCents, ownShortfallCents) };
}

const isDeductedShare = (share) => share?.state === 'paid' && share.deductedCents > 0;

/**
 * Joins the statement's items with their submissions' rows. `shortfallCents` and `laterCents` are
 * on a submission's last item only, so that they add up. A replaced statement has neither.
 * An item without a submission has its `paperRow`.
 *
 * @param {Map<string, import('../submissions/rows').SubmissionRow>} rowsById
 */
export function joinStatementItems({ id, items, replaced }, rowsById, paperRows = []) {
  const lastIndexes = new Map(items.map(({ submissionId }, index) => [submissionId, index]));
  return items.map((item, index) => {
    const row = rowsById.get(item.submissionId) ?? null;
    const paperRow = paperRows.find((other) => other.id === getPaperClaimId(id, index)) ?? null;
    const insurerShare = replaced ? undefined : row?.shares?.insurer;
    const hasBalance = insurerShare && lastIndexes.get(item.submissionId) === index;
    return {
      ...item,
      ...(hasBalance ? getBalance(row, id) : { laterCents: 0, shortfallCents: 0 }),
      id: String(index),
      row,
      paperRow,
      outcome: getOutcome(item),
      isDeducted: isDeductedShare(insurerShare ?? paperRow?.shares.insurer),
    };
  });
}

/** Returns the rows that a statement of `year` settled by post. */
export function listPostalRows(countedRows, year) {
  return countedRows.filter(
    ({ postalStatementOn }) =>
      postalStatementOn && getStatementYear({ issuedAt: postalStatementOn }) === year,
  );
}
