// Canonical forms of typed and pasted values. The server's normalization.py has the same rules.

const DIGIT_PATTERN = /\p{Nd}/u;
// The grapheme joiner and the variation selectors are invisible, but not in category Cf.
const INVISIBLE_PATTERN = /\p{Cf}|\u034f|[\ufe00-\ufe0f]/gu;
// Modifier letters (Lm) are absent because they include the typographic apostrophe U+02BC.
const NON_ALPHANUMERIC_PATTERN = /[^\p{Lu}\p{Ll}\p{Lo}\p{Nd}]/gu;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const GERMAN_POSTCODE_PATTERN = /^(?:DE? ?-? ?)?(\d{2}) ?(\d{3})$/;

// Unicode encodes each script's digits as ten consecutive code points, and some runs are adjacent.
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let runStart = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of every script with ASCII digits, and changes nothing else. */
export const normalizeDigits = (text) => text.replace(/(?![0-9])\p{Nd}/gu, getDigitValue);

/** Removes zero-width characters, soft hyphens and bidirectional controls. */
const removeInvisibleCharacters = (text) => text.replace(INVISIBLE_PATTERN, '');

/** Normalizes a typed or pasted line, keeping its letters and punctuation. */
export const normalizeInput = (text) => normalizeDigits(removeInvisibleCharacters(text)).trim();

/** Returns the letters and digits of a user ID, code or key, in upper case and without accents. */
export function normalizeIdentifier(text) {
  const decomposedText = normalizeDigits(text.normalize('NFKD'));
  return decomposedText.replace(NON_ALPHANUMERIC_PATTERN, '').toUpperCase();
}

/** Returns the form to print: `d-01097` becomes `01097`, and `6291  ab` becomes `6291 AB`. */
export function normalizePostcode(text) {
  return normalizeInput(text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(DASH_PATTERN, '-')
    .replace(GERMAN_POSTCODE_PATTERN, '$1$2');
}

/** Also takes the address out of `Name <address>`. Digits stay, since they are part of it. */
export function normalizeEmail(text) {
  const visibleText = removeInvisibleCharacters(text).normalize('NFC').trim();
  const address = visibleText.match(/<([^<]+)>$/)?.[1] ?? visibleText;
  return address.trim().toLowerCase();
}
