import { isMergeable } from './duplicatePeople';
import { buildUpdate, combineEdits } from './edits';
import { listEntries } from './entries';
import { replaceFormerIds } from './formerIds';
import { joinTexts } from './freeTexts';
import { KINDS } from './kinds';
import { uniteLists } from './kinds/person';
import { getPlanStatus } from './plans';
import { LISTED_KINDS } from './sections';
import {
  combineMedicines,
  combineVaccinations,
  matchAppointments,
  matchMedicines,
  matchVaccinations,
  mergeCheckups,
  uniteAttachments,
} from './sharedEntries';
import { compareSchedules } from './sharedSchedules';
import { sortByKey } from '../../utils/sortByKey';

const MOVED_KINDS = [...LISTED_KINDS, 'reminder', 'schedule', 'stock'];

const toSuccessorIds = (matches) =>
  new Map(matches.map(([kept, removed]) => [removed.id, kept.id]));

function combinePeople(entries, { keptPerson: kept, duplicate: { id, value } }, medicineIds) {
  // A concurrent edit can bring a merged medicine back, which is then matched anew.
  const earlierMedicineIds = Object.entries({
    ...value.medicineSuccessorIds,
    ...kept.value.medicineSuccessorIds,
  })
    .filter(([formerId]) => !entries.medicine.has(formerId))
    .map(([formerId, successorId]) => [formerId, medicineIds.get(successorId) ?? successorId]);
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
      medicineSuccessorIds: Object.fromEntries([...earlierMedicineIds, ...medicineIds]),
    },
  };
}

/**
 * Returns the changes that merge `pair`. An entry that both have is kept once, except a plan or document.
 * It is not `isPossible` while it `isBlocked` by a disputed or a newer app's entry, while the two have
 * `contradictorySchedules`, because only the user knows which dosage is right, or while
 * `oversizedEntries` have a joined text over their schema's limit.
 *
 * @param {import('./duplicatePeople').PersonPair} pair
 */
export function planPeopleMerge(entries, pair, today) {
  const { keptPerson, duplicate } = pair;
  const listOwnEntries = (person, kinds) =>
    sortByKey(
      listEntries(entries, kinds).filter(({ value }) => value.personId === person.id),
      ({ id }) => id,
    );
  const splitByPerson = (kind) =>
    [keptPerson, duplicate].map((person) => listOwnEntries(person, [kind]));

  const medicineMatches = matchMedicines(...splitByPerson('medicine'));
  const vaccinationMatches = matchVaccinations(...splitByPerson('vaccination'));
  const matches = [
    [keptPerson, duplicate],
    ...medicineMatches,
    ...vaccinationMatches,
    ...matchAppointments(...splitByPerson('reminder')),
  ];
  const successorIds = toSuccessorIds(matches);
  const { sharedSchedules, contradictorySchedules } = compareSchedules(splitByPerson('schedule'), {
    medicines: entries.medicine,
    successorIds,
    today,
  });

  const person = combinePeople(entries, pair, toSuccessorIds(medicineMatches));
  const sharedMedicines = medicineMatches.map(combineMedicines);
  const sharedVaccinations = vaccinationMatches.map(combineVaccinations);
  const movedEntries = listOwnEntries(duplicate, MOVED_KINDS).filter(
    ({ id }) => !successorIds.has(id) && !sharedSchedules.some((schedule) => schedule.id === id),
  );
  const redirectEntry = (entry) => ({
    ...entry,
    value: replaceFormerIds(entry.value, successorIds),
  });
  const oversizedEntries = [person, ...sharedMedicines].filter(
    ({ kind, value }) => !KINDS[kind].schema.safeParse(value).success,
  );
  const isBlocked = !isMergeable(entries, pair);
  const hasOpenPlan = (owner) =>
    listOwnEntries(owner, ['plan']).some(({ value }) => getPlanStatus(value, today) !== 'ended');

  return {
    person,
    sharedMedicines,
    sharedVaccinations,
    changedEntries: [
      person,
      ...sharedMedicines,
      ...sharedVaccinations,
      ...mergeCheckups(keptPerson.id, ...splitByPerson('checkup')),
      ...[...sharedSchedules, ...movedEntries].map(redirectEntry),
    ],
    removedEntries: [
      ...matches.map(([, removed]) => removed),
      ...listOwnEntries(duplicate, ['checkup']),
    ],
    hasTwoPlans: hasOpenPlan(keptPerson) && hasOpenPlan(duplicate),
    contradictorySchedules,
    oversizedEntries,
    isBlocked,
    isPossible: !isBlocked && contradictorySchedules.length === 0 && oversizedEntries.length === 0,
  };
}

/**
 * Records no deletion, so the duplicate's log stays and is found through `formerIds`.
 *
 * @returns {import('./reviseVersions').Edit} The edit for a result of `planPeopleMerge`.
 */
export function buildPeopleMerge(entries, { changedEntries, removedEntries }, author) {
  return combineEdits([
    ...changedEntries.map((entry) => buildUpdate(entries, entry, author)),
    { newVersions: [], supersededVersions: removedEntries.flatMap(({ versions }) => versions) },
  ]);
}
