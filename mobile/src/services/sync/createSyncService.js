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
import { describeSync } from '../../domain/sync/syncStatus';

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

  const describeState = () =>
    describeSync({
      deviceStatus: deviceStatus.store.getState(),
      record: record.store.getState(),
      session: session.store.getState(),
      sync: syncState.store.getState(),
    });

  return {
    store: syncState.store,
    load: syncState.load,
    start: () => [...syncScheduler.start(), ...backgroundSync.start()],
    syncNow: syncScheduler.syncNow,
    waitUntilIdle: syncScheduler.waitUntilIdle,
    describeState,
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
    pullBeforeAccountDeletion: commands.pullBeforeAccountDeletion,
    resetAfterAccountDeletion: commands.resetAfterAccountDeletion,
    disable: commands.disable,
  };
}
