import { millisecondsInMinute } from 'date-fns/constants';

import { getDueDate, listDoseItems } from './agenda';
import { WEEKDAYS, addCalendarDays, getEarliestDate, getWeekday } from '../../utils/calendar';
import { toCalendarDate, toClockTime, toLocalDate } from '../../utils/dates';
import {
  MAX_REQUEST_COUNT,
  buildContinuationEvent,
} from '../notifications/buildNotificationRequests';
import { listPossibleValues } from '../record/alternatives';
import {
  findNextPeriodDate,
  getIntervalDayCount,
  isAsNeeded,
  listPeriodDoses,
  listRemainingPeriods,
} from '../record/dosages';
import { isSwitchedOn } from '../record/schedules';

export const FOLLOW_UP_MINUTES = 30;
const FOLLOW_UP_DAY_COUNT = 7;
const MAX_REPEATING_REQUEST_COUNT = 40;
// Without a horizon, one dose a fortnight would take all requests for years ahead.
const HORIZON_DAY_COUNT = 90;
const MIN_EVENT_COUNT = 8;
// A time of day with a dose on each of this many days can repeat although its dosage has an end.
const LASTING_DAY_COUNT = 14;
const DOSE_DATA = { topic: 'dose' };

/** @typedef {import('../notifications/buildNotificationRequests').RepeatingTrigger} RepeatingTrigger */

/** Lists the remaining periods that notify, of every option of a disputed dosage. */
function listPeriods(entries, today) {
  return [...entries.schedule.values()]
    .filter(isSwitchedOn)
    .flatMap(listPossibleValues)
    .filter(({ medicineId, history }) => history.length > 0 && entries.medicine.has(medicineId))
    .flatMap(({ dosage }) => listRemainingPeriods(dosage, today))
    .filter((period) => !isAsNeeded(period));
}

/** Returns the `weekdays` on which the period can have doses. If it `isWeekly`, it has them every week. */
function getWeeklyPattern({ startDate, recurrence }) {
  if (recurrence.type !== 'interval')
    return { weekdays: recurrence.weekdays ?? WEEKDAYS, isWeekly: true };
  const dayCount = getIntervalDayCount(recurrence);
  return {
    weekdays: dayCount % WEEKDAYS.length === 0 ? [getWeekday(startDate)] : WEEKDAYS,
    isWeekly: WEEKDAYS.length % dayCount === 0,
  };
}

/**
 * Returns `isOpen(date, time)` for a scheduled time: whether one of its doses has no mark.
 * Only `recentDoses`, which end on `lastDate`, can have one.
 */
function createOpenCheck(recentDoses, lastDate) {
  const openKeys = new Set(
    recentDoses
      .filter(({ mark }) => mark === null)
      .flatMap(({ date, options }) => options.filter(Boolean).map(({ time }) => `${date}/${time}`)),
  );
  return (date, time) => date > lastDate || openKeys.has(`${date}/${time}`);
}

/** Returns `{ time, weekdays }` for each dose that repeats every week, has started and has no end. */
function listEndlessTimes(periods, today) {
  return periods
    .filter(({ startDate, endDate }) => startDate <= today && endDate === null)
    .flatMap((period) => {
      const { weekdays, isWeekly } = getWeeklyPattern(period);
      return isWeekly ? period.doses.map(({ time }) => ({ time, weekdays })) : [];
    });
}

/**
 * A repeating trigger cannot omit one day, so a weekday whose next doses are all marked gets none.
 *
 * @returns {RepeatingTrigger[]} Daily triggers come first, because each of them covers the most doses.
 */
function listRepeatingTriggers(repeatingTimes, isOpen, now) {
  const today = toCalendarDate(now);
  const isSilenced = (weekday, time) =>
    [today, addCalendarDays(today, 1)].some(
      (date) =>
        getWeekday(date) === weekday && !isOpen(date, time) && toLocalDate(date, time) > now,
    );
  const weekdaysByTime = new Map();
  for (const { time, weekdays } of repeatingTimes) {
    const openWeekdays = weekdays.filter((weekday) => !isSilenced(weekday, time));
    weekdaysByTime.set(time, new Set([...(weekdaysByTime.get(time) ?? []), ...openWeekdays]));
  }

  const dailyTriggers = [];
  const weeklyTriggers = [];
  for (const time of [...weekdaysByTime.keys()].sort()) {
    const weekdays = WEEKDAYS.filter((weekday) => weekdaysByTime.get(time).has(weekday));
    if (weekdays.length === WEEKDAYS.length)
      dailyTriggers.push({ time, weekday: null, data: DOSE_DATA });
    else weeklyTriggers.push(...weekdays.map((weekday) => ({ time, weekday, data: DOSE_DATA })));
  }
  return [...dailyTriggers, ...weeklyTriggers].slice(0, MAX_REPEATING_REQUEST_COUNT);
}

