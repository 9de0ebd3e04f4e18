// The date and time fields of a dose or a temperature, and the instant that they mean.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate, toClockTime, toLocalDate } from '../../utils/dates';

const CLOCK_CHANGE_MINUTES = [60, 30];
const MIN_PREVIOUS_DAY_OFFSET_MS = 12 * millisecondsInHour;

export const toTimeFields = (instant) => ({
  date: toCalendarDate(instant),
  time: toClockTime(instant),
});

/**
 * Unchanged fields keep `initialInstant`. Of a time that occurs twice when the clocks go back, the
 * later one that has passed counts, because it gives the shorter interval to the next dose.
 */
export function resolveInstant({ date, time }, { initialInstant, now }) {
  const isMatch = (instant) => toCalendarDate(instant) === date && toClockTime(instant) === time;
  if (isMatch(initialInstant)) return initialInstant;
  const firstInstant = toLocalDate(date, time);
  const repeatedInstant = CLOCK_CHANGE_MINUTES.map(
    (minutes) => new Date(firstInstant.getTime() + minutes * millisecondsInMinute),
  ).find((instant) => isMatch(instant) && instant <= now);
  return repeatedInstant ?? firstInstant;
}

/** At 00:20, "23:50" means yesterday. A time that is only a little ahead is left as a mistake. */
export function getIntendedDate({ date, time }, now) {
  const isFarAhead = toLocalDate(date, time) - now >= MIN_PREVIOUS_DAY_OFFSET_MS;
  return isFarAhead ? addCalendarDays(date, -1) : date;
}

/** Extends the object `schema` by `date` and `time`, and adds their `instant` to its output. */
export function addTimeFields(schema, initialInstant) {
  return schema.loose().transform((values, context) => {
    const now = new Date();
    const instant = resolveInstant(values, { initialInstant, now });
    if (instant > now && instant !== initialInstant)
      context.addIssue({ code: 'custom', path: ['time'], message: 'careLog.validation.future' });
    return { ...values, instant };
  });
}
