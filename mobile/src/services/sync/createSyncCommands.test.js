import { addEntry, editEntry, getEntry } from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { launchServices, restartServices } from '../../../test/launchServices';
import {
  SYNC_KEY,
  addDocument,
  addDoseMark,
  getStatus,
  launchDevice,
  launchSyncedDevice,
  listMedicines,
  readDocument,
  syncDevices,
} from '../../../test/syncDevices';
import { SECRET_NAMES } from '../../constants/secretNames';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { getLogPartition } from '../../domain/record/partitions';
import { toCalendarDate } from '../../utils/dates';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const OTHER_KEY = 'ZZZZM2XD9HTBW6RAF3ZNC810';
const THIRD_KEY = 'YYYYM2XD9HTBW6RAF3ZNC810';
const TODAY = toCalendarDate(new Date());
const OLD_DATE = '2020-03-04';

let syncedDevice;
let newDevice;
let syncServer;

beforeEach(async () => {
  syncedDevice = await launchSyncedDevice();
  await addEntry(syncedDevice, 'medicine', { name: 'Ibuprofen' });
  await syncDevices(syncedDevice);
  ({ syncServer } = syncedDevice);
  newDevice = await launchDevice(syncServer);
  await addEntry(newDevice, 'medicine', { name: 'Salbutamol' });
});

const getCommand = ({ sync }) => sync.store.getState().command;

const failRequest = () => Promise.reject(new Error('Network Error'));

async function countMarks({ record }, date) {
  return (await record.getSnapshot(getLogPartition(date))).versions.length;
}

/** Kills and launches the app, and waits for the syncs that it starts by itself. */
async function restartDevice(device) {
  const restartedDevice = await restartServices(device);
  await restartedDevice.sync.waitUntilIdle();
  return restartedDevice;
}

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

