import { addEntry, editEntry } from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { damageRow } from '../../../test/flipBit';
import { restartServices } from '../../../test/launchServices';
import {
  addDocument,
  getStatus,
  launchSyncedDevice,
  readDocument,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const DAY_MS = 24 * 60 * 60 * 1000;

let deviceA;
let deviceB;
let syncServer;
let document;
let fileId;

beforeEach(async () => {
  deviceA = await launchSyncedDevice();
  ({ syncServer } = deviceA);
  deviceB = await launchSyncedDevice(syncServer);
  document = await addDocument(deviceA, 'Findings');
  fileId = document.value.attachments[0].id;
});
afterEach(() => jest.restoreAllMocks());

const deleteDocument = (device) => device.record.deleteEntries('document', [document.id]);

function advanceClock(dayCount) {
  const timeMs = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

it('deletes a file from the server after its deletion has synced, also across a restart', async () => {
  await syncDevices(deviceA);
  await deleteDocument(deviceA);
  deviceA.connection.interceptOnce('DELETE', () => [503]);
  await syncDevices(deviceA);

  await syncDevices(await restartServices(deviceA));

  expect(syncServer.attachments.size).toBe(0);
});

it('keeps a file on the server while its deletion has not synced', async () => {
  await syncDevices(deviceA);
  await addEntry(deviceA, 'medicine');
  deviceA.connection.interceptOnce('PUT /sync/blob', async (respond) => {
    await deleteDocument(deviceA);
    return respond();
  });

  await syncDevices(deviceA);

  expect(syncServer.attachments.has(fileId)).toBe(true);
});

it('keeps a file on the server that belongs to an entry it has not received yet', async () => {
  await addEntry(deviceB, 'medicine');
  deviceB.connection.interceptOnce('GET /sync/attachments', async (respond) => {
    await syncDevices(deviceA);
    return respond();
  });

  await syncDevices(deviceB);

  expect(syncServer.attachments.has(fileId)).toBe(true);
});

describe('when an edit overrides a deletion whose file the server has deleted', () => {
  async function deleteAndEditConcurrently() {
    deviceB.adapters.network.emit(false);
    await editEntry(deviceB, document, { title: 'Allergy test' });
    await deleteDocument(deviceA);
    await syncDevices(deviceA);
    expect(syncServer.attachments.size).toBe(0);
    deviceB.adapters.network.emit(true);
  }

  it('uploads the file again from the editing phone', async () => {
    await syncDevices(deviceA, deviceB);
    await deleteAndEditConcurrently();

    await syncDevices(deviceB);

    expect(await readDocument(await launchSyncedDevice(syncServer), document)).toBe('Findings');
  });

  it('uploads the file again from the deleting phone if the other never had it', async () => {
    deviceB.connection.interceptOnce(`GET /sync/attachments/${fileId}`, dropResponse);
    await syncDevices(deviceA, deviceB);
    await deleteAndEditConcurrently();

    await syncDevices(deviceB, await restartServices(deviceA), deviceB);

    expect(await readDocument(deviceB, document)).toBe('Findings');
  });
});

describe('the ciphertext of a deleted file', () => {
  async function syncAfterDays(dayCounts) {
    for (const dayCount of dayCounts) {
      advanceClock(dayCount);
      await syncDevices(deviceA);
    }
  }

  beforeEach(async () => {
    await syncDevices(deviceA);
    await deleteDocument(deviceA);
    await syncDevices(deviceA);
  });

  it('is deleted from the phone after 30 days of use', async () => {
    await syncAfterDays(Array(30).fill(1));

    expect(await deviceA.storage.listFileIds()).toEqual([]);
  });

  it.each([
    ['29 days of use', Array(29).fill(1)],
    ['a date that jumps ahead', [400]],
    ['a date that jumps back and returns', [-400, 400]],
  ])('is retained after %s', async (_name, dayCounts) => {
    await syncAfterDays(dayCounts);

    expect(await deviceA.storage.listFileIds()).toEqual([fileId]);
  });

  it('is retained if its row is damaged', async () => {
    const [rowId] = await deviceA.storage.listRowIds('syncReleasedFiles');
    damageRow(deviceA.adapters, `syncReleasedFiles/${rowId}`);

    await syncAfterDays([1]);

    expect(await deviceA.storage.listFileIds()).toEqual([fileId]);
  });
});

it.each([0.05, -400])('uploads a file that the server lost, %s days later', async (dayCount) => {
  await syncDevices(deviceA);
  syncServer.attachments.clear();
  advanceClock(dayCount);

  await syncDevices(deviceA);

  expect(syncServer.attachments.has(fileId)).toBe(true);
});

it('keeps a file on the server whose tracking row is damaged', async () => {
  await syncDevices(deviceA);
  damageRow(deviceA.adapters, `syncFiles/${fileId}`);

  await syncDevices(await restartServices(deviceA));

  expect(syncServer.attachments.has(fileId)).toBe(true);
});

it('keeps a file on the server whose entry row is damaged and not repaired', async () => {
  await syncDevices(deviceA, deviceB);
  damageRow(deviceA.adapters, `recordEntries/${document.id}`);
  syncServer.setBlob(new Uint8Array(200));
  const restartedDevice = await restartServices(deviceA);

  await restartedDevice.sync.allowBlobReplacement();
  await syncDevices(restartedDevice);

  expect(getStatus(restartedDevice)).toBe('synced');
  expect(syncServer.attachments.has(fileId)).toBe(true);
});