const hasTrigger = (triggers, weekday, time) =>
  triggers.some(
    (trigger) => trigger.time === time && (trigger.weekday === null || trigger.weekday === weekday),
  );

function isInstantCovered(triggers, timestamp) {
  const time = toClockTime(timestamp);
  // When daylight saving ends, a time of day occurs twice, and a trigger fires only the first time.
  return (
    hasTrigger(triggers, new Date(timestamp).getDay(), time) &&
    toLocalDate(toCalendarDate(timestamp), time).getTime() === timestamp
  );
}

const isPeriodCovered = (triggers, period) =>
  getWeeklyPattern(period).weekdays.every((weekday) =>
    period.doses.every(({ time }) => hasTrigger(triggers, weekday, time)),
  );

function listTimes(periods, date) {
  const doses = periods.flatMap((period) => listPeriodDoses(period, date));
  return [...new Set(doses.map(({ time }) => time))].sort();
}

/** Returns the times of day that have a dose on each of the LASTING_DAY_COUNT days after `today`. */
function listLastingTimes(periods, today) {
  const [firstTimes, ...laterTimes] = Array.from({ length: LASTING_DAY_COUNT }, (_, index) =>
    listTimes(periods, addCalendarDays(today, index + 1)),
  );
  return firstTimes.filter((time) => laterTimes.every((times) => times.includes(time)));
}

/** Returns the first instant at which a trigger for one of `lastingTimes` would fire without a dose. */
function findEndTimestamp(periods, lastingTimes, today) {
  const endDates = periods.map(({ endDate }) => endDate).filter(Boolean);
  const dates = endDates
    .flatMap((endDate) =>
      Array.from({ length: WEEKDAYS.length + 1 }, (_, index) => addCalendarDays(endDate, index)),
    )
    .filter((date) => date > today);
  for (const date of [...new Set(dates)].sort()) {
    const times = listTimes(periods, date);
    const endedTime = lastingTimes.find((time) => !times.includes(time));
    if (endedTime) return toLocalDate(date, endedTime).getTime();
  }
  return null;
}

/** Yields `{ date, times }` for each day from `firstDate` on that has doses, possibly without end. */
function* iterateDoseDays(periods, firstDate) {
  let nextDates = periods.map((period) => findNextPeriodDate(period, firstDate));
  while (nextDates.some(Boolean)) {
    const date = getEarliestDate(nextDates.filter(Boolean));
    const duePeriods = periods.filter((_period, index) => nextDates[index] === date);
    yield { date, times: listTimes(duePeriods, date) };
    nextDates = nextDates.map((nextDate, index) =>
      nextDate === date ? findNextPeriodDate(periods[index], addCalendarDays(date, 1)) : nextDate,
    );
  }
}

const buildEvents = (timestamps, topic) =>
  [...new Set(timestamps)].map((timestamp) => ({
    id: `${topic}-${timestamp}`,
    timestamp,
    data: { topic },
  }));

/** Lists the open doses that `triggers` do not cover, until MAX_REQUEST_COUNT or the horizon is exceeded. */
function listDoseTimestamps({ periods, triggers, isOpen, needsRequest }, today) {
  const horizonDate = addCalendarDays(today, HORIZON_DAY_COUNT);
  const uncoveredPeriods = periods.filter((period) => !isPeriodCovered(triggers, period));
  const timestamps = [];
  for (const { date, times } of iterateDoseDays(uncoveredPeriods, today)) {
    const dayTimestamps = times
      .filter((time) => !hasTrigger(triggers, getWeekday(date), time) && isOpen(date, time))
      .map((time) => toLocalDate(date, time).getTime())
      .filter(needsRequest);
    const isFull =
      timestamps.length > MAX_REQUEST_COUNT ||
      (date > horizonDate && timestamps.length >= MIN_EVENT_COUNT);
    if (isFull && dayTimestamps.length > 0)
      return { timestamps, omittedTimestamp: Math.min(...dayTimestamps) };
    timestamps.push(...dayTimestamps);
  }
  return { timestamps, omittedTimestamp: null };
}

