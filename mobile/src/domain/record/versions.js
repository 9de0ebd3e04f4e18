import isEqual from 'fast-deep-equal';

import { readVersion } from './kinds';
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
 *   isSupported: boolean,
 * }} Entry
 */

const getValue = (version) => readVersion(version).value;
const getSortKey = (version) => `${version.savedAt}/${version.id}`;
const compareNewestFirst = (left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1);

/**
 * @param {Version[]} unsortedVersions At least one, all of the same entry.
 * @returns {Entry} The same entry on every phone that has these versions.
 */
export function createEntry(unsortedVersions) {
  const versions = [...unsortedVersions].sort(compareNewestFirst);
  const { entryId, kind } = versions[0];
  const value = getValue(versions[0]);
  const isSupported = versions.every((version) => readVersion(version).isSupported);
  const shownVersionIds = versions
    .filter((version) => isEqual(getValue(version), value))
    .map((version) => version.id);
  const isConflicted = shownVersionIds.length < versions.length;
  return { id: entryId, kind, value, versions, shownVersionIds, isConflicted, isSupported };
}

/** Returns one version for each different value of `entry`, the shown one first. */
export function listDistinctVersions({ versions }) {
  return versions.filter(
    (version) => versions.find((other) => isEqual(getValue(other), getValue(version))) === version,
  );
}

/** Returns the ids of the entries that must exist for as long as the version does. */
export function listReferencedEntryIds(version) {
  const { rules, value } = readVersion(version);
  return rules.listReferencedIds(value);
}

/** Returns the ids of the stored files of `versions`, thumbnails included. */
export function listVersionFileIds(versions) {
  const attachments = versions.flatMap((version) => version.value.attachments ?? []);
  return [...new Set(getAttachmentFileIds(attachments))];
}
