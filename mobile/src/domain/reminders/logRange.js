import { getEarliestDate } from '../../utils/calendar';
import { listLogPartitions } from '../record/partitions';

/** Returns the first day of the log's oldest month, or of a reminder that was active before it. */
export function getFirstLogDate({ entries, partitions }, today) {
  const monthDates = listLogPartitions(Object.keys(partitions)).map(
    (name) => `${name.slice(-'YYYY-MM'.length)}-01`,
  );
  const reminderDates = [...entries.reminder.values()].map(
    ({ value }) => value.activeSince ?? value.date,
  );
  return getEarliestDate([today, ...monthDates, ...reminderDates]);
}
