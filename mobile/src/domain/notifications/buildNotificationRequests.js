// iOS silently drops every request beyond the 64th.
export const MAX_REQUEST_COUNT = 64;

/**
 * @typedef {{ topic: string }} NotificationData `topic` selects the text, and the screen that a tap opens.
 * @typedef {{ id: string, timestamp: number, data: NotificationData, isTimeSensitive?: boolean }} NotificationEvent
 * @typedef {{ time: string, weekday: number | null, data: NotificationData }} RepeatingTrigger
 *   A null `weekday` means every day.
 * @typedef {{ type: 'daily', hour: number, minute: number }
 *   | { type: 'weekly', weekday: number, hour: number, minute: number }
 *   | { type: 'date', timestamp: number }} Trigger
 */

/**
 * @typedef {object} AreaNotifications
 * @property {RepeatingTrigger[]} [repeatingTriggers] Never omitted, so the area limits their count.
 * @property {NotificationEvent[]} [events]
 * @property {NotificationEvent[]} [lowPriorityEvents] Omitted before any of `events`.
 * @property {NotificationEvent[]} [followUpEvents] Get only the requests that all others leave.
 */

const compareTimestamps = (first, second) => first.timestamp - second.timestamp;

const listUpcomingEvents = (events, now) =>
  events.filter(({ timestamp }) => timestamp > now.getTime()).sort(compareTimestamps);

/** Asks to open the app at `timestamp`, that of the first notification which is not planned. */
export const buildContinuationEvent = (timestamp) => ({
  id: `continuation-${timestamp}`,
  timestamp,
  data: { topic: 'continuation' },
});

function truncateEvents(events, maxCount) {
  if (events.length <= maxCount) return events;
  const [firstOmittedEvent] = events.slice(maxCount - 1).sort(compareTimestamps);
  return [...events.slice(0, maxCount - 1), buildContinuationEvent(firstOmittedEvent.timestamp)];
}

function toRepeatingRequest({ time, weekday, data }) {
  const [hour, minute] = time.split(':').map(Number);
  const content = { data, isTimeSensitive: true };
  return weekday === null
    ? { id: `daily-${time}`, ...content, trigger: { type: 'daily', hour, minute } }
    : {
        id: `weekly-${weekday}-${time}`,
        ...content,
        trigger: { type: 'weekly', weekday, hour, minute },
      };
}

function toDateRequest({ id, timestamp, data, isTimeSensitive = true }) {
  return { id, data, isTimeSensitive, trigger: { type: 'date', timestamp } };
}

/**
 * Limits the notifications of all areas to MAX_REQUEST_COUNT requests, as docs/reminders.md describes.
 *
 * @param {AreaNotifications[]} areaNotifications
 * @param {Date} now
 * @returns {{ id: string, data: NotificationData, isTimeSensitive: boolean, trigger: Trigger }[]}
 */
export function buildNotificationRequests(areaNotifications, now) {
  const repeatingTriggers = areaNotifications.flatMap((area) => area.repeatingTriggers ?? []);
  const events = areaNotifications.flatMap((area) => area.events ?? []);
  const lowPriorityEvents = areaNotifications.flatMap((area) => area.lowPriorityEvents ?? []);
  const eventsByPriority = [
    ...listUpcomingEvents(events, now),
    ...listUpcomingEvents(lowPriorityEvents, now),
  ];
  const maxEventCount = MAX_REQUEST_COUNT - repeatingTriggers.length;
  const plannedEvents = truncateEvents(eventsByPriority, maxEventCount);
  const followUpEvents = listUpcomingEvents(
    areaNotifications.flatMap((area) => area.followUpEvents ?? []),
    now,
  );
  return [
    ...repeatingTriggers.map(toRepeatingRequest),
    ...[...plannedEvents, ...followUpEvents].slice(0, maxEventCount).map(toDateRequest),
  ];
}
