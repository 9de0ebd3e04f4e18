// A longer word stays apart, because it could overflow a line of large text with its number.
const NUMBER_AND_WORD_PATTERN =
  /((?:^|[\s(–])(?:\d{1,3}(?:[.,]\d+)*\.?|\d*[¼½¾])) (?=([a-zäöüßµμ°%]{1,9})(?![a-zäöüß]))/gi;
// Before these, a number belongs to the preceding word, as in "Page 2 is unreadable".
const STOP_WORD_PATTERN = /^(and|at|in|is|of|or|to|bis|ist|oder|um|und|von)$/;

/** Replaces the space in "20 mg", "2 puffs" or "21 January" with a no-break space. */
export function joinNumberAndUnit(text) {
  return text.replace(NUMBER_AND_WORD_PATTERN, (match, number, word) =>
    STOP_WORD_PATTERN.test(word) ? match : `${number}\u00A0`,
  );
}
