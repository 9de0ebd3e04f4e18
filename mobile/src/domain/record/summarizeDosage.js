// The sentences with which the schedule editor states its result.
import isEqual from 'fast-deep-equal';

import {
  describeDoses,
  describePeriod,
  findCommonAmount,
  formatDay,
  formatOnDay,
  prependAmount,
} from './describeDosage';
import { getDosageOn, inheritDoseIds } from './dosageHistory';
import {
  countCourseDays,
  findNextDoseDate,
  getDosageRange,
  getDosageStatus,
  isAsNeeded,
  listDosageDoses,
  summarizeCourse,
} from './dosages';
import { USUAL_TIME_COUNTS } from './doseRows';
import { describeLastTaken, findLastTakenDate } from './lastIntake';
import { listTakenIntakes } from './listIntakes';
import { listMedicineSchedules } from './schedules';
import { WEEKDAYS, addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';

const MAX_PREVIOUS_DOSE_DAY_COUNT = 92;

const hasDayGaps = ({ periods }) =>
  periods.some(({ recurrence }) => ['weekdays', 'interval'].includes(recurrence.type));

function appendLength(text, period, t) {
  const { endDate, recurrence } = period;
  if (endDate === null) return text;
  const dayCount = countCourseDays([period]);
  const weekCount = dayCount / WEEKDAYS.length;
  return recurrence.type === 'weekdays' && Number.isInteger(weekCount)
    ? t('medicines.summary.forWeeks', { text, count: weekCount })
    : t('medicines.summary.forDays', { text, count: dayCount });
}

/** "5 ml three times a day". */
function describeRhythm(period, context) {
  const amount = findCommonAmount(period);
  const timeCount = period.doses.length;
  const isShort =
    period.recurrence.type === 'daily' &&
    amount !== undefined &&
    USUAL_TIME_COUNTS.includes(timeCount);
  return isShort
    ? prependAmount(amount, context.t(`medicines.summary.timesADay.${timeCount}`))
    : describePeriod(period, context);
}

/** Returns the last day before `today` on which one of the schedule values had a dose, if any. */
function findPreviousDoseDate(values, today) {
  const hasDose = (date) =>
    values.some((value) => {
      const dosage = getDosageOn(value, date);
      return dosage && listDosageDoses(dosage, date).length > 0;
    });
  return Array.from({ length: MAX_PREVIOUS_DOSE_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, -index - 1),
  ).find(hasDose);
}

/**
 * Returns the `text` about the medicine's last dose, taken or else planned, whether one of its
 * dosages `hasDayGaps`, and today's `takenOccurrences`. Null if it has had no dose lately.
 */
export function describePreviousDose(medicineId, context) {
  const { t, entries, today } = context;
  const values = listMedicineSchedules(entries, medicineId).map(({ value }) => value);
  const takenDate = findLastTakenDate(entries, medicineId, today);
  const plannedDate = findPreviousDoseDate(values, today);
  if (!takenDate && !plannedDate) return null;
  const isTaken = takenDate && toCalendarDate(takenDate) >= (plannedDate ?? '');
  return {
    text: isTaken
      ? `${describeLastTaken(takenDate, context)}.`
      : t('medicines.summary.previous', { day: formatOnDay(plannedDate, context) }),
    hasDayGaps: values.some(({ dosage }) => hasDayGaps(dosage)),
    takenOccurrences: listTakenIntakes(entries, { medicineId, firstDate: today, lastDate: today })
      .map(({ occurrence }) => occurrence)
      .filter(Boolean),
  };
}

/** Returns the `time` and `amount` of today's doses of `dosage` that have not been taken. */
function listOpenDoses(dosage, { openedDosage, previousDose }, today) {
  const storedDosage = openedDosage ? inheritDoseIds(dosage, openedDosage, today) : dosage;
  const isTaken = (dose) =>
    previousDose?.takenOccurrences.some(
      ({ doseId, time }) => doseId === dose.id || time === dose.time,
    );
  return listDosageDoses(storedDosage, today)
    .filter((dose) => !isTaken(dose))
    .map(({ time, amount }) => ({ time, amount }));
}

function findNextDose(dosage, openDoses, today) {
  if (openDoses.length > 0) return { date: today, time: openDoses[0].time };
  const date = findNextDoseDate(dosage, addCalendarDays(today, 1));
  return date && { date, time: listDosageDoses(dosage, date)[0].time };
}

function describeFirstDose(dosage, previous, context) {
  const { t, today } = context;
  const { previousDose } = previous;
  const { startDate } = getDosageRange(dosage);
  const [period] = dosage.periods;
  if (isAsNeeded(period)) {
    return startDate > today && t('medicines.summary.from', { day: formatDay(startDate, context) });
  }
  const dose = findNextDose(dosage, listOpenDoses(dosage, previous, today), today);
  // A new weekday or interval can bring the next dose close to the last one.
  const isGapShown = previousDose && (previousDose.hasDayGaps || hasDayGaps(dosage));
  const isEveryDay = !hasDayGaps(dosage) && !isGapShown;
  const startsLater = startDate > today || (startDate === today && period.firstDoseIndex > 0);
  if (!dose || (isEveryDay && !startsLater)) return null;
  const text = t(`medicines.summary.${previousDose || startDate < today ? 'next' : 'first'}`, {
    day: formatOnDay(dose.date, context),
    time: dose.time,
  });
  return isGapShown ? `${previousDose.text} ${text}` : text;
}

function describeEnd(dosage, context) {
  const { t, today } = context;
  const { startDate, endDate } = getDosageRange(dosage);
  if (endDate === null) return t('medicines.summary.noEnd');
  const course = summarizeCourse(dosage);
  const isEnded = getDosageStatus(dosage, today) === 'ended';
  if (isEnded || !course) {
    const key = isEnded ? 'medicines.summary.ended' : 'medicines.summary.ends';
    return t(key, { day: formatOnDay(endDate, context) });
  }
  // Earlier days can have had another dosage or a break, so a course under way has no total.
  return t(`medicines.summary.${startDate < today ? 'last' : 'course'}`, {
    count: course.doseCount,
    day: formatOnDay(course.lastDate, context),
    time: course.lastTime,
  });
}

/** Lists today's open doses if they differ from those of `previous.openedDosage`. */
function describeToday(dosage, previous, context) {
  const { t, today } = context;
  const doses = listOpenDoses(dosage, previous, today);
  // Saving a dosage that starts later asks what applies until then.
  if (getDosageStatus(dosage, today) === 'upcoming') return null;
  if (isEqual(doses, listOpenDoses(previous.openedDosage, previous, today))) return null;
  if (doses.length === 0) return t('medicines.summary.nothingToday');
  const isListedInTitle =
    dosage.periods.length === 1 && findCommonAmount(dosage.periods[0]) === undefined;
  return isListedInTitle
    ? t('medicines.summary.fromToday')
    : t('medicines.summary.today', { doses: describeDoses(doses, context) });
}

/**
 * Returns a `title` and further `lines`. `previous.openedDosage` is the one that `dosage` replaces,
 * and `previous.previousDose` the result of `describePreviousDose`. Both are optional.
 */
export function summarizeDosage(dosage, previous, context) {
  const { t } = context;
  const { periods } = dosage;
  const [title, ...stepLines] = periods.map((period, index) => {
    if (periods.length === 1 && period.endDate === null) return describePeriod(period, context);
    const text = appendLength(describeRhythm(period, context), period, t);
    return index === 0 ? text : t('medicines.summary.then', { text });
  });
  const dates = [describeFirstDose(dosage, previous, context), describeEnd(dosage, context)];
  return {
    title: [title, ...stepLines].join(', '),
    lines: [
      dates.filter(Boolean).join(' '),
      previous.openedDosage && describeToday(dosage, previous, context),
    ].filter(Boolean),
  };
}
