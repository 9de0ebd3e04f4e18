// The doses of one day: what the schedules ask for, joined with the intakes.
import { isMedicineDisputed } from './intakes';
import { addMarks, isTakenOrSkipped } from './marks';
import { listDistinct } from '../../utils/listDistinct';
import { sortByKey } from '../../utils/sortByKey';
import { listPossibleValues } from '../record/alternatives';
import { findDosage } from '../record/dosageHistory';
import { findPeriod, getCourseDay, getGapDayCount, listDosageDoses } from '../record/dosages';
import { areNamesakes, isCompatibleText } from '../record/medicineNames';
import { isSwitchedOn } from '../record/schedules';

/**
 * @typedef {{ medicineId: string, time: string, amount: string }} DoseOption
 *
 * @typedef {object} Dose
 * @property {string} key Schedule, local date and dose id. No time zone changes it.
 * @property {(DoseOption | null)[]} options Several while the dosage is disputed. Null means no dose.
 * @property {{ day: number, dayCount: number } | null} courseDay
 * @property {number} gapDayCount The days since the previous day with doses, according to its recurrence.
 * @property {string[]} compatibleIds The schedules whose doses are taken in addition to it.
 * @property {import('../record/listIntakes').Intake | null} mark See `addMarks`.
 * @property {import('../record/listIntakes').Intake[]} marks
 * @property {boolean} isPossibleDuplicate It is open, but an intake of that day may have been meant for it.
 */

const getDoseKey = ({ scheduleId, doseId }, date) => `${scheduleId}/${date}/${doseId}`;

/** Lists a dose that any value of the schedule contains, at the earliest of its times. */
function listScheduleDoses(schedule, date, today) {
  const variants = listPossibleValues(schedule).map((value) => {
    const dosage = findDosage(value, date, today);
    return {
      medicineId: value.medicineId,
      dosage,
      doses: dosage ? listDosageDoses(dosage, date) : [],
    };
  });
  const dosages = variants.filter(({ doses }) => doses.length > 0).map(({ dosage }) => dosage);
  const doseIds = new Set(variants.flatMap(({ doses }) => doses.map(({ id }) => id)));
  return [...doseIds].map((doseId) => {
    const variantOptions = variants.map(({ medicineId, doses }) => {
      const dose = doses.find(({ id }) => id === doseId);
      return dose ? { medicineId, time: dose.time, amount: dose.amount } : null;
    });
    const occurrence = { scheduleId: schedule.id, doseId };
    return {
      ...occurrence,
      ...sortByKey(variantOptions.filter(Boolean), ({ time }) => time)[0],
      key: getDoseKey(occurrence, date),
      date,
      variantOptions,
      options: listDistinct(variantOptions),
      courseDay: variants.length === 1 ? getCourseDay(variants[0].dosage, date) : null,
      gapDayCount: Math.max(
        ...dosages.map((dosage) => getGapDayCount(findPeriod(dosage, date), date)),
      ),
      compatibleIds: dosages.flatMap(({ compatibleIds = [] }) => compatibleIds),
      isNotifying: isSwitchedOn(schedule),
    };
  });
}

/** Unless both were confirmed, two schedules with the same medicine, amount and time mean one dose. */
function omitRepeatedDoses(doses) {
  const dosesByOptions = new Map();
  for (const dose of sortByKey(doses, ({ isNotifying, key }) => `${Number(!isNotifying)}/${key}`)) {
    const optionsKey = JSON.stringify(dose.options);
    const equalDoses = dosesByOptions.get(optionsKey) ?? [];
    if (equalDoses.every(({ scheduleId }) => dose.compatibleIds.includes(scheduleId)))
      dosesByOptions.set(optionsKey, [...equalDoses, dose]);
  }
  return [...dosesByOptions.values()].flat();
}

/**
 * An intake answers its medicine's doses at its time, in any schedule that is not taken in addition,
 * or else its dose that has moved.
 */
