import { act, screen, waitFor } from '@testing-library/react-native';

import { ContradictionNotices } from './ContradictionNotices';
import { addEntry, buildDosage, editEntry, getEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;
let reminder;
let planItem;
let user;

async function keepOption(name) {
  await user.press(screen.getByRole('radio', { name }));
  await pressButtons(user, 'Keep my choice');
  await waitFor(() =>
    expect(screen.queryByText('Two dosages for one medicine')).not.toBeOnTheScreen(),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41'), advanceTimers: true });
  services = await launchSignedInServices();
  const { id: medicineId } = await addEntry(services, 'medicine');
  const { id: planId } = await addEntry(services, 'plan');
  const addSchedule = (amount, fields) =>
    addEntry(services, 'schedule', { medicineId, dosage: buildDosage({ amount }), ...fields });
  reminder = await addSchedule('5 ml');
  planItem = await addSchedule('2.5 ml', { planId, isNotifying: false });
  ({ user } = await renderScreen(ContradictionNotices, { services }));
  await pressButtons(user, 'Compare and choose');
});

afterEach(() => jest.useRealTimers());

it('preselects no dosage', () => {
  expect(screen.getByRole('button', { name: 'Keep my choice' })).toBeDisabled();
});

it('stops the dosage that is not chosen', async () => {
  await keepOption(/^2.5 ml/);

  expect(getEntry(services, reminder).value.dosage.stoppedOn).toBe('2027-01-12');
});

it('continues the other dosage until the chosen one starts', async () => {
  const dosage = buildDosage({ amount: '2.5 ml', startDate: '2027-01-18' });
  await act(() => editEntry(services, planItem, { dosage }));

  await keepOption(/^2.5 ml/);

  expect(getEntry(services, reminder).value.dosage.periods).toMatchObject([
    { endDate: '2027-01-17' },
  ]);
});

it('keeps notifying when the silent dosage is chosen', async () => {
  await keepOption(/^2.5 ml/);

  expect(getEntry(services, planItem).value.isNotifying).toBe(true);
});

it('puts the chosen dosage into the plan', async () => {
  await keepOption(/^5 ml/);

  expect(getEntry(services, reminder).value.planId).toBe(planItem.value.planId);
});

it('stops neither dosage when both apply', async () => {
  await keepOption(/^Both apply/);

  const dosages = [reminder, planItem].map((entry) => getEntry(services, entry).value.dosage);
  expect(dosages).toMatchObject([{ stoppedOn: null }, { stoppedOn: null }]);
});
