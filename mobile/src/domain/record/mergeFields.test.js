import fc from 'fast-check';

import { KINDS } from './kinds';
import { resolveDisputes, reviseVersions } from './reviseVersions';
import { createEntry } from './versions';
import { buildAttachment, buildAuthor, buildVersion } from '../../../test/factories/record';

const PHONE_COUNT = 3;
const PARAMETERS = { seed: 20270112, numRuns: 150 };
const FIELD_VALUES = {
  vaccine: ['Tetanus', 'Polio', 'Measles'],
  dose: [null, '1st', '2nd'],
  date: ['2020-03-02', '2022-01-01', '2024-01-01'],
  nextDue: [null, '2021-01-01', '2023-01-01'],
};

const isValid = (value) => KINDS.vaccination.schema.safeParse(value).success;
const buildAuthorAt = (day) => buildAuthor({ savedAt: new Date(2027, 0, day).toISOString() });

/** Each phone knows a set of edits. Few values and unordered clocks make many collisions. */
function runSteps(steps) {
  const firstEdit = { newVersions: [buildVersion('vaccination')], supersededVersions: [] };
  const editLists = Array.from({ length: PHONE_COUNT }, () => [firstEdit]);
  function listVersions(edits) {
    const supersededVersions = edits.flatMap((edit) => edit.supersededVersions);
    const versions = [...new Set(edits)].flatMap((edit) => edit.newVersions);
    return versions.filter((version) => !supersededVersions.includes(version));
  }

  for (const [name, phoneIndex, choice, day] of steps) {
    const edits = editLists[phoneIndex];
    const { value, versions } = createEntry(listVersions(edits));
    const fields =
      name === 'attachments'
        ? { attachments: [...value.attachments.slice(choice), buildAttachment()] }
        : { [name]: FIELD_VALUES[name]?.[choice] };
    if (name === 'receive') edits.push(...editLists[choice]);
    else if (isValid({ ...value, ...fields }))
      edits.push(reviseVersions(versions, { ...value, ...fields }, buildAuthorAt(day)));
  }
  return listVersions(editLists.flat());
}

const versionsArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...Object.keys(FIELD_VALUES), 'attachments', 'receive', 'receive'),
      fc.nat(PHONE_COUNT - 1),
      fc.nat(2),
      fc.nat(5),
    ),
    { maxLength: 25, size: 'max' },
  )
  .map(runSteps);

const assertForAllVersions = (check) =>
  fc.assert(fc.property(versionsArbitrary, check), PARAMETERS);

const applyEdit = (versions, { newVersions, supersededVersions }) =>
  createEntry([...newVersions, ...versions.filter((item) => !supersededVersions.includes(item))]);

it('gives the same entry for any order of the versions', () => {
  assertForAllVersions((versions) => {
    expect(createEntry([...versions].reverse())).toEqual(createEntry(versions));
  });
});

it('gives a value that passes the schema', () => {
  assertForAllVersions((versions) => {
    expect(isValid(createEntry(versions).value)).toBe(true);
  });
});

it('shows the first option of each dispute', () => {
  assertForAllVersions((versions) => {
    const { value, disputes } = createEntry(versions);

    expect(disputes.map(({ options }) => options[0].value)).toEqual(disputes.map(() => value));
  });
});

it('shows exactly what the user saved over the merged value', () => {
  assertForAllVersions((versions) => {
    const value = { ...createEntry(versions).value, dose: 'Booster' };

    const entry = applyEdit(versions, reviseVersions(versions, value, buildAuthorAt(-1)));

    expect(entry.value).toEqual(value);
  });
});

it('keeps the disputed values through an edit of another field', () => {
  const listDisputedValues = ({ disputes }) =>
    new Set(
      disputes.flatMap(({ fieldNames, options }) =>
        options.flatMap(({ value }) => fieldNames.map((name) => `${name}=${value[name]}`)),
      ),
    );
  assertForAllVersions((versions) => {
    const entry = createEntry(versions);
    const value = { ...entry.value, personId: 'other-person' };

    const editedEntry = applyEdit(versions, reviseVersions(versions, value, buildAuthorAt(9)));

    expect(listDisputedValues(editedEntry)).toEqual(listDisputedValues(entry));
  });
});

it('keeps a resolution when the versions that it replaced return', () => {
  assertForAllVersions((versions) => {
    const { value, disputes } = createEntry(versions);
    const optionIndexes = disputes.map(() => 0);

    const { newVersions } = resolveDisputes(versions, optionIndexes, buildAuthorAt(-1));

    const entry = createEntry([...newVersions, ...versions]);
    expect(entry.disputes).toEqual([]);
    expect({ ...entry.value, attachments: new Set(entry.value.attachments) }).toEqual({
      ...value,
      attachments: new Set(value.attachments),
    });
  });
});
