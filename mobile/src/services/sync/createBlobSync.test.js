import { waitFor } from '@testing-library/react-native';

import {
  addEntry,
  buildVersion,
  editEntry,
  getEntry,
  mergeVersions,
} from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { restartServices } from '../../../test/launchServices';
import {
  SYNC_KEY,
  addDoseMark,
  getStatus,
  launchDevice,
  launchSyncedDevice,
  listFieldValues,
  listMedicines,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const OTHER_KEY = 'ZZZZM2XD9HTBW6RAF3ZNC810';

let deviceA;
let deviceB;
let syncServer;

beforeEach(async () => {
  deviceA = await launchSyncedDevice();
  ({ syncServer } = deviceA);
  deviceB = await launchSyncedDevice(syncServer);
});
afterEach(() => jest.restoreAllMocks());

const addMedicine = (device, name) => addEntry(device, 'medicine', { name });

const countMarks = async ({ record }, partition) =>
  (await record.getSnapshot(partition)).versions.length;

async function addSyncedMedicine(name) {
  const medicine = await addMedicine(deviceA, name);
  await syncDevices(deviceA, deviceB);
  return medicine;
}

it('merges the entries that two phones added offline', async () => {
  const devices = [deviceA, deviceB];
  devices.forEach(({ adapters }) => adapters.network.emit(false));
  await addEntry(deviceA, 'vaccination', { vaccine: 'Measles' });
  await addMedicine(deviceB, 'Ibuprofen');

  devices.forEach(({ adapters }) => adapters.network.emit(true));
  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of devices) {
    expect(listFieldValues(device, 'vaccination', 'vaccine')).toEqual(['Measles']);
    expect(listMedicines(device)).toEqual(['Ibuprofen']);
  }
});

it('requests only the two lists for an unchanged record after a restart', async () => {
  await addSyncedMedicine('Ibuprofen');
  deviceB.connection.requests.length = 0;

  await (await restartServices(deviceB)).sync.waitUntilIdle();

  expect(deviceB.connection.requests).toEqual([
    'GET /sync/partitions 200',
    'GET /sync/attachments 200',
  ]);
});

it('uploads nothing after it only received changes', async () => {
  await addSyncedMedicine('Ibuprofen');

  expect(deviceB.connection.requests).not.toContainEqual(expect.stringContaining('PUT'));
});

it('shows the same version of a conflict on both phones', async () => {
  const medicine = await addSyncedMedicine('Ibuprofen');
  await editEntry(deviceA, medicine, { strength: '200 mg' });
  await editEntry(deviceB, medicine, { strength: '400 mg' });

  await syncDevices(deviceA, deviceB, deviceA);

  expect(getEntry(deviceA, medicine).isConflicted).toBe(true);
  expect(getEntry(deviceA, medicine)).toEqual(getEntry(deviceB, medicine));
});

it('shows no conflict for equal concurrent edits', async () => {
  const medicine = await addSyncedMedicine('Ibuprofen');
  await editEntry(deviceA, medicine, { strength: '200 mg' });
  await editEntry(deviceB, medicine, { strength: '200 mg' });

  await syncDevices(deviceA, deviceB);

  expect(getEntry(deviceB, medicine).isConflicted).toBe(false);
});

it('merges again after a 412 response', async () => {
  await addMedicine(deviceA, 'Ibuprofen');
  await addMedicine(deviceB, 'Salbutamol');
  deviceA.connection.interceptOnce('PUT /sync/blob', async (respond) => {
    await syncDevices(deviceB);
    return respond();
  });

  await syncDevices(deviceA, deviceB);

  expect(deviceA.connection.requests).toContain('PUT /sync/blob 412');
  expect(listMedicines(deviceB)).toEqual(['Ibuprofen', 'Salbutamol']);
});

it.each(['GET', 'PUT'])('syncs an edit made during the %s request', async (method) => {
  await addMedicine(deviceB, 'Budesonide');
  await syncDevices(deviceB);
  await addMedicine(deviceA, 'Ibuprofen');
  deviceA.connection.interceptOnce(`${method} /sync/blob`, async (respond) => {
    await addMedicine(deviceA, 'Salbutamol');
    return respond();
  });

  await syncDevices(deviceA, deviceA, deviceB);

  expect(listMedicines(deviceB)).toEqual(['Budesonide', 'Ibuprofen', 'Salbutamol']);
});

