import { addDays } from 'date-fns/addDays';

import { toCalendarDate, toLocalDate } from './dates';

/** Monday first, numbered as in `Date.getDay`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function getWeekday(date) {
  return toLocalDate(date).getDay();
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
