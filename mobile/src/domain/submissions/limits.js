import { MEBIBYTE } from '../../constants/attachmentLimits';

export const MAX_PAGE_COUNT = 20;
export const MAX_SUBMISSION_BYTE_COUNT = 60 * MEBIBYTE;
