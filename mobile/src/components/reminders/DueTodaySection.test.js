import { screen } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import { addEntry } from '../../../test/factories/record';
import {
  addMedicationReminder,
  addReminder,
  buildMedicationReminder,
  listTodaysAgenda,
} from '../../../test/factories/reminders';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice } from '../../../test/syncDevices';
import { Screen } from '../Screen';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let services;

// `Screen` renders the toasts.
const DueTodayScreen = () => (
  <Screen>
    <DueTodaySection />
  </Screen>
);

const getCheckbox = () => screen.getByRole('checkbox', { name: /^Taken: Cetirizine 10 mg/ });
const getButton = (name) => screen.getByRole('button', { name });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
});

afterEach(() => jest.useRealTimers());

it('shows a message when nothing is due', async () => {
  await renderScreen(DueTodayScreen, { services });

  expect(await screen.findByText('Nothing is due today')).toBeOnTheScreen();
});

it('marks a due dose as taken with one tap', async () => {
  await addMedicationReminder(services);
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());

  expect(await screen.findByText(/^Erika · taken 08:0\d$/)).toBeOnTheScreen();
  expect(getCheckbox()).toBeChecked();
});

it('asks before it marks a dose that is hours away', async () => {
  await addMedicationReminder(services, { times: ['20:00'] });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());

  expect(screen.getByText('Not due until 20:00')).toBeOnTheScreen();
  expect(listTodaysAgenda(services)).toMatchObject([{ status: 'upcoming' }]);
});

it('warns before it marks a medicine that was taken under a replaced reminder', async () => {
  const { id, value } = await addMedicationReminder(services, { times: ['07:00'] });
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  await services.reminders.deleteReminder(id);
  await addReminder(services, buildMedicationReminder({ refId: value.refId }));
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(screen.getByRole('checkbox', { checked: false }));

  expect(screen.getByText('Taken before the schedule changed')).toBeOnTheScreen();
  expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken' }, { status: 'due' }]);
});

it('shows the notes of the medicine with its dose', async () => {
  const medicine = await addEntry(services, 'medicine', { notes: 'With a meal' });
  await addReminder(services, buildMedicationReminder({ refId: medicine.id }));
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getButton(/Cetirizine 10 mg/));

  expect(screen.getByText('With a meal')).toBeOnTheScreen();
});

it.each([
  ['Skip this dose', 'Erika · skipped'],
  ['Snooze until 09:30', 'snoozed until 09:30'],
])('after "%s" shows "%s"', async (actionName, expectedText) => {
  await addMedicationReminder(services, { times: ['09:00'] });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getButton(/Cetirizine 10 mg/));
  await user.press(getButton(actionName));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('makes a taken dose due again with Undo', async () => {
  await addMedicationReminder(services);
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());
  await user.press(getButton('Undo'));

  expect(await screen.findByText('due')).toBeOnTheScreen();
});

it('leaves the dose due and shows an error when the mark cannot be saved', async () => {
  await addMedicationReminder(services);
  const { user } = await renderScreen(DueTodayScreen, { services });
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('Disk full'));

  await user.press(getCheckbox());

  expect(await screen.findByText(/This couldn’t be saved/)).toBeOnTheScreen();
  expect(getCheckbox()).not.toBeChecked();
});

it('shows an error instead of an empty list when the record cannot be read', async () => {
  await addMedicationReminder(services);
  const { database } = services.adapters;
  const { readRows } = database;
  jest
    .spyOn(database, 'readRows')
    .mockImplementation((collection) =>
      collection === 'recordSchedule'
        ? Promise.reject(new Error('Read failed'))
        : readRows(collection),
    );

  await renderScreen(DueTodayScreen, { services: await restartServices(services) });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing is due today')).not.toBeOnTheScreen();
});

it('warns that doses marked on other phones may be missing while offline', async () => {
  const device = await launchSyncedDevice();
  await addMedicationReminder(device);
  device.adapters.network.emit(false);

  await renderScreen(DueTodayScreen, { services: device });

  expect(await screen.findByText('Couldn’t check your other phones')).toBeOnTheScreen();
});
