// A repeating trigger has no first and no last day, so it serves only the times that never end.
import { WEEKDAYS, addCalendarDays, getDayDifference, getWeekday } from '../../utils/calendar';
import { toCalendarDate, toClockTime, toLocalDate } from '../../utils/dates';
import { getIntervalDayCount, listPeriodDoses } from '../record/dosages';

const MAX_REPEATING_REQUEST_COUNT = 40;
// Bounds the days that are searched for a gap before a period that has not begun.
const MAX_START_DAY_COUNT = 90;
const DOSE_DATA = { topic: 'dose' };

/** @typedef {import('../notifications/buildNotificationRequests').RepeatingTrigger} RepeatingTrigger */

export function listDoseTimes(periods, date) {
  const doses = periods.flatMap((period) => listPeriodDoses(period, date));
  return [...new Set(doses.map(({ time }) => time))].sort();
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

/** Whether `time` has a dose on all `weekdays` from `now` to `startDate`, as in a taper's earlier steps. */
function hasDosesUntil(periods, { time, weekdays, startDate }, now) {
  const today = toCalendarDate(now);
  const dayCount = getDayDifference(startDate, today);
  if (dayCount <= 0) return true;
  if (dayCount > MAX_START_DAY_COUNT) return false;
  return Array.from({ length: dayCount + 1 }, (_, index) => addCalendarDays(today, index))
    .filter((date) => weekdays.includes(getWeekday(date)))
    .every((date) => listDoseTimes(periods, date).includes(time) || toLocalDate(date, time) <= now);
}

/** Returns `{ time, weekdays }` for each dose that comes every week from `now` on, without an end. */
function listEndlessTimes(periods, now) {
  return periods
    .filter(({ endDate }) => endDate === null)
    .flatMap((period) => {
      const { weekdays, isWeekly } = getWeeklyPattern(period);
      const { startDate, doses } = period;
      return isWeekly ? doses.map(({ time }) => ({ time, weekdays, startDate })) : [];
    })
    .filter((endlessTime) => hasDosesUntil(periods, endlessTime, now));
}

/**
 * A repeating trigger cannot omit one day, so a weekday whose next doses are all marked gets none.
 *
 * @returns {RepeatingTrigger[]} Daily triggers come first, because each of them covers the most doses.
 */
export function listRepeatingTriggers(periods, isOpen, now) {
  const today = toCalendarDate(now);
  const isSilenced = (weekday, time) =>
    [today, addCalendarDays(today, 1)].some(
      (date) =>
        getWeekday(date) === weekday && !isOpen(date, time) && toLocalDate(date, time) > now,
    );
  const weekdaysByTime = new Map();
  for (const { time, weekdays } of listEndlessTimes(periods, now)) {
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

export const hasTrigger = (triggers, weekday, time) =>
  triggers.some(
    (trigger) => trigger.time === time && (trigger.weekday === null || trigger.weekday === weekday),
  );

export function isInstantCovered(triggers, timestamp) {
  const time = toClockTime(timestamp);
  // When daylight saving ends, a time of day occurs twice, and a trigger fires only the first time.
  return (
    hasTrigger(triggers, new Date(timestamp).getDay(), time) &&
    toLocalDate(toCalendarDate(timestamp), time).getTime() === timestamp
  );
}

export const isPeriodCovered = (triggers, period) =>
  getWeeklyPattern(period).weekdays.every((weekday) =>
    period.doses.every(({ time }) => hasTrigger(triggers, weekday, time)),
  );
