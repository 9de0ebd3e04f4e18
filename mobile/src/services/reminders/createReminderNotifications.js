import {
  getAppointmentReminderDate,
  listActiveAppointments,
  listActiveSchedules,
} from '../../domain/record/schedules';
import { buildDoseNotifications } from '../../domain/reminders/doseNotifications';
import { listMarks } from '../../domain/reminders/doses';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const buildAppointmentEvent = (appointment) => ({
  id: `appointment-${appointment.reminderId}`,
  timestamp: getAppointmentReminderDate(appointment).getTime(),
  data: { topic: 'appointment' },
});

/** @returns {import('../notifications/createNotificationScheduler').NotificationSource} */
export function createReminderNotifications({ record }) {
  function buildNotifications({ now }) {
    const { entries, isScheduleLoaded } = record.store.getState();
    if (!isScheduleLoaded) return null;
    const schedules = listActiveSchedules(entries);
    const marks = listMarks(entries, addCalendarDays(toCalendarDate(now), -1));
    return {
      ...buildDoseNotifications({ schedules, marks }, now),
      events: listActiveAppointments(entries).map(buildAppointmentEvent),
    };
  }

  return {
    buildNotifications,
    subscribe: (listener) => subscribeToSelection(record.store, (state) => state.entries, listener),
  };
}
