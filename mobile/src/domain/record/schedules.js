import { listPossibleValues } from './alternatives';
import { listRemainingPeriods } from './dosages';
import { memoize } from '../../utils/memoize';
import { sortByKey } from '../../utils/sortByKey';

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

/** Whether the schedule's `value` can ask for a dose on `firstDate` or later. */
const hasDosesFrom = ({ dosage, history }, firstDate) =>
  history.at(-1)?.fromDate > firstDate || listRemainingPeriods(dosage, firstDate).length > 0;

// Ten years leave hundreds of ended schedules, and each dose mark lists the others several times.
const getScheduleLister = memoize(new WeakMap(), (schedulesById) =>
  memoize(new Map(), (firstDate) =>
    [...schedulesById.values()].filter((schedule) =>
      listPossibleValues(schedule).some((value) => hasDosesFrom(value, firstDate)),
    ),
  ),
);

/** Returns the schedules that can have a dose on `firstDate` or later. */
export const listSchedulesFrom = (entries, firstDate) =>
  getScheduleLister(entries.schedule)(firstDate);

/** Returns the undisputed schedules that ended before `date`. */
export function listEndedSchedules(entries, date) {
  return [...entries.schedule.values()].filter(
    ({ value, isConflicted }) => !isConflicted && !hasDosesFrom(value, date),
  );
}

/** A newer app's schedules, such as one with an unknown recurrence. Their doses are never guessed. */
export function listUnsupportedSchedules(entries) {
  return [...entries.unsupported.values()].filter(({ kind }) => kind === 'schedule');
}

/** Whether a schedule or an appointment is switched on in any option of its disputes. */
export const isSwitchedOn = (entry) =>
  listPossibleValues(entry).some((value) => value.isNotifying ?? value.isActive);
