import { act, screen } from '@testing-library/react-native';

import { addEntry, editEntry } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { openRecord, pressButtons } from '../../../test/recordScreens';
import { EMPTY_ENTRIES } from '../../domain/record/entries';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('asks for the details of self on a phone without a contract', async () => {
  const user = await openRecord(services);
  act(() => services.record.store.setState({ entries: EMPTY_ENTRIES }));

  await pressButtons(user, 'Add your details');
  await user.paste(screen.getByLabelText('Name'), 'Deniz');
  await pickDateOrTime(user, /Date of birth/, '1992-09-21');
  await pressButtons(user, 'Save');

  expect(await screen.findByText('You · born 21 September 1992')).toBeOnTheScreen();
  expect((await services.record.getSnapshot()).versions).toMatchObject([{ entryId: 'self' }]);
});

it('returns to the list after a deletion', async () => {
  await addEntry(services, 'medicine');

  await openRecord(services, /Erika/, /Medicines/, /Cetirizine/, 'Delete medicine', 'Delete');

  expect(await screen.findByText('No medicines yet')).toBeOnTheScreen();
});

it('opens the choice of values from the conflict summary', async () => {
  const medicine = await addEntry(services, 'medicine');
  await editEntry(services, medicine, { strength: '5 mg' });
  await editEntry(services, medicine, { strength: '20 mg' });

  await openRecord(services, '1 entry changed on two phones');

  expect(screen.getByRole('radio', { name: /^20 mg/ })).toBeOnTheScreen();
});

it.each([
  ['Medicine', 'Strength (optional)'],
  ['Vaccination', 'Vaccine'],
  ['Doctor’s letter', 'Title'],
])('opens the editor for a new %s', async (sectionName, expectedLabel) => {
  await openRecord(services, /Erika/, 'Add entry', sectionName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('opens the editor of an existing entry from its list', async () => {
  await addEntry(services, 'medicine');

  await openRecord(services, /Erika/, /Medicines/, /Cetirizine/, 'Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cetirizine');
});

it('opens the editor of a family member', async () => {
  await addEntry(services, 'person');

  await openRecord(services, /Mila/, 'Edit');

  expect(screen.getByRole('button', { name: 'Delete family member' })).toBeOnTheScreen();
});

it('reopens the editor of a draft after a restart', async () => {
  const user = await openRecord(services, /Erika/, 'Add entry', 'Medicine');
  await user.paste(screen.getByLabelText('Name'), 'Ibuprofen');
  screen.unmount();

  await openRecord(await restartServices(services), 'Continue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofen');
});

describe('a new plan', () => {
  const addMedicineToPlan = () =>
    openRecord(services, /Erika/, 'Add entry', 'Medication plan', 'Save', 'Add medicine');

  it('gets a medicine of the record with a time', async () => {
    await addEntry(services, 'medicine');
    const user = await addMedicineToPlan();
    await user.press(screen.getByRole('radio', { name: 'Cetirizine 10 mg' }));

    await user.paste(screen.getByLabelText('Amount at 08:00'), '½ tablet');
    await pickDateOrTime(user, 'Change 08:00', '20:00');
    await pressButtons(user, 'Save');

    expect(await screen.findByText('½ tablet')).toBeOnTheScreen();
    expect(screen.getByText('20:00')).toBeOnTheScreen();
  });

  it('gets a new medicine to be taken as needed', async () => {
    const user = await addMedicineToPlan();

    await user.paste(screen.getByLabelText('Name'), 'Salbutamol');
    await user.press(screen.getByRole('radio', { name: 'As needed' }));
    await user.paste(screen.getByLabelText('Amount'), '1 puff');
    await pressButtons(user, 'Save');

    expect(await screen.findByText('1 puff')).toBeOnTheScreen();
    expect(screen.getByText('Salbutamol')).toBeOnTheScreen();
  });

  it('takes over the dosage of a medicine that is already being taken', async () => {
    const medicine = await addEntry(services, 'medicine');
    await addEntry(services, 'schedule', { medicineId: medicine.id });
    const user = await addMedicineToPlan();

    await pressButtons(user, /^Cetirizine/, 'Save');

    expect(await screen.findByText('1 tablet')).toBeOnTheScreen();
    expect(services.record.store.getState().entries.schedule.size).toBe(1);
  });
});
