import { KINDS } from '.';
import {
  buildAttachment,
  buildAuthor,
  buildEntries,
  buildEntry,
  buildDosage,
  buildVersion,
} from '../../../../test/factories/record';
import { buildDeletion, buildSave, listEntryChanges } from '../edits';
import { SELF_PERSON_ID, updateEntries } from '../entries';
import { createEntry, listVersionFileIds } from '../versions';

const self = buildEntry('person', {}, SELF_PERSON_ID);

function buildEntryWithout(kind, fieldName) {
  const version = buildVersion(kind);
  const { [fieldName]: _omitted, ...value } = version.value;
  return createEntry([{ ...version, value }]);
}

function saveFields(entries, entry, fields) {
  const { kind, id: entryId, versions: openedVersions } = entry;
  const value = KINDS[kind].schema.parse({ ...entry.value, ...fields });
  return buildSave(entries, { kind, entryId, value, openedVersions }, buildAuthor()).newVersions[0]
    .value;
}

it.each([
  ['medicine', 'attachments', []],
  ['medicine', 'notes', null],
  ['plan', 'validTo', null],
  ['person', 'allergies', null],
  ['schedule', 'planId', null],
  ['intake', 'snoozedUntil', null],
])('reads a %s without %s with the default', (kind, fieldName, expectedValue) => {
  expect(buildEntryWithout(kind, fieldName).value[fieldName]).toEqual(expectedValue);
});

it('keeps an unknown field through an edit', () => {
  const medicine = buildEntry('medicine', { colour: 'blue' });

  const value = saveFields(buildEntries([self, medicine]), medicine, { strength: '5 mg' });

  expect(value).toMatchObject({ strength: '5 mg', colour: 'blue' });
});

it('keeps an unknown field of a dosage through an edit', () => {
  const medicine = buildEntry('medicine', {}, 'medicine-1');
  const schedule = buildEntry('schedule', { dosage: buildDosage({ route: 'oral' }) });

  const value = saveFields(buildEntries([self, medicine, schedule]), schedule, {
    isNotifying: false,
  });

  expect(value.dosage.periods[0].route).toBe('oral');
});

it.each([
  ['an unknown kind', buildEntry('growth', { personId: SELF_PERSON_ID })],
  ['an unknown type of reminder', buildEntry('reminder', { type: 'lunar' })],
  ['an unknown type of document', buildEntry('document', { kind: 'ultrasound' })],
])('stores an entry of %s as unsupported', (_name, entry) => {
  const entries = buildEntries([entry]);

  expect(Object.keys(entries).filter((name) => entries[name].has(entry.id))).toEqual([
    'unsupported',
  ]);
});

it('stops using an entry that a newer app has edited beyond the schema', () => {
  const reminder = buildEntry('reminder');
  const savedEntries = [buildEntry('reminder', { type: 'lunar' }, reminder.id)];

  expect(updateEntries(buildEntries([reminder]), { savedEntries }).reminder.size).toBe(0);
});

it('keeps the files of an unknown kind', () => {
  const attachment = buildAttachment();

  const fileIds = listVersionFileIds([buildVersion('growth', { attachments: [attachment] })]);

  expect(fileIds).toEqual([attachment.id]);
});

it('deletes an entry of an unknown kind with its person', () => {
  const growth = buildEntry('growth', { personId: self.id });
  const entries = buildEntries([self, growth]);

  const { deletedEntries } = listEntryChanges(
    entries,
    buildDeletion(entries, [self], buildAuthor()),
  );

  expect(deletedEntries).toContain(growth);
});
