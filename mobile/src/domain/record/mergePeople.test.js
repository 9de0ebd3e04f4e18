import fc from 'fast-check';

import { listDuplicatePeople } from './duplicatePeople';
import { listEntryChanges } from './edits';
import { findEntry, listEntries, updateEntries } from './entries';
import { buildPeopleMerge, planPeopleMerge } from './mergePeople';
import { getVaccineKey } from './vaccineNames';
import { listReferencedEntryIds } from './versions';
import {
  buildAttachment,
  buildAuthor,
  buildDosage,
  buildEntries,
  buildEntry,
} from '../../../test/factories/record';

const TODAY = '2027-01-12';

const buildSubsetArbitrary = (values, fields) => fc.tuple(fc.subarray(values), fc.record(fields));
const personData = fc.record({
  vaccines: buildSubsetArbitrary(['TBE', 'FSME', 'Polio'], {
    date: fc.constantFrom('2020-03-02', '2021-03-02'),
    nextDue: fc.constantFrom(null, '2030-01-01', '2031-01-01'),
  }),
  medicines: buildSubsetArbitrary(['Insulin', 'Cetirizine'], {
    isNotifying: fc.boolean(),
    isInPlan: fc.boolean(),
  }),
  checkups: buildSubsetArbitrary(['U8', 'U9'], { isDismissed: fc.boolean() }),
});

function buildPersonEntries(personId, { vaccines, medicines, checkups }) {
  const buildOwnEntry = (kind, fields) =>
    buildEntry(kind, { personId, attachments: [buildAttachment()], ...fields });
  const plan = buildOwnEntry('plan');
  const [vaccineNames, doseFields] = vaccines;
  const [medicineNames, { isNotifying, isInPlan }] = medicines;
  const [checkupNames, checkupFields] = checkups;
  return [
    buildEntry('person', {}, personId),
    plan,
    ...vaccineNames.flatMap((vaccine) => {
      const dose = buildOwnEntry('vaccination', { vaccine, ...doseFields });
      return [dose, buildEntry('reminder', { personId, vaccine, refId: dose.id })];
    }),
    ...medicineNames.flatMap((name) => {
      const medicine = buildOwnEntry('medicine', { name });
      const fields = { personId, medicineId: medicine.id, isNotifying, dosage: buildDosage() };
      return [medicine, buildEntry('schedule', { ...fields, planId: isInPlan ? plan.id : null })];
    }),
    ...checkupNames.map((name) => buildOwnEntry('checkup', { name, ...checkupFields })),
  ];
}

/** Asserts `checkMerge(entries, mergedEntries)` for random pairs of people. */
function assertForAnyMerge(checkMerge) {
  const property = fc.property(personData, personData, (keptData, duplicateData) => {
    const entries = buildEntries([
      ...buildPersonEntries('a', keptData),
      ...buildPersonEntries('b', duplicateData),
    ]);
    const plan = planPeopleMerge(entries, listDuplicatePeople(entries)[0], TODAY);
    const edit = buildPeopleMerge(entries, plan, buildAuthor({ savedAt: `${TODAY}T09:00:00Z` }));
    checkMerge(entries, updateEntries(entries, listEntryChanges(entries, edit)));
  });
  fc.assert(property, { seed: 20270111, numRuns: 40 });
}

const listValues = (entries, kinds) => listEntries(entries, kinds).map(({ value }) => value);

it('keeps every file once', () => {
  const listFileIds = (entries) =>
    listValues(entries)
      .flatMap(({ attachments = [] }) => attachments.map(({ id }) => id))
      .sort();

  assertForAnyMerge((before, after) => expect(listFileIds(after)).toEqual(listFileIds(before)));
});

it('leaves no reference to a removed entry', () => {
  assertForAnyMerge((_before, after) => {
    const referencedIds = listEntries(after).flatMap(({ versions }) =>
      versions.flatMap(listReferencedEntryIds),
    );
    expect(referencedIds.filter((id) => !findEntry(after, id))).toEqual([]);
  });
});

it('keeps every given dose and every due date', () => {
  const listFacts = (entries) =>
    new Set(
      listValues(entries, ['vaccination']).flatMap(({ vaccine, date, nextDue }) =>
        [date, nextDue].filter(Boolean).map((day) => `${getVaccineKey(vaccine)}/${day}`),
      ),
    );

  assertForAnyMerge((before, after) => expect(listFacts(after)).toEqual(listFacts(before)));
});

it('leaves one running schedule of each medicine, which notifies if either did', () => {
  const listRunningNames = (entries, isIncluded) =>
    listValues(entries, ['schedule'])
      .filter((value) => !value.dosage.stoppedOn && isIncluded(value))
      .map(({ medicineId }) => entries.medicine.get(medicineId).value.name)
      .sort();

  assertForAnyMerge((before, after) => {
    for (const isIncluded of [() => true, ({ isNotifying }) => isNotifying]) {
      const expectedNames = [...new Set(listRunningNames(before, isIncluded))];
      expect(listRunningNames(after, isIncluded)).toEqual(expectedNames);
    }
  });
});
