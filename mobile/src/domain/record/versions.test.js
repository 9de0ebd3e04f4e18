import fc from 'fast-check';

import { createEntry, listDistinctVersions, listReferencedEntryIds } from './versions';
import { buildPlanItem, buildVersion } from '../../../test/factories/record';

const buildMedicineVersion = (strength, savedAt = '2027-01-05T09:00:00.000Z') =>
  buildVersion('medicine', { strength }, { entryId: 'medicine', savedAt });

it('shows the same version in whatever order the versions arrived', () => {
  const versions = ['5 mg', '10 mg', '10 mg', '20 mg'].map((strength) =>
    buildMedicineVersion(strength),
  );
  const permutations = fc.shuffledSubarray(versions, { minLength: versions.length });

  fc.assert(
    fc.property(permutations, (permutation) => {
      expect(createEntry(permutation)).toEqual(createEntry(versions));
    }),
    { seed: 1 },
  );
});

it('shows the version that was saved last', () => {
  const entry = createEntry([
    buildMedicineVersion('5 mg'),
    buildMedicineVersion('20 mg', '2027-01-06T09:00:00.000Z'),
  ]);

  expect(entry).toMatchObject({ value: { strength: '20 mg' }, isConflicted: true });
});

it('collapses equal values, also with another key order', () => {
  const version = buildMedicineVersion('5 mg');
  const value = Object.fromEntries(Object.entries(version.value).reverse());

  const entry = createEntry([version, { ...version, id: 'other', value }]);

  expect(entry.isConflicted).toBe(false);
  expect(entry.shownVersionIds).toHaveLength(2);
  expect(listDistinctVersions(entry)).toHaveLength(1);
});

it.each([
  ['person', {}, []],
  [
    'plan',
    { personId: 'mila', items: [buildPlanItem({ medicineId: 'drops' })] },
    ['mila', 'drops'],
  ],
  ['reminder', { personId: 'mila', refId: 'plan' }, ['mila', 'plan']],
  ['doseLog', { personId: 'mila' }, []],
])('lists the references of a %s', (kind, fields, expectedIds) => {
  expect(listReferencedEntryIds(buildVersion(kind, fields))).toEqual(expectedIds);
});
