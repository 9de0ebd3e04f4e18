import { act, screen } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import { addEntry, buildVersion, mergeVersions } from '../../../test/factories/record';
import {
  addSchedule,
  buildSchedule,
  listTodaysAgenda,
  onWeekdays,
} from '../../../test/factories/reminders';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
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

  expect(await screen.findByText('No reminders today')).toBeOnTheScreen();
});

it.each([
  [1, 'a daily dosage', {}],
  [0, 'an as-needed dosage', { recurrence: { type: 'asNeeded', amount: '5 ml' } }],
])('warns %i times of denied notifications with only %s', async (count, _name, fields) => {
  services.adapters.notifications.permission = NOTIFICATION_PERMISSIONS.denied;
  await addSchedule(services, fields);

  await renderScreen(DueTodayScreen, { services });
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryAllByText('Notifications are off')).toHaveLength(count);
});

it('says whose dose it is, since when it is due and the day of its course', async () => {
  await addSchedule(services, { amount: '5 ml', startDate: '2027-01-10', endDate: '2027-01-16' });

  await renderScreen(DueTodayScreen, { services });

  expect(getButton(/Cetirizine · 5 ml/)).toHaveTextContent(/Erika · due since 08:00 · day 3 of 7$/);
});

it('names the strengths of two medicines with one name', async () => {
  await addSchedule(services);
  const { id: medicineId } = await addEntry(services, 'medicine', { strength: '5 mg' });
  await addSchedule(services, { medicineId });

  await renderScreen(DueTodayScreen, { services });

  expect(screen.getByText('Cetirizine 10 mg · 1 tablet')).toBeOnTheScreen();
  expect(screen.getByText('Cetirizine 5 mg · 1 tablet')).toBeOnTheScreen();
});

it('asks before marking a weekly dose whose medicine was taken yesterday', async () => {
  const { medicineId } = (await addSchedule(services, onWeekdays(2))).value;
  const takenAt = new Date('2027-01-11T08:10').toISOString();
  await addEntry(services, 'intake', { medicineId, date: '2027-01-11', takenAt });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());

  expect(await screen.findByText('Last taken: yesterday, 08:10')).toBeOnTheScreen();
  expect(screen.getAllByText(/Too soon after another dose/)).not.toHaveLength(0);
});

it('only counts a dose that was taken over an hour ago', async () => {
  await addSchedule(services);
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  jest.setSystemTime(new Date('2027-01-12T09:30'));

  await renderScreen(DueTodayScreen, { services });

  expect(screen.getByText('1 taken')).toBeOnTheScreen();
  expect(screen.getByText('No more reminders today')).toBeOnTheScreen();
});

it('leads to the doses that do not fit', async () => {
  await addSchedule(services, { times: ['09:00', '12:00', '15:00', '18:00', '21:00'] });
  const { user, getCurrentRoute } = await renderScreen(DueTodayScreen, { services });

  await user.press(getButton('2 more'));

  expect(getCurrentRoute().name).toBe('Reminders');
});

