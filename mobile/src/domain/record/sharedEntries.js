// The entries that two people who are being merged both have, and what each pair becomes.
import { getAppointmentSubject } from './appointments';
import { joinTexts, toComparisonKey } from './freeTexts';
import { checkupKind, getCheckupId } from './kinds/checkup';
import { uniteLists } from './kinds/person';
import { getVaccineKey } from './vaccineNames';
import { getLatestDate } from '../../utils/calendar';

/** Returns `[keptItem, duplicateItem]` for each match. No item is in two matches. */
export function matchItems(keptItems, duplicateItems, isMatch) {
  const matches = new Map();
  for (const duplicateItem of duplicateItems) {
    const keptItem = keptItems.find((item) => !matches.has(item) && isMatch(item, duplicateItem));
    if (keptItem) matches.set(keptItem, duplicateItem);
  }
  return [...matches];
}

export const hasSameMedicineName = (first, second) =>
  toComparisonKey(first.value.name) === toComparisonKey(second.value.name);

/** A `strength` or `form` that is missing on one side matches, unless another medicine fits too. */
export function matchMedicines(keptMedicines, duplicateMedicines) {
  const countNamesakes = (medicine, list) =>
    list.filter((other) => hasSameMedicineName(medicine, other)).length;
  function isMatch(first, second) {
    if (!hasSameMedicineName(first, second)) return false;
    const isUnambiguous = countNamesakes(first, [...keptMedicines, ...duplicateMedicines]) === 2;
    return ['strength', 'form'].every((name) => {
      const texts = [first, second].map(({ value }) => toComparisonKey(value[name]));
      return texts[0] === texts[1] || (isUnambiguous && texts.includes(''));
    });
  }
  return matchItems(keptMedicines, duplicateMedicines, isMatch);
}

export function uniteAttachments(first = [], second = []) {
  return [...first, ...second.filter(({ id }) => !first.some((other) => other.id === id))];
}

export function combineMedicines([kept, { value }]) {
  const stopDates = [kept.value.stoppedOn, value.stoppedOn];
  return {
    ...kept,
    value: {
      ...value,
      ...kept.value,
      strength: kept.value.strength ?? value.strength,
      form: kept.value.form ?? value.form,
      notes: joinTexts(kept.value.notes, value.notes),
      stoppedOn: stopDates.every(Boolean) ? getLatestDate(stopDates) : null,
      attachments: uniteAttachments(kept.value.attachments, value.attachments),
    },
  };
}

/** A `dose` or `nextDue` that is missing on one side matches. */
export function matchVaccinations(keptVaccinations, duplicateVaccinations) {
  const isCompatible = (first, second) =>
    !first || !second || toComparisonKey(first) === toComparisonKey(second);
  const isMatch = ({ value: first }, { value: second }) =>
    first.date === second.date &&
    getVaccineKey(first.vaccine) === getVaccineKey(second.vaccine) &&
    isCompatible(first.dose, second.dose) &&
    isCompatible(first.nextDue, second.nextDue);
  return matchItems(keptVaccinations, duplicateVaccinations, isMatch);
}

export function combineVaccinations([kept, { value }]) {
  const nameLists = [kept.value.mergedVaccines, value.mergedVaccines].filter(Boolean);
  return {
    ...kept,
    value: {
      ...value,
      ...kept.value,
      dose: kept.value.dose ?? value.dose,
      nextDue: kept.value.nextDue ?? value.nextDue,
      attachments: uniteAttachments(kept.value.attachments, value.attachments),
      ...(nameLists.length > 0 && { mergedVaccines: uniteLists(nameLists) }),
    },
  };
}

export function matchAppointments(keptReminders, duplicateReminders) {
  const getKey = ({ value }) =>
    `${value.date}/${value.time}/${toComparisonKey(getAppointmentSubject(value))}`;
  const isMatch = (first, second) =>
    first.value.isActive && second.value.isActive && getKey(first) === getKey(second);
  return matchItems(keptReminders, duplicateReminders, isMatch);
}

function combineCheckupValues(keptValue, value) {
  const combinedFields = Object.entries(checkupKind.fieldCombiners).map(([name, combine]) => [
    name,
    combine([keptValue[name], value[name]]),
  ]);
  return {
    ...value,
    ...keptValue,
    ...Object.fromEntries(combinedFields),
    attachments: uniteAttachments(keptValue.attachments, value.attachments),
  };
}

/**
 * Returns what `duplicateCheckups` become when their person is merged into `personId`: entries under
 * that person's derived ids, each combined with its counterpart in `keptCheckups`.
 */
export function mergeCheckups(personId, keptCheckups, duplicateCheckups) {
  return duplicateCheckups.map(({ kind, value }) => {
    const kept = keptCheckups.find((checkup) => checkup.value.name === value.name);
    return kept
      ? { ...kept, value: combineCheckupValues(kept.value, value) }
      : {
          id: getCheckupId(personId, value.name),
          kind,
          versions: [],
          value: { ...value, personId },
        };
  });
}
