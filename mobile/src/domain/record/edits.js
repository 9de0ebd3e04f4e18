import isEqual from 'fast-deep-equal';

import { findEntry, listEntries } from './entries';
import { readVersion } from './kinds';
import { createEntry, listReferencedEntryIds } from './versions';
import { AppError } from '../../utils/AppError';

/**
 * What one action of the user does to the record. A new version still lacks its `id` and `savedAt`.
 *
 * @typedef {{ newVersions: object[], supersededVersions: import('./versions').Version[] }} Edit
 */

const EMPTY_EDIT = { newVersions: [], supersededVersions: [] };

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

function buildDependentEdit(entry, deletedIds) {
  const changes = entry.versions
    .map((version) => {
      const { rules, value } = readVersion(version);
      return { version, value, remainingValue: rules.applyDeletions(value, deletedIds) };
    })
    .filter(({ value, remainingValue }) => remainingValue !== value);
  return {
    newVersions: changes
      .filter(({ remainingValue }) => remainingValue)
      .map(({ version, remainingValue }) => ({ ...version, value: remainingValue })),
    supersededVersions: changes.map(({ version }) => version),
  };
}

/** Extends `edit` to everything that depends, directly or not, on what it deletes. */
function addDependentEdits(entries, edit) {
  const editedIds = new Set(edit.supersededVersions.map((version) => version.entryId));
  let extendedEdit = edit;
  let deletedIdCount = 0;
  for (;;) {
    const deletedIds = new Set(listDeletedIds(entries, extendedEdit));
    if (deletedIds.size === deletedIdCount) return extendedEdit;
    deletedIdCount = deletedIds.size;
    const edits = listEntries(entries)
      .filter(({ id }) => !editedIds.has(id))
      .map((entry) => buildDependentEdit(entry, deletedIds));
    extendedEdit = {
      newVersions: [edit, ...edits].flatMap(({ newVersions }) => newVersions),
      supersededVersions: [edit, ...edits].flatMap(({ supersededVersions }) => supersededVersions),
    };
  }
}

/** @returns {Edit} */
export function buildSave(entries, { kind, entryId, value, openedVersionIds }) {
  const missingId = listReferencedEntryIds({ kind, value }).find((id) => !findEntry(entries, id));
  if (missingId) {
    throw new AppError('record_reference_missing', `No entry has the referenced id=${missingId}`);
  }
  const entry = findEntry(entries, entryId);
  if (!entry) return { newVersions: [{ entryId, kind, value }], supersededVersions: [] };

  // The entry's value adds the fields that only a newer app knows.
  const completeValue = { ...entry.value, ...value };
  const openedVersions = entry.versions.filter(({ id }) => openedVersionIds.includes(id));
  const unchangedVersion = openedVersions.find((version) =>
    isEqual(readVersion(version).value, completeValue),
  );
  const createdAt = entry.versions[0]?.createdAt;
  // An unchanged value gets no new version, which could conflict with an edit on another phone.
  return addDependentEdits(entries, {
    newVersions: unchangedVersion ? [] : [{ entryId, kind, value: completeValue, createdAt }],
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
  const entry = findEntry(entries, openedEntry.id);
  if (!entry) return EMPTY_EDIT;
  const openedVersionIds = openedEntry.versions.map((version) => version.id);
  return addDependentEdits(entries, {
    newVersions: [chosenVersion],
    supersededVersions: entry.versions.filter(({ id }) => openedVersionIds.includes(id)),
  });
}

/** @returns {Edit} The deletion of `entryList` and of everything that depends on those entries. */
export function buildDeletion(entries, entryList) {
  const supersededVersions = entryList.flatMap((entry) => entry.versions);
  return addDependentEdits(entries, { newVersions: [], supersededVersions });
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
