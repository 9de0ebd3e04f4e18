// The values that an entry may have while its phones disagree, and the texts that name them all.
import isEqual from 'fast-deep-equal';

import { joinLabels } from '../../utils/joinLabels';

/** Returns `value` with the answer that the dispute's option `optionIndex` gives, if it has one. */
function applyOption(value, { fieldNames, options }, optionIndex) {
  const optionValue = (options[optionIndex] ?? options[0]).value;
  function getContent(key) {
    if (!fieldNames.some((name) => name.startsWith(`${key}/`))) return optionValue[key];
    // The other elements of the list keep the answers to their own disputes.
    const isDisputed = ({ id }) => fieldNames.includes(`${key}/${id}`);
    const findElement = ({ id }) => value[key].find((element) => element.id === id);
    return optionValue[key].map((element) =>
      isDisputed(element) ? element : findElement(element),
    );
  }
  const changedKeys = Object.keys(optionValue).filter(
    (key) => !isEqual(optionValue[key], options[0].value[key]),
  );
  return { ...value, ...Object.fromEntries(changedKeys.map((key) => [key, getContent(key)])) };
}

/** Returns the value in force, then copies of it that together hold every option of every dispute. */
export function listPossibleValues({ value, disputes }) {
  if (disputes.length === 0) return [value];
  const valueCount = Math.max(...disputes.map(({ options }) => options.length));
  return Array.from({ length: valueCount }, (_, optionIndex) =>
    disputes.reduce((result, dispute) => applyOption(result, dispute, optionIndex), value),
  );
}

/** Returns `entryList`, then copies of it that together hold each possible value of each entry. */
export function listPossibleLists(entryList) {
  const valueLists = entryList.map(listPossibleValues);
  const listCount = Math.max(1, ...valueLists.map((values) => values.length));
  return Array.from({ length: listCount }, (_, listIndex) =>
    entryList.map((entry, entryIndex) => {
      const value = valueLists[entryIndex][listIndex] ?? entry.value;
      return value === entry.value ? entry : { ...entry, value };
    }),
  );
}

/** Returns the distinct `texts`, with a label for an empty one, or none if all are empty. */
export function listAlternatives(texts, t) {
  if (!texts.some(Boolean)) return [];
  return [...new Set(texts.map((text) => text || t('record.conflict.empty')))];
}

/** "5 ml or 2.5 ml", or the one text if all `texts` are equal. */
export const joinAlternatives = (texts, t) =>
  listAlternatives(texts, t).join(` ${t('record.conflict.or')} `);

/** Like `joinAlternatives`, with a line for each, for texts that can be lists or sentences. */
export const stackAlternatives = (texts, t) =>
  listAlternatives(texts, t).join(`\n${t('record.conflict.or')} `);

/** Returns `describeValue(value)` for all possible values of `entry`, as one text. */
export const describeAlternatives = (entry, describeValue, t) =>
  joinAlternatives(listPossibleValues(entry).map(describeValue), t);

/** The name of a person or a medicine, or null for a missing `entry`. */
export const describeName = (entry, t) =>
  entry ? describeAlternatives(entry, ({ name }) => name, t) : null;

/** Returns the possible values of `medicine`, which is missing if its row was damaged. */
export function listMedicineValues(medicine, t) {
  return medicine ? listPossibleValues(medicine) : [{ name: t('record.plan.deletedMedicine') }];
}

/** Returns the `name` of `medicine`, and its strength and form as `details`. */
export function describeMedicine(medicine, t) {
  const medicines = listMedicineValues(medicine, t);
  return {
    name: joinAlternatives(
      medicines.map(({ name }) => name),
      t,
    ),
    details: stackAlternatives(
      medicines.map(({ strength, form }) => joinLabels(strength, form)),
      t,
    ),
  };
}

/** Returns `{ name, label, texts }` for each field, with its text in each of the `FieldText` lists. */
export function compareFields(fieldLists) {
  const labels = new Map(fieldLists.flat().map(({ name, label }) => [name, label]));
  return [...labels].map(([name, label]) => ({
    name,
    label,
    texts: fieldLists.map((fields) => fields.find((field) => field.name === name)?.text || null),
  }));
}
