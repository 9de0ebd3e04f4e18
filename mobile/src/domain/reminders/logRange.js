import { getEarliestDate } from '../../utils/calendar';
import { listLogPartitions } from '../record/partitions';

/** Returns the first day of the log's oldest month, or of an earlier appointment or schedule. */
export function getFirstLogDate({ entries, partitions }, today) {
  const monthDates = listLogPartitions(Object.keys(partitions)).map(
    (name) => `${name.slice(-'YYYY-MM'.length)}-01`,
  );
  const reminderDates = [
    ...[...entries.reminder.values()].map(({ value }) => value.date),
    ...[...entries.schedule.values()].map(({ value }) => value.history[0]?.fromDate ?? today),
  ];
  return getEarliestDate([today, ...monthDates, ...reminderDates]);
}
