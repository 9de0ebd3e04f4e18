// What a day's list and Home show: the family's doses and appointments.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import {
  getScheduledDate,
  getSortKey,
  isCurrentDose,
  isMarkable,
  listDoseItems,
} from './doseItems';
import { listPossibleAppointments } from './listReminders';
import { getMarkWarning, isTakenOrSkipped } from './marks';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';

const RECENT_MARK_MINUTES = 10;
const APPOINTMENT_MINUTES = 60;

/** Yesterday's dose stays listed if it was pending at midnight, or the user would mark today's instead. */
function isCarriedOver(dose, now) {
  const isMarkedToday = ({ markedAt }) =>
    toCalendarDate(new Date(markedAt)) === toCalendarDate(now);
  const wasPendingAtMidnight = !isTakenOrSkipped(dose) || dose.marks.some(isMarkedToday);
  return dose.status !== 'unrecorded' && wasPendingAtMidnight && isCurrentDose(dose, now);
}

/** Today's list reaches across both midnights. */
function listTodaysDoses(entries, now) {
  const today = toCalendarDate(now);
  const range = { firstDate: addCalendarDays(today, -1), lastDate: addCalendarDays(today, 1) };
  return listDoseItems(entries, { ...range, now }).filter((dose) =>
    dose.date < today ? isCarriedOver(dose, now) : isMarkable(dose, now),
  );
}

/** A disputed appointment is listed once on each of its possible dates, at the earliest time. */
function listAppointmentItems(entries, date) {
  const appointments = sortByKey(
    listPossibleAppointments(entries).filter((appointment) => appointment.date === date),
    ({ time }) => time,
  );
  const findFirst = (id) => appointments.find(({ reminderId }) => reminderId === id);
  return appointments
    .filter((appointment) => findFirst(appointment.reminderId) === appointment)
    .map((appointment) => ({ ...appointment, type: 'appointment', key: appointment.reminderId }));
}

/** Returns the family's doses and appointments of the local `date`, in order of time. */
export function listAgenda(entries, { date, now }) {
  const doses =
    date === toCalendarDate(now)
      ? listTodaysDoses(entries, now)
      : listDoseItems(entries, { firstDate: date, lastDate: date, now });
  return sortByKey([...doses, ...listAppointmentItems(entries, date)], getSortKey);
}

/** A dose that is listed across midnight counts for its own day only. */
export function countDoses(items, date) {
  const doses = items.filter((item) => item.type === 'dose' && item.date === date);
  return {
    doseCount: doses.length,
    takenCount: doses.filter(({ status }) => status === 'taken').length,
  };
}

/**
 * Returns what Home shows of `items`. It omits taken and skipped doses and finished appointments,
 * and towards `maxCount` the past and then the latest ones, which `omittedCount` counts. It keeps
 * status=due, every warning, and doses that were just marked, or a second tap would hit the next row.
 */
export function truncateAgenda(items, maxCount, now) {
  const isRecentlyMarked = ({ mark }) =>
    mark && Math.abs(differenceInMinutes(now, mark.markedAt)) < RECENT_MARK_MINUTES;
  const isFinished = (item) =>
    item.type === 'dose'
      ? isTakenOrSkipped(item)
      : differenceInMinutes(now, getScheduledDate(item)) >= APPOINTMENT_MINUTES;
  const hasWarning = (item) =>
    item.type === 'dose' && (item.isDisputed || item.isTooSoon || getMarkWarning(item));
  const isPinned = (item) => item.status === 'due' || hasWarning(item) || isRecentlyMarked(item);
  const openItems = items.filter((item) => isPinned(item) || !isFinished(item));
  const candidates = openItems.filter((item) => !isPinned(item));
  const isPast = (item) => item.status !== 'snoozed' && getScheduledDate(item) < now;
  const omittedItems = [
    ...candidates.filter(isPast),
    ...candidates.filter((item) => !isPast(item)).reverse(),
  ].slice(0, Math.max(0, openItems.length - maxCount));
  return {
    visibleItems: openItems.filter((item) => !omittedItems.includes(item)),
    omittedCount: omittedItems.length,
  };
}
