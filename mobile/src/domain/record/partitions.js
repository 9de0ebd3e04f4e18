// The record is stored and synced in partitions: `entries`, and one `log-YYYY-MM` for each month.

export const ENTRIES_PARTITION = 'entries';

const LOG_ID_PATTERN = /^(\d{4}-\d{2}-\d{2})\//;

/** @typedef {{ versions: import('./versions').Version[], supersededIds: string[] }} Snapshot */

/** @type {Snapshot} */
export const EMPTY_SNAPSHOT = { versions: [], supersededIds: [] };

/** The id of a log entry holds its date, so that it is found without its kind or its decryption. */
export const buildLogEntryId = (date, uuid) => `${date}/${uuid}`;

/** Returns undefined for an entry outside the log. */
export const getLogDate = (entryId) => LOG_ID_PATTERN.exec(entryId)?.[1];

export const getLogPartition = (date) => `log-${date.slice(0, 'YYYY-MM'.length)}`;

export function getPartition(entryId) {
  const date = getLogDate(entryId);
  return date ? getLogPartition(date) : ENTRIES_PARTITION;
}

/** Returns the months among `partitions`, the newest first. */
export function listLogPartitions(partitions) {
  return [...new Set(partitions)]
    .filter((name) => name !== ENTRIES_PARTITION)
    .sort()
    .reverse();
}

/** Returns the `YYYY-MM` of each log partition in `partitionsByName`, the newest first. */
export function listLogMonths(partitionsByName) {
  return listLogPartitions(Object.keys(partitionsByName)).map((name) => name.slice('log-'.length));
}

/** @returns {Record<string, Snapshot>} `entries` comes first, and holds all `supersededIds`. */
export function splitIntoPartitions({ versions, supersededIds }) {
  const snapshots = { [ENTRIES_PARTITION]: { versions: [], supersededIds } };
  for (const version of versions) {
    const partition = getPartition(version.entryId);
    snapshots[partition] ??= { versions: [], supersededIds: [] };
    snapshots[partition].versions.push(version);
  }
  return snapshots;
}
