import { hasEntry, listEntries } from './entries';
import { areValuesEqual, createEntry, listReferencedEntryIds } from './versions';
import { AppError } from '../../utils/AppError';

/**
 * What one action of the user does to the record. A new version still lacks its `id` and `savedAt`.
 *
 * @typedef {{ newVersions: object[], supersededVersions: import('./versions').Version[] }} Edit
 */

const listVersions = (entryList) => entryList.flatMap((entry) => entry.versions);

const filterByValue = (entryList, predicate) =>
  entryList.filter((entry) => entry.versions.some((version) => predicate(version.value)));

/** Returns the reminders of a plan whose item is in none of the plan's `remainingVersions`. */
function listOrphanedReminders(entries, planId, remainingVersions) {
  const itemIds = remainingVersions.flatMap(({ value }) => value.items.map((item) => item.id));
  return filterByValue(
    listEntries(entries, ['reminder']),
    ({ refId, planItemId }) => refId === planId && !itemIds.includes(planItemId),
  );
}

function buildReplacement(entries, entry, { newVersions, supersededVersions }) {
  if (entry.kind !== 'plan') return { newVersions, supersededVersions };
  const keptVersions = entry.versions.filter((version) => !supersededVersions.includes(version));
  const reminders = listOrphanedReminders(entries, entry.id, [...keptVersions, ...newVersions]);
  return { newVersions, supersededVersions: [...supersededVersions, ...listVersions(reminders)] };
}

function combineEdits(edits) {
  return {
    newVersions: edits.flatMap((edit) => edit.newVersions),
    supersededVersions: [...new Set(edits.flatMap((edit) => edit.supersededVersions))],
  };
}

/** @returns {Edit} */
export function buildSave(entries, { kind, entryId, value, openedVersionIds }) {
  const missingId = listReferencedEntryIds({ kind, value }).find((id) => !hasEntry(entries, id));
  if (missingId) {
    throw new AppError('record_reference_missing', `No entry has the referenced id=${missingId}`);
  }
  const entry = entries[kind].get(entryId);
  if (!entry) return { newVersions: [{ entryId, kind, value }], supersededVersions: [] };

  const openedVersions = entry.versions.filter(({ id }) => openedVersionIds.includes(id));
  const unchangedVersion = openedVersions.find((version) => areValuesEqual(version.value, value));
  const createdAt = entry.versions[0]?.createdAt;
  // An unchanged value gets no new version, which could conflict with an edit on another phone.
  return buildReplacement(entries, entry, {
    newVersions: unchangedVersion ? [] : [{ entryId, kind, value, createdAt }],
    supersededVersions: openedVersions.filter((version) => version !== unchangedVersion),
  });
}

/**
 * The chosen value always gets a new version. If two phones only superseded the version that they
 * did not choose, opposite choices would delete the entry.
 *
 * @returns {Edit}
 */
export function buildConflictResolution(entries, { openedEntry, chosenVersion }) {
  const entry = entries[openedEntry.kind].get(openedEntry.id);
  if (!entry) return combineEdits([]);
  const openedVersionIds = openedEntry.versions.map((version) => version.id);
  return buildReplacement(entries, entry, {
    newVersions: [chosenVersion],
    supersededVersions: entry.versions.filter(({ id }) => openedVersionIds.includes(id)),
  });
}

function buildPlanItemRemoval(entries, plan, medicineIds) {
  const isKept = (item) => !medicineIds.has(item.medicineId);
  const supersededVersions = plan.versions.filter(({ value }) => !value.items.every(isKept));
  const newVersions = supersededVersions
    .map((version) => ({
      ...version,
      value: { ...version.value, items: version.value.items.filter(isKept) },
    }))
    .filter((version) => version.value.items.length > 0);
  return buildReplacement(entries, plan, { newVersions, supersededVersions });
}

/** @returns {Edit} The deletion of `entryList` and of everything that depends on those entries. */
export function buildDeletion(entries, entryList) {
  const entryIds = new Set(entryList.map((entry) => entry.id));
  const hasPerson = entryList.some((entry) => entry.kind === 'person');
  const dependentEntries = filterByValue(
    hasPerson ? listEntries(entries) : listEntries(entries, ['reminder']),
    ({ personId, refId }) => entryIds.has(personId) || entryIds.has(refId),
  );
  const planEdits = filterByValue(listEntries(entries, ['plan']), ({ items }) =>
    items.some((item) => entryIds.has(item.medicineId)),
  ).map((plan) => buildPlanItemRemoval(entries, plan, entryIds));
  return combineEdits([
    { newVersions: [], supersededVersions: listVersions([...entryList, ...dependentEntries]) },
    ...planEdits,
  ]);
}

/** Returns the entries that change when `newVersions` are added and `supersededVersions` dropped. */
export function listEntryChanges(entries, { newVersions, supersededVersions }) {
  const supersededIds = new Set(supersededVersions.map((version) => version.id));
  const changesByEntryId = new Map();
  for (const { entryId, kind } of [...supersededVersions, ...newVersions]) {
    const entry = entries[kind].get(entryId);
    const versions = entry?.versions.filter(({ id }) => !supersededIds.has(id)) ?? [];
    changesByEntryId.set(entryId, { entry, versions });
  }
  newVersions.forEach((version) => changesByEntryId.get(version.entryId).versions.push(version));

  const savedEntries = [];
  const deletedEntries = [];
  changesByEntryId.forEach(({ entry, versions }) => {
    if (versions.length > 0) savedEntries.push(createEntry(versions));
    else deletedEntries.push(entry);
  });
  return { savedEntries, deletedEntries };
}
