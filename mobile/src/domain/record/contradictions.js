// Two schedules of one medicine that apply at the same time. Only the user knows which is right.
import { endDosageBefore } from './dosageEnds';
import { isAsNeeded, listRemainingPeriods } from './dosages';
import { sortByKey } from '../../utils/sortByKey';

/** @typedef {{ medicineId: string, schedules: import('./versions').Entry[] }} Contradiction */

const startsBeforeEnd = ({ startDate }, { endDate }) => endDate === null || startDate <= endDate;

const haveCommonTime = (first, second) =>
  first.doses.some(({ time }) => second.doses.some((dose) => dose.time === time));

function areContradictory(first, second, today) {
  const isConfirmed =
    first.value.compatibleIds.includes(second.id) && second.value.compatibleIds.includes(first.id);
  const isSamePlan = first.value.planId !== null && first.value.planId === second.value.planId;
  // A regular dose and one as needed complement each other, and so do a plan's items at other times.
  const isOverlap = (period, otherPeriod) =>
    startsBeforeEnd(period, otherPeriod) &&
    startsBeforeEnd(otherPeriod, period) &&
    isAsNeeded(period) === isAsNeeded(otherPeriod) &&
    (!isSamePlan || isAsNeeded(period) || haveCommonTime(period, otherPeriod));
  const otherPeriods = listRemainingPeriods(second.value.dosage, today);
  return (
    !isConfirmed &&
    listRemainingPeriods(first.value.dosage, today).some((period) =>
      otherPeriods.some((otherPeriod) => isOverlap(period, otherPeriod)),
    )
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

/**
 * Returns the saves that end the schedule outside `keptIds`, or record that both apply. The kept
 * one takes over the other's notifications and its place in a plan.
 */
export function listContradictionSaves({ schedules }, keptIds, today) {
  const buildSave = ({ id, value, versions }, changes) => ({
    kind: 'schedule',
    entryId: id,
    value: { ...value, ...changes },
    openedVersions: versions,
  });
  const stoppedSchedule = schedules.find(({ id }) => !keptIds.includes(id));
  if (stoppedSchedule) {
    const keptSchedule = schedules.find((schedule) => schedule !== stoppedSchedule);
    const { dosage, planId, planIndex, isNotifying } = stoppedSchedule.value;
    const isPlanInherited = keptSchedule.value.planId === null && planId !== null;
    return [
      buildSave(keptSchedule, {
        isNotifying: keptSchedule.value.isNotifying || isNotifying,
        ...(isPlanInherited && { planId, planIndex }),
      }),
      buildSave(stoppedSchedule, {
        dosage: endDosageBefore(dosage, keptSchedule.value.dosage, today),
        ...(isPlanInherited && { planId: null }),
      }),
    ];
  }
  return schedules.map((schedule) => {
    const otherIds = keptIds.filter((id) => id !== schedule.id);
    const compatibleIds = [...new Set([...schedule.value.compatibleIds, ...otherIds])].sort();
    return buildSave(schedule, { compatibleIds });
  });
}
