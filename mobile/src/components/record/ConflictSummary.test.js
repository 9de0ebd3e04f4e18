import { act, screen, waitFor } from '@testing-library/react-native';

import { ConflictSummary } from './ConflictSummary';
import { buildMergedEntry } from '../../../test/factories/conflicts';
import {
  buildAuthor,
  buildDosage,
  buildRevision,
  getEntry,
  mergeVersions,
} from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { resolveDisputes } from '../../domain/record/reviseVersions';

const STRENGTHS = [{ strength: '5 mg' }, { strength: '20 mg' }];

let services;
let user;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41'), advanceTimers: true });
  services = await launchSignedInServices();
});
afterEach(() => jest.useRealTimers());

async function openConflicts(...entryList) {
  await mergeVersions(
    services,
    entryList.flatMap(({ versions }) => versions),
  );
  ({ user } = await renderScreen(ConflictSummary, { services }));
  await pressButtons(user, /changed on two phones/);
}

async function keepOptions(...names) {
  for (const name of names) await user.press(await screen.findByRole('radio', { name }));
  await pressButtons(user, 'Keep my choice');
}

const getOption = (name) => screen.getByRole('radio', { name });

const mergeSuccessor = (version, supersededVersions) =>
  act(() =>
    mergeVersions(
      services,
      [version],
      supersededVersions.map(({ id }) => id),
    ),
  );

it('shows only the disputed field, with each phone and time', async () => {
  await openConflicts(
    buildMergedEntry('medicine', [{ strength: '5 mg', notes: 'With food' }, { strength: null }]),
  );

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(getOption('5 mg')).toHaveTextContent(/Hanna’s phone · 7 January, 10:00$/);
  expect(getOption('Not specified')).toHaveTextContent(/Jonas’s phone · 6 January, 10:00$/);
});

it.each([
  [['Pixel', null], /Phone without a name/],
  [['iPhone', 'iPhone'], /iPhone.*earlier change$/],
])('tells the phones %j apart', async (deviceNames, expectedLabel) => {
  const authors = deviceNames.map((deviceName) => ({ deviceName }));

  await openConflicts(buildMergedEntry('medicine', STRENGTHS, { authors }));

  expect(getOption('20 mg')).toHaveTextContent(expectedLabel);
});

describe('two disputed fields', () => {
  const medicine = buildMergedEntry('medicine', [
    { strength: '5 mg', form: 'syrup' },
    { strength: '20 mg', form: 'drops' },
  ]);

  it('take their values from different phones', async () => {
    await openConflicts(medicine);

    await keepOptions(/^20 mg/, /^syrup/);

    expect(getEntry(services, medicine)).toMatchObject({
      value: { strength: '20 mg', form: 'syrup' },
      isConflicted: false,
    });
  });

  it('stay disputed where the user makes no choice', async () => {
    await openConflicts(medicine);

    await keepOptions(/^20 mg/);

    expect(getEntry(services, medicine).disputes).toMatchObject([{ fieldNames: ['form'] }]);
  });
});

it('leads from the conflict of a schedule to that of a medicine', async () => {
  await openConflicts(
    buildMergedEntry('medicine', STRENGTHS, { entryId: 'medicine-1' }),
    buildMergedEntry(
      'schedule',
      ['5 ml', '2.5 ml'].map((amount) => ({ dosage: buildDosage({ amount }) })),
    ),
  );

  await keepOptions(/^2\.5 ml/);

  expect(await screen.findByRole('heading', { name: /2 of 2/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^20 mg/ })).toBeOnTheScreen();
});

it('says that another phone has settled the open conflict', async () => {
  const medicine = buildMergedEntry('medicine', STRENGTHS);
  await openConflicts(medicine);
  const [resolved] = resolveDisputes(medicine.versions, [1], buildAuthor()).newVersions;

  await mergeSuccessor(resolved, medicine.versions);

  expect(screen.getByText(/settled or deleted on another phone/)).toBeOnTheScreen();
});

it('drops a choice whose value another phone has changed', async () => {
  const medicine = buildMergedEntry('medicine', STRENGTHS);
  await openConflicts(medicine);
  await user.press(screen.getByRole('radio', { name: /^20 mg/ }));
  const [, version] = medicine.versions;

  await mergeSuccessor(buildRevision(version, { strength: '40 mg' }), [version]);

  expect(screen.getByText(/changed this again/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^40 mg/ })).not.toBeChecked();
});

it('explains choices that do not fit together', async () => {
  await openConflicts(
    buildMergedEntry('vaccination', [
      { date: '2024-05-01', nextDue: '2025-05-01' },
      { date: '2021-05-01', nextDue: '2022-05-01' },
    ]),
  );

  await keepOptions(/^1 May 2024/, /^1 May 2022/);

  expect(await screen.findByText(/don’t fit together/)).toBeOnTheScreen();
});

it('keeps the allergies of both phones', async () => {
  const person = buildMergedEntry('person', [{ allergies: 'Pollen' }, { allergies: 'Penicillin' }]);
  await openConflicts(person);

  await keepOptions('Both are right');

  await waitFor(() =>
    expect(getEntry(services, person)).toMatchObject({
      value: { allergies: 'Pollen\nPenicillin' },
      isConflicted: false,
    }),
  );
});

it.each([
  ['one of them is empty', ['Pollen', null]],
  ['both together exceed the limit', ['a'.repeat(600), 'b'.repeat(600)]],
])('does not offer both allergies if %s', async (_name, texts) => {
  const changes = texts.map((allergies) => ({ allergies }));

  await openConflicts(buildMergedEntry('person', changes, { fields: { allergies: 'Nuts' } }));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
