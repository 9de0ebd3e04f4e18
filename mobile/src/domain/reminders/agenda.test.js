/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import { listAgenda, listSnoozeDates, truncateAgenda } from './agenda';
import { buildDosage, buildEntries, buildEntry } from '../../../test/factories/record';
import {
  buildMark,
  buildSchedule,
  onWeekdays,
  buildVaccinationReminder,
} from '../../../test/factories/reminders';
import { keepDosageHistory } from '../record/dosageHistory';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

const buildScheduleEntry = (fields, id = 'schedule-1') =>
  buildEntry('schedule', buildSchedule(fields), id);
const medicine = buildEntry('medicine', {}, 'medicine-1');

/** The schedule of 08:00, after today's edit to `buildDosage(dosageFields)`. */
function buildEditedEntry(dosageFields) {
  const value = buildSchedule();
  const editedValue = keepDosageHistory(
    { ...value, dosage: buildDosage(dosageFields) },
    value,
    TODAY,
  );
  return buildEntry('schedule', editedValue, 'schedule-1');
}

const buildMarkEntry = (fields) => buildEntry('intake', buildMark(fields));

function listItems(savedEntries, { date = TODAY, time = '12:00' } = {}) {
  const entries = buildEntries([medicine, ...savedEntries]);
  return listAgenda(entries, { date, now: new Date(`${TODAY}T${time}`) });
}

describe('today', () => {
  it('lists doses and appointments in order of time', () => {
    const items = listItems([
      buildScheduleEntry({ times: ['08:00', '20:00'] }),
      buildEntry('reminder', buildVaccinationReminder()),
    ]);

    expect(items).toMatchObject([
      { time: '08:00', status: 'due' },
      { time: '15:30', type: 'appointment' },
      { time: '20:00', status: 'upcoming' },
    ]);
  });

  it('never shows two doses of one schedule as due', () => {
    const items = listItems([buildScheduleEntry({ times: ['08:00', '20:00'] })], { time: '20:00' });

    expect(items).toMatchObject([{ status: 'unrecorded' }, { status: 'due' }]);
  });

  it.each([
    ['was stopped today', { stoppedOn: TODAY }],
    ['starts tomorrow', { startDate: '2027-01-13' }],
    ['ended yesterday', { endDate: YESTERDAY }],
    ['is for another weekday', onWeekdays(1)],
  ])('omits a schedule that %s', (_name, fields) => {
    expect(listItems([buildScheduleEntry(fields)])).toEqual([]);
  });

  it.each([
    ['12:29', 'snoozed'],
    ['12:30', 'due'],
  ])('at %s shows a dose that is snoozed until 12:30 as %s', (time, status) => {
    const mark = buildMarkEntry({ status: 'snoozed', snoozedUntil: '2027-01-12T11:30:00.000Z' });

    expect(listItems([buildScheduleEntry(), mark], { time })).toMatchObject([{ status }]);
  });
});

describe('a snoozed dose', () => {
  const twiceDaily = buildScheduleEntry({ times: ['08:00', '20:00'] });
  const snooze = buildMarkEntry({ status: 'snoozed', snoozedUntil: '2027-01-12T19:30:00.000Z' });

  it.each(['19:56', '20:30'])('has lapsed at %s if the next dose was taken at 19:55', (time) => {
    const mark = buildMarkEntry({ time: '20:00', markedAt: '2027-01-12T18:55:00.000Z' });

    expect(listItems([twiceDaily, snooze, mark], { time })).toMatchObject([
      { status: 'unrecorded' },
      { status: 'taken' },
    ]);
  });

  it('lapses when the next dose is due', () => {
    expect(listItems([twiceDaily, snooze], { time: '20:30' })).toMatchObject([
      { status: 'unrecorded' },
      { status: 'due' },
    ]);
  });

  it('is upcoming again after its time is moved past the snooze', () => {
    const mark = buildMarkEntry({ status: 'snoozed', snoozedUntil: '2027-01-12T07:30:00.000Z' });

    expect(
      listItems([buildEditedEntry({ times: ['10:00'] }), mark], { time: '09:00' }),
    ).toMatchObject([{ time: '10:00', status: 'upcoming' }]);
  });
});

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

