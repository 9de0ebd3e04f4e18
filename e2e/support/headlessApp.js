// The app's real storage, API client and upload queue, under Node and without screens.
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../../mobile/src/api/createApiClient';
import { createMediaService } from '../../mobile/src/services/media/createMediaService';
import { createStorage } from '../../mobile/src/services/storage/createStorage';
import { STORAGE_MIGRATIONS } from '../../mobile/src/services/storageMigrations';
import { createDraftService } from '../../mobile/src/services/submissions/createDraftService';
import { createSubmissionUploader } from '../../mobile/src/services/submissions/createSubmissionUploader';
import { createUploadQueue } from '../../mobile/src/services/submissions/createUploadQueue';
import { createUploadWorker } from '../../mobile/src/services/submissions/createUploadWorker';
import { crypto } from '../../mobile/test/fakes/crypto';
import { createFakeDatabase } from '../../mobile/test/fakes/database';
import { createFakeFiles } from '../../mobile/test/fakes/files';
import { createFakeKeyValueStore } from '../../mobile/test/fakes/keyValueStore';

export function createHeadlessDevice() {
  return {
    database: createFakeDatabase(),
    files: createFakeFiles(),
    secureStore: createFakeKeyValueStore(),
  };
}

export async function launchHeadlessApp(device, apiUrl) {
  const { files, secureStore } = device;
  const database = { ...device.database };
  const crashReporter = { recordError: console.error };
  const storage = createStorage({
    crashReporter,
    crypto,
    database,
    files,
    secureStore,
    migrations: STORAGE_MIGRATIONS,
  });
  const api = createApiClient({ apiUrl, httpTransport: 'http', secrets: storage.secrets });
  const media = createMediaService({ api, crashReporter, files, storage });
  const uploadQueue = createUploadQueue({ storage });
  const submissionDraft = createDraftService({
    crashReporter,
    crypto,
    media,
    paymentCodes: { readPaymentCode: async () => null },
    storage,
    uploadQueue,
  });
  const uploadWorker = createUploadWorker({
    crashReporter,
    deviceStatus: { store: createStore(() => ({ isOnline: true })) },
    session: { store: createStore(() => ({ status: 'signedIn' })) },
    uploader: createSubmissionUploader({ api, files, media }),
    uploadQueue,
  });
  await storage.open();
  await uploadQueue.load();
  const cleanupFunctions = uploadWorker.start();

  /** Like a killed process, the app stores nothing more, whatever it was doing. */
  function kill() {
    database.writeRows = () => new Promise(() => {});
    cleanupFunctions.forEach((cleanUp) => cleanUp());
  }

  return { api, storage, submissionDraft, uploadQueue, uploadWorker, kill };
}
