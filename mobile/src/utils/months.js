// A month is a `YYYY-MM` string.
import { addCalendarDays, addCalendarMonths, listWeekDates } from './calendar';

export const getMonth = (date) => date.slice(0, 'YYYY-MM'.length);

export const getFirstMonthDate = (month) => `${month}-01`;

export function shiftMonth(month, monthCount) {
  return getMonth(addCalendarMonths(getFirstMonthDate(month), monthCount));
}

export function getLastMonthDate(month) {
  return addCalendarDays(getFirstMonthDate(shiftMonth(month, 1)), -1);
}

/** Returns the months from that of `firstDate` to that of `lastDate`. */
export function listMonths(firstDate, lastDate) {
  const months = [];
  for (let month = getMonth(firstDate); month <= lastDate; month = shiftMonth(month, 1))
    months.push(month);
  return months;
}

/** Returns the dates of each week that has a day in `month`. */
export function listMonthWeeks(month) {
  const weeks = [listWeekDates(getFirstMonthDate(month))];
  while (weeks.at(-1).at(-1) < getLastMonthDate(month))
    weeks.push(listWeekDates(addCalendarDays(weeks.at(-1).at(-1), 1)));
  return weeks;
}
