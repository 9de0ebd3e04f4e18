/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check';

import { buildDoseNotifications } from './doseNotifications';
import { buildSchedule } from '../../../test/factories/reminders';
import { listFiringTimestamps } from '../../../test/listFiringTimestamps';
import { toCalendarDate } from '../../utils/dates';
import { buildNotificationRequests } from '../notifications/buildNotificationRequests';

const DAY_MS = 86_400_000;
const SIMULATED_DAY_COUNT = 45;
const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 60 };

// Santiago changes at midnight, and Lord Howe Island by half an hour.
const CLOCK_CHANGES = [
  { timeZone: 'Europe/Berlin', date: '2027-03-28', shiftMinutes: 60 },
  { timeZone: 'Europe/Berlin', date: '2027-10-31', shiftMinutes: -60 },
  { timeZone: 'America/New_York', date: '2027-03-14', shiftMinutes: 60 },
  { timeZone: 'America/New_York', date: '2027-11-07', shiftMinutes: -60 },
  { timeZone: 'America/Santiago', date: '2027-09-05', shiftMinutes: 60 },
  { timeZone: 'America/Santiago', date: '2027-04-04', shiftMinutes: -60 },
  { timeZone: 'Australia/Lord_Howe', date: '2027-10-03', shiftMinutes: 30 },
  { timeZone: 'Australia/Lord_Howe', date: '2027-04-04', shiftMinutes: -30 },
  { timeZone: 'Pacific/Kiritimati', date: '2027-12-31', shiftMinutes: 0 },
];

// These include each zone's skipped and repeated hour.
const NIGHT_TIMES = ['00:00', '00:20', '01:45', '02:10', '23:30'];
const DAY_TIMES = ['07:00', '08:00', '12:15', '14:00', '17:50', '20:00', '22:00'];

const scenarioArbitrary = fc.record({
  minutesBeforeChange: fc.integer({ min: -12 * 60, max: 4 * 24 * 60 }),
  rules: fc.array(
    fc.record({
      times: fc.subarray([...NIGHT_TIMES, ...DAY_TIMES], { minLength: 1 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      startOffset: fc.integer({ min: -6, max: 6 }),
      dayCount: fc.option(fc.integer({ min: 1, max: 30 }), { nil: Infinity, freq: 2 }),
    }),
    { minLength: 1, maxLength: 5 },
  ),
});

const createLocalDate = (now, dayOffset, hour = 12, minute = 0) =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute);

function buildScenario({ minutesBeforeChange, rules }, changeDate) {
  const now = new Date(Date.parse(changeDate) - minutesBeforeChange * 60_000);
  const getDate = (dayOffset) => toCalendarDate(createLocalDate(now, dayOffset));
  const schedules = rules.map(({ times, weekdays, startOffset, dayCount }) =>
    buildSchedule({
      times,
      weekdays,
      startDate: getDate(startOffset),
      endDate: dayCount === Infinity ? null : getDate(startOffset + dayCount - 1),
    }),
  );
  const doseNotifications = buildDoseNotifications({ schedules, marks: [] }, now);
  return { now, requests: buildNotificationRequests([doseNotifications], now) };
}

function listExpectedTimestamps(rules, now, horizon) {
  const timestamps = new Set();
  for (const { times, weekdays, startOffset, dayCount } of rules) {
    const lastOffset = Math.min(startOffset + dayCount - 1, SIMULATED_DAY_COUNT + 1);
    for (let offset = startOffset; offset <= lastOffset; offset += 1) {
      if (!weekdays.includes(createLocalDate(now, offset).getDay())) continue;
      for (const time of times) {
        timestamps.add(createLocalDate(now, offset, ...time.split(':').map(Number)).getTime());
      }
    }
  }
  return [...timestamps]
    .filter((timestamp) => timestamp > now && timestamp <= horizon)
    .sort((first, second) => first - second);
}

function getHorizon(requests, now) {
  const continuation = requests.find(({ data }) => data.topic === 'continuation');
  const simulationEnd = now.getTime() + SIMULATED_DAY_COUNT * DAY_MS;
  return new Date(Math.min(continuation?.trigger.timestamp ?? Infinity, simulationEnd));
}

describe.each(CLOCK_CHANGES)('in $timeZone around $date', ({ timeZone, date, shiftMinutes }) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`runs on a clock that shifts by ${shiftMinutes} minutes`, () => {
    const getOffset = (dayOffset) =>
      new Date(Date.parse(date) + dayOffset * DAY_MS).getTimezoneOffset();

    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    expect(getOffset(-1) - getOffset(1)).toBe(shiftMinutes);
  });

  it('plans at most 64 requests, each with its own id', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const ids = buildScenario(scenario, date).requests.map(({ id }) => id);

      expect(ids.length).toBeLessThanOrEqual(64);
      expect(new Set(ids).size).toBe(ids.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('notifies exactly once for each scheduled time up to the horizon', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { now, requests } = buildScenario(scenario, date);
      const horizon = getHorizon(requests, now);

      expect(listFiringTimestamps(requests, now, horizon)).toEqual(
        listExpectedTimestamps(scenario.rules, now, horizon),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
