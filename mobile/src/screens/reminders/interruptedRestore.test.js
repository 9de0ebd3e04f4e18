import { screen } from '@testing-library/react-native';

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

// One of ten tablets is taken. The restore a week later stalls on the current month.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${MARK_DATE}T07:00`), advanceTimers: true });
  const syncedDevice = await launchSyncedDevice();
  const medicine = await addScheduledMedicine(syncedDevice, buildDosage());
  medicineId = medicine.id;
  await syncedDevice.stock.saveCount(medicine, { quantity: 10, unit: 'tablets' });
  jest.setSystemTime(new Date(`${MARK_DATE}T08:04`));
  await syncedDevice.reminders.markDose(listTodaysAgenda(syncedDevice)[0], 'taken');
  await syncDevices(syncedDevice);

  jest.setSystemTime(new Date('2027-01-19T07:00'));
  services = await launchDevice(syncedDevice.syncServer);
  await new Promise((resolve) => {
    services.connection.interceptOnce('GET /sync/partitions/log-2027-01', () => {
      resolve();
      return new Promise(() => {});
    });
    services.sync.restore(SYNC_KEY);
  });
});

afterEach(() => jest.useRealTimers());

it('lists today’s doses', async () => {
  await renderScreen(RemindersScreen, { services, params: {} });

  expect(await screen.findByText(/^Erika · 08:00/)).toBeOnTheScreen();
});

it('says on an earlier day that its month is missing', async () => {
  await renderScreen(RemindersScreen, { services, params: { date: MARK_DATE } });

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

it('states no stock', async () => {
  await renderScreen(StockScreen, { services, params: { medicineId } });

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
