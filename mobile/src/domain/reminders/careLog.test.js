import { getCurrentFirstDate, listCareEvents, listEpisodes } from './careLog';
import { buildEntries, buildEntry } from '../../../test/factories/record';
import { addCalendarDays } from '../../utils/calendar';

const OCCURRENCE = { scheduleId: 'schedule-1', doseId: '20:00', time: '20:00' };
const DAY = { personId: 'self', firstDate: '2027-01-12', lastDate: '2027-01-12' };

const toIsoText = (time) => new Date(time).toISOString();
const listTimestamps = (entryList, filter = DAY) =>
  listCareEvents(buildEntries(entryList), filter).map(({ timestamp }) => timestamp);
const buildEvent = (date, fields) => ({ timestamp: Date.parse(`${date}T12:00`), ...fields });
const listRanges = (events) =>
  listEpisodes(events).map(({ firstDate, lastDate }) => [firstDate, lastDate]);

describe('listCareEvents', () => {
  it('lists yesterday’s dose on the day on which it was taken', () => {
    const takenAt = toIsoText('2027-01-12T01:45');
    const intake = buildEntry('intake', { date: '2027-01-11', occurrence: OCCURRENCE, takenAt });

    expect(listTimestamps([intake])).toEqual([Date.parse(takenAt)]);
  });

  it('lists a dose without takenAt at its planned time', () => {
    const intake = buildEntry('intake', { occurrence: OCCURRENCE, takenAt: null });

    expect(listTimestamps([intake])).toEqual([Date.parse('2027-01-12T20:00')]);
  });

  it.each([
    ['intake', { status: 'skipped', takenAt: null, occurrence: OCCURRENCE }],
    ['intake', { personId: 'other' }],
    ['temperature', { personId: 'other' }],
    ['temperature', { measuredAt: toIsoText('2027-01-13T00:00') }],
  ])('omits the %s %j', (kind, fields) => {
    expect(listTimestamps([buildEntry(kind, fields)])).toEqual([]);
  });

  it('includes the temperatures of a person who was merged into this one', () => {
    const person = buildEntry('person', { formerIds: ['former'] }, 'self');

    const timestamps = listTimestamps([person, buildEntry('temperature', { personId: 'former' })]);

    expect(timestamps).toHaveLength(1);
  });
});

describe('listEpisodes', () => {
  it('starts a new episode after three days without an event', () => {
    const events = ['2027-01-01', '2027-01-04', '2027-01-08'].map((date) => buildEvent(date));

    expect(listRanges(events)).toEqual([
      ['2027-01-08', '2027-01-08'],
      ['2027-01-01', '2027-01-04'],
    ]);
  });

  it('limits an episode to 14 days', () => {
    const dates = Array.from({ length: 20 }, (_, index) => addCalendarDays('2027-01-01', index));

    expect(listRanges(dates.map((date) => buildEvent(date)))).toEqual([
      ['2027-01-07', '2027-01-20'],
      ['2027-01-01', '2027-01-06'],
    ]);
  });

  it('makes no episode of scheduled doses', () => {
    expect(listRanges([buildEvent('2027-01-01', { occurrence: OCCURRENCE })])).toEqual([]);
  });
});

it.each([
  ['2027-01-09', '2027-01-05'],
  ['2027-01-08', '2027-01-11'],
])('opens the log after an episode until %s on %s', (lastDate, expected) => {
  expect(getCurrentFirstDate([{ firstDate: '2027-01-05', lastDate }], '2027-01-12')).toBe(expected);
});
