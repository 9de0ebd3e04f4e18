import { addEntry, editEntry, getEntry } from '../../../test/factories/record';
import { failRequest } from '../../../test/fakes/syncServer';
import { FROZEN_DATE, freezeDate } from '../../../test/frozenPhones';
import { restartServices } from '../../../test/launchServices';
import {
  OTHER_KEY,
  SYNC_KEY,
  addDocument,
  addDoseMark,
  countMarks,
  getCommand,
  getStatus,
  getSyncState,
  launchSyncedAndNewDevice,
  launchSyncedDevice,
  listMedicines,
  readDocument,
  restartDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { getLogPartition } from '../../domain/record/partitions';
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

  it('stores which months have not arrived', async () => {
    newDevice.connection.interceptOnce(
      `GET /sync/partitions/${getLogPartition(OLD_DATE)}`,
      failRequest,
    );
    await newDevice.sync.restore(SYNC_KEY);
    await newDevice.sync.waitUntilIdle();
    newDevice.connection.interceptOnce('GET /sync/partitions', failRequest);

    const restartedDevice = await restartDevice(newDevice);

    expect(getSyncState(restartedDevice).missingPartitions).toEqual([getLogPartition(OLD_DATE)]);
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
