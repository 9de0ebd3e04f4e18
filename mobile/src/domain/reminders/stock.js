// A stock is its latest count, plus the later packs, minus the later intakes.
import { listTakenDoses } from './careLog';
import { getStoredRange } from './logRange';
import { toCalendarDate } from '../../utils/dates';
import { getFirstMonthDate, getLastMonthDate, getMonth } from '../../utils/months';
import { sortByKey } from '../../utils/sortByKey';
import { getLogPartition, getPartition } from '../record/partitions';
import { convertAmount } from '../record/quantities';

/**
 * @typedef {import('../record/versions').Entry} Entry
 * @typedef {{ medicineId: string, count: Entry, packs: Entry[] }} Supply
 * @typedef {[amount: string, doseCount: number][]} Usage
 */

const sortByTime = (stockEntries) =>
  sortByKey(stockEntries, ({ id, value }) => `${value.recordedAt}/${id}`);

export const listStockEntries = (entries, medicineId) =>
  [...entries.stock.values()].filter(({ value }) => value.medicineId === medicineId);

/** @returns {Supply | null} Of two phones' concurrent counts, the later one holds. */
export function findSupply(entries, medicineId) {
  const stockEntries = sortByTime(listStockEntries(entries, medicineId));
  const countIndex = stockEntries.map(({ value }) => value.type).lastIndexOf('count');
  if (countIndex < 0) return null;
  return { medicineId, count: stockEntries[countIndex], packs: stockEntries.slice(countIndex + 1) };
}

/** @returns {Supply[]} */
export function listSupplies(entries) {
  const medicineIds = new Set([...entries.stock.values()].map(({ value }) => value.medicineId));
  return [...medicineIds]
    .filter((medicineId) => entries.medicine.has(medicineId))
    .map((medicineId) => findSupply(entries, medicineId))
    .filter(Boolean);
}

/** @returns {Usage} `usage` with each amount once. */
export function sumUsage(usage) {
  const doseCounts = new Map();
  for (const [amount, doseCount] of usage)
    doseCounts.set(amount, (doseCounts.get(amount) ?? 0) + doseCount);
  return [...doseCounts];
}

/** @returns {Usage} The doses after the supply's count, among those stored in `month`. */
export function countUsage(entries, { medicineId, count }, month) {
  const range = { firstDate: getFirstMonthDate(month), lastDate: getLastMonthDate(month) };
  const countTimestamp = Date.parse(count.value.recordedAt);
  return sumUsage(
    listTakenDoses(entries, { medicineId, ...getStoredRange(range) })
      .filter(
        ({ id, timestamp }) =>
          timestamp > countTimestamp && getPartition(id) === getLogPartition(month),
      )
      .map(({ amount }) => [amount, 1]),
  );
}

/** Sums of tenths are not exact in binary. */
export const roundQuantity = (quantity) => Math.round(quantity * 1e6) / 1e6;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * Returns the quantities in the count's unit. If a dose or a pack has no number or another unit,
 * returns only its `unknownAmount`, because any figure would be false.
 */
export function computeBalance({ count, packs }, usage) {
  const { unit } = count.value;
  // Another phone can add a pack to a count in another unit.
  const otherPack = packs.find(({ value }) => convertAmount(`1 ${value.unit}`, unit) === null);
  if (otherPack) return { unknownAmount: `${otherPack.value.quantity} ${otherPack.value.unit}` };
  const otherUsage = usage.find(([amount]) => convertAmount(amount, unit) === null);
  if (otherUsage) return { unknownAmount: otherUsage[0] };

  const suppliedQuantity = sumValues([count, ...packs].map(({ value }) => value.quantity));
  const usedQuantity = sumValues(
    usage.map(([amount, doseCount]) => convertAmount(amount, unit) * doseCount),
  );
  return {
    unknownAmount: null,
    suppliedQuantity,
    usedQuantity: roundQuantity(usedQuantity),
    remainingQuantity: roundQuantity(suppliedQuantity - usedQuantity),
  };
}

/** Returns the first month of the log that can hold a dose taken since the supply's count. */
export function getFirstUsageMonth({ count }) {
  const countDate = toCalendarDate(new Date(count.value.recordedAt));
  return getMonth(getStoredRange({ firstDate: countDate, lastDate: countDate }).firstDate);
}
