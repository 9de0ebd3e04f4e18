/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check';

import { listDoseItems } from './doseItems';
import { buildDoseNotifications } from './doseNotifications';
import { buildEntries, buildEntry, buildPeriod } from '../../../test/factories/record';
import { buildSchedule } from '../../../test/factories/reminders';
import { listFiringTimestamps } from '../../../test/listFiringTimestamps';
import { toCalendarDate } from '../../utils/dates';
import { buildNotificationRequests } from '../notifications/buildNotificationRequests';

const DAY_MS = 86_400_000;
const SIMULATED_DAY_COUNT = 45;
const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 20 };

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

const recurrenceArbitrary = fc.oneof(
  fc.constant({ type: 'daily' }),
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('interval'),
    count: fc.integer({ min: 1, max: 8 }),
    unit: fc.constantFrom('day', 'week'),
  }),
  fc.constant({ type: 'asNeeded', amount: '' }),
);

// A rule with several steps is a taper. Only its last step can be without an end.
const ruleArbitrary = fc.record({
  startOffset: fc.integer({ min: -20, max: 6 }),
  hasEnd: fc.boolean(),
  steps: fc.array(
    fc.record({
      times: fc.subarray([...NIGHT_TIMES, ...DAY_TIMES], { minLength: 1 }),
      recurrence: recurrenceArbitrary,
      dayCount: fc.integer({ min: 1, max: 20 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

const scenarioArbitrary = fc.record({
  minutesBeforeChange: fc.integer({ min: -12 * 60, max: 4 * 24 * 60 }),
  rules: fc.array(ruleArbitrary, { minLength: 1, maxLength: 5 }),
});

const createLocalDate = (now, dayOffset, hour = 12, minute = 0) =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute);

function listSteps({ startOffset, hasEnd, steps }) {
  let firstOffset = startOffset;
  return steps.map((step, index) => {
    const isOpenEnded = !hasEnd && index === steps.length - 1;
    const offsets = {
      firstOffset,
      lastOffset: isOpenEnded ? Infinity : firstOffset + step.dayCount - 1,
    };
    firstOffset += step.dayCount;
    return { ...step, ...offsets };
  });
}

function buildScenario({ minutesBeforeChange, rules }, changeDate) {
  const now = new Date(Date.parse(changeDate) - minutesBeforeChange * 60_000);
  const getDate = (dayOffset) => toCalendarDate(createLocalDate(now, dayOffset));
  const toPeriod = ({ times, recurrence, firstOffset, lastOffset }) =>
    buildPeriod({
      times,
      recurrence,
      startDate: getDate(firstOffset),
      endDate: lastOffset === Infinity ? null : getDate(lastOffset),
    });
  const entries = buildEntries(
    rules.flatMap((rule, index) => [
      buildEntry('medicine', {}, `medicine-${index}`),
      buildEntry(
        'schedule',
        buildSchedule({ medicineId: `medicine-${index}`, periods: listSteps(rule).map(toPeriod) }),
      ),
    ]),
  );
  const buildRequests = (isFollowUpEnabled) =>
    buildNotificationRequests([buildDoseNotifications(entries, { now, isFollowUpEnabled })], now);
  return { now, entries, getDate, buildRequests };
}

function isDoseDay({ recurrence, firstOffset }, offset, now) {
  const { type, weekdays, count, unit } = recurrence;
  if (type === 'weekdays') return weekdays.includes(createLocalDate(now, offset).getDay());
  if (type === 'interval')
    return (offset - firstOffset) % (unit === 'week' ? 7 * count : count) === 0;
  return type === 'daily';
}

/** Counts the days one by one in local time, unlike the code under test. */
function listExpectedDoses(rules, now) {
  return rules.flatMap(listSteps).flatMap((step) => {
    const dayCount = Math.min(step.lastOffset, SIMULATED_DAY_COUNT + 1) - step.firstOffset + 1;
    return Array.from({ length: dayCount }, (_, index) => step.firstOffset + index)
      .filter((offset) => isDoseDay(step, offset, now))
      .flatMap((offset) => step.times.map((time) => ({ offset, time })));
  });
}

function listExpectedTimestamps(rules, now, horizon) {
  const timestamps = listExpectedDoses(rules, now).map(({ offset, time }) =>
    createLocalDate(now, offset, ...time.split(':').map(Number)).getTime(),
  );
  return [...new Set(timestamps)]
    .filter((timestamp) => timestamp > now && timestamp <= horizon)
    .sort((first, second) => first - second);
}

/** Every dose notifies up to the first request to open the app. */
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

  it('lists exactly the doses of each recurrence', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { now, entries, getDate } = buildScenario(scenario, date);

      const doses = listDoseItems(entries, { firstDate: getDate(-7), lastDate: getDate(14), now });

      const expectedDoses = listExpectedDoses(scenario.rules, now).filter(
        ({ offset }) => offset >= -7 && offset <= 14,
      );
      expect(doses.map((dose) => `${dose.date} ${dose.time}`)).toEqual(
        expectedDoses.map(({ offset, time }) => `${getDate(offset)} ${time}`).sort(),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never notifies at an instant without a dose, however long the app stays closed', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { now, buildRequests } = buildScenario(scenario, date);
      const endDate = new Date(now.getTime() + SIMULATED_DAY_COUNT * DAY_MS);

      const timestamps = listFiringTimestamps(buildRequests(false), now, endDate);

      const doseTimestamps = new Set(listExpectedTimestamps(scenario.rules, now, endDate));
      expect(timestamps.filter((timestamp) => !doseTimestamps.has(timestamp))).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('plans at most 64 requests, each with its own id', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const ids = buildScenario(scenario, date)
        .buildRequests(true)
        .map(({ id }) => id);

      expect(ids.length).toBeLessThanOrEqual(64);
      expect(new Set(ids).size).toBe(ids.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('notifies exactly once for each scheduled time up to the horizon', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { now, buildRequests } = buildScenario(scenario, date);
      const requests = buildRequests(true).filter(({ data }) => data.topic !== 'doseFollowUp');
      const horizon = getHorizon(requests, now);

      expect(listFiringTimestamps(requests, now, horizon)).toEqual(
        listExpectedTimestamps(scenario.rules, now, horizon),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
