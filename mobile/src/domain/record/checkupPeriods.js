import { add } from 'date-fns/add';

import { toCalendarDate, toLocalDate } from '../../utils/dates';

// Ordinals count from 1, so month n of life ends on the day before the birth date plus n months.
const spanDays = (first, last) => ({ start: { days: first - 1 }, end: { days: last - 1 } });
const spanWeeks = (first, last) => ({
  start: { weeks: first - 1 },
  end: { weeks: last, days: -1 },
});
const spanMonths = (first, last) => ({
  start: { months: first - 1 },
  end: { months: last, days: -1 },
});
const spanBirthdays = (first, last) => ({ start: { years: first }, end: { years: last } });

/** Durations from the birth date to the first and last day of a period, and of its tolerance. */
const PERIODS = {
  U1: { ...spanDays(1, 1), toleranceEnd: spanDays(1, 1).end },
  U2: { ...spanDays(3, 10), toleranceEnd: spanDays(3, 14).end },
  U3: { ...spanWeeks(4, 5), toleranceEnd: spanWeeks(3, 8).end },
  U4: { ...spanMonths(3, 4), toleranceEnd: { months: 4, days: 14 } },
  U5: { ...spanMonths(6, 7), toleranceEnd: spanMonths(5, 8).end },
  U6: { ...spanMonths(10, 12), toleranceEnd: spanMonths(9, 14).end },
  U7: { ...spanMonths(21, 24), toleranceEnd: spanMonths(20, 27).end },
  U7a: { ...spanMonths(34, 36), toleranceEnd: spanMonths(33, 38).end },
  U8: { ...spanMonths(46, 48), toleranceEnd: spanMonths(43, 50).end },
  U9: { ...spanMonths(60, 64), toleranceEnd: spanMonths(58, 66).end },
  J1: { ...spanBirthdays(13, 14), toleranceEnd: spanBirthdays(12, 15).end },
};

export const CHECKUP_NAMES = Object.keys(PERIODS);

/**
 * Returns the periods from U1 to J1, with inclusive calendar dates. In a month that lacks the day
 * of `birthDate`, the last day stands in for it.
 *
 * @returns {{ name: string, startDate: string, endDate: string, toleranceEndDate: string }[]}
 */
export function listCheckupPeriods(birthDate) {
  const addToBirthDate = (duration) => toCalendarDate(add(toLocalDate(birthDate), duration));
  return Object.entries(PERIODS).map(([name, { start, end, toleranceEnd }]) => ({
    name,
    startDate: addToBirthDate(start),
    endDate: addToBirthDate(end),
    toleranceEndDate: addToBirthDate(toleranceEnd),
  }));
}
