import { findEntry } from './entries';
import { getSuccessorIds } from './formerIds';
import { KINDS, readVersion } from './kinds';
import { buildFirstVersion } from './reviseVersions';
import { copyVersion, sortNewestFirst } from './versions';

const DELETION_KIND = 'deletion';

export const isDeletionRecord = ({ kind }) => kind === DELETION_KIND;

export function buildDeletionRecord({ id, kind, value }, dependentIds, author) {
  const partIds = KINDS[kind].listPartIds(value);
  return buildFirstVersion(
    {
      entryId: `deletion-${author.createVersionId()}`,
      kind: DELETION_KIND,
      value: { entryId: id, kind, partIds, dependentIds, isRestored: false },
    },
    author,
  );
}

/** Returns the deletion that `version` records, unless its entry has returned since. */
export function readPendingDeletion(version) {
  const { isSupported, value } = readVersion(version);
  return isDeletionRecord(version) && isSupported && !value.isRestored ? value : null;
}

export function buildRestoredRecord(version, { id, missingCount }) {
  const value = { ...version.value, dependentIds: [], isRestored: true, missingCount };
  return { ...copyVersion(version, id), value };
}

/** Returns each entry that has returned, with the phone and time of its latest deletion. */
export function listRestorations(entries) {
  const records = [...entries.deletion.values()].filter(({ value }) => value.isRestored);
  return [...new Set(records.map(({ value }) => value.entryId))]
    .sort()
    .map((entryId) => findEntry(entries, entryId))
    .filter((entry) => entry?.isSupported)
    .map((entry) => {
      const ownRecords = records.filter(({ value }) => value.entryId === entry.id);
      const [{ deviceName, savedAt }] = sortNewestFirst(
        ownRecords.flatMap(({ versions }) => versions),
      );
      return {
        entry,
        deletionIds: ownRecords.map(({ id }) => id),
        deviceName,
        deletedAt: savedAt,
        missingCount: Math.max(...ownRecords.map(({ value }) => value.missingCount)),
      };
    });
}

/**
 * Returns the records of the deleted entries that take their log with them. The log of a person
 * who was merged into another belongs to the successor.
 */
export function listLogDeletions(entries) {
  const successorIds = getSuccessorIds(entries);
  return [...entries.deletion.values()].filter(
    ({ value }) =>
      !value.isRestored &&
      KINDS[value.kind]?.hasLog &&
      !findEntry(entries, value.entryId) &&
      !successorIds.has(value.entryId),
  );
}

/**
 * Omits the log versions that belong to `logDeletions`. They get no superseded id, so if the entry
 * returns, so does its log, from the phone that kept it.
 */
export function omitDeletedLog(versions, logDeletions) {
  if (logDeletions.length === 0) return versions;
  const deletedIds = new Set(
    logDeletions.flatMap(({ value }) => [value.entryId, ...value.partIds]),
  );
  return versions.filter((version) => {
    const { rules, value } = readVersion(version);
    return rules.applyDeletions(value, deletedIds);
  });
}
