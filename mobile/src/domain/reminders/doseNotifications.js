import { listScheduledDoses } from './doses';
import { WEEKDAYS, addCalendarDays, getEarliestDate, getLatestDate } from '../../utils/calendar';
import { toCalendarDate, toClockTime, toLocalDate } from '../../utils/dates';
import { MAX_REQUEST_COUNT } from '../notifications/buildNotificationRequests';
import { hasEndedBefore } from '../record/schedules';

const MAX_REPEATING_REQUEST_COUNT = 40;
const DOSE_DATA = { topic: 'dose' };

/** @typedef {import('../notifications/buildNotificationRequests').RepeatingTrigger} RepeatingTrigger */

/** @returns {RepeatingTrigger[]} Daily triggers come first, because each of them covers the most doses. */
function listRepeatingTriggers(schedules, today) {
  const weekdaysByTime = new Map();
  for (const { startDate, endDate, times, weekdays } of schedules) {
    if (startDate > today || endDate !== null) continue;
    for (const { time } of times) {
      weekdaysByTime.set(time, new Set([...(weekdaysByTime.get(time) ?? []), ...weekdays]));
    }
  }

  const dailyTriggers = [];
  const weeklyTriggers = [];
  for (const time of [...weekdaysByTime.keys()].sort()) {
    const weekdays = WEEKDAYS.filter((weekday) => weekdaysByTime.get(time).has(weekday));
    if (weekdays.length === WEEKDAYS.length)
      dailyTriggers.push({ time, weekday: null, data: DOSE_DATA });
    else weeklyTriggers.push(...weekdays.map((weekday) => ({ time, weekday, data: DOSE_DATA })));
  }
  return [...dailyTriggers, ...weeklyTriggers].slice(0, MAX_REPEATING_REQUEST_COUNT);
}

const hasTrigger = (triggers, weekday, time) =>
  triggers.some(
    (trigger) => trigger.time === time && (trigger.weekday === null || trigger.weekday === weekday),
  );

function isInstantCovered(triggers, timestamp) {
  const time = toClockTime(timestamp);
  // When daylight saving ends, a time of day occurs twice, and a trigger fires only the first time.
  return (
    hasTrigger(triggers, new Date(timestamp).getDay(), time) &&
    toLocalDate(toCalendarDate(timestamp), time).getTime() === timestamp
  );
}

const isScheduleCovered = (triggers, { weekdays, times }) =>
  weekdays.every((weekday) => times.every(({ time }) => hasTrigger(triggers, weekday, time)));

function listUnmarkedTimestamps({ schedules, marks }, triggers, date) {
  const weekday = toLocalDate(date).getDay();
  const times = listScheduledDoses({ schedules, marks }, date)
    .filter(({ mark, time }) => mark === null && !hasTrigger(triggers, weekday, time))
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

/** Lists the doses that `triggers` do not cover, day by day until MAX_REQUEST_COUNT is exceeded. */
function listDoseEvents({ schedules, marks }, triggers, now) {
  const needsRequest = (timestamp) =>
    timestamp > now.getTime() && !isInstantCovered(triggers, timestamp);
  const timestamps = new Set();
  let remainingSchedules = schedules.filter((schedule) => !isScheduleCovered(triggers, schedule));
  let date = toCalendarDate(now);

  while (remainingSchedules.length > 0 && timestamps.size <= MAX_REQUEST_COUNT) {
    const nextStartDate = getEarliestDate(remainingSchedules.map(({ startDate }) => startDate));
    date = getLatestDate([date, nextStartDate]);
    listUnmarkedTimestamps({ schedules: remainingSchedules, marks }, triggers, date)
      .filter(needsRequest)
      .forEach((timestamp) => timestamps.add(timestamp));
    date = addCalendarDays(date, 1);
    remainingSchedules = remainingSchedules.filter((schedule) => !hasEndedBefore(schedule, date));
  }

  const snoozeTimestamps = listSnoozeTimestamps({ schedules, marks }).filter(needsRequest);
  return [...new Set([...timestamps, ...snoozeTimestamps])].map((timestamp) => ({
    id: `dose-${timestamp}`,
    timestamp,
    data: DOSE_DATA,
  }));
}

/**
 * @param {object} reminders
 * @param {import('../record/schedules').Schedule[]} reminders.schedules The active schedules.
 * @param {object[]} reminders.marks The dose log from yesterday on.
 * @param {Date} now
 * @returns {import('../notifications/buildNotificationRequests').AreaNotifications}
 */
export function buildDoseNotifications({ schedules, marks }, now) {
  const repeatingTriggers = listRepeatingTriggers(schedules, toCalendarDate(now));
  return {
    repeatingTriggers,
    lowPriorityEvents: listDoseEvents({ schedules, marks }, repeatingTriggers, now),
  };
}
