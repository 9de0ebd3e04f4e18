/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import {
  TODAY,
  YESTERDAY,
  buildEditedEntry,
  buildMarkEntry,
  buildScheduleEntry,
  listItems,
} from '../../../test/factories/agenda';
import { buildEntry } from '../../../test/factories/record';
import { buildSchedule } from '../../../test/factories/reminders';
import { keepDosageHistory } from '../record/dosageHistory';

describe("after this morning's dose was taken", () => {
  it('lists a dose that replaces it tonight, as a possible duplicate', () => {
    expect(listItems([buildEditedEntry({ times: ['22:00'] }), buildMarkEntry()])).toMatchObject([
      { time: '08:00', status: 'taken' },
      { time: '22:00', status: 'upcoming', isPossibleDuplicate: true },
    ]);
  });

  it("lists tonight's dose with an amount of its own", () => {
    const doses = [
      { time: '08:00', amount: '1 tablet' },
      { time: '20:00', amount: '½ tablet' },
    ];

    expect(listItems([buildEditedEntry({ doses }), buildMarkEntry()])).toMatchObject([
      { amount: '1 tablet', status: 'taken' },
      { amount: '½ tablet', status: 'upcoming', isPossibleDuplicate: false },
    ]);
  });
});

describe('an open dose', () => {
  const replacement = buildScheduleEntry({ times: ['09:00'] }, 'schedule-2');

  it.each([
    [true, 'the dose of a replaced schedule was taken', replacement, {}],
    [false, 'the dose of a replaced schedule was skipped', replacement, { status: 'skipped' }],
    [true, 'an extra dose was logged', replacement, { occurrence: null }],
    [false, 'another medicine was taken', replacement, { medicineId: 'medicine-2' }],
    [false, 'its previous dose was taken', buildScheduleEntry({ times: ['08:00', '09:00'] }), {}],
  ])('has isPossibleDuplicate=%s if %s', (isPossibleDuplicate, _name, schedule, markFields) => {
    expect(listItems([schedule, buildMarkEntry(markFields)]).at(-1)).toMatchObject({
      time: '09:00',
      isPossibleDuplicate,
    });
  });
});

describe('two schedules of one medicine', () => {
  function buildCompatibleEntry(id, otherId, fields) {
    const value = buildSchedule(fields);
    const dosage = { ...value.dosage, compatibleIds: [otherId] };
    return buildEntry('schedule', keepDosageHistory({ ...value, dosage }, value, TODAY), id);
  }
  const buildCompatibleEntries = (amount) => [
    buildCompatibleEntry('schedule-1', 'schedule-2'),
    buildCompatibleEntry('schedule-2', 'schedule-1', { amount }),
  ];

  it('list equal doses twice once both apply', () => {
    expect(listItems(buildCompatibleEntries('1 tablet'))).toHaveLength(2);
  });

  it('list equal doses once on the days before both applied', () => {
    expect(listItems(buildCompatibleEntries('1 tablet'), { date: YESTERDAY })).toHaveLength(1);
  });

  it('need a mark each if both apply', () => {
    expect(listItems([...buildCompatibleEntries('½ tablet'), buildMarkEntry()])).toMatchObject([
      { amount: '1 tablet', status: 'taken' },
      { amount: '½ tablet', status: 'due', isPossibleDuplicate: false },
    ]);
  });

  it('are never due together at different times', () => {
    const schedules = [buildScheduleEntry(), buildScheduleEntry({ times: ['20:00'] }, 'evening')];

    expect(listItems(schedules, { time: '20:00' })).toMatchObject([
      { status: 'unrecorded' },
      { status: 'due' },
    ]);
  });
});

it.each([
  [true, '10mg'],
  [true, null],
  [false, '5 mg'],
])(
  'has isPossibleDuplicate=%s after a dose of a second entry of the medicine with the strength %j',
  (isPossibleDuplicate, strength) => {
    const items = listItems([
      buildScheduleEntry(),
      buildEntry('medicine', { name: 'cetirizine', strength }, 'medicine-2'),
      buildScheduleEntry({ medicineId: 'medicine-2' }, 'schedule-2'),
      buildMarkEntry({ medicineId: 'medicine-2', scheduleId: 'schedule-2' }),
    ]);

    expect(items[0]).toMatchObject({ status: 'due', isPossibleDuplicate });
  },
);

describe('a taken dose', () => {
  it.each([
    ['its time is moved by up to three hours', [buildEditedEntry({ times: ['11:00'] })]],
    ['its amount is changed', [buildEditedEntry({ amount: '2 tablets' })]],
    ['its schedule is stopped', [buildEditedEntry({ stoppedOn: TODAY })]],
    ['its schedule is deleted', []],
    ['its schedule is deleted and created again', [buildScheduleEntry({}, 'schedule-2')]],
  ])('stays as it was marked after %s', (_name, schedules) => {
    expect(listItems([...schedules, buildMarkEntry()])).toMatchObject([
      { time: '08:00', amount: '1 tablet', status: 'taken' },
    ]);
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('stays taken in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(listItems([buildScheduleEntry(), buildMarkEntry()])).toMatchObject([
      { status: 'taken' },
    ]);
  });

  it('does not mark the dose of the day on which it was marked late', () => {
    const items = listItems([buildScheduleEntry(), buildMarkEntry({ date: YESTERDAY })]);

    expect(items).toMatchObject([{ date: TODAY, status: 'due' }]);
  });

  it.each(['taken', 'skipped', 'snoozed'])(
    'wins over a later %s mark of another phone',
    (status) => {
      const laterMark = buildMarkEntry({ status, markedAt: '2027-01-12T07:30:00.000Z' });

      expect(listItems([buildScheduleEntry(), laterMark, buildMarkEntry()])).toMatchObject([
        { status: 'taken', mark: { markedAt: '2027-01-12T07:04:00.000Z' } },
      ]);
    },
  );
});