it('does not upload again after a lost response', async () => {
  await addMedicine(deviceA, 'Ibuprofen');
  deviceA.connection.interceptOnce('PUT /sync/blob', dropResponse);
  await syncDevices(deviceA);
  const { blob } = syncServer;

  await syncDevices(deviceA);

  expect(syncServer.blob).toBe(blob);
  expect(getStatus(deviceA)).toBe('synced');
});

it('keeps its entries when the server returns an older blob', async () => {
  const deletedMedicine = await addSyncedMedicine('Budesonide');
  const rollBack = syncServer.createBackup();
  await deviceA.record.deleteEntries('medicine', [deletedMedicine.id]);
  await addSyncedMedicine('Ibuprofen');
  rollBack();

  await syncDevices(deviceB);

  expect(listMedicines(deviceB)).toEqual(['Ibuprofen']);
});

it('repairs an older blob that the server returns', async () => {
  const deletedMedicine = await addSyncedMedicine('Budesonide');
  const rollBack = syncServer.createBackup();
  await deviceA.record.deleteEntries('medicine', [deletedMedicine.id]);
  await addSyncedMedicine('Ibuprofen');
  rollBack();

  await syncDevices(deviceB);

  expect(listMedicines(await launchSyncedDevice(syncServer))).toEqual(['Ibuprofen']);
});

describe.each([
  ['blobMissing', () => (syncServer.blob = null)],
  ['blobDamaged', () => syncServer.setBlob(syncServer.blob.bytes.slice(0, -1))],
])('with the status %s', (expectedStatus, changeBlob) => {
  beforeEach(async () => {
    await addSyncedMedicine('Ibuprofen');
    changeBlob();
  });

  it('keeps its entries', async () => {
    await syncDevices(deviceB);

    expect(getStatus(deviceB)).toBe(expectedStatus);
    expect(listMedicines(deviceB)).toEqual(['Ibuprofen']);
  });

  it('uploads nothing', async () => {
    const { blob } = syncServer;

    await syncDevices(deviceB);

    expect(syncServer.blob).toBe(blob);
  });

  it('uploads once the user agrees', async () => {
    await deviceB.sync.allowBlobReplacement();
    await deviceB.sync.waitUntilIdle();

    expect(listMedicines(await launchSyncedDevice(syncServer))).toEqual(['Ibuprofen']);
  });
});

describe('with a damaged row', () => {
  async function restartWithDamage(device, rowKey) {
    device.adapters.database.rows.get(rowKey).payload[30] ^= 1;
    return restartServices(device);
  }

  it('gets the entry back from the cloud copy', async () => {
    const medicine = await addSyncedMedicine('Ibuprofen');
    const restartedDevice = await restartWithDamage(deviceA, `recordEntries/${medicine.id}`);

    await syncDevices(restartedDevice);

    expect(listMedicines(restartedDevice)).toEqual(['Ibuprofen']);
  });

  it('does not sync the loss of an unsent edit as a deletion', async () => {
    const medicine = await addSyncedMedicine('Ibuprofen');
    await editEntry(deviceA, medicine, { strength: '400 mg' });

    await syncDevices(await restartWithDamage(deviceA, `recordEntries/${medicine.id}`), deviceB);

    expect(listMedicines(deviceB)).toEqual(['Ibuprofen']);
  });

  it('keeps syncing after the loss of its own state', async () => {
    await addDoseMark(deviceA, '2027-01-12');
    await syncDevices(deviceA);
    const restartedDevice = await restartWithDamage(deviceA, 'sync/blob');

    await addDoseMark(restartedDevice, '2027-01-13');
    await syncDevices(restartedDevice, deviceB);

    expect(await countMarks(deviceB, 'log-2027-01')).toBe(2);
  });
});

