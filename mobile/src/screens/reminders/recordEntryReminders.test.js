import { screen, waitFor } from '@testing-library/react-native';

import { addEntry, buildPlanItem } from '../../../test/factories/record';
import { addReminder, buildMedicationReminder } from '../../../test/factories/reminders';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices } from '../../../test/launchServices';
import { openRecord } from '../../../test/recordScreens';

let services;
let medicine;

const listTriggers = () => services.adapters.notifications.requests.map(({ trigger }) => trigger);
const queryPlanSwitch = () =>
  screen.queryByRole('switch', { name: 'Reminder for Cetirizine 10 mg' });

async function openPlan(times) {
  await addEntry(services, 'plan', { items: [buildPlanItem({ medicineId: medicine.id, times })] });
  return openRecord(services, /^Erika/, /^Medication plans/, /Cetirizine/);
}

beforeEach(async () => {
  services = await launchSignedInServices();
  medicine = await addEntry(services, 'medicine');
});

it('creates the reminder of a plan item in one tap', async () => {
  const user = await openPlan(['07:00', '19:00']);

  await user.press(queryPlanSwitch());

  await waitFor(() => expect(queryPlanSwitch()).toBeChecked());
  expect(listTriggers()).toMatchObject([{ hour: 7 }, { hour: 19 }]);
});

it('warns before a plan item gives a medicine a second reminder', async () => {
  await addReminder(services, buildMedicationReminder({ refId: medicine.id }));
  const user = await openPlan(['07:00']);

  await user.press(queryPlanSwitch());

  expect(await screen.findByText('This medicine already has a reminder')).toBeOnTheScreen();
});

it('warns on the plan when notifications are denied for its reminder', async () => {
  services.adapters.notifications.permission = NOTIFICATION_PERMISSIONS.denied;
  const user = await openPlan(['07:00']);

  await user.press(queryPlanSwitch());

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it('offers no reminder for a plan item that is taken as needed', async () => {
  await openPlan([]);

  expect(queryPlanSwitch()).not.toBeOnTheScreen();
});

it('fills in a vaccination reminder from the next due date', async () => {
  await addEntry(services, 'vaccination', { nextDue: '2090-03-02' });

  await openRecord(services, /^Erika/, /Tetanus/, /^Add reminder/, 'Save');

  expect(await screen.findByText('Tetanus vaccination')).toBeOnTheScreen();
  expect(listTriggers()).toEqual([
    { type: 'date', timestamp: new Date('2090-03-02T08:00').getTime() },
  ]);
});
