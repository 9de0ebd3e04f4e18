import { hashKey } from '@tanstack/react-query';

import { getAttachmentFileIds } from '../media/attachments';

/**
 * One immutable state of an entry. The timestamps only order and label what the user sees.
 *
 * @typedef {{
 *   id: string,
 *   entryId: string,
 *   kind: string,
 *   value: object,
 *   createdAt: string,
 *   savedAt: string,
 * }} Version
 */

/**
 * The surviving versions of one entry. `value` is the one that is shown and scheduled, and
 * `shownVersionIds` are the versions with that value.
 *
 * @typedef {{
 *   id: string,
 *   kind: string,
 *   value: object,
 *   versions: Version[],
 *   shownVersionIds: string[],
 *   isConflicted: boolean,
 * }} Entry
 */

// hashKey is JSON with sorted object keys.
const serializeValue = (value) => hashKey([value]);

export const areValuesEqual = (left, right) =>
  left === right || serializeValue(left) === serializeValue(right);

const getSortKey = (version) => `${version.savedAt}/${version.id}`;
const compareNewestFirst = (left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1);

/**
 * @param {Version[]} unsortedVersions At least one, all of the same entry.
 * @returns {Entry} The same entry on every phone that has these versions.
 */
export function createEntry(unsortedVersions) {
  const versions = [...unsortedVersions].sort(compareNewestFirst);
  const { entryId, kind, value } = versions[0];
  const shownVersionIds = versions
    .filter((version) => areValuesEqual(version.value, value))
    .map((version) => version.id);
  const isConflicted = shownVersionIds.length < versions.length;
  return { id: entryId, kind, value, versions, shownVersionIds, isConflicted };
}

/** Returns one version for each different value of `entry`, the shown one first. */
export function listDistinctVersions({ versions }) {
  return versions.filter(
    (version) => versions.find((other) => areValuesEqual(other.value, version.value)) === version,
  );
}

/** Returns the ids of the entries that must exist for as long as the version does. */
export function listReferencedEntryIds({ kind, value }) {
  if (kind === 'doseLog') return [];
  const medicineIds = kind === 'plan' ? value.items.map((item) => item.medicineId) : [];
  return [value.personId, value.refId, ...medicineIds].filter(Boolean);
}

/** Returns the ids of the stored files of `versions`, thumbnails included. */
export function listVersionFileIds(versions) {
  const attachments = versions.flatMap((version) => version.value.attachments ?? []);
  return [...new Set(getAttachmentFileIds(attachments))];
}
