import { listReferencedEntryIds } from './versions';

/** @typedef {{ versions: import('./versions').Version[], supersededIds: string[] }} Snapshot */

function groupByEntryId(versions) {
  const groups = new Map();
  for (const version of versions) {
    groups.set(version.entryId, [...(groups.get(version.entryId) ?? []), version]);
  }
  return groups;
}

/** Adds a copy of each dropped entry that a surviving version refers to, directly or not. */
function restoreReferencedEntries(survivingVersions, allVersions, createVersionId) {
  const survivingEntryIds = new Set(survivingVersions.map((version) => version.entryId));
  const droppedEntries = groupByEntryId(
    allVersions.filter((version) => !survivingEntryIds.has(version.entryId)),
  );
  const restoredVersions = [];
  const queue = survivingVersions.flatMap(listReferencedEntryIds);
  while (queue.length > 0) {
    const entryId = queue.pop();
    const droppedVersions = droppedEntries.get(entryId) ?? [];
    droppedEntries.delete(entryId);
    // The copies need new ids, because theirs stay superseded.
    restoredVersions.push(
      ...droppedVersions.map((version) => ({ ...version, id: createVersionId() })),
    );
    queue.push(...droppedVersions.flatMap(listReferencedEntryIds));
  }
  return [...survivingVersions, ...restoredVersions];
}

/**
 * Unites the versions and the superseded ids of two snapshots, and drops the superseded versions.
 *
 * @param {Snapshot} local
 * @param {Snapshot} remote
 * @returns {Snapshot}
 */
export function mergeRecords(local, remote, createVersionId) {
  const supersededIds = new Set(local.supersededIds.concat(remote.supersededIds));
  const localIds = new Set(local.versions.map((version) => version.id));
  const allVersions = local.versions.concat(remote.versions.filter(({ id }) => !localIds.has(id)));
  const survivingVersions = allVersions.filter(({ id }) => !supersededIds.has(id));
  return {
    versions: restoreReferencedEntries(survivingVersions, allVersions, createVersionId),
    supersededIds: [...supersededIds],
  };
}

/** Whether `merged`, the result of a merge with `remote`, holds anything that `remote` lacks. */
export function isAheadOfRemote(merged, remote) {
  const remoteIds = new Set(remote.versions.map((version) => version.id));
  const remoteSupersededIds = new Set(remote.supersededIds);
  return (
    merged.versions.some(({ id }) => !remoteIds.has(id)) ||
    merged.supersededIds.some((id) => !remoteSupersededIds.has(id))
  );
}
