import { subMinutes } from 'date-fns/subMinutes';

import { findPeriod, isAsNeeded } from './dosages';
import { WEEKDAYS, addCalendarDays, getLatestDate, getWeekday } from '../../utils/calendar';
import { toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';

/**
 * When a medicine is due, whether its reminder holds the times or derives them from a plan item.
 *
 * @typedef {object} Schedule
 * @property {string} reminderId
 * @property {string} personId
 * @property {string} medicineId
 * @property {string} dose
 * @property {{ id: number, time: string }[]} times
 * @property {number[]} weekdays
 * @property {string} startDate
 * @property {string | null} endDate
 * @property {boolean} isActive
 * @property {string} activeSince
 */

export const LEAD_MINUTE_OPTIONS = [0, 30, 60, 3 * 60, 24 * 60, 7 * 24 * 60];

/** For each `type` of appointment, the field that says what it is for. */
export const APPOINTMENT_SUBJECT_FIELDS = {
  vaccination: 'vaccine',
  checkup: 'checkupName',
  visit: 'title',
};

export const isAppointment = ({ type }) => type in APPOINTMENT_SUBJECT_FIELDS;

/** Returns undefined for the value of a reminder that is no appointment. */
export const getAppointmentSubject = (value) => value[APPOINTMENT_SUBJECT_FIELDS[value.type]];

/** The id is derived, so that two phones that switch on the same item create one reminder. */
export function getPlanItemReminderId(planItemId) {
  return `reminder-${planItemId}`;
}

function resolvePlanItem(entries, { refId, planItemId }) {
  const plan = entries.plan.get(refId)?.value;
  const item = plan?.items.find(({ id }) => id === planItemId);
  if (!item) return null;
  const { medicineId, dose, times } = item;
  return {
    medicineId,
    dose,
    times,
    weekdays: WEEKDAYS,
    startDate: plan.validFrom,
    endDate: plan.validTo,
  };
}

/** @returns {Schedule | null} Null for an appointment, and when a merge removed the plan item. */
export function resolveSchedule(entries, { id, value }) {
  if (isAppointment(value)) return null;
  const derivedFields =
    value.type === 'planItem' ? resolvePlanItem(entries, value) : { medicineId: value.refId };
  return derivedFields && { ...value, ...derivedFields, reminderId: id };
}

export function listActiveSchedules(entries) {
  return [...entries.reminder.values()]
    .map((reminder) => resolveSchedule(entries, reminder))
    .filter((schedule) => schedule?.isActive && schedule.times.length > 0);
}

export function listActiveAppointments(entries) {
  return [...entries.reminder.values()]
    .filter(({ value }) => isAppointment(value) && value.isActive)
    .map(({ id, value }) => ({ ...value, reminderId: id }));
}

export function getAppointmentReminderDate({ date, time }, leadMinutes) {
  return subMinutes(toLocalDate(date, time), leadMinutes);
}

/**
 * Returns `appointment.leadMinutes`, or if that instant had passed at `savedDate`, the longest
 * shorter option that had not. It depends on no current time, so the notification comes once.
 */
export function getEffectiveLeadMinutes(appointment, savedDate) {
  const { leadMinutes } = appointment;
  const possibleMinutes = [leadMinutes, ...LEAD_MINUTE_OPTIONS].filter(
    (minutes) =>
      minutes <= leadMinutes && getAppointmentReminderDate(appointment, minutes) > savedDate,
  );
  return Math.max(0, ...possibleMinutes);
}

export function hasEndedBefore({ endDate }, date) {
  return endDate !== null && endDate < date;
}

export function filterSchedulesByDate(schedules, date) {
  const weekday = getWeekday(date);
  return schedules.filter(
    (schedule) =>
      schedule.startDate <= date &&
      !hasEndedBefore(schedule, date) &&
      schedule.weekdays.includes(weekday),
  );
}

function haveCommonDay(schedules, today) {
  const firstDate = getLatestDate([today, ...schedules.map(({ startDate }) => startDate)]);
  return WEEKDAYS.map((_, index) => addCalendarDays(firstDate, index)).some(
    (date) => filterSchedulesByDate(schedules, date).length === schedules.length,
  );
}

/** A plan lists a medicine twice when the amount differs by time of day. */
function areComplementaryPlanItems(first, second) {
  return (
    first.type === 'planItem' &&
    first.refId === second.refId &&
    !first.times.some(({ time }) => second.times.some((other) => other.time === time))
  );
}

/** Returns another active schedule of the same medicine that shares a day from `today` on. */
export function findOverlappingSchedule(entries, reminder, today) {
  const schedule = resolveSchedule(entries, reminder);
  if (!schedule?.isActive || schedule.times.length === 0) return undefined;
  return listActiveSchedules(entries).find(
    (otherSchedule) =>
      otherSchedule.reminderId !== schedule.reminderId &&
      otherSchedule.medicineId === schedule.medicineId &&
      !areComplementaryPlanItems(schedule, otherSchedule) &&
      haveCommonDay([schedule, otherSchedule], today),
  );
}

function hasAdditionalDoses(previousValue, value) {
  if (value.type !== 'medication') return false;
  const previousTimeIds = previousValue.times.map(({ id }) => id);
  return (
    value.times.some(({ id }) => !previousTimeIds.includes(id)) ||
    value.weekdays.some((weekday) => !previousValue.weekdays.includes(weekday))
  );
}

/** Restarts with an activation or additional doses, which earlier days must not show as open. */
export function getActiveSince(previousValue, value, today) {
  const isContinued = previousValue?.isActive && !hasAdditionalDoses(previousValue, value);
  return isContinued ? previousValue.activeSince : today;
}

const listSchedules = (entries, isMatch) =>
  [...entries.schedule.values()].filter(({ value }) => isMatch(value));

/** The one that starts last comes first. */
export function listMedicineSchedules(entries, medicineId) {
  const schedules = listSchedules(entries, (value) => value.medicineId === medicineId);
  return sortByKey(
    schedules,
    ({ id, value }) => `${value.dosage.periods[0].startDate}/${id}`,
  ).reverse();
}

export function listPlanSchedules(entries, planId) {
  const schedules = listSchedules(entries, (value) => value.planId === planId);
  return sortByKey(
    sortByKey(schedules, ({ id }) => id),
    ({ value }) => value.planIndex,
  );
}

/** A newer app's schedules, such as one with an unknown recurrence. Their doses are never guessed. */
export function listUnsupportedSchedules(entries) {
  return [...entries.unsupported.values()].filter(({ kind }) => kind === 'schedule');
}

/** Returns `{ schedule, recurrence }` for each schedule that is taken as needed on `date`. */
export function listAsNeededSchedules(entries, date) {
  return [...entries.schedule.values()].flatMap((schedule) => {
    const period = findPeriod(schedule.value.dosage, date);
    return period && isAsNeeded(period) ? [{ schedule, recurrence: period.recurrence }] : [];
  });
}
