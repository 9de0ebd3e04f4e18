import fc from 'fast-check';

import { addEntry, editEntry, storeAttachment } from '../../../test/factories/record';
import { createFakeSyncServer, dropResponse } from '../../../test/fakes/syncServer';
import { stopTestServices } from '../../../test/runningServices';
import { getStatus, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { SELF_PERSON_ID } from '../../domain/record/entries';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const DEVICE_COUNT = 3;

function selectEntry(device, kind, choice) {
  const entries = [...device.record.store.getState().entries[kind].values()];
  return entries[choice % entries.length];
}

async function syncOnce(device) {
  device.adapters.network.emit(true);
  await device.sync.waitUntilIdle();
  device.adapters.network.emit(false);
}

const deleteEntry = (kind) => (device, choice) => {
  const entry = selectEntry(device, kind, choice);
  return entry && entry.id !== SELF_PERSON_ID && device.record.deleteEntries(kind, [entry.id]);
};

const EDITS = {
  addPerson: (device) => addEntry(device, 'person'),
  addMedicine: async (device, choice) =>
    addEntry(device, 'medicine', {
      personId: selectEntry(device, 'person', choice).id,
      attachments: [await storeAttachment(device)],
    }),
  editMedicine(device, choice) {
    const medicine = selectEntry(device, 'medicine', choice);
    return medicine && editEntry(device, medicine, { strength: `${choice} mg` });
  },
  deleteMedicine: deleteEntry('medicine'),
  deletePerson: deleteEntry('person'),
};

/** Runs `steps` on phones that are offline between syncs, and records what the users did. */
async function createSimulation() {
  const syncServer = createFakeSyncServer();
  const devices = [];
  while (devices.length < DEVICE_COUNT) devices.push(await launchSyncedDevice(syncServer));
  devices.forEach(({ adapters }) => adapters.network.emit(false));
  const backups = [syncServer.createBackup()];
  const savedIds = new Set();
  const replacedIds = new Set();

  const networkSteps = {
    sync: syncOnce,
    syncConcurrently: () => Promise.all(devices.map(syncOnce)),
    async syncWithLostResponse(device, choice) {
      const prefix = ['PUT /sync/blob', 'PUT /sync/a', 'GET /sync/attachments/', 'DELETE'][
        choice % 4
      ];
      device.connection.interceptOnce(prefix, dropResponse);
      await syncOnce(device);
      device.connection.interceptors.clear();
    },
    rollBackServer: (_device, choice) => backups[choice % backups.length](),
  };

  async function runEdit(name, device, choice) {
    const before = await device.record.getSnapshot();
    await EDITS[name](device, choice);
    const after = await device.record.getSnapshot();
    const listAddedIds = (from, to) =>
      to.versions
        .filter((version) => version.kind !== 'deletion' && !from.versions.includes(version))
        .map(({ id }) => id);
    listAddedIds(before, after).forEach((id) => savedIds.add(id));
    listAddedIds(after, before).forEach((id) => replacedIds.add(id));
  }

  async function runStep([name, deviceIndex, choice]) {
    const device = devices[deviceIndex];
    if (name in EDITS) return runEdit(name, device, choice);
    await networkSteps[name](device, choice);
    backups.push(syncServer.createBackup());
  }

  return { devices, savedIds, replacedIds, runStep };
}

const INITIAL_STEPS = [
  ['addPerson', 0, 0],
  ['addMedicine', 0, 1],
  ['sync', 0, 0],
  ['syncConcurrently', 0, 0],
];
const stepArbitrary = fc.tuple(
  fc.oneof(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom('sync', 'sync', 'syncConcurrently', 'syncWithLostResponse', 'rollBackServer'),
  ),
  fc.nat(DEVICE_COUNT - 1),
  fc.nat(23),
);

it('converges on three phones with no edit or file lost', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const { devices, savedIds, replacedIds, runStep } = await createSimulation();
      for (const step of [...INITIAL_STEPS, ...steps]) await runStep(step);

      devices.forEach(({ adapters }) => adapters.network.emit(true));
      await syncDevices(...devices, ...devices, ...devices);

      const { versions } = await devices[0].record.getSnapshot();
      const versionIds = versions.map(({ id }) => id);
      const expectedIds = [...savedIds].filter((id) => !replacedIds.has(id));
      expect(versionIds).toEqual(expect.arrayContaining(expectedIds));
      expect(versionIds.filter((id) => replacedIds.has(id))).toEqual([]);
      const medicines = versions.filter(({ kind }) => kind === 'medicine');
      for (const device of devices) {
        expect(getStatus(device)).toBe('synced');
        expect(new Set((await device.record.getSnapshot()).versions)).toEqual(new Set(versions));
        for (const { value } of medicines) {
          expect(device.record.store.getState().entries.person.has(value.personId)).toBe(true);
          await expect(device.storage.readFile(value.attachments[0])).resolves.toBeDefined();
        }
      }
    },
  );

  await fc.assert(property.afterEach(stopTestServices), { seed: 20270112, numRuns: 40 });
});
