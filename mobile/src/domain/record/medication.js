// Which medicines a person takes.
import { listPossibleValues } from './alternatives';
import { listRemainingPeriods } from './dosages';
import { listMedicineSchedules, listUnsupportedSchedules } from './schedules';

/** True for a dosage that applies today or later. */
export const isRemaining = (dosage, today) => listRemainingPeriods(dosage, today).length > 0;

/** A disputed schedule is running if it is so on any phone. */
export const isRunning = (schedule, today) =>
  listPossibleValues(schedule).some(({ dosage }) => isRemaining(dosage, today));

/**
 * Returns the medicine's `runningSchedules` and `pastSchedules`, the latest first. It `isCurrent`
 * until all its schedules are over, or, without any, until the user stops it. Notifications have no
 * bearing on that.
 */
export function getMedication(entries, medicine, today) {
  const schedules = listMedicineSchedules(entries, medicine.id);
  const runningSchedules = schedules.filter((schedule) => isRunning(schedule, today));
  const hasUnsupportedSchedule = listUnsupportedSchedules(entries).some(
    ({ value }) => value.medicineId === medicine.id,
  );
  const isUnscheduled =
    schedules.length === 0 && listPossibleValues(medicine).some(({ stoppedOn }) => !stoppedOn);
  return {
    runningSchedules,
    pastSchedules: schedules.filter((schedule) => !runningSchedules.includes(schedule)),
    hasUnsupportedSchedule,
    isCurrent: runningSchedules.length > 0 || hasUnsupportedSchedule || isUnscheduled,
  };
}
