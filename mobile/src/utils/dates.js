import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local time of `date` as `HH:mm`. */
export function toClockTime(date) {
  return format(date, 'HH:mm');
}

/** Returns the instant of `calendarDate` and `clockTime` in the phone's time zone. */
export function toLocalDate(calendarDate, clockTime = '00:00') {
  return parseISO(`${calendarDate}T${clockTime}`);
}
