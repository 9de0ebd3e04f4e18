import { sortByKey } from '../../utils/sortByKey';
import { hasEndedBefore, isAppointment, resolveSchedule } from '../record/schedules';

const GROUP_ORDER = { appointment: 0, medicine: 1, endedMedicine: 2, pastAppointment: 3 };

function getAppointmentSortKey({ date, time }, today) {
  const group = date < today ? GROUP_ORDER.pastAppointment : GROUP_ORDER.appointment;
  return `${group}/${date}/${time}`;
}

function getScheduleSortKey(schedule, today) {
  const group = hasEndedBefore(schedule, today) ? GROUP_ORDER.endedMedicine : GROUP_ORDER.medicine;
  return `${group}/${schedule.times[0]?.time}/${schedule.reminderId}`;
}

/** Returns the reminder entries in display order, without those whose plan item is gone. */
export function listReminders(entries, today) {
  const reminders = [...entries.reminder.values()].filter(
    (reminder) => isAppointment(reminder.value) || resolveSchedule(entries, reminder),
  );
  return sortByKey(reminders, (reminder) =>
    isAppointment(reminder.value)
      ? getAppointmentSortKey(reminder.value, today)
      : getScheduleSortKey(resolveSchedule(entries, reminder), today),
  );
}
