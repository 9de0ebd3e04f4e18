import { normalizeInput } from './normalizeInput';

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

/** Returns `text` as `normalizeInput` does, in lower case and without diacritics. */
export function normalizeText(text) {
  return normalizeInput(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ßæœøłđıμ’]/g, (character) => REPLACEMENTS[character] ?? '');
}
