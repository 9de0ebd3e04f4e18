import { waitFor } from '@testing-library/react-native';

import { addEntry } from '../../../test/factories/record';
import { freezeDate } from '../../../test/frozenPhones';
import { restartServices } from '../../../test/launchServices';
import {
  OTHER_KEY,
  SYNC_KEY,
  addDoseMark,
  countMarks,
  launchDevice,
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
  freezeDate();
  deviceA = await launchSyncedDevice();
  ({ syncServer } = deviceA);
  deviceB = await launchSyncedDevice(syncServer);
});
afterEach(() => jest.useRealTimers());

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
    jest.setSystemTime(new Date('2028-03-12T09:00Z'));

    await syncDevices(await restartServices(deviceA));

    expect(await countMarks(await launchSyncedDevice(syncServer), '2027-01')).toBe(1);
  });

  it('is repaired by the phones when the blob of a month is damaged', async () => {
    syncServer.months.set('log-2027-01', { bytes: new Uint8Array(200), etag: '"damaged"' });

    await syncDevices(deviceB);

    expect(await countMarks(await launchSyncedDevice(syncServer), '2027-01')).toBe(1);
  });

  it('syncs the older months when the server cannot deliver one', async () => {
    const device = await launchDevice(syncServer);
    device.connection.interceptOnce('GET /sync/partitions/log-2027-01', () => [500]);

    await device.sync.restore(SYNC_KEY);
    await device.sync.waitUntilIdle();

    expect(await countMarks(device, '2026-03')).toBe(1);
  });

  it('joins a new cloud copy from a phone that only received it', async () => {
    await deviceB.sync.resetBlob(SYNC_KEY);
    await syncDevices(deviceB);

    expect(await countMarks(await launchSyncedDevice(syncServer), '2026-03')).toBe(1);
  });

  it('restores every month with a changed key', async () => {
    await deviceA.sync.rotateKey(OTHER_KEY);
    await addDoseMark(deviceA, '2027-01-13');
    await syncDevices(deviceA);
    const device = await launchDevice(syncServer);

    await device.sync.restore(OTHER_KEY);
    await syncDevices(device);

    expect([await countMarks(device, '2026-03'), await countMarks(device, '2027-01')]).toEqual([
      1, 2,
    ]);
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
    await waitFor(async () => expect(await countMarks(deviceA, '2027-01')).toBe(0));
    const { etag } = syncServer.months.get('log-2027-01');

    await syncDevices(deviceA);

    expect(syncServer.months.get('log-2027-01').etag).not.toBe(etag);
  });

  it.each([
    ['before', () => [deviceA, deviceB]],
    ['after', () => [deviceB, deviceA]],
  ])(
    'restores all of their entries if the deletion syncs %s a new entry for them',
    async (_order, listDevices) => {
      await addEntry(deviceB, 'vaccination', { personId: child.id });

      await syncDevices(...listDevices(), ...listDevices());

      for (const device of listDevices()) {
        expect(listMedicines(device)).toEqual(['Insulin']);
        expect(listFieldValues(device, 'schedule', 'personId')).toEqual([child.id]);
        expect(listFieldValues(device, 'deletion', 'isRestored')).toEqual([true]);
        expect(await countMarks(device, '2027-01')).toBe(1);
      }
    },
  );
});
