export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

export const MAX_PDF_BYTE_COUNT = 20 * MEBIBYTE;

/** A photo is saved with the first of its profile's encodings that fits `maxByteCount`. */
export const PHOTO_PROFILES = {
  // 2600 pixels on the long edge of an A4 page are about 220 dpi.
  document: {
    maxByteCount: 2 * MEBIBYTE,
    encodings: [
      { maxEdgeLength: 2600, quality: 0.8 },
      { maxEdgeLength: 2200, quality: 0.65 },
      { maxEdgeLength: 1600, quality: 0.55 },
    ],
  },
  fullResolution: {
    maxByteCount: 20 * MEBIBYTE,
    encodings: [{ quality: 0.92 }, { quality: 0.75 }],
  },
};
