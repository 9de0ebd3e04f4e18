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
import {
  findNextDoseDate,
  getDosageRange,
  getDosageStatus,
  isAsNeeded,
  listDosageDoses,
  summarizeCourse,
} from './dosages';
import { USUAL_TIME_COUNTS } from './doseRows';
import { WEEKDAYS, getDayDifference } from '../../utils/calendar';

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

function describeFirstDose(dosage, context) {
  const { t, today } = context;
  const { startDate } = getDosageRange(dosage);
  const [period] = dosage.periods;
  if (isAsNeeded(period)) {
    return startDate > today && t('medicines.summary.from', { day: formatDay(startDate, context) });
  }
  const date = findNextDoseDate(dosage, today);
  if (!date || (date === today && period.recurrence.type === 'daily')) return null;
  return t(startDate < today ? 'medicines.summary.next' : 'medicines.summary.first', {
    day: formatOnDay(date, context),
    time: listDosageDoses(dosage, date)[0].time,
  });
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
  return doses.length > 0
    ? t('medicines.summary.today', { doses: describeDoses(doses, context) })
    : t('medicines.summary.nothingToday');
}

/** Returns a `title` and further `lines`. `openedDosage` is the one that `dosage` replaces, if any. */
export function summarizeDosage(dosage, openedDosage, context) {
  const { t } = context;
  const { periods } = dosage;
  const [title, ...stepLines] = periods.map((period, index) => {
    const text = appendLength(describeRhythm(period, context), period, t);
    return index === 0 ? text : t('medicines.summary.then', { text });
  });
  const dates = [describeFirstDose(dosage, context), describeEnd(dosage, context)];
  return {
    title: [title, ...stepLines].join(', '),
    lines: [
      dates.filter(Boolean).join(' '),
      openedDosage && describeToday(dosage, openedDosage, context),
    ].filter(Boolean),
  };
}
