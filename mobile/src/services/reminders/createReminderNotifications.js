import { getLogPartition } from '../../domain/record/partitions';
import { listAppointmentEvents, listCheckupEvents } from '../../domain/reminders/dateNotifications';
import { buildDoseNotifications } from '../../domain/reminders/doseNotifications';
import { listMarks } from '../../domain/reminders/doses';
import { listPossibleSchedules } from '../../domain/reminders/reminderOptions';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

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
    const doseNotifications = buildDoseNotifications({ schedules, marks }, now);
    return {
      ...doseNotifications,
      events: listAppointmentEvents(entries),
      lowPriorityEvents: [
        ...doseNotifications.lowPriorityEvents,
        ...listCheckupEvents(entries, today),
      ],
    };
  }

  return {
    buildNotifications,
    subscribe: (listener) => subscribeToSelection(record.store, (state) => state.entries, listener),
  };
}
