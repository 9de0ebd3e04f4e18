// A calendar date parses as midnight UTC, where every day has 24 hours.
import { millisecondsInDay } from 'date-fns/constants';

/** Monday first, numbered as in `Date.getDay`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the number of days from `earlierDate` to `date`. */
export function getDayDifference(date, earlierDate) {
  return (Date.parse(date) - Date.parse(earlierDate)) / millisecondsInDay;
}

/** The last day of a shorter month stands in for a missing one. Long lists call this per row. */
export function addCalendarMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const result = new Date(Date.UTC(year, month + monthCount, 0));
  result.setUTCDate(Math.min(day, result.getUTCDate()));
  return result.toISOString().slice(0, 10);
}

export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date) {
  const dateIndex = WEEKDAYS.indexOf(getWeekday(date));
  return WEEKDAYS.map((_, index) => addCalendarDays(date, index - dateIndex));
}

export function getEarliestDate(dates) {
  return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}

export function getLatestDate(dates) {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}
