import { isMedicineDisputed, listDistinct, listReminderOptions } from './reminderOptions';
import { filterSchedulesByDate } from '../record/schedules';

/** @typedef {{ personId: string, medicineId: string, time: string, dose: string }} DoseOption */

/** @returns {DoseOption | null} Null if `schedule` does not contain the dose. */
function findOption(schedule, { date, timeId }) {
  const { personId, medicineId, dose, times, isActive } = schedule;
  const time = times.find(({ id }) => id === timeId)?.time;
  const isScheduled = isActive && time && filterSchedulesByDate([schedule], date).length > 0;
  return isScheduled ? { personId, medicineId, time, dose } : null;
}

/**
 * Adds to each of one day's `doses` its distinct `options`, of which null means no dose, and
 * `isDisputed`. A dose is a possible duplicate once a dose that it would replace has been taken.
 */
export function addDisputes(entries, doses) {
  return doses.map((dose) => {
    const reminder = entries.reminder.get(dose.reminderId);
    if (!reminder || dose.mark?.status === 'taken')
      return { ...dose, options: [], isDisputed: false };

    const schedules = listReminderOptions(entries, reminder);
    const options = listDistinct(schedules.map((schedule) => findOption(schedule, dose)));
    const isTakenAlternative = (other) =>
      other.reminderId === dose.reminderId &&
      other.mark?.status === 'taken' &&
      schedules.some((schedule) => findOption(schedule, other) && !findOption(schedule, dose)) &&
      schedules.some((schedule) => !findOption(schedule, other) && findOption(schedule, dose));
    return {
      ...dose,
      options,
      isDisputed: options.length > 1 || isMedicineDisputed(entries.medicine.get(dose.medicineId)),
      isPossibleDuplicate: dose.isPossibleDuplicate || doses.some(isTakenAlternative),
    };
  });
}
