// How the schedules of a plan follow its dates.
import isEqual from 'fast-deep-equal';

import { truncateDosage } from './dosageEnds';
import { getDosageRange, setEndDate } from './dosages';
import { buildChangeSave } from './saves';
import { listPlanSchedules } from './schedules';
import { addCalendarDays, getDayDifference } from '../../utils/calendar';

function shiftPeriods(periods, dayCount) {
  return periods.map((period) => ({
    ...period,
    startDate: addCalendarDays(period.startDate, dayCount),
    endDate: period.endDate && addCalendarDays(period.endDate, dayCount),
  }));
}

/** Correcting a past start moves nothing, because steps and intervals count from it. */
function getStartShift({ startDate }, { openedPlan, plan, today }) {
  if (plan.validFrom === openedPlan.validFrom) return 0;
  const isAffected = startDate === openedPlan.validFrom || startDate < plan.validFrom;
  const isFuture = plan.validFrom > today || startDate > today;
  return isAffected && isFuture ? getDayDifference(plan.validFrom, startDate) : 0;
}

/**
 * Returns `dosage` after its plan's dates changed from `openedPlan` to `plan`. It starts and ends
 * with the plan if it did before, and never outlasts a new end. A course keeps its length.
 */
export function followPlanDates(dosage, change) {
  const { openedPlan, plan, today } = change;
  if (dosage.stoppedOn) return dosage;
  const range = getDosageRange(dosage);
  const periods = shiftPeriods(dosage.periods, getStartShift(range, change));
  const hasPlanEnd = periods.length === 1 && range.endDate === openedPlan.validTo;
  const shiftedDosage = {
    ...dosage,
    periods: hasPlanEnd ? [setEndDate(periods[0], null)] : periods,
  };
  const isLimited = plan.validTo && (hasPlanEnd || plan.validTo !== openedPlan.validTo);
  return isLimited ? truncateDosage(shiftedDosage, plan.validTo, today) : shiftedDosage;
}

/** Returns the saves of the schedules that the `change` of the plan's dates affects. */
export function listPlanDateSaves(entries, planId, change) {
  return listPlanSchedules(entries, planId).flatMap((schedule) => {
    const dosage = followPlanDates(schedule.value.dosage, change);
    return isEqual(dosage, schedule.value.dosage) ? [] : buildChangeSave(schedule, { dosage });
  });
}
