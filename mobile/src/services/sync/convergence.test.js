import fc from 'fast-check';

import { listFacts } from '../../../test/editHistory';
import { freezeDate } from '../../../test/frozenPhones';
import { stopTestServices } from '../../../test/runningServices';
import { getStatus } from '../../../test/syncDevices';
import {
  EDITS,
  PHONE_COUNT,
  createSyncSimulation,
  listPhoneEntries,
} from '../../../test/syncSimulation';
import { sortByKey } from '../../utils/sortByKey';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const INITIAL_STEPS = [
  ['addPerson', 0, 0],
  ['addMedicine', 0, 0],
  ['markDose', 0, 0],
  ['sync', 0, 0],
  ['syncConcurrently', 0, 0],
];
const RARE_EVENTS = [
  'syncConcurrently',
  'syncWithLostResponse',
  'changeKey',
  'restart',
  'setWrongClock',
];

const buildStepArbitrary = (faultName) =>
  fc.tuple(
    fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
      { weight: 4, arbitrary: fc.constant('editField') },
      { weight: 4, arbitrary: fc.constant('sync') },
      { weight: 2, arbitrary: fc.constantFrom(...RARE_EVENTS) },
      { weight: 1, arbitrary: fc.constant(faultName) },
    ),
    fc.nat(PHONE_COUNT - 1),
    fc.nat(59),
  );

const listSortedEntries = (device) => sortByKey(listPhoneEntries(device), ({ id }) => id);

function listMissingPersonIds({ record }) {
  const { person, medicine } = record.store.getState().entries;
  return [...medicine.values()].map(({ value }) => value.personId).filter((id) => !person.has(id));
}

async function expectReadableFiles(device) {
  const attachments = listPhoneEntries(device).flatMap(({ value }) => value.attachments ?? []);
  for (const attachment of attachments) {
    const bytes = await device.storage.readFile(attachment);
    expect(new TextDecoder().decode(bytes)).toBe(attachment.name);
  }
}

beforeEach(freezeDate);

afterEach(() => jest.useRealTimers());

// The faults are separate, because together they can destroy both copies of a value.
it.each(['damageRow', 'rollBackServer'])(
  'converges on three phones with no value or file lost, despite %s',
  async (faultName) => {
    async function expectConvergence(steps) {
      const { history, runStep, finishSync } = await createSyncSimulation();
      for (const step of [...INITIAL_STEPS, ...steps]) await runStep(step);

      const devices = await finishSync();

      const entries = listSortedEntries(devices[0]);
      const facts = entries.flatMap(listFacts);
      expect(history.listLostFacts(facts)).toEqual([]);
      expect(history.listRevivedFacts(facts)).toEqual([]);
      expect(listMissingPersonIds(devices[0]).filter((id) => !history.wasRowLost(id))).toEqual([]);
      for (const device of devices) {
        expect(listSortedEntries(device)).toEqual(entries);
        await expectReadableFiles(device);
        expect(getStatus(device)).toBe('synced');
      }
    }

    const property = fc.asyncProperty(
      fc.array(buildStepArbitrary(faultName), { maxLength: 50, size: 'max' }),
      expectConvergence,
    );

    await fc.assert(property.afterEach(stopTestServices), { seed: 20270112, numRuns: 20 });
  },
);
