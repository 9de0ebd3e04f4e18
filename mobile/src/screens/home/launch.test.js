// A large record takes seconds to decrypt, so Home must not depend on most of it.
import { screen } from '@testing-library/react-native';

import { HomeScreen } from './HomeScreen';
import { addEntry, getEntry } from '../../../test/factories/record';
import {
  addSchedule,
  buildMark,
  editDosage,
  listTodaysAgenda,
} from '../../../test/factories/reminders';
import { createFakeSyncServer } from '../../../test/fakes/syncServer';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { SYNC_KEY, syncDevices } from '../../../test/syncDevices';

const ENDED_COURSE = { startDate: '2026-10-01', endDate: '2026-10-07' };

let services;
let addSent;

async function restartUntilLoaded() {
  services = await restartServices(services);
  await services.record.waitUntilLoaded();
  // Resolves after the writes that follow the load.
  await services.record.getSnapshot();
}

function blockReads(collectionPattern) {
  const { database } = services.adapters;
  const { readRows } = database;
  database.readRows = (collection) =>
    collectionPattern.test(collection) ? new Promise(() => {}) : readRows(collection);
}

/** Restarts with a record that never gets beyond its first step. */
async function restartUntilScheduleLoaded() {
  await services.stock.waitUntilIdle();
  await services.storage.commit({});
  blockReads(/^record(Log|Entries)/);
  services = await restartServices(services);
  await services.record.waitUntilScheduleLoaded();
}

async function renderLoadingHome() {
  await restartUntilScheduleLoaded();
  await renderScreen(HomeScreen, { services });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true });
  ({ services, addSent } = await launchInsuredFamily());
});
afterEach(() => jest.useRealTimers());

describe('before the record and the index have loaded', () => {
  it('shows a due payment', async () => {
    await addSent({ provider: 'Optik Lenz', dueDate: '2027-01-13' });

    await renderLoadingHome();

    expect(screen.getByText('Pay Optik Lenz')).toBeVisible();
  });

  it('shows no payment that was marked as paid', async () => {
    await services.invoices.markPaid(
      await addSent({ provider: 'Optik Lenz', dueDate: '2027-01-13' }),
    );

    await renderLoadingHome();

    expect(screen.queryByText('Pay Optik Lenz')).toBeNull();
  });

  it('shows a payment that has become due since the last run', async () => {
    await addSent({ provider: 'Optik Lenz', dueDate: '2027-03-01' });
    jest.setSystemTime(new Date('2027-02-27T09:00'));

    await renderLoadingHome();

    expect(screen.getByText('Pay Optik Lenz')).toBeVisible();
  });

  it('shows a rejection', async () => {
    await addSent(null, { status: 'rejected', needsAttention: true, rejectReason: 'Blurred' });

    await renderLoadingHome();

    expect(screen.getByText(/Blurred/)).toBeVisible();
  });

  it('shows a Beihilfe deadline', async () => {
    await addSent({ provider: 'Optik Lenz', personId: 'self', invoiceDate: '2026-02-11' });

    await renderLoadingHome();

    expect(screen.getByText('File Optik Lenz with Beihilfe')).toBeVisible();
  });

  it('shows a low stock', async () => {
    const { medicineId } = (await addSchedule(services, { times: ['20:00'] })).value;
    const medicine = getEntry(services, { kind: 'medicine', id: medicineId });
    await services.stock.saveCount(medicine, { quantity: 3, unit: 'tablets' });

    await renderLoadingHome();

    expect(screen.getByText(/3 days left/)).toBeVisible();
  });
});

it('reads no row that grows with the log or the files before today’s doses', async () => {
  await addEntry(services, 'intake', buildMark({ date: '2025-03-04' }));
  createFakeSyncServer().connect(services.adapters.server);
  await services.sync.enable(SYNC_KEY);
  await syncDevices(services);
  const { database } = services.adapters;
  blockReads(/^recordSchedule/);
  const spies = ['readRow', 'readRows', 'listRowIds'].map((name) => jest.spyOn(database, name));

  await restartServices(services);
  await jest.advanceTimersByTimeAsync(100);

  const readNames = spies.flatMap((spy) => spy.mock.calls.flat()).join();
  expect(readNames).not.toMatch(/log-2025|syncPartitions|fileCheck|stockCaches|submissionIndex/);
});

describe('a schedule that ended months ago', () => {
  let schedule;

  beforeEach(async () => {
    schedule = await addSchedule(services, ENDED_COURSE);
    jest.setSystemTime(new Date('2027-06-01T07:00'));
    await restartUntilLoaded();
  });

  it('does not load before today’s doses', async () => {
    await restartUntilScheduleLoaded();

    expect(getEntry(services, schedule)).toBeUndefined();
  });

  it('loads with the rest of the record', async () => {
    await restartUntilLoaded();

    expect(getEntry(services, schedule).value).toEqual(schedule.value);
  });

  it('loads first again once it has new doses', async () => {
    await editDosage(services, schedule, { startDate: '2027-06-01' });

    await restartUntilScheduleLoaded();

    expect(listTodaysAgenda(services)).toHaveLength(1);
  });

  it('stays deleted', async () => {
    await services.record.deleteEntries('schedule', [schedule.id]);

    await restartUntilLoaded();

    expect(getEntry(services, schedule)).toBeUndefined();
  });
});
