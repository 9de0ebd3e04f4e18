import { screen, waitFor } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import { buildVersion, mergeVersions } from '../../../test/factories/record';
import { addMedicationReminder, listTodaysAgenda } from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;
let reminder;

const getDose = () => listTodaysAgenda(services)[0];
const markDose = (status) => services.reminders.markDose(getDose(), status);
const renderHome = () => renderScreen(DueTodaySection, { services });

function markOnOtherPhone(fields) {
  const mark = {
    reminderId: reminder.id,
    medicineId: reminder.value.refId,
    markedAt: new Date('2027-01-12T08:05').toISOString(),
    ...fields,
  };
  return mergeVersions(services, [buildVersion('doseLog', mark)]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
  reminder = await addMedicationReminder(services);
});

afterEach(() => jest.useRealTimers());

describe('a dose taken on two phones', () => {
  beforeEach(async () => {
    await markDose('taken');
    await markOnOtherPhone();
  });

  it('shows both times and phones with a warning in its row', async () => {
    await renderHome();

    expect(screen.getByText(/Test phone: taken 08:04\sOther phone: taken 08:05/)).toHaveTextContent(
      /May have been given twice/,
    );
  });

  it('shows both phones with a warning in its sheet', async () => {
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/);

    expect(screen.getByText(/^Ask whether it was/)).toBeOnTheScreen();
    expect(screen.getByText('Test phone · 1 tablet')).toBeOnTheScreen();
    expect(screen.getByText('Other phone · 1 tablet')).toBeOnTheScreen();
  });

  it('keeps the other mark when one is removed', async () => {
    const { user } = await renderHome();
    await pressButtons(user, /Cetirizine/);

    await user.press(screen.getAllByRole('button', { name: 'Remove this mark' })[0]);
    await pressButtons(user, 'Remove mark');

    await waitFor(() => expect(getDose().marks).toMatchObject([{ deviceName: 'Other phone' }]));
  });
});

it('warns of a dose that one phone took and another skipped', async () => {
  await markDose('skipped');
  await markOnOtherPhone();

  await renderHome();

  expect(screen.getByText(/Test phone: skipped 08:04\sOther phone: taken 08:05/)).toHaveTextContent(
    /Marked as taken and as skipped/,
  );
});

it('does not warn when a phone corrects its own skip', async () => {
  await markDose('skipped');
  await markDose('taken');

  await renderHome();

  expect(screen.getByText('Erika · taken 08:04')).toBeOnTheScreen();
});

describe('a single mark from another phone', () => {
  beforeEach(() => markOnOtherPhone());

  it('names that phone in the sheet', async () => {
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/);

    expect(screen.getByText('Other phone')).toBeOnTheScreen();
  });

  it('is not undone without a question', async () => {
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/, 'Undo');

    expect(await screen.findByText('Remove the mark from “Other phone”?')).toBeOnTheScreen();
    expect(getDose().status).toBe('taken');
  });
});

it('takes the person of a marked dose from its medicine', async () => {
  await markOnOtherPhone({ personId: 'former-id' });
  await services.reminders.deleteReminder(reminder.id);

  await renderHome();

  expect(screen.getByText('Erika · taken 08:05')).toBeOnTheScreen();
});
