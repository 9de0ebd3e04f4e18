import { listPossibleAppointments } from './listReminders';
import { addCalendarDays } from '../../utils/calendar';
import { toLocalDate } from '../../utils/dates';
import { getAppointmentReminderDate, getEffectiveLeadMinutes } from '../record/appointments';
import { listFamilyCheckups } from '../record/checkups';

const CHECKUP_NOTIFICATION_TIME = '09:00';
const CHECKUP_HORIZON_DAYS = 2 * 365;

const omitDuplicates = (events) => [...new Map(events.map((event) => [event.id, event])).values()];

/** From `today` on. A disputed appointment has one event for each distinct instant. */
export function listAppointmentEvents(entries, today) {
  const appointments = listPossibleAppointments(entries).filter(({ date }) => date >= today);
  const events = appointments.map((appointment) => {
    const [{ savedAt }] = entries.reminder.get(appointment.reminderId).versions;
    const leadMinutes = getEffectiveLeadMinutes(appointment, new Date(savedAt));
    const timestamp = getAppointmentReminderDate(appointment, leadMinutes).getTime();
    const id = `appointment-${appointment.reminderId}-${timestamp}`;
    return { id, timestamp, data: { topic: 'appointment' } };
  });
  return omitDuplicates(events);
}

/** One event for each day on which a period opens that has no entry and no appointment. */
export function listCheckupEvents(entries, today) {
  const lastDate = addCalendarDays(today, CHECKUP_HORIZON_DAYS);
  const events = listFamilyCheckups(entries, today)
    .filter(({ entry, appointment }) => !entry && !appointment)
    .filter(({ startDate }) => today <= startDate && startDate <= lastDate)
    .map(({ startDate }) => ({
      id: `checkup-${startDate}`,
      timestamp: toLocalDate(startDate, CHECKUP_NOTIFICATION_TIME).getTime(),
      data: { topic: 'checkup' },
      isTimeSensitive: false,
    }));
  return omitDuplicates(events);
}
