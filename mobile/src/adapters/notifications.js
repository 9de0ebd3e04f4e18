import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// A trigger of an unknown type would fire immediately.
function toNativeTrigger({ type, weekday, hour, minute, timestamp }) {
  switch (type) {
    case 'daily':
      return { type: SchedulableTriggerInputTypes.DAILY, hour, minute };
    case 'weekly':
      // expo-notifications counts from 1 for Sunday.
      return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: weekday + 1, hour, minute };
    case 'date':
      return { type: SchedulableTriggerInputTypes.DATE, date: timestamp };
    default:
      throw new Error(`Unknown trigger type=${type}`);
  }
}

async function scheduleRequest({ id, title, body, data, isTimeSensitive, trigger }) {
  // iOS rejects a date that has passed since the plan was built.
  if (trigger.type === 'date' && trigger.timestamp <= Date.now()) return;
  const interruptionLevel = isTimeSensitive ? 'timeSensitive' : 'active';
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, interruptionLevel },
    trigger: { ...toNativeTrigger(trigger), channelId: CHANNEL_ID },
  });
}

async function cancelObsoleteRequests(requests) {
  const plannedIds = new Set(requests.map(({ id }) => id));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!plannedIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
}

/**
 * Makes `requests` the scheduled notifications. Requests that stay are overwritten under their
 * identifier and never cancelled, so an interruption loses none. All but `unchangedIds` are scheduled
 * again, because Android also lists requests whose alarms are gone.
 */
async function replaceRequests(requests, { channelName, unchangedIds = [] }) {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
  }
  await cancelObsoleteRequests(requests);
  const errors = [];
  for (const request of requests.filter(({ id }) => !unchangedIds.includes(id))) {
    await scheduleRequest(request).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

async function removeAll() {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

/** Calls `listener(data)` for each tap, including the one that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

// `status` is unreliable: Android reports 'denied' before it has asked.
async function requestPermission() {
  const permission = await getPermissionsAsync();
  return !permission.granted && permission.canAskAgain ? requestPermissionsAsync() : permission;
}

export function createNotifications() {
  return {
    /** Android 12 (API level 31) and later delay alarms unless the user allows exact ones. */
    needsExactAlarmPermission: Platform.OS === 'android' && Platform.Version >= 31,
    getPermission: () => getPermissionsAsync(),
    requestPermission,
    replaceRequests,
    removeAll,
    subscribeToTaps,
  };
}
