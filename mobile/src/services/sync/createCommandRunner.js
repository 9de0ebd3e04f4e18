import { createMissingBlobError } from './createBlobSync';
import { buildTrackingRows } from './createFileTracker';
import { DISABLED_STATE } from './createSyncState';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { listVersionFileIds } from '../../domain/record/versions';
import { isPausingError, isTransientError } from '../../domain/sync/syncStatus';
import { AppError } from '../../utils/AppError';

const ENABLED_STATE = { ...DISABLED_STATE, isEnabled: true };
const FIRST_UPLOAD_STATE = { ...ENABLED_STATE, canReplaceBlob: true };

/** A new key may be in use on the server already, so it is given up only when the blob rules it out. */
function isFinalError(commandName, error) {
  if (commandName !== 'restore') return isPausingError(error);
  return error instanceof AppError && !isTransientError(error);
}

/** Carries out the pending command. Each one can be interrupted at any step and run again. */
export function createCommandRunner({ blobCipher, blobSync, record, syncApi, syncState }) {
  const setRestorePhase = (restorePhase) => syncState.store.setState({ restorePhase });

  /** Switches sync on for a cloud copy that this phone is about to create. */
  async function prepareFirstUpload(secret) {
    await syncState.saveKey(secret);
    await syncState.resetState(FIRST_UPLOAD_STATE);
  }

  async function enableSync({ secret }) {
    await prepareFirstUpload(secret);
    await blobSync.syncEntriesBlob();
  }

  async function downloadEntriesBlob() {
    const blob = await syncApi.downloadBlob(ENTRIES_PARTITION);
    if (!blob) throw createMissingBlobError();
    return blob;
  }

  async function restoreEntries(syncKey) {
    setRestorePhase('downloading');
    const { bytes, revision } = await downloadEntriesBlob();

    setRestorePhase('decrypting');
    const derivedKey = await blobCipher.deriveKeyForBlob(syncKey, bytes);
    const content = await blobCipher.decryptEntries(bytes, derivedKey);

    setRestorePhase('saving');
    const fingerprint = await blobCipher.computeFingerprint(syncKey);
    await syncState.saveKey({ derivedKey, fingerprint });
    await blobSync.mergeEntriesBlob(content, revision, {
      state: ENABLED_STATE,
      puts: buildTrackingRows(listVersionFileIds(content.snapshots[ENTRIES_PARTITION].versions)),
    });
  }

  async function restoreRecord({ syncKey }) {
    if (syncKey) {
      await restoreEntries(syncKey);
      await syncState.saveCommand({ name: 'restore', status: 'pending' });
    }
    setRestorePhase('saving');
    await blobSync.syncRecentPartitions();
  }

  async function rotateKey({ secret }) {
    try {
      await blobSync.syncEntriesBlob(secret.derivedKey);
    } catch (error) {
      if (error.code !== 'sync_key_mismatch') throw error;
      // The new key opens the blob if an interrupted attempt has uploaded it.
      await blobCipher.decryptEntries((await downloadEntriesBlob()).bytes, secret.derivedKey);
    }
    await syncState.saveKey(secret);
  }

  async function resetBlob({ secret, revision }) {
    await record.waitUntilLoaded();
    // Any other revision was written after the user agreed, by this command or by another phone.
    if ((await syncApi.listRevisions()).get(ENTRIES_PARTITION) === revision)
      await syncApi.deleteBlob();
    await enableSync({ secret });
  }

  const runnersByName = { enable: enableSync, restore: restoreRecord, rotateKey, resetBlob };

  /** Saves the command's outcome, or throws and leaves it pending. */
  async function runPendingCommand() {
    const command = syncState.getPendingCommand();
    if (!command) return;
    const { name } = command;
    try {
      await runnersByName[name](command);
    } catch (error) {
      if (!isFinalError(name, error)) throw error;
      await syncState.saveCommand({ name, status: 'failed', errorCode: error.code });
      return;
    }
    await syncState.saveCommand({ name, status: 'succeeded' });
  }

  return { prepareFirstUpload, runPendingCommand };
}
