import { act, fireEvent, screen } from '@testing-library/react-native';

import { addEntry, editEntry } from '../../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { openRecord, pressButtons } from '../../../../test/recordScreens';
import { FieldFrame } from '../../../components/form/FieldFrame';

jest.mock('../../../components/form/FieldFrame', () => {
  const actualModule = jest.requireActual('../../../components/form/FieldFrame');
  return { ...actualModule, FieldFrame: jest.fn(actualModule.FieldFrame) };
});

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const listMedicines = () => [...services.record.store.getState().entries.medicine.values()];
const openNewEditor = (sectionName) => openRecord(services, /Erika/, 'Add entry', sectionName);

async function typeNewMedicine() {
  const user = await openNewEditor('Medicine');
  await user.paste(screen.getByLabelText('Name'), ' Ibuprofen ');
  return user;
}

async function restartAndOpenRecord(...buttonNames) {
  screen.unmount();
  return openRecord(await restartServices(services), ...buttonNames);
}

it('renders no other field while the user types in one', async () => {
  const user = await openNewEditor('Medicine');
  const input = screen.getByLabelText('Strength (optional)');
  // The first change validates the form, which marks the empty required fields once.
  await user.type(input, '2');
  FieldFrame.mockClear();

  await user.type(input, '00 mg');

  expect(new Set(FieldFrame.mock.calls.map(([{ label }]) => label))).toEqual(
    new Set(['Strength (optional)']),
  );
});

it('opens a new entry after saving it', async () => {
  const user = await typeNewMedicine();

  await pressButtons(user, 'Save');

  expect(await screen.findByRole('heading', { name: 'Ibuprofen' })).toBeOnTheScreen();
});

it('stores trimmed text, and null for an empty field', async () => {
  const user = await typeNewMedicine();

  await pressButtons(user, 'Save');
  await screen.findByRole('heading', { name: 'Ibuprofen' });

  expect(listMedicines()).toMatchObject([{ value: { name: 'Ibuprofen', strength: null } }]);
});

it('creates one entry when Save is pressed twice', async () => {
  await typeNewMedicine();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByRole('heading', { name: 'Ibuprofen' });

  expect(listMedicines()).toMatchObject([{ isConflicted: false }]);
});

it('names the limit of a text that is too long', async () => {
  const user = await typeNewMedicine();

  await user.paste(screen.getByLabelText('Notes (optional)'), 'x'.repeat(1001));

  expect(screen.getByText('Please use at most 1000 characters.')).toBeOnTheScreen();
});

it('refuses a due date on the day of the vaccination', async () => {
  const user = await openNewEditor('Vaccination');
  await pickDateOrTime(user, /^Date/, '2020-03-02');

  await pickDateOrTime(user, /^Next due/, '2020-03-02');

  expect(screen.getByText('Please choose a day after the vaccination.')).toBeOnTheScreen();
});

it('asks for the title and a file of a letter', async () => {
  const user = await openNewEditor('Doctor’s letter');

  await pressButtons(user, 'Save');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Please add a photo or a PDF.')).toBeOnTheScreen();
});

it('suggests a vaccine that contains the typed text', async () => {
  const user = await openNewEditor('Vaccination');
  await user.paste(screen.getByLabelText('Vaccine'), 'mumps');

  await pressButtons(user, /MMR/);

  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Measles, mumps, rubella (MMR)');
});

it('suggests a due date relative to the vaccination', async () => {
  const user = await openNewEditor('Vaccination');
  await pickDateOrTime(user, /^Date/, '2020-03-02');

  await pressButtons(user, 'After 10 years');

  expect(screen.getByText('2 March 2030')).toBeOnTheScreen();
});

it('shows a failed save and keeps the input', async () => {
  const user = await typeNewMedicine();
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('disk full'));

  await pressButtons(user, 'Save');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofen');
});

it('restores the draft after a kill', async () => {
  await typeNewMedicine();

  await restartAndOpenRecord('Continue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofen');
});

it('empties the form when the restored draft is discarded', async () => {
  await typeNewMedicine();

  await restartAndOpenRecord('Continue', 'Discard draft', 'Discard');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('deletes the draft when the user leaves and discards the changes', async () => {
  const user = await typeNewMedicine();

  await pressButtons(user, 'Close', 'Discard');

  expect(await screen.findByRole('button', { name: 'Add entry' })).toBeOnTheScreen();
  expect(await services.storage.listRowIds('recordDrafts')).toEqual([]);
});

it('asks to choose when the entry changed while its editor was open', async () => {
  const medicine = await addEntry(services, 'medicine');
  const user = await openRecord(services, /Erika/, /Medicines/, /Cetirizine/, 'Edit');
  await act(() => editEntry(services, medicine, { strength: '5 mg' }));

  await user.paste(screen.getByLabelText('Strength (optional)'), '20 mg');
  await pressButtons(user, 'Save');

  expect(await screen.findByText('Changed on two phones')).toBeOnTheScreen();
});
