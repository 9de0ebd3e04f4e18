import { screen, waitFor } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import { buildVersion, mergeVersions } from '../../../test/factories/record';
import { addSchedule, buildMark, listTodaysAgenda } from '../../../test/factories/reminders';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;
let schedule;

const getDose = () => listTodaysAgenda(services)[0];
const markDose = (status) => services.reminders.markDose(getDose(), status);
const renderHome = () => renderScreen(DueTodaySection, { services });

function markOnOtherPhone(fields, deviceName = 'Other phone') {
  const mark = {
    scheduleId: schedule.id,
    medicineId: schedule.value.medicineId,
    markedAt: new Date('2027-01-12T08:05').toISOString(),
    deviceId: 'other-device',
    ...fields,
  };
  return mergeVersions(services, [{ ...buildVersion('intake', buildMark(mark)), deviceName }]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
  schedule = await addSchedule(services);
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

  expect(screen.getByText('Erika · 08:00 · taken 08:04')).toBeOnTheScreen();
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

describe('a mark from another phone with the same name', () => {
  it('does not correct a skip', async () => {
    await markDose('skipped');
    await markOnOtherPhone({}, 'Test phone');

    await renderHome();

    expect(screen.getByText(/Marked as taken and as skipped/)).toBeOnTheScreen();
  });

  it('is not undone without a question', async () => {
    await markOnOtherPhone({}, 'Test phone');
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/, 'Undo');

    expect(
      await screen.findByText('Remove the mark from “Test phone (other phone)”?'),
    ).toBeOnTheScreen();
  });
});

it('undoes its own mark without a question after a renaming and a restart', async () => {
  await markDose('taken');
  await services.deviceName.saveName('Kitchen phone');
  services = await restartServices(services);
  const { user } = await renderHome();

  await pressButtons(user, /Cetirizine/, 'Undo');

  await waitFor(() => expect(getDose().mark).toBeNull());
});

it('takes the person of a marked dose from its medicine', async () => {
  await markOnOtherPhone({ personId: 'former-id' });
  await services.record.deleteEntries('schedule', [schedule.id]);

  await renderHome();

  expect(screen.getByText('Erika · 08:00 · taken 08:05')).toBeOnTheScreen();
});
