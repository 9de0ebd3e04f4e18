import { getLogPartition } from '../../domain/record/partitions';
import { getAppointmentReminderDate } from '../../domain/record/schedules';
import { buildDoseNotifications } from '../../domain/reminders/doseNotifications';
import { listMarks } from '../../domain/reminders/doses';
import {
  listPossibleAppointments,
  listPossibleSchedules,
} from '../../domain/reminders/reminderOptions';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

/** A disputed appointment has one event for each distinct instant. */
function listAppointmentEvents(entries) {
  const events = listPossibleAppointments(entries).map((appointment) => {
    const timestamp = getAppointmentReminderDate(appointment).getTime();
    const id = `appointment-${appointment.reminderId}-${timestamp}`;
    return [id, { id, timestamp, data: { topic: 'appointment' } }];
  });
  return [...new Map(events).values()];
}

/** @returns {import('../notifications/createNotificationScheduler').NotificationSource} */
export function createReminderNotifications({ record }) {
  // After a change of the clock, `dates` can lie in a month that the launch did not load. Loading it
  // changes `entries`, which schedules again. After a failure, its marked doses notify once too often.
  function loadMissingMonths(dates) {
    const { isLoaded, loadedMonths } = record.store.getState();
    if (!isLoaded) return;
    const missingDates = dates.filter((date) => !loadedMonths.includes(getLogPartition(date)));
    Promise.allSettled(missingDates.map(record.loadLogMonth));
  }

  function buildNotifications({ now }) {
    const { entries, isScheduleLoaded } = record.store.getState();
    if (!isScheduleLoaded) return null;
    const today = toCalendarDate(now);
    const yesterday = addCalendarDays(today, -1);
    loadMissingMonths([yesterday, today]);
    const schedules = listPossibleSchedules(entries);
    const marks = listMarks(entries, yesterday);
    return {
      ...buildDoseNotifications({ schedules, marks }, now),
      events: listAppointmentEvents(entries),
    };
  }

  return {
    buildNotifications,
    subscribe: (listener) => subscribeToSelection(record.store, (state) => state.entries, listener),
  };
}
