import { hex } from '@scure/base';

import { MAX_PDF_BYTE_COUNT, MEBIBYTE } from '../../constants/attachmentLimits';
import { FILE_EXTENSIONS, MEDIA_TYPES } from '../../constants/mediaTypes';
import { AppError } from '../../utils/AppError';
import { hasPdfEndMarker } from '../../utils/hasPdfEndMarker';
import { isTruncatedJpeg } from '../../utils/isTruncatedJpeg';

const THUMBNAIL_ENCODING = { maxEdgeLength: 480, quality: 0.7 };

function listEncodings(sourceMediaType, { encodings }) {
  // JPEG can turn a transparent background black, so a PNG stays a PNG if it fits.
  const mediaTypes =
    sourceMediaType === MEDIA_TYPES.png ? [MEDIA_TYPES.png, MEDIA_TYPES.jpeg] : [MEDIA_TYPES.jpeg];
  return mediaTypes.flatMap((mediaType) =>
    encodings.map((encoding) => ({ ...encoding, mediaType })),
  );
}

/** Turns the temporary files of the camera and the pickers into attachments, and deletes them. */
export function createAttachmentImporter({ crypto, files, imageEditor, pdfInspection, storage }) {
  async function encodeToBytes(uri, encoding) {
    const image = await imageEditor.encodeImage(uri, encoding).catch((cause) => {
      throw new AppError('image_damaged', 'The image cannot be decoded', { cause });
    });
    try {
      return await files.readTemporaryFile(image.uri);
    } finally {
      await files.deleteTemporaryFile(image.uri);
    }
  }

  async function compressPhoto({ uri, mediaType, rotationDegrees }, profile) {
    for (const encoding of listEncodings(mediaType, profile)) {
      const bytes = await encodeToBytes(uri, { ...encoding, rotationDegrees });
      if (bytes.length <= profile.maxByteCount) return { bytes, mediaType: encoding.mediaType };
    }
    throw new AppError('photo_too_large', `No encoding fits maxByteCount=${profile.maxByteCount}`, {
      values: { megabyteCount: profile.maxByteCount / MEBIBYTE },
    });
  }

  /** Re-encodes the photo, which makes it upright and drops its metadata. */
  async function importPhoto(photo, profile) {
    const { uri, rotationDegrees } = photo;
    try {
      if (isTruncatedJpeg(await files.readTemporaryFile(uri))) {
        throw new AppError('image_damaged', 'The JPEG has no end-of-image marker');
      }
      const { bytes, mediaType } = await compressPhoto(photo, profile);
      const thumbnailBytes = await encodeToBytes(uri, {
        ...THUMBNAIL_ENCODING,
        mediaType,
        rotationDegrees,
      });
      return {
        ...(await storage.writeFile(bytes)),
        mediaType,
        name: null,
        pageCount: 1,
        sha256: null,
        thumbnail: await storage.writeFile(thumbnailBytes),
      };
    } finally {
      await files.deleteTemporaryFile(uri);
    }
  }

  /** Returns a new attachment with the photo turned clockwise by a quarter. */
  async function rotatePhoto(attachment, profile) {
    const { mediaType } = attachment;
    const bytes = await storage.readFile(attachment);
    const uri = await files.writeTemporaryFile({
      name: `photo.${FILE_EXTENSIONS[mediaType]}`,
      bytes,
    });
    return importPhoto({ uri, mediaType, rotationDegrees: 90 }, profile);
  }

  async function importPdf({ uri, name }) {
    try {
      const byteCount = await files.getTemporaryFileSize(uri);
      if (byteCount > MAX_PDF_BYTE_COUNT) {
        throw new AppError(
          'pdf_too_large',
          `byteCount=${byteCount} exceeds MAX_PDF_BYTE_COUNT=${MAX_PDF_BYTE_COUNT}`,
        );
      }
      const bytes = await files.readTemporaryFile(uri);
      if (!hasPdfEndMarker(bytes)) throw new AppError('pdf_damaged', 'The PDF has no %%EOF marker');
      const pageCount = await pdfInspection.countPages(uri);
      if (pageCount === 0) throw new AppError('pdf_damaged', 'The PDF has pageCount=0');
      return {
        ...(await storage.writeFile(bytes)),
        mediaType: MEDIA_TYPES.pdf,
        name,
        pageCount,
        sha256: hex.encode(await crypto.computeSha256(bytes)),
        thumbnail: null,
      };
    } finally {
      await files.deleteTemporaryFile(uri);
    }
  }

  return { importPhoto, rotatePhoto, importPdf };
}
