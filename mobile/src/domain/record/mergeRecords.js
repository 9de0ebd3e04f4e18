import { buildRestoredRecord, readPendingDeletion } from './deletions';
import { getSourceId } from './versionIds';
import { copyVersion, groupByEntryId, listReferencedEntryIds } from './versions';

/** @typedef {import('./partitions').Snapshot} Snapshot */

/**
 * Adds a copy of each dropped entry that a surviving version refers to, or that was deleted with an
 * entry that survives.
 */
function restoreEntries({ survivingVersions, allVersions, createVersionId }) {
  const entryIds = new Set(survivingVersions.map((version) => version.entryId));
  const droppedEntries = groupByEntryId(
    allVersions.filter(({ entryId }) => !entryIds.has(entryId)),
  );
  const deletions = survivingVersions.filter(readPendingDeletion);
  const listDependentIds = (isSelected) =>
    deletions
      .filter(({ value }) => isSelected(value.entryId))
      .flatMap(({ value }) => value.dependentIds);

  const restoredVersions = [];
  const queue = [
    ...survivingVersions.flatMap(listReferencedEntryIds),
    ...listDependentIds((id) => entryIds.has(id)),
  ];
  while (queue.length > 0) {
    const entryId = queue.pop();
    if (entryIds.has(entryId) || !droppedEntries.has(entryId)) continue;
    const droppedVersions = droppedEntries.get(entryId);
    entryIds.add(entryId);
    // The copies need new ids, because theirs stay superseded.
    restoredVersions.push(
      ...droppedVersions.map((version) => copyVersion(version, createVersionId())),
    );
    queue.push(
      ...droppedVersions.flatMap(listReferencedEntryIds),
      ...listDependentIds((id) => id === entryId),
    );
  }

  const undoneDeletions = deletions.filter(({ value }) => entryIds.has(value.entryId));
  const restoredRecords = undoneDeletions.map((version) =>
    buildRestoredRecord(version, {
      id: createVersionId(),
      missingCount: version.value.dependentIds.filter((id) => !entryIds.has(id)).length,
    }),
  );
  return {
    newVersions: [...restoredVersions, ...restoredRecords],
    supersededVersions: undoneDeletions,
  };
}

/**
 * Unites the versions and the superseded ids of two snapshots of one partition, and drops the
 * superseded versions.
 *
 * @param {Snapshot} local
 * @param {Snapshot} remote
 * @param {{ createVersionId: () => string, damagedEntryIds?: string[] }} options A damaged entry's
 *   lost version may have superseded a remote one, which must then return rather than vanish.
 * @returns {Snapshot}
 */
export function mergeRecords(local, remote, { createVersionId, damagedEntryIds = [] }) {
  const supersededIds = new Set(local.supersededIds.concat(remote.supersededIds));
  const localIds = new Set(local.versions.map((version) => version.id));
  const allVersions = local.versions.concat(remote.versions.filter(({ id }) => !localIds.has(id)));
  // An edit in release 1.0.0 superseded a version before its conversion, and so all that it became.
  const isSurviving = ({ id }) => !supersededIds.has(id) && !supersededIds.has(getSourceId(id));
  const repairedVersions = remote.versions
    .filter((version) => damagedEntryIds.includes(version.entryId) && !isSurviving(version))
    .map((version) => copyVersion(version, createVersionId()));
  const { newVersions, supersededVersions } = restoreEntries({
    survivingVersions: [...allVersions.filter(isSurviving), ...repairedVersions],
    allVersions,
    createVersionId,
  });
  supersededVersions.forEach(({ id }) => supersededIds.add(id));
  return {
    versions: [...allVersions.concat(repairedVersions).filter(isSurviving), ...newVersions],
    supersededIds: [...supersededIds],
  };
}

/** Whether `merged`, the result of a merge with `remote`, differs from `remote`. */
export function isAheadOfRemote(merged, remote) {
  const remoteIds = new Set(remote.versions.map((version) => version.id));
  return (
    merged.versions.length !== remote.versions.length ||
    merged.supersededIds.length !== remote.supersededIds.length ||
    merged.versions.some(({ id }) => !remoteIds.has(id))
  );
}
