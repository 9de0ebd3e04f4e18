import { screen, waitFor } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import {
  addEntry,
  buildAuthor,
  buildDosage,
  buildRevision,
  getEntry,
  mergeVersions,
} from '../../../test/factories/record';
import {
  addSchedule,
  addReminder,
  buildVaccinationReminder,
  listTodaysAgenda,
  onWeekdays,
} from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { keepDosageHistory } from '../../domain/record/dosageHistory';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';

const CONFLICT_TITLE = /Changed on two phones/;

let services;

const renderHome = () => renderScreen(DueTodaySection, { services });
const listTriggers = () => services.adapters.notifications.requests.map(({ trigger }) => trigger);

/** Two phones change `entry` concurrently. `currentFields` are saved last, so they are in force. */
async function addDispute({ versions: [version] }, currentFields, otherFields) {
  const revisions = [
    buildRevision(version, currentFields, buildAuthor({ savedAt: '2027-01-12T07:00:00.000Z' })),
    buildRevision(version, otherFields, buildAuthor({ savedAt: '2027-01-12T06:00:00.000Z' })),
  ];
  await mergeVersions(services, revisions, [version.id]);
}

/** Like `addDispute`, with the arguments of `buildDosage` for a new schedule. */
async function addDosageDispute(...dosageFieldsList) {
  const schedule = await addSchedule(services);
  const values = dosageFieldsList.map((fields) =>
    keepDosageHistory(
      { ...schedule.value, dosage: buildDosage(fields) },
      schedule.value,
      '2027-01-12',
    ),
  );
  await addDispute(schedule, ...values);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
});

afterEach(() => jest.useRealTimers());

describe('a disputed amount', () => {
  beforeEach(async () => {
    await addDosageDispute({ amount: '5 ml' }, { amount: '2.5 ml' });
  });

  it('shows both values on Home', async () => {
    await renderHome();

    expect(screen.getByRole('button', { name: /5 ml or 2.5 ml/ })).toHaveTextContent(
      CONFLICT_TITLE,
    );
  });

  it('shows both values in the row of the reminder', async () => {
    await renderScreen(RemindersScreen, { services });

    expect(screen.getByText(/5 ml daily at 08:00.*\sor 2.5 ml daily at 08:00/)).toBeOnTheScreen();
  });

  it('is not recorded with one tap', async () => {
    const { user } = await renderHome();

    await user.press(screen.getByRole('checkbox'));

    expect(screen.getByRole('button', { name: 'Taken: 5 ml' })).toBeOnTheScreen();
    expect(listTodaysAgenda(services)).toMatchObject([{ status: 'due' }]);
  });

  it('is recorded as the option that the user chooses', async () => {
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/, 'Taken: 2.5 ml');

    await waitFor(() =>
      expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken', amount: '2.5 ml' }]),
    );
  });

  it('leads from the sheet to the conflict', async () => {
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/, 'Compare and choose');

    expect(await screen.findByRole('radio', { name: /^2.5 ml/ })).toBeOnTheScreen();
  });

  it('leads to the conflict from a later day', async () => {
    const { user } = await renderScreen(RemindersScreen, {
      services,
      params: { date: '2027-01-13' },
    });

    await pressButtons(user, /5 ml or 2.5 ml/);

    expect(screen.getByRole('button', { name: 'Compare and choose' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Taken/ })).toBeNull();
  });
});

describe('a dose that only the other option has', () => {
  it.each([
    ['time', onWeekdays(1, 2), { times: ['08:00', '20:00'] }],
    ['weekday', onWeekdays(1), onWeekdays(2)],
    ['later end', { endDate: '2027-01-11' }, { endDate: '2027-01-20' }],
  ])('is listed for another %s', async (_name, currentFields, otherFields) => {
    await addDosageDispute(currentFields, otherFields);

    await renderHome();

    expect(screen.getByRole('button', { name: /no dose or 1 tablet/ })).toHaveTextContent(
      CONFLICT_TITLE,
    );
  });

  it('is one row if only its time differs', async () => {
    await addDosageDispute({ times: ['09:00'] }, { times: ['07:00'] });

    await renderHome();

    expect(screen.getByText(/1 tablet at 09:00 or 1 tablet at 07:00/)).toBeOnTheScreen();
  });

  it('has a notification', async () => {
    services.preferences.store.setState({ isFollowUpEnabled: false });

    await addDosageDispute({ times: ['09:00'] }, { times: ['07:00'] });

    await waitFor(() => expect(listTriggers()).toMatchObject([{ hour: 7 }, { hour: 9 }]));
  });

  it('is a possible duplicate once the dose that it would replace is taken', async () => {
    await addDosageDispute({ amount: '5 ml' }, { times: ['14:00'] });

    await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');

    expect(listTodaysAgenda(services)[1]).toMatchObject({ isPossibleDuplicate: true });
  });
});

it('leaves a dose on which both options agree undisputed', async () => {
  await addDosageDispute({ endDate: '2027-02-01' }, { endDate: '2027-03-01' });

  expect(listTodaysAgenda(services)).toMatchObject([{ isDisputed: false }]);
});

it('shows both strengths of a disputed medicine', async () => {
  const { value } = await addSchedule(services);
  const medicine = getEntry(services, { kind: 'medicine', id: value.medicineId });
  await addDispute(medicine, { strength: '5 mg' }, { strength: '20 mg' });

  await renderHome();

  expect(
    screen.getByRole('button', { name: /Cetirizine 5 mg or Cetirizine 20 mg/ }),
  ).toHaveTextContent(CONFLICT_TITLE);
});

it('names the differing medicine and person in the conflict of a schedule', async () => {
  const child = await addEntry(services, 'person');
  const medicine = await addEntry(services, 'medicine', { name: 'Ibuprofen', personId: child.id });
  const schedule = await addSchedule(services);
  await addDispute(
    schedule,
    { dosage: buildDosage({ amount: '5 ml' }) },
    { personId: child.id, medicineId: medicine.id },
  );
  const { user } = await renderHome();

  await pressButtons(user, /Cetirizine/, 'Compare and choose');

  expect(await screen.findByText(/: Mila\sMedicine: Ibuprofen 10 mg/)).toBeOnTheScreen();
});

describe('a disputed appointment', () => {
  beforeEach(async () => {
    const reminder = await addReminder(services, buildVaccinationReminder());
    await addDispute(reminder, { date: '2027-01-13' }, { time: '16:00' });
  });

  it('shows both dates on the day of the other option', async () => {
    await renderHome();

    expect(screen.getByText(/tomorrow 15:30 · 1 h before\sor today 16:00/)).toHaveTextContent(
      CONFLICT_TITLE,
    );
  });

  it('has a notification for each date', async () => {
    await waitFor(() => expect(listTriggers()).toHaveLength(2));
  });
});
