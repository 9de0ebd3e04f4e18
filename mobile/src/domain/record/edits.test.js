import { describeDeletion } from './describeDeletion';
import { getDosageOn } from './dosageHistory';
import { buildDeletion, listEntryChanges } from './edits';
import { SELF_PERSON_ID, updateEntries } from './entries';
import { getMedication } from './medication';
import { buildAuthor, buildDosage, buildEntries, buildEntry } from '../../../test/factories/record';
import { translateToEnglish } from '../../../test/translateToEnglish';

const personId = SELF_PERSON_ID;
const person = buildEntry('person', {}, personId);
const inhaler = buildEntry('medicine');
const tablets = buildEntry('medicine');
const plan = buildEntry('plan');
const ownSchedule = buildEntry('schedule', { medicineId: inhaler.id });
const [inhalerItem, tabletItem] = [inhaler, tablets].map(({ id }) =>
  buildEntry('schedule', { planId: plan.id, medicineId: id }),
);
const ownEntries = [
  person,
  inhaler,
  tablets,
  plan,
  ownSchedule,
  inhalerItem,
  tabletItem,
  buildEntry('document', { kind: 'xray' }),
];
const otherPersonsMedicine = buildEntry('medicine', { personId: 'other' });
const entries = buildEntries([...ownEntries, otherPersonsMedicine]);

const listDeletionChanges = (entry) =>
  listEntryChanges(entries, buildDeletion(entries, [entry], buildAuthor()));

it('deletes everything of a person and nothing of another', () => {
  expect(new Set(listDeletionChanges(person).deletedEntries)).toEqual(new Set(ownEntries));
});

it('deletes a medicine with its schedules, and keeps the rest of its plan', () => {
  expect(new Set(listDeletionChanges(inhaler).deletedEntries)).toEqual(
    new Set([inhaler, ownSchedule, inhalerItem]),
  );
});

it.each([
  ['a person', person, ['2 medicines', '1 medication plan', '1 X-ray', '3 reminders', '1 file']],
  ['a medicine', inhaler, ['1 item of a medication plan', '2 reminders']],
  ['an unused medicine', otherPersonsMedicine, []],
])('counts the dependent entries of %s', (_name, entry, expectedLines) => {
  const message = describeDeletion(entries, entry, translateToEnglish);

  expect(message.match(/(?<=• ).*/g) ?? []).toEqual(expectedLines);
});

describe('deleting a plan', () => {
  const TODAY = '2027-01-12';

  function deletePlanWithItem(dosage) {
    const item = buildEntry('schedule', { planId: plan.id, medicineId: tablets.id, dosage });
    const planEntries = buildEntries([person, tablets, plan, item]);
    const author = buildAuthor({ savedAt: `${TODAY}T12:00:00.000Z` });
    const changes = listEntryChanges(planEntries, buildDeletion(planEntries, [plan], author));
    const remainingEntries = updateEntries(planEntries, changes);
    return { remainingEntries, value: remainingEntries.schedule.get(item.id)?.value };
  }

  it('stops a running item, which leaves the plan', () => {
    expect(deletePlanWithItem(buildDosage()).value).toMatchObject({
      planId: null,
      dosage: { stoppedOn: TODAY },
    });
  });

  it('keeps the dosage of earlier days', () => {
    const { value } = deletePlanWithItem(buildDosage());

    expect(getDosageOn(value, '2027-01-11')).toEqual(buildDosage());
  });

  it('does not make the medicine of an ended course current again', () => {
    const { remainingEntries } = deletePlanWithItem(buildDosage({ endDate: '2027-01-08' }));

    expect(getMedication(remainingEntries, tablets, TODAY).isCurrent).toBe(false);
  });

  it('says beforehand how many dosages end', () => {
    expect(describeDeletion(entries, plan, translateToEnglish)).toContain('Its 2 dosages');
  });
});
