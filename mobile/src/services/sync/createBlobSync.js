import { omitExpiredVersions } from '../../domain/record/doseLogExpiry';
import { isAheadOfRemote, mergeRecords } from '../../domain/record/mergeRecords';
import { AppError } from '../../utils/AppError';
import { yieldToEventLoop } from '../../utils/mapWithoutBlocking';

const MAX_ATTEMPT_COUNT = 5;

export const createMissingBlobError = () =>
  new AppError('sync_blob_missing', 'The account has no sync blob');

/** Brings the record and the server's blob to the same content. Its functions must not overlap. */
export function createBlobSync({ blobCipher, crypto, record, syncApi, syncState }) {
  /** Merges `remote` into the record, and saves `blobState` and `puts` in the same transaction. */
  function mergeRemote(remote, { blobState, puts = [] } = {}) {
    async function mergeSnapshot(snapshot) {
      const merged = mergeRecords(snapshot, remote, crypto.createUuid);
      await yieldToEventLoop();
      return { ...merged, versions: omitExpiredVersions(merged.versions, Date.now()) };
    }
    // Until the upload succeeds, no revision equals the record.
    return syncState.saveBlobState({ ...blobState, revision: null }, (stateRows) =>
      record.commitMerge(mergeSnapshot, { puts: [...stateRows.puts, ...puts] }),
    );
  }

  /** Returns null for a missing or damaged blob that the user has agreed to replace. */
  async function readRemote(blob) {
    try {
      if (!blob) throw createMissingBlobError();
      return await blobCipher.decryptRecord(blob.bytes, syncState.getKey());
    } catch (error) {
      const isReplaceable = ['sync_blob_missing', 'sync_blob_damaged'].includes(error.code);
      if (isReplaceable && syncState.store.getState().canReplaceBlob) return null;
      throw error;
    }
  }

  async function pullBlob() {
    const { revision: knownRevision, syncedEditCount } = syncState.store.getState();
    const blob = await syncApi.downloadBlob(knownRevision);
    const revision = blob?.revision ?? null;
    if (blob && !blob.bytes) {
      const snapshot = await record.getSnapshot();
      return { revision, snapshot, isAhead: snapshot.editCount !== syncedEditCount };
    }
    const remote = await readRemote(blob);
    if (!remote) return { revision, snapshot: await record.getSnapshot(), isAhead: true };
    const snapshot = await mergeRemote(remote);
    return { revision, snapshot, isAhead: isAheadOfRemote(snapshot, remote) };
  }

  async function pushBlob(snapshot, expectedRevision, derivedKey = syncState.getKey()) {
    return syncApi.uploadBlob(
      await blobCipher.encryptRecord(snapshot, derivedKey),
      expectedRevision,
    );
  }

  async function attemptSync(newKey) {
    const { revision, snapshot, isAhead } = await pullBlob();
    const syncedRevision =
      isAhead || newKey ? await pushBlob(snapshot, revision, newKey) : revision;
    await syncState.saveBlobState({
      // The keystore has the old key until the caller saves newKey. If that never happens, a stored
      // revision would skip the next decryption, and an edit would be uploaded under the old key.
      revision: newKey ? null : syncedRevision,
      // An edit made during the upload has a higher editCount, so it stays pending.
      syncedEditCount: snapshot.editCount,
      lastSyncAt: new Date().toISOString(),
      canReplaceBlob: false,
    });
  }

  /** With `newKey`, uploads the blob under that key even if the record is unchanged. */
  async function syncBlob(newKey) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await attemptSync(newKey);
      } catch (error) {
        if (error.status !== 412 || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  }

  return { mergeRemote, pullBlob, syncBlob };
}
