export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

export const MAX_PDF_BYTE_COUNT = 20 * MEBIBYTE;

/** A photo is saved with the first of its profile's encodings that fits `maxByteCount`. */
export const PHOTO_PROFILES = {
  // Five megapixels of an A4 page are about 230 dpi. In practice, only a transparent image, which
  // must stay a PNG, needs fewer than two.
  document: {
    maxByteCount: 2 * MEBIBYTE,
    encodings: [
      { maxPixelCount: 5_000_000, quality: 0.8 },
      { maxPixelCount: 3_600_000, quality: 0.65 },
      { maxPixelCount: 2_600_000, quality: 0.55 },
      { maxPixelCount: 1_900_000, quality: 0.55 },
      { maxPixelCount: 1_400_000, quality: 0.55 },
      { maxPixelCount: 1_000_000, quality: 0.55 },
      { maxPixelCount: 750_000, quality: 0.55 },
      { maxPixelCount: 500_000, quality: 0.55 },
    ],
  },
  fullResolution: {
    maxByteCount: 20 * MEBIBYTE,
    encodings: [
      { maxPixelCount: Infinity, quality: 0.92 },
      { maxPixelCount: Infinity, quality: 0.75 },
      { maxPixelCount: 12_000_000, quality: 0.75 },
      { maxPixelCount: 5_000_000, quality: 0.75 },
    ],
  },
};