describe('the log', () => {
  beforeEach(async () => {
    await addDoseMark(deviceA, '2026-03-02');
    await addDoseMark(deviceA, '2027-01-12');
    await syncDevices(deviceA, deviceB);
  });

  it('uploads only the month of a new mark', async () => {
    deviceA.connection.requests.length = 0;

    await addDoseMark(deviceA, '2027-01-13');
    await syncDevices(deviceA);

    expect(deviceA.connection.requests.filter((line) => line.startsWith('PUT'))).toEqual([
      'PUT /sync/partitions/log-2027-01 204',
    ]);
  });

  it('restores its newest month first', async () => {
    const { connection } = await launchSyncedDevice(syncServer);

    expect(connection.requests.filter((line) => line.includes('log-'))).toEqual([
      'GET /sync/partitions/log-2027-01 200',
      'GET /sync/partitions/log-2026-03 200',
    ]);
  });

  it('outlasts a launch with a date far ahead', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2028-03-12T09:00Z'));

    await syncDevices(await restartServices(deviceA));

    expect(await countMarks(await launchSyncedDevice(syncServer), 'log-2027-01')).toBe(1);
  });

  it('is repaired by the phones when the blob of a month is damaged', async () => {
    syncServer.months.set('log-2027-01', { bytes: new Uint8Array(200), etag: '"damaged"' });

    await syncDevices(deviceB);

    expect(await countMarks(await launchSyncedDevice(syncServer), 'log-2027-01')).toBe(1);
  });

  it('syncs the older months when the server cannot deliver one', async () => {
    const device = await launchDevice(syncServer);
    device.connection.interceptOnce('GET /sync/partitions/log-2027-01', () => [500]);

    await device.sync.restore(SYNC_KEY);
    await device.sync.waitUntilIdle();

    expect(await countMarks(device, 'log-2026-03')).toBe(1);
  });

  it('joins a new cloud copy from a phone that only received it', async () => {
    await deviceB.sync.resetBlob(SYNC_KEY);
    await syncDevices(deviceB);

    expect(await countMarks(await launchSyncedDevice(syncServer), 'log-2026-03')).toBe(1);
  });

  it('opens whole with a changed key', async () => {
    await deviceA.sync.rotateKey(OTHER_KEY);
    await addDoseMark(deviceA, '2027-01-13');
    await syncDevices(deviceA);
    const device = await launchDevice(syncServer);

    await device.sync.restore(OTHER_KEY);
    await syncDevices(device);

    expect([
      await countMarks(device, 'log-2026-03'),
      await countMarks(device, 'log-2027-01'),
    ]).toEqual([1, 2]);
  });

  it('takes no mark from a phone whose key is changed during its upload', async () => {
    const month = syncServer.months.get('log-2027-01');
    deviceB.connection.interceptOnce('PUT /sync/partitions', async (respond) => {
      await deviceA.sync.rotateKey(OTHER_KEY);
      return respond();
    });

    await addDoseMark(deviceB, '2027-01-13');
    await syncDevices(deviceB);

    expect(syncServer.months.get('log-2027-01')).toBe(month);
  });
});

describe('when one phone deletes a child', () => {
  let child;

  beforeEach(async () => {
    child = await addEntry(deviceA, 'person');
    const insulin = await addEntry(deviceA, 'medicine', { personId: child.id, name: 'Insulin' });
    await addEntry(deviceA, 'schedule', { personId: child.id, medicineId: insulin.id });
    await addEntry(deviceA, 'intake', { personId: child.id, date: '2027-01-12' });
    await syncDevices(deviceA, deviceB);
    await deviceA.record.deleteEntries('person', [child.id]);
  });

  it('removes the log from the cloud copy', async () => {
    await waitFor(async () => expect(await countMarks(deviceA, 'log-2027-01')).toBe(0));
    const { etag } = syncServer.months.get('log-2027-01');

    await syncDevices(deviceA);

    expect(syncServer.months.get('log-2027-01').etag).not.toBe(etag);
  });

  it.each([
    ['before', () => [deviceA, deviceB]],
    ['after', () => [deviceB, deviceA]],
  ])(
    'returns him whole if the deletion syncs %s a new entry for him',
    async (_order, listDevices) => {
      await addEntry(deviceB, 'vaccination', { personId: child.id });

      await syncDevices(...listDevices(), ...listDevices());

      for (const device of listDevices()) {
        expect(listMedicines(device)).toEqual(['Insulin']);
        expect(listFieldValues(device, 'schedule', 'personId')).toEqual([child.id]);
        expect(listFieldValues(device, 'deletion', 'isRestored')).toEqual([true]);
        expect(await countMarks(device, 'log-2027-01')).toBe(1);
      }
    },
  );
});

it('syncs an unknown kind and an unknown field untouched', async () => {
  const versions = [
    buildVersion('medicine', { colour: 'blue' }),
    buildVersion('growth', { height: 120 }),
  ];
  await mergeVersions(deviceA, versions);
  await addMedicine(deviceA, 'Ibuprofen');

  await syncDevices(deviceA, deviceB);

  expect((await deviceB.record.getSnapshot()).versions).toEqual(expect.arrayContaining(versions));
});
