import { addEntry, storeAttachment } from './factories/record';
import { buildMark } from './factories/reminders';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { createFakeSyncServer } from './fakes/syncServer';
import { launchSignedInServices } from './launchServices';

export const SYNC_KEY = '7KQ4M2XD9HTBW6RAF3ZNC810';

/** Returns a signed-in phone's services, with its `connection` to `syncServer`. */
export async function launchDevice(syncServer = createFakeSyncServer()) {
  const adapters = createFakeAdapters();
  const connection = syncServer.connect(adapters.server);
  return { ...(await launchSignedInServices({ adapters })), connection, syncServer };
}

/** Syncs the blob and the files of each device in turn. */
export async function syncDevices(...devices) {
  for (const { sync } of devices) {
    await sync.syncNow();
    await sync.waitUntilIdle();
  }
}

/** Launches a phone that enables sync, or restores if `syncServer` has a blob. */
export async function launchSyncedDevice(syncServer) {
  const device = await launchDevice(syncServer);
  await device.sync[device.syncServer.blob ? 'restore' : 'enable'](SYNC_KEY);
  await syncDevices(device);
  return device;
}

export const getSyncState = ({ sync }) => sync.describeState();

export const getStatus = (device) => getSyncState(device).status;

/** Returns the sorted values of `fieldName` in all versions of `kind`. */
export function listFieldValues({ record }, kind, fieldName = 'name') {
  return [...record.store.getState().entries[kind].values()]
    .flatMap((entry) => entry.versions.map(({ value }) => value[fieldName]))
    .sort();
}

export const listMedicines = (device) => listFieldValues(device, 'medicine');

export async function addDocument(device, fileContent) {
  return addEntry(device, 'document', {
    attachments: [await storeAttachment(device, fileContent)],
  });
}

export async function readDocument({ storage }, { value }) {
  return new TextDecoder().decode(await storage.readFile(value.attachments[0]));
}

export function addDoseMark(device, date) {
  return addEntry(device, 'intake', buildMark({ date }));
}
