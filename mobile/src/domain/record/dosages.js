// What a dosage asks for on each calendar day. No function here depends on the time zone.
import {
  WEEKDAYS,
  addCalendarDays,
  getDayDifference,
  getEarliestDate,
  getLatestDate,
  getWeekday,
} from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';

/**
 * @typedef {import('zod').infer<typeof import('./scheduleSchemas').dosageSchema>} Dosage
 * @typedef {Dosage['periods'][number]} Period
 */

export const isAsNeeded = ({ recurrence }) => recurrence.type === 'asNeeded';

export const getDoseId = ({ id, time }) => id ?? time;

export const getIntervalDayCount = ({ count, unit }) =>
  count * (unit === 'week' ? WEEKDAYS.length : 1);

/** Returns the periods from `firstDate` on, with the end that stopping the dosage gave them. */
export function listRemainingPeriods({ periods, stoppedOn }, firstDate) {
  const lastDate = stoppedOn && addCalendarDays(stoppedOn, -1);
  return periods
    .map((period) =>
      lastDate
        ? { ...period, endDate: getEarliestDate([period.endDate ?? lastDate, lastDate]) }
        : period,
    )
    .filter(
      ({ startDate, endDate }) =>
        endDate === null || (endDate >= startDate && endDate >= firstDate),
    );
}

/** @returns {Period | undefined} */
export function findPeriod({ periods, stoppedOn }, date) {
  if (stoppedOn && stoppedOn <= date) return undefined;
  return periods.find(({ startDate, endDate }) => startDate <= date && date <= (endDate ?? date));
}

/** Returns the period in force, otherwise the next, otherwise the last. */
export function getCurrentPeriod({ periods }, today) {
  return periods.find(({ endDate }) => endDate === null || endDate >= today) ?? periods.at(-1);
}

/** Returns the first day from `firstDate` on that has doses of `period`, or null. */
export function findNextPeriodDate({ startDate, endDate, recurrence }, firstDate) {
  const date = getLatestDate([startDate, firstDate]);
  function getDayOffset() {
    if (recurrence.type === 'daily') return 0;
    if (recurrence.type === 'weekdays') {
      const weekday = getWeekday(date);
      const { length } = WEEKDAYS;
      return Math.min(...recurrence.weekdays.map((other) => (other - weekday + length) % length));
    }
    const dayCount = getIntervalDayCount(recurrence);
    return (dayCount - (getDayDifference(date, startDate) % dayCount)) % dayCount;
  }
  if (recurrence.type === 'asNeeded') return null;
  const dayOffset = getDayOffset();
  const nextDate = dayOffset === 0 ? date : addCalendarDays(date, dayOffset);
  return endDate === null || nextDate <= endDate ? nextDate : null;
}

/** Returns the first day from `firstDate` on that has doses, or null. */
export function findNextDoseDate(dosage, firstDate) {
  return (
    listRemainingPeriods(dosage, firstDate)
      .map((period) => findNextPeriodDate(period, firstDate))
      .find(Boolean) ?? null
  );
}

/** @returns {{ id: string, time: string, amount: string }[]} In order of time. */
export function listDosageDoses(dosage, date) {
  const period = findPeriod(dosage, date);
  if (!period || findNextPeriodDate(period, date) !== date) return [];
  return sortByKey(period.doses, ({ time }) => time).map((dose) => ({
    id: getDoseId(dose),
    time: dose.time,
    amount: dose.amount,
  }));
}

/** The dates as entered, whether or not the dosage was stopped earlier. */
export function getDosageRange({ periods }) {
  return { startDate: periods[0].startDate, endDate: periods.at(-1).endDate };
}

/** @returns {'upcoming' | 'current' | 'ended' | 'stopped'} */
export function getDosageStatus(dosage, today) {
  const { startDate, endDate } = getDosageRange(dosage);
  if (dosage.stoppedOn && dosage.stoppedOn <= today) return 'stopped';
  if (startDate > today) return 'upcoming';
  return endDate !== null && endDate < today ? 'ended' : 'current';
}

/** Returns `{ day: 3, dayCount: 7 }` within a dosage that has an end, otherwise null. */
export function getCourseDay(dosage, date) {
  const { startDate, endDate } = getDosageRange(dosage);
  if (endDate === null || getDosageStatus(dosage, date) !== 'current') return null;
  return {
    day: getDayDifference(date, startDate) + 1,
    dayCount: getDayDifference(endDate, startDate) + 1,
  };
}

/** The pattern of days repeats every `cycleDayCount` days, so a long period is not iterated. */
function countPeriodDates(period) {
  const { startDate, endDate, recurrence } = period;
  const cycleDayCount =
    recurrence.type === 'interval' ? getIntervalDayCount(recurrence) : WEEKDAYS.length;
  const secondCycleDate = addCalendarDays(startDate, cycleDayCount);
  let dateCount = 0;
  let lastDate = null;
  let date = findNextPeriodDate(period, startDate);
  while (date !== null && date < secondCycleDate) {
    const repetitionCount = Math.floor(getDayDifference(endDate, date) / cycleDayCount);
    dateCount += repetitionCount + 1;
    lastDate = getLatestDate([
      lastDate ?? date,
      addCalendarDays(date, repetitionCount * cycleDayCount),
    ]);
    date = findNextPeriodDate(period, addCalendarDays(date, 1));
  }
  return { dateCount, lastDate };
}

/** Returns `{ doseCount, lastDate, lastTime }`, or null for a dosage without an end or without doses. */
export function summarizeCourse(dosage) {
  if (getDosageRange(dosage).endDate === null) return null;
  const periods = dosage.periods
    .map((period) => ({ ...period, ...countPeriodDates(period) }))
    .filter(({ dateCount }) => dateCount > 0);
  if (periods.length === 0) return null;
  const { lastDate } = periods.at(-1);
  return {
    doseCount: periods.reduce((sum, { dateCount, doses }) => sum + dateCount * doses.length, 0),
    lastDate,
    lastTime: periods
      .at(-1)
      .doses.map(({ time }) => time)
      .sort()
      .pop(),
  };
}
