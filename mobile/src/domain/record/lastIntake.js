import { formatOnDay } from './describeDosage';
import { getSuccessorIds } from './formerIds';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';

// Older months of the log are not always loaded, so an older intake may not be the latest.
const LAST_TAKEN_DAY_COUNT = 28;

/** Returns when the medicine was last taken within LAST_TAKEN_DAY_COUNT days, or undefined. */
export function findLastTakenDate(entries, medicineId, today) {
  const firstDate = addCalendarDays(today, -LAST_TAKEN_DAY_COUNT);
  const successorIds = getSuccessorIds(entries);
  const dates = [...entries.intake.values()]
    .map(({ value }) => value)
    .filter(
      (intake) =>
        intake.status === 'taken' &&
        intake.date >= firstDate &&
        (successorIds.get(intake.medicineId) ?? intake.medicineId) === medicineId,
    )
    .map(({ takenAt, date, occurrence }) =>
      takenAt ? new Date(takenAt) : toLocalDate(date, occurrence.time),
    );
  return sortByKey(dates, (date) => date.getTime()).pop();
}

/** "Last taken today at 08:04". */
export function describeLastTaken(takenDate, context) {
  return context.t('medicines.lastTaken', {
    day: formatOnDay(toCalendarDate(takenDate), context),
    time: context.formatters.formatTime(takenDate),
  });
}
