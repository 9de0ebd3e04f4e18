import { screen, waitFor } from '@testing-library/react-native';

import { MedicationReminderEditorScreen } from './MedicationReminderEditorScreen';
import { addEntry, editEntry, getEntry } from '../../../test/factories/record';
import { addMedicationReminder, listTodaysAgenda } from '../../../test/factories/reminders';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;
let notifications;

const listTriggers = () => notifications.requests.map(({ trigger }) => trigger);
const renderEditor = (params) => renderScreen(MedicationReminderEditorScreen, { services, params });
const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());

async function saveNewReminder() {
  const { user } = await renderEditor();
  await pressButtons(user, 'Medicine: Choose');
  await user.press(screen.getByRole('radio', { name: /Cetirizine/ }));
  await pressButtons(user, 'Save');
  return user;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
  ({ notifications } = services.adapters);
  await services.record.waitUntilLoaded();
});

afterEach(() => jest.useRealTimers());

it('requests the notification permission on the first save', async () => {
  notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;
  await addEntry(services, 'medicine');

  await saveNewReminder();

  await waitFor(() => expect(notifications.permission.granted).toBe(true));
});

it('schedules a saved reminder once the permission is granted', async () => {
  notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;
  await addEntry(services, 'medicine');

  await saveNewReminder();

  await waitFor(() => expect(listTriggers()).toEqual([{ type: 'daily', hour: 8, minute: 0 }]));
});

it('opens the exact-alarm setting on Android', async () => {
  notifications.needsExactAlarmPermission = true;
  await addEntry(services, 'medicine');
  const user = await saveNewReminder();
  await screen.findByRole('button', { name: 'Not now' });

  await pressButtons(user, 'Open settings');

  await waitFor(() =>
    expect(services.adapters.systemSettings.openExactAlarmSettings).toHaveBeenCalled(),
  );
});

it('saves nothing when the user cancels the overlap confirmation', async () => {
  await addMedicationReminder(services, { times: ['09:00'] });
  const user = await saveNewReminder();

  await pressButtons(user, 'Cancel');

  expect(services.record.store.getState().entries.reminder.size).toBe(1);
});

it('shows the times of an overlapping reminder', async () => {
  const { value } = await addMedicationReminder(services, { times: ['09:00'] });

  await renderEditor({ personId: value.personId, medicineId: value.refId });

  expect(screen.getByText(/The other reminder: daily 09:00/)).toBeOnTheScreen();
});

it('requires a medicine', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, 'Save');

  expect(await screen.findByText('Please choose a medicine.')).toBeOnTheScreen();
});

it('shows the chosen time after a conflict is resolved', async () => {
  const reminder = await addMedicationReminder(services);
  await editEntry(services, reminder, { times: [{ id: 0, time: '09:00' }] });
  jest.advanceTimersByTime(1000);
  await editEntry(services, reminder, { times: [{ id: 0, time: '10:00' }] });
  const { user } = await renderEditor({ reminderId: reminder.id });
  await pressButtons(user, 'Compare and choose');

  await user.press(screen.getByRole('radio', { name: /09:00/ }));
  await pressButtons(user, 'Keep my choice');

  expect(await screen.findByRole('button', { name: 'Change 09:00' })).toBeOnTheScreen();
});

it('keeps the id of a time that is changed', async () => {
  const reminder = await addMedicationReminder(services, { times: ['08:00', '16:00'] });
  const { user } = await renderEditor({ reminderId: reminder.id });

  await pickDateOrTime(user, 'Change 08:00', '17:50');
  await pressButtons(user, 'Save');
  await waitUntilClosed();

  expect(getEntry(services, reminder).value.times[1]).toEqual({ id: 0, time: '17:50' });
});

it('requires a time', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, 'Remove 08:00');

  expect(screen.getByText('Please add at least one time.')).toBeOnTheScreen();
});

it('requires a weekday', async () => {
  const reminder = await addMedicationReminder(services, { weekdays: [1] });
  const { user } = await renderEditor({ reminderId: reminder.id });

  await user.press(screen.getByRole('checkbox', { name: 'Monday' }));

  expect(screen.getByText('Please choose at least one day.')).toBeOnTheScreen();
});

it('rejects a last day before the first', async () => {
  const { user } = await renderEditor();

  await pickDateOrTime(user, /^Last day/, '2026-12-31');

  expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

it('keeps a dose taken when its new time is added before the old one is removed', async () => {
  const reminder = await addMedicationReminder(services);
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
  const { user } = await renderEditor({ reminderId: reminder.id });

  await pickDateOrTime(user, 'Add time', '09:00');
  await pressButtons(user, 'Remove 08:00');
  await pressButtons(user, 'Save');
  await waitUntilClosed();

  expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken' }]);
});
