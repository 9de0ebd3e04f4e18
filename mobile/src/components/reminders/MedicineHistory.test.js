import { screen } from '@testing-library/react-native';

import { MedicineHistory } from './MedicineHistory';
import { addDose, addScheduledMedicine } from '../../../test/factories/careLog';
import { buildDosage, listValues } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;
let medicine;

const renderHistory = () =>
  renderScreen(() => <MedicineHistory medicine={medicine} />, { services });

function addMark(date, status) {
  const [scheduleId] = services.record.store.getState().entries.schedule.keys();
  const occurrence = { scheduleId, doseId: '08:00', time: '08:00' };
  return addDose(services, medicine, `${date}T08:04`, { status, occurrence });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-04T07:00'), advanceTimers: true });
  services = await launchSignedInServices();
  medicine = await addScheduledMedicine(services, buildDosage());
  await addMark('2027-01-01', 'taken');
  await addMark('2027-01-02', 'skipped');
});

afterEach(() => jest.useRealTimers());

it('leaves the doses that are still open out of the total', async () => {
  await renderHistory();

  expect(await screen.findByText('1 of 3 taken')).toBeOnTheScreen();
});

it('names the days without a taken dose', async () => {
  await renderHistory();

  expect(await screen.findByText('Skipped on the 2nd · not recorded on the 3rd')).toBeOnTheScreen();
});

it('opens the doses of a day', async () => {
  const { user, getCurrentRoute } = await renderHistory();

  await pressButtons(user, '3 January, 0 of 1 taken, 1 not recorded');

  expect(getCurrentRoute()).toEqual({
    name: 'MedicineDay',
    params: { medicineId: medicine.id, date: '2027-01-03' },
  });
});

it('does not go back beyond the first month', async () => {
  await renderHistory();

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('loads an old month when it is shown', async () => {
  jest.setSystemTime(new Date('2027-03-31T12:00'));
  services = await restartServices(services);
  const { user } = await renderHistory();
  await screen.findByText('0 of 30 taken');
  expect(listValues(services, 'intake')).toEqual([]);

  await pressButtons(user, 'Previous month', 'Previous month');

  expect(await screen.findByText('1 of 31 taken')).toBeOnTheScreen();
});
