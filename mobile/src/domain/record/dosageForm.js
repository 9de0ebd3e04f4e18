// The schedule editor's fields, and their conversion from and to a dosage.
import { daysInWeek, minutesInHour } from 'date-fns/constants';

import { countCourseDays, getDosageRange, getMinuteDistance, listPeriodDoses } from './dosages';
import { createDoseRow, listStepDoses, toDoseRows } from './doseRows';
import { addCalendarDays, getDayDifference } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';
import { normalizeInput } from '../normalizeInput';

export const FREQUENCIES = ['daily', 'weekdays', 'weekly', 'interval', 'steps', 'asNeeded'];
export const MIN_STEP_COUNT = 2;
export const COURSE_DAY_COUNTS = [5, 7];

const UNIT_DAY_COUNTS = { day: 1, week: daysInWeek };

/** Returns null for an empty `text`, and NaN for anything but a decimal number. */
export function parseNumber(text) {
  const normalizedText = normalizeInput(text).replace(',', '.');
  if (normalizedText === '') return null;
  return /^\d*\.?\d+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function parseIntervalMinutes(hoursText) {
  const hours = parseNumber(hoursText);
  return hours === null ? null : Math.round(hours * minutesInHour);
}

export const hasOneWeekday = ({ frequency, stepUnit }) =>
  frequency === 'weekly' || (frequency === 'steps' && stepUnit === 'week');

/**
 * No amount, weekday, interval or limit has a default. A daily dosage begins with the dose nearest
 * to `firstDoseTime`. `courseDayCount` is set if `endDate` was chosen as a number of days.
 */
export function createDosageFields({
  frequency = 'daily',
  startDate,
  endDate = null,
  firstDoseTime = null,
}) {
  return {
    frequency,
    weekdays: [],
    intervalCount: '',
    intervalUnit: 'day',
    doseRows: [createDoseRow()],
    stepUnit: 'day',
    stepLengths: Array(MIN_STEP_COUNT).fill(''),
    asNeededAmount: '',
    minIntervalHours: '',
    maxCount: '',
    startDate,
    firstDoseTime,
    endDate,
    courseDayCount: null,
  };
}

function toRecurrenceFields(recurrence) {
  const { type, weekdays, count, unit, amount, minIntervalMinutes, maxCountPer24Hours } =
    recurrence;
  if (type === 'weekdays') {
    return { frequency: weekdays.length === 1 ? 'weekly' : 'weekdays', weekdays };
  }
  if (type === 'interval') {
    return { frequency: type, intervalCount: String(count), intervalUnit: unit };
  }
  if (type === 'daily') return { frequency: type };
  const hours = minIntervalMinutes && Number((minIntervalMinutes / minutesInHour).toFixed(2));
  return {
    frequency: type,
    asNeededAmount: amount,
    minIntervalHours: String(hours ?? ''),
    maxCount: String(maxCountPer24Hours ?? ''),
  };
}

function toStepFields(periods) {
  const stepUnit = periods[0].recurrence.type === 'weekdays' ? 'week' : 'day';
  const getLength = ({ startDate, endDate }) =>
    Math.ceil((getDayDifference(endDate, startDate) + 1) / UNIT_DAY_COUNTS[stepUnit]);
  return {
    frequency: 'steps',
    stepUnit,
    stepLengths: periods.map((period) => (period.endDate ? String(getLength(period)) : '')),
  };
}

function toDurationFields(period) {
  const { startDate, endDate, firstDoseIndex, lastDoseIndex } = period;
  const dayCount = endDate && countCourseDays([period]);
  const isWholeCourse = !firstDoseIndex || lastDoseIndex !== undefined;
  return {
    firstDoseTime: firstDoseIndex ? listPeriodDoses(period, startDate)[0].time : null,
    endDate: endDate && addCalendarDays(startDate, dayCount - 1),
    courseDayCount: isWholeCourse && COURSE_DAY_COUNTS.includes(dayCount) ? dayCount : null,
  };
}

export function toDosageFields(dosage) {
  const { periods } = dosage;
  return {
    ...createDosageFields(getDosageRange(dosage)),
    ...toRecurrenceFields(periods[0].recurrence),
    ...(periods[0].doses.length > 0 && { doseRows: toDoseRows(periods) }),
    ...(periods.length > 1 ? toStepFields(periods) : toDurationFields(periods[0])),
  };
}

function toRecurrence(fields) {
  const { frequency, weekdays } = fields;
  if (frequency === 'weekdays' || hasOneWeekday(fields)) return { type: 'weekdays', weekdays };
  if (frequency === 'interval') {
    return { type: frequency, count: parseNumber(fields.intervalCount), unit: fields.intervalUnit };
  }
  if (frequency !== 'asNeeded') return { type: 'daily' };
  return {
    type: frequency,
    amount: normalizeInput(fields.asNeededAmount),
    minIntervalMinutes: parseIntervalMinutes(fields.minIntervalHours),
    maxCountPer24Hours: parseNumber(fields.maxCount),
  };
}

/** Each step starts on the day after the previous one. Only the last can lack a length. */
function listStepRanges({ startDate, stepUnit, stepLengths }) {
  const ranges = [];
  for (const length of stepLengths.map(parseNumber)) {
    const firstDate = ranges.length > 0 ? addCalendarDays(ranges.at(-1).endDate, 1) : startDate;
    ranges.push({
      startDate: firstDate,
      endDate: length && addCalendarDays(firstDate, length * UNIT_DAY_COUNTS[stepUnit] - 1),
    });
  }
  return ranges;
}

/** Returns the times with which the dosage can begin, and the index of the one that it does. */
export function getFirstDoseChoice({ frequency, doseRows, firstDoseTime }) {
  const times = frequency === 'daily' ? listStepDoses(doseRows, 0).map(({ time }) => time) : [];
  if (!firstDoseTime || times.length === 0) return { times, index: 0 };
  const [nearestTime] = sortByKey(times, (time) => getMinuteDistance(time, firstDoseTime));
  return { times, index: times.indexOf(nearestTime) };
}

/** A course that begins during the day has the doses that its first day lacks on one more day. */
function toRange(fields) {
  const { startDate, endDate, courseDayCount } = fields;
  const firstDoseIndex = getFirstDoseChoice(fields).index;
  if (firstDoseIndex === 0) return { startDate, endDate };
  if (!courseDayCount) return { startDate, endDate, firstDoseIndex };
  return {
    startDate,
    endDate: addCalendarDays(endDate, 1),
    firstDoseIndex,
    lastDoseIndex: firstDoseIndex - 1,
  };
}

/** `fields` must have no issue. */
export function toDosage(fields) {
  const { frequency, doseRows } = fields;
  const ranges = frequency === 'steps' ? listStepRanges(fields) : [toRange(fields)];
  return {
    periods: ranges.map((range, stepIndex) => ({
      ...range,
      recurrence: toRecurrence(fields),
      doses: frequency === 'asNeeded' ? [] : listStepDoses(doseRows, stepIndex),
    })),
    stoppedOn: null,
  };
}

/** Returns the fields that change when the user chooses `frequency` in place of `fields.frequency`. */
export function getFrequencyChanges(fields, frequency, { initialFields, today }) {
  // Steps and intervals count from the first day, so a new rhythm must not start in the past.
  const isNewRhythm = frequency !== initialFields.frequency;
  const isRestarted = initialFields.startDate < today && fields.startDate <= today;
  // The first step's amount is long past in a running taper, and must not become the regular one.
  const taperRows = isNewRhythm
    ? fields.doseRows.map(({ time }) => createDoseRow(time))
    : initialFields.doseRows;
  const isTaperSwitched =
    initialFields.frequency === 'steps' && [frequency, fields.frequency].includes('steps');
  return {
    frequency,
    ...(isTaperSwitched && { doseRows: taperRows }),
    weekdays: isNewRhythm ? [] : initialFields.weekdays,
    ...(isRestarted && {
      startDate: isNewRhythm ? today : initialFields.startDate,
      firstDoseTime: isNewRhythm ? null : initialFields.firstDoseTime,
      courseDayCount:
        !isNewRhythm && fields.endDate === initialFields.endDate
          ? initialFields.courseDayCount
          : null,
    }),
  };
}

/**
 * Returns the first day after the user has changed the interval. Counted from the original first
 * day, a new interval would put the next dose at an arbitrary distance from the last one.
 */
export function getIntervalStartDate(fields, { initialFields, today }) {
  const { frequency, startDate } = initialFields;
  if (frequency !== 'interval' || startDate >= today) return fields.startDate;
  const getDayCount = ({ intervalCount, intervalUnit }) =>
    parseNumber(intervalCount) * UNIT_DAY_COUNTS[intervalUnit];
  const dayCount = getDayCount(initialFields);
  const lastDoseDate = addCalendarDays(today, -(getDayDifference(today, startDate) % dayCount));
  const isChosenByUser = ![startDate, lastDoseDate].includes(fields.startDate);
  if (isChosenByUser) return fields.startDate;
  return getDayCount(fields) === dayCount ? startDate : lastDoseDate;
}

/** Returns the dates of a course of `dayCount` days. It starts today if it would be over already. */
export function getCourseDates(startDate, dayCount, today) {
  const getEndDate = (firstDate) => addCalendarDays(firstDate, dayCount - 1);
  const firstDate = getEndDate(startDate) < today ? today : startDate;
  return { startDate: firstDate, endDate: getEndDate(firstDate) };
}
