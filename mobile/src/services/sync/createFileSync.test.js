import { addEntry, editEntry, storeAttachment } from '../../../test/factories/record';
import { restartServices } from '../../../test/launchServices';
import {
  addDocument,
  getStatus,
  getSyncState,
  launchSyncedDevice,
  listFieldValues,
  listMedicines,
  readDocument,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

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

it('stores nothing about an unchanged file after an edit', async () => {
  await syncDevices(deviceA);
  await addEntry(deviceA, 'medicine');
  const commitSpy = jest.spyOn(deviceA.storage, 'commit');

  await syncDevices(deviceA);

  expect(JSON.stringify(commitSpy.mock.calls)).not.toContain(fileId);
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

it('counts only the file that was added offline, also after a restart', async () => {
  await syncDevices(deviceA);
  deviceA.adapters.network.emit(false);
  await addDocument(deviceA, 'X-ray');

  const restartedDevice = await restartServices(deviceA);
  await restartedDevice.record.waitUntilLoaded();

  expect(getSyncState(restartedDevice)).toMatchObject({
    pendingChangeCount: 1,
    pendingUploadCount: 1,
  });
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

it('uploads the other files after one upload answers 500', async () => {
  const otherDocument = await addDocument(deviceA, 'A longer letter');
  deviceA.connection.interceptOnce(`PUT /sync/attachments/${fileId}`, () => [500]);

  await syncDevices(deviceA);

  expect([...syncServer.attachments.keys()]).toEqual([otherDocument.value.attachments[0].id]);
});
