import { listConflictedEntries } from '../../domain/reminders/reminderOptions';
import { useAllEntries } from '../../hooks/record/useRecord';
import { ConflictNotice } from '../record/ConflictNotice';

/** Leads to each conflict that concerns a reminder: its own, its plan's and its medicine's. */
export function ReminderConflicts({ reminderId }) {
  const entries = useAllEntries();
  const reminder = entries.reminder.get(reminderId);
  if (!reminder) return null;
  return listConflictedEntries(entries, reminder).map((entry) => (
    <ConflictNotice key={entry.id} entry={entry} />
  ));
}
