import { sortByKey } from '../../utils/sortByKey';
import { isDecided } from '../invoices/shares';

const PENDING_STATUSES = {
  queued: ['sent', 'received'],
  uploading: ['sent', 'received'],
  sent: ['received'],
};

/** Derives the events of a submission that the index does not have yet. */
function deriveHistory({ status, createdAt, sentAt }) {
  const firstEvent = sentAt
    ? { status: 'sent', occurredAt: sentAt }
    : { status: 'queued', occurredAt: createdAt };
  return status === 'rejected' ? [firstEvent, { status }] : [firstEvent];
}

function listStatementEvents({ reimbursement, postalStatementOn }) {
  const events = [
    reimbursement && {
      status: reimbursement.reimbursedCents > 0 ? 'reimbursed' : 'statement',
      occurredAt: reimbursement.postedAt,
    },
    postalStatementOn && { status: 'postalStatement', occurredOn: postalStatementOn },
  ].filter(Boolean);
  return sortByKey(events, ({ occurredAt, occurredOn }) => occurredAt ?? occurredOn);
}

/** Returns the past events of `row`, oldest first, each with `occurredAt` or a date `occurredOn`. */
export function listHistoryEvents(row, replacement) {
  return [
    ...(row.history ?? deriveHistory(row)),
    ...listStatementEvents(row),
    ...(replacement ? [{ status: 'resent', occurredAt: replacement.createdAt }] : []),
  ];
}

/** Returns the statuses that are expected to follow. A statement makes a receipt unnecessary. */
export function listPendingStatuses(row) {
  const hasDecision =
    listStatementEvents(row).length > 0 || (row.shares && isDecided(row.shares.insurer));
  return row.status === 'sent' && hasDecision ? [] : (PENDING_STATUSES[row.status] ?? []);
}
