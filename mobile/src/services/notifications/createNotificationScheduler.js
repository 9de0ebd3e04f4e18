import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { buildNotificationRequests } from '../../domain/notifications/buildNotificationRequests';
import { memoize } from '../../utils/memoize';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

/**
 * @typedef {object} NotificationSource The notifications of one area.
 * @property {(context: { now: Date, lastForegroundDate: Date }) =>
 *   import('../../domain/notifications/buildNotificationRequests').AreaNotifications | null
 * } buildNotifications Returns null until the area's data has loaded.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` when that data changes.
 */

function listUnchangedIds(requests, previousRequests) {
  const previousById = new Map(previousRequests.map((request) => [request.id, request]));
  return requests
    .filter((request) => isEqual(request, previousById.get(request.id)))
    .map(({ id }) => id);
}

/** Keeps the system's scheduled notifications equal to those of `sources`, whatever the lock or session. */
export function createNotificationScheduler({
  crashReporter,
  deviceStatus,
  localization: { i18n },
  notifications,
  sources,
}) {
  const mutex = new Mutex();
  const store = createStore(() => ({ hasFailed: false }));
  let isStarted = false;
  let scheduledRequests = null;
  let queuedRun = null;
  let lastForegroundDate = new Date();

  function addContents(requests) {
    const getContent = memoize(new Map(), (topic) => ({
      title: i18n.t(`reminders.notification.${topic}.title`),
      body: i18n.t(`reminders.notification.${topic}.body`),
    }));
    return requests.map((request) => ({ ...request, ...getContent(request.data.topic) }));
  }

  function buildRequests() {
    const now = new Date();
    const context = {
      now,
      // A kill in the foreground is not preceded by a reschedule, so it may happen at `now`.
      lastForegroundDate: deviceStatus.store.getState().isForeground ? now : lastForegroundDate,
    };
    const areaNotifications = sources.map((source) => source.buildNotifications(context));
    // Scheduling without a source that has not loaded would cancel all its notifications.
    if (areaNotifications.includes(null)) return null;
    return addContents(buildNotificationRequests(areaNotifications, now));
  }

  async function scheduleRequests({ isForced }) {
    if (!isStarted) return;
    try {
      const requests = buildRequests();
      if (!requests || (!isForced && isEqual(requests, scheduledRequests))) return;
      await notifications.replaceRequests(requests, {
        channelName: i18n.t('reminders.title'),
        unchangedIds: isForced ? [] : listUnchangedIds(requests, scheduledRequests ?? []),
      });
      scheduledRequests = requests;
      store.setState({ hasFailed: false });
    } catch (error) {
      scheduledRequests = null;
      crashReporter.recordError('notification_scheduling', error);
      store.setState({ hasFailed: true });
    }
  }

  /** Also schedules unchanged requests, whose alarms may be gone or set for another time zone. */
  const rescheduleAll = () => mutex.runExclusive(() => scheduleRequests({ isForced: true }));

  /** One edit can notify several sources, so calls before a run starts share it. */
  function rescheduleIfChanged() {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return scheduleRequests({ isForced: false });
    });
  }

  function handleForegroundChange(isForeground) {
    lastForegroundDate = new Date();
    if (isForeground) rescheduleAll();
    else rescheduleIfChanged();
  }

  function start() {
    isStarted = true;
    rescheduleAll();
    i18n.on('languageChanged', rescheduleAll);
    return [
      ...sources.map((source) => source.subscribe(rescheduleIfChanged)),
      subscribeToSelection(
        deviceStatus.store,
        (state) => state.isForeground,
        handleForegroundChange,
      ),
      () => {
        isStarted = false;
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
