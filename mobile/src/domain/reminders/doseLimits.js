// Compares doses with the limits that the user entered. All times are elapsed, not on the clock.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** @typedef {{ minIntervalMinutes: number | null, maxCountPer24Hours: number | null }} Limits */

// The app shows whole minutes, so "from 13:40" must hold at 13:40:00.
const floorToMinute = (timestamp) => timestamp - (timestamp % millisecondsInMinute);

const sortTimestamps = (timestamps) =>
  timestamps.map(floorToMinute).sort((first, second) => first - second);

/** @returns {Limits} The longest interval and the lowest maximum among `limitsList`. */
export function getStrictestLimits(limitsList) {
  function pickLimit(name, pickValue) {
    const values = limitsList.map((limits) => limits[name]).filter(Boolean);
    return values.length > 0 ? pickValue(...values) : null;
  }
  return {
    minIntervalMinutes: pickLimit('minIntervalMinutes', Math.max),
    maxCountPer24Hours: pickLimit('maxCountPer24Hours', Math.min),
  };
}

/** Returns the highest number of doses in any 24 hours that contain `timestamp`. */
function countFullestWindow(timestamps, timestamp) {
  const isInWindow = (start, other) => start <= other && other - start < millisecondsInDay;
  const counts = timestamps
    .filter((start) => isInWindow(start, timestamp))
    .map((start) => timestamps.filter((other) => isInWindow(start, other)).length);
  return Math.max(...counts);
}

/**
 * Returns the limits that a dose at `doseTimestamp` exceeds, given the medicine's other doses. A
 * dose that is entered afterwards can also be too close to a later one.
 *
 * @param {Limits} limits
 * @returns {{ type: 'interval' | 'count', value: number, limit: number }[]} In minutes or doses.
 */
export function listExceededLimits(limits, otherTimestamps, doseTimestamp) {
  const timestamp = floorToMinute(doseTimestamp);
  const others = sortTimestamps(otherTimestamps);
  const intervalMinutes =
    Math.min(...others.map((other) => Math.abs(timestamp - other))) / millisecondsInMinute;
  const doseCount = countFullestWindow([...others, timestamp], timestamp);
  const interval = { type: 'interval', value: intervalMinutes, limit: limits.minIntervalMinutes };
  const count = { type: 'count', value: doseCount, limit: limits.maxCountPer24Hours };
  return [
    interval.limit && interval.value < interval.limit && interval,
    count.limit && count.value > count.limit && count,
  ].filter(Boolean);
}

/**
 * `nextTimestamp` is the first instant at which a dose is within `limits`, or null if one is now.
 * A dose from a phone whose clock is ahead can lie after `now`, and counts too.
 */
export function summarizeDoses(limits, doseTimestamps, now) {
  const timestamps = sortTimestamps(doseTimestamps);
  const nowTimestamp = floorToMinute(now.getTime());
  const lastTimestamp = timestamps.at(-1) ?? null;
  const { minIntervalMinutes, maxCountPer24Hours } = limits;
  const limitEnds = [
    minIntervalMinutes &&
      lastTimestamp &&
      lastTimestamp + minIntervalMinutes * millisecondsInMinute,
    maxCountPer24Hours && timestamps.at(-maxCountPer24Hours) + millisecondsInDay,
  ].filter((limitEnd) => limitEnd > nowTimestamp);
  return {
    elapsedMinutes:
      lastTimestamp && Math.max(0, nowTimestamp - lastTimestamp) / millisecondsInMinute,
    recentCount: timestamps.filter((timestamp) => nowTimestamp - timestamp < millisecondsInDay)
      .length,
    nextTimestamp: limitEnds.length > 0 ? Math.max(...limitEnds) : null,
  };
}
