import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { ScheduleEditorScreen } from './ScheduleEditorScreen';
import {
  addEntry,
  buildDosage,
  editEntry,
  getEntry,
  listValues,
} from '../../../../test/factories/record';
import { NOTIFICATION_PERMISSIONS } from '../../../../test/fakes/notifications';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { pressButtons } from '../../../../test/recordScreens';
import { PREVIOUS_ROUTE, renderScreen } from '../../../../test/renderScreen';

let services;
let medicine;

const renderEditor = (params) =>
  renderScreen(ScheduleEditorScreen, { services, name: 'ScheduleEditor', params });
const addSchedule = (fields) =>
  addEntry(services, 'schedule', { medicineId: medicine.id, dosage: buildDosage(fields) });
const fillField = (user, label, text) => user.paste(screen.getByLabelText(label), text);

async function chooseOptions(user, ...names) {
  for (const name of names) await user.press(screen.getByRole('radio', { name }));
}

async function finishEditor({ user, getCurrentRoute }, ...buttonNames) {
  await pressButtons(user, ...buttonNames);
  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41'), advanceTimers: true });
  services = await launchSignedInServices();
  medicine = await addEntry(services, 'medicine');
});

afterEach(() => jest.useRealTimers());

describe('a new schedule', () => {
  it('states a course before it is saved', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });

    await fillField(user, 'Amount at 08:00', '5 ml');
    await chooseOptions(user, '3', '7 days');

    expect(screen.getByText('5 ml three times a day for 7 days')).toBeOnTheScreen();
  });

  it('begins a course in the evening with the evening dose', async () => {
    jest.setSystemTime(new Date('2027-01-12T18:30'));
    const { user } = await renderEditor({ medicineId: medicine.id });

    await chooseOptions(user, '7 days', '3');

    expect(
      screen.getByText(/21 doses. The last is on Tuesday, 19 January at 14:00/),
    ).toBeOnTheScreen();
  });

  it('begins a course with the chosen dose', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });

    await chooseOptions(user, '3', '7 days', '14:00');

    expect(screen.getByText(/The first dose is today at 14:00. 21 doses/)).toBeOnTheScreen();
  });

  it('closes the keyboard when a weekday is chosen, so that the sentence fits', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const { user } = await renderEditor({ medicineId: medicine.id, frequency: 'weekly' });

    await chooseOptions(user, 'Friday');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('has a sentence that is too long for the footer confirmed', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });
    await chooseOptions(user, '3');
    for (const time of ['08:00', '14:00', '20:00']) {
      await fillField(user, `Amount at ${time}`, time.repeat(20));
    }

    await pressButtons(user, 'Save');

    expect(await screen.findByText('Is this right?')).toBeOnTheScreen();
  });

  it('creates its medicine', async () => {
    const editor = await renderEditor();

    await fillField(editor.user, 'Name', 'Amoxicillin');
    await finishEditor(editor, 'Save');

    const [{ medicineId }] = listValues(services, 'schedule');
    expect(getEntry(services, { kind: 'medicine', id: medicineId }).value.name).toBe('Amoxicillin');
  });

  it('uses a suggested medicine of the record', async () => {
    const editor = await renderEditor();

    await chooseOptions(editor.user, 'Cetirizine 10 mg');
    await finishEditor(editor, 'Save');

    expect(listValues(services, 'schedule')).toMatchObject([{ medicineId: medicine.id }]);
  });

  it('requires the name of a medicine', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Save');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('requires the day of a weekly medicine', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });

    await chooseOptions(user, 'Weekly');
    await pressButtons(user, 'Save');

    expect(await screen.findByText('Please choose a day.')).toBeOnTheScreen();
  });

  it('saves after a failed attempt with another frequency', async () => {
    const editor = await renderEditor({ medicineId: medicine.id });
    await chooseOptions(editor.user, 'As needed');
    await pressButtons(editor.user, 'Save');

    await chooseOptions(editor.user, 'Daily');
    await finishEditor(editor, 'Save');

    expect(listValues(services, 'schedule')).toHaveLength(1);
  });

  it('names the step that lacks an amount', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id, frequency: 'steps' });
    await fillField(user, 'Step 1: amount at 08:00', '40 mg');
    await fillField(user, 'Step 1: number of days', '3');

    await pressButtons(user, 'Save');

    expect(await screen.findByText('Step 2: Please enter the amount.')).toBeOnTheScreen();
  });

  it('rejects a last day before the first', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });

    await chooseOptions(user, 'Until …');
    await fillField(user, 'Picker', '2026-12-31');
    await pressButtons(user, 'Done');

    expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
  });

  it('requests the notification permission', async () => {
    const { notifications } = services.adapters;
    notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;

    await finishEditor(await renderEditor({ medicineId: medicine.id }), 'Save');

    await waitFor(() => expect(notifications.permission.granted).toBe(true));
  });

  it('opens the exact-alarm setting on Android', async () => {
    services.adapters.notifications.needsExactAlarmPermission = true;
    const { user } = await renderEditor({ medicineId: medicine.id });

    await pressButtons(user, 'Save', 'Open settings');

    await waitFor(() =>
      expect(services.adapters.systemSettings.openExactAlarmSettings).toHaveBeenCalled(),
    );
  });

  it('restores its input after a kill', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });
    await fillField(user, 'Amount at 08:00', '5 ml');
    screen.unmount();
    await services.recordDrafts.load();

    await renderEditor({ medicineId: medicine.id });

    expect(screen.getByLabelText('Amount at 08:00')).toHaveDisplayValue('5 ml');
  });

  it('asks before its input is lost', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id });
    await fillField(user, 'Amount at 08:00', '5 ml');

    await pressButtons(user, 'Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

describe('a medicine with a running schedule', () => {
  let schedule;

  beforeEach(async () => {
    schedule = await addSchedule({ amount: '5 ml', times: ['07:30'] });
  });

  it('opens that schedule in place of a second one', async () => {
    await renderEditor({ medicineId: medicine.id });

    expect(screen.getByLabelText('Amount at 07:30')).toHaveDisplayValue('5 ml');
  });

  it('lists what an edit means for today', async () => {
    const { user } = await renderEditor({ entryId: schedule.id });

    await pickDateOrTime(user, 'Change 07:30', '22:00');

    expect(screen.getByText(/Today too: 5 ml at 22:00\./)).toBeOnTheScreen();
  });

  it('saves nothing while the question about a second dosage is open', async () => {
    const { user } = await renderEditor({ medicineId: medicine.id, isAdditional: true });

    await pressButtons(user, 'Save');

    await screen.findByText('This medicine already has a dosage');
    expect(listValues(services, 'schedule')).toHaveLength(1);
  });

  it('stops the first dosage when the second replaces it', async () => {
    const editor = await renderEditor({ medicineId: medicine.id, isAdditional: true });

    await finishEditor(editor, 'Save', /^Replace it/);

    expect(getEntry(services, schedule).value.dosage.stoppedOn).toBe('2027-01-12');
  });

  it('stops it after a confirmation', async () => {
    const editor = await renderEditor({ entryId: schedule.id });

    await finishEditor(editor, 'Stop taking', 'Stop medicine');

    expect(getEntry(services, schedule).value.dosage.stoppedOn).toBe('2027-01-12');
  });

  it('deletes it after a confirmation', async () => {
    const editor = await renderEditor({ entryId: schedule.id });

    await finishEditor(editor, 'Delete dosage', 'Delete');

    expect(listValues(services, 'schedule')).toEqual([]);
  });

  it('shows the chosen time after a conflict is resolved', async () => {
    await editEntry(services, schedule, { dosage: buildDosage({ times: ['09:00'] }) });
    jest.advanceTimersByTime(1000);
    await editEntry(services, schedule, { dosage: buildDosage({ times: ['10:00'] }) });
    const { user } = await renderEditor({ entryId: schedule.id });
    await pressButtons(user, 'Compare and choose');

    await chooseOptions(user, /09:00/);
    await pressButtons(user, 'Keep my choice');

    expect(await screen.findByRole('button', { name: 'Change 09:00' })).toBeOnTheScreen();
  });
});

it('resumes a stopped schedule', async () => {
  const schedule = await addSchedule({ stoppedOn: '2027-01-05' });

  await finishEditor(await renderEditor({ entryId: schedule.id }), 'Resume');

  expect(getEntry(services, schedule).value.dosage.stoppedOn).toBeNull();
});

it('counts a changed interval from the last dose', async () => {
  const recurrence = { type: 'interval', count: 14, unit: 'day' };
  const schedule = await addSchedule({ recurrence, startDate: '2026-11-02' });
  const { user } = await renderEditor({ entryId: schedule.id });

  await fillField(user, 'Every how many days', '10');

  expect(screen.getByText(/The next dose is on Thursday, 21 January/)).toBeOnTheScreen();
});
