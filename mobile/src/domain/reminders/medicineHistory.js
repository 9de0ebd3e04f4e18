import { isUnscheduled, listTakenDoses } from './careLog';
import { isOpenDose, listDoseItems } from './doseItems';
import { listEventMonths } from './logRange';
import { getEarliestDate } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { getFirstMonthDate, getLastMonthDate, getMonth } from '../../utils/months';
import { listMedicineSchedules } from '../record/schedules';

/** @typedef {'taken' | 'partial' | 'skipped' | 'unrecorded' | 'open' | 'none'} DayStatus */

const countStatus = (doses, status) => doses.filter((dose) => dose.status === status).length;

function getDayStatus({ doseCount, takenCount, skippedCount, unrecordedCount, extraCount }) {
  if (doseCount === 0) return extraCount > 0 ? 'taken' : 'none';
  if (takenCount === doseCount) return 'taken';
  if (takenCount + extraCount > 0) return 'partial';
  if (unrecordedCount > 0) return 'unrecorded';
  return skippedCount === doseCount ? 'skipped' : 'open';
}

/** Returns the counts and the `DayStatus` of each day that has doses, and the month's totals. */
export function summarizeMonth(entries, { medicineId, month, now }) {
  const filter = {
    medicineId,
    firstDate: getFirstMonthDate(month),
    lastDate: getLastMonthDate(month),
  };
  const doses = listDoseItems(entries, { ...filter, now });
  const extraDoses = listTakenDoses(entries, filter).filter(isUnscheduled);
  function summarizeDay(date) {
    const dayDoses = doses.filter((dose) => dose.date === date);
    const counts = {
      doseCount: dayDoses.length,
      takenCount: countStatus(dayDoses, 'taken'),
      skippedCount: countStatus(dayDoses, 'skipped'),
      unrecordedCount: countStatus(dayDoses, 'unrecorded'),
      extraCount: extraDoses.filter((dose) => dose.date === date).length,
    };
    return { date, ...counts, status: getDayStatus(counts) };
  }
  const dates = [...new Set([...doses, ...extraDoses].map(({ date }) => date))].sort();
  return {
    days: dates.map(summarizeDay),
    takenCount: countStatus(doses, 'taken'),
    /** Doses that can still be taken in time do not count against the month. */
    closedCount: doses.filter((dose) => !isOpenDose(dose)).length,
    extraCount: extraDoses.length,
  };
}

export function hasKnownHistory(entries, medicineId) {
  return (
    listMedicineSchedules(entries, medicineId).length > 0 ||
    listTakenDoses(entries, { medicineId }).length > 0
  );
}

/**
 * Returns the first month that can hold a dose of `medicine`. A dose can be entered for a day before
 * the medicine existed, which is known only once its month is loaded, so the log's first month counts.
 */
export function getFirstHistoryMonth({ entries, partitions }, medicineId, now) {
  const scheduleDates = listMedicineSchedules(entries, medicineId).flatMap(({ value }) =>
    value.history.map(({ fromDate }) => fromDate),
  );
  const logDates = listEventMonths({ entries, partitions }).map(getFirstMonthDate);
  return getMonth(getEarliestDate([toCalendarDate(now), ...scheduleDates, ...logDates]));
}
