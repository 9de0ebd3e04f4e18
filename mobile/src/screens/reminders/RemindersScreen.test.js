import { act, screen, waitFor } from '@testing-library/react-native';

import { addEntry, editEntry, getEntry } from '../../../test/factories/record';
import { addMedicationReminder, listTodaysAgenda } from '../../../test/factories/reminders';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { renderApp } from '../../../test/renderApp';
import { EMPTY_ENTRIES } from '../../domain/record/entries';

let services;
let notifications;
let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const listTriggers = () => notifications.requests.map(({ trigger }) => trigger);

async function openReminders() {
  user = await renderApp(services);
  await pressButton('All reminders');
}

async function openNewReminder(typeName) {
  await openReminders();
  await pressButton('Add reminder');
  await pressButton(typeName);
}

async function saveNewMedicationReminder() {
  await openNewReminder(/^Medication/);
  await pressButton('Medicine: Choose');
  await user.press(screen.getByRole('radio', { name: /Cetirizine/ }));
  await pressButton('Save');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
  ({ notifications } = services.adapters);
});

afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('cancels the notification of a reminder that is switched off', async () => {
    await addMedicationReminder(services);
    await openReminders();

    await user.press(screen.getByRole('switch', { name: /^Reminder for Cetirizine/ }));

    await waitFor(() => expect(listTriggers()).toEqual([]));
  });

  it('shows the log of an earlier day with its range', async () => {
    await addMedicationReminder(services);
    await services.reminders.markDose(listTodaysAgenda(services)[0], 'skipped');
    jest.setSystemTime(new Date('2027-01-15T09:00'));
    services = await restartServices(services);
    await openReminders();

    await user.press(screen.getByRole('radio', { name: 'Tuesday, 12 January' }));

    expect(await screen.findByText('Erika · skipped')).toBeOnTheScreen();
    expect(screen.getByText('The log covers the last 30 days.')).toBeOnTheScreen();
  });

  it('links to the settings while the permission is denied', async () => {
    notifications.permission = NOTIFICATION_PERMISSIONS.denied;
    await addMedicationReminder(services);
    await openReminders();

    await pressButton('Open settings');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(services.adapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('warns when the system refuses the notifications', async () => {
    jest.spyOn(notifications, 'replaceRequests').mockRejectedValue(new Error('Refused'));
    await addMedicationReminder(services);

    await openReminders();

    expect(await screen.findByText('Reminders may not arrive')).toBeOnTheScreen();
  });
});

describe('a medication reminder', () => {
  it('asks for the permission when the first one is saved', async () => {
    notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;
    await addEntry(services, 'medicine');

    await saveNewMedicationReminder();

    await waitFor(() => expect(notifications.permission.granted).toBe(true));
    expect(listTriggers()).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
  });

  it('leads to the exact-alarm setting on Android', async () => {
    notifications.needsExactAlarmPermission = true;
    await addEntry(services, 'medicine');
    await saveNewMedicationReminder();
    await screen.findByRole('button', { name: 'Not now' });

    await pressButton('Open settings');

    await waitFor(() =>
      expect(services.adapters.systemSettings.openExactAlarmSettings).toHaveBeenCalled(),
    );
  });

  it('is not saved when the user declines the overlap with another', async () => {
    await addMedicationReminder(services, { times: ['09:00'] });
    await saveNewMedicationReminder();

    await pressButton('Cancel');

    expect(screen.getByText(/The other reminder: daily 09:00/)).toBeOnTheScreen();
    expect(services.record.store.getState().entries.reminder.size).toBe(1);
  });

  it('asks for a person first while the record has none', async () => {
    await services.record.waitUntilLoaded();
    await openReminders();
    await act(async () => services.record.store.setState({ entries: EMPTY_ENTRIES }));

    await pressButton('Add reminder');
    await pressButton(/^Medication/);

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  it('requires a medicine', async () => {
    await openNewReminder(/^Medication/);

    await pressButton('Save');

    expect(await screen.findByText('Please choose a medicine.')).toBeOnTheScreen();
  });

  it('selects a medicine that is added from its editor', async () => {
    await openNewReminder(/^Medication/);
    await pressButton('Medicine: Add medicine');
    await user.paste(await screen.findByLabelText('Name'), 'Ibuprofen');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Medicine: Ibuprofen' })).toBeOnTheScreen();
  });

  it('shows the chosen version after a conflict is resolved', async () => {
    const reminder = await addMedicationReminder(services);
    await editEntry(services, reminder, { times: [{ id: 0, time: '09:00' }] });
    jest.advanceTimersByTime(1000);
    await editEntry(services, reminder, { times: [{ id: 0, time: '10:00' }] });
    await openReminders();
    await pressButton(/daily 10:00/);
    await pressButton('Compare and choose');

    await user.press(screen.getAllByRole('button', { name: 'Keep this version' })[1]);

    expect(await screen.findByRole('button', { name: 'Change 09:00' })).toBeOnTheScreen();
  });

  it('keeps the id of a time that is changed', async () => {
    const reminder = await addMedicationReminder(services, { times: ['08:00', '16:00'] });
    await openReminders();
    await pressButton(/daily 08:00, 16:00/);

    await pickDateOrTime(user, 'Change 08:00', '17:50');
    await pressButton('Save');

    await screen.findByText('Erika · daily 16:00, 17:50');
    expect(getEntry(services, reminder).value.times[1]).toEqual({ id: 0, time: '17:50' });
  });

  it('requires a time', async () => {
    await openNewReminder(/^Medication/);

    await pressButton('Remove 08:00');

    expect(screen.getByText('Please add at least one time.')).toBeOnTheScreen();
  });

  it('requires a weekday', async () => {
    await addMedicationReminder(services, { weekdays: [1] });
    await openReminders();
    await pressButton(/Mon 08:00/);

    await user.press(screen.getByRole('checkbox', { name: 'Monday' }));

    expect(screen.getByText('Please choose at least one day.')).toBeOnTheScreen();
  });

  it('refuses a last day before the first', async () => {
    await openNewReminder(/^Medication/);

    await pickDateOrTime(user, /^Last day/, '2026-12-31');

    expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
  });

  it('keeps a dose taken when its new time is added before the old one is removed', async () => {
    await addMedicationReminder(services);
    await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
    await openReminders();
    await pressButton(/daily 08:00/);

    await pickDateOrTime(user, 'Add time', '09:00');
    await pressButton('Remove 08:00');
    await pressButton('Save');

    await screen.findByText('Erika · daily 09:00');
    expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken' }]);
  });

  it('is deleted after a confirmation', async () => {
    await addMedicationReminder(services);
    await openReminders();
    await pressButton(/daily 08:00/);

    await pressButton('Delete reminder');
    await pressButton('Delete');

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('a vaccination reminder', () => {
  async function enterAppointment(time) {
    await openNewReminder(/^Vaccination appointment/);
    await user.paste(screen.getByLabelText('Vaccine'), 'TBE');
    await pickDateOrTime(user, /^Date/, '2027-01-12');
    await pickDateOrTime(user, /^Time/, time);
  }

  it('is listed with its time and lead time', async () => {
    await enterAppointment('15:30');

    await pressButton('Save');

    expect(await screen.findByText('Erika · today 15:30 · 1 h before')).toBeOnTheScreen();
  });

  it.each([
    ['07:00', /This appointment has already passed/],
    ['08:30', /The time for this reminder has already passed/],
  ])('at %s warns that no notification would come', async (time, expectedText) => {
    await enterAppointment(time);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
