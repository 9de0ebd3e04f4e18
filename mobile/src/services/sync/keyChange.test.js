import { dropResponse, failRequest } from '../../../test/fakes/syncServer';
import {
  OTHER_KEY,
  addDocument,
  getCommand,
  getStatus,
  launchSyncedAndNewDevice,
  launchSyncedDevice,
  listMedicines,
  readDocument,
  restartDevice,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const THIRD_KEY = 'YYYYM2XD9HTBW6RAF3ZNC810';

let syncedDevice;
let newDevice;
let syncServer;

beforeEach(async () => {
  ({ syncedDevice, newDevice, syncServer } = await launchSyncedAndNewDevice());
});

describe('resetBlob', () => {
  beforeEach(async () => {
    await newDevice.sync.resetBlob(OTHER_KEY);
    await syncDevices(newDevice, syncedDevice);
  });

  it('makes a phone with the old key ask for the new one', () => {
    expect(getStatus(syncedDevice)).toBe('keyChanged');
  });

  it('keeps the entries of a phone with the old key', () => {
    expect(listMedicines(syncedDevice)).toEqual(['Ibuprofen']);
  });

  it('merges both records once that phone has the new key', async () => {
    await syncedDevice.sync.restore(OTHER_KEY);
    await syncDevices(syncedDevice, newDevice);

    expect(listMedicines(newDevice)).toEqual(['Ibuprofen', 'Salbutamol']);
  });
});

describe.each([
  ['request', failRequest],
  ['response', dropResponse],
])('after a lost %s', (_description, interceptor) => {
  it.each([
    ['rotateKey', 'PUT /sync/blob'],
    ['resetBlob', 'DELETE /sync/blob'],
    ['resetBlob', 'PUT /sync/blob'],
  ])('%s finishes by itself if it was %s', async (commandName, request) => {
    syncedDevice.connection.interceptOnce(request, interceptor);
    await expect(syncedDevice.sync[commandName](OTHER_KEY)).resolves.toBe('pending');

    const restartedDevice = await restartDevice(syncedDevice);

    expect(getCommand(restartedDevice).status).toBe('succeeded');
    expect(getStatus(restartedDevice)).toBe('synced');
    await expect(newDevice.sync.restore(OTHER_KEY)).resolves.toBe('succeeded');
  });
});

it('keeps a cloud copy that another phone created while resetBlob was pending', async () => {
  newDevice.connection.interceptOnce('DELETE /sync/blob', dropResponse);
  await newDevice.sync.resetBlob(OTHER_KEY);
  newDevice.lifecycle.stop();
  await syncedDevice.sync.enable(THIRD_KEY);
  const { blob } = syncServer;

  const restartedDevice = await restartDevice(newDevice);

  expect(getCommand(restartedDevice).status).toBe('failed');
  expect(syncServer.blob).toBe(blob);
});

describe('rotateKey', () => {
  it('keeps the changes and files that only the server had', async () => {
    const otherDevice = await launchSyncedDevice(syncServer);
    const document = await addDocument(otherDevice, 'Findings');
    await syncDevices(otherDevice);

    await syncedDevice.sync.rotateKey(OTHER_KEY);

    await newDevice.sync.restore(OTHER_KEY);
    await syncDevices(newDevice);
    expect(await readDocument(newDevice, document)).toBe('Findings');
  });

  it('finishes by itself after a kill between the upload and saving the key', async () => {
    const { secureStore } = syncedDevice.adapters;
    syncedDevice.connection.interceptOnce('PUT /sync/blob', (respond) => {
      jest.spyOn(secureStore, 'setItem').mockRejectedValueOnce(new Error('The write failed'));
      return respond();
    });
    await syncedDevice.sync.rotateKey(OTHER_KEY);

    const restartedDevice = await restartDevice(syncedDevice);

    expect(getCommand(restartedDevice).status).toBe('succeeded');
    expect(getStatus(restartedDevice)).toBe('synced');
  });

  it('fails if another phone has changed the key first', async () => {
    const otherDevice = await launchSyncedDevice(syncServer);
    await otherDevice.sync.rotateKey(THIRD_KEY);

    await expect(syncedDevice.sync.rotateKey(OTHER_KEY)).resolves.toBe('failed');
  });

  it('finishes a pending change before it starts another', async () => {
    syncedDevice.connection.interceptOnce('PUT /sync/blob', dropResponse);
    await syncedDevice.sync.rotateKey(OTHER_KEY);

    await expect(syncedDevice.sync.rotateKey(THIRD_KEY)).resolves.toBe('succeeded');
  });
});
