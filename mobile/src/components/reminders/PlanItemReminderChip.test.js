import { screen, waitFor } from '@testing-library/react-native';

import { PlanItemReminderChip } from './PlanItemReminderChip';
import { addEntry, buildPlanItem } from '../../../test/factories/record';
import { addReminder, buildMedicationReminder } from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

let services;
let medicine;

const listTriggers = () => services.adapters.notifications.requests.map(({ trigger }) => trigger);
const queryPlanSwitch = () =>
  screen.queryByRole('switch', { name: 'Reminder for Cetirizine 10 mg' });

async function renderChip(times) {
  const item = buildPlanItem({ medicineId: medicine.id, times });
  const plan = await addEntry(services, 'plan', { items: [item] });
  const Chip = () => (
    <PlanItemReminderChip planId={plan.id} itemId={item.id} personId={plan.value.personId} />
  );
  return renderScreen(Chip, { services });
}

beforeEach(async () => {
  services = await launchSignedInServices();
  medicine = await addEntry(services, 'medicine');
});

it('creates the reminder of a plan item in one tap', async () => {
  const { user } = await renderChip(['07:00', '19:00']);

  await user.press(queryPlanSwitch());

  await waitFor(() => expect(queryPlanSwitch()).toBeChecked());
  expect(listTriggers()).toMatchObject([{ hour: 7 }, { hour: 19 }]);
});

it('warns before a plan item gives a medicine a second reminder', async () => {
  await addReminder(services, buildMedicationReminder({ refId: medicine.id }));
  const { user } = await renderChip(['07:00']);

  await user.press(queryPlanSwitch());

  expect(await screen.findByText('This medicine already has a reminder')).toBeOnTheScreen();
});

it('offers no reminder for a plan item that is taken as needed', async () => {
  await renderChip([]);

  expect(queryPlanSwitch()).not.toBeOnTheScreen();
});
