import { formatOnDay } from './describeDosage';
import { listTakenIntakes } from './listIntakes';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';

// Older months of the log are not always loaded, so an older intake may not be the latest.
const LAST_TAKEN_DAY_COUNT = 28;

/** A scheduled dose that was marked after it had lapsed has no `takenAt`, and counts at its planned time. */
export function getIntakeTimestamp({ takenAt, date, occurrence }) {
  return takenAt ? Date.parse(takenAt) : toLocalDate(date, occurrence?.time).getTime();
}

/** Returns when the medicine was last taken within LAST_TAKEN_DAY_COUNT days, or undefined. */
export function findLastTakenDate(entries, medicineId, today) {
  const firstDate = addCalendarDays(today, -LAST_TAKEN_DAY_COUNT);
  const timestamps = listTakenIntakes(entries, { medicineId, firstDate }).map(getIntakeTimestamp);
  return timestamps.length > 0 ? new Date(Math.max(...timestamps)) : undefined;
}

/** "Last taken today at 08:04". */
export function describeLastTaken(takenDate, context) {
  return context.t('medicines.lastTaken', {
    day: formatOnDay(toCalendarDate(takenDate), context),
    time: context.formatters.formatTime(takenDate),
  });
}
