import { screen, waitFor } from '@testing-library/react-native';

import { PlanEditorScreen } from './PlanEditorScreen';
import { addEntry, getEntry } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { pressButtons } from '../../../../test/recordScreens';
import { PREVIOUS_ROUTE, renderScreen } from '../../../../test/renderScreen';

let services;
let schedule;
let editor;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41'), advanceTimers: true });
  services = await launchSignedInServices();
  const medicine = await addEntry(services, 'medicine');
  const plan = await addEntry(services, 'plan');
  schedule = await addEntry(services, 'schedule', { medicineId: medicine.id, planId: plan.id });
  editor = await renderScreen(PlanEditorScreen, {
    services,
    name: 'PlanEditor',
    params: { entryId: plan.id },
  });
});

afterEach(() => jest.useRealTimers());

it('rejects an end before the start', async () => {
  await pickDateOrTime(editor.user, /^Valid until/, '2020-01-01');

  expect(screen.getByText('The plan can’t end before it starts.')).toBeOnTheScreen();
});

it('shows what a new end means for a medicine', async () => {
  await pickDateOrTime(editor.user, /^Valid until/, '2027-01-20');

  expect(screen.getByText(/^1 tablet daily at 08:00 .* until 20 January$/)).toBeOnTheScreen();
});

it('ends its medicines with the plan', async () => {
  await pickDateOrTime(editor.user, /^Valid until/, '2027-01-20');

  await pressButtons(editor.user, 'Save');

  await waitFor(() => expect(editor.getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  expect(getEntry(services, schedule).value.dosage.periods).toMatchObject([
    { endDate: '2027-01-20' },
  ]);
});
