const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const MARKER_LENGTH = 2;

const hasMarkerAt = (bytes, index, marker) =>
  bytes[index] === MARKER_PREFIX && bytes[index + 1] === marker;

// Skips the header segments, whose EXIF thumbnail has an end marker of its own.
function findScanIndex(bytes) {
  let index = MARKER_LENGTH;
  while (bytes[index] === MARKER_PREFIX && bytes[index + 1] !== START_OF_SCAN) {
    index += MARKER_LENGTH + bytes[index + 2] * 256 + bytes[index + 3];
  }
  return hasMarkerAt(bytes, index, START_OF_SCAN) ? index : -1;
}

/** Detects a JPEG that ends within its pixels, which a decoder fills with a blank area. */
export function isTruncatedJpeg(bytes) {
  const scanIndex = hasMarkerAt(bytes, 0, START_OF_IMAGE) ? findScanIndex(bytes) : -1;
  if (scanIndex === -1) return false;
  // A motion photo has a video after the end marker.
  for (let index = bytes.length - MARKER_LENGTH; index > scanIndex; index -= 1) {
    if (hasMarkerAt(bytes, index, END_OF_IMAGE)) return false;
  }
  return true;
}
