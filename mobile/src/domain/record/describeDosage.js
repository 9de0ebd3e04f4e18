// Every text that states a dosage. A `context` is `{ t, formatters, today }`.
import { minutesInHour } from 'date-fns/constants';

import {
  findNextDoseDate,
  getCourseDay,
  getCurrentPeriod,
  getDosageRange,
  getDosageStatus,
  isAsNeeded,
} from './dosages';
import {
  WEEKDAYS,
  addCalendarDays,
  getDayDifference,
  getWeekday,
  listWeekDates,
} from '../../utils/calendar';
import { capitalizeText } from '../../utils/capitalizeText';
import { joinLabels } from '../../utils/joinLabels';
import { sortByKey } from '../../utils/sortByKey';

const RELATIVE_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "08:00, 14:00 and 20:00". */
function joinWithAnd(texts, t) {
  if (texts.length === 1) return texts[0];
  return t('medicines.dosage.list', { first: texts.slice(0, -1).join(', '), last: texts.at(-1) });
}

/** `weekday` is numbered as in `Date.getDay`, and `pattern` is one of date-fns. */
export function formatWeekday(weekday, { formatters, today }, pattern = 'cccc') {
  return formatters.formatPattern(listWeekDates(today)[WEEKDAYS.indexOf(weekday)], pattern);
}

/** "tomorrow" or "18 January". */
export function formatDay(date, { t, formatters, today }) {
  const name = RELATIVE_DAYS[getDayDifference(date, today)];
  return name ? t(`reminders.day.${name}`) : formatters.formatShortDate(date);
}

/** "tomorrow" or "on Monday, 18 January". */
export function formatOnDay(date, context) {
  const day = formatDay(date, context);
  if (getDayDifference(date, context.today) in RELATIVE_DAYS) return day;
  const weekday = formatWeekday(getWeekday(date), context);
  return context.t('medicines.dosage.onDay', { weekday, day });
}

function describeWeekdays(weekdays, context) {
  const { t } = context;
  const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatWeekday(weekday, context),
  );
  if (names.length === WEEKDAYS.length) return t('medicines.dosage.daily');
  return t('medicines.dosage.weekdays', { count: names.length, days: joinWithAnd(names, t) });
}

/** "daily", "once a week on Monday", "every 3 days" or "as needed". */
export function describeFrequency({ recurrence, startDate }, context) {
  const { t } = context;
  const { type, weekdays, count, unit } = recurrence;
  if (type === 'weekdays') return describeWeekdays(weekdays, context);
  if (type !== 'interval') return t(`medicines.dosage.${type}`);
  const weekday = formatWeekday(getWeekday(startDate), context);
  return t(`medicines.dosage.interval.${unit}`, { count, weekday });
}

