import { describeDeletion } from './describeDeletion';
import { buildDeletion, listEntryChanges } from './edits';
import { SELF_PERSON_ID } from './entries';
import { buildAuthor, buildEntries, buildEntry } from '../../../test/factories/record';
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
  ['a plan', plan, ['2 reminders']],
  ['an unused medicine', otherPersonsMedicine, []],
])('counts the dependent entries of %s', (_name, entry, expectedLines) => {
  const message = describeDeletion(entries, entry, translateToEnglish);

  expect(message.match(/(?<=• ).*/g) ?? []).toEqual(expectedLines);
});
