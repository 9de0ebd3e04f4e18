import { dropResponse, failRequest } from '../../../test/fakes/syncServer';
import { FROZEN_DATE, freezeDate } from '../../../test/frozenPhones';
import { launchServices, restartServices } from '../../../test/launchServices';
import {
  OTHER_KEY,
  SYNC_KEY,
  addDocument,
  addDoseMark,
  countMarks,
  getCommand,
  getStatus,
  launchSyncedAndNewDevice,
  launchSyncedDevice,
  listMedicines,
  readDocument,
  restartDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { SECRET_NAMES } from '../../constants/secretNames';
import { toCalendarDate } from '../../utils/dates';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const TODAY = toCalendarDate(FROZEN_DATE);
const OLD_DATE = '2020-03-04';

let syncedDevice;
let newDevice;
let syncServer;

beforeEach(async () => {
  freezeDate();
  ({ syncedDevice, newDevice, syncServer } = await launchSyncedAndNewDevice());
});

afterEach(() => jest.useRealTimers());

describe('enable', () => {
  it('fails if another phone creates the blob during its upload', async () => {
    const { blob } = syncServer;
    syncServer.blob = null;
    newDevice.connection.interceptOnce('PUT /sync/blob', (respond) => {
      syncServer.blob = blob;
      return respond();
    });

    await expect(newDevice.sync.enable(OTHER_KEY)).resolves.toBe('failed');
  });

  it('keeps the failure of an offline setup for the user to see', async () => {
    newDevice.adapters.network.emit(false);
    await newDevice.sync.enable(OTHER_KEY);
    newDevice.adapters.network.emit(true);
    await syncDevices(newDevice);

    const restartedDevice = await restartDevice(newDevice);

    expect(getCommand(restartedDevice)).toMatchObject({ name: 'enable', status: 'failed' });
  });

  it('succeeds by itself after a lost response', async () => {
    syncServer.blob = null;
    newDevice.connection.interceptOnce('PUT /sync/blob', dropResponse);
    await expect(newDevice.sync.enable(OTHER_KEY)).resolves.toBe('pending');

    expect(getCommand(await restartDevice(newDevice)).status).toBe('succeeded');
  });

  it('asks for the key of an existing blob', async () => {
    await newDevice.sync.enable(OTHER_KEY);
    await syncDevices(newDevice);

    expect(getStatus(newDevice)).toBe('keyChanged');
  });

  it('keeps the blob of another key', async () => {
    const { blob } = syncServer;

    await newDevice.sync.enable(OTHER_KEY);
    await syncDevices(newDevice);

    expect(syncServer.blob).toBe(blob);
  });

  it('creates the blob after a restart if the phone was offline', async () => {
    syncServer.blob = null;
    newDevice.adapters.network.emit(false);
    await newDevice.sync.enable(SYNC_KEY);

    const restartedDevice = await restartServices(newDevice);
    newDevice.adapters.network.emit(true);
    await syncDevices(restartedDevice);

    expect(listMedicines(await launchSyncedDevice(syncServer))).toEqual(['Salbutamol']);
  });
});

it.each(['deviceKey', 'syncKey'])('uploads nothing after the keystore lost %s', async (name) => {
  const { adapters, connection, lifecycle } = syncedDevice;
  lifecycle.stop();
  await adapters.secureStore.deleteItem(SECRET_NAMES[name]);
  connection.requests.length = 0;

  const restartedDevice = await launchServices(adapters);
  await syncDevices(restartedDevice);

  expect(restartedDevice.sync.store.getState().wasEverEnabled).toBe(false);
  expect(connection.requests).toEqual([]);
});

describe('disable', () => {
  it('keeps the record and the blob', async () => {
    await syncedDevice.sync.disable({ shouldDeleteBlob: false });

    expect(listMedicines(syncedDevice)).toEqual(['Ibuprofen']);
    expect(syncServer.blob).not.toBeNull();
  });

  it('counts as never enabled once the account is deleted, also after a restart', async () => {
    await syncedDevice.sync.resetAfterAccountDeletion();

    for (const { sync } of [syncedDevice, await restartDevice(syncedDevice)])
      expect(sync.store.getState().wasEverEnabled).toBe(false);
  });

  it('deletes the derived key', async () => {
    await syncedDevice.sync.disable({ shouldDeleteBlob: false });

    expect(syncedDevice.adapters.secureStore.items.has(SECRET_NAMES.syncKey)).toBe(false);
  });

  it('downloads an old month before it deletes the cloud copy', async () => {
    await newDevice.sync.restore(SYNC_KEY);
    await addDoseMark(newDevice, OLD_DATE);
    await syncDevices(newDevice);

    await syncedDevice.sync.disable({ shouldDeleteBlob: true });

    expect(await countMarks(syncedDevice, OLD_DATE)).toBe(1);
  });

  it('downloads a month that another phone uploads meanwhile', async () => {
    await newDevice.sync.restore(SYNC_KEY);
    await syncDevices(newDevice);
    syncedDevice.connection.interceptOnce('GET /sync/blob', async (respond) => {
      await addDoseMark(newDevice, TODAY);
      await syncDevices(newDevice);
      return respond();
    });

    await syncedDevice.sync.disable({ shouldDeleteBlob: true });

    expect(await countMarks(syncedDevice, TODAY)).toBe(1);
  });

  it('succeeds although the response to the deletion is lost', async () => {
    syncedDevice.connection.interceptOnce('DELETE /sync/blob', dropResponse);

    await syncedDevice.sync.disable({ shouldDeleteBlob: true });

    expect(getStatus(syncedDevice)).toBe('off');
  });

  it('stays on if the deletion does not reach the server', async () => {
    syncedDevice.connection.interceptOnce('DELETE /sync/blob', failRequest);

    await expect(syncedDevice.sync.disable({ shouldDeleteBlob: true })).rejects.toThrow(
      'Network Error',
    );

    expect(syncedDevice.sync.store.getState().isEnabled).toBe(true);
  });

  it('succeeds on a retry after a deletion of unknown outcome', async () => {
    syncedDevice.connection.interceptOnce('DELETE /sync/blob', dropResponse);
    syncedDevice.connection.interceptOnce('HEAD /sync/blob', failRequest);
    await expect(syncedDevice.sync.disable({ shouldDeleteBlob: true })).rejects.toThrow(
      'Network Error',
    );

    await syncedDevice.sync.disable({ shouldDeleteBlob: true });

    expect(getStatus(syncedDevice)).toBe('off');
  });

  describe('with a file that only the server has', () => {
    let document;

    beforeEach(async () => {
      await newDevice.sync.restore(SYNC_KEY);
      document = await addDocument(newDevice, 'Findings');
      await syncDevices(newDevice);
    });

    it('downloads it before it deletes the cloud copy', async () => {
      await syncedDevice.sync.disable({ shouldDeleteBlob: true });

      expect(await readDocument(syncedDevice, document)).toBe('Findings');
      expect(syncServer.blob).toBeNull();
    });

    it('turns off without a download if the account is deleted', async () => {
      syncedDevice.connection.interceptOnce('GET /sync/attachments/', () => [503]);
      await syncDevices(syncedDevice);
      syncedDevice.connection.interceptOnce('GET /sync/attachments/', () => [503]);

      await syncedDevice.sync.resetAfterAccountDeletion();

      expect(getStatus(syncedDevice)).toBe('off');
    });

    it('deletes nothing if the download fails', async () => {
      syncedDevice.connection.interceptOnce('GET /sync/attachments/', dropResponse);

      await expect(syncedDevice.sync.disable({ shouldDeleteBlob: true })).rejects.toThrow(
        'Network Error',
      );

      expect(syncServer.attachments.size).toBe(1);
      expect(syncedDevice.sync.store.getState().isEnabled).toBe(true);
    });
  });
});
