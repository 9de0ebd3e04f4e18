// Medicines that differ only in how they were typed.
import { toComparisonKey } from './freeTexts';

const isSameText = (first, second) => toComparisonKey(first) === toComparisonKey(second);

/** A text that only one of two medicines states is no difference. */
export const isCompatibleText = (first, second) => !first || !second || isSameText(first, second);

/** Whether two medicine values have one person and name, in any strength and form. */
export const areNamesakes = (first, second) =>
  first.personId === second.personId && isSameText(first.name, second.name);

export const listNamesakes = (entries, medicine) =>
  [...entries.medicine.values()].filter(({ value }) => areNamesakes(value, medicine));

/** Another strength is another medicine. */
export function findEqualMedicine(entries, medicine) {
  return listNamesakes(entries, medicine).find(
    ({ value }) =>
      isSameText(value.strength, medicine.strength) && isCompatibleText(value.form, medicine.form),
  );
}
