import { addDays } from 'date-fns/addDays';

// iOS silently drops every request beyond the 64th. Android allows more.
export const MAX_REQUEST_COUNT = 64;
// The days after the first omitted notification on which the user is asked to open the app.
export const CONTINUATION_DAY_OFFSETS = [0, 1, 2, 4, 8, 16, 32, 64];
// Each mark plans again, so the nearest follow-ups matter more than the most distant doses.
const RESERVED_FOLLOW_UP_COUNT = 6;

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
 * @property {NotificationEvent[]} [followUpEvents] The nearest always fit. The rest get what is left.
 */

const compareTimestamps = (first, second) => first.timestamp - second.timestamp;

const listUpcomingEvents = (events, now) =>
  events.filter(({ timestamp }) => timestamp > now.getTime()).sort(compareTimestamps);

/** Each asks to open the app at one of `timestamps`, those of notifications that are not planned. */
export function buildContinuationEvents(timestamps) {
  return [...new Set(timestamps)].map((timestamp) => ({
    id: `continuation-${timestamp}`,
    timestamp,
    data: { topic: 'continuation' },
  }));
}

function truncateEvents(events, maxCount) {
  if (events.length <= maxCount) return events;
  const keptCount = maxCount - CONTINUATION_DAY_OFFSETS.length;
  const omittedEvents = events.slice(keptCount).sort(compareTimestamps);
  const timestamps = CONTINUATION_DAY_OFFSETS.flatMap((dayOffset) => {
    const earliestDate = addDays(omittedEvents[0].timestamp, dayOffset);
    return omittedEvents.find(({ timestamp }) => timestamp >= earliestDate)?.timestamp ?? [];
  });
  return [...events.slice(0, keptCount), ...buildContinuationEvents(timestamps)];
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
  const followUpEvents = listUpcomingEvents(
    areaNotifications.flatMap((area) => area.followUpEvents ?? []),
    now,
  );
  const maxEventCount = MAX_REQUEST_COUNT - repeatingTriggers.length;
  const reservedCount = Math.min(followUpEvents.length, RESERVED_FOLLOW_UP_COUNT);
  const plannedEvents = truncateEvents(eventsByPriority, maxEventCount - reservedCount);
  return [
    ...repeatingTriggers.map(toRepeatingRequest),
    ...[...plannedEvents, ...followUpEvents].slice(0, maxEventCount).map(toDateRequest),
  ];
}
