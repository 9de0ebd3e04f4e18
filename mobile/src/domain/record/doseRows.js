// The times of day in the schedule editor. A row has one amount for each step of the dosage.
import isEqual from 'fast-deep-equal';

import { getMinuteDistance } from './dosages';
import { sortByKey } from '../../utils/sortByKey';
import { normalizeInput } from '../normalizeInput';

/** @typedef {{ time: string, amounts: string[] }} DoseRow */

const USUAL_TIMES = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
};
const DAYTIME_HOURS = Array.from({ length: 17 }, (_, index) => `0${index + 6}:00`.slice(-5));
const ZERO_PATTERN = /^(?:[-–—]|0+(?:[.,]0+)?(?:\s*\p{L}.*)?)$/u;

export const USUAL_TIME_COUNTS = Object.keys(USUAL_TIMES).map(Number);

export const createDoseRow = (time = USUAL_TIMES[1][0]) => ({ time, amounts: [] });

/** "0", "0 ml" or a dash: no dose at that time, as in 1-0-½. */
export const isZeroAmount = (amount) => ZERO_PATTERN.test(amount);

const sortRows = (rows) => sortByKey(rows, ({ time }) => time);

/** Returns the one of `candidates` that is furthest from all `times`. */
function findFurthestTime(candidates, times) {
  const getDistance = (candidate) =>
    Math.min(...times.map((time) => getMinuteDistance(time, candidate)));
  return sortByKey(candidates, (candidate) => -getDistance(candidate))[0];
}

/** Returns `count` rows. Times that the user has set stay. */
export function resizeRows(rows, count) {
  let times = rows.map(({ time }) => time);
  if (isEqual(times, USUAL_TIMES[rows.length])) times = USUAL_TIMES[count] ?? times;
  while (times.length < count) {
    times = [...times, findFurthestTime(USUAL_TIMES[count] ?? DAYTIME_HOURS, times)];
  }
  const getRow = (time) => rows.find((row) => row.time === time) ?? createDoseRow(time);
  return sortRows(times.slice(0, count).map(getRow));
}

export function setRowTime(rows, rowIndex, time) {
  return sortRows(rows.map((row, index) => (index === rowIndex ? { ...row, time } : row)));
}

export function setRowAmount(rows, { rowIndex, stepIndex }, amount) {
  const { time, amounts } = rows[rowIndex];
  const nextAmounts = Array.from({ length: Math.max(amounts.length, stepIndex + 1) }, (_, index) =>
    index === stepIndex ? amount : (amounts[index] ?? ''),
  );
  return rows.map((row, index) => (index === rowIndex ? { time, amounts: nextAmounts } : row));
}

export function removeStepAmounts(rows, stepIndex) {
  return rows.map(({ time, amounts }) => ({
    time,
    amounts: amounts.filter((_, index) => index !== stepIndex),
  }));
}

/**
 * Returns each row's amount in one step. A single typed amount applies to all rows. Beside several,
 * an empty row stays empty, because it could mean either the same amount or no dose.
 */
export function listStepAmounts(rows, stepIndex) {
  const amounts = rows.map((row) => normalizeInput(row.amounts[stepIndex] ?? ''));
  const typedAmounts = amounts.filter(Boolean);
  const isShared = typedAmounts.length === 1 && !isZeroAmount(typedAmounts[0]);
  return isShared ? amounts.map(() => typedAmounts[0]) : amounts;
}

export function listStepDoses(rows, stepIndex) {
  return listStepAmounts(rows, stepIndex)
    .map((amount, index) => ({ time: rows[index].time, amount }))
    .filter(({ amount }) => !isZeroAmount(amount));
}

/** The reverse of `listStepDoses`, with a step for each period. */
export function toDoseRows(periods) {
  const times = new Set(periods.flatMap(({ doses }) => doses.map(({ time }) => time)));
  return [...times].sort().map((time) => ({
    time,
    amounts: periods.map(({ doses }) => doses.find((dose) => dose.time === time)?.amount ?? '0'),
  }));
}
