import fc from 'fast-check';

import { listInitials, layOutCareChart } from './careChart';

const WIDTH = 300;
const HOUR_MS = 3_600_000;
const START_TIMESTAMP = new Date('2027-03-26T17:00').getTime();

const buildTemperature = (hour, celsius = 38.5) => ({
  id: `temperature-${hour}`,
  kind: 'temperature',
  timestamp: START_TIMESTAMP + hour * HOUR_MS,
  celsius,
});
const buildDose = (hour, medicineName = 'Ibuprofen') => ({
  id: `dose-${hour}`,
  kind: 'intake',
  timestamp: START_TIMESTAMP + hour * HOUR_MS,
  medicineId: medicineName,
  medicineName,
});

it.each([
  [
    ['Ibuprofen', 'paracetamol'],
    ['I', 'P'],
  ],
  [
    ['Paracetamol', 'Penicillin'],
    ['Pa', 'Pe'],
  ],
  [
    ['Ibuprofen syrup', 'Ibuprofen suppository'],
    ['I1', 'I2'],
  ],
])('abbreviates %j as %j', (names, expected) => {
  expect(listInitials(names)).toEqual(expected);
});

it('draws no line across more than a day without a measurement', () => {
  const { lines } = layOutCareChart(
    [0, 4, 30].map((hour) => buildTemperature(hour)),
    WIDTH,
  );

  expect(lines.map(({ end }) => end.id)).toEqual(['temperature-4']);
});

it.each([
  [6, 1],
  [0.1, 2],
])('puts two medicines that are %d hours apart in %d rows', (hour, rowCount) => {
  const { markers } = layOutCareChart([buildDose(0), buildDose(hour, 'Paracetamol')], WIDTH);

  expect(new Set(markers.map(({ y }) => y)).size).toBe(rowCount);
});

it('keeps every mark and at least one tick inside the chart', () => {
  const hour = fc.double({ min: 0, max: 15 * 24, noNaN: true });
  const event = fc.oneof(
    fc
      .tuple(hour, fc.double({ min: 32, max: 43, noNaN: true }))
      .map((args) => buildTemperature(...args)),
    fc.tuple(hour, fc.constantFrom('A', 'B', 'C')).map((args) => buildDose(...args)),
  );
  fc.assert(
    fc.property(fc.array(event, { minLength: 1 }), (events) => {
      const sortedEvents = [...events].sort((first, second) => first.timestamp - second.timestamp);

      const { points, markers, ticks, left, height } = layOutCareChart(sortedEvents, WIDTH);

      const isInside = ({ x, y = 0 }) => left <= x && x <= WIDTH && 0 <= y && y <= height;
      expect([...points, ...markers].filter(isInside)).toHaveLength(events.length);
      expect(ticks.length > 0 && ticks.every(isInside)).toBe(true);
    }),
    { seed: 16 },
  );
});
