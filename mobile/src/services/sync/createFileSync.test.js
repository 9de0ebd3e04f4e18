import { addEntry, editEntry, storeAttachment } from '../../../test/factories/record';
import { dropResponse } from '../../../test/fakes/syncServer';
import { damageRow } from '../../../test/flipBit';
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

describe.each([
  ['answers 404', () => [404, { code: 'not_found' }]],
  ['answers 500', () => [500]],
  ['sends damaged bytes', () => [200, new ArrayBuffer(40)]],
])('when the server lists a file but %s', (_name, failDownload) => {
  let otherDocument;
  const failNextDownload = ({ connection }) =>
    connection.interceptOnce(`GET /sync/attachments/${fileId}`, failDownload);
  const listWrites = () =>
    deviceA.connection.requests.filter((line) => line.match(`^(PUT|DELETE) .*s/${fileId}`));

  beforeEach(async () => {
    otherDocument = await addDocument(deviceA, 'A longer letter');
    await syncDevices(deviceA);
    deviceA.connection.requests.length = 0;
    failNextDownload(deviceB);
    await syncDevices(deviceB);
  });

  it('downloads the other files', async () => {
    expect(await readDocument(deviceB, otherDocument)).toBe('A longer letter');
  });

  it('counts the file as unavailable', () => {
    expect(getSyncState(deviceB).unavailableFileCount).toBe(1);
  });

  it('deletes nothing from a phone without an intact copy', () => {
    expect(syncServer.attachments.has(fileId)).toBe(true);
  });

  it('replaces the file from the phone that has it', async () => {
    failNextDownload(deviceA);

    await syncDevices(await restartServices(deviceA), deviceB);

    expect(listWrites()).toEqual([
      `DELETE /sync/attachments/${fileId} 204`,
      `PUT /sync/attachments/${fileId} 204`,
    ]);
    expect(await readDocument(deviceB, document)).toBe('Findings');
  });

  it('only withdraws the repair request if the failure has passed', async () => {
    await syncDevices(await restartServices(deviceA), deviceB);

    expect(listWrites()).toEqual([]);
    expect(syncServer.attachments.size).toBe(2);
    expect(getStatus(deviceB)).toBe('synced');
  });
});

describe('deleting the cloud copy after a failed download', () => {
  async function deleteAfterFailures(failDownload) {
    const failNextDownload = () =>
      deviceB.connection.interceptOnce(`GET /sync/attachments/${fileId}`, failDownload);
    await syncDevices(deviceA);
    failNextDownload();
    await syncDevices(deviceB);
    failNextDownload();
    await deviceB.sync.disable({ shouldDeleteBlob: true }).catch(() => {});
  }

  it.each([
    ['has lost the file', () => [404, { code: 'not_found' }]],
    ['sends damaged bytes', () => [200, new ArrayBuffer(40)]],
  ])('proceeds if the server %s', async (_name, failDownload) => {
    await deleteAfterFailures(failDownload);

    expect(syncServer.blob).toBeNull();
  });

  it.each([
    ['the connection breaks', dropResponse],
    ['the server answers 500', () => [500]],
    ['a proxy answers 502', () => [502]],
  ])('keeps the file if %s again', async (_name, failDownload) => {
    await deleteAfterFailures(failDownload);

    expect(syncServer.attachments.has(fileId)).toBe(true);
  });
});

it('downloads a damaged copy only once while its repair is pending', async () => {
  await syncDevices(deviceA);
  syncServer.attachments.set(fileId, new Uint8Array(40));

  await syncDevices(deviceB, deviceB);

  const request = `GET /sync/attachments/${fileId} 200`;
  expect(deviceB.connection.requests.filter((line) => line === request)).toHaveLength(1);
});

it('uploads the other files after one upload answers 500', async () => {
  const otherDocument = await addDocument(deviceA, 'A longer letter');
  deviceA.connection.interceptOnce(`PUT /sync/attachments/${fileId}`, () => [500]);

  await syncDevices(deviceA);

  expect([...syncServer.attachments.keys()]).toEqual([otherDocument.value.attachments[0].id]);
});

describe('a file that is damaged on the phone', () => {
  const flipBit = () => {
    const { storedFiles } = deviceA.adapters.files;
    storedFiles.set(
      fileId,
      storedFiles.get(fileId).map((byte, index) => byte ^ Number(index === 15)),
    );
  };
  const listDamagedIds = ({ record }) => [...record.store.getState().damagedFileIds];

  it('is not uploaded', async () => {
    flipBit();

    await syncDevices(deviceA);

    expect(syncServer.attachments.size).toBe(0);
  });

  it('keeps its bytes and its mark across a restart', async () => {
    flipBit();
    await syncDevices(deviceA);
    deviceA.adapters.network.emit(false);

    const restartedDevice = await restartServices(deviceA);
    await restartedDevice.record.waitUntilLoaded();

    expect(listDamagedIds(restartedDevice)).toEqual([fileId]);
    expect(await restartedDevice.storage.listFileIds()).toEqual([fileId]);
  });

  it('is uploaded after a restart if the read failure has passed', async () => {
    flipBit();
    await syncDevices(deviceA);
    flipBit();

    await syncDevices(await restartServices(deviceA), deviceB);

    expect(await readDocument(deviceB, document)).toBe('Findings');
  });

  it('is downloaded again after it fails to open', async () => {
    await syncDevices(deviceA);
    flipBit();

    await expect(readDocument(deviceA, document)).rejects.toThrow('missing or damaged');
    await syncDevices(deviceA);

    expect(await readDocument(deviceA, document)).toBe('Findings');
    expect(listDamagedIds(deviceA)).toEqual([]);
  });

  it('does not answer a repair request', async () => {
    await syncDevices(deviceA);
    deviceB.connection.interceptOnce(`GET /sync/attachments/${fileId}`, () => [500]);
    await syncDevices(deviceB);
    flipBit();

    await syncDevices(await restartServices(deviceA), deviceB);

    expect(await readDocument(deviceB, document)).toBe('Findings');
  });
});
