// The app's real storage, API client and upload queue, under Node and without screens.
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../../mobile/src/api/createApiClient';
import { createMediaService } from '../../mobile/src/services/media/createMediaService';
import { createStorage } from '../../mobile/src/services/storage/createStorage';
import { createSubmissionServices } from '../../mobile/src/services/submissions/createSubmissionServices';
import { crypto } from '../../mobile/test/fakes/crypto';
import { createFakeDatabase } from '../../mobile/test/fakes/database';
import { createFakeFiles } from '../../mobile/test/fakes/files';
import { createFakeKeyValueStore } from '../../mobile/test/fakes/keyValueStore';

export function createHeadlessDevice() {
  return {
    crypto,
    database: createFakeDatabase(),
    files: createFakeFiles(),
    secureStore: createFakeKeyValueStore(),
  };
}

export async function launchHeadlessApp(device, apiUrl) {
  const database = { ...device.database };
  const storage = createStorage({ ...device, database });
  const api = createApiClient({ apiUrl, httpTransport: 'http', secrets: storage.secrets });
  const dependencies = {
    ...device,
    api,
    storage,
    crashReporter: { recordError: console.error },
    deviceStatus: { store: createStore(() => ({ isOnline: true })) },
    session: { store: createStore(() => ({ status: 'signedIn' })) },
  };
  const services = createSubmissionServices({
    ...dependencies,
    media: createMediaService(dependencies),
  });
  await storage.open();
  await services.uploadQueue.load();
  const cleanupFunctions = services.uploadWorker.start();

  /** Like a killed process, the app stores nothing more, whatever it was doing. */
  function kill() {
    database.writeRows = () => new Promise(() => {});
    cleanupFunctions.forEach((cleanUp) => cleanUp());
  }

  return { ...services, api, storage, kill };
}
