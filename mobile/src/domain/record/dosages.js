// What a dosage asks for on each calendar day. No function here depends on the time zone.
import {
  WEEKDAYS,
  addCalendarDays,
  getDayDifference,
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

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const getMinuteDistance = (time, otherTime) =>
  Math.abs(toMinutes(time) - toMinutes(otherTime));

export const getIntervalDayCount = ({ count, unit }) =>
  count * (unit === 'week' ? WEEKDAYS.length : 1);

/** Returns `period` up to the whole of `endDate`, or without an end for null. */
export const setEndDate = ({ lastDoseIndex: _lastDoseIndex, ...period }, endDate) => ({
  ...period,
  endDate,
});

/** Returns the periods from `firstDate` on, with the end that stopping the dosage gave them. */
export function listRemainingPeriods({ periods, stoppedOn }, firstDate) {
  const lastDate = stoppedOn && addCalendarDays(stoppedOn, -1);
  return periods
    .map((period) =>
      lastDate && (period.endDate === null || period.endDate > lastDate)
        ? setEndDate(period, lastDate)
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
export function listPeriodDoses(period, date) {
  if (findNextPeriodDate(period, date) !== date) return [];
  const { startDate, endDate, firstDoseIndex = 0, lastDoseIndex = Infinity } = period;
  return sortByKey(period.doses, ({ time }) => time)
    .slice(date === startDate ? firstDoseIndex : 0, date === endDate ? lastDoseIndex + 1 : Infinity)
    .map((dose) => ({ id: getDoseId(dose), time: dose.time, amount: dose.amount }));
}

export function listDosageDoses(dosage, date) {
  const period = findPeriod(dosage, date);
  return period ? listPeriodDoses(period, date) : [];
}

/** Returns how many days the period's recurrence leaves between `date`, a day with doses, and the one before. */
export function getGapDayCount({ recurrence }, date) {
  if (recurrence.type === 'interval') return getIntervalDayCount(recurrence);
  if (recurrence.type !== 'weekdays') return 1;
  const { length } = WEEKDAYS;
  const weekday = getWeekday(date);
  return Math.min(
    ...recurrence.weekdays.map((other) => (weekday - other + length) % length || length),
  );
}

/** A last day that only has the doses which the first day lacked does not count. */
export function countCourseDays(periods) {
  const { startDate, endDate } = getDosageRange({ periods });
  return getDayDifference(endDate, startDate) + ('lastDoseIndex' in periods.at(-1) ? 0 : 1);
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
  const dayCount = countCourseDays(dosage.periods);
  return { day: Math.min(getDayDifference(date, startDate) + 1, dayCount), dayCount };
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
  const countDoses = ({ dateCount, doses, firstDoseIndex = 0, lastDoseIndex = doses.length - 1 }) =>
    (dateCount - 1) * doses.length + lastDoseIndex + 1 - firstDoseIndex;
  const { lastDate } = periods.at(-1);
  return {
    doseCount: periods.reduce((sum, period) => sum + countDoses(period), 0),
    lastDate,
    lastTime: listPeriodDoses(periods.at(-1), lastDate).at(-1).time,
  };
}
