import fc from 'fast-check';

import { listPossibleValues } from './alternatives';
import { getDosageOn } from './dosageHistory';
import { listDosageDoses } from './dosages';
import { buildConflictResolution, buildSave, listEntryChanges } from './edits';
import { SELF_PERSON_ID, updateEntries } from './entries';
import { createEntry } from './versions';
import { buildAuthor, buildDosage, buildEntries, buildEntry } from '../../../test/factories/record';
import { buildSchedule, onWeekdays } from '../../../test/factories/reminders';
import { addCalendarDays } from '../../utils/calendar';
import { listDoseItems } from '../reminders/doseItems';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 150 };
const SCHEDULE_ID = 'schedule-1';

const getDate = (dayOffset) => addCalendarDays('2027-01-01', dayOffset);
const buildAuthorOn = (dayOffset) =>
  buildAuthor({ savedAt: `${getDate(dayOffset)}T11:00:00.000Z` });
const getSchedule = (entries) => entries.schedule.get(SCHEDULE_ID);
const applyEdit = (entries, edit) => updateEntries(entries, listEntryChanges(entries, edit));

const initialEntries = buildEntries([
  buildEntry('person', {}, SELF_PERSON_ID),
  buildEntry('medicine', {}, 'medicine-1'),
  buildEntry('schedule', buildSchedule(), SCHEDULE_ID),
]);

function saveOn(dayOffset, entries, fields) {
  const { kind, id, value, versions } = getSchedule(entries);
  const save = { kind, entryId: id, value: { ...value, ...fields }, openedVersions: versions };
  return applyEdit(entries, buildSave(entries, save, buildAuthorOn(dayOffset)));
}

function mergePhones(first, second) {
  const versions = [first, second].flatMap((entries) => getSchedule(entries).versions);
  return updateEntries(first, { savedEntries: [createEntry(versions)] });
}

function resolveOn(dayOffset, entries, optionIndex) {
  const openedEntry = getSchedule(entries);
  const optionIndexes = openedEntry.disputes.map(() => optionIndex);
  return applyEdit(
    entries,
    buildConflictResolution(entries, { openedEntry, optionIndexes }, buildAuthorOn(dayOffset)),
  );
}

/** What the log shows, long afterwards, for the days before `dayOffset`. */
function describeDaysBefore(dayOffset, entries) {
  const range = { firstDate: getDate(-10), lastDate: getDate(dayOffset - 1) };
  return listDoseItems(entries, { ...range, now: new Date('2028-01-01T12:00') }).map(
    ({ key, time, amount, courseDay, isDisputed }) => ({
      key,
      time,
      amount,
      courseDay,
      isDisputed,
    }),
  );
}

const dosageArbitrary = fc
  .record({
    times: fc.subarray(['07:30', '08:00', '10:00', '14:00', '22:00'], { minLength: 1 }),
    amount: fc.constantFrom('5 ml', '2.5 ml'),
    recurrence: fc.constantFrom(
      { type: 'daily' },
      onWeekdays(1, 4).recurrence,
      { type: 'interval', count: 3, unit: 'day' },
      { type: 'asNeeded', amount: '5 ml', minIntervalMinutes: null, maxCountPer24Hours: null },
    ),
    startDate: fc.integer({ min: -10, max: 5 }).map(getDate),
    endDate: fc.option(fc.integer({ min: 5, max: 25 }).map(getDate), { freq: 2 }),
    stoppedOn: fc.option(fc.integer({ min: -5, max: 25 }).map(getDate), { freq: 2 }),
  })
  .map(buildDosage);

const editArbitrary = fc.record({
  dayOffset: fc.integer({ min: 0, max: 20 }),
  fields: fc.oneof(
    fc.record({ dosage: dosageArbitrary }),
    fc.record({ isNotifying: fc.boolean() }),
  ),
});
const editsArbitrary = fc
  .array(editArbitrary, { minLength: 1, maxLength: 5 })
  .map((edits) => [...edits].sort((first, second) => first.dayOffset - second.dayOffset));

const applyEdits = (edits) =>
  edits.reduce(
    (entries, { dayOffset, fields }) => saveOn(dayOffset, entries, fields),
    initialEntries,
  );

it('changes no earlier day by any edit', () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const { dayOffset } = edits.at(-1);

    expect(describeDaysBefore(dayOffset, applyEdits(edits))).toEqual(
      describeDaysBefore(dayOffset, applyEdits(edits.slice(0, -1))),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('applies any edit from its own day on', () => {
  const property = fc.property(editsArbitrary, dosageArbitrary, (edits, dosage) => {
    const { dayOffset } = edits.at(-1);
    const listDoses = (source) =>
      listDosageDoses(source, getDate(dayOffset)).map(({ time, amount }) => [time, amount]);

    const { value } = getSchedule(saveOn(dayOffset, applyEdits(edits), { dosage }));

    expect(listDoses(getDosageOn(value, getDate(dayOffset)))).toEqual(listDoses(dosage));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it("changes no day before a phone's first edit by a merge, whichever option is chosen", () => {
  const property = fc.property(
    editsArbitrary,
    editsArbitrary,
    fc.constantFrom(0, 1),
    (firstEdits, secondEdits, optionIndex) => {
      const [first, second] = [firstEdits, secondEdits].map(applyEdits);
      fc.pre([first, second].every((entries) => entries.schedule !== initialEntries.schedule));
      const dayOffset = Math.min(firstEdits[0].dayOffset, secondEdits[0].dayOffset);

      const resolved = resolveOn(30, mergePhones(first, second), optionIndex);

      expect(describeDaysBefore(dayOffset, resolved)).toEqual(
        describeDaysBefore(dayOffset, initialEntries),
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

describe('a dosage that one phone changed on day 3 and another on day 6', () => {
  const changeAmount = (dayOffset, amount) =>
    saveOn(dayOffset, initialEntries, { dosage: buildDosage({ amount }) });
  const merged = mergePhones(changeAmount(3, '2.5 ml'), changeAmount(6, '10 ml'));
  const listAmounts = (entries, dayOffset) => [
    ...new Set(
      listPossibleValues(getSchedule(entries)).map(
        (value) => getDosageOn(value, getDate(dayOffset)).periods[0].doses[0].amount,
      ),
    ),
  ];

  it.each([
    [2, ['1 tablet']],
    [4, ['2.5 ml']],
    [6, ['10 ml', '2.5 ml']],
  ])('has on day %i the amounts %j', (dayOffset, expectedAmounts) => {
    expect(listAmounts(merged, dayOffset)).toEqual(expectedAmounts);
  });

  it.each([0, 1])('keeps the days in between when option %i is chosen', (optionIndex) => {
    expect(listAmounts(resolveOn(8, merged, optionIndex), 4)).toEqual(['2.5 ml']);
  });

  it('keeps the choice for the disputed days through a later edit', () => {
    const edited = saveOn(10, resolveOn(8, merged, 1), { dosage: buildDosage({ amount: '1 ml' }) });

    expect(listAmounts(edited, 7)).toEqual(['2.5 ml']);
  });

  it('is no conflict if both made the same change', () => {
    expect(
      getSchedule(mergePhones(changeAmount(3, '5 ml'), changeAmount(6, '5 ml'))).isConflicted,
    ).toBe(false);
  });

  it('keeps the first day of a change that both made', () => {
    expect(listAmounts(mergePhones(changeAmount(3, '5 ml'), changeAmount(6, '5 ml')), 4)).toEqual([
      '5 ml',
    ]);
  });
});
