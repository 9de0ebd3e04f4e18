import { screen, waitFor } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import {
  addEntry,
  buildAuthor,
  buildPlanItem,
  buildRevision,
  getEntry,
  mergeVersions,
} from '../../../test/factories/record';
import {
  addMedicationReminder,
  addReminder,
  buildPlanItemReminder,
  buildVaccinationReminder,
  listTodaysAgenda,
} from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { PlanReminderScreen } from '../../screens/reminders/PlanReminderScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';

const CONFLICT_TITLE = /Changed on two phones/;

let services;

const buildTimes = (...times) => times.map((time, id) => ({ id, time }));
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

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
});

afterEach(() => jest.useRealTimers());

describe('a disputed amount', () => {
  beforeEach(async () => {
    await addDispute(await addMedicationReminder(services), { dose: '5 ml' }, { dose: '2.5 ml' });
  });

  it('shows both values on Home', async () => {
    await renderHome();

    expect(screen.getByText(/5 ml or 2.5 ml/)).toHaveTextContent(CONFLICT_TITLE);
  });

  it('shows both values in the row of the reminder', async () => {
    await renderScreen(RemindersScreen, { services });

    expect(screen.getByText(/5 ml · daily 08:00\sor 2.5 ml · daily 08:00/)).toBeOnTheScreen();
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
      expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken', dose: '2.5 ml' }]),
    );
  });

  it('leads from the sheet to the conflict', async () => {
    const { user } = await renderHome();

    await pressButtons(user, /Cetirizine/, 'Compare and choose');

    expect(await screen.findByText('2.5 ml')).toBeOnTheScreen();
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
    ['time', { weekdays: [1, 2] }, { times: buildTimes('08:00', '20:00') }],
    ['weekday', { weekdays: [1] }, { weekdays: [2] }],
    ['later end', { endDate: '2027-01-11' }, { endDate: '2027-01-20' }],
  ])('is listed for another %s', async (_name, currentFields, otherFields) => {
    await addDispute(await addMedicationReminder(services), currentFields, otherFields);

    await renderHome();

    expect(screen.getByText(/no dose or 1 tablet/)).toHaveTextContent(CONFLICT_TITLE);
  });

  it('is one row if only its time differs', async () => {
    const reminder = await addMedicationReminder(services);
    await addDispute(reminder, { times: buildTimes('09:00') }, { times: buildTimes('07:00') });

    await renderHome();

    expect(screen.getByText(/1 tablet at 09:00 or 1 tablet at 07:00 · due/)).toBeOnTheScreen();
  });

  it('has a notification', async () => {
    const reminder = await addMedicationReminder(services);

    await addDispute(reminder, { times: buildTimes('09:00') }, { times: buildTimes('07:00') });

    await waitFor(() => expect(listTriggers()).toMatchObject([{ hour: 7 }, { hour: 9 }]));
  });

  it('is a possible duplicate once the dose that it would replace is taken', async () => {
    const reminder = await addMedicationReminder(services);
    await addDispute(reminder, { dose: '5 ml' }, { times: [{ id: 1, time: '09:00' }] });

    await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');

    expect(listTodaysAgenda(services)[1]).toMatchObject({ isPossibleDuplicate: true });
  });
});

it('leaves a dose on which both options agree undisputed', async () => {
  const reminder = await addMedicationReminder(services);

  await addDispute(reminder, { endDate: '2027-02-01' }, { endDate: '2027-03-01' });

  expect(listTodaysAgenda(services)).toMatchObject([{ isDisputed: false }]);
});

it('shows both strengths of a disputed medicine', async () => {
  const { value } = await addMedicationReminder(services);
  const medicine = getEntry(services, { kind: 'medicine', id: value.refId });
  await addDispute(medicine, { strength: '5 mg' }, { strength: '20 mg' });

  await renderHome();

  expect(
    screen.getByRole('button', { name: /Cetirizine 5 mg or Cetirizine 20 mg/ }),
  ).toHaveTextContent(CONFLICT_TITLE);
});

it('names the differing medicine and person in the conflict of a reminder', async () => {
  const child = await addEntry(services, 'person');
  const medicine = await addEntry(services, 'medicine', { name: 'Ibuprofen', personId: child.id });
  const reminder = await addMedicationReminder(services);
  await addDispute(reminder, { dose: '5 ml' }, { personId: child.id, refId: medicine.id });
  const { user } = await renderHome();

  await pressButtons(user, /Cetirizine/, 'Compare and choose');

  expect(await screen.findByText(/: Mila\sMedicine: Ibuprofen 10 mg/)).toBeOnTheScreen();
});

describe('a disputed plan', () => {
  let item;
  let plan;
  let reminder;

  beforeEach(async () => {
    item = buildPlanItem({ medicineId: (await addEntry(services, 'medicine')).id });
    plan = await addEntry(services, 'plan', { items: [item] });
    reminder = await addReminder(services, buildPlanItemReminder({ planId: plan.id, item }));
  });

  it('shows both amounts on the screen of its reminder', async () => {
    await addDispute(
      plan,
      { items: [{ ...item, dose: '5 ml' }] },
      { items: [{ ...item, dose: '2.5 ml' }] },
    );

    await renderScreen(PlanReminderScreen, { services, params: { reminderId: reminder.id } });

    expect(screen.getByText('5 ml or 2.5 ml')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Compare and choose' })).toBeOnTheScreen();
  });

  it('lists a dose that needs the other answer to both the item and the last day', async () => {
    await addDispute(
      plan,
      { items: [{ ...item, dose: '5 ml' }], validTo: '2027-01-11' },
      { items: [{ ...item, times: buildTimes('08:00', '20:00') }], validTo: '2027-01-20' },
    );

    expect(listTodaysAgenda(services)).toMatchObject([
      { time: '08:00', isDisputed: true },
      { time: '20:00', isDisputed: true },
    ]);
  });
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