describe('a weekly dose on Tuesday', () => {
  const schedule = buildScheduleEntry(onWeekdays(2));

  it.each([
    [true, 'yesterday, before its weekday was moved', { date: YESTERDAY }],
    [true, 'on Saturday as an extra dose', { date: '2027-01-09', occurrence: null }],
    [true, 'on Friday under a replaced schedule', { date: '2027-01-08', scheduleId: 'schedule-2' }],
    [false, 'a week ago', { date: '2027-01-05' }],
  ])('has isTooSoon=%s if the medicine was taken %s', (isTooSoon, _name, markFields) => {
    expect(listItems([schedule, buildMarkEntry(markFields)])).toMatchObject([{ isTooSoon }]);
  });

  it('is not too soon after the dose of a schedule for the other days', () => {
    const otherSchedule = buildScheduleEntry(onWeekdays(3, 4, 5, 6, 0, 1), 'schedule-2');
    const mark = buildMarkEntry({ date: YESTERDAY, scheduleId: 'schedule-2' });

    expect(listItems([schedule, otherSchedule, mark])).toMatchObject([{ isTooSoon: false }]);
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

describe('after midnight', () => {
  const schedule = buildScheduleEntry({ times: ['23:30'] });

  it('keeps the open dose of the evening due', () => {
    expect(listItems([schedule], { time: '00:10' })).toMatchObject([
      { date: YESTERDAY, status: 'due' },
      { date: TODAY, status: 'upcoming' },
    ]);
  });

  it('omits a dose that was taken before midnight', () => {
    const mark = buildMarkEntry({
      date: YESTERDAY,
      time: '23:30',
      markedAt: '2027-01-11T22:35:00.000Z',
    });

    expect(listItems([schedule, mark], { time: '00:10' })).toMatchObject([{ date: TODAY }]);
  });

  it('lists a dose that was taken before midnight and again after it', () => {
    const marks = ['2027-01-11T22:35:00.000Z', '2027-01-11T23:05:00.000Z'].map((markedAt) =>
      buildMarkEntry({ date: YESTERDAY, time: '23:30', markedAt }),
    );

    expect(listItems([schedule, ...marks], { time: '00:10' })[0].marks).toHaveLength(2);
  });

  it('leaves the open dose to the log after six hours', () => {
    expect(listItems([schedule], { time: '05:30' })).toMatchObject([{ date: TODAY }]);
  });
});

describe('an earlier day', () => {
  it('shows an unmarked dose as unrecorded', () => {
    expect(listItems([buildScheduleEntry()], { date: YESTERDAY })).toMatchObject([
      { status: 'unrecorded' },
    ]);
  });

  it('shows no dose from before the schedule was entered', () => {
    const value = keepDosageHistory({ ...buildSchedule(), history: [] }, null, TODAY);

    expect(listItems([buildEntry('schedule', value)], { date: YESTERDAY })).toEqual([]);
  });
});

describe('listSnoozeDates', () => {
  it('offers no time at which the next dose is due', () => {
    const [dose] = listItems([buildScheduleEntry({ times: ['08:00', '12:30'] })]);

    expect(listSnoozeDates(dose, new Date(`${TODAY}T12:00`))).toEqual([new Date(`${TODAY}T12:10`)]);
  });

  it.each([
    ['07:00:00', '08:10'],
    ['09:00:45', '09:10'],
  ])('at %s first offers %s for a dose at 08:00', (time, expectedTime) => {
    const dates = listSnoozeDates(
      { date: TODAY, time: '08:00', lapseTimestamp: Infinity },
      new Date(`${TODAY}T${time}`),
    );

    expect(dates[0]).toEqual(new Date(`${TODAY}T${expectedTime}`));
  });
});

describe('truncateAgenda', () => {
  const now = new Date(`${TODAY}T12:00`);

  it('keeps a dose that was just marked', () => {
    const items = listItems([
      buildScheduleEntry({ times: ['08:00', '20:00'] }),
      buildMarkEntry({ markedAt: now.toISOString() }),
    ]);

    expect(truncateAgenda(items, 1, now).visibleItems).toMatchObject([{ status: 'taken' }]);
  });

  it.each([
    ['omits taken doses', 5, ['09:00', '10:00', '18:00', '20:00']],
    ['omits the latest doses next', 3, ['09:00', '10:00', '18:00']],
    ['never omits a due dose', 1, ['09:00', '10:00']],
  ])('%s', (_name, maxCount, expectedTimes) => {
    const items = listItems([
      buildScheduleEntry({ times: ['08:00', '09:00', '20:00'] }),
      buildEntry('medicine', { name: 'Ibuprofen' }, 'medicine-2'),
      buildScheduleEntry({ medicineId: 'medicine-2', times: ['10:00', '18:00'] }, 'schedule-2'),
      buildMarkEntry(),
    ]);

    expect(truncateAgenda(items, maxCount, now).visibleItems.map(({ time }) => time)).toEqual(
      expectedTimes,
    );
  });
});
