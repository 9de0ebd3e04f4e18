import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addEntry, editEntry } from '../../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { pressButtons } from '../../../../test/recordScreens';
import { PREVIOUS_ROUTE, renderScreen } from '../../../../test/renderScreen';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { SELF_PERSON_ID } from '../../../domain/record/entries';
import { RECORD_ROUTES } from '../routes';

jest.mock('../../../components/form/FieldFrame', () => {
  const actualModule = jest.requireActual('../../../components/form/FieldFrame');
  return { ...actualModule, FieldFrame: jest.fn(actualModule.FieldFrame) };
});

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const listMedicines = () => [...services.record.store.getState().entries.medicine.values()];

function renderEditor(name, params) {
  const { component } = RECORD_ROUTES.find((route) => route.name === name);
  return renderScreen(component, {
    services,
    name,
    params: { personId: SELF_PERSON_ID, ...params },
  });
}

async function typeNewMedicine() {
  const editor = await renderEditor('MedicineEditor');
  await editor.user.paste(screen.getByLabelText('Name'), ' Ibuprofen ');
  return editor;
}

async function restartMedicineEditor() {
  screen.unmount();
  services = await restartServices(services);
  return renderEditor('MedicineEditor');
}

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());

it('renders no other field while the user types in one', async () => {
  const { user } = await renderEditor('MedicineEditor');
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
  const { user, getCurrentRoute } = await typeNewMedicine();

  await pressButtons(user, 'Save');
  await waitUntilClosed();

  expect(getCurrentRoute()).toEqual({
    name: 'Entry',
    params: { kind: 'medicine', entryId: listMedicines()[0].id },
  });
});

it.each([
  ['trimmed text', { name: 'Ibuprofen' }],
  ['null for an empty field', { strength: null }],
])('stores %s', async (_description, expectedValue) => {
  const { user } = await typeNewMedicine();

  await pressButtons(user, 'Save');
  await waitUntilClosed();

  expect(listMedicines()).toMatchObject([{ value: expectedValue }]);
});

it('creates one entry when Save is pressed twice', async () => {
  await typeNewMedicine();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await waitUntilClosed();

  expect(listMedicines()).toMatchObject([{ isConflicted: false }]);
});

it('shows the limit of a text that is too long', async () => {
  const { user } = await typeNewMedicine();

  await user.paste(screen.getByLabelText('Notes (optional)'), 'x'.repeat(1001));

  expect(screen.getByText('Please use at most 1000 characters.')).toBeOnTheScreen();
});

it('rejects a due date on the day of the vaccination', async () => {
  const { user } = await renderEditor('VaccinationEditor');
  await pickDateOrTime(user, /^Date/, '2020-03-02');

  await pickDateOrTime(user, /^Next due/, '2020-03-02');

  expect(screen.getByText('Please choose a day after the vaccination.')).toBeOnTheScreen();
});

it.each([
  ['title', 'Please fill this in.'],
  ['file', 'Please add a photo or a PDF.'],
])('requires the %s of a letter', async (_fieldName, expectedMessage) => {
  const { user } = await renderEditor('DoctorLetterEditor');

  await pressButtons(user, 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('suggests a vaccine that contains the typed text', async () => {
  const { user } = await renderEditor('VaccinationEditor');
  await user.paste(screen.getByLabelText('Vaccine'), 'mumps');

  await pressButtons(user, /MMR/);

  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Measles, mumps, rubella (MMR)');
});

it('suggests a due date relative to the vaccination', async () => {
  const { user } = await renderEditor('VaccinationEditor');
  await pickDateOrTime(user, /^Date/, '2020-03-02');

  await pressButtons(user, 'After 10 years');

  expect(screen.getByText('2 March 2030')).toBeOnTheScreen();
});

it('shows a failed save and keeps the input', async () => {
  const { user } = await typeNewMedicine();
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('disk full'));

  await pressButtons(user, 'Save');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofen');
});

it('restores the draft after a restart', async () => {
  await typeNewMedicine();

  await restartMedicineEditor();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofen');
});

it('empties the form when the restored draft is discarded', async () => {
  await typeNewMedicine();
  const { user } = await restartMedicineEditor();

  await pressButtons(user, 'Discard draft', 'Discard');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('deletes the draft when the user leaves and discards the changes', async () => {
  const { user, getCurrentRoute } = await typeNewMedicine();

  await pressButtons(user, 'Close', 'Discard');

  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  expect(await services.storage.listRowIds('recordDrafts')).toEqual([]);
});

it('saves a conflict when the entry changed while its editor was open', async () => {
  const medicine = await addEntry(services, 'medicine');
  const { user } = await renderEditor('MedicineEditor', { entryId: medicine.id });
  await act(() => editEntry(services, medicine, { strength: '5 mg' }));

  await user.paste(screen.getByLabelText('Strength (optional)'), '20 mg');
  await pressButtons(user, 'Save');
  await waitUntilClosed();

  expect(listMedicines()).toMatchObject([{ isConflicted: true }]);
});
