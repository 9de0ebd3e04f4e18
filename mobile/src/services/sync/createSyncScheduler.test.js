import { addEntry } from '../../../test/factories/record';
import { addDoseMark, getStatus, launchSyncedDevice } from '../../../test/syncDevices';
import { getLogPartition } from '../../domain/record/partitions';
import { toCalendarDate } from '../../utils/dates';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const UPLOAD_REQUEST = 'PUT /sync/blob 204';

let device;
let requests;

beforeEach(async () => {
  device = await launchSyncedDevice();
  ({ requests } = device.connection);
  requests.length = 0;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function delayNextRequest(prefix, delayMs) {
  device.connection.interceptOnce(prefix, async (respond) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return respond();
  });
}

it('uploads a series of edits once', async () => {
  await addEntry(device, 'medicine');
  await jest.advanceTimersByTimeAsync(500);
  await addEntry(device, 'vaccination');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(requests.filter((line) => line === UPLOAD_REQUEST)).toHaveLength(1);
});

it('uploads a marked dose at once', async () => {
  const today = toCalendarDate(new Date());
  await addDoseMark(device, today);

  await jest.advanceTimersByTimeAsync(10);

  expect(requests).toContain(`PUT /sync/partitions/${getLogPartition(today)} 204`);
});

it('uploads an offline edit on reconnect', async () => {
  device.adapters.network.emit(false);
  await addEntry(device, 'medicine');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(requests).not.toContain(UPLOAD_REQUEST);

  device.adapters.network.emit(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(requests).toContain(UPLOAD_REQUEST);
});

it('sets isSyncingBlob as soon as a sync is requested', () => {
  device.sync.syncNow();

  expect(device.sync.store.getState().isSyncingBlob).toBe(true);
});

it('keeps isSyncingBlob between a sync and the one queued behind it', async () => {
  const values = [];
  device.connection.interceptOnce('GET /sync/partitions', (respond) => {
    device.sync.syncNow();
    return respond();
  });
  device.sync.store.subscribe(({ isSyncingBlob }) => {
    if (requests.length < 2) values.push(isSyncingBlob);
  });

  device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(10);

  expect(new Set(values)).toEqual(new Set([true]));
});

describe.each([
  ['leaves the foreground', () => device.adapters.appState.emit(false)],
  ['is locked', () => device.lock.lockApp()],
])('when the app %s', (_description, leaveApp) => {
  it('uploads a dose marked during a slow upload', async () => {
    const today = toCalendarDate(new Date());
    delayNextRequest('PUT /sync/partitions/', 5000);
    await addDoseMark(device, today);
    await jest.advanceTimersByTimeAsync(100);
    await addDoseMark(device, today);

    leaveApp();
    await jest.advanceTimersByTimeAsync(6000);

    expect(getStatus(device)).toBe('synced');
  });

  it('sends no request if everything is synced', async () => {
    leaveApp();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(requests).toEqual([]);
  });
});

describe('in the background', () => {
  async function editAndLeaveApp(waitMs) {
    await addEntry(device, 'medicine');
    device.adapters.appState.emit(false);
    await jest.advanceTimersByTimeAsync(waitMs);
  }

  it('uploads a debounced edit at once', async () => {
    await editAndLeaveApp(10);

    expect(requests).toContain(UPLOAD_REQUEST);
  });

  it.each([
    ['an upload runs', () => delayNextRequest('PUT /sync/blob', 5000)],
    ['files sync', () => delayNextRequest('GET /sync/attachments', 5000)],
    ['a retry is scheduled', () => device.connection.interceptOnce('PUT /sync/blob', () => [503])],
  ])('holds a background task while %s', async (_description, arrangeServer) => {
    arrangeServer();

    await editAndLeaveApp(500);

    expect(device.adapters.backgroundTask.isRunning).toBe(true);
  });

  it('ends the task once everything is synced', async () => {
    await editAndLeaveApp(100);

    expect(device.adapters.backgroundTask.isRunning).toBe(false);
  });

  it('ends the task before the limit of three minutes', async () => {
    device.connection.interceptOnce('PUT /sync/blob', () => [429, {}, { 'retry-after': '900' }]);

    await editAndLeaveApp(179_000);

    expect(device.adapters.backgroundTask.isRunning).toBe(false);
  });

  it('starts no task if everything is synced', () => {
    device.adapters.appState.emit(false);

    expect(device.adapters.backgroundTask.isRunning).toBe(false);
  });
});

it('syncs when the server announces a change', async () => {
  device.adapters.pushGateway.emit({ type: 'syncUpdated' });

  await jest.advanceTimersByTimeAsync(10);

  expect(requests).toEqual(['GET /sync/partitions 304']);
});

it.each([
  ['retries', 503, 'synced'],
  ['does not retry', 413, 'failed'],
])('%s an upload after a %i response', async (_description, httpStatus, expectedStatus) => {
  device.connection.interceptOnce('PUT /sync/blob', () => [httpStatus]);
  await addEntry(device, 'medicine');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStatus(device)).toBe(expectedStatus);
});

it.each([
  [14, 'failed'],
  [16, 'synced'],
])('after %i of the 15 minutes of Retry-After, has the status %s', async (minutes, expected) => {
  device.connection.interceptOnce('PUT /sync/blob', () => [
    429,
    { code: 'upload_limit_exceeded' },
    { 'retry-after': '900' },
  ]);
  await addEntry(device, 'medicine');

  await jest.advanceTimersByTimeAsync(minutes * 60_000);

  expect(getStatus(device)).toBe(expected);
});

it('sends nothing while sync is off', async () => {
  await device.sync.disable({ shouldDeleteBlob: false });
  await addEntry(device, 'medicine');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toEqual([]);
});
