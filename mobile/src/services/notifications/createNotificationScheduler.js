import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { buildNotificationRequests } from '../../domain/notifications/buildNotificationRequests';
import { listActiveAppointments, listActiveSchedules } from '../../domain/record/schedules';
import { listMarks } from '../../domain/reminders/doses';
import { listNotificationEvents } from '../../domain/reminders/listNotificationEvents';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';

const selectEntries = (state) => state.entries;
const selectHasUnsentSubmission = (state) =>
  state.submissions.some(({ status }) => status === 'queued' || status === 'uploading');

function subscribeToSelection(store, selector, listener) {
  return store.subscribe((state, previousState) => {
    if (selector(state) !== selector(previousState)) listener(selector(state));
  });
}

/** Keeps the system's scheduled notifications equal to the plan, whatever the lock or session. */
export function createNotificationScheduler({
  crashReporter,
  deviceStatus,
  localization: { i18n },
  notifications,
  record,
  scheduledVisits,
  uploadQueue,
}) {
  const mutex = new Mutex();
  const store = createStore(() => ({ hasFailed: false }));
  let isRunning = false;
  let appliedPlanJson = null;
  let lastForegroundDate = new Date();

  function addContent(request) {
    const { topic } = request.data;
    return {
      ...request,
      title: i18n.t(`reminders.notification.${topic}.title`),
      body: i18n.t(`reminders.notification.${topic}.body`),
      isTimeSensitive: topic !== 'unsentSubmission',
    };
  }

  function buildRequests() {
    const now = new Date();
    const { entries } = record.store.getState();
    const events = listNotificationEvents({
      appointments: listActiveAppointments(entries),
      visits: scheduledVisits.store.getState().visits,
      hasUnsentSubmission: selectHasUnsentSubmission(uploadQueue.store.getState()),
      // An app that is killed in the foreground gets no chance to plan again.
      lastForegroundDate: deviceStatus.store.getState().isForeground ? now : lastForegroundDate,
    });
    const schedules = listActiveSchedules(entries);
    const marks = listMarks(entries, addCalendarDays(toCalendarDate(now), -1));
    return buildNotificationRequests({ schedules, marks, events }, now).map(addContent);
  }

  async function applyPlan({ isForced }) {
    // A plan from a record that has not loaded would cancel every reminder.
    if (!isRunning || !record.store.getState().isScheduleLoaded) return;
    try {
      const requests = buildRequests();
      const planJson = JSON.stringify(requests);
      if (!isForced && planJson === appliedPlanJson) return;
      await notifications.replaceRequests(requests, { channelName: i18n.t('reminders.title') });
      appliedPlanJson = planJson;
      store.setState({ hasFailed: false });
    } catch (error) {
      appliedPlanJson = null;
      crashReporter.recordError('notification_scheduling', error);
      store.setState({ hasFailed: true });
    }
  }

  /** Also schedules an unchanged plan, whose alarms may be gone or set for another time zone. */
  const rescheduleAll = () => mutex.runExclusive(() => applyPlan({ isForced: true }));
  const rescheduleIfChanged = () => mutex.runExclusive(() => applyPlan({ isForced: false }));

  function handleForegroundChange(isForeground) {
    lastForegroundDate = new Date();
    if (isForeground) rescheduleAll();
    else rescheduleIfChanged();
  }

  function start() {
    isRunning = true;
    rescheduleAll();
    i18n.on('languageChanged', rescheduleAll);
    return [
      subscribeToSelection(record.store, selectEntries, rescheduleIfChanged),
      subscribeToSelection(uploadQueue.store, selectHasUnsentSubmission, rescheduleIfChanged),
      subscribeToSelection(
        deviceStatus.store,
        (state) => state.isForeground,
        handleForegroundChange,
      ),
      scheduledVisits.store.subscribe(rescheduleIfChanged),
      () => {
        isRunning = false;
        i18n.off('languageChanged', rescheduleAll);
      },
    ];
  }

  /** iOS may refuse requests until the user has allowed notifications. */
  async function requestPermission() {
    const wasGranted = (await notifications.getPermission()).granted;
    const permission = await notifications.requestPermission();
    if (permission.granted && !wasGranted) await rescheduleAll();
    return permission;
  }

  return {
    store,
    start,
    erase: () => mutex.runExclusive(() => notifications.removeAll()),
    rescheduleAll,
    requestPermission,
  };
}
