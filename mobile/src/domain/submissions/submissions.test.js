import fc from 'fast-check';

import { appendFile, findDuplicateSubmission, moveFile } from './submissions';
import { MEBIBYTE } from '../../constants/attachmentLimits';

const buildFile = (pageCount, byteCount = 1) => ({ pageCount, byteCount });

describe('appendFile', () => {
  it('accepts exactly 20 pages and 60 MiB', () => {
    expect(appendFile([buildFile(19, 40 * MEBIBYTE)], buildFile(1, 20 * MEBIBYTE))).toHaveLength(2);
  });

  it.each([
    ['too_many_pages', buildFile(20), buildFile(1)],
    ['pdf_too_long', buildFile(2), buildFile(19)],
    ['submission_too_large', buildFile(3, 60 * MEBIBYTE), buildFile(1, 1)],
  ])('throws %s when a limit is exceeded', (code, existingFile, newFile) => {
    expect(() => appendFile([existingFile], newFile)).toThrow(expect.objectContaining({ code }));
  });
});

it('moves one file to its index and keeps the order of the others', () => {
  const files = Array.from({ length: 20 }, (_, id) => ({ id }));
  fc.assert(
    fc.property(fc.nat(19), fc.nat(19), (fileId, toIndex) => {
      const movedFiles = moveFile(files, fileId, toIndex);

      expect(movedFiles.splice(toIndex, 1)).toEqual([{ id: fileId }]);
      expect(movedFiles).toEqual(files.filter(({ id }) => id !== fileId));
    }),
    { seed: 1 },
  );
});

describe('findDuplicateSubmission', () => {
  const submission = { status: 'queued', files: [{ sha256: 'abc' }] };

  it('finds a submission by the hash of a file', () => {
    expect(findDuplicateSubmission([submission], 'abc')).toBe(submission);
  });

  it('ignores a rejected submission', () => {
    expect(findDuplicateSubmission([{ ...submission, status: 'rejected' }], 'abc')).toBeUndefined();
  });
});
