import { MAX_PDF_BYTE_COUNT, MEBIBYTE } from '../../constants/attachmentLimits';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { AppError } from '../../utils/AppError';

const MAX_PHOTO_BYTE_COUNT = 50 * MEBIBYTE;

/**
 * A file from another app that the user has not assigned yet. It has exactly one of `source`,
 * `attachment` and `error`.
 *
 * @typedef {object} SharedFile
 * @property {string} id
 * @property {string} name
 * @property {string} mediaType
 * @property {number} position The order of arrival.
 * @property {import('../../services/storage/createStorage').StoredFile} [source] The bytes as they arrived.
 * @property {import('../media/attachments').Attachment} [attachment]
 * @property {{ code: string, values?: object }} [error]
 */

/** Mail apps label many PDFs as application/octet-stream. */
export const getSharedMediaType = ({ name, mediaType }) =>
  /\.pdf$/i.test(name) ? MEDIA_TYPES.pdf : (mediaType ?? '');

/** Throws if the file must not be read into memory. */
export function checkSharedFile({ mediaType, byteCount }) {
  const isPdf = mediaType === MEDIA_TYPES.pdf;
  if (!isPdf && !mediaType.startsWith('image/')) {
    throw new AppError('unsupported_file_type', `mediaType=${mediaType} is no PDF or image`);
  }
  // Android reports a failed copy as a missing file.
  if (!byteCount) throw new AppError('shared_file_unreadable', `byteCount=${byteCount}`);
  const maxByteCount = isPdf ? MAX_PDF_BYTE_COUNT : MAX_PHOTO_BYTE_COUNT;
  if (byteCount > maxByteCount) {
    throw new AppError(
      isPdf ? 'pdf_too_large' : 'shared_photo_too_large',
      `byteCount=${byteCount} exceeds maxByteCount=${maxByteCount}`,
      { values: { megabyteCount: maxByteCount / MEBIBYTE } },
    );
  }
}
