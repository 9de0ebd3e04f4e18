import { minutesInDay } from 'date-fns/constants';

import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';
import { describeLimits, formatDay, formatMinutes } from '../record/describeDosage';

const MIN_DAY_COUNT = 3;

/** The texts of the care log that its screens and its PDF share. */
export function createCareLabels(context) {
  const { t, formatters, today } = context;
  const { formatShortDate, formatTime } = formatters;

  const formatCelsius = (celsius) => t('careLog.celsius', { celsius });

  const formatDuration = (minutes) =>
    formatMinutes(minutes, t) || t('medicines.dosage.minutes', { minutes });

  function formatElapsedTime(minutes) {
    if (minutes === 0) return t('careLog.elapsed.now');
    const dayCount = Math.floor(minutes / minutesInDay);
    return dayCount >= MIN_DAY_COUNT
      ? t('careLog.elapsed.days', { count: dayCount })
      : t('careLog.elapsed.duration', { duration: formatDuration(minutes) });
  }

  /** "13:40" for today, and otherwise with its day: "tomorrow, 02:16". */
  function formatInstant(timestamp) {
    const date = toCalendarDate(timestamp);
    return date === today
      ? formatTime(timestamp)
      : `${formatDay(date, context)}, ${formatTime(timestamp)}`;
  }

  const formatTick = ({ timestamp, isDate }) =>
    isDate ? formatters.formatPattern(timestamp, t('careLog.tickPattern')) : formatTime(timestamp);

  function describeExceededLimit({ type, value, limit }) {
    const formatValue = type === 'interval' ? formatDuration : String;
    return t(`careLog.exceeded.${type}`, { value: formatValue(value), limit: formatValue(limit) });
  }

  function describeRecentCount(count, { maxCountPer24Hours: limit }) {
    if (count === 0) return null;
    return t(limit ? 'careLog.recentCountOfLimit' : 'careLog.recentCount', { count, limit });
  }

  const describeEvent = (event) =>
    event.kind === 'temperature'
      ? formatCelsius(event.celsius)
      : joinLabels(event.medicineName, event.amount);

  /** "Up to 39.6 °C · 7 doses" */
  function summarizeEvents(events) {
    const values = events.filter(({ kind }) => kind === 'temperature').map((item) => item.celsius);
    const count = events.length - values.length;
    const temperature = values.length > 0 && formatCelsius(Math.max(...values));
    return joinLabels(
      values.length > 1 ? t('careLog.highest', { temperature }) : temperature,
      count > 0 && t('careLog.doseCount', { count }),
    );
  }

  const describeRange = ({ firstDate, lastDate }, formatDate = formatShortDate) =>
    [...new Set([firstDate, lastDate])].map((date) => formatDate(date)).join(' – ');

  return {
    formatCelsius,
    formatDay: (date) => formatDay(date, context),
    formatElapsedTime,
    formatInstant,
    formatTick,
    describeRange,
    describeEvent,
    describeExceededLimit,
    describeLimits: (limits) => describeLimits(limits, context),
    describeRecentCount,
    summarizeEvents,
  };
}
