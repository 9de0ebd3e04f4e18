// Two schedules of one medicine that apply at the same time. Only the user knows which is right.
import { endDosageBefore } from './dosageEnds';
import { findNextPeriodDate, isAsNeeded, listRemainingPeriods } from './dosages';
import { buildChangeSave } from './saves';
import { addCalendarDays, getLatestDate } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';

/** @typedef {{ medicineId: string, schedules: import('./versions').Entry[] }} Contradiction */

// Two recurrences that divide two weeks between them divide all later ones too.
const COMPARED_DAY_COUNT = 14;

const startsBeforeEnd = ({ startDate }, { endDate }) => endDate === null || startDate <= endDate;

/** One plan's daily items at different times, as in 1-0-½. */
const divideDay = (first, second) =>
  [first, second].every(({ recurrence }) => recurrence.type === 'daily') &&
  !first.doses.some(({ time }) => second.doses.some((dose) => dose.time === time));

/**
 * Every day belongs to exactly one of `periods`, as with another amount at weekends. Days that
 * merely differ do not suffice, because a weekly medicine whose day was moved has those too.
 */
function divideDays(periods) {
  const firstDate = getLatestDate(periods.map(({ startDate }) => startDate));
  const owners = Array.from({ length: COMPARED_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(firstDate, index);
    return periods.filter(
      (period) => findNextPeriodDate({ ...period, endDate: null }, date) === date,
    );
  });
  return owners.every(({ length }) => length === 1) && new Set(owners.flat()).size > 1;
}

const isConfirmed = ({ value }, { id }) => value.dosage.compatibleIds?.includes(id);

function areContradictory(first, second, today) {
  if (isConfirmed(first, second) && isConfirmed(second, first)) return false;
  const isSamePlan = first.value.planId !== null && first.value.planId === second.value.planId;
  // A regular dose and one as needed complement each other.
  const isOverlap = (period, otherPeriod) =>
    startsBeforeEnd(period, otherPeriod) &&
    startsBeforeEnd(otherPeriod, period) &&
    isAsNeeded(period) === isAsNeeded(otherPeriod) &&
    !(isSamePlan && divideDay(period, otherPeriod)) &&
    !divideDays([period, otherPeriod]);
  const otherPeriods = listRemainingPeriods(second.value.dosage, today);
  return listRemainingPeriods(first.value.dosage, today).some((period) =>
    otherPeriods.some((otherPeriod) => isOverlap(period, otherPeriod)),
  );
}

/** @returns {Contradiction[]} One for each pair of schedules, in the same order on every phone. */
export function findContradictions(allSchedules, today) {
  const schedules = sortByKey(
    allSchedules.filter(({ value }) => listRemainingPeriods(value.dosage, today).length > 0),
    ({ id }) => id,
  );
  return schedules.flatMap((first, index) =>
    schedules
      .slice(index + 1)
      .filter(({ value }) => value.medicineId === first.value.medicineId)
      .filter((second) => areContradictory(first, second, today))
      .map((second) => ({ medicineId: first.value.medicineId, schedules: [first, second] })),
  );
}

export const listContradictions = (entries, today) =>
  findContradictions([...entries.schedule.values()], today);

/** Returns the changes to a schedule's value which record that the schedules `ids` apply as well. */
export function addCompatibleIds({ dosage }, ids) {
  const compatibleIds = [...new Set([...(dosage.compatibleIds ?? []), ...ids])].sort();
  return { dosage: { ...dosage, compatibleIds } };
}

/**
 * Returns the saves that end the schedule outside `keptIds`, or record that both apply. The kept
 * one takes over the other's notifications and its place in a plan.
 */
export function listContradictionSaves({ schedules }, keptIds, today) {
  const stoppedSchedule = schedules.find(({ id }) => !keptIds.includes(id));
  if (stoppedSchedule) {
    const keptSchedule = schedules.find((schedule) => schedule !== stoppedSchedule);
    const { dosage, planId, planIndex, isNotifying } = stoppedSchedule.value;
    const isPlanInherited = keptSchedule.value.planId === null && planId !== null;
    return [
      buildChangeSave(keptSchedule, {
        isNotifying: keptSchedule.value.isNotifying || isNotifying,
        ...(isPlanInherited && { planId, planIndex }),
      }),
      buildChangeSave(stoppedSchedule, {
        dosage: endDosageBefore(dosage, keptSchedule.value.dosage, today),
        ...(isPlanInherited && { planId: null }),
      }),
    ];
  }
  return schedules.map((schedule) => {
    const otherIds = keptIds.filter((id) => id !== schedule.id);
    return buildChangeSave(schedule, addCompatibleIds(schedule.value, otherIds));
  });
}
