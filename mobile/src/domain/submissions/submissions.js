import { MAX_PAGE_COUNT, MAX_SUBMISSION_BYTE_COUNT } from './limits';
import { AppError } from '../../utils/AppError';
import { sumBy } from '../../utils/sumBy';

export const countPages = (files) => sumBy(files, ({ pageCount }) => pageCount);

export const countBytes = (files) => sumBy(files, ({ byteCount }) => byteCount);

export const isUnsent = ({ status }) => status === 'queued' || status === 'uploading';

export const canBeForeign = (type) => type !== 'contractDoc';

/** Returns `files` with `file` appended, or throws if the result exceeds a submission's limits. */
export function appendFile(files, file) {
  const nextFiles = [...files, file];
  const pageCount = countPages(nextFiles);
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError(
      file.pageCount > 1 ? 'pdf_too_long' : 'too_many_pages',
      `pageCount=${pageCount} exceeds MAX_PAGE_COUNT=${MAX_PAGE_COUNT}`,
      { values: { pageCount: file.pageCount } },
    );
  }
  const byteCount = countBytes(nextFiles);
  if (byteCount > MAX_SUBMISSION_BYTE_COUNT) {
    throw new AppError(
      'submission_too_large',
      `byteCount=${byteCount} exceeds MAX_SUBMISSION_BYTE_COUNT=${MAX_SUBMISSION_BYTE_COUNT}`,
    );
  }
  return nextFiles;
}

export function moveFile(files, fileId, toIndex) {
  const otherFiles = files.filter((file) => file.id !== fileId);
  const movedFiles = files.filter((file) => file.id === fileId);
  return [...otherFiles.slice(0, toIndex), ...movedFiles, ...otherFiles.slice(toIndex)];
}

/** Returns a submission that contains a file with the hash `sha256` and was not rejected. */
export function findDuplicateSubmission(submissions, sha256) {
  return submissions.find(
    ({ status, files }) => status !== 'rejected' && files.some((file) => file.sha256 === sha256),
  );
}
