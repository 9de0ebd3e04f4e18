import { normalizeText } from '../normalizeText';

/** "2,5 ML" equals "2.5ml". */
export const toComparisonKey = (text) =>
  normalizeText(text ?? '')
    .replace(/,/g, '.')
    .replace(/\s/g, '');

/** Returns both texts, unless one already lists everything in the other. */
export function joinTexts(first, second) {
  const listItems = (text) => (text ?? '').split(/[;\n]|,(?!\d)/).map(toComparisonKey);
  const isContained = (part, whole) =>
    listItems(part).every((item) => item === '' || listItems(whole).includes(item));
  if (isContained(second, first)) return first;
  return isContained(first, second) ? second : `${first}\n${second}`;
}
