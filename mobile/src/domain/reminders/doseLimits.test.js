/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check';

import { getStrictestLimits, listExceededLimits, summarizeDoses } from './doseLimits';

const MINUTE_MS = 60_000;
const LIMITS = { minIntervalMinutes: 360, maxCountPer24Hours: 3 };
const NO_LIMITS = { minIntervalMinutes: null, maxCountPer24Hours: null };

const toTimestamp = (time) => new Date(time).getTime();
const checkTimes = (otherTimes, time, limits = LIMITS) =>
  listExceededLimits(limits, otherTimes.map(toTimestamp), toTimestamp(time));
const summarizeTimes = (times, now) =>
  summarizeDoses(LIMITS, times.map(toTimestamp), new Date(now));

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('listExceededLimits', () => {
  it.each([
    ['midnight', '2027-01-11T22:30', '2027-01-12T02:00', 210],
    ['the end of a year', '2026-12-31T23:00', '2027-01-01T04:59', 359],
    ['the start of daylight saving', '2027-03-27T23:00', '2027-03-28T05:00', 300],
    ['a later dose', '2027-01-12T09:00', '2027-01-12T07:00', 120],
  ])('measures elapsed time across %s', (_name, otherTime, time, value) => {
    expect(checkTimes([otherTime], time)).toEqual([{ type: 'interval', value, limit: 360 }]);
  });

  it('accepts five hours on the clock at the end of daylight saving', () => {
    expect(checkTimes(['2027-10-30T23:00'], '2027-10-31T04:00')).toEqual([]);
  });

  it('ignores the seconds, which the app does not show', () => {
    expect(checkTimes(['2027-01-12T07:40:55'], '2027-01-12T13:40:05')).toEqual([]);
  });

  it.each([
    ['2027-01-12T07:59', [{ type: 'count', value: 4, limit: 3 }]],
    ['2027-01-12T08:00', []],
  ])('counts the 24 hours before %s', (time, expected) => {
    const otherTimes = ['2027-01-11T08:00', '2027-01-11T14:00', '2027-01-11T20:00'];

    expect(checkTimes(otherTimes, time)).toEqual(expected);
  });

  it('counts the later doses of one that is entered afterwards', () => {
    const otherTimes = ['2027-01-11T08:00', '2027-01-11T20:00', '2027-01-12T02:00'];

    expect(checkTimes(otherTimes, '2027-01-11T14:00')).toEqual([
      { type: 'count', value: 4, limit: 3 },
    ]);
  });

  it('assumes no limit that the user did not enter', () => {
    const otherTimes = Array(20).fill('2027-01-12T08:00');

    expect(checkTimes(otherTimes, '2027-01-12T08:00', NO_LIMITS)).toEqual([]);
  });
});

describe('summarizeDoses', () => {
  it('gives the time since the last dose and the end of the interval', () => {
    expect(summarizeTimes(['2027-01-11T08:00', '2027-01-12T07:40'], '2027-01-12T09:40')).toEqual({
      elapsedMinutes: 120,
      recentCount: 1,
      nextTimestamp: toTimestamp('2027-01-12T13:40'),
    });
  });

  it('counts a dose from a phone whose clock is ahead', () => {
    expect(summarizeTimes(['2027-01-12T09:45'], '2027-01-12T09:40')).toEqual({
      elapsedMinutes: 0,
      recentCount: 1,
      nextTimestamp: toTimestamp('2027-01-12T15:45'),
    });
  });

  it('has no next time without a dose', () => {
    expect(summarizeTimes([], '2027-01-12T09:40').nextTimestamp).toBeNull();
  });

  it('names the first minute at which no limit is exceeded', () => {
    const now = new Date('2027-03-28T12:00');
    const limitsArbitrary = fc.record({
      minIntervalMinutes: fc.option(fc.integer({ min: 1, max: 2880 })),
      maxCountPer24Hours: fc.option(fc.integer({ min: 1, max: 6 })),
    });
    const agesArbitrary = fc.array(fc.integer({ min: 0, max: 3000 * MINUTE_MS }), { maxLength: 9 });
    fc.assert(
      fc.property(limitsArbitrary, agesArbitrary, (limits, agesMs) => {
        const timestamps = agesMs.map((ageMs) => now - ageMs);
        const isExceeded = (timestamp) =>
          listExceededLimits(limits, timestamps, timestamp).length > 0;

        const { nextTimestamp } = summarizeDoses(limits, timestamps, now);

        expect(isExceeded(nextTimestamp ?? now.getTime())).toBe(false);
        expect(nextTimestamp === null || isExceeded(nextTimestamp - MINUTE_MS)).toBe(true);
      }),
      { seed: 16, numRuns: 300 },
    );
  });
});

it('takes the longest interval and the lowest maximum as the strictest limits', () => {
  const otherLimits = { minIntervalMinutes: 480, maxCountPer24Hours: 4 };

  expect(getStrictestLimits([LIMITS, otherLimits, NO_LIMITS])).toEqual({
    minIntervalMinutes: 480,
    maxCountPer24Hours: 3,
  });
});
