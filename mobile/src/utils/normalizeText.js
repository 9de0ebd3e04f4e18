// Unicode does not decompose these characters.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  μ: 'u',
  '’': "'",
};

/** Returns `text` in lower case, without diacritics and surrounding whitespace. */
export function normalizeText(text) {
  return text
    .trim()
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ßæœøłđıμ’]/g, (character) => REPLACEMENTS[character] ?? '');
}
