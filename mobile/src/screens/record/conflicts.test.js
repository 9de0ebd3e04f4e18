import { screen } from '@testing-library/react-native';

import { EntryScreen } from './details/EntryScreen';
import { MedicineEditorScreen } from './editors/MedicineEditorScreen';
import { EntryListScreen } from './EntryListScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonScreen } from './PersonScreen';
import { buildMergedEntry } from '../../../test/factories/conflicts';
import {
  buildAttachment,
  buildDosage,
  buildEntry,
  mergeVersions,
} from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

const personId = 'mila';
const person = buildMergedEntry(
  'person',
  [
    { name: 'Milla', allergies: 'Pollen' },
    { name: 'Mia', allergies: 'Penicillin' },
  ],
  { entryId: personId },
);
const medicine = buildMergedEntry('medicine', [{ strength: '5 mg' }, { strength: '20 mg' }], {
  fields: { personId, form: null },
});
const plan = buildMergedEntry('plan', [{ validTo: '2021-01-01' }, { validTo: '2099-01-01' }], {
  fields: { personId },
});
const schedule = buildMergedEntry(
  'schedule',
  ['5 ml', '2.5 ml'].map((amount) => ({ dosage: buildDosage({ amount }) })),
  { fields: { personId, medicineId: medicine.id, planId: plan.id } },
);
const vaccination = buildMergedEntry(
  'vaccination',
  [{ nextDue: '2099-01-01' }, { nextDue: '2021-01-01' }],
  { fields: { personId } },
);

async function renderWithEntries(
  Screen,
  params,
  entryList = [medicine, plan, schedule, vaccination],
) {
  const services = await launchSignedInServices();
  await mergeVersions(
    services,
    [person, ...entryList].flatMap(({ versions }) => versions),
  );
  return renderScreen(Screen, { services, params });
}

const getParams = ({ kind, id }) => ({ kind, entryId: id });

it.each([
  ['the people list', PeopleScreen, {}, ['Milla or Mia', '1 overdue on one phone']],
  ['a person', PersonScreen, { personId }, ['Pollen or Penicillin', /2099 or 1 overdue/]],
  [
    'a list',
    EntryListScreen,
    { personId, section: 'medicine' },
    ['5 mg or 20 mg', /^5 ml .* or 2.5 ml/],
  ],
  ['a medicine', EntryScreen, getParams(medicine), ['5 mg or 20 mg', /^5 ml .* or 2.5 ml/]],
  ['a plan', EntryScreen, getParams(plan), ['5 ml', '2.5 ml', '5 mg or 20 mg', 'Ended or Current']],
  ['a vaccination', EntryScreen, getParams(vaccination), [/2099 or Overdue/]],
  ['an editor', MedicineEditorScreen, { entryId: medicine.id }, ['5 mg or 20 mg']],
])('%s shows both disputed values', async (_name, Screen, params, expectedTexts) => {
  await renderWithEntries(Screen, params);

  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

it('the search finds a value that is not in force', async () => {
  const { user } = await renderWithEntries(PeopleScreen, {});

  await user.paste(screen.getByLabelText(/^Search medicines/), 'penicillin');

  expect(await screen.findByText(/Pollen or Penicillin/)).toBeOnTheScreen();
});

it('a vaccination keeps the file that each phone added, with no question', async () => {
  const changes = ['Front.jpg', 'Back.jpg'].map((name) => ({
    attachments: [buildAttachment({ name, mediaType: 'image/jpeg' })],
  }));
  const entry = buildMergedEntry('vaccination', changes, { fields: { personId } });

  await renderWithEntries(EntryScreen, getParams(entry), [entry]);

  expect(screen.getAllByText(/^(Front|Back)\.jpg$/)).toHaveLength(2);
  expect(screen.queryByText('Changed on two phones')).not.toBeOnTheScreen();
});

it('marks a medicine whose dosage alone is disputed', async () => {
  const agreedMedicine = buildEntry('medicine', { personId }, medicine.id);

  await renderWithEntries(EntryListScreen, { personId, section: 'medicine' }, [
    agreedMedicine,
    plan,
    schedule,
  ]);

  expect(screen.getByText('Choose which is right')).toBeOnTheScreen();
});
