// A longer word stays apart, because it could overflow a line of large text with its number.
const NUMBER_AND_UNIT_PATTERN =
  /((?:^|[\s(–])(?:\d{1,3}(?:[.,]\d+)*\.?|\d*[¼½¾])) (?=[a-zäöüßµμ°%]{1,9}(?![a-zäöüß]))/gi;

/** Replaces the space in "20 mg", "2 puffs" or "21 January" with a no-break space. */
export const joinNumberAndUnit = (text) => text.replace(NUMBER_AND_UNIT_PATTERN, '$1\u00A0');
