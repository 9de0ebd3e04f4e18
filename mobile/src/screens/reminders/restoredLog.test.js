import { act, screen } from '@testing-library/react-native';

import { MedicineDayScreen } from './careLog/MedicineDayScreen';
import { RemindersScreen } from './RemindersScreen';
import { StockScreen } from './stock/StockScreen';
import { addScheduledMedicine } from '../../../test/factories/careLog';
import { buildDosage } from '../../../test/factories/record';
import { listTodaysAgenda } from '../../../test/factories/reminders';
import { renderScreen } from '../../../test/renderScreen';
import { SYNC_KEY, launchDevice, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const MARK_DATE = '2027-01-12';
const NOTICE = /haven’t reached this phone yet/;

let services;
let medicineId;
let deliverMonth;

const renderStock = () => renderScreen(StockScreen, { services, params: { medicineId } });
const renderDay = (date) => renderScreen(RemindersScreen, { services, params: { date } });

// One of ten tablets is taken in January. The restore in June still waits for that month.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${MARK_DATE}T07:00`), advanceTimers: true });
  const syncedDevice = await launchSyncedDevice();
  const medicine = await addScheduledMedicine(syncedDevice, buildDosage());
  medicineId = medicine.id;
  await syncedDevice.stock.saveCount(medicine, { quantity: 10, unit: 'tablets' });
  jest.setSystemTime(new Date(`${MARK_DATE}T08:04`));
  await syncedDevice.reminders.markDose(listTodaysAgenda(syncedDevice)[0], 'taken');
  await syncDevices(syncedDevice);

  jest.setSystemTime(new Date('2027-06-15T07:00'));
  services = await launchDevice(syncedDevice.syncServer);
  const delivery = new Promise((resolve) => {
    deliverMonth = resolve;
  });
  services.connection.interceptOnce('GET /sync/partitions/log-2027-01', (respond) =>
    delivery.then(respond),
  );
  await services.sync.restore(SYNC_KEY);
});

afterEach(() => jest.useRealTimers());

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

it('states a stock that was counted after the missing month', async () => {
  const medicine = services.record.store.getState().entries.medicine.get(medicineId);
  await services.stock.saveCount(medicine, { quantity: 4, unit: 'tablets' });

  await renderStock();

  expect(await screen.findByText(/^4 tablets · enough until/)).toBeOnTheScreen();
});

it('states the stock once the month has arrived', async () => {
  await renderStock();

  await act(async () => deliverMonth());

  expect(await screen.findByText(/^9 tablets · enough until/)).toBeOnTheScreen();
});
