import { dropResponse } from '../../../test/fakes/syncServer';
import { restartServices } from '../../../test/launchServices';
import {
  addDocument,
  getStatus,
  getSyncState,
  launchSyncedDevice,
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
