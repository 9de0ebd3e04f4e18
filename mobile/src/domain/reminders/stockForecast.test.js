import fc from 'fast-check';

import { forecastStock } from './stockForecast';
import { buildDosage, buildEntries, buildEntry, buildPeriod } from '../../../test/factories/record';
import { getDayDifference } from '../../utils/calendar';

// A Tuesday, before the dose of 08:00.
const NOW = new Date('2027-01-12T07:00');
const MEDICINE_ID = 'medicine-1';

function forecastQuantity(remainingQuantity, dosages, otherEntries = []) {
  const entries = buildEntries([
    buildEntry('medicine', {}, MEDICINE_ID),
    ...[dosages]
      .flat()
      .map((dosage, index) => buildEntry('schedule', { dosage }, `schedule-${index}`)),
    ...otherEntries,
  ]);
  const stock = { medicineId: MEDICINE_ID, count: buildEntry('stock'), remainingQuantity };
  return forecastStock(entries, stock, { now: NOW, horizonDayCount: 60 });
}

const TAPER = buildDosage({
  periods: [
    buildPeriod({ amount: '2 tablets', startDate: '2027-01-12', endDate: '2027-01-14' }),
    buildPeriod({ amount: '1 tablet', startDate: '2027-01-15', endDate: '2027-01-17' }),
    buildPeriod({ amount: '½ tablet', startDate: '2027-01-18', endDate: '2027-01-21' }),
  ],
});
const UNEVEN_DOSES = [
  { time: '08:00', amount: '1' },
  { time: '20:00', amount: '½' },
];

it.each([
  ['a daily dose', 9, buildDosage(), '2027-01-21', 9],
  ['1-0-½', 4, buildDosage({ doses: UNEVEN_DOSES }), '2027-01-14', 2],
  [
    'a weekly dose',
    2,
    buildDosage({ recurrence: { type: 'weekdays', weekdays: [5] } }),
    '2027-01-29',
    16,
  ],
  ['a taper', 10, TAPER, '2027-01-20', 8],
  ['an empty stock', 0, buildDosage(), '2027-01-12', 0],
])('finds the shortage of %s', (_name, quantity, dosage, shortageDate, dayCount) => {
  expect(forecastQuantity(quantity, dosage)).toEqual({ type: 'shortage', shortageDate, dayCount });
});

it('does not deduct a dose that is already taken', () => {
  const occurrence = { scheduleId: 'schedule-0', doseId: '08:00', time: '08:00' };

  expect(forecastQuantity(9, buildDosage(), [buildEntry('intake', { occurrence })])).toEqual({
    type: 'shortage',
    shortageDate: '2027-01-22',
    dayCount: 9,
  });
});

it.each([
  ['a course that ends first', 11, TAPER, { type: 'course', lastDate: '2027-01-21' }],
  ['a stock beyond the horizon', 100, buildDosage(), { type: 'lasting' }],
  ['a stopped medicine', 1, buildDosage({ stoppedOn: '2027-01-10' }), { type: 'unscheduled' }],
  ['another unit', 9, buildDosage({ amount: '5 ml' }), { type: 'unknown', amount: '5 ml' }],
  ['a range', 9, buildDosage({ amount: '1-2' }), { type: 'unknown', amount: '1-2' }],
  ['two dosages', 9, [buildDosage(), buildDosage({ amount: '2' })], { type: 'disputed' }],
])('gives no days left for %s', (_name, quantity, dosage, expected) => {
  expect(forecastQuantity(quantity, dosage)).toEqual(expected);
});

it('lasts exactly as many days as it holds daily amounts', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 30 }),
      fc.integer({ min: 1, max: 50 }),
      (tenths, dayCount) => {
        const dosage = buildDosage({ amount: String(tenths / 10) });

        const { shortageDate } = forecastQuantity((tenths * dayCount) / 10, dosage);

        expect(getDayDifference(shortageDate, '2027-01-12')).toBe(dayCount);
      },
    ),
    { seed: 16, numRuns: 50 },
  );
});
