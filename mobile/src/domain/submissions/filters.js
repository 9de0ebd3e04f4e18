/** For each list filter, the statuses that it shows and the query that it sends to the server. */
export const SUBMISSION_FILTERS = {
  all: { statuses: ['queued', 'uploading', 'sent', 'received', 'rejected'], params: {} },
  open: { statuses: ['queued', 'uploading', 'sent'], params: { status: 'sent' } },
  received: { statuses: ['received'], params: { status: 'received' } },
  rejected: { statuses: ['rejected'], params: { status: 'rejected' } },
};

/** Returns the `submissions` that match the key `filterName` of `SUBMISSION_FILTERS`. */
export function filterSubmissions(submissions, filterName) {
  const { statuses } = SUBMISSION_FILTERS[filterName];
  return submissions.filter(({ status }) => statuses.includes(status));
}
