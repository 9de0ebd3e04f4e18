import isEqual from 'fast-deep-equal';

import { getAppointmentSubject } from './appointments';
import { isAsNeeded, listRemainingPeriods } from './dosages';
import { buildUpdate } from './duplicatePeople';
import { combineEdits } from './edits';
import { listEntries } from './entries';
import { replaceFormerIds } from './formerIds';
import { joinTexts, toComparisonKey } from './freeTexts';
import { KINDS } from './kinds';
import { uniteLists } from './kinds/person';
import { mergeCheckups } from './mergeCheckups';
import { getPlanStatus } from './plans';
import { LISTED_KINDS } from './sections';
import { getLatestDate } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';

/** Returns `[keptItem, duplicateItem]` for each match. No item is in two matches. */
function matchItems(keptItems, duplicateItems, isMatch) {
  const matches = new Map();
  for (const duplicateItem of duplicateItems) {
    const keptItem = keptItems.find((item) => !matches.has(item) && isMatch(item, duplicateItem));
    if (keptItem) matches.set(keptItem, duplicateItem);
  }
  return [...matches];
}

const hasSameName = (first, second) =>
  toComparisonKey(first.value.name) === toComparisonKey(second.value.name);

/** A `strength` or `form` that is missing on one side matches, unless another medicine fits too. */
function matchMedicines(keptMedicines, duplicateMedicines) {
  const countNamesakes = (medicine, list) =>
    list.filter((other) => hasSameName(medicine, other)).length;
  function isMatch(first, second) {
    if (!hasSameName(first, second)) return false;
    const isUnambiguous = countNamesakes(first, [...keptMedicines, ...duplicateMedicines]) === 2;
    return ['strength', 'form'].every((name) => {
      const texts = [first, second].map(({ value }) => toComparisonKey(value[name]));
      return texts[0] === texts[1] || (isUnambiguous && texts.includes(''));
    });
  }
  return matchItems(keptMedicines, duplicateMedicines, isMatch);
}

function uniteAttachments(first = [], second = []) {
  return [...first, ...second.filter(({ id }) => !first.some((other) => other.id === id))];
}

