import { addEntry, editEntry, storeAttachment } from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { restartServices } from '../../../test/launchServices';
import {
  addDocument,
  getStatus,
  launchSyncedDevice,
  listFieldValues,
  listMedicines,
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

it('delivers a file and its thumbnail intact', async () => {
  const thumbnail = await deviceA.storage.writeFile(Uint8Array.of(1, 2, 3));
  const attachments = [await storeAttachment(deviceA, 'X-ray', { thumbnail })];
  const xray = await addEntry(deviceA, 'document', { attachments });

  await syncDevices(deviceA, deviceB);

  expect(await readDocument(deviceB, xray)).toBe('X-ray');
  expect(await deviceB.storage.readFile(thumbnail)).toEqual(Uint8Array.of(1, 2, 3));
});

it('uploads neither an editor draft nor its file', async () => {
  const values = { attachments: [await storeAttachment(deviceA)] };
  await deviceA.recordDrafts.saveDraft({ id: 'draft', route: { name: 'XrayEditor' }, values });

  await syncDevices(deviceA, deviceB);

  expect([...syncServer.attachments.keys()]).toEqual([fileId]);
  expect((await deviceB.record.getSnapshot()).versions).toEqual(document.versions);
});

it('transfers no file again after an edit', async () => {
  await syncDevices(deviceA, deviceB);
  await editEntry(deviceA, document, { title: 'Allergy test' });

  await syncDevices(deviceA, deviceB);

  const requests = [deviceA, deviceB].flatMap(({ connection }) => connection.requests);
  expect(requests.filter((line) => line.includes(fileId))).toEqual([
    `PUT /sync/attachments/${fileId} 204`,
    `GET /sync/attachments/${fileId} 200`,
  ]);
});

it('has the entry, but is not synced, until the other phone uploads its file', async () => {
  deviceA.connection.interceptOnce('PUT /sync/attachments', () => [503]);

  await syncDevices(deviceA, deviceB);

  expect(listFieldValues(deviceB, 'document', 'title')).toEqual([document.value.title]);
  expect([deviceA, deviceB].map(getStatus)).toEqual(['failed', 'waitingForFiles']);
});

it('syncs an edit while a file is uploading', async () => {
  deviceA.connection.interceptOnce('PUT /sync/attachments', async (respond) => {
    await addEntry(deviceA, 'medicine', { name: 'Ibuprofen' });
    await deviceA.sync.syncNow();
    await syncDevices(deviceB);
    return respond();
  });

  await syncDevices(deviceA);

  expect(listMedicines(deviceB)).toEqual(['Ibuprofen']);
});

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

it('deletes the ciphertext of a deleted file from the phone after 30 days', async () => {
  await syncDevices(deviceA);
  await deleteDocument(deviceA);
  await syncDevices(deviceA);
  advanceClock(31);

  await syncDevices(deviceA);

  expect(await deviceA.storage.listFileIds()).toEqual([]);
});

it('uploads a file that the server lost, within a day', async () => {
  await syncDevices(deviceA);
  syncServer.attachments.clear();
  advanceClock(1.01);

  await syncDevices(deviceA);

  expect(syncServer.attachments.has(fileId)).toBe(true);
});

it('downloads files although the quota refuses an upload', async () => {
  await syncDevices(deviceA);
  await addDocument(deviceB, 'X-ray');
  deviceB.connection.interceptOnce('PUT /sync/attachments', () => [
    413,
    { code: 'sync_quota_exceeded' },
  ]);

  await syncDevices(deviceB);

  expect(deviceB.sync.store.getState().fileError.code).toBe('sync_quota_exceeded');
  expect(await readDocument(deviceB, document)).toBe('Findings');
});

it('reports a damaged file', async () => {
  await syncDevices(deviceA);
  syncServer.attachments.set(fileId, new Uint8Array(40));

  await syncDevices(deviceB);

  expect(deviceB.sync.store.getState().fileError.code).toBe('sync_file_damaged');
});

it('downloads only the undamaged files', async () => {
  const otherDocument = await addDocument(deviceA, 'A longer letter');
  await syncDevices(deviceA);
  syncServer.attachments.set(fileId, new Uint8Array(40));

  await syncDevices(deviceB);

  expect(await deviceB.storage.listFileIds()).toEqual([otherDocument.value.attachments[0].id]);
});
