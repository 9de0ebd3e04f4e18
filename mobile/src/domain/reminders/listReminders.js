import { sortByKey } from '../../utils/sortByKey';
import { listPossibleValues } from '../record/alternatives';
import { getCurrentPeriod } from '../record/dosages';
import { isRunning, willNotify } from '../record/medication';
import { isSwitchedOn } from '../record/schedules';

const GROUP_ORDER = { appointment: 0, timed: 1, asNeeded: 2, pastAppointment: 3 };

function getSortKey({ id, kind, value }, today) {
  if (kind === 'reminder') {
    const group = value.date < today ? GROUP_ORDER.pastAppointment : GROUP_ORDER.appointment;
    return `${group}/${value.date}/${value.time}`;
  }
  const [firstTime] = getCurrentPeriod(value.dosage, today)
    .doses.map(({ time }) => time)
    .sort();
  return `${firstTime ? GROUP_ORDER.timed : GROUP_ORDER.asNeeded}/${firstTime}/${id}`;
}

/** Returns the appointments and the running schedules in display order. */
export function listReminders(entries, today) {
  const schedules = [...entries.schedule.values()].filter((entry) => isRunning(entry, today));
  return sortByKey([...entries.reminder.values(), ...schedules], (entry) =>
    getSortKey(entry, today),
  );
}

/** An as-needed dosage and a past appointment have nothing to notify of. */
export const hasNotifications = (entry, today) =>
  entry.kind === 'schedule'
    ? willNotify(entry, today)
    : isSwitchedOn(entry) && entry.value.date >= today;

/** Lists the active appointments. A disputed one is listed once for each of its values. */
export function listPossibleAppointments(entries) {
  return [...entries.reminder.values()]
    .filter(isSwitchedOn)
    .flatMap((reminder) =>
      listPossibleValues(reminder).map((value) => ({ ...value, reminderId: reminder.id })),
    );
}
