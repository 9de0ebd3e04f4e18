import { addEntry, storeAttachment } from './factories/record';
import { buildMark } from './factories/reminders';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { createFakeSyncServer } from './fakes/syncServer';
import { launchSignedInServices, restartServices } from './launchServices';
import { getLogPartition } from '../src/domain/record/partitions';

export const SYNC_KEY = '7KQ4M2XD9HTBW6RAF3ZNC810';
export const OTHER_KEY = 'ZZZZM2XD9HTBW6RAF3ZNC810';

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

/** Returns a `syncedDevice` that has Ibuprofen, and a `newDevice` that has Salbutamol and no sync. */
export async function launchSyncedAndNewDevice() {
  const syncedDevice = await launchSyncedDevice();
  await addEntry(syncedDevice, 'medicine', { name: 'Ibuprofen' });
  await syncDevices(syncedDevice);
  const { syncServer } = syncedDevice;
  const newDevice = await launchDevice(syncServer);
  await addEntry(newDevice, 'medicine', { name: 'Salbutamol' });
  return { syncedDevice, newDevice, syncServer };
}

/** Kills and launches the app, and waits for the syncs that it starts by itself. */
export async function restartDevice(device) {
  const restartedDevice = await restartServices(device);
  await restartedDevice.sync.waitUntilIdle();
  return restartedDevice;
}

export const getCommand = ({ sync }) => sync.store.getState().command;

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

/** Counts the log versions in the month of `date`, which may also be a `YYYY-MM`. */
export async function countMarks({ record }, date) {
  return (await record.getSnapshot(getLogPartition(date))).versions.length;
}
