import { DISABLED_STATE } from './createSyncState';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { isPausingError } from '../../domain/sync/syncStatus';
import { AppError } from '../../utils/AppError';

/**
 * The sync operations that the user starts. Each `syncKey` is normalized.
 *
 * Those with a key are saved first, and each sync resumes them until their outcome is known. They
 * resolve with the status after one attempt. A status other than 'succeeded', and any later
 * outcome, stays in the store's `command` until it is dismissed.
 */
export function createSyncCommands({
  blobCipher,
  blobSync,
  commandRunner,
  fileSync,
  fileTracker,
  record,
  storage,
  syncApi,
  syncScheduler: { runCommand },
  syncState,
}) {
  const { store } = syncState;

  async function deriveSecret(syncKey) {
    return {
      derivedKey: await blobCipher.deriveNewKey(syncKey),
      fingerprint: await blobCipher.computeFingerprint(syncKey),
    };
  }

  /** Resolves with the store's `command` once it has an outcome or no sync is left to give it one. */
  function waitForAttempt() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState({ command, isSyncingBlob }) {
        if (command?.status === 'pending' && isSyncingBlob) return;
        unsubscribe();
        resolve(command);
      }
      checkState(store.getState());
    });
  }

  async function dismissOutcome() {
    if (!syncState.getPendingCommand()) await syncState.deleteCommand();
  }

  /** The key of a pending change may be the only one that opens the blob. */
  async function finishKeyChange() {
    if (syncState.getPendingCommand()?.name === 'rotateKey')
      await commandRunner.runPendingCommand();
  }

  async function startCommand(name, prepareArguments) {
    await runCommand(async () => {
      await finishKeyChange();
      await syncState.saveCommand({ name, status: 'pending', ...(await prepareArguments()) });
    });
    const command = await waitForAttempt();
    if (command?.status === 'succeeded') await dismissOutcome();
    return command?.status ?? 'cancelled';
  }

  function enable(syncKey) {
    return startCommand('enable', async () => {
      const secret = await deriveSecret(syncKey);
      // An offline phone counts its changes as waiting from now on.
      await commandRunner.prepareFirstUpload(secret);
      return { secret };
    });
  }

  /** Rejects if the first attempt fails for good, so that the form can ask for the key again. */
  async function restore(syncKey) {
    store.setState({ restorePhase: 'downloading' });
    const status = await startCommand('restore', () => ({ syncKey }));
    if (status !== 'failed') return status;
    const { errorCode } = store.getState().command;
    await dismissOutcome();
    throw new AppError(errorCode, `The restore failed with errorCode=${errorCode}`);
  }

  /** Downloads all that this phone lacks. After an `isIgnoredError`, only the files follow. */
  async function pullCloudCopy(assertActive, isIgnoredError) {
    await finishKeyChange();
    try {
      await blobSync.pullPartitions();
    } catch (error) {
      if (!isIgnoredError(error)) throw error;
    }
    await fileSync.downloadMissingFiles(assertActive);
  }

  async function pullBeforeAccountDeletion() {
    if (store.getState().isEnabled)
      await runCommand((assertActive) => pullCloudCopy(assertActive, isPausingError));
  }

  async function deleteCloudCopy() {
    try {
      await syncApi.deleteBlob();
    } catch (error) {
      // Only the response may have been lost.
      if (await syncApi.hasBlob()) throw error;
    }
  }

  async function deleteSyncData() {
    await syncState.deleteCommand();
    const deletes = await fileTracker.listRowKeys();
    await syncState.resetState(DISABLED_STATE, ({ puts }) => storage.commit({ puts, deletes }));
    await syncState.deleteKey();
  }

  async function disableSync({ shouldDeleteBlob }, assertActive) {
    const hasPendingDownloads =
      record.store.getState().missingFileIds.size > 0 &&
      !isPausingError(store.getState().blobError);
    if (shouldDeleteBlob) {
      // An earlier attempt may have deleted the blob and lost the response.
      await pullCloudCopy(assertActive, ({ code }) => code === 'sync_blob_missing');
      await deleteCloudCopy();
    } else if (hasPendingDownloads) {
      await fileSync.downloadMissingFiles(assertActive);
    }
    await deleteSyncData();
  }

  return {
    enable,
    restore,
    /** Encrypts the blob, which this phone can read, under a new key. */
    rotateKey: (syncKey) =>
      startCommand('rotateKey', async () => ({ secret: await deriveSecret(syncKey) })),
    /** Deletes a blob that this phone cannot read, and starts again under a new key. */
    resetBlob: (syncKey) =>
      startCommand('resetBlob', async () => ({
        secret: await deriveSecret(syncKey),
        revision: (await syncApi.listRevisions()).get(ENTRIES_PARTITION) ?? null,
      })),
    cancelRestore: () => runCommand(syncState.deleteCommand),
    dismissOutcome,
    allowBlobReplacement: () =>
      runCommand(() => syncState.saveChanges({ state: { canReplaceBlob: true } })),
    pullBeforeAccountDeletion,
    /** The next account starts as on a phone that has never synced, so it is offered a restore. */
    resetAfterAccountDeletion: () => runCommand(() => deleteSyncData().then(syncState.deleteState)),
    disable: (options) => runCommand((assertActive) => disableSync(options, assertActive)),
  };
}
