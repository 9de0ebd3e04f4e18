import fc from 'fast-check';

import { SELF_PERSON_ID } from './entries';
import { resolveDisputes, reviseVersions } from './reviseVersions';
import { createEntry, listReferencedEntryIds } from './versions';
import {
  buildAttachment,
  buildAuthor,
  buildDosage,
  buildRevision,
  buildVersion,
} from '../../../test/factories/record';

const earlierAuthor = buildAuthor({ deviceName: 'Phone A', savedAt: '2027-01-06T09:00:00.000Z' });
const laterAuthor = buildAuthor({ deviceName: 'Phone B', savedAt: '2027-01-07T09:00:00.000Z' });

const editConcurrently = (version, earlierFields, laterFields) =>
  createEntry([
    buildRevision(version, earlierFields, earlierAuthor),
    buildRevision(version, laterFields, laterAuthor),
  ]);

function applyEdit(entry, { newVersions, supersededVersions }) {
  return createEntry([
    ...entry.versions.filter((version) => !supersededVersions.includes(version)),
    ...newVersions,
  ]);
}

const listOptionValues = ({ disputes }, name) =>
  disputes.flatMap(({ options }) => options.map(({ value }) => value[name]));

describe('concurrent edits', () => {
  it('both apply if they change different fields', () => {
    const entry = editConcurrently(
      buildVersion('person'),
      { allergies: 'Penicillin' },
      { name: 'Milla' },
    );

    expect(entry).toMatchObject({
      value: { allergies: 'Penicillin', name: 'Milla' },
      isConflicted: false,
    });
  });

  it('are no conflict if they are equal', () => {
    const entry = editConcurrently(
      buildVersion('medicine'),
      { strength: '5 mg' },
      { strength: '5 mg' },
    );

    expect(entry.isConflicted).toBe(false);
  });

  it('dispute only the field that both changed, naming each phone and time', () => {
    const entry = editConcurrently(
      buildVersion('medicine'),
      { strength: '5 mg', notes: 'With food' },
      { strength: '20 mg' },
    );

    expect(entry.disputes).toMatchObject([
      {
        fieldNames: ['strength'],
        options: [
          {
            value: { strength: '20 mg', notes: 'With food' },
            deviceName: 'Phone B',
            savedAt: laterAuthor.savedAt,
          },
          {
            value: { strength: '5 mg', notes: 'With food' },
            deviceName: 'Phone A',
            savedAt: earlierAuthor.savedAt,
          },
        ],
      },
    ]);
  });

  it('never combine the amount of one dosage with the times of another', () => {
    const entry = editConcurrently(
      buildVersion('schedule'),
      { dosage: buildDosage({ amount: '2.5 ml' }) },
      { dosage: buildDosage({ times: ['09:00'] }) },
    );

    expect(entry.disputes).toMatchObject([{ fieldNames: ['dosage'] }]);
  });

  it('apply a dosage and the switch of a schedule', () => {
    const dosage = buildDosage({ amount: '2.5 ml' });

    const entry = editConcurrently(buildVersion('schedule'), { dosage }, { isNotifying: false });

    expect(entry).toMatchObject({
      value: { dosage, isNotifying: false },
      isConflicted: false,
    });
  });

  it('ask nothing about a dosage that both stopped, on different days', () => {
    const entry = editConcurrently(
      buildVersion('schedule'),
      { dosage: buildDosage({ stoppedOn: '2027-01-09' }) },
      { dosage: buildDosage({ stoppedOn: '2027-01-08' }) },
    );

    expect(entry).toMatchObject({
      value: { medicineId: 'medicine-1', dosage: { stoppedOn: '2027-01-08' } },
      isConflicted: false,
    });
  });

  it('keep the photo that each added', () => {
    const photos = [buildAttachment(), buildAttachment()];

    const entry = editConcurrently(
      buildVersion('vaccination'),
      { attachments: [photos[1]] },
      { attachments: [photos[0]] },
    );

    expect(entry).toMatchObject({ value: { attachments: photos }, isConflicted: false });
  });

  it('drop the photo that one removed', () => {
    const vaccination = buildVersion('vaccination', { attachments: [buildAttachment()] });

    expect(
      editConcurrently(vaccination, { attachments: [] }, { dose: '2nd' }).value.attachments,
    ).toEqual([]);
  });

  it('dispute only the fields whose combination fails the schema', () => {
    const attachments = [buildAttachment()];

    const entry = editConcurrently(
      buildVersion('plan'),
      { validFrom: '2027-03-01', attachments },
      { validTo: '2027-02-01' },
    );

    expect(entry).toMatchObject({
      value: { validFrom: '2020-11-02', validTo: '2027-02-01', attachments },
      disputes: [{ fieldNames: ['validFrom', 'validTo'] }],
    });
  });

  it('give the same entry in whatever order they arrive', () => {
    const original = buildVersion('medicine');
    const versions = ['5 mg', '10 mg', '20 mg', '20 mg'].map((strength) =>
      buildRevision(original, { strength }),
    );

    fc.assert(
      fc.property(fc.shuffledSubarray(versions, { minLength: versions.length }), (permutation) => {
        expect(createEntry(permutation)).toEqual(createEntry(versions));
      }),
      { seed: 1 },
    );
  });
});

