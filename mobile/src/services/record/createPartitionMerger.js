import isEqual from 'fast-deep-equal';

import { getRowPartition } from './recordRows';
import { listLogDeletions, omitDeletedLog } from '../../domain/record/deletions';
import { readVersion } from '../../domain/record/kinds';
import { mergeRecords } from '../../domain/record/mergeRecords';
import { ENTRIES_PARTITION, listLogPartitions } from '../../domain/record/partitions';
import { mapWithoutBlocking, yieldToEventLoop } from '../../utils/mapWithoutBlocking';

const listIds = (items) => items.map(({ id }) => id);

/** Fills the cache of `readVersion`, which a merge would otherwise do in one long task. */
function parseNewVersions(local, remote) {
  const localIds = new Set(listIds(local.versions));
  return mapWithoutBlocking(
    remote.versions,
    (version) => localIds.has(version.id) || readVersion(version),
  );
}

/** Changes whole partitions: by a merge with the cloud copy, or by removing a deleted person's log. */
export function createPartitionMerger({ createVersionId, recordState, repository, storage }) {
  const { store } = recordState;

  const listDamagedRows = () =>
    storage.damageStore.getState().rows.filter(({ isChecked }) => !isChecked);
  const listDamagedPartitionRows = (partition) =>
    listDamagedRows().filter((row) => getRowPartition(row) === partition);

  /** Whether the partition may lack versions of the cloud copy that it has not superseded. */
  const isIncomplete = (partition) =>
    Boolean(store.getState().partitions[partition]?.isIncomplete) ||
    listDamagedPartitionRows(partition).length > 0;

  function listPartitions() {
    const damagedPartitions = listDamagedRows().map(getRowPartition).filter(Boolean);
    return [...Object.keys(store.getState().partitions), ...damagedPartitions];
  }

  async function readSnapshot(partition) {
    const { entryList, isInStore } = await recordState.readPartition(partition);
    const snapshot = {
      versions: entryList.flatMap((entry) => entry.versions),
      supersededIds: await repository.readSupersededIds(partition),
    };
    const state = await recordState.getPartitionState(partition);
    return { snapshot, state, unloadedEntries: isInStore ? null : entryList };
  }

  /** Writes only what differs between the `current` result of `readSnapshot` and `target`. */
  async function writeSnapshot({ snapshot, unloadedEntries }, target, { state, otherRows }) {
    const currentIds = new Set(listIds(snapshot.versions));
    const targetIds = new Set(listIds(target.versions));
    const knownSupersededIds = new Set(snapshot.supersededIds);
    const edit = {
      newVersions: target.versions.filter(({ id }) => !currentIds.has(id)),
      supersededVersions: snapshot.versions.filter(({ id }) => !targetIds.has(id)),
    };
    const supersededIds = target.supersededIds.filter((id) => !knownSupersededIds.has(id));
    await recordState.commitEdit(edit, { state, supersededIds, otherRows, unloadedEntries });
  }

  async function getSnapshot(partition) {
    const { snapshot, state } = await readSnapshot(partition);
    return { ...snapshot, editCount: state.editCount, isIncomplete: isIncomplete(partition) };
  }

  /** Release 1.0.0 had one list of superseded ids, so those of its undone marks are in `entries`. */
  async function addUndoneMarks(local, remote) {
    const entriesSupersededIds = new Set(await repository.readSupersededIds(ENTRIES_PARTITION));
    const undoneIds = listIds([...local.versions, ...remote.versions]).filter((id) =>
      entriesSupersededIds.has(id),
    );
    return { ...local, supersededIds: [...local.supersededIds, ...undoneIds] };
  }

  async function mergePartition(partition, remote, otherRows) {
    const current = await readSnapshot(partition);
    const isLog = partition !== ENTRIES_PARTITION;
    const local = isLog ? await addUndoneMarks(current.snapshot, remote) : current.snapshot;
    await parseNewVersions(local, remote);
    const damagedRows = listDamagedPartitionRows(partition);
    const deletions = isLog ? listLogDeletions(store.getState().entries) : [];

    const united = mergeRecords(local, remote, {
      createVersionId,
      damagedEntryIds: listIds(damagedRows),
    });
    const merged = { ...united, versions: omitDeletedLog(united.versions, deletions) };
    await yieldToEventLoop();
    const state = { ...current.state, isIncomplete: false, appliedDeletionIds: listIds(deletions) };
    await writeSnapshot(current, merged, { state, otherRows });

    if (damagedRows.length > 0) {
      const entryIds = new Set(merged.versions.map((version) => version.entryId));
      const repairedRows = damagedRows.filter(({ id }) => entryIds.has(id));
      await storage.checkDamagedRows(damagedRows, { repairedRows });
    }
    return { ...merged, editCount: state.editCount };
  }

  async function applyLogDeletions(partition) {
    const deletions = listLogDeletions(store.getState().entries);
    const { appliedDeletionIds } = await recordState.getPartitionState(partition);
    if (deletions.every(({ id }) => appliedDeletionIds.includes(id))) return;

    const current = await readSnapshot(partition);
    const versions = omitDeletedLog(current.snapshot.versions, deletions);
    const state = {
      ...current.state,
      isIncomplete: current.state.isIncomplete || !isEqual(versions, current.snapshot.versions),
      appliedDeletionIds: listIds(deletions),
    };
    await writeSnapshot(current, { ...current.snapshot, versions }, { state });
  }

  /** Each month is a task of its own, so that edits run in between and a launch resumes the rest. */
  async function deleteLogOfDeletedEntries() {
    await recordState.waitUntilLoaded();
    if (listLogDeletions(store.getState().entries).length === 0) return;
    for (const partition of listLogPartitions(listPartitions())) {
      await recordState.runExclusive(() => applyLogDeletions(partition));
    }
  }

  return {
    listPartitions,
    isIncomplete,
    getSnapshot: (partition = ENTRIES_PARTITION) =>
      recordState.runExclusive(() => getSnapshot(partition)),
    mergePartition: (partition, remote, otherRows) =>
      recordState.runExclusive(() => mergePartition(partition, remote, otherRows)),
    deleteLogOfDeletedEntries,
  };
}
