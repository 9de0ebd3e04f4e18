const HEADER = '%PDF-';
// PDF viewers accept this many bytes before the header.
const MAX_HEADER_OFFSET = 1024;
const OBJECT_HEADER = /\d\s{1,8}\d{1,5}\s{1,8}obj\b/;
const MAX_OBJECT_HEADER_LENGTH = 25;
const KEYWORD = 'startxref';

const readText = (bytes, startIndex, endIndex) =>
  String.fromCharCode(...bytes.subarray(startIndex, endIndex));

// Both searches let the engine find one letter, as a JavaScript loop over 20 MiB takes seconds.
function findLastKeyword(bytes) {
  const firstByte = KEYWORD.charCodeAt(0);
  let index = bytes.length;
  do {
    index = bytes.subarray(0, index).lastIndexOf(firstByte);
  } while (index !== -1 && readText(bytes, index, index + KEYWORD.length) !== KEYWORD);
  return index;
}

function hasObjectHeader(bytes) {
  const lastByte = 'j'.charCodeAt(0);
  let index = bytes.indexOf(lastByte);
  while (index !== -1) {
    const text = readText(bytes, Math.max(0, index - MAX_OBJECT_HEADER_LENGTH), index + 2);
    if (OBJECT_HEADER.test(text)) return true;
    index = bytes.indexOf(lastByte, index + 1);
  }
  return false;
}

/**
 * Detects a truncated download, which a viewer may still open with pages missing. Every revision of
 * a PDF ends with `startxref`, so a later object belongs to a truncated one. The server applies the
 * same rule in inspection.py.
 */
export function isCompletePdf(bytes) {
  if (!readText(bytes, 0, MAX_HEADER_OFFSET + HEADER.length).includes(HEADER)) return false;
  const keywordIndex = findLastKeyword(bytes);
  return keywordIndex !== -1 && !hasObjectHeader(bytes.subarray(keywordIndex));
}
