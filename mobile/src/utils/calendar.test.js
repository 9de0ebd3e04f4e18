import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import fc from 'fast-check';

import { addCalendarDays, addCalendarMonths, getDayDifference, getWeekday } from './calendar';
import { toCalendarDate, toLocalDate } from './dates';
import { getMonth, listMonthWeeks } from './months';

const dateArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
  .map(toCalendarDate);
const countArbitrary = fc.integer({ min: -400, max: 400 });

const assertForDates = (assertion) =>
  fc.assert(fc.property(dateArbitrary, countArbitrary, assertion), { seed: 1 });

it.each([
  ['days', addCalendarDays, addDays],
  ['months', addCalendarMonths, addMonths],
])('adds %s as date-fns does in the local time zone', (_unit, addToDate, addToInstant) => {
  assertForDates((date, count) => {
    expect(addToDate(date, count)).toBe(toCalendarDate(addToInstant(toLocalDate(date), count)));
  });
});

it('counts whole days across daylight-saving changes', () => {
  assertForDates((date, count) => {
    expect(getDayDifference(addCalendarDays(date, count), date)).toBe(count);
  });
});

it('lists each day of a month once, in weeks that start on Monday', () => {
  assertForDates((date) => {
    const weeks = listMonthWeeks(getMonth(date));
    const monthDates = weeks.flat().filter((weekDate) => getMonth(weekDate) === getMonth(date));

    expect(new Set(monthDates).size).toBe(getDaysInMonth(toLocalDate(date)));
    expect(weeks.map(([firstDate]) => getWeekday(firstDate))).toEqual(weeks.map(() => 1));
  });
});