/** Returns the `triggers` for `repeatingTimes`, and the result of `listDoseTimestamps` for the other doses. */
function planDoses(repeatingTimes, { periods, isOpen, now }) {
  const triggers = listRepeatingTriggers(repeatingTimes, isOpen, now);
  const needsRequest = (timestamp) =>
    timestamp > now.getTime() && !isInstantCovered(triggers, timestamp);
  const datedDoses = listDoseTimestamps(
    { periods, triggers, isOpen, needsRequest },
    toCalendarDate(now),
  );
  return { triggers, needsRequest, ...datedDoses };
}

/**
 * If one request for each dose with an end does not fit, the lasting times repeat instead. Their
 * triggers go on until the app is opened, so `endTimestamp` is when the user must be told.
 */
function planFittingDoses(context) {
  const { periods, now } = context;
  const today = toCalendarDate(now);
  const endlessTimes = listEndlessTimes(periods, today);
  const plan = planDoses(endlessTimes, context);
  if (plan.triggers.length + plan.timestamps.length <= MAX_REQUEST_COUNT) return plan;
  const lastingTimes = listLastingTimes(periods, today);
  const dailyTimes = lastingTimes.map((time) => ({ time, weekdays: WEEKDAYS }));
  return {
    ...planDoses([...endlessTimes, ...dailyTimes], context),
    endTimestamp: findEndTimestamp(periods, lastingTimes, today),
  };
}

/** A snooze that would end after its dose has lapsed does not notify. */
function listSnoozeTimestamps(recentDoses) {
  return recentDoses
    .filter((dose) => dose.status === 'snoozed' && getDueDate(dose) < dose.lapseTimestamp)
    .map((dose) => getDueDate(dose).getTime());
}

function listFollowUpTimestamps({ periods, recentDoses }, laterDate) {
  const delayMs = FOLLOW_UP_MINUTES * millisecondsInMinute;
  const timestamps = recentDoses
    .filter(
      (dose) => dose.mark === null && getDueDate(dose).getTime() + delayMs < dose.lapseTimestamp,
    )
    .map((dose) => getDueDate(dose).getTime());
  const lastDate = addCalendarDays(laterDate, FOLLOW_UP_DAY_COUNT - 2);
  for (const { date, times } of iterateDoseDays(periods, laterDate)) {
    if (date > lastDate) break;
    timestamps.push(...times.map((time) => toLocalDate(date, time).getTime()));
  }
  return timestamps.map((timestamp) => timestamp + delayMs);
}

/** @returns {import('../notifications/buildNotificationRequests').AreaNotifications} */
export function buildDoseNotifications(entries, { now, isFollowUpEnabled }) {
  const today = toCalendarDate(now);
  const recentRange = {
    firstDate: addCalendarDays(today, -1),
    lastDate: addCalendarDays(today, 1),
  };
  const recentDoses = listDoseItems(entries, { ...recentRange, now }).filter(
    ({ isNotifying }) => isNotifying,
  );
  const periods = listPeriods(entries, today);
  const isOpen = createOpenCheck(recentDoses, recentRange.lastDate);
  const { triggers, needsRequest, timestamps, omittedTimestamp, endTimestamp } = planFittingDoses({
    periods,
    isOpen,
    now,
  });
  const firstTimestamps = [
    ...timestamps,
    ...listSnoozeTimestamps(recentDoses).filter(needsRequest),
  ];
  const followUpTimestamps = isFollowUpEnabled
    ? listFollowUpTimestamps({ periods, recentDoses }, addCalendarDays(recentRange.lastDate, 1))
    : [];
  return {
    repeatingTriggers: triggers,
    events: buildEvents(endTimestamp ? [endTimestamp] : [], 'dosageEnd'),
    lowPriorityEvents: [
      ...buildEvents(firstTimestamps, 'dose'),
      ...(omittedTimestamp ? [buildContinuationEvent(omittedTimestamp)] : []),
    ],
    followUpEvents: buildEvents(
      [...new Set(followUpTimestamps)].filter(
        (timestamp) => needsRequest(timestamp) && !firstTimestamps.includes(timestamp),
      ),
      'doseFollowUp',
    ),
  };
}
