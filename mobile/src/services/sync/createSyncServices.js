import { createBlobCipher } from './createBlobCipher';
import { createBlobSync } from './createBlobSync';
import { createFileSync } from './createFileSync';
import { createFileTracker } from './createFileTracker';
import { createSyncApi } from './createSyncApi';
import { createSyncCommands } from './createSyncCommands';
import { createSyncScheduler } from './createSyncScheduler';
import { createSyncState } from './createSyncState';

export function createSyncServices(services) {
  const blobCipher = createBlobCipher(services);
  const fileTracker = createFileTracker(services);
  const syncApi = createSyncApi(services);
  const syncState = createSyncState(services);
  const dependencies = { ...services, blobCipher, fileTracker, syncApi, syncState };
  const blobSync = createBlobSync(dependencies);
  const fileSync = createFileSync(dependencies);
  const syncScheduler = createSyncScheduler({ ...dependencies, blobSync, fileSync });

  return {
    sync: {
      store: syncState.store,
      load: syncState.load,
      start: syncScheduler.start,
      syncNow: syncScheduler.syncNow,
      waitUntilIdle: syncScheduler.waitUntilIdle,
      hasBlob: syncApi.hasBlob,
      generateSyncKey: blobCipher.generateSyncKey,
      computeFingerprint: blobCipher.computeFingerprint,
      ...createSyncCommands({ ...dependencies, blobSync, fileSync, syncScheduler }),
    },
  };
}
