import { act, screen } from '@testing-library/react-native';

import { MedicineDayScreen } from './careLog/MedicineDayScreen';
import { RemindersScreen } from './RemindersScreen';
import { StockScreen } from './stock/StockScreen';
import { addScheduledMedicine } from '../../../test/factories/careLog';
import { buildDosage } from '../../../test/factories/record';
import { listTodaysAgenda } from '../../../test/factories/reminders';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { SYNC_KEY, launchDevice, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { MedicineHistory } from '../../components/reminders/MedicineHistory';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const MARK_DATE = '2027-01-12';
const NOTICE = /haven’t reached this phone yet/;

let syncServer;
let services;
let medicineId;
let deliverMonth;

const renderStock = () => renderScreen(StockScreen, { services, params: { medicineId } });
const renderDay = (date) => renderScreen(RemindersScreen, { services, params: { date } });

/** Restores on a new phone, until the request for January, which `deliverMonth` answers. */
async function restoreAt(time) {
  jest.setSystemTime(new Date(time));
  services = await launchDevice(syncServer);
  await new Promise((resolveRequest) => {
    services.connection.interceptOnce('GET /sync/partitions/log-2027-01', (respond) => {
      resolveRequest();
      return new Promise((resolveResponse) => {
        deliverMonth = () => resolveResponse(respond());
      });
    });
    services.sync.restore(SYNC_KEY);
  });
}

// One of ten tablets is taken in January.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${MARK_DATE}T07:00`), advanceTimers: true });
  const syncedDevice = await launchSyncedDevice();
  const medicine = await addScheduledMedicine(syncedDevice, buildDosage());
  medicineId = medicine.id;
  await syncedDevice.stock.saveCount(medicine, { quantity: 10, unit: 'tablets' });
  jest.setSystemTime(new Date(`${MARK_DATE}T08:04`));
  await syncedDevice.reminders.markDose(listTodaysAgenda(syncedDevice)[0], 'taken');
  await syncDevices(syncedDevice);
  ({ syncServer } = syncedDevice);
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['an older month', '2027-06-15T07:00'],
  ['the current month', '2027-01-19T07:00'],
])('while a restore lacks %s', (_description, time) => {
  beforeEach(() => restoreAt(time));

  it('lists today’s doses', async () => {
    await renderDay();

    expect(await screen.findByText(/^Erika · 08:00/)).toBeOnTheScreen();
  });

  it('does not call a dose of the missing month not recorded', async () => {
    await renderDay(MARK_DATE);

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText(/not recorded/i)).toBeNull();
  });

  it('says on a medicine’s day that its month is missing', async () => {
    await renderScreen(MedicineDayScreen, { services, params: { medicineId, date: MARK_DATE } });

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('states no stock that depends on the missing month', async () => {
    await renderStock();

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText(/enough until/)).toBeNull();
  });

  it('shows no calendar of the missing month', async () => {
    const { user } = await renderScreen(() => <MedicineHistory medicine={{ id: medicineId }} />, {
      services,
    });
    for (let month = new Date().getMonth(); month > 0; month -= 1)
      await pressButtons(user, 'Previous month');

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('states the stock once the month has arrived', async () => {
    await renderStock();

    await act(async () => deliverMonth());

    expect(await screen.findByText(/^9 tablets · enough until/)).toBeOnTheScreen();
  });
});

it('states a stock that was counted after the missing month', async () => {
  await restoreAt('2027-06-15T07:00');
  const medicine = services.record.store.getState().entries.medicine.get(medicineId);
  await services.stock.saveCount(medicine, { quantity: 4, unit: 'tablets' });

  await renderStock();

  expect(await screen.findByText(/^4 tablets · enough until/)).toBeOnTheScreen();
});
