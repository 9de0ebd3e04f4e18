import { getDosageRange, listRemainingPeriods } from './dosages';
import { addCalendarDays } from '../../utils/calendar';

/** The day on which a dosage that is over was stopped or ran out. */
export const getEndingDate = (dosage) => dosage.stoppedOn ?? getDosageRange(dosage).endDate;

export const stopDosage = (dosage, today) => ({ ...dosage, stoppedOn: dosage.stoppedOn ?? today });

export const resumeDosage = (dosage) => ({ ...dosage, stoppedOn: null });

/** Returns `dosage` without the days after `lastDate`. With none left, it is stopped. */
export function truncateDosage(dosage, lastDate, today) {
  const periods = listRemainingPeriods(
    { ...dosage, stoppedOn: addCalendarDays(lastDate, 1) },
    getDosageRange(dosage).startDate,
  );
  return periods.length > 0 ? { ...dosage, periods } : stopDosage(dosage, today);
}

/** Ends `dosage` when its `successor` takes over, so that no day between them is left without one. */
export function endDosageBefore(dosage, successor, today) {
  const { startDate } = getDosageRange(successor);
  return startDate > today
    ? truncateDosage(dosage, addCalendarDays(startDate, -1), today)
    : stopDosage(dosage, today);
}
