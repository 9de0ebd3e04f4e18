const PENDING_STATUSES = {
  queued: ['sent', 'received'],
  uploading: ['sent', 'received'],
  sent: ['received'],
  received: [],
  rejected: [],
};

/** Derives the events from `status`, `createdAt` and `sentAt`, for a submission without `history`. */
function deriveHistory({ status, createdAt, sentAt }) {
  const firstEvent = sentAt
    ? { status: 'sent', occurredAt: sentAt }
    : { status: 'queued', occurredAt: createdAt };
  return status === 'received' || status === 'rejected' ? [firstEvent, { status }] : [firstEvent];
}

/** Returns the past events as `{ status, occurredAt }`, oldest first. */
export function listHistoryEvents(submission) {
  const { history = deriveHistory(submission), reimbursement } = submission;
  return reimbursement
    ? [...history, { status: 'reimbursed', occurredAt: reimbursement.postedAt }]
    : history;
}

/** Returns the statuses that are expected to follow `status`. */
export const listPendingStatuses = ({ status }) => PENDING_STATUSES[status];
