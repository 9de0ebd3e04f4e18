import UPNG from 'upng-js';

import { MEBIBYTE } from '../../constants/attachmentLimits';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { isJpeg, isTruncatedJpeg } from '../../domain/media/isTruncatedJpeg';
import { AppError } from '../../utils/AppError';

const THUMBNAIL_ENCODING = { maxPixelCount: 480 * 360, quality: 0.7 };
// Small enough to decode in JavaScript without a JIT.
const ALPHA_SAMPLE_SIZE = { width: 64, height: 64 };
// Resampling an opaque image can round its alpha values down.
const MIN_OPAQUE_ALPHA = 250;

export function createPhotoEncoder({ files, imageEditor }) {
  async function encodeToBytes(image, encoding) {
    const uri = await image.saveFile(encoding);
    try {
      return await files.readTemporaryFile(uri);
    } finally {
      await files.deleteTemporaryFile(uri);
    }
  }

  // Screenshots have an alpha channel too, so the alpha values have to be sampled.
  async function hasTransparency(image) {
    const sampleBytes = await image.withSize(ALPHA_SAMPLE_SIZE, (sample) =>
      encodeToBytes(sample, { mediaType: MEDIA_TYPES.png, quality: 1 }),
    );
    const [rgbaBuffer] = UPNG.toRGBA8(UPNG.decode(sampleBytes));
    return new Uint8Array(rgbaBuffer).some(
      (value, index) => index % 4 === 3 && value < MIN_OPAQUE_ALPHA,
    );
  }

  /** Returns the media types that a source other than a JPEG may be saved as, preferred first. */
  async function listMediaTypes(image, sourceMediaType) {
    // JPEG turns transparent pixels black, and the phone's manipulator cannot fill a background.
    if (await hasTransparency(image)) return [MEDIA_TYPES.png];
    return sourceMediaType === MEDIA_TYPES.png
      ? [MEDIA_TYPES.png, MEDIA_TYPES.jpeg]
      : [MEDIA_TYPES.jpeg];
  }

  /** Returns null if `image` exceeds `maxByteCount` in each of `mediaTypes`. */
  async function encodeWithinLimit(image, { mediaTypes, quality, maxByteCount }) {
    for (const mediaType of mediaTypes) {
      const bytes = await encodeToBytes(image, { mediaType, quality });
      if (bytes.length > maxByteCount) continue;
      const thumbnailBytes = await image.withPixelLimit(
        THUMBNAIL_ENCODING.maxPixelCount,
        (thumbnail) => encodeToBytes(thumbnail, { mediaType, quality: THUMBNAIL_ENCODING.quality }),
      );
      return { bytes, thumbnailBytes, mediaType };
    }
    return null;
  }

  async function compressImage(image, mediaTypes, { encodings, maxByteCount }) {
    for (const { maxPixelCount, quality } of encodings) {
      const result = await image.withPixelLimit(maxPixelCount, (resizedImage) =>
        encodeWithinLimit(resizedImage, { mediaTypes, quality, maxByteCount }),
      );
      if (result) return result;
    }
    throw new AppError('photo_too_large', `No encoding fits maxByteCount=${maxByteCount}`, {
      values: { megabyteCount: maxByteCount / MEBIBYTE },
    });
  }

  /**
   * Re-encodes the photo, which makes it upright and drops its metadata. It decodes `uri` once.
   *
   * @returns {Promise<{ bytes: Uint8Array, thumbnailBytes: Uint8Array, mediaType: string }>}
   */
  async function encodePhoto({ uri, mediaType, rotationDegrees = 0 }, profile) {
    const sourceBytes = await files.readTemporaryFile(uri);
    if (await isTruncatedJpeg(sourceBytes)) {
      throw new AppError('image_damaged', 'The JPEG is incomplete');
    }
    try {
      return await imageEditor.withImage(uri, async (image) => {
        const mediaTypes = isJpeg(sourceBytes)
          ? [MEDIA_TYPES.jpeg]
          : await listMediaTypes(image, mediaType);
        return image.withRotation(rotationDegrees, (rotatedImage) =>
          compressImage(rotatedImage, mediaTypes, profile),
        );
      });
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError('image_damaged', 'The image cannot be converted', { cause });
    }
  }

  return { encodePhoto };
}
