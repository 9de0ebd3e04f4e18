import { millisecondsInMinute } from 'date-fns/constants';

import { getDueDate, listDoseItems } from './doseItems';
import {
  hasTrigger,
  isInstantCovered,
  isPeriodCovered,
  listDoseTimes,
  listRepeatingTriggers,
} from './repeatingTriggers';
import { addCalendarDays, getEarliestDate, getWeekday } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import {
  CONTINUATION_DAY_OFFSETS,
  MAX_REQUEST_COUNT,
  buildContinuationEvents,
} from '../notifications/buildNotificationRequests';
import { listPossibleValues } from '../record/alternatives';
import { findNextPeriodDate, isAsNeeded, listRemainingPeriods } from '../record/dosages';
import { isSwitchedOn, listSchedulesFrom } from '../record/schedules';

export const FOLLOW_UP_MINUTES = 30;
const FOLLOW_UP_DAY_COUNT = 7;
// Without a horizon, one dose a fortnight would take all requests for years ahead.
const HORIZON_DAY_COUNT = 90;
const MIN_EVENT_COUNT = 8;

/** Lists the remaining periods that notify, of every option of a disputed dosage. */
function listPeriods(entries, today) {
  return listSchedulesFrom(entries, today)
    .filter(isSwitchedOn)
    .flatMap(listPossibleValues)
    .filter(({ medicineId, history }) => history.length > 0 && entries.medicine.has(medicineId))
    .flatMap(({ dosage }) => listRemainingPeriods(dosage, today))
    .filter((period) => !isAsNeeded(period));
}

/**
 * Returns `isOpen(date, time)` for a scheduled time: whether one of its doses has no mark.
 * Only `recentDoses`, which end on `lastDate`, can have one.
 */
function createOpenCheck(recentDoses, lastDate) {
  const openKeys = new Set(
    recentDoses
      .filter(({ mark }) => mark === null)
      .flatMap(({ date, options }) => options.filter(Boolean).map(({ time }) => `${date}/${time}`)),
  );
  return (date, time) => date > lastDate || openKeys.has(`${date}/${time}`);
}

/** Yields `{ date, times }` for each day from `firstDate` on that has doses, possibly without end. */
function* iterateDoseDays(periods, firstDate) {
  let nextDates = periods.map((period) => findNextPeriodDate(period, firstDate));
  while (nextDates.some(Boolean)) {
    const date = getEarliestDate(nextDates.filter(Boolean));
    const duePeriods = periods.filter((_period, index) => nextDates[index] === date);
    yield { date, times: listDoseTimes(duePeriods, date) };
    nextDates = nextDates.map((nextDate, index) =>
      nextDate === date ? findNextPeriodDate(periods[index], addCalendarDays(date, 1)) : nextDate,
    );
  }
}

const buildEvents = (timestamps, topic) =>
  [...new Set(timestamps)].map((timestamp) => ({
    id: `${topic}-${timestamp}`,
    timestamp,
    data: { topic },
  }));

/** Yields `{ date, timestamps }` for each day from `firstDate` on with open doses that no trigger covers. */
function* iterateUncoveredDays({ periods, triggers, isOpen, needsRequest }, firstDate) {
  const uncoveredPeriods = periods.filter((period) => !isPeriodCovered(triggers, period));
  for (const { date, times } of iterateDoseDays(uncoveredPeriods, firstDate)) {
    const timestamps = times
      .filter((time) => !hasTrigger(triggers, getWeekday(date), time) && isOpen(date, time))
      .map((time) => toLocalDate(date, time).getTime())
      .filter(needsRequest);
    if (timestamps.length > 0) yield { date, timestamps };
  }
}

/** Returns the uncovered doses up to MAX_REQUEST_COUNT or the horizon, and the `omittedDate` of the next. */
function listDoseTimestamps(plan, today) {
  const horizonDate = addCalendarDays(today, HORIZON_DAY_COUNT);
  const timestamps = [];
  for (const day of iterateUncoveredDays(plan, today)) {
    const isBeyondHorizon = day.date > horizonDate && timestamps.length >= MIN_EVENT_COUNT;
    if (isBeyondHorizon || timestamps.length > MAX_REQUEST_COUNT)
      return { timestamps, omittedDate: day.date };
    timestamps.push(...day.timestamps);
  }
  return { timestamps, omittedDate: null };
}

/** Each is the instant of an omitted dose, so none comes after the last one. */
function listContinuationTimestamps(plan, omittedDate) {
  return CONTINUATION_DAY_OFFSETS.flatMap((dayOffset) => {
    const day = iterateUncoveredDays(plan, addCalendarDays(omittedDate, dayOffset)).next().value;
    return day ? Math.min(...day.timestamps) : [];
  });
}

/** A snooze that would end after its dose has lapsed does not notify. */
function listSnoozeTimestamps(recentDoses) {
  return recentDoses
    .filter((dose) => dose.status === 'snoozed' && getDueDate(dose) < dose.lapseTimestamp)
    .map((dose) => getDueDate(dose).getTime());
}

function listFollowUpTimestamps({ periods, recentDoses }, laterDate) {
  const delayMs = FOLLOW_UP_MINUTES * millisecondsInMinute;
  const timestamps = recentDoses
    .filter(
      (dose) => dose.mark === null && getDueDate(dose).getTime() + delayMs < dose.lapseTimestamp,
    )
    .map((dose) => getDueDate(dose).getTime());
  const lastDate = addCalendarDays(laterDate, FOLLOW_UP_DAY_COUNT - 2);
  for (const { date, times } of iterateDoseDays(periods, laterDate)) {
    if (date > lastDate) break;
    timestamps.push(...times.map((time) => toLocalDate(date, time).getTime()));
  }
  return timestamps.map((timestamp) => timestamp + delayMs);
}

/** @returns {import('../notifications/buildNotificationRequests').AreaNotifications} */
export function buildDoseNotifications(entries, options) {
  const { now, isFollowUpEnabled } = options;
  const today = toCalendarDate(now);
  const recentRange = {
    firstDate: addCalendarDays(today, -1),
    lastDate: addCalendarDays(today, 1),
  };
  const recentDoses = listDoseItems(entries, { ...recentRange, now }).filter(
    ({ isNotifying }) => isNotifying,
  );
  const periods = listPeriods(entries, today);
  const isOpen = createOpenCheck(recentDoses, recentRange.lastDate);
  const triggers = listRepeatingTriggers(periods, isOpen, now);
  const needsRequest = (timestamp) =>
    timestamp > now.getTime() && !isInstantCovered(triggers, timestamp);
  const plan = { periods, triggers, isOpen, needsRequest };
  const { timestamps, omittedDate } = listDoseTimestamps(plan, today);
  const firstTimestamps = [
    ...timestamps,
    ...listSnoozeTimestamps(recentDoses).filter(needsRequest),
  ];
  const followUpTimestamps = isFollowUpEnabled
    ? listFollowUpTimestamps({ periods, recentDoses }, addCalendarDays(recentRange.lastDate, 1))
    : [];
  return {
    repeatingTriggers: triggers,
    lowPriorityEvents: [
      ...buildEvents(firstTimestamps, 'dose'),
      ...buildContinuationEvents(omittedDate ? listContinuationTimestamps(plan, omittedDate) : []),
    ],
    followUpEvents: buildEvents(
      followUpTimestamps.filter(
        (timestamp) => needsRequest(timestamp) && !firstTimestamps.includes(timestamp),
      ),
      'doseFollowUp',
    ),
  };
}
