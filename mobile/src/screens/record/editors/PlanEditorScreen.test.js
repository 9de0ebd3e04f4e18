import { screen, within } from '@testing-library/react-native';

import { addEntry, buildPlanItem, getEntry } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { openRecord, pressButtons } from '../../../../test/recordScreens';

let services;
let medicine;

beforeEach(async () => {
  services = await launchSignedInServices();
  medicine = await addEntry(services, 'medicine');
});

const openNewPlan = (...buttonNames) =>
  openRecord(services, /Erika/, 'Add entry', 'Medication plan', ...buttonNames);
const openExistingPlan = () =>
  openRecord(services, /Erika/, /Medication plans/, /Cetirizine/, 'Edit');

async function savePlan(user) {
  await pressButtons(user, 'Save');
  await screen.findByRole('button', { name: 'Delete medication plan' });
}

it('refuses a plan without a medicine', async () => {
  await openNewPlan('Save');

  expect(await screen.findByText('Please add at least one medicine.')).toBeOnTheScreen();
});

it('asks for the dose at the item that lacks it', async () => {
  await openNewPlan('Add medicine', /Cetirizine/, 'Save');

  const item = within(screen.getByLabelText('Cetirizine'));
  expect(await item.findByText('Please fill this in.')).toBeOnTheScreen();
});

it('saves after an invalid item is removed', async () => {
  const items = [buildPlanItem({ medicineId: medicine.id })];
  const plan = await addEntry(services, 'plan', { items });
  const user = await openExistingPlan();
  await pressButtons(user, 'Add medicine', /Cetirizine/, 'Save');

  await user.press(screen.getAllByRole('button', { name: 'Remove Cetirizine' })[1]);
  await savePlan(user);

  expect(getEntry(services, plan).value.items).toEqual(items);
});

it('refuses the same time twice', async () => {
  const user = await openNewPlan('Add medicine', /Cetirizine/);
  await pickDateOrTime(user, 'Add time', '08:00');

  await pickDateOrTime(user, 'Add time', '08:00');

  expect(screen.getByText('Please use each time only once.')).toBeOnTheScreen();
});

it('refuses an end before the start', async () => {
  const user = await openNewPlan();

  await pickDateOrTime(user, /^Valid until/, '2020-01-01');

  expect(screen.getByText('The plan can’t end before it starts.')).toBeOnTheScreen();
});

it('adds a medicine of the record with a time', async () => {
  const user = await openNewPlan('Add medicine', /Cetirizine/);

  await user.paste(screen.getByLabelText('Dose'), '½ tablet');
  await pickDateOrTime(user, /Add.* time/, '20:00');
  await savePlan(user);

  expect(screen.getByText('20:00')).toBeOnTheScreen();
  expect(screen.getByText('½ tablet')).toBeOnTheScreen();
});

it('adds a new medicine to be taken as needed', async () => {
  const user = await openNewPlan('Add medicine', 'New medicine');

  await user.paste(screen.getByLabelText('Name'), 'Salbutamol');
  await pressButtons(user, 'Save');
  await user.paste(await screen.findByLabelText('Dose'), '1 puff');
  await savePlan(user);

  expect(screen.getByText('Salbutamol')).toBeOnTheScreen();
  expect(screen.getByText('As needed')).toBeOnTheScreen();
});

it('keeps the ids of an item and of a changed time', async () => {
  const item = buildPlanItem({ medicineId: medicine.id, times: ['16:00'] });
  const plan = await addEntry(services, 'plan', { items: [item] });
  const user = await openExistingPlan();

  await pickDateOrTime(user, /Change.*16:00/, '17:50');
  await savePlan(user);

  expect(getEntry(services, plan).value.items).toEqual([
    { ...item, times: [{ id: item.times[0].id, time: '17:50' }] },
  ]);
});

it('keeps the following item when one is removed', async () => {
  const items = ['1 tablet', '2 tablets'].map((dose) =>
    buildPlanItem({ medicineId: medicine.id, dose }),
  );
  const plan = await addEntry(services, 'plan', { items });
  const user = await openExistingPlan();

  await user.press(screen.getAllByRole('button', { name: 'Remove Cetirizine' })[0]);
  await savePlan(user);

  expect(getEntry(services, plan).value.items).toEqual([items[1]]);
});
