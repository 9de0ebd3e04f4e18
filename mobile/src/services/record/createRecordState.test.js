import { subDays } from 'date-fns/subDays';

import { addEntry, buildVersion, getEntry, mergeVersions } from '../../../test/factories/record';
import { addSchedule } from '../../../test/factories/reminders';
import { damageRow } from '../../../test/flipBit';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { getPartition } from '../../domain/record/partitions';
import { toCalendarDate } from '../../utils/dates';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

function addLogEntry(targetServices, dayOffset) {
  const date = toCalendarDate(subDays(Date.now(), dayOffset));
  return addEntry(targetServices, 'intake', { date });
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
  const plan = await addEntry(services, 'plan');
  await addSchedule(services, { planId: plan.id, medicineId: medicine.id });
  const vaccination = await addEntry(services, 'vaccination');

  const { restartedServices } = await restartWithPendingLoad();
  await addLogEntry(restartedServices, 0);

  expect(getEntry(restartedServices, medicine)).toEqual(medicine);
  expect(getEntry(restartedServices, vaccination)).toBeUndefined();
});

it('keeps the undo of a dose during the load', async () => {
  const mark = await addLogEntry(services, 0);
  const { restartedServices, finishLoad } = await restartWithPendingLoad();

  await restartedServices.record.deleteEntries('intake', [mark.id]);
  finishLoad();

  expect(await restartedServices.record.getSnapshot(getPartition(mark.id))).toMatchObject({
    versions: [],
    supersededIds: [mark.versions[0].id],
  });
});

describe('an old month of the log', () => {
  let mark;

  beforeEach(async () => {
    mark = await addLogEntry(services, 400);
    services = await restartServices(services);
    await services.record.waitUntilLoaded();
  });

  it('is not loaded at launch', () => {
    expect(getEntry(services, mark)).toBeUndefined();
  });

  it('loads when it is needed', async () => {
    await services.record.loadLogMonth(mark.value.date);

    expect(getEntry(services, mark)).toEqual(mark);
  });
});

describe('an old month that has just been merged', () => {
  const version = buildVersion('intake', { date: '2020-03-04' });
  const countIntakes = async () => (await services.record.readLogMonth('log-2020-03')).intake.size;

  beforeEach(() => mergeVersions(services, [version]));

  it('is not read from its rows again', async () => {
    const readSpy = jest.spyOn(services.adapters.database, 'readRows');

    expect(await countIntakes()).toBe(1);

    expect(readSpy).not.toHaveBeenCalledWith('recordLog/log-2020-03');
  });

  it('is not read again by a caller that waited for the merge', async () => {
    const readSpy = jest.spyOn(services.adapters.database, 'readRows');

    const merge = services.record.mergePartition('log-2020-04', {
      versions: [buildVersion('intake', { date: '2020-04-04' })],
      supersededIds: [],
    });
    const { intake } = await services.record.readLogMonth('log-2020-04');
    await merge;

    expect(intake.size).toBe(1);
    expect(readSpy.mock.calls.filter(([name]) => name === 'recordLog/log-2020-04')).toHaveLength(1);
  });

  it('shows a later merge', async () => {
    await mergeVersions(services, [buildVersion('intake', { date: '2020-03-05' })]);

    expect(await countIntakes()).toBe(2);
  });

  it('shows a later edit', async () => {
    await services.record.deleteEntries('intake', [version.entryId]);

    expect(await countIntakes()).toBe(0);
  });
});

it('opens the other entries when one row is damaged', async () => {
  const medicine = await addEntry(services, 'medicine');
  const vaccination = await addEntry(services, 'vaccination');
  damageRow(services.adapters, `recordEntries/${medicine.id}`);

  const { record } = await restartServices(services);

  expect((await record.getSnapshot()).versions).toEqual(vaccination.versions);
});

describe('after a failed read', () => {
  beforeEach(async () => {
    await addEntry(services, 'medicine');
    const { database } = services.adapters;
    const { readRows } = database;
    let hasFailed = false;
    database.readRows = async (collection) => {
      if (collection !== 'recordEntries' || hasFailed) return readRows(collection);
      hasFailed = true;
      throw new Error('The database is busy');
    };
    services = await restartServices(services);
  });

  it.each([
    ['a snapshot', ({ record }) => record.getSnapshot()],
    ['an edit', (target) => addEntry(target, 'vaccination')],
    ['a merge', (target) => mergeVersions(target, [])],
  ])('refuses %s', async (_name, runOperation) => {
    await expect(runOperation(services)).rejects.toThrow('The database is busy');
  });

  it('loads on a retry', async () => {
    await expect(services.record.waitUntilLoaded()).rejects.toThrow();

    await services.record.retryLoad();

    expect((await services.record.getSnapshot()).versions).toHaveLength(1);
  });
});
