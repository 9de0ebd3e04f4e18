import { WEEKDAYS, addCalendarDays, getEarliestDate, getLatestDate } from '../../utils/calendar';
import { toCalendarDate, toClockTime, toLocalDate } from '../../utils/dates';
import { hasEndedBefore } from '../record/schedules';
import { listScheduledDoses } from '../reminders/doses';

// iOS silently drops every request beyond the 64th.
const MAX_REQUEST_COUNT = 64;
const MAX_REPEATING_REQUEST_COUNT = 40;

/**
 * @typedef {{ topic: string, visitId?: string }} NotificationData
 * @typedef {{ id: string, timestamp: number, data: NotificationData }} NotificationEvent
 * @typedef {{ time: string, weekday: number | null }} Slot A null `weekday` means every day.
 * @typedef {{ type: 'daily', hour: number, minute: number }
 *   | { type: 'weekly', weekday: number, hour: number, minute: number }
 *   | { type: 'date', timestamp: number }} Trigger
 */

const compareTimestamps = (first, second) => first.timestamp - second.timestamp;

/** @returns {Slot[]} Daily slots come first, because each of them covers the most doses. */
function listRepeatingSlots(schedules, today) {
  const weekdaysByTime = new Map();
  for (const { startDate, endDate, times, weekdays } of schedules) {
    if (startDate > today || endDate !== null) continue;
    for (const { time } of times) {
      weekdaysByTime.set(time, new Set([...(weekdaysByTime.get(time) ?? []), ...weekdays]));
    }
  }

  const dailySlots = [];
  const weeklySlots = [];
  for (const time of [...weekdaysByTime.keys()].sort()) {
    const weekdays = WEEKDAYS.filter((weekday) => weekdaysByTime.get(time).has(weekday));
    if (weekdays.length === WEEKDAYS.length) dailySlots.push({ time, weekday: null });
    else weeklySlots.push(...weekdays.map((weekday) => ({ time, weekday })));
  }
  return [...dailySlots, ...weeklySlots].slice(0, MAX_REPEATING_REQUEST_COUNT);
}

const hasSlot = (slots, weekday, time) =>
  slots.some((slot) => slot.time === time && (slot.weekday === null || slot.weekday === weekday));

function isInstantCovered(slots, timestamp) {
  const time = toClockTime(timestamp);
  // When daylight saving ends, a time of day occurs twice, and a slot fires only the first time.
  return (
    hasSlot(slots, new Date(timestamp).getDay(), time) &&
    toLocalDate(toCalendarDate(timestamp), time).getTime() === timestamp
  );
}

const isScheduleCovered = (slots, { weekdays, times }) =>
  weekdays.every((weekday) => times.every(({ time }) => hasSlot(slots, weekday, time)));

function listUnmarkedTimestamps({ schedules, marks }, slots, date) {
  const weekday = toLocalDate(date).getDay();
  const times = listScheduledDoses({ schedules, marks }, date)
    .filter(({ mark, time }) => mark === null && !hasSlot(slots, weekday, time))
    .map(({ time }) => time);
  return [...new Set(times)].map((time) => toLocalDate(date, time).getTime());
}

function listSnoozeTimestamps({ schedules, marks }) {
  const snoozeMarks = marks.filter(({ status }) => status === 'snoozed');
  return [...new Set(snoozeMarks.map(({ date }) => date))]
    .flatMap((date) => listScheduledDoses({ schedules, marks }, date))
    .filter(({ mark }) => mark?.status === 'snoozed')
    .map(({ mark }) => Date.parse(mark.snoozedUntil));
}

/** Lists the doses that no slot covers, nearest first, until there are more than a plan can hold. */
function listDoseEvents({ schedules, marks }, slots, now) {
  const needsRequest = (timestamp) =>
    timestamp > now.getTime() && !isInstantCovered(slots, timestamp);
  const timestamps = new Set();
  let remainingSchedules = schedules.filter((schedule) => !isScheduleCovered(slots, schedule));
  let date = toCalendarDate(now);

  while (remainingSchedules.length > 0 && timestamps.size <= MAX_REQUEST_COUNT) {
    const nextStartDate = getEarliestDate(remainingSchedules.map(({ startDate }) => startDate));
    date = getLatestDate([date, nextStartDate]);
    listUnmarkedTimestamps({ schedules: remainingSchedules, marks }, slots, date)
      .filter(needsRequest)
      .forEach((timestamp) => timestamps.add(timestamp));
    date = addCalendarDays(date, 1);
    remainingSchedules = remainingSchedules.filter((schedule) => !hasEndedBefore(schedule, date));
  }

  const snoozeTimestamps = listSnoozeTimestamps({ schedules, marks }).filter(needsRequest);
  return [...new Set([...timestamps, ...snoozeTimestamps])]
    .map((timestamp) => ({ id: `dose-${timestamp}`, timestamp, data: { topic: 'dose' } }))
    .sort(compareTimestamps);
}

/** The request to open the app fires in place of the first event that does not fit. */
function truncateEvents(events, maxCount) {
  if (events.length <= maxCount) return events;
  const [firstOmittedEvent] = events.slice(maxCount - 1).sort(compareTimestamps);
  return [
    ...events.slice(0, maxCount - 1),
    { id: 'continuation', timestamp: firstOmittedEvent.timestamp, data: { topic: 'continuation' } },
  ];
}

function toRepeatingRequest({ time, weekday }) {
  const [hour, minute] = time.split(':').map(Number);
  const data = { topic: 'dose' };
  return weekday === null
    ? { id: `daily-${time}`, data, trigger: { type: 'daily', hour, minute } }
    : { id: `weekly-${weekday}-${time}`, data, trigger: { type: 'weekly', weekday, hour, minute } };
}

function toDateRequest({ id, timestamp, data }) {
  return { id, data, trigger: { type: 'date', timestamp } };
}

/**
 * Plans every local notification of the app; docs/reminders.md explains the steps.
 *
 * @param {object} reminders
 * @param {import('../record/schedules').Schedule[]} reminders.schedules The active schedules.
 * @param {object[]} reminders.marks The dose log from yesterday on.
 * @param {NotificationEvent[]} reminders.events Appointments and the like, which outrank doses.
 * @param {Date} now
 * @returns {{ id: string, data: NotificationData, trigger: Trigger }[]}
 */
export function buildNotificationRequests({ schedules, marks, events }, now) {
  const slots = listRepeatingSlots(schedules, toCalendarDate(now));
  const eventsByPriority = [
    ...events.filter(({ timestamp }) => timestamp > now.getTime()).sort(compareTimestamps),
    ...listDoseEvents({ schedules, marks }, slots, now),
  ];
  return [
    ...slots.map(toRepeatingRequest),
    ...truncateEvents(eventsByPriority, MAX_REQUEST_COUNT - slots.length).map(toDateRequest),
  ];
}
