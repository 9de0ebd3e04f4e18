import { addEntry, editEntry, getEntry } from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { launchServices, restartServices } from '../../../test/launchServices';
import {
  SYNC_KEY,
  addDocument,
  getStatus,
  launchDevice,
  launchSyncedDevice,
  listMedicines,
  readDocument,
  syncDevices,
} from '../../../test/syncDevices';
import { SECRET_NAMES } from '../../constants/secretNames';
import { SELF_PERSON_ID } from '../../domain/record/entries';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const OTHER_KEY = 'ZZZZM2XD9HTBW6RAF3ZNC810';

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

describe('enable', () => {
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

it('uploads under the new key after resetBlob was interrupted', async () => {
  syncedDevice.connection.interceptOnce('DELETE /sync/blob', dropResponse);
  await expect(syncedDevice.sync.resetBlob(OTHER_KEY)).rejects.toThrow('Network Error');

  await syncedDevice.sync.allowBlobReplacement();
  await syncDevices(syncedDevice);

  await newDevice.sync.restore(OTHER_KEY);
  expect(listMedicines(newDevice)).toContain('Ibuprofen');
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

  it('uploads nothing under the old key after an interruption before the new one was saved', async () => {
    const { secureStore } = syncedDevice.adapters;
    jest.spyOn(secureStore, 'setItem').mockRejectedValueOnce(new Error('The write failed'));
    await expect(syncedDevice.sync.rotateKey(OTHER_KEY)).rejects.toThrow();
    const { blob } = syncServer;
    const restartedDevice = await restartServices(syncedDevice);

    await addEntry(restartedDevice, 'medicine');
    await syncDevices(restartedDevice);

    expect(getStatus(restartedDevice)).toBe('keyChanged');
    expect(syncServer.blob).toBe(blob);
  });

  it('succeeds on a retry after a lost response', async () => {
    syncedDevice.connection.interceptOnce('PUT /sync/blob', dropResponse);
    await expect(syncedDevice.sync.rotateKey(OTHER_KEY)).rejects.toThrow('Network Error');

    await syncedDevice.sync.rotateKey(OTHER_KEY);
    await syncDevices(syncedDevice);

    expect(getStatus(syncedDevice)).toBe('synced');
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
