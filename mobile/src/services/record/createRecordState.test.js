import { subDays } from 'date-fns/subDays';

import { addEntry, buildPlanItem, buildVersion, getEntry } from '../../../test/factories/record';
import { buildPlanItemReminder } from '../../../test/factories/reminders';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { toCalendarDate } from '../../utils/dates';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

function addLogEntry(targetServices, dayOffset) {
  const date = toCalendarDate(subDays(Date.now(), dayOffset));
  return addEntry(targetServices, 'doseLog', { date }, `${date}/mark`);
}

/** Restarts with the second step of the load blocked until `finishLoad` is called. */
async function restartWithPendingLoad() {
  const { database } = services.adapters;
  const { readRows } = database;
  let finishLoad;
  const pendingLoad = new Promise((resolve) => (finishLoad = resolve));
  database.readRows = async (collection) => {
    if (collection === 'recordEntries') await pendingLoad;
    return readRows(collection);
  };
  return { restartedServices: await restartServices(services), finishLoad };
}

it('loads what the reminders need before the rest', async () => {
  const medicine = await addEntry(services, 'medicine');
  const item = buildPlanItem({ medicineId: medicine.id });
  const plan = await addEntry(services, 'plan', { items: [item] });
  await addEntry(services, 'reminder', buildPlanItemReminder({ planId: plan.id, item }));
  const vaccination = await addEntry(services, 'vaccination');

  const { restartedServices } = await restartWithPendingLoad();
  await addLogEntry(restartedServices, 0);

  expect(getEntry(restartedServices, medicine)).toEqual(medicine);
  expect(getEntry(restartedServices, vaccination)).toBeUndefined();
});

it('keeps the undo of a dose during the load', async () => {
  const mark = await addLogEntry(services, 0);
  const { restartedServices, finishLoad } = await restartWithPendingLoad();

  await restartedServices.record.deleteEntries('doseLog', [mark.id]);
  finishLoad();

  expect(await restartedServices.record.getSnapshot()).toMatchObject({
    versions: [],
    supersededIds: mark.shownVersionIds,
  });
});

it('drops expired log entries without superseding them', async () => {
  const retainedMark = await addLogEntry(services, 30);
  await addLogEntry(services, 40);

  const { record } = await restartServices(services);

  expect(await record.getSnapshot()).toMatchObject({
    versions: retainedMark.versions,
    supersededIds: [],
  });
});

it('refuses a record in a newer format', async () => {
  await services.storage.commit({
    puts: [{ collection: 'record', id: 'header', value: { formatVersion: 2 } }],
  });

  const { record } = await restartServices(services);

  await expect(record.waitUntilLoaded()).rejects.toMatchObject({ code: 'storage_format_newer' });
});

describe('with a damaged row', () => {
  let row;

  beforeEach(async () => {
    const { id } = await addEntry(services, 'medicine');
    row = services.adapters.database.rows.get(`recordEntries/${id}`);
    row.payload[30] ^= 1;
    services = await restartServices(services);
  });

  it.each([
    ['a snapshot', ({ record }) => record.getSnapshot()],
    ['an edit', (target) => addEntry(target, 'vaccination')],
    [
      'a merge',
      ({ record }) =>
        record.commitMerge(() => ({ versions: [buildVersion('person')], supersededIds: [] })),
    ],
  ])('refuses %s', async (_name, runOperation) => {
    await expect(runOperation(services)).rejects.toMatchObject({ code: 'storage_unreadable' });
  });

  it('loads on a retry once the row is readable', async () => {
    await expect(services.record.waitUntilLoaded()).rejects.toThrow();
    row.payload[30] ^= 1;

    await services.record.retryLoad();

    expect((await services.record.getSnapshot()).versions).toHaveLength(1);
  });
});