function listAnsweredDoses({ medicineId, occurrence }, doses) {
  if (!occurrence) return [];
  const sameTimeDoses = doses.filter(
    (dose) =>
      dose.medicineId === medicineId &&
      dose.time === occurrence.time &&
      !dose.compatibleIds.includes(occurrence.scheduleId),
  );
  const isOwnDose = ({ scheduleId }) => scheduleId === occurrence.scheduleId;
  if (sameTimeDoses.some(isOwnDose)) return sameTimeDoses;
  return [
    ...sameTimeDoses,
    ...doses.filter((dose) => isOwnDose(dose) && dose.doseId === occurrence.doseId),
  ];
}

/** Lists the taken and skipped doses that no schedule contains any more. */
function listUnscheduledDoses(intakes, date) {
  const marks = intakes.filter(({ occurrence }) => occurrence);
  const marksByKey = new Map(marks.map((mark) => [getDoseKey(mark.occurrence, date), mark]));
  return [...marksByKey]
    .map(([key, { medicineId, occurrence }]) =>
      addMarks(
        {
          ...occurrence,
          key,
          date,
          medicineId,
          variantOptions: [],
          options: [],
          courseDay: null,
          gapDayCount: 1,
          compatibleIds: [],
          isNotifying: false,
        },
        marks.filter((mark) => getDoseKey(mark.occurrence, date) === key),
      ),
    )
    .filter(isTakenOrSkipped);
}

/** Whether one option of a disputed dosage has only `dose`, and another only `otherDose`. */
function areAlternatives(dose, otherDose) {
  const hasOnly = (first, second) =>
    first.variantOptions.some((option, index) => option && !second.variantOptions[index]);
  return (
    dose.scheduleId === otherDose.scheduleId && hasOnly(dose, otherDose) && hasOnly(otherDose, dose)
  );
}

/** Two phones can each have entered the dose's medicine. */
function isTakenAsNamesake(entries, dose, intakes) {
  const { value } = entries.medicine.get(dose.medicineId);
  return intakes
    .filter(({ status, medicineId }) => status === 'taken' && medicineId !== dose.medicineId)
    .map(({ medicineId }) => entries.medicine.get(medicineId)?.value)
    .some(
      (other) =>
        other && areNamesakes(other, value) && isCompatibleText(other.strength, value.strength),
    );
}

/**
 * A taken or skipped dose has the `medicineId`, `time` and `amount` of its mark.
 *
 * @param {{ schedules: object[], intakes: object[] }} source The schedule entries, and the intakes of `date`.
 * @returns {Dose[]}
 */
export function listDoses(entries, { schedules, intakes }, { date, today }) {
  const scheduledDoses = omitRepeatedDoses(
    schedules.flatMap((schedule) => listScheduleDoses(schedule, date, today)),
  );
  const answeredDoses = new Map(
    intakes.map((intake) => [intake, listAnsweredDoses(intake, scheduledDoses)]),
  );
  const otherIntakes = intakes.filter((intake) => answeredDoses.get(intake).length === 0);
  const doses = [
    ...scheduledDoses.map((dose) =>
      addMarks(
        dose,
        intakes.filter((intake) => answeredDoses.get(intake).includes(dose)),
      ),
    ),
    ...listUnscheduledDoses(otherIntakes, date),
  ].filter(({ medicineId }) => entries.medicine.has(medicineId));

  const isPossibleDuplicate = (dose) =>
    otherIntakes.some(
      ({ status, medicineId }) => status === 'taken' && medicineId === dose.medicineId,
    ) ||
    doses.some((other) => other.mark?.status === 'taken' && areAlternatives(dose, other)) ||
    isTakenAsNamesake(entries, dose, intakes);
  return doses.map((dose) => {
    const { mark } = dose;
    const options = mark?.status === 'taken' ? [] : dose.options;
    const medicine = entries.medicine.get(dose.medicineId);
    return {
      ...dose,
      ...(isTakenOrSkipped(dose) && { time: mark.occurrence.time, amount: mark.amount }),
      ...(isTakenOrSkipped(dose) &&
        entries.medicine.has(mark.medicineId) && { medicineId: mark.medicineId }),
      personId: medicine.value.personId,
      options,
      isDisputed: options.length > 1 || (options.length > 0 && isMedicineDisputed(medicine)),
      isPossibleDuplicate: !isTakenOrSkipped(dose) && isPossibleDuplicate(dose),
    };
  });
}
