import isEqual from 'fast-deep-equal/es6';

import { listIntakes } from '../../domain/record/listIntakes';
import { getLogPartition } from '../../domain/record/partitions';
import { listAppointmentEvents, listCheckupEvents } from '../../domain/reminders/dateNotifications';
import { buildDoseNotifications } from '../../domain/reminders/doseNotifications';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

// An edit of any other kind changes no notification, and planning them takes a while.
const NOTIFYING_KINDS = ['person', 'medicine', 'schedule', 'reminder', 'checkup'];

/** Only the marks since yesterday affect a notification, so opening an older month changes none. */
function haveRecentMarksChanged({ entries }, { entries: previousEntries }) {
  if (entries.intake === previousEntries.intake) return false;
  const filter = { firstDate: addCalendarDays(toCalendarDate(new Date()), -1) };
  return !isEqual(listIntakes(entries, filter), listIntakes(previousEntries, filter));
}

/** @returns {import('../notifications/createNotificationScheduler').NotificationSource} */
export function createReminderNotifications({ preferences, record }) {
  // After a change of the clock, `dates` can lie in a month that the launch did not load. Loading it
  // changes the intakes, which schedules again. After a failure, its marked doses notify once too often.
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
    loadMissingMonths([addCalendarDays(today, -1), addCalendarDays(today, 1)]);
    const { isFollowUpEnabled } = preferences.store.getState();
    const doseNotifications = buildDoseNotifications(entries, { now, isFollowUpEnabled });
    return {
      ...doseNotifications,
      events: listAppointmentEvents(entries, today),
      lowPriorityEvents: [
        ...doseNotifications.lowPriorityEvents,
        ...listCheckupEvents(entries, today),
      ],
    };
  }

  function subscribe(listener) {
    const unsubscribers = [
      ...NOTIFYING_KINDS.map((kind) =>
        subscribeToSelection(record.store, (state) => state.entries[kind], listener),
      ),
      record.store.subscribe((state, previousState) => {
        if (haveRecentMarksChanged(state, previousState)) listener();
      }),
      subscribeToSelection(record.store, (state) => state.isScheduleLoaded, listener),
      subscribeToSelection(record.store, (state) => state.isLoaded, listener),
      subscribeToSelection(preferences.store, (state) => state.isFollowUpEnabled, listener),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { buildNotifications, subscribe };
}
