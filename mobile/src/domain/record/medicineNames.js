// Medicines that differ only in how they were typed.
import { toComparisonKey } from './freeTexts';

const isSameText = (first, second) => toComparisonKey(first) === toComparisonKey(second);

/** A text that only one of two medicines states is no difference. */
export const isCompatibleText = (first, second) => !first || !second || isSameText(first, second);

/** Returns the person's medicines with that name, in any strength and form. */
export const listNamesakes = (entries, { personId, name }) =>
  [...entries.medicine.values()].filter(
    ({ value }) => value.personId === personId && isSameText(value.name, name),
  );

/** Another strength is another medicine. */
export function findEqualMedicine(entries, medicine) {
  return listNamesakes(entries, medicine).find(
    ({ value }) =>
      isSameText(value.strength, medicine.strength) && isCompatibleText(value.form, medicine.form),
  );
}
