import isEqual from 'fast-deep-equal/es6';

import { isAheadOfRemote } from '../../domain/record/mergeRecords';
import {
  EMPTY_SNAPSHOT,
  ENTRIES_PARTITION,
  getLogPartition,
  listLogPartitions,
} from '../../domain/record/partitions';
import { AppError } from '../../utils/AppError';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';

const MAX_ATTEMPT_COUNT = 5;
const RECENT_DAY_COUNT = 28;

export const createMissingBlobError = () =>
  new AppError('sync_blob_missing', 'The account has no sync blob');

/** Brings each partition of the record and its blob to the same content. Calls must not overlap. */
export function createBlobSync({ blobCipher, record, syncApi, syncState }) {
  const { store } = syncState;
  const getEditCount = (partition) => record.store.getState().partitions[partition]?.editCount ?? 0;

  /** Until an upload succeeds, no revision equals the merged partition. */
  function mergeSnapshot(partition, snapshot, { state, puts = [] } = {}) {
    const missingPartitions = store
      .getState()
      .missingPartitions.filter((name) => name !== partition);
    return syncState.saveChanges(
      { state: { missingPartitions, ...state }, partitions: { [partition]: { revision: null } } },
      (rows) =>
        record.mergePartition(partition, snapshot, { ...rows, puts: [...rows.puts, ...puts] }),
    );
  }

  /** An edit made since `snapshot` was read has a higher editCount, so it stays pending. */
  const saveRevision = (partition, revision, snapshot, state) =>
    syncState.saveChanges({
      state,
      partitions: { [partition]: { revision, syncedEditCount: snapshot.editCount } },
    });

  /**
   * Merges the decrypted `entries` blob of `revision`, and saves `state` and `puts` in the same
   * transaction. A blob of format 1 has no log keys, and also holds the log.
   */
  async function mergeEntriesBlob({ snapshots, logKeys }, revision, { state, puts } = {}) {
    const { [ENTRIES_PARTITION]: remote, ...logSnapshots } = snapshots;
    const snapshot = await mergeSnapshot(ENTRIES_PARTITION, remote, {
      state: { ...state, logKeys },
      puts,
    });
    for (const [partition, logSnapshot] of Object.entries(logSnapshots))
      await mergeSnapshot(partition, logSnapshot);
    const isAhead = logKeys.length === 0 || isAheadOfRemote(snapshot, remote);
    if (!isAhead)
      await saveRevision(ENTRIES_PARTITION, revision, snapshot, { canReplaceBlob: false });
    return { snapshot, isAhead };
  }

  /** Returns null for a missing or damaged blob that the user has agreed to replace. */
  async function readEntriesBlob(blob) {
    try {
      if (!blob) throw createMissingBlobError();
      return await blobCipher.decryptEntries(blob.bytes, syncState.getKey());
    } catch (error) {
      const isReplaceable = ['sync_blob_missing', 'sync_blob_damaged'].includes(error.code);
      if (isReplaceable && store.getState().canReplaceBlob) return null;
      throw error;
    }
  }

  async function pullEntries(blob) {
    const content = await readEntriesBlob(blob);
    if (content) return mergeEntriesBlob(content, blob.revision);
    return { snapshot: await mergeSnapshot(ENTRIES_PARTITION, EMPTY_SNAPSHOT), isAhead: true };
  }

  /** Returns null for a missing or damaged month, which is then replaced. */
  async function readMonthBlob(partition, blob) {
    try {
      return (
        blob && (await blobCipher.decryptMonth(blob.bytes, partition, store.getState().logKeys))
      );
    } catch (error) {
      // The new revision makes the other phones add what they have.
      if (error.code === 'sync_blob_damaged') return null;
      throw error;
    }
  }

  async function pullMonth(partition, blob) {
    const remote = await readMonthBlob(partition, blob);
    const snapshot = await mergeSnapshot(partition, remote ?? EMPTY_SNAPSHOT);
    return { snapshot, isAhead: !remote || isAheadOfRemote(snapshot, remote) };
  }

  /** Returns the partition's snapshot with everything of the blob, and whether it has more. */
  async function pullPartition(partition, listedRevision) {
    const { revision, syncedEditCount } = syncState.getPartition(partition);
    if (listedRevision && listedRevision === revision) {
      const snapshot = await record.getSnapshot(partition);
      if (!snapshot.isIncomplete)
        return { revision, snapshot, isAhead: snapshot.editCount !== syncedEditCount };
    }
    const blob = listedRevision ? await syncApi.downloadBlob(partition) : null;
    const result = await (partition === ENTRIES_PARTITION
      ? pullEntries(blob)
      : pullMonth(partition, blob));
    return { ...result, revision: blob?.revision ?? null };
  }

  function isSynced(partition, listedRevision) {
    const { revision, syncedEditCount } = syncState.getPartition(partition);
    return (
      revision !== null &&
      listedRevision === revision &&
      getEditCount(partition) === syncedEditCount &&
      !record.isIncomplete(partition)
    );
  }

  /** A key change adds a log key in the same upload, so it is atomic for all partitions. */
  async function syncEntries(listedRevision, newKey) {
    if (!newKey && isSynced(ENTRIES_PARTITION, listedRevision)) return listedRevision;
    const pulled = await pullPartition(ENTRIES_PARTITION, listedRevision);
    const { snapshot } = pulled;
    let { revision } = pulled;
    let { logKeys } = store.getState();
    if (pulled.isAhead || newKey) {
      if (newKey || logKeys.length === 0) logKeys = [await blobCipher.generateLogKey(), ...logKeys];
      const bytes = await blobCipher.encryptEntries(
        snapshot,
        logKeys,
        newKey ?? syncState.getKey(),
      );
      revision = await syncApi.uploadBlob(ENTRIES_PARTITION, bytes, { expectedRevision: revision });
    }
    // The keystore has the old key until the caller saves newKey. Meanwhile, a stored revision would
    // skip the next decryption, and allow an upload under the old key.
    await saveRevision(ENTRIES_PARTITION, newKey ? null : revision, snapshot, {
      logKeys,
      canReplaceBlob: false,
    });
    return revision;
  }

  async function syncMonth(partition, listedRevision, entriesRevision) {
    const pulled = await pullPartition(partition, listedRevision);
    const { snapshot } = pulled;
    let { revision } = pulled;
    if (pulled.isAhead) {
      const { kdfParameters } = syncState.getKey();
      const bytes = await blobCipher.encryptMonth(snapshot, partition, {
        key: store.getState().logKeys[0],
        kdfParameters,
      });
      revision = await syncApi.uploadBlob(partition, bytes, {
        expectedRevision: revision,
        entriesRevision,
      });
    }
    await saveRevision(partition, revision, snapshot);
    return revision;
  }

  /**
   * Always takes the newest month that is not synced, so that a dose marked during a long restore
   * goes next. A month that the server cannot deliver stops no other.
   */
  async function syncMonths(revisions, entriesRevision, isIncluded = () => true) {
    const errorsByPartition = new Map();
    const findNextMonth = () =>
      listLogPartitions([...revisions.keys(), ...record.listPartitions()]).find(
        (partition) =>
          isIncluded(partition) &&
          !errorsByPartition.has(partition) &&
          !isSynced(partition, revisions.get(partition)),
      );
    for (let partition = findNextMonth(); partition; partition = findNextMonth()) {
      try {
        revisions.set(
          partition,
          await syncMonth(partition, revisions.get(partition), entriesRevision),
        );
      } catch (error) {
        if (error.status !== 500) throw error;
        errorsByPartition.set(partition, error);
      }
    }
    if (errorsByPartition.size > 0) throw [...errorsByPartition.values()][0];
  }

  async function retryOnConflict(attemptSync) {
    await record.waitUntilLoaded();
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await attemptSync(await syncApi.listRevisions());
      } catch (error) {
        if (error.status !== 412 || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  }

  /** `entries` goes first: it has the months' keys, and tells whose log is deleted. */
  function syncPartitions() {
    return retryOnConflict(async (revisions) => {
      await syncMonths(revisions, await syncEntries(revisions.get(ENTRIES_PARTITION)));
      await syncState.saveChanges({
        state: { lastSyncAt: new Date().toISOString(), missingPartitions: [] },
      });
    });
  }

  /** Syncs `entries` and the months that the due list and the last doses come from. */
  function syncRecentPartitions() {
    const firstMonth = getLogPartition(
      addCalendarDays(toCalendarDate(Date.now()), -RECENT_DAY_COUNT),
    );
    return retryOnConflict(async (revisions) => {
      const missingPartitions = listLogPartitions(revisions.keys()).filter(
        (partition) => syncState.getPartition(partition).revision !== revisions.get(partition),
      );
      await syncState.saveChanges({ state: { missingPartitions } });
      const entriesRevision = await syncEntries(revisions.get(ENTRIES_PARTITION));
      try {
        await syncMonths(revisions, entriesRevision, (partition) => partition >= firstMonth);
      } catch (error) {
        if (error.status !== 500) throw error;
        // The older months do not wait for one that the server cannot deliver.
        await syncMonths(revisions, entriesRevision);
      }
    });
  }

  /** Syncs only `entries`. With `newKey`, uploads it under that key even if it is unchanged. */
  const syncEntriesBlob = (newKey) =>
    retryOnConflict((revisions) => syncEntries(revisions.get(ENTRIES_PARTITION), newKey));

  /** Merges every blob into the record, also one that changes meanwhile, and uploads nothing. */
  async function pullPartitions() {
    await record.waitUntilLoaded();
    let pulledRevisions;
    let revisions = await syncApi.listRevisions();
    while (!isEqual(revisions, pulledRevisions)) {
      for (const partition of [ENTRIES_PARTITION, ...listLogPartitions(revisions.keys())]) {
        if (!isSynced(partition, revisions.get(partition)))
          await pullPartition(partition, revisions.get(partition));
      }
      pulledRevisions = revisions;
      revisions = await syncApi.listRevisions();
    }
  }

  return {
    mergeEntriesBlob,
    pullPartitions,
    syncEntriesBlob,
    syncPartitions,
    syncRecentPartitions,
  };
}
