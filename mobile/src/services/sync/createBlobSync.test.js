import {
  addEntry,
  buildVersion,
  editEntry,
  getEntry,
  mergeVersions,
} from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { damageRow } from '../../../test/flipBit';
import { restartServices } from '../../../test/launchServices';
import {
  addDoseMark,
  countMarks,
  getStatus,
  launchSyncedDevice,
  listFieldValues,
  listMedicines,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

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
    damageRow(device.adapters, rowKey);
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

    expect(await countMarks(deviceB, '2027-01')).toBe(2);
  });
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
