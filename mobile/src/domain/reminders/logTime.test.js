/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import { getIntendedDate, resolveInstant } from './logTime';

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('resolveInstant', () => {
  const REPEATED_TIME = { date: '2027-10-31', time: '02:30' };
  const now = new Date('2027-10-31T08:00+01:00');

  it('keeps the initial instant while the fields are unchanged', () => {
    const initialInstant = new Date('2027-10-31T02:30:17+02:00');

    expect(resolveInstant(REPEATED_TIME, { initialInstant, now })).toBe(initialInstant);
  });

  it.each([
    ['2027-10-31T08:00+01:00', '2027-10-31T02:30+01:00'],
    ['2027-10-31T02:10+01:00', '2027-10-31T02:30+02:00'],
  ])('takes the latest past occurrence of a repeated time at %s', (nowTime, expected) => {
    const context = { initialInstant: now, now: new Date(nowTime) };

    expect(resolveInstant(REPEATED_TIME, context)).toEqual(new Date(expected));
  });
});

describe('getIntendedDate', () => {
  it.each([
    ['23:50', '2027-02-01T00:20', '2027-01-31'],
    ['00:10', '2027-02-01T00:20', '2027-02-01'],
    ['14:05', '2027-02-01T14:00', '2027-02-01'],
  ])('puts %s, entered at %s, on %s', (time, now, expected) => {
    expect(getIntendedDate({ date: '2027-02-01', time }, new Date(now))).toBe(expected);
  });
});
