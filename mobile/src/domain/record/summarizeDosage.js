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
import { getDosageOn } from './dosageHistory';
import {
  findNextDoseDate,
  getDosageRange,
  getDosageStatus,
  isAsNeeded,
  listDosageDoses,
  summarizeCourse,
} from './dosages';
import { USUAL_TIME_COUNTS } from './doseRows';
import { describeLastTaken, findLastTakenDate } from './lastIntake';
import { listMedicineSchedules } from './schedules';
import { WEEKDAYS, addCalendarDays, getDayDifference } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';

const MAX_PREVIOUS_DOSE_DAY_COUNT = 92;

const hasDayGaps = ({ periods }) =>
  periods.some(({ recurrence }) => ['weekdays', 'interval'].includes(recurrence.type));

function appendLength(text, { startDate, endDate, recurrence }, t) {
  if (endDate === null) return text;
  const dayCount = getDayDifference(endDate, startDate) + 1;
  const weekCount = dayCount / WEEKDAYS.length;
  return recurrence?.type === 'weekdays' && Number.isInteger(weekCount)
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
 * Returns the `text` about the medicine's last dose, taken or else planned, and whether one of its
 * dosages `hasDayGaps`. Null if it has had no dose lately.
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
  };
}

function describeFirstDose(dosage, previousDose, context) {
  const { t, today } = context;
  const { startDate } = getDosageRange(dosage);
  const [period] = dosage.periods;
  if (isAsNeeded(period)) {
    return startDate > today && t('medicines.summary.from', { day: formatDay(startDate, context) });
  }
  const date = findNextDoseDate(dosage, today);
  // A new weekday or interval can bring the next dose close to the last one.
  const isGapShown = previousDose && (previousDose.hasDayGaps || hasDayGaps(dosage));
  if (!date || (date === today && !hasDayGaps(dosage) && !isGapShown)) return null;
  const text = t(`medicines.summary.${previousDose || startDate < today ? 'next' : 'first'}`, {
    day: formatOnDay(date, context),
    time: listDosageDoses(dosage, date)[0].time,
  });
  return isGapShown ? `${previousDose.text} ${text}` : text;
}

function describeEnd(dosage, context) {
  const { t, today } = context;
  const { endDate } = getDosageRange(dosage);
  if (endDate === null) return t('medicines.summary.noEnd');
  const course = summarizeCourse(dosage);
  const isEnded = getDosageStatus(dosage, today) === 'ended';
  if (isEnded || !course) {
    const key = isEnded ? 'medicines.summary.ended' : 'medicines.summary.ends';
    return t(key, { day: formatOnDay(endDate, context) });
  }
  return t('medicines.summary.course', {
    count: course.doseCount,
    day: formatOnDay(course.lastDate, context),
    time: course.lastTime,
  });
}

/** Lists today's doses if they differ from those of `openedDosage`. */
function describeToday(dosage, openedDosage, context) {
  const { t, today } = context;
  const listDoses = (source) =>
    listDosageDoses(source, today).map(({ time, amount }) => ({ time, amount }));
  const doses = listDoses(dosage);
  // Saving a dosage that starts later asks what applies until then.
  if (getDosageStatus(dosage, today) === 'upcoming') return null;
  if (isEqual(doses, listDoses(openedDosage))) return null;
  if (doses.length === 0) return t('medicines.summary.nothingToday');
  const isListedInTitle =
    dosage.periods.length === 1 && findCommonAmount(dosage.periods[0]) === undefined;
  return isListedInTitle
    ? t('medicines.summary.fromToday')
    : t('medicines.summary.today', { doses: describeDoses(doses, context) });
}

/**
 * Returns a `title` and further `lines`. `openedDosage` is the one that `dosage` replaces, and
 * `previousDose` the result of `describePreviousDose`. Both are optional.
 */
export function summarizeDosage(dosage, { openedDosage, previousDose }, context) {
  const { t } = context;
  const { periods } = dosage;
  const [title, ...stepLines] = periods.map((period, index) => {
    if (periods.length === 1 && period.endDate === null) return describePeriod(period, context);
    const text = appendLength(describeRhythm(period, context), period, t);
    return index === 0 ? text : t('medicines.summary.then', { text });
  });
  const dates = [describeFirstDose(dosage, previousDose, context), describeEnd(dosage, context)];
  return {
    title: [title, ...stepLines].join(', '),
    lines: [
      dates.filter(Boolean).join(' '),
      openedDosage && describeToday(dosage, openedDosage, context),
    ].filter(Boolean),
  };
}
