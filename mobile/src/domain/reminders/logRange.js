import { addCalendarDays, getEarliestDate } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { getFirstMonthDate, getMonth } from '../../utils/months';
import { listIntakes } from '../record/listIntakes';
import { listLogMonths } from '../record/partitions';

// A corrected entry stays stored under its first `date`, so this bounds the months that can hold a day.
const MAX_CORRECTION_DAY_COUNT = 7;

const extendRange = ({ firstDate, lastDate }, dayCount) => ({
  firstDate: addCalendarDays(firstDate, -dayCount),
  lastDate: addCalendarDays(lastDate, dayCount),
});

/** Returns the days to which a log entry's time can be corrected. A mark stays near its planned day. */
export const getCorrectionRange = ({ date, occurrence }) =>
  extendRange({ firstDate: date, lastDate: date }, occurrence ? 1 : MAX_CORRECTION_DAY_COUNT);

/** Returns the dates under which the entries of `range` can be stored, in any time zone. */
export const getStoredRange = (range) => extendRange(range, MAX_CORRECTION_DAY_COUNT + 1);

/** Returns the stored months, and those into which a loaded entry was corrected, the latest first. */
export function listEventMonths({ entries, partitions }) {
  const dates = [
    ...listIntakes(entries, {}).map(({ date }) => date),
    ...[...entries.temperature.values()].map(({ value }) =>
      toCalendarDate(new Date(value.measuredAt)),
    ),
  ];
  return [...new Set([...listLogMonths(partitions), ...dates.map(getMonth)])].sort().reverse();
}

/** Returns the first day of the log's oldest month, or of an earlier appointment or schedule. */
export function getFirstLogDate({ entries, partitions }, today) {
  const monthDates = listLogMonths(partitions).map(getFirstMonthDate);
  const reminderDates = [
    ...[...entries.reminder.values()].map(({ value }) => value.date),
    ...[...entries.schedule.values()].map(({ value }) => value.history[0]?.fromDate ?? today),
  ];
  return getEarliestDate([today, ...monthDates, ...reminderDates]);
}
