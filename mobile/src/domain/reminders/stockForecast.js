import { isOpenDose, listDoseItems } from './doseItems';
import { roundQuantity } from './stock';
import { addCalendarDays, getDayDifference, getLatestDate } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { findContradictions } from '../record/contradictions';
import { findNextDoseDate, listDosageDoses } from '../record/dosages';
import { convertAmount } from '../record/quantities';
import { listMedicineSchedules, listUnsupportedSchedules } from '../record/schedules';

/** Leaves time for an appointment, a weekend and the pharmacy. */
export const NOTICE_DAY_COUNT = 10;
const NOTICE_TIME = '09:00';

/**
 * `shortage`: the stock lacks a dose on `shortageDate`, and lasts `dayCount` days until then.
 * `course`: it covers every dose up to the last, on `lastDate`. `lasting`: it outlasts the horizon.
 * `unknown`: a dose has no number or another unit. `disputed`: the dosage is in doubt.
 * `unscheduled`: no dose is planned.
 *
 * @typedef {{ type: 'shortage', shortageDate: string, dayCount: number }
 *   | { type: 'course', lastDate: string }
 *   | { type: 'unknown', amount: string }
 *   | { type: 'lasting' | 'disputed' | 'unscheduled' }} Forecast
 */

function isDosageInDoubt(entries, medicineId, today) {
  const hasDosageDispute = ({ disputes }) =>
    disputes.some(({ fieldNames }) => fieldNames.includes('dosage'));
  const schedules = listMedicineSchedules(entries, medicineId);
  return (
    schedules.some(hasDosageDispute) ||
    findContradictions(schedules, today).length > 0 ||
    listUnsupportedSchedules(entries).some(({ value }) => value.medicineId === medicineId)
  );
}

/** Returns `{ date, amount }` for each dose from `now` to `lastDate` that is still to be taken. */
function listOpenDoses(entries, { medicineId, dosages, now, lastDate }) {
  const today = toCalendarDate(now);
  // A dose shortly after midnight can be marked the evening before, and a late one the night after.
  const tomorrow = addCalendarDays(today, 1);
  const range = { firstDate: addCalendarDays(today, -1), lastDate: tomorrow };
  const doses = listDoseItems(entries, { medicineId, now, ...range })
    .filter(isOpenDose)
    .map(({ date, amount }) => ({ date: getLatestDate([date, today]), amount }));
  for (let date = addCalendarDays(tomorrow, 1); date <= lastDate; date = addCalendarDays(date, 1)) {
    for (const dosage of dosages)
      doses.push(...listDosageDoses(dosage, date).map(({ amount }) => ({ date, amount })));
  }
  return doses;
}

/** @returns {Forecast} From the medicine's schedules over the next `horizonDayCount` days. */
export function forecastStock(entries, stock, { now, horizonDayCount }) {
  const { medicineId, count, remainingQuantity } = stock;
  const today = toCalendarDate(now);
  if (isDosageInDoubt(entries, medicineId, today)) return { type: 'disputed' };

  const lastDate = addCalendarDays(today, horizonDayCount);
  // A schedule without a history lists no doses, so none is ever deducted.
  const dosages = listMedicineSchedules(entries, medicineId)
    .filter(({ value }) => value.history.length > 0)
    .map(({ value }) => value.dosage);
  const doses = listOpenDoses(entries, { medicineId, dosages, now, lastDate });
  const amounts = [...new Set(doses.map(({ amount }) => amount))];
  const quantities = new Map(amounts.map((text) => [text, convertAmount(text, count.value.unit)]));

  let quantity = remainingQuantity;
  for (const { date, amount } of doses) {
    if (quantities.get(amount) === null) return { type: 'unknown', amount };
    quantity = roundQuantity(quantity - quantities.get(amount));
    if (quantity < 0) {
      const firstOpenDate = doses[0].date === today ? today : addCalendarDays(today, 1);
      const dayCount = getDayDifference(date, firstOpenDate);
      return { type: 'shortage', shortageDate: date, dayCount };
    }
  }
  if (dosages.some((dosage) => findNextDoseDate(dosage, addCalendarDays(lastDate, 1))))
    return { type: 'lasting' };
  return doses.length > 0
    ? { type: 'course', lastDate: doses.at(-1).date }
    : { type: 'unscheduled' };
}

const getNoticeDate = ({ shortageDate }) => addCalendarDays(shortageDate, -NOTICE_DAY_COUNT);

export const isStockLow = (forecast, today) =>
  forecast?.type === 'shortage' && getNoticeDate(forecast) <= today;

/**
 * Returns the `{ supplyKey, timestamp }` of a stock's notification, or null. It follows the forecast
 * until it has fired, and comes again only after a new count or pack.
 */
export function planNotice({ count, packs, forecast }, previousNotice, now) {
  const supplyKey = [count, ...packs].map(({ id }) => id).join();
  const hasFired = previousNotice?.supplyKey === supplyKey && previousNotice.timestamp <= now;
  if (hasFired) return previousNotice;
  if (forecast?.type !== 'shortage') return null;
  const today = toCalendarDate(now);
  const earliestDate = toLocalDate(today, NOTICE_TIME) > now ? today : addCalendarDays(today, 1);
  const date = getLatestDate([getNoticeDate(forecast), earliestDate]);
  return { supplyKey, timestamp: toLocalDate(date, NOTICE_TIME).getTime() };
}
