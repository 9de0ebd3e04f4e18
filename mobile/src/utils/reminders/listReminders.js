import { hasEndedBefore, resolveSchedule } from './schedules';

function getSortKey({ reminder, schedule }, today) {
  const { id, value } = reminder;
  if (!schedule) return `${value.date < today ? 3 : 0}/${value.date}/${value.time}/${id}`;
  return `${hasEndedBefore(schedule, today) ? 2 : 1}/${schedule.times[0]?.time}/${id}`;
}

/** Returns the reminder entries: appointments, then medicines by time, then those that are over. */
export function listReminders(entries, today) {
  return [...entries.reminder.values()]
    .map((reminder) => ({ reminder, schedule: resolveSchedule(entries, reminder) }))
    .filter(({ reminder, schedule }) => schedule || reminder.value.type === 'vaccination')
    .sort((first, second) => (getSortKey(first, today) < getSortKey(second, today) ? -1 : 1))
    .map(({ reminder }) => reminder);
}
