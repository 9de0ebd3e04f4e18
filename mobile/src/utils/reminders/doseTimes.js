import { sortByKey } from '../sortByKey';

const SUGGESTED_TIMES = ['08:00', '20:00', '13:00', '22:00'];

/**
 * A new time takes the lowest unused id. Removing a time and adding another therefore equals
 * changing it, and a dose that was taken today does not become due again.
 */
export function createDoseTime(times) {
  const usedIds = new Set(times.map(({ id }) => id));
  const usedTimes = new Set(times.map(({ time }) => time));
  let id = 0;
  while (usedIds.has(id)) id += 1;
  return { id, time: SUGGESTED_TIMES.find((time) => !usedTimes.has(time)) ?? SUGGESTED_TIMES[0] };
}

export function removeDoseTime(times, timeId) {
  return times.filter(({ id }) => id !== timeId);
}

/** Adds `doseTime`, or replaces the time with its id. */
export function putDoseTime(times, doseTime) {
  return sortByKey([...removeDoseTime(times, doseTime.id), doseTime], ({ time }) => time);
}
