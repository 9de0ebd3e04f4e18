import { screen, waitFor } from '@testing-library/react-native';

import { RemindersScreen } from './RemindersScreen';
import { addEntry, editEntry, getEntry } from '../../../test/factories/record';
import {
  addSchedule,
  addReminder,
  buildVaccinationReminder,
  editDosage,
  listTodaysAgenda,
  onWeekdays,
} from '../../../test/factories/reminders';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;
let notifications;

const listTriggers = () => notifications.requests.map(({ trigger }) => trigger);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
  ({ notifications } = services.adapters);
});

afterEach(() => jest.useRealTimers());

it('lists the times of a medication reminder', async () => {
  await addSchedule(services, { times: ['16:00', '17:50'] });

  await renderScreen(RemindersScreen, { services });

  expect(screen.getByText('Erika · 1 tablet daily at 16:00 and 17:50 · no end')).toBeOnTheScreen();
});

it('lists the time and lead time of a vaccination reminder', async () => {
  await addReminder(services, buildVaccinationReminder());

  await renderScreen(RemindersScreen, { services });

  expect(screen.getByText('Erika · today 15:30 · 1 h before')).toBeOnTheScreen();
});

it('opens the editor of a reminder', async () => {
  const { id } = await addSchedule(services, onWeekdays(1));
  const { user, getCurrentRoute } = await renderScreen(RemindersScreen, { services });

  await pressButtons(user, /on Monday at 08:00/);

  expect(getCurrentRoute()).toEqual({
    name: 'ScheduleEditor',
    params: { entryId: id },
  });
});

it.each([
  [/^Medication/, 'ScheduleEditor'],
  [/^Vaccination appointment/, 'AppointmentEditor'],
  [/^Other appointment/, 'AppointmentEditor'],
])('opens the editor for a new reminder of type %s', async (typeName, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderScreen(RemindersScreen, { services });

  await pressButtons(user, 'Add reminder', typeName);

  await waitFor(() => expect(getCurrentRoute().name).toBe(expectedRouteName));
});

it('cancels the notification of a reminder that is switched off', async () => {
  await addSchedule(services);
  const { user } = await renderScreen(RemindersScreen, { services });
  await waitFor(() => expect(listTriggers()).not.toEqual([]));

  await user.press(screen.getByRole('switch', { name: /^Reminder for Cetirizine/ }));

  await waitFor(() => expect(listTriggers()).toEqual([]));
});

it('keeps listing the doses of a schedule that is silenced', async () => {
  await addSchedule(services);
  const { user } = await renderScreen(RemindersScreen, { services });

  await user.press(screen.getByRole('switch', { name: /^Reminder for Cetirizine/ }));

  await screen.findByRole('switch', { checked: false });
  expect(screen.getByText('due since 08:00')).toBeOnTheScreen();
});

describe('filtered by a person', () => {
  let personId;
  let view;

  beforeEach(async () => {
    await addSchedule(services);
    personId = (await addEntry(services, 'person')).id;
    const medicine = await addEntry(services, 'medicine', { personId, name: 'Budesonide' });
    await addSchedule(services, { personId, medicineId: medicine.id });
    view = await renderScreen(RemindersScreen, { services });
    await view.user.press(screen.getByRole('radio', { name: 'Mila' }));
  });

  it('lists only their doses and reminders', () => {
    expect(screen.getAllByText(/Budesonide/)).toHaveLength(2);
    expect(screen.queryByText(/Cetirizine/)).toBeNull();
  });

  it('adds a medicine for them', async () => {
    await pressButtons(view.user, 'Add reminder', /^Medication/);

    await waitFor(() =>
      expect(view.getCurrentRoute()).toEqual({ name: 'ScheduleEditor', params: { personId } }),
    );
  });
});

it('shows the log of an earlier day', async () => {
  await addSchedule(services);
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'skipped');
  jest.setSystemTime(new Date('2027-01-15T09:00'));
  services = await restartServices(services);
  const { user } = await renderScreen(RemindersScreen, { services });

  await user.press(screen.getByRole('radio', { name: 'Tuesday, 12 January' }));

  expect(await screen.findByText('Erika · 08:00 · skipped')).toBeOnTheScreen();
});

it('shows an earlier day with the strength and amount of that day', async () => {
  const schedule = await addSchedule(services);
  const medicine = getEntry(services, { kind: 'medicine', id: schedule.value.medicineId });
  await editEntry(services, medicine, { strength: '20 mg' });
  await editDosage(services, schedule, { amount: '½ tablet' });

  await renderScreen(RemindersScreen, { services, params: { date: '2027-01-11' } });

  expect(await screen.findByText('Cetirizine 10 mg · 1 tablet')).toBeOnTheScreen();
});

it('warns when the system rejects the notifications', async () => {
  jest.spyOn(notifications, 'replaceRequests').mockRejectedValue(new Error('Refused'));
  await addSchedule(services);

  await renderScreen(RemindersScreen, { services });

  expect(await screen.findByText('Reminders may not arrive')).toBeOnTheScreen();
});

describe('while the notification permission is denied', () => {
  beforeEach(async () => {
    notifications.permission = NOTIFICATION_PERMISSIONS.denied;
    await addSchedule(services);
  });

  it('shows a warning', async () => {
    await renderScreen(RemindersScreen, { services });

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const { user } = await renderScreen(RemindersScreen, { services });

    await pressButtons(user, 'Open settings');

    expect(services.adapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});
