import { sortByKey } from '../../utils/sortByKey';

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

function swapIds(times, firstId, secondId) {
  const newIds = { [firstId]: secondId, [secondId]: firstId };
  return times.map(({ id, time }) => ({ id: newIds[id] ?? id, time }));
}

const hasId = (times, timeId) => times.some(({ id }) => id === timeId);

/**
 * Gives `times` the ids of `openedTimes`, in whatever order the user changed, added and removed
 * them: an unchanged time keeps its id, and an added time takes the id of a removed one.
 */
export function restoreTimeIds(times, openedTimes) {
  let restoredTimes = times;
  for (const { id, time } of openedTimes) {
    const equalTime = restoredTimes.find((other) => other.time === time);
    if (equalTime) restoredTimes = swapIds(restoredTimes, equalTime.id, id);
  }
  for (const { id } of openedTimes) {
    const addedTime = restoredTimes.find((other) => !hasId(openedTimes, other.id));
    if (addedTime && !hasId(restoredTimes, id)) {
      restoredTimes = swapIds(restoredTimes, addedTime.id, id);
    }
  }
  return restoredTimes;
}
