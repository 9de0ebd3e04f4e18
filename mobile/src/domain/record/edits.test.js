import { describeDeletion } from './describeDeletion';
import { buildDeletion, buildSave, listEntryChanges } from './edits';
import { SELF_PERSON_ID } from './entries';
import {
  buildAuthor,
  buildEntries,
  buildEntry,
  buildPlanItem,
} from '../../../test/factories/record';
import { buildPlanItemReminder } from '../../../test/factories/reminders';
import { translateToEnglish } from '../../../test/translateToEnglish';

const personId = SELF_PERSON_ID;
const person = buildEntry('person', {}, personId);
const inhaler = buildEntry('medicine');
const tablets = buildEntry('medicine');
const inhalerItem = buildPlanItem({ medicineId: inhaler.id });
const tabletItem = buildPlanItem({ medicineId: tablets.id });
const sharedPlan = buildEntry('plan', { items: [inhalerItem, tabletItem] });
const inhalerPlan = buildEntry('plan', { items: [buildPlanItem({ medicineId: inhaler.id })] });
const inhalerReminder = buildEntry('reminder', { personId, refId: inhaler.id });
const [inhalerItemReminder, tabletItemReminder] = [inhalerItem, tabletItem].map((item) =>
  buildEntry('reminder', buildPlanItemReminder({ planId: sharedPlan.id, item })),
);
const ownEntries = [
  person,
  inhaler,
  tablets,
  sharedPlan,
  inhalerPlan,
  inhalerReminder,
  inhalerItemReminder,
  tabletItemReminder,
  buildEntry('document', { kind: 'xray' }),
];
const otherPersonsMedicine = buildEntry('medicine', { personId: 'other' });
const entries = buildEntries([...ownEntries, otherPersonsMedicine]);

const listDeletionChanges = (entry) =>
  listEntryChanges(entries, buildDeletion(entries, [entry], buildAuthor()));

it('deletes everything of a person and nothing of another', () => {
  expect(new Set(listDeletionChanges(person).deletedEntries)).toEqual(new Set(ownEntries));
});

it('deletes a medicine with its reminders and the plans that it leaves empty', () => {
  expect(new Set(listDeletionChanges(inhaler).deletedEntries)).toEqual(
    new Set([inhaler, inhalerPlan, inhalerReminder, inhalerItemReminder]),
  );
});

it('keeps the other items of a plan when a medicine is deleted', () => {
  expect(
    listDeletionChanges(inhaler).savedEntries.filter(({ kind }) => kind === 'plan'),
  ).toMatchObject([{ id: sharedPlan.id, value: { items: [tabletItem] } }]);
});

it('deletes the reminder of an item that is removed from its plan', () => {
  const edit = buildSave(
    entries,
    {
      kind: 'plan',
      entryId: sharedPlan.id,
      value: { ...sharedPlan.value, items: [inhalerItem] },
      openedVersions: sharedPlan.versions,
    },
    buildAuthor(),
  );

  expect(listEntryChanges(entries, edit).deletedEntries).toEqual([tabletItemReminder]);
});

it.each([
  ['a person', person, ['2 medicines', '2 medication plans', '1 X-ray', '3 reminders', '1 file']],
  ['a medicine', inhaler, ['1 medication plan', '1 item of a medication plan', '2 reminders']],
  ['a plan', sharedPlan, ['2 reminders']],
  ['an unused medicine', otherPersonsMedicine, []],
])('counts the dependent entries of %s', (_name, entry, expectedLines) => {
  const message = describeDeletion(entries, entry, translateToEnglish);

  expect(message.match(/(?<=• ).*/g) ?? []).toEqual(expectedLines);
});
