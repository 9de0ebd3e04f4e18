import { sha256 } from '@noble/hashes/sha2.js';

import { editEntry, getEntry } from '../../../test/factories/record';
import { openMemoryConnection } from '../../../test/fakes/sqliteConnection';
import { flipBit } from '../../../test/flipBit';
import {
  createFrozenAdapters,
  createFrozenSyncServer,
  freezeDate,
  readFrozenDatabaseBytes,
} from '../../../test/frozenPhones';
import { launchServices } from '../../../test/launchServices';
import { stopTestServices } from '../../../test/runningServices';
import { unlockTestDevice } from '../../../test/signInTestAccount';
import { getStatus, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { listEntries } from '../../domain/record/entries';
import { listVersionFileIds } from '../../domain/record/versions';
import { sortByKey } from '../../utils/sortByKey';

const AMOXICILLIN = { kind: 'medicine', id: '67f6d439-bd14-4fcb-a7e5-ff897e9950df' };
const FORMAT_ROW = { collection: 'storage', id: 'format' };

/** Returns a phone of release 1.0.0 whose app is updated but not yet launched. */
async function createPhone(name, syncServer) {
  const fileBytes = readFrozenDatabaseBytes(name);
  const sqlite = await openMemoryConnection({ fileBytes });
  const adapters = await createFrozenAdapters(name, { connection: sqlite });
  syncServer.connect(adapters.server);
  return { adapters, sqlite };
}

async function createPhones() {
  const syncServer = createFrozenSyncServer();
  const phoneA = await createPhone('phoneA', syncServer);
  return { syncServer, phoneA, phoneB: await createPhone('phoneB', syncServer) };
}

async function launchPhone({ adapters }) {
  const device = await launchServices(adapters);
  await unlockTestDevice(device);
  await device.record.waitUntilLoaded();
  return device;
}

async function connectDevices(...devices) {
  devices.forEach(({ adapters }) => adapters.network.emit(true));
  await Promise.all(devices.map((device) => syncDevices(device)));
}

/** Upgrades and syncs each phone in turn, until all have everything. */
async function upgradePhones(...phones) {
  const devices = [];
  for (const phone of phones) {
    devices.push(await launchPhone(phone));
    await connectDevices(devices.at(-1));
  }
  await syncDevices(...devices);
  return devices;
}

const listSortedEntries = ({ record }) =>
  sortByKey(listEntries(record.store.getState().entries), ({ id }) => id);

async function describeRecord(device) {
  const entries = listSortedEntries(device);
  const storedFileIds = await device.storage.listFileIds();
  const fileIds = listVersionFileIds(entries.flatMap(({ versions }) => versions));
  return {
    entries: entries.map(({ id, value, disputes }) => ({ id, value, disputes })),
    missingFileIds: fileIds.filter((id) => !storedFileIds.includes(id)),
    status: getStatus(device),
  };
}

const listConflictedIds = (device) =>
  listSortedEntries(device)
    .filter(({ isConflicted }) => isConflicted)
    .map(({ id }) => id);

const damageRow = ({ sqlite }, row) =>
  flipBit(sqlite, { ...row, column: 'payload', bitIndex: 240 });

/**
 * Returns adapters that stop permanently at a database write or sync request, and the promise of
 * that kill. The step `killIndex` takes effect but never succeeds, and no later step starts.
 */
function createKillableAdapters(adapters, killIndex) {
  let stepCount = 0;
  let reportKill;
  const pendingKill = new Promise((resolve) => (reportKill = resolve));
  const wrapOperation = (runOperation, abortOperation) => async (argument) => {
    const stepIndex = stepCount++;
    if (stepIndex < killIndex) return runOperation(argument);
    if (stepIndex === killIndex) Promise.allSettled([runOperation(argument)]).then(reportKill);
    return abortOperation();
  };
  return {
    pendingKill,
    isKilled: () => stepCount > killIndex,
    adapters: {
      ...adapters,
      database: {
        ...adapters.database,
        writeRows: wrapOperation(adapters.database.writeRows, () => new Promise(() => {})),
      },
      // A pending request would leave its timeout running.
      binaryHttpTransport: wrapOperation(adapters.binaryHttpTransport, () =>
        Promise.reject(new Error('Killed')),
      ),
    },
  };
}

// release1/record.test.js compares this result with what the released app shows.
let expectedRecord;

beforeEach(async () => {
  freezeDate();
  const { phoneA, phoneB } = await createPhones();
  const [device] = await upgradePhones(phoneA, phoneB);
  expectedRecord = await describeRecord(device);
});

afterEach(() => jest.useRealTimers());

it('gives two phones that upgrade at the same time the same record', async () => {
  const { phoneA, phoneB } = await createPhones();
  const devices = [await launchPhone(phoneA), await launchPhone(phoneB)];

  await connectDevices(...devices);
  await syncDevices(...devices);

  for (const device of devices) expect(await describeRecord(device)).toEqual(expectedRecord);
});

it.each([
  ['phoneA', 'phoneB'],
  ['phoneB', 'phoneA'],
])('adds no conflict when %s upgrades before %s', async (firstName, secondName) => {
  const phones = await createPhones();
  const offlineDevice = await launchPhone((await createPhones()).phoneA);

  const devices = await upgradePhones(phones[firstName], phones[secondName]);

  expect(listConflictedIds(offlineDevice)).toHaveLength(3);
  expect(devices.map(listConflictedIds)).toEqual(
    devices.map(() => listConflictedIds(offlineDevice)),
  );
});

it('merges by field the edits that two phones make between their upgrade and their sync', async () => {
  const { phoneA, phoneB } = await createPhones();
  const devices = [await launchPhone(phoneA), await launchPhone(phoneB)];
  await editEntry(devices[0], getEntry(devices[0], AMOXICILLIN), { strength: '500 mg' });
  await editEntry(devices[1], getEntry(devices[1], AMOXICILLIN), { notes: 'With food' });

  await connectDevices(...devices);
  await syncDevices(...devices);

  for (const device of devices) {
    expect(getEntry(device, AMOXICILLIN)).toMatchObject({
      value: { strength: '500 mg', notes: 'With food' },
      disputes: [],
    });
  }
});

it.each([
  ['first', []],
  ['second', ['phoneA']],
])(
  'loses nothing after a kill at any step on the phone that upgrades %s',
  async (_order, upgradedNames) => {
    let isKilled = true;
    for (let killIndex = 0; isKilled; killIndex += 1) {
      const phones = await createPhones();
      await upgradePhones(...upgradedNames.map((name) => phones[name]));
      const killablePhone = createKillableAdapters(phones.phoneB.adapters, killIndex);
      await Promise.race([upgradePhones(killablePhone), killablePhone.pendingKill]);
      isKilled = killablePhone.isKilled();
      if (isKilled) await killablePhone.pendingKill;
      stopTestServices();

      const devices = await upgradePhones(phones.phoneA, phones.phoneB);

      for (const device of devices) {
        const record = await describeRecord(device);
        expect({ killIndex, ...record }).toEqual({ killIndex, ...expectedRecord });
      }
      stopTestServices();
    }
  },
  120_000,
);

it('leaves the whole record in the cloud copy', async () => {
  const { syncServer, phoneB, phoneA } = await createPhones();
  await upgradePhones(phoneB, phoneA);

  const device = await launchSyncedDevice(syncServer);

  expect(await describeRecord(device)).toEqual(expectedRecord);
});

it('changes nothing when a damaged format row repeats it', async () => {
  const { phoneA, phoneB } = await createPhones();
  await launchPhone(phoneB);
  stopTestServices();
  await damageRow(phoneB, FORMAT_ROW);

  const [deviceB] = await upgradePhones(phoneB, phoneA);

  expect(await describeRecord(deviceB)).toEqual(expectedRecord);
});

it.each(['record', 'recordEntries', 'recordLog', 'recordSchedule', 'recordSupersededIds', 'sync'])(
  'repairs a damaged version 1 row of %s from the cloud copy',
  async (collection) => {
    const { phoneA, phoneB } = await createPhones();
    const [id] = await phoneA.adapters.database.listRowIds(collection);
    await damageRow(phoneA, { collection, id });

    const [deviceA] = await upgradePhones(phoneA, phoneB);

    expect(await describeRecord(deviceA)).toEqual(expectedRecord);
  },
);

// Release 1.0.0 downloads the blob before any upload over it. With this header it pauses and asks for
// an update. A bad checksum would instead make it offer to replace the blob.
it('uploads a blob that release 1.0.0 reads as intact and newer', async () => {
  const { syncServer, phoneA } = await createPhones();

  await upgradePhones(phoneA);

  const { bytes } = syncServer.blob;
  expect(bytes.slice(99, 131)).toEqual(sha256(bytes.slice(0, 99)));
  expect(bytes[4]).toBeGreaterThan(1);
});