it('prefers a later edit of a field to an earlier one, whatever the clocks say', () => {
  const first = buildRevision(buildVersion('medicine'), { strength: '5 mg' }, laterAuthor);

  const entry = createEntry([
    buildRevision(first, { strength: '20 mg' }, earlierAuthor),
    buildRevision(first, { notes: 'With food' }, laterAuthor),
  ]);

  expect(entry).toMatchObject({ value: { strength: '20 mg' }, isConflicted: false });
});

describe('a conflict', () => {
  const conflict = editConcurrently(
    buildVersion('medicine'),
    { strength: '5 mg', form: 'drops' },
    { strength: '20 mg', form: 'syrup' },
  );
  const resolveConflict = (optionIndexes) =>
    resolveDisputes(conflict.versions, optionIndexes, laterAuthor);

  it('outlasts an edit of another field', () => {
    const edit = reviseVersions(
      conflict.versions,
      { ...conflict.value, notes: 'With food' },
      laterAuthor,
    );

    expect(listOptionValues(applyEdit(conflict, edit), 'strength')).toEqual(
      expect.arrayContaining(['5 mg', '20 mg']),
    );
  });

  it('is resolved field by field', () => {
    expect(applyEdit(conflict, resolveConflict([1, 0]))).toMatchObject({
      value: { strength: '5 mg', form: 'syrup' },
      isConflicted: false,
    });
  });

  it('stays open for a field without a choice', () => {
    expect(applyEdit(conflict, resolveConflict([1])).disputes).toMatchObject([
      { fieldNames: ['form'] },
    ]);
  });

  it('returns if two phones choose differently', () => {
    const entry = createEntry([
      ...resolveConflict([0, 0]).newVersions,
      ...resolveConflict([1, 0]).newVersions,
    ]);

    expect(entry.disputes).toMatchObject([{ fieldNames: ['strength'] }]);
  });
});

it('refuses choices whose combination fails the schema', () => {
  const { versions } = editConcurrently(
    buildVersion('plan', { personId: SELF_PERSON_ID }),
    { validFrom: '2027-03-01', validTo: '2027-04-01' },
    { validFrom: '2027-01-01', validTo: '2027-02-01' },
  );

  expect(() => resolveDisputes(versions, [1, 0], laterAuthor)).toThrow('fail the schema');
});

it.each([
  ['person', {}, []],
  ['plan', { personId: 'mila' }, ['mila']],
  ['reminder', { personId: 'mila', refId: 'tbe' }, ['mila', 'tbe']],
  [
    'schedule',
    { personId: 'mila', medicineId: 'drops', planId: 'plan' },
    ['mila', 'drops', 'plan'],
  ],
  ['intake', { personId: 'mila' }, []],
])('lists the references of a %s', (kind, fields, expectedIds) => {
  expect(listReferencedEntryIds(buildVersion(kind, fields))).toEqual(expectedIds);
});
