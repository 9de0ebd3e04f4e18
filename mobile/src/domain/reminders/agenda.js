import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';

import { addDisputes } from './doseDisputes';
import { getMarkWarning, isTakenOrSkipped, listDoses, listMarks } from './doses';
import { listPossibleAppointments, listPossibleSchedules } from './reminderOptions';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';

const CARRY_OVER_HOURS = 6;
const EARLY_DOSE_HOURS = 2;
const PAST_STATUSES = ['taken', 'skipped', 'unrecorded'];
const SNOOZE_MINUTES = [10, 30, 60];

const getSortKey = ({ date, time, key }) => `${date}/${time}/${key}`;

/** Returns when the dose is due, which a snooze postpones. */
function getDueDate({ date, time, mark }) {
  return mark?.status === 'snoozed' ? new Date(mark.snoozedUntil) : toLocalDate(date, time);
}

/** True while marking the dose as taken is more likely a tap on the wrong row. */
export function isEarlyDose({ date, time }, now) {
  return differenceInHours(toLocalDate(date, time), now) >= EARLY_DOSE_HOURS;
}

/** One tap must not undo a mark, mark a much later dose, or skip a duplicate or a dispute. */
export function needsConfirmation(dose, now) {
  return (
    isTakenOrSkipped(dose) || isEarlyDose(dose, now) || dose.isPossibleDuplicate || dose.isDisputed
  );
}

/** Returns the instants to which the dose can be snoozed. None is before its scheduled time. */
export function listSnoozeDates({ date, time }, now) {
  // startOfMinute would go back an hour in the hour that repeats when daylight saving ends.
  const minuteTimestamp = now - (now % millisecondsInMinute);
  const startTimestamp = Math.max(toLocalDate(date, time), minuteTimestamp);
  return SNOOZE_MINUTES.map((minutes) => addMinutes(startTimestamp, minutes));
}

const isCurrentDose = (dose, { now, today }) =>
  dose.date >= today || differenceInHours(now, getDueDate(dose)) < CARRY_OVER_HOURS;

/** @returns {'taken' | 'skipped' | 'snoozed' | 'upcoming' | 'due' | 'unrecorded'} */
function getDoseStatus(dose, { now, today }) {
  if (isTakenOrSkipped(dose)) return dose.mark.status;
  if (getDueDate(dose) > now) return dose.mark ? 'snoozed' : 'upcoming';
  return isCurrentDose(dose, { now, today }) ? 'due' : 'unrecorded';
}

function listDoseItems(entries, { date, now, today }) {
  const schedules = listPossibleSchedules(entries).filter(
    ({ activeSince }) => date >= today || date >= activeSince,
  );
  const doses = listDoses({ schedules, marks: listMarks(entries, date) }, date).filter(
    ({ medicineId }) => entries.medicine.has(medicineId),
  );
  return addDisputes(entries, doses).map((dose) => ({
    ...dose,
    type: 'dose',
    // A mark keeps the `personId` of a person who has since been merged into another.
    personId: entries.medicine.get(dose.medicineId).value.personId,
    status: getDoseStatus(dose, { now, today }),
  }));
}

/** Lists yesterday's doses that were pending at midnight, or the user would mark today's instead. */
function listCarriedOverItems(entries, { now, today }) {
  const wasPendingAtMidnight = (dose) =>
    !isTakenOrSkipped(dose) || toCalendarDate(new Date(dose.mark.markedAt)) === today;
  return listDoseItems(entries, { date: addCalendarDays(today, -1), now, today }).filter(
    (dose) => isCurrentDose(dose, { now, today }) && wasPendingAtMidnight(dose),
  );
}

/** A dose stops being due when the next one of its reminder is, so that nobody gives both. */
function expireSupersededDoses(doses, now) {
  const isSupersededBy = (dose, { reminderId, date, time }) =>
    reminderId === dose.reminderId &&
    getDueDate(dose) < toLocalDate(date, time) &&
    toLocalDate(date, time) <= now;
  return doses.map((dose) =>
    dose.status === 'due' && doses.some((otherDose) => isSupersededBy(dose, otherDose))
      ? { ...dose, status: 'unrecorded' }
      : dose,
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
  const today = toCalendarDate(now);
  const doses = [
    ...(date === today ? listCarriedOverItems(entries, { now, today }) : []),
    ...listDoseItems(entries, { date, now, today }),
  ];
  const doseItems = expireSupersededDoses(doses, now).filter(
    (dose) => dose.date === date || dose.status !== 'unrecorded',
  );
  return sortByKey([...doseItems, ...listAppointmentItems(entries, date)], getSortKey);
}

/**
 * Truncates `items` towards `maxCount`, omitting PAST_STATUSES first. It keeps status=due, every
 * warning, and doses marked within the last hour, or a second tap would hit the next row.
 */
export function truncateAgenda(items, maxCount, now) {
  const isRecentlyMarked = ({ mark }) => mark && differenceInHours(now, mark.markedAt) === 0;
  const isPast = ({ status }) => PAST_STATUSES.includes(status);
  const hasWarning = (item) => item.type === 'dose' && (item.isDisputed || getMarkWarning(item));
  const candidates = items.filter(
    (item) => item.status !== 'due' && !hasWarning(item) && !isRecentlyMarked(item),
  );
  const omittedItems = [
    ...candidates.filter(isPast),
    ...candidates.filter((item) => !isPast(item)).reverse(),
  ].slice(0, Math.max(0, items.length - maxCount));
  return items.filter((item) => !omittedItems.includes(item));
}
