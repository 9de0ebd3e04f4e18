import { MEBIBYTE } from '../../constants/attachmentLimits';

export const MAX_PAGE_COUNT = 20;
export const MAX_SUBMISSION_BYTE_COUNT = 60 * MEBIBYTE;
export const MAX_NOTE_LENGTH = 500;

/** For each list filter, the statuses that it shows and the query that it sends to the server. */
export const SUBMISSION_FILTERS = {
  all: { statuses: ['queued', 'uploading', 'sent', 'received', 'rejected'], params: {} },
  open: { statuses: ['queued', 'uploading', 'sent'], params: { status: 'sent' } },
  received: { statuses: ['received'], params: { status: 'received' } },
  rejected: { statuses: ['rejected'], params: { status: 'rejected' } },
};
