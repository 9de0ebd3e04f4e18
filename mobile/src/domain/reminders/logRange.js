import { getEarliestDate } from '../../utils/calendar';
import { getFirstMonthDate } from '../../utils/months';
import { listLogMonths } from '../record/partitions';

/** Returns the first day of the log's oldest month, or of an earlier appointment or schedule. */
export function getFirstLogDate({ entries, partitions }, today) {
  const monthDates = listLogMonths(partitions).map(getFirstMonthDate);
  const reminderDates = [
    ...[...entries.reminder.values()].map(({ value }) => value.date),
    ...[...entries.schedule.values()].map(({ value }) => value.history[0]?.fromDate ?? today),
  ];
  return getEarliestDate([today, ...monthDates, ...reminderDates]);
}
