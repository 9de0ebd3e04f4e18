const TAIL_LENGTH = 1024;
// NUL and the ASCII whitespace characters.
const PADDING_BYTES = new Set([0x00, 0x09, 0x0a, 0x0c, 0x0d, 0x20]);

/** Detects a truncated download, which a viewer may still open with pages missing. */
export function hasPdfEndMarker(bytes) {
  let endIndex = bytes.length;
  while (PADDING_BYTES.has(bytes[endIndex - 1])) endIndex -= 1;
  const tail = bytes.subarray(Math.max(0, endIndex - TAIL_LENGTH), endIndex);
  return String.fromCharCode(...tail).includes('%%EOF');
}
