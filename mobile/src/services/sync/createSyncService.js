import { createBlobCipher } from './createBlobCipher';
import { createBlobSync } from './createBlobSync';
import { createFileSync } from './createFileSync';
import { createFileTracker } from './createFileTracker';
import { createSyncApi } from './createSyncApi';
import { createSyncCommands } from './createSyncCommands';
import { createSyncScheduler } from './createSyncScheduler';
import { createSyncState } from './createSyncState';

/** Syncs the health record. Screens reach the other modules of this directory only through it. */
export function createSyncService({
  api,
  crashReporter,
  crypto,
  liveUpdates,
  record,
  serverAccess,
  storage,
}) {
  const blobCipher = createBlobCipher({ crypto });
  const fileTracker = createFileTracker({ crypto, storage });
  const syncApi = createSyncApi({ api });
  const syncState = createSyncState({ storage });
  const blobSync = createBlobSync({ blobCipher, crypto, record, syncApi, syncState });
  const fileSync = createFileSync({ crypto, fileTracker, record, storage, syncApi, syncState });
  const syncScheduler = createSyncScheduler({
    blobSync,
    crashReporter,
    fileSync,
    liveUpdates,
    record,
    serverAccess,
    syncState,
  });
  const commands = createSyncCommands({
    blobCipher,
    blobSync,
    fileSync,
    fileTracker,
    record,
    storage,
    syncApi,
    syncScheduler,
    syncState,
  });

  return {
    store: syncState.store,
    load: syncState.load,
    start: syncScheduler.start,
    syncNow: syncScheduler.syncNow,
    waitUntilIdle: syncScheduler.waitUntilIdle,
    hasBlob: syncApi.hasBlob,
    generateSyncKey: blobCipher.generateSyncKey,
    computeFingerprint: blobCipher.computeFingerprint,
    enable: commands.enable,
    restore: commands.restore,
    rotateKey: commands.rotateKey,
    resetBlob: commands.resetBlob,
    allowBlobReplacement: commands.allowBlobReplacement,
    disable: commands.disable,
  };
}
