import { hasCompleteScan } from './hasCompleteScan';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const MARKER_LENGTH = 2;

export const isJpeg = (bytes) => bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;

/** Returns the segments up to the first scan's header and the bytes after it, or null. */
function splitAtFirstScan(bytes) {
  const segments = [];
  let index = MARKER_LENGTH;
  while (index + 4 <= bytes.length && bytes[index] === MARKER_PREFIX) {
    const marker = bytes[index + 1];
    if (marker === MARKER_PREFIX) {
      index += 1;
      continue;
    }
    const endIndex = index + MARKER_LENGTH + bytes[index + 2] * 256 + bytes[index + 3];
    segments.push({ marker, payload: bytes.subarray(index + 4, endIndex) });
    if (marker === START_OF_SCAN) return { segments, scanBytes: bytes.subarray(endIndex) };
    index = endIndex;
  }
  return null;
}

// A motion photo has a video after the end marker.
function hasEndMarker(scanBytes) {
  let index = scanBytes.length;
  do {
    index = scanBytes.subarray(0, index).lastIndexOf(END_OF_IMAGE);
  } while (index !== -1 && scanBytes[index - 1] !== MARKER_PREFIX);
  return index !== -1;
}

/**
 * Detects a JPEG that ends within its pixels, which a decoder fills with a blank area. A JPEG is
 * complete if it has an end marker, or if its first scan holds all its pixels: some cameras write
 * a trailer in place of the marker. The server applies the same rule in inspection.py.
 *
 * A file without a scan is left to the decoder, which refuses it.
 */
export async function isTruncatedJpeg(bytes) {
  const jpeg = isJpeg(bytes) && splitAtFirstScan(bytes);
  if (!jpeg) return false;
  // The search skips the header, where an EXIF thumbnail has an end marker of its own.
  return !hasEndMarker(jpeg.scanBytes) && !(await hasCompleteScan(jpeg));
}