function combineMedicines([kept, { value }]) {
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

function combinePeople(entries, { keptPerson: kept, duplicate: { id, value } }, successorIds) {
  // A concurrent edit can bring a merged medicine back, which is then matched anew.
  const earlierMedicineIds = Object.entries({
    ...value.medicineSuccessorIds,
    ...kept.value.medicineSuccessorIds,
  })
    .filter(([formerId]) => !entries.medicine.has(formerId))
    .map(([formerId, successorId]) => [formerId, successorIds.get(successorId) ?? successorId]);
  const newMedicineIds = [...successorIds].filter(([formerId]) => formerId !== id);
  return {
    ...kept,
    value: {
      ...value,
      ...kept.value,
      allergies: joinTexts(kept.value.allergies, value.allergies),
      attachments: uniteAttachments(kept.value.attachments, value.attachments),
      coInsuredId: kept.value.coInsuredId ?? value.coInsuredId ?? null,
      beihilfePercent: kept.value.beihilfePercent ?? value.beihilfePercent ?? null,
      formerIds: uniteLists([kept.value.formerIds ?? [], value.formerIds ?? [], [id]]),
      distinctIds: uniteLists([kept.value.distinctIds ?? [], value.distinctIds ?? []]),
      medicineSuccessorIds: Object.fromEntries([...earlierMedicineIds, ...newMedicineIds]),
    },
  };
}

const splitByPerson = (entryList, { keptPerson, duplicate }) =>
  [keptPerson, duplicate].map((person) =>
    sortByKey(entryList, ({ id }) => id).filter(({ value }) => value.personId === person.id),
  );

function describeRemainingDoses({ dosage }, today) {
  return listRemainingPeriods(dosage, today).map(({ startDate, endDate, recurrence, doses }) => ({
    // An interval counts from its start.
    startDate: recurrence.type === 'interval' ? startDate : getLatestDate([startDate, today]),
    endDate,
    recurrence: {
      ...recurrence,
      weekdays: [...(recurrence.weekdays ?? [])].sort(),
      amount: toComparisonKey(recurrence.amount),
    },
    doses: doses.map(({ time, amount }) => `${time}/${toComparisonKey(amount)}`).sort(),
  }));
}

/**
 * Of two schedules that ask for the same doses from `today` on, one is redundant. It is to be
 * stopped and not deleted, so that its earlier days stay.
 */
function compareSchedules(entries, pair, { successorIds, today }) {
  const describeSchedule = ({ value }) => ({
    medicineId: replaceFormerIds(value, successorIds).medicineId,
    periods: describeRemainingDoses(value, today),
  });
  const schedules = listEntries(entries, ['schedule']).filter(
    ({ value }) =>
      listRemainingPeriods(value.dosage, today).length > 0 &&
      entries.medicine.has(value.medicineId),
  );
  const sides = splitByPerson(schedules, pair);
  const matches = matchItems(...sides, (first, second) =>
    isEqual(describeSchedule(first), describeSchedule(second)),
  );
  const listsDoses = ({ value }) =>
    value.history.length > 0 && !value.dosage.periods.every(isAsNeeded);
  const getRank = (schedule) => Number(schedule.value.isNotifying) + Number(listsDoses(schedule));
  const unmatchedSchedules = sides
    .flat()
    .filter((schedule) => !matches.flat().includes(schedule) && listsDoses(schedule));
  const isContradiction = ({ value: first }, { value: second }) =>
    first.personId !== second.personId &&
    hasSameName(entries.medicine.get(first.medicineId), entries.medicine.get(second.medicineId));
  return {
    redundantSchedules: matches.map(([kept, other]) =>
      getRank(other) > getRank(kept) ? kept : other,
    ),
    contradictorySchedules: unmatchedSchedules.filter((schedule) =>
      unmatchedSchedules.some((other) => isContradiction(schedule, other)),
    ),
  };
}

function listRedundantAppointments(entries, pair) {
  const getKey = ({ value }) =>
    `${value.date}/${value.time}/${toComparisonKey(getAppointmentSubject(value))}`;
  const reminders = listEntries(entries, ['reminder']).filter(({ value }) => value.isActive);
  return matchItems(
    ...splitByPerson(reminders, pair),
    (first, second) => getKey(first) === getKey(second),
  ).map(([, redundant]) => redundant);
}

/**
 * Works out what merging `pair` does. A medicine, reminder or check-up that both have is kept once.
 * It is not `isPossible` while the two have `contradictorySchedules`, because only the user knows
 * which dosage is right, or while `oversizedEntries` have a joined text over their schema's limit.
 *
 * @param {import('./duplicatePeople').PersonPair} pair
 */
export function planPeopleMerge(entries, pair, today) {
  const listOwnEntries = (person, kinds) =>
    sortByKey(listEntries(entries, kinds), ({ id }) => id).filter(
      ({ value }) => value.personId === person.id,
    );
  const { keptPerson, duplicate } = pair;
  const medicineMatches = matchMedicines(
    listOwnEntries(keptPerson, ['medicine']),
    listOwnEntries(duplicate, ['medicine']),
  );
  const successorIds = new Map([
    [duplicate.id, keptPerson.id],
    ...medicineMatches.map(([kept, removed]) => [removed.id, kept.id]),
  ]);
  const { redundantSchedules, contradictorySchedules } = compareSchedules(entries, pair, {
    successorIds,
    today,
  });
  const duplicateCheckups = listOwnEntries(duplicate, ['checkup']);
  const checkups = mergeCheckups(
    keptPerson.id,
    listOwnEntries(keptPerson, ['checkup']),
    duplicateCheckups,
  );
  const removedEntries = [
    duplicate,
    ...duplicateCheckups,
    ...medicineMatches.map(([, removed]) => removed),
    ...listRedundantAppointments(entries, pair),
  ];
  const person = combinePeople(entries, pair, successorIds);
  const sharedMedicines = medicineMatches.map(combineMedicines);
  const movedEntries = listOwnEntries(duplicate, [...LISTED_KINDS, 'reminder', 'schedule', 'stock'])
    .filter((entry) => !removedEntries.includes(entry) && !redundantSchedules.includes(entry))
    .map((entry) => ({ ...entry, value: replaceFormerIds(entry.value, successorIds) }));
  const stoppedSchedules = redundantSchedules.map(({ value, ...entry }) => ({
    ...entry,
    value: {
      ...replaceFormerIds(value, successorIds),
      dosage: { ...value.dosage, stoppedOn: today },
    },
  }));
  const oversizedEntries = [person, ...sharedMedicines].filter(
    ({ kind, value }) => !KINDS[kind].schema.safeParse(value).success,
  );
  const hasOpenPlan = (owner) =>
    listOwnEntries(owner, ['plan']).some(({ value }) => getPlanStatus(value, today) !== 'ended');

  return {
    person,
    sharedMedicines,
    movedEntries: [...movedEntries, ...stoppedSchedules, ...checkups],
    removedEntries,
    hasTwoPlans: hasOpenPlan(keptPerson) && hasOpenPlan(duplicate),
    contradictorySchedules,
    oversizedEntries,
    isPossible: contradictorySchedules.length === 0 && oversizedEntries.length === 0,
  };
}

/**
 * Records no deletion, so the duplicate's log stays and is found through `formerIds`.
 *
 * @returns {import('./reviseVersions').Edit} The edit for a result of `planPeopleMerge`.
 */
export function buildPeopleMerge(entries, plan, author) {
  const { person, sharedMedicines, movedEntries, removedEntries } = plan;
  return combineEdits([
    ...[person, ...sharedMedicines, ...movedEntries].map((entry) =>
      buildUpdate(entries, entry, author),
    ),
    { newVersions: [], supersededVersions: removedEntries.flatMap(({ versions }) => versions) },
  ]);
}