describe('restore', () => {
  it('keeps the entries that are already on the phone', async () => {
    await newDevice.sync.restore(SYNC_KEY);

    expect(listMedicines(newDevice)).toEqual(['Ibuprofen', 'Salbutamol']);
  });

  it('leaves one self', async () => {
    const self = getEntry(syncedDevice, { kind: 'person', id: SELF_PERSON_ID });
    await editEntry(syncedDevice, self, { allergies: 'Penicillin' });
    await syncDevices(syncedDevice);

    await newDevice.sync.restore(SYNC_KEY);

    expect([...newDevice.record.store.getState().entries.person.values()]).toMatchObject([
      { value: { allergies: 'Penicillin' }, isConflicted: false },
    ]);
  });

  it('changes nothing with a wrong key', async () => {
    const { database, secureStore } = newDevice.adapters;
    const readStorage = () => [[...database.rows], [...secureStore.items]];
    const storageBefore = readStorage();

    await expect(newDevice.sync.restore(OTHER_KEY)).rejects.toMatchObject({
      code: 'sync_key_mismatch',
    });

    expect(readStorage()).toEqual(storageBefore);
  });

  it('downloads the entries once', async () => {
    const emptyDevice = await launchSyncedDevice(syncServer);

    const { requests } = emptyDevice.connection;
    expect(requests.filter((line) => line.startsWith('GET /sync/blob'))).toHaveLength(1);
  });

  it('asks for an update if the blob has a newer format', async () => {
    const bytes = syncServer.blob.bytes.slice();
    bytes[4] += 1;
    bytes.set(await newDevice.adapters.crypto.computeSha256(bytes.slice(0, 99)), 99);
    syncServer.setBlob(bytes);

    await expect(newDevice.sync.restore(SYNC_KEY)).rejects.toMatchObject({
      code: 'sync_format_newer',
    });
  });

  it('reports a wrong key that was entered offline', async () => {
    newDevice.adapters.network.emit(false);
    await newDevice.sync.restore(OTHER_KEY);

    newDevice.adapters.network.emit(true);
    await syncDevices(newDevice);

    expect(getCommand(newDevice)).toMatchObject({
      status: 'failed',
      errorCode: 'sync_key_mismatch',
    });
  });

  it('does not resume once it is cancelled', async () => {
    newDevice.connection.interceptOnce('GET /sync/blob', failRequest);
    await newDevice.sync.restore(SYNC_KEY);

    await newDevice.sync.cancelRestore();

    expect(getStatus(await restartDevice(newDevice))).toBe('off');
  });

  describe('with doses and a file', () => {
    let document;

    beforeEach(async () => {
      await addDoseMark(syncedDevice, TODAY);
      await addDoseMark(syncedDevice, OLD_DATE);
      document = await addDocument(syncedDevice, 'Findings');
      await syncDevices(syncedDevice);
    });

    it.each([
      ['pending', 'the current month', TODAY],
      ['succeeded', 'an old month', OLD_DATE],
    ])('has the status %s without %s', async (expectedStatus, _description, date) => {
      newDevice.connection.interceptOnce(
        `GET /sync/partitions/${getLogPartition(date)}`,
        failRequest,
      );

      await expect(newDevice.sync.restore(SYNC_KEY)).resolves.toBe(expectedStatus);
    });

    it('deletes the typed key once it has opened the blob', async () => {
      newDevice.connection.interceptOnce('GET /sync/partitions/', failRequest);

      await newDevice.sync.restore(SYNC_KEY);

      expect([...newDevice.adapters.secureStore.items.values()].join()).not.toContain(SYNC_KEY);
    });

    it.each([
      'GET /sync/blob',
      `GET /sync/partitions/${getLogPartition(TODAY)}`,
      `GET /sync/partitions/${getLogPartition(OLD_DATE)}`,
      'GET /sync/attachments/',
    ])('resumes after a restart that follows a failed %s', async (request) => {
      newDevice.connection.interceptOnce(request, failRequest);
      await newDevice.sync.restore(SYNC_KEY);
      await newDevice.sync.waitUntilIdle();

      const restartedDevice = await restartDevice(newDevice);

      expect(await countMarks(restartedDevice, TODAY)).toBe(1);
      expect(await countMarks(restartedDevice, OLD_DATE)).toBe(1);
      expect(await readDocument(restartedDevice, document)).toBe('Findings');
    });

    it('resumes after a kill during the decryption', async () => {
      await new Promise((resolve) => {
        jest.spyOn(newDevice.adapters.crypto, 'decryptBytes').mockImplementationOnce(() => {
          resolve();
          return new Promise(() => {});
        });
        newDevice.sync.restore(SYNC_KEY);
      });

      expect(getCommand(await restartDevice(newDevice)).status).toBe('succeeded');
    });

    it('uploads the months of a phone that synced with an earlier cloud copy', async () => {
      await newDevice.sync.resetBlob(OTHER_KEY);

      await syncedDevice.sync.restore(OTHER_KEY);
      await syncDevices(syncedDevice, newDevice);

      expect(await countMarks(newDevice, OLD_DATE)).toBe(1);
    });
  });

  describe('after the third write fails', () => {
    let restoreError;
    let restartedDevice;

    beforeEach(async () => {
      for (let count = 1; count < 13; count += 1) await addEntry(syncedDevice, 'medicine');
      await syncDevices(syncedDevice);
      const { database } = newDevice.adapters;
      const { writeRows } = database;
      let rowCount = 0;
      database.writeRows = async (changes) => {
        rowCount += changes.puts.length;
        if (rowCount >= 3) throw new Error('The disk is full');
        await writeRows(changes);
      };

      restoreError = await newDevice.sync.restore(SYNC_KEY).catch((error) => error);
      database.writeRows = writeRows;
      restartedDevice = await restartServices(newDevice);
      await restartedDevice.record.waitUntilLoaded();
    });

    it('reports the failure', () => {
      expect(restoreError.code).toBe('storage_write_failed');
    });

    it('keeps the previous state', () => {
      expect(listMedicines(restartedDevice)).toEqual(['Salbutamol']);
      expect(getStatus(restartedDevice)).toBe('off');
    });

    it('restores every entry on a retry', async () => {
      await restartedDevice.sync.restore(SYNC_KEY);

      expect(listMedicines(restartedDevice)).toHaveLength(1 + 13);
    });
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

describe('disable', () => {
  it('keeps the record and the blob', async () => {
    await syncedDevice.sync.disable({ shouldDeleteBlob: false });

    expect(listMedicines(syncedDevice)).toEqual(['Ibuprofen']);
    expect(syncServer.blob).not.toBeNull();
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

  it('succeeds on a retry after the response to the deletion was lost', async () => {
    syncedDevice.connection.interceptOnce('DELETE /sync/blob', dropResponse);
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

    it('turns off without a download if the cloud copy is gone', async () => {
      syncedDevice.connection.interceptOnce('GET /sync/attachments/', () => [503]);
      await syncDevices(syncedDevice);
      syncedDevice.connection.interceptOnce('GET /sync/attachments/', () => [503]);

      await syncedDevice.sync.disable({ isBlobGone: true });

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
