import isEqual from 'fast-deep-equal';

import { buildDeletionRecord, isDeletionRecord } from './deletions';
import { findEntry, listEntries, updateEntries } from './entries';
import { KINDS, readVersion } from './kinds';
import { getPartition } from './partitions';
import {
  buildFirstVersion,
  buildInitialVersion,
  resolveDisputes,
  reviseVersions,
} from './reviseVersions';
import { createEntry, listReferencedEntryIds } from './versions';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

/** @typedef {import('./reviseVersions').Edit} Edit */

const EMPTY_EDIT = { newVersions: [], supersededVersions: [] };

export const combineEdits = (edits) => ({
  newVersions: edits.flatMap((edit) => edit.newVersions),
  supersededVersions: edits.flatMap((edit) => edit.supersededVersions),
});

function listPartIds(versions) {
  return versions.map(readVersion).flatMap(({ rules, value }) => rules.listPartIds(value));
}

/** Returns the ids of the entries and parts that `edit` leaves without a version. */
function listDeletedIds(entries, edit) {
  const listIds = (entry) => [entry.id, ...listPartIds(entry.versions)];
  const remainingIds = new Set(listEntryChanges(entries, edit).savedEntries.flatMap(listIds));
  return edit.supersededVersions
    .flatMap((version) => [version.entryId, ...listPartIds([version])])
    .filter((id) => !remainingIds.has(id));
}

const getSaveDate = ({ savedAt }) => toCalendarDate(new Date(savedAt));

function buildDependentEdit({ versions, value }, { deletedIds, today }, author) {
  const { rules } = readVersion(versions[0]);
  const remainingValue = rules.applyDeletions(value, deletedIds, today);
  if (remainingValue === value) return EMPTY_EDIT;
  return remainingValue
    ? reviseVersions(versions, rules.keepHistory(remainingValue, value, today), author)
    : { newVersions: [], supersededVersions: versions };
}

/** Versions that do not merge into one value can differ in what they depend on. */
const splitUnmergedEntry = (entry) =>
  entry.isSupported && !entry.isConflicted
    ? [entry]
    : entry.versions.map((version) => createEntry([version]));

/** Extends `edit` to everything in its partition that depends, directly or not, on what it deletes. */
function addDependentEdits(entries, edit, author) {
  const editedIds = new Set(edit.supersededVersions.map((version) => version.entryId));
  const partitions = [...editedIds].map(getPartition);
  const today = getSaveDate(author);
  let extendedEdit = edit;
  let deletedIdCount = 0;
  for (;;) {
    const deletedIds = new Set(listDeletedIds(entries, extendedEdit));
    if (deletedIds.size === deletedIdCount) return extendedEdit;
    deletedIdCount = deletedIds.size;
    const dependentEdits = listEntries(entries)
      .filter(({ id }) => !editedIds.has(id) && partitions.includes(getPartition(id)))
      .filter(({ versions }) => versions.length > 0)
      .flatMap(splitUnmergedEntry)
      .map((entry) => buildDependentEdit(entry, { deletedIds, today }, author));
    extendedEdit = combineEdits([edit, ...dependentEdits]);
  }
}

/** Drops the superseded versions that a merge has already removed. */
function restrictToEntry(entry, { newVersions, supersededVersions }) {
  const isPresent = ({ id }) => entry?.versions.some((version) => version.id === id);
  return { newVersions, supersededVersions: supersededVersions.filter(isPresent) };
}

/** Returns what an entry holds before its first version, if it is prefilled or `startsBlank`. */
function getInitialValue(kind, entry) {
  if (KINDS[kind].startsBlank) return KINDS[kind].schema.parse({});
  return entry?.versions.length === 0 ? entry.value : null;
}

function listInitialVersions({ kind, entryId }, entry, author) {
  const value = getInitialValue(kind, entry);
  return value ? [buildInitialVersion({ entryId, kind, value }, author)] : [];
}

/** @returns {Edit} `value` in place of `openedVersions`, those of the entry when its editor opened. */
export function buildSave(entries, { kind, entryId, value, openedVersions }, author) {
  const missingId = listReferencedEntryIds({ kind, value }).find((id) => !findEntry(entries, id));
  if (missingId) {
    throw new AppError('record_reference_missing', `No entry has the referenced id=${missingId}`);
  }
  const entry = findEntry(entries, entryId);
  const baseVersions =
    openedVersions.length > 0
      ? openedVersions
      : listInitialVersions({ kind, entryId }, entry, author);
  const { keepHistory } = KINDS[kind];
  const today = getSaveDate(author);
  if (baseVersions.length === 0) {
    const newEntry = { entryId, kind, value: keepHistory(value, null, today) };
    return { ...EMPTY_EDIT, newVersions: [buildFirstVersion(newEntry, author)] };
  }

  // The opened value adds the fields that the editor does not know.
  const openedValue = createEntry(baseVersions).value;
  const completeValue = keepHistory({ ...openedValue, ...value }, openedValue, today);
  const isDeleted = !entry && openedVersions.length > 0;
  if (!isDeleted && isEqual(completeValue, openedValue)) return EMPTY_EDIT;
  const edit = restrictToEntry(entry, reviseVersions(baseVersions, completeValue, author));
  return addDependentEdits(entries, edit, author);
}

/** Returns the edit that gives `entry` its new `value`. */
export const buildUpdate = (entries, { id, kind, versions, value }, author) =>
  buildSave(entries, { kind, entryId: id, value, openedVersions: versions }, author);

/** @returns {Edit} All `saves`, each of another entry. A save may refer to an earlier one's entry. */
export function buildSaves(entries, saves, author) {
  const edits = [];
  let currentEntries = entries;
  for (const save of saves) {
    const edit = buildSave(currentEntries, save, author);
    edits.push(edit);
    if (save !== saves.at(-1)) {
      currentEntries = updateEntries(currentEntries, listEntryChanges(currentEntries, edit));
    }
  }
  return combineEdits(edits);
}

/** @returns {Edit} `optionIndexes` holds the chosen option of each of `openedEntry.disputes`. */
export function buildConflictResolution(entries, { openedEntry, optionIndexes }, author) {
  const entry = findEntry(entries, openedEntry.id);
  if (!entry) return EMPTY_EDIT;
  const edit = restrictToEntry(entry, resolveDisputes(openedEntry.versions, optionIndexes, author));
  return addDependentEdits(entries, edit, author);
}

/** @returns {Edit} The deletion of `entryList` and of everything that depends on those entries. */
export function buildDeletion(entries, entryList, author) {
  const supersededVersions = entryList.flatMap((entry) => entry.versions);
  const edit = addDependentEdits(entries, { ...EMPTY_EDIT, supersededVersions }, author);
  const dependentIds = listEntryChanges(entries, edit)
    .deletedEntries.filter((entry) => !entryList.includes(entry) && !isDeletionRecord(entry))
    .map(({ id }) => id);
  const deletionRecords = entryList
    .filter(({ kind }) => KINDS[kind].hasDependents)
    .map((entry) => buildDeletionRecord(entry, dependentIds, author));
  return { ...edit, newVersions: [...edit.newVersions, ...deletionRecords] };
}

/** Returns the entries that change when `newVersions` are added and `supersededVersions` dropped. */
export function listEntryChanges(entries, { newVersions, supersededVersions }) {
  const supersededIds = new Set(supersededVersions.map((version) => version.id));
  const changesByEntryId = new Map();
  for (const { entryId } of [...supersededVersions, ...newVersions]) {
    const entry = findEntry(entries, entryId);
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
