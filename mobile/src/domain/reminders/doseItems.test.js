import { listSnoozeDates } from './doseItems';
import {
  TODAY,
  YESTERDAY,
  buildEditedEntry,
  buildMarkEntry,
  buildScheduleEntry,
  listItems,
} from '../../../test/factories/agenda';
import { buildEntry } from '../../../test/factories/record';
import { buildSchedule, onWeekdays } from '../../../test/factories/reminders';
import { keepDosageHistory } from '../record/dosageHistory';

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

describe('a weekly dose on Tuesday', () => {
  const schedule = buildScheduleEntry(onWeekdays(2));

  it.each([
    [true, 'yesterday, before its weekday was moved', { date: YESTERDAY }],
    [
      true,
      'on Saturday as an extra dose',
      { date: '2027-01-09', markedAt: '2027-01-09T07:00:00.000Z', occurrence: null },
    ],
    [true, 'on Friday under a replaced schedule', { date: '2027-01-08', scheduleId: 'schedule-2' }],
    [false, 'a week ago', { date: '2027-01-05' }],
  ])('has isTooSoon=%s if the medicine was taken %s', (isTooSoon, _name, markFields) => {
    expect(listItems([schedule, buildMarkEntry(markFields)])).toMatchObject([{ isTooSoon }]);
  });

  it('is not too soon after the dose of a schedule for the other days', () => {
    const otherSchedule = buildScheduleEntry(onWeekdays(3, 4, 5, 6, 0, 1), 'schedule-2');
    const mark = buildMarkEntry({
      date: YESTERDAY,
      markedAt: '2027-01-11T07:04:00.000Z',
      scheduleId: 'schedule-2',
    });

    expect(listItems([schedule, otherSchedule, mark])).toMatchObject([{ isTooSoon: false }]);
  });
});

describe('a dose after a late one', () => {
  it.each([
    [true, ['08:00', '20:00'], '19:55'],
    [false, ['08:00', '20:00'], '17:30'],
    [false, ['08:00', '09:00'], '08:10'],
  ])(
    'has isTooSoon=%s with the times %j if the first was taken at %s',
    (isTooSoon, times, time) => {
      const mark = buildMarkEntry({ markedAt: new Date(`${TODAY}T${time}`).toISOString() });

      expect(listItems([buildScheduleEntry({ times }), mark], { time })[1]).toMatchObject({
        isTooSoon,
      });
    },
  );

  it('is too soon at 00:15 if that of the night before was taken at 23:58', () => {
    const markedAt = new Date(`${YESTERDAY}T23:58`).toISOString();
    const mark = buildMarkEntry({ date: YESTERDAY, time: '00:15', markedAt });

    const items = listItems([buildScheduleEntry({ times: ['00:15'] }), mark], { time: '00:15' });

    expect(items).toMatchObject([{ status: 'due', isTooSoon: true }]);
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
