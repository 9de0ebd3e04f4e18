export function getStatementYear({ issuedAt }) {
  return Number(issuedAt.slice(0, 4));
}

/** The server does not count a replaced statement as unread either. */
export const isUnread = ({ read, replaced }) => !read && !replaced;

/** Names what the amounts of a statement, or of one of its items, mean for the policyholder. */
export function getOutcome({ invoicedCents, reimbursedCents }) {
  if (reimbursedCents < 0) return 'reclaim';
  if (reimbursedCents === 0) return 'unpaid';
  return invoicedCents === 0 ? 'furtherPayment' : 'payment';
}

/**
 * Joins the statement's items with their submissions' rows. `shortfallCents` is what the insurer is
 * still short after all current statements. It is on the submission's last item, so that it adds up.
 *
 * @param {Map<string, import('../submissions/rows').SubmissionRow>} rowsById
 */
export function joinStatementItems({ items, replaced }, rowsById) {
  const lastIndexes = new Map(items.map(({ submissionId }, index) => [submissionId, index]));
  return items.map((item, index) => {
    const row = rowsById.get(item.submissionId) ?? null;
    const insurerShare = replaced ? null : (row?.shares?.insurer ?? null);
    const isLastItem = lastIndexes.get(item.submissionId) === index;
    return {
      ...item,
      id: String(index),
      row,
      outcome: getOutcome(item),
      shortfallCents: isLastItem ? (insurerShare?.shortfallCents ?? 0) : 0,
      isDeducted: insurerShare?.state === 'paid' && insurerShare.deductedCents > 0,
    };
  });
}

/** Returns the rows that a statement of `year` settled by post, and whose amount is not known. */
export function listRowsWithoutPostalAmount(countedRows, year) {
  return countedRows.filter(
    ({ postalStatementOn, shares }) =>
      postalStatementOn &&
      getStatementYear({ issuedAt: postalStatementOn }) === year &&
      shares?.insurer.state === 'pending',
  );
}
