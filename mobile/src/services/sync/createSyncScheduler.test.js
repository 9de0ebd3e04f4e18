import { addEntry } from '../../../test/factories/record';
import { addDoseMark, getStatus, launchSyncedDevice } from '../../../test/syncDevices';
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

it('uploads a series of edits once', async () => {
  await addEntry(device, 'medicine');
  await jest.advanceTimersByTimeAsync(500);
  await addEntry(device, 'vaccination');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(requests.filter((line) => line === UPLOAD_REQUEST)).toHaveLength(1);
});

it('uploads a marked dose at once', async () => {
  await addDoseMark(device, toCalendarDate(new Date()));

  await jest.advanceTimersByTimeAsync(10);

  expect(requests).toContain('PUT /sync/partitions/log-2027-01 204');
});

it.each(['appState', 'network'])('syncs only after the %s signal returns', async (signalName) => {
  device.adapters[signalName].emit(false);
  await addEntry(device, 'medicine');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(requests).toEqual([]);

  device.adapters[signalName].emit(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(requests).toContain(UPLOAD_REQUEST);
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
