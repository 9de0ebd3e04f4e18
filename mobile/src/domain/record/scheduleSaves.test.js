import { listContradictions } from './contradictions';
import { toDosageFields } from './dosageForm';
import { getDosageOn } from './dosageHistory';
import { listDosageDoses } from './dosages';
import { buildSaves, listEntryChanges } from './edits';
import { SELF_PERSON_ID, updateEntries } from './entries';
import { KINDS } from './kinds';
import { prepareScheduleSave } from './scheduleSaves';
import { buildAuthor, buildDosage, buildEntries, buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';
const ON_WEDNESDAYS = { frequency: 'weekly', weekdays: [3] };
const medicine = buildEntry('medicine');
const plan = buildEntry('plan');
const schedule = buildEntry('schedule', {
  medicineId: medicine.id,
  planId: plan.id,
  dosage: buildDosage({ amount: '5 ml' }),
});
const entries = buildEntries([buildEntry('person', {}, SELF_PERSON_ID), medicine, plan, schedule]);

function prepareSave({ openedEntry, startDate = TODAY, ...fields }) {
  const values = {
    personId: SELF_PERSON_ID,
    medicineId: medicine.id,
    planId: openedEntry?.value.planId ?? null,
    isNotifying: true,
    ...toDosageFields(buildDosage({ amount: '2.5 ml', startDate })),
    ...fields,
  };
  const context = { openedEntry, newScheduleId: 'new', newMedicineId: 'other', today: TODAY };
  return prepareScheduleSave(entries, values, context);
}

function applyAnswer({ question }, optionName) {
  const saves = question.options
    .find(({ name }) => name === optionName)
    .saves.map((save) => ({
      ...save,
      value: KINDS[save.kind].schema.parse(save.value),
      openedVersions: save.openedVersions ?? [],
    }));
  const edit = buildSaves(entries, saves, buildAuthor({ savedAt: `${TODAY}T12:00:00.000Z` }));
  return updateEntries(entries, listEntryChanges(entries, edit));
}

const listAmounts = (savedEntries, date) =>
  [...savedEntries.schedule.values()]
    .map(({ value }) => getDosageOn(value, date))
    .filter(Boolean)
    .flatMap((dosage) => listDosageDoses(dosage, date).map(({ amount }) => amount))
    .sort();

it.each([
  ['replace', {}, [['5 ml'], ['2.5 ml'], ['2.5 ml']]],
  ['replace', { startDate: '2027-01-13' }, [['5 ml'], ['5 ml'], ['2.5 ml']]],
  ['exception', ON_WEDNESDAYS, [['5 ml'], ['5 ml'], ['2.5 ml']]],
  ['both', {}, [['5 ml'], ['2.5 ml', '5 ml'], ['2.5 ml', '5 ml']]],
  [
    'continue',
    { startDate: '2027-01-13', openedEntry: schedule },
    [['5 ml'], ['5 ml'], ['2.5 ml']],
  ],
  ['pause', { startDate: '2027-01-13', openedEntry: schedule }, [['5 ml'], [], ['2.5 ml']]],
])(
  'the answer %s gives the amounts of yesterday, today and tomorrow (%#)',
  (name, fields, expectedAmounts) => {
    const savedEntries = applyAnswer(prepareSave(fields), name);

    const amounts = ['2027-01-11', TODAY, '2027-01-13'].map((date) =>
      listAmounts(savedEntries, date),
    );

    expect(amounts).toEqual(expectedAmounts);
  },
);

it.each(['both', 'exception'])('does not ask again after the answer %s', (name) => {
  expect(listContradictions(applyAnswer(prepareSave(ON_WEDNESDAYS), name), TODAY)).toEqual([]);
});

it('offers no exception that would leave days without a dosage after its end', () => {
  const { question } = prepareSave({ ...ON_WEDNESDAYS, endDate: '2027-02-28' });

  expect(question.options.map(({ name }) => name)).toEqual(['replace', 'both']);
});

it('puts a replacement into the plan of the replaced dosage', () => {
  const savedEntries = applyAnswer(prepareSave({}), 'replace');

  expect(savedEntries.schedule.get('new').value.planId).toBe(plan.id);
});

it('creates a second medicine for another strength', () => {
  const { saves } = prepareSave({ medicineId: null, name: 'Cetirizine', strength: '5 mg' });

  expect(saves.map(({ kind }) => kind)).toEqual(['medicine', 'schedule']);
});

it('recognizes a medicine whatever its case and spaces', () => {
  const { question } = prepareSave({ medicineId: null, name: ' CETIRIZINE', strength: '10mg' });

  expect(question.schedules).toEqual([schedule]);
});
