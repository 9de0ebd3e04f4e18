// The status of each dose at a given time, and what the user can do with it.
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';

import { listDoses } from './doses';
import { isTakenOrSkipped } from './marks';
import { addCalendarDays, getDayDifference } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { sortByKey } from '../../utils/sortByKey';
import { listPossibleValues } from '../record/alternatives';
import { findPeriod } from '../record/dosages';
import { listIntakes, listTakenIntakes } from '../record/listIntakes';
import { listSchedulesFrom } from '../record/schedules';

const CARRY_OVER_HOURS = 6;
const EARLY_DOSE_HOURS = 2;
const SNOOZE_MINUTES = [10, 30, 60];
const OPEN_STATUSES = ['upcoming', 'due', 'snoozed'];

export const getSortKey = ({ date, time, key }) => `${date}/${time}/${key}`;
export const getScheduledDate = ({ date, time }) => toLocalDate(date, time);

/** Whether the dose can still be taken in time. */
export const isOpenDose = ({ status }) => OPEN_STATUSES.includes(status);

/** Returns when the dose is due, which a snooze postpones. */
export function getDueDate(dose) {
  return dose.mark?.status === 'snoozed'
    ? new Date(dose.mark.snoozedUntil)
    : getScheduledDate(dose);
}

/** True while marking the dose as taken is more likely a tap on the wrong row. */
export function isEarlyDose(dose, now) {
  return differenceInHours(getScheduledDate(dose), now) >= EARLY_DOSE_HOURS;
}

/** A later day's dose can be marked shortly before its time. Until then it is only a preview. */
export function isMarkable(dose, now) {
  return dose.date <= toCalendarDate(now) || !isEarlyDose(dose, now);
}

/** Whether the dose is of today or later, or was due shortly before midnight. */
export function isCurrentDose(dose, now) {
  return (
    dose.date >= toCalendarDate(now) || differenceInHours(now, getDueDate(dose)) < CARRY_OVER_HOURS
  );
}

/** One tap must not undo a mark, mark a much later dose, or skip a warning or a dispute. */
export function needsConfirmation(dose, now) {
  return (
    isTakenOrSkipped(dose) ||
    isEarlyDose(dose, now) ||
    dose.isPossibleDuplicate ||
    dose.isTooSoon ||
    dose.isDisputed
  );
}

/** Returns the instants to which the dose can be snoozed: after its time, and before it lapses. */
export function listSnoozeDates(dose, now) {
  // startOfMinute would go back an hour in the hour that repeats when daylight saving ends.
  const minuteTimestamp = now - (now % millisecondsInMinute);
  const startTimestamp = Math.max(getScheduledDate(dose), minuteTimestamp);
  return SNOOZE_MINUTES.map((minutes) => addMinutes(startTimestamp, minutes)).filter(
    (date) => date < dose.lapseTimestamp,
  );
}

/** An open dose lapses when a later one of its medicine is due or taken, so that nobody gives both. */
function getLapseTimestamp(dose, doses, getTimestamp) {
  const scheduledTimestamp = getTimestamp(dose);
  const timestamps = doses
    .filter((other) => other.medicineId === dose.medicineId && getSortKey(other) > getSortKey(dose))
    .flatMap((other) => [getTimestamp(other), Date.parse(other.mark?.takenAt)])
    .filter((timestamp) => timestamp > scheduledTimestamp);
  return Math.min(...timestamps);
}

/** @returns {'snoozed' | 'upcoming' | 'due' | 'unrecorded'} */
function getOpenStatus(dose, lapseTimestamp, now) {
  if (lapseTimestamp <= now) return 'unrecorded';
  if (getDueDate(dose) > now) return dose.mark ? 'snoozed' : 'upcoming';
  return isCurrentDose(dose, now) ? 'due' : 'unrecorded';
}

/**
 * Whether the medicine was taken on a day that the dose's recurrence leaves out, as after a weekly
 * dose was moved. The intakes of another schedule that still applies are intended.
 */
function isTakenWithinGap(entries, { medicineId, scheduleId, date, gapDayCount }) {
  if (gapDayCount === 1) return false;
  function isIntended({ occurrence }) {
    const schedule = entries.schedule.get(occurrence?.scheduleId);
    return schedule && schedule.id !== scheduleId && findPeriod(schedule.value.dosage, date);
  }
  const firstDate = addCalendarDays(date, 1 - gapDayCount);
  return listTakenIntakes(entries, { medicineId, firstDate }).some(
    (intake) => intake.date < date && !isIntended(intake),
  );
}

/** Whether an earlier dose was taken so late that its mark may have been meant for the one at `timestamp`. */
function followsLateIntake({ medicineId }, timestamp, intakes) {
  return intakes.some(({ medicineId: takenMedicineId, takenAt, date, occurrence }) => {
    if (takenMedicineId !== medicineId || !takenAt || !occurrence) return false;
    const distanceMs = timestamp - Date.parse(takenAt);
    if (distanceMs >= EARLY_DOSE_HOURS * millisecondsInHour) return false;
    const gapMs = timestamp - toLocalDate(date, occurrence.time);
    return gapMs > 0 && distanceMs < gapMs / 2;
  });
}

function listSchedules(entries, { firstDate, medicineId }) {
  return listSchedulesFrom(entries, firstDate).filter((schedule) =>
    listPossibleValues(schedule).some((value) => !medicineId || value.medicineId === medicineId),
  );
}

/** Returns the doses from `firstDate` to `lastDate` with their `status`, in order of time. */
export function listDoseItems(entries, { firstDate, lastDate, now, medicineId }) {
  const today = toCalendarDate(now);
  const yesterday = addCalendarDays(today, -1);
  // The next day's first dose decides when the last one lapses.
  const range = { firstDate, lastDate: addCalendarDays(lastDate, 1), medicineId };
  const schedules = listSchedules(entries, range);
  const allIntakes = listIntakes(entries, { ...range, firstDate: addCalendarDays(firstDate, -1) });
  const doses = Array.from(
    { length: getDayDifference(range.lastDate, firstDate) + 1 },
    (_, index) => addCalendarDays(firstDate, index),
  ).flatMap((date) => {
    const intakes = allIntakes.filter((intake) => intake.date === date);
    return listDoses(entries, { schedules, intakes }, { date, today });
  });

  const getTimestamp = memoize(new Map(), (dose) => getScheduledDate(dose).getTime());

  function getStatusFields(dose) {
    if (isTakenOrSkipped(dose)) return { status: dose.mark.status };
    if (dose.date < yesterday) return { status: 'unrecorded' };
    const lapseTimestamp = getLapseTimestamp(dose, doses, getTimestamp);
    const status = getOpenStatus(dose, lapseTimestamp, now);
    const isTooSoon =
      isTakenWithinGap(entries, dose) ||
      (!dose.isPossibleDuplicate && followsLateIntake(dose, getTimestamp(dose), allIntakes));
    return { status, lapseTimestamp, isTooSoon };
  }
  return sortByKey(doses, getSortKey)
    .filter(({ date }) => date <= lastDate)
    .map((dose) => ({ ...dose, type: 'dose', ...getStatusFields(dose) }));
}
