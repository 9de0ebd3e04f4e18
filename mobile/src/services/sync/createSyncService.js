import { createBackgroundSync } from './createBackgroundSync';
import { createBlobCipher } from './createBlobCipher';
import { createBlobSync } from './createBlobSync';
import { createCommandRunner } from './createCommandRunner';
import { createFileSync } from './createFileSync';
import { createFileTracker } from './createFileTracker';
import { createSyncApi } from './createSyncApi';
import { createSyncCommands } from './createSyncCommands';
import { createSyncScheduler } from './createSyncScheduler';
import { createSyncState } from './createSyncState';
import { countPendingChanges, getSyncStatus } from '../../domain/sync/syncStatus';

/** Syncs the health record. Screens reach the other modules of this directory only through it. */
export function createSyncService({
  api,
  backgroundTask,
  crashReporter,
  crypto,
  deviceStatus,
  liveUpdates,
  localization,
  record,
  serverAccess,
  session,
  storage,
}) {
  const blobCipher = createBlobCipher({ crypto });
  const fileTracker = createFileTracker({ crypto, storage });
  const syncApi = createSyncApi({ api });
  const syncState = createSyncState({ storage });
  const blobSync = createBlobSync({ blobCipher, record, syncApi, syncState });
  const fileSync = createFileSync({ crypto, fileTracker, record, storage, syncApi, syncState });
  const commandRunner = createCommandRunner({ blobCipher, blobSync, record, syncApi, syncState });
  const syncScheduler = createSyncScheduler({
    blobSync,
    commandRunner,
    crashReporter,
    deviceStatus,
    fileSync,
    liveUpdates,
    record,
    serverAccess,
    session,
    syncState,
  });
  const backgroundSync = createBackgroundSync({
    backgroundTask,
    crashReporter,
    deviceStatus,
    localization,
    syncState,
  });
  const commands = createSyncCommands({
    blobCipher,
    blobSync,
    commandRunner,
    fileSync,
    fileTracker,
    record,
    storage,
    syncApi,
    syncScheduler,
    syncState,
  });

  /** Whether sync is on, but the server is not known to have the whole record. */
  function hasUnsyncedChanges() {
    const state = syncState.store.getState();
    const status = getSyncStatus({
      ...state,
      isSignedIn: session.store.getState().status === 'signedIn',
      isOnline: deviceStatus.store.getState().isOnline,
      pendingChangeCount: countPendingChanges(record.store.getState().partitions, state.partitions),
    });
    return status !== 'off' && status !== 'synced';
  }

  return {
    store: syncState.store,
    load: syncState.load,
    start: () => [...syncScheduler.start(), ...backgroundSync.start()],
    syncNow: syncScheduler.syncNow,
    waitUntilIdle: syncScheduler.waitUntilIdle,
    hasUnsyncedChanges,
    hasBlob: syncApi.hasBlob,
    generateSyncKey: blobCipher.generateSyncKey,
    computeFingerprint: blobCipher.computeFingerprint,
    enable: commands.enable,
    restore: commands.restore,
    rotateKey: commands.rotateKey,
    resetBlob: commands.resetBlob,
    cancelRestore: commands.cancelRestore,
    dismissOutcome: commands.dismissOutcome,
    allowBlobReplacement: commands.allowBlobReplacement,
    disable: commands.disable,
  };
}