/** "6 h" or "4 h 30 min". */
export function formatMinutes(totalMinutes, t) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [
    hours > 0 && t('medicines.dosage.hours', { hours }),
    minutes > 0 && t('medicines.dosage.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "at least 6 h apart, at most 3 times in 24 h". Empty for an as-needed recurrence without limits. */
export function describeLimits({ minIntervalMinutes, maxCountPer24Hours }, { t }) {
  return [
    minIntervalMinutes &&
      t('medicines.dosage.minInterval', { duration: formatMinutes(minIntervalMinutes, t) }),
    maxCountPer24Hours && t('medicines.dosage.maxCount', { count: maxCountPer24Hours }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "1 tablet at 08:00 and ½ tablet at 20:00". */
export function describeDoses(doses, { t }) {
  const texts = sortByKey(doses, ({ time }) => time).map(({ time, amount }) =>
    [amount, t('medicines.dosage.at', { time })].filter(Boolean).join(' '),
  );
  return joinWithAnd(texts, t);
}

/** The amount keeps the user's spelling, so only a text without one is capitalized. */
export const prependAmount = (amount, text) =>
  amount ? `${amount} ${text}` : capitalizeText(text);

/** Returns the amount of all of the period's doses, or undefined if they differ. */
export function findCommonAmount(period) {
  if (isAsNeeded(period)) return period.recurrence.amount;
  const [{ amount }] = period.doses;
  return period.doses.every((dose) => dose.amount === amount) ? amount : undefined;
}

/** "5 ml daily at 08:00 and 20:00", or "Daily: 1 tablet at 08:00 and ½ tablet at 20:00". */
export function describePeriod(period, context) {
  const { t } = context;
  const frequency = describeFrequency(period, context);
  const amount = findCommonAmount(period);
  if (isAsNeeded(period)) {
    const limits = describeLimits(period.recurrence, context);
    return prependAmount(amount, limits ? `${frequency}, ${limits}` : frequency);
  }
  if (amount === undefined) {
    return `${capitalizeText(frequency)}: ${describeDoses(period.doses, context)}`;
  }
  const time = joinWithAnd(period.doses.map((dose) => dose.time).sort(), t);
  return prependAmount(amount, `${frequency} ${t('medicines.dosage.at', { time })}`);
}

/** "day 3 of 7", or null outside a dosage that has an end. */
function describeCourseDay(dosage, { t, today }) {
  const courseDay = getCourseDay(dosage, today);
  return courseDay && t('medicines.dosage.courseDay', courseDay);
}

/** The text does not know whether today's dose has been taken, so it never calls that the next. */
function describeNextDate(dosage, context) {
  const { t, today } = context;
  const nextDate = findNextDoseDate(dosage, addCalendarDays(today, 1));
  const key = findNextDoseDate(dosage, today) === today ? 'todayAndNext' : 'next';
  return nextDate && t(`medicines.dosage.${key}`, { day: formatOnDay(nextDate, context) });
}

/** "day 3 of 7 · until 18 January", "from tomorrow · no end" or "stopped today". */
export function describeProgress(dosage, context) {
  const { t, today } = context;
  const { periods, stoppedOn } = dosage;
  const { startDate, endDate } = getDosageRange(dosage);
  const status = getDosageStatus(dosage, today);
  if (status === 'stopped' || status === 'ended') {
    const date = status === 'stopped' ? stoppedOn : endDate;
    return t(`medicines.dosage.${status}`, { day: formatOnDay(date, context) });
  }
  const period = getCurrentPeriod(dosage, today);
  // The other recurrences name their days.
  const hasInterval = status === 'current' && period.recurrence.type === 'interval';
  return joinLabels(
    status === 'upcoming' && t('medicines.dosage.from', { day: formatDay(startDate, context) }),
    periods.length > 1 &&
      t('medicines.dosage.step', { step: periods.indexOf(period) + 1, stepCount: periods.length }),
    describeCourseDay(dosage, context),
    hasInterval && describeNextDate(dosage, context),
    endDate
      ? t('medicines.dosage.until', { day: formatDay(endDate, context) })
      : t('medicines.dosage.noEnd'),
  );
}

/** The amount, frequency and end that apply today, for a row. One that is over says so first. */
export function describeDosage(dosage, context) {
  const period = describePeriod(getCurrentPeriod(dosage, context.today), context);
  const progress = describeProgress(dosage, context);
  return ['ended', 'stopped'].includes(getDosageStatus(dosage, context.today))
    ? joinLabels(capitalizeText(progress), period)
    : joinLabels(period, progress);
}

/** "12 January 2027 to 18 January 2027". It stays true on a page that is read on another day. */
export function describeDates({ startDate, endDate }, { t, formatters: { formatDate } }) {
  const from = formatDate(startDate);
  return endDate
    ? t('record.plan.period', { from, to: formatDate(endDate) })
    : t('medicines.dosage.openPeriod', { from });
}

/** Every period with its dates, one on each line. */
export function describeWholeDosage({ periods, stoppedOn }, context) {
  const { t, formatters } = context;
  return [
    ...periods.map((period) =>
      joinLabels(describePeriod(period, context), describeDates(period, context)),
    ),
    stoppedOn && t('medicines.dosage.stoppedOn', { date: formatters.formatDate(stoppedOn) }),
  ]
    .filter(Boolean)
    .join('\n');
}
