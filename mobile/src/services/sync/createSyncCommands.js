import { createMissingBlobError } from './createBlobSync';
import { buildTrackingRows } from './createFileTracker';
import { DISABLED_STATE } from './createSyncState';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { listVersionFileIds } from '../../domain/record/versions';
import { isPausingError } from '../../domain/sync/syncStatus';

const ENABLED_STATE = { ...DISABLED_STATE, isEnabled: true };
const FIRST_UPLOAD_STATE = { ...ENABLED_STATE, canReplaceBlob: true };

/** The sync operations that the user starts. Each `syncKey` is normalized. */
export function createSyncCommands({
  blobCipher,
  blobSync,
  fileSync,
  fileTracker,
  record,
  storage,
  syncApi,
  syncScheduler: { runCommand },
  syncState,
}) {
  const saveKey = async (syncKey, derivedKey) =>
    syncState.saveKey({ derivedKey, fingerprint: await blobCipher.computeFingerprint(syncKey) });

  const saveNewKey = async (syncKey) => saveKey(syncKey, await blobCipher.deriveNewKey(syncKey));

  async function enableSync(syncKey) {
    await saveNewKey(syncKey);
    await syncState.resetState(FIRST_UPLOAD_STATE);
  }

  async function restoreRecord(syncKey, { onPhaseChange } = {}) {
    onPhaseChange?.('downloading');
    const blob = await syncApi.downloadBlob(ENTRIES_PARTITION);
    if (!blob) throw createMissingBlobError();

    onPhaseChange?.('decrypting');
    const derivedKey = await blobCipher.deriveKeyForBlob(syncKey, blob.bytes);
    const remote = await blobCipher.decryptEntries(blob.bytes, derivedKey);

    onPhaseChange?.('saving');
    await saveKey(syncKey, derivedKey);
    await blobSync.mergeEntriesBlob(remote, {
      state: ENABLED_STATE,
      puts: buildTrackingRows(listVersionFileIds(remote.snapshots[ENTRIES_PARTITION].versions)),
    });
  }

  async function rotateKey(syncKey) {
    const derivedKey = await blobCipher.deriveNewKey(syncKey);
    try {
      await blobSync.changeKey(derivedKey);
      await saveKey(syncKey, derivedKey);
    } catch (error) {
      if (error.code !== 'sync_key_mismatch') throw error;
      // An interrupted attempt has already uploaded the blob under syncKey.
      await restoreRecord(syncKey);
    }
  }

  async function resetBlob(syncKey) {
    await record.waitUntilLoaded();
    // The key is saved first, so that no interruption leads to an upload under the lost key.
    await saveNewKey(syncKey);
    await syncApi.deleteBlob();
    await syncState.resetState(FIRST_UPLOAD_STATE);
  }

  async function disableSync({ shouldDeleteBlob }, assertActive) {
    const hasPendingDownloads =
      record.store.getState().missingFileIds.size > 0 &&
      !isPausingError(syncState.store.getState().blobError);
    if (shouldDeleteBlob) {
      await blobSync.pullPartitions();
      await fileSync.downloadMissingFiles(assertActive);
      await syncApi.deleteBlob();
    } else if (hasPendingDownloads) {
      await fileSync.downloadMissingFiles(assertActive);
    }
    const deletes = await fileTracker.listRowKeys();
    await syncState.resetState(DISABLED_STATE, ({ puts }) => storage.commit({ puts, deletes }));
    await syncState.deleteKey();
  }

  return {
    enable: (syncKey) => runCommand(() => enableSync(syncKey)),
    restore: (syncKey, options) => runCommand(() => restoreRecord(syncKey, options)),
    /** Encrypts the blob, which this phone can read, under a new key. */
    rotateKey: (syncKey) => runCommand(() => rotateKey(syncKey)),
    /** Deletes a blob that this phone cannot read, and starts again under a new key. */
    resetBlob: (syncKey) => runCommand(() => resetBlob(syncKey)),
    allowBlobReplacement: () =>
      runCommand(() => syncState.saveChanges({ state: { canReplaceBlob: true } })),
    disable: (options) => runCommand((assertActive) => disableSync(options, assertActive)),
  };
}
