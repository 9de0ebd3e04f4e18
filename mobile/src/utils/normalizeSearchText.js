/** Removes letter case, diacritics and typographic apostrophes, so that typed text matches. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replaceAll('’', "'");
}