it('asks for an update in place of a dose with an unknown recurrence', async () => {
  const { id: medicineId } = await addEntry(services, 'medicine');
  const schedule = buildSchedule({ medicineId, recurrence: { type: 'monthly' } });
  await mergeVersions(services, [buildVersion('schedule', schedule)]);

  await renderScreen(DueTodayScreen, { services });

  expect(screen.getByText(/saved a dosage that this one can’t read/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('does not mark a dose with one tap while its medicine has a second dosage', async () => {
  const { value } = await addSchedule(services, { amount: '5 ml' });
  await addSchedule(services, { medicineId: value.medicineId, amount: '2.5 ml', times: ['20:00'] });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(screen.getByRole('checkbox', { name: /at 08:00$/ }));

  expect(screen.getByRole('button', { name: 'Mark as taken' })).toBeOnTheScreen();
});

describe('around midnight', () => {
  it('marks a dose of 00:15 at 23:58', async () => {
    jest.setSystemTime(new Date('2027-01-12T23:58'));
    await addSchedule(services, { times: ['00:15'] });
    const { user } = await renderScreen(DueTodayScreen, { services });

    await user.press(screen.getByRole('checkbox', { name: /tomorrow at 00:15$/ }));

    expect(await screen.findByText('Erika · tomorrow 00:15 · taken 23:58')).toBeOnTheScreen();
  });

  describe("yesterday's dose that is marked at 01:45", () => {
    let user;

    beforeEach(async () => {
      jest.setSystemTime(new Date('2027-01-12T01:45'));
      await addSchedule(services, { times: ['20:00'] });
      await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
      ({ user } = await renderScreen(DueTodayScreen, { services }));
    });

    it("stays yesterday's, for screen readers too", () => {
      expect(screen.getByText('Erika · yesterday 20:00 · taken 01:45')).toBeOnTheScreen();
      expect(screen.getByRole('checkbox', { name: /yesterday at 20:00$/ })).toBeChecked();
    });

    it('does not count for today', () => {
      expect(screen.queryByText('1 taken')).toBeNull();
    });

    it("is last taken at its real time in tonight's sheet", async () => {
      await user.press(screen.getByRole('checkbox', { checked: false }));

      expect(screen.getByText('Last taken: today, 01:45')).toBeOnTheScreen();
    });
  });
});

it('marks a due dose as taken with one tap', async () => {
  await addSchedule(services);
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());

  expect(await screen.findByText(/^Erika · 08:00 · taken 08:0\d$/)).toBeOnTheScreen();
  expect(getCheckbox()).toBeChecked();
});

it('asks before it marks a dose that is hours away', async () => {
  await addSchedule(services, { times: ['20:00'] });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());

  expect(screen.getByText('Not due until 20:00')).toBeOnTheScreen();
  expect(listTodaysAgenda(services)).toMatchObject([{ status: 'upcoming' }]);
});

it('warns before it marks a medicine that was taken under a replaced schedule', async () => {
  const { id, value } = await addSchedule(services, { times: ['07:00'] });
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  await services.record.deleteEntries('schedule', [id]);
  await addSchedule(services, { medicineId: value.medicineId });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(screen.getByRole('checkbox', { checked: false }));

  expect(screen.getByText('Another dose is recorded for this day')).toBeOnTheScreen();
  expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken' }, { status: 'due' }]);
});

it('shows the notes of the medicine with its dose', async () => {
  const medicine = await addEntry(services, 'medicine', { notes: 'With a meal' });
  await addSchedule(services, { medicineId: medicine.id });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getButton(/Cetirizine/));

  expect(screen.getByText('With a meal')).toBeOnTheScreen();
});

it.each([
  ['Skip this dose', 'Erika · 09:00 · skipped'],
  ['Snooze until 09:30', 'snoozed until 09:30'],
])('after "%s" shows "%s"', async (actionName, expectedText) => {
  await addSchedule(services, { times: ['09:00'] });
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getButton(/Cetirizine/));
  await user.press(getButton(actionName));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('makes a taken dose due again with Undo', async () => {
  await addSchedule(services);
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  const { user } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());
  await user.press(getButton('Undo'));

  expect(await screen.findByText('due since 08:00')).toBeOnTheScreen();
});

it('leads from a taken dose to its correction', async () => {
  await addSchedule(services);
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  const { user, getCurrentRoute } = await renderScreen(DueTodayScreen, { services });

  await user.press(getCheckbox());
  await user.press(getButton('Correct time or amount'));

  expect(getCurrentRoute()).toEqual({
    name: 'IntakeEditor',
    params: { entryId: listTodaysAgenda(services)[0].mark.id },
  });
});

it('leaves the dose due and shows an error when the mark cannot be saved', async () => {
  await addSchedule(services);
  const { user } = await renderScreen(DueTodayScreen, { services });
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('Disk full'));

  await user.press(getCheckbox());

  expect(await screen.findByText(/This couldn’t be saved/)).toBeOnTheScreen();
  expect(getCheckbox()).not.toBeChecked();
});

it('shows an error instead of an empty list when the record cannot be read', async () => {
  await addSchedule(services);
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
  expect(screen.queryByText('No reminders today')).not.toBeOnTheScreen();
});

it('warns that doses marked on other phones may be missing while offline', async () => {
  const device = await launchSyncedDevice();
  await addSchedule(device);
  device.adapters.network.emit(false);

  await renderScreen(DueTodayScreen, { services: device });

  expect(await screen.findByText('Couldn’t check your other phones')).toBeOnTheScreen();
});
