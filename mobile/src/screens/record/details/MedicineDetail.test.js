import { screen, waitFor } from '@testing-library/react-native';

import { EntryScreen } from './EntryScreen';
import {
  addEntry,
  buildDosage,
  buildPeriod,
  editEntry,
  getEntry,
} from '../../../../test/factories/record';
import { onWeekdays } from '../../../../test/factories/reminders';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pressButtons } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';

let services;
let medicine;

const renderMedicine = () =>
  renderScreen(EntryScreen, { services, params: { kind: 'medicine', entryId: medicine.id } });
const addSchedule = (fields) =>
  addEntry(services, 'schedule', { medicineId: medicine.id, dosage: buildDosage(fields) });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41'), advanceTimers: true });
  services = await launchSignedInServices();
  medicine = await addEntry(services, 'medicine');
});

afterEach(() => jest.useRealTimers());

it('shows the day of a course', async () => {
  await addSchedule({ startDate: '2027-01-10', endDate: '2027-01-16' });

  await renderMedicine();

  expect(screen.getByText('Day 3 of 7 · until 16 January')).toBeOnTheScreen();
});

it('says when the medicine was last taken', async () => {
  await addSchedule();
  const takenAt = new Date('2027-01-12T08:04').toISOString();
  await addEntry(services, 'intake', { medicineId: medicine.id, takenAt });

  await renderMedicine();

  expect(screen.getByText('Last taken today at 08:04')).toBeOnTheScreen();
});

it('says since when the steps of an edited taper apply', async () => {
  const buildTaper = (amount) => ({
    periods: [
      buildPeriod({ startDate: '2027-01-08', endDate: '2027-01-10' }),
      buildPeriod({ startDate: '2027-01-11', amount }),
    ],
  });
  jest.setSystemTime(new Date('2027-01-08T09:00'));
  const schedule = await addSchedule(buildTaper('10 mg'));
  jest.setSystemTime(new Date('2027-01-12T09:00'));
  await editEntry(services, schedule, { dosage: buildDosage(buildTaper('15 mg')) });

  await renderMedicine();

  expect(screen.getByText(/^Changed on 12 January/)).toBeOnTheScreen();
});

it('silences a dosage without changing it', async () => {
  const schedule = await addSchedule();
  const { user } = await renderMedicine();

  await user.press(screen.getByRole('switch'));

  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  expect(getEntry(services, schedule).value).toEqual({ ...schedule.value, isNotifying: false });
});

it('stops a dosage', async () => {
  await addSchedule();
  const { user } = await renderMedicine();

  await pressButtons(user, 'Stop taking', 'Stop medicine');

  expect(await screen.findByText('Stopped today')).toBeOnTheScreen();
});

it('stops a medicine that has no dosage', async () => {
  const { user } = await renderMedicine();

  await pressButtons(user, 'Stop taking', 'Stop medicine');

  expect(await screen.findByText('Stopped on 12 January 2027')).toBeOnTheScreen();
});

it('resumes a medicine that has no dosage', async () => {
  await editEntry(services, medicine, { stoppedOn: '2027-01-05' });
  const { user } = await renderMedicine();

  await pressButtons(user, 'Resume');

  expect(await screen.findByRole('button', { name: 'Stop taking' })).toBeOnTheScreen();
});

it('opens a stopped dosage for a check before it is resumed', async () => {
  const schedule = await addSchedule({ stoppedOn: '2027-01-05' });
  const { user, getCurrentRoute } = await renderMedicine();

  await pressButtons(user, 'Resume');

  expect(getCurrentRoute()).toEqual({ name: 'ScheduleEditor', params: { entryId: schedule.id } });
});

it('resumes the dosages for weekdays and weekends together', async () => {
  await addSchedule(onWeekdays(1, 2, 3, 4, 5));
  await addSchedule({ ...onWeekdays(6, 0), amount: '½ tablet' });
  const { user } = await renderMedicine();

  await pressButtons(user, 'Stop taking', 'Stop medicine', 'Resume', 'Resume all');

  await waitFor(() => expect(screen.getAllByRole('switch')).toHaveLength(2));
});
