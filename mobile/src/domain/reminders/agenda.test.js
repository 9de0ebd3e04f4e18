import { truncateAgenda } from './agenda';
import {
  TODAY,
  YESTERDAY,
  buildMarkEntry,
  buildScheduleEntry,
  listItems,
} from '../../../test/factories/agenda';
import { buildEntry } from '../../../test/factories/record';
import { buildVaccinationReminder, onWeekdays } from '../../../test/factories/reminders';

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

describe('truncateAgenda', () => {
  const now = new Date(`${TODAY}T12:00`);

  it('keeps a dose that was just marked', () => {
    const items = listItems([
      buildScheduleEntry({ times: ['08:00', '20:00'] }),
      buildMarkEntry({ markedAt: now.toISOString() }),
    ]);

    expect(truncateAgenda(items, 1, now).visibleItems).toMatchObject([{ status: 'taken' }]);
  });

  it('prefers an open dose to one that was marked half an hour ago', () => {
    const items = listItems([
      buildScheduleEntry({ times: ['08:00', '20:00'] }),
      buildMarkEntry({ markedAt: new Date(`${TODAY}T11:30`).toISOString() }),
    ]);

    expect(truncateAgenda(items, 1, now).visibleItems).toMatchObject([{ status: 'upcoming' }]);
  });

  it.each([
    ['11:30', 1],
    ['11:00', 0],
  ])('lists an appointment of %s %i times at noon', (time, count) => {
    const items = listItems([buildEntry('reminder', buildVaccinationReminder({ time }))]);

    expect(truncateAgenda(items, 3, now).visibleItems).toHaveLength(count);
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
