import { hex } from '@scure/base';

import { createPhotoEncoder } from './createPhotoEncoder';
import { MAX_PDF_BYTE_COUNT } from '../../constants/attachmentLimits';
import { FILE_EXTENSIONS, MEDIA_TYPES } from '../../constants/mediaTypes';
import { isCompletePdf } from '../../domain/media/isCompletePdf';
import { AppError } from '../../utils/AppError';

/** Turns the temporary files of the camera and the pickers into attachments, and deletes them. */
export function createAttachmentImporter({ crypto, files, imageEditor, pdfInspection, storage }) {
  const { encodePhoto } = createPhotoEncoder({ files, imageEditor });

  async function importPhoto(photo, profile) {
    try {
      const { bytes, thumbnailBytes, mediaType } = await encodePhoto(photo, profile);
      return {
        ...(await storage.writeFile(bytes)),
        mediaType,
        name: null,
        pageCount: 1,
        sha256: null,
        thumbnail: await storage.writeFile(thumbnailBytes),
      };
    } finally {
      await files.deleteTemporaryFile(photo.uri);
    }
  }

  /** Returns a new attachment with the photo rotated clockwise by 90 degrees. */
  async function rotatePhoto(attachment, profile) {
    const { mediaType } = attachment;
    const bytes = await storage.readFile(attachment);
    const uri = await files.writeTemporaryFile({
      name: `photo.${FILE_EXTENSIONS[mediaType]}`,
      bytes,
    });
    return importPhoto({ uri, mediaType, rotationDegrees: 90 }, profile);
  }

  // On iOS the picked URI ends in the user's file name, which the viewer may not decode correctly.
  async function countPages(bytes) {
    const uri = await files.writeTemporaryFile({ name: 'document.pdf', bytes });
    try {
      return await pdfInspection.countPages(uri);
    } finally {
      await files.deleteTemporaryFile(uri);
    }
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
      if (!isCompletePdf(bytes)) throw new AppError('pdf_damaged', 'The PDF is incomplete');
      const pageCount = await countPages(bytes);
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
