// The geometry of the care log's chart, which the screen and the PDF both draw.
import { millisecondsInHour } from 'date-fns/constants';

import { joinLabels } from '../../utils/joinLabels';

const PLOT_LEFT = 30;
const PLOT_TOP = 10;
const PLOT_HEIGHT = 96;
// Keeps the first and last marks, and the labels under them, inside the chart.
const PLOT_INSET = 18;
const MARKER_DIAMETER = 20;
const LANE_HEIGHT = 16;
const TICK_HEIGHT = 20;
const MIN_TICK_DISTANCE = 46;
const TICK_HOUR_STEPS = [1, 2, 3, 6, 12, 24, 48, 72, 96, 168];
const MIN_DURATION_MS = 6 * millisecondsInHour;
// A line across a longer gap would suggest temperatures that nobody measured.
const MAX_LINE_GAP_MS = 24 * millisecondsInHour;

/** Returns, for each of `names`, its initial, with a second character if another has the same. */
export function listInitials(names) {
  const getPrefix = (name, length) => [...name.trim()].slice(0, length).join('');
  const isUnique = (name, length) =>
    names.filter(
      (other) => getPrefix(other, length).toUpperCase() === getPrefix(name, length).toUpperCase(),
    ).length === 1;
  return names.map((name, index) => {
    const initial = getPrefix(name, 1).toUpperCase();
    if (isUnique(name, 1)) return initial;
    return isUnique(name, 2) ? getPrefix(name, 2) : `${initial}${index + 1}`;
  });
}

function layOutTemperatures(temperatures, getX) {
  if (temperatures.length === 0) return { gridLines: [], points: [], lines: [], bottom: 0 };
  const values = temperatures.map(({ celsius }) => celsius);
  const highest = Math.ceil(Math.max(40, ...values));
  const lowest = Math.floor(Math.min(37, ...values));
  const getY = (celsius) => PLOT_TOP + ((highest - celsius) / (highest - lowest)) * PLOT_HEIGHT;
  const points = temperatures.map((item) => ({
    ...item,
    x: getX(item.timestamp),
    y: getY(item.celsius),
  }));
  const degreeStep = highest - lowest > 6 ? 2 : 1;
  return {
    gridLines: Array.from({ length: highest - lowest + 1 }, (_, index) => highest - index)
      .filter((celsius) => celsius % degreeStep === 0)
      .map((celsius) => ({ celsius, y: getY(celsius) })),
    points,
    lines: points
      .slice(1)
      .map((end, index) => ({ start: points[index], end }))
      .filter(({ start, end }) => end.timestamp - start.timestamp <= MAX_LINE_GAP_MS),
    bottom: PLOT_TOP + PLOT_HEIGHT,
  };
}

/** Doses share one row of lettered markers. Where those would overlap, each medicine gets a lane. */
function layOutDoses(doses, getX, top) {
  const firstDoses = doses.filter(
    (dose, index) => doses.findIndex(({ medicineId }) => medicineId === dose.medicineId) === index,
  );
  const abbreviations = listInitials(firstDoses.map(({ medicineName }) => medicineName));
  const positions = doses.map(({ timestamp }) => getX(timestamp));
  const hasLanes = positions.slice(1).some((x, index) => x - positions[index] < MARKER_DIAMETER);
  const medicines = firstDoses.map(({ medicineId, medicineName }, index) => ({
    medicineId,
    medicineName,
    abbreviation: abbreviations[index],
    y: top + LANE_HEIGHT + (hasLanes ? index * LANE_HEIGHT : 0),
  }));
  const markers = doses.map(({ id, medicineId }, index) => ({
    ...medicines.find((medicine) => medicine.medicineId === medicineId),
    id,
    x: positions[index],
    radius: hasLanes ? 3.5 : MARKER_DIAMETER / 2,
  }));
  const bottom = doses.length > 0 ? medicines.at(-1).y + MARKER_DIAMETER / 2 : top;
  const legend = joinLabels(
    ...medicines.map((item) => `${item.abbreviation}:\u00a0${item.medicineName}`),
  );
  return { medicines, markers, hasLanes, legend, bottom };
}

/** Ticks are at full local hours, so they stay round across a daylight-saving change. */
function listTicks(startTimestamp, endTimestamp, getX) {
  const hourWidth = getX(startTimestamp + millisecondsInHour) - getX(startTimestamp);
  const hourStep =
    TICK_HOUR_STEPS.find((step) => step * hourWidth >= MIN_TICK_DISTANCE) ?? TICK_HOUR_STEPS.at(-1);
  const getTimestamp = (index) => new Date(startTimestamp).setHours(index * hourStep, 0, 0, 0);
  const tickCount = Math.ceil((endTimestamp - startTimestamp) / millisecondsInHour + 25) / hourStep;
  const timestamps = Array.from({ length: tickCount + 1 }, (_, index) => getTimestamp(index));
  return [...new Set(timestamps)]
    .filter((timestamp) => startTimestamp <= timestamp && timestamp <= endTimestamp)
    .map((timestamp) => ({
      timestamp,
      x: getX(timestamp),
      isDate: hourStep >= 12 && new Date(timestamp).getHours() === 0,
    }));
}

/** @param {import('./careLog').CareEvent[]} events At least one, the oldest first. */
export function layOutCareChart(events, width) {
  const endTimestamp = events.at(-1).timestamp;
  const startTimestamp = Math.min(events[0].timestamp, endTimestamp - MIN_DURATION_MS);
  const plotWidth = width - PLOT_LEFT - 2 * PLOT_INSET;
  const getX = (timestamp) =>
    PLOT_LEFT +
    PLOT_INSET +
    ((timestamp - startTimestamp) / (endTimestamp - startTimestamp)) * plotWidth;
  const listEvents = (kind) => events.filter((event) => event.kind === kind);
  const temperatures = layOutTemperatures(listEvents('temperature'), getX);
  const doses = layOutDoses(listEvents('intake'), getX, temperatures.bottom);
  return {
    ...temperatures,
    ...doses,
    ticks: listTicks(startTimestamp, endTimestamp, getX),
    tickY: doses.bottom + TICK_HEIGHT - 6,
    left: PLOT_LEFT,
    width,
    height: doses.bottom + TICK_HEIGHT,
  };
}
