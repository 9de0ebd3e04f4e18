// Which medicines a person takes.
import { listMedicineValues, listPossibleValues, stackAlternatives } from './alternatives';
import { findContradictions } from './contradictions';
import { describeDosage, formatOnDay } from './describeDosage';
import { getEndingDate, resumeDosage } from './dosageEnds';
import { isAsNeeded, listRemainingPeriods } from './dosages';
import { isSwitchedOn, listMedicineSchedules, listUnsupportedSchedules } from './schedules';
import { capitalizeText } from '../../utils/capitalizeText';
import { sortByKey } from '../../utils/sortByKey';

const listPossiblePeriods = (schedule, today) =>
  listPossibleValues(schedule).flatMap(({ dosage }) => listRemainingPeriods(dosage, today));

/** True if the schedule applies today or later, on any phone that disputes it. */
export const isRunning = (schedule, today) => listPossiblePeriods(schedule, today).length > 0;

export const canNotify = (schedule, today) =>
  listPossiblePeriods(schedule, today).some((period) => !isAsNeeded(period));

export const willNotify = (schedule, today) => isSwitchedOn(schedule) && canNotify(schedule, today);

/** The schedule's dosage for a row, with every disputed value. */
export function describeSchedule(schedule, context) {
  const texts = listPossibleValues(schedule).map(({ dosage }) => describeDosage(dosage, context));
  return stackAlternatives(texts, context.t);
}

/** The medicine's notes, with every disputed value. Empty without any. */
export function describeNotes(medicine, t) {
  const notesList = listMedicineValues(medicine, t).map(({ notes }) => notes);
  return stackAlternatives(notesList.filter(Boolean), t);
}

/** The one that ended last comes first, and of one day the one that was stopped last. */
const sortByEnd = (schedules) =>
  sortByKey(
    schedules,
    ({ value, versions }) => `${getEndingDate(value.dosage)}/${versions[0].savedAt}`,
  ).reverse();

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
    pastSchedules: sortByEnd(schedules.filter((schedule) => !runningSchedules.includes(schedule))),
    hasUnsupportedSchedule,
    isCurrent: runningSchedules.length > 0 || hasUnsupportedSchedule || isUnscheduled,
  };
}

/**
 * Returns the first of `pastSchedules` and those that were stopped with it and still complement it,
 * such as a weekend's amount. One that was replaced on that day contradicts it, and is left out.
 */
export function listLastSchedules(pastSchedules, today) {
  const [lastSchedule] = pastSchedules;
  const toResumed = ({ id, value }) => ({
    id,
    value: { ...value, dosage: resumeDosage(value.dosage) },
  });
  const isResumable = ({ value: { dosage }, isConflicted }) =>
    !isConflicted &&
    dosage.stoppedOn !== null &&
    dosage.stoppedOn === lastSchedule.value.dosage.stoppedOn &&
    listRemainingPeriods(resumeDosage(dosage), today).length > 0;
  const schedules = [];
  for (const schedule of pastSchedules.filter(isResumable)) {
    if (findContradictions([...schedules, schedule].map(toResumed), today).length === 0)
      schedules.push(schedule);
  }
  return schedules.length > 0 ? schedules : pastSchedules.slice(0, 1);
}

/** The lines of a medicine's row: its running dosages, or else how it ended. */
export function describeMedication(medicine, context) {
  const { t, entries, today } = context;
  const medication = getMedication(entries, medicine, today);
  const { runningSchedules, pastSchedules, hasUnsupportedSchedule, isCurrent } = medication;
  if (hasUnsupportedSchedule) return t('medicines.unsupported');
  if (runningSchedules.length > 0) {
    const texts = runningSchedules.map((schedule) => describeSchedule(schedule, context));
    const isContradictory = findContradictions(runningSchedules, today).length > 0;
    return isContradictory ? stackAlternatives(texts, t) : texts.join('\n');
  }
  if (pastSchedules.length > 0) {
    return listLastSchedules(pastSchedules, today)
      .map((schedule) => describeSchedule(schedule, context))
      .join('\n');
  }
  if (isCurrent) return t('medicines.noDosage');
  const day = formatOnDay(medicine.value.stoppedOn, context);
  return capitalizeText(t('medicines.dosage.stopped', { day }));
}
