import { act, screen, waitFor, within } from '@testing-library/react-native';

import { PlanEditorScreen } from './PlanEditorScreen';
import { addEntry, buildPlanItem, getEntry } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { pressButtons } from '../../../../test/recordScreens';
import { PREVIOUS_ROUTE, renderScreen } from '../../../../test/renderScreen';
import { SELF_PERSON_ID } from '../../../domain/record/entries';

let services;
let medicine;

beforeEach(async () => {
  services = await launchSignedInServices();
  medicine = await addEntry(services, 'medicine');
});

const renderEditor = (params) =>
  renderScreen(PlanEditorScreen, {
    services,
    name: 'PlanEditor',
    params: { personId: SELF_PERSON_ID, ...params },
  });

/** Sets the route parameter that `PlanMedicineScreen` returns. */
const selectMedicine = (navigation) =>
  act(async () => navigation.setParams({ chosenMedicineId: medicine.id }));

async function savePlan({ user, getCurrentRoute }) {
  await pressButtons(user, 'Save');
  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
}

it('rejects a plan without a medicine', async () => {
  const { user } = await renderEditor();

  await pressButtons(user, 'Save');

  expect(await screen.findByText('Please add at least one medicine.')).toBeOnTheScreen();
});

it('shows the error for a missing dose at its item', async () => {
  const { user, navigation } = await renderEditor();
  await selectMedicine(navigation);

  await pressButtons(user, 'Save');

  const item = within(screen.getByLabelText('Cetirizine'));
  expect(await item.findByText('Please fill this in.')).toBeOnTheScreen();
});

it('saves after an invalid item is removed', async () => {
  const items = [buildPlanItem({ medicineId: medicine.id })];
  const plan = await addEntry(services, 'plan', { items });
  const { user, navigation, getCurrentRoute } = await renderEditor({ entryId: plan.id });
  await selectMedicine(navigation);
  await pressButtons(user, 'Save');

  await user.press(screen.getAllByRole('button', { name: 'Remove Cetirizine' })[1]);
  await savePlan({ user, getCurrentRoute });

  expect(getEntry(services, plan).value.items).toEqual(items);
});

it('rejects the same time twice', async () => {
  const { user, navigation } = await renderEditor();
  await selectMedicine(navigation);
  await pickDateOrTime(user, 'Add time', '08:00');

  await pickDateOrTime(user, 'Add time', '08:00');

  expect(screen.getByText('Please use each time only once.')).toBeOnTheScreen();
});

it('rejects an end before the start', async () => {
  const { user } = await renderEditor();

  await pickDateOrTime(user, /^Valid until/, '2020-01-01');

  expect(screen.getByText('The plan can’t end before it starts.')).toBeOnTheScreen();
});

it('keeps the ids of an item and of a changed time', async () => {
  const item = buildPlanItem({ medicineId: medicine.id, times: ['16:00'] });
  const plan = await addEntry(services, 'plan', { items: [item] });
  const { user, getCurrentRoute } = await renderEditor({ entryId: plan.id });

  await pickDateOrTime(user, /Change.*16:00/, '17:50');
  await savePlan({ user, getCurrentRoute });

  expect(getEntry(services, plan).value.items).toEqual([
    { ...item, times: [{ id: item.times[0].id, time: '17:50' }] },
  ]);
});

it('keeps the following item when one is removed', async () => {
  const items = ['1 tablet', '2 tablets'].map((dose) =>
    buildPlanItem({ medicineId: medicine.id, dose }),
  );
  const plan = await addEntry(services, 'plan', { items });
  const { user, getCurrentRoute } = await renderEditor({ entryId: plan.id });

  await user.press(screen.getAllByRole('button', { name: 'Remove Cetirizine' })[0]);
  await savePlan({ user, getCurrentRoute });

  expect(getEntry(services, plan).value.items).toEqual([items[1]]);
});
