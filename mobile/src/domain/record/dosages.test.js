import fc from 'fast-check';

import { getCourseDay, getDosageStatus, listDosageDoses, summarizeCourse } from './dosages';
import { buildDosage, buildPeriod } from '../../../test/factories/record';
import { addCalendarDays } from '../../utils/calendar';

const taper = buildDosage({
  periods: [
    buildPeriod({ startDate: '2027-01-10', endDate: '2027-01-12', amount: '20 mg' }),
    buildPeriod({ startDate: '2027-01-13', endDate: '2027-01-16', amount: '10 mg' }),
  ],
});

it.each([
  ['2027-01-09', []],
  ['2027-01-12', ['20 mg']],
  ['2027-01-13', ['10 mg']],
  ['2027-01-17', []],
])('gives a taper on %s the amounts %j', (date, expectedAmounts) => {
  expect(listDosageDoses(taper, date).map(({ amount }) => amount)).toEqual(expectedAmounts);
});

it.each([
  ['2027-01-09', null],
  ['2027-01-13', { day: 4, dayCount: 7 }],
  ['2027-01-17', null],
])('counts %s across the steps of a course as %j', (date, expectedCourseDay) => {
  expect(getCourseDay(taper, date)).toEqual(expectedCourseDay);
});

it.each([
  ['upcoming', { startDate: '2027-01-13' }],
  ['current', { endDate: '2027-01-12' }],
  ['ended', { endDate: '2027-01-11' }],
  ['stopped', { stoppedOn: '2027-01-12' }],
])('has status=%s with %j', (expectedStatus, fields) => {
  expect(getDosageStatus(buildDosage(fields), '2027-01-12')).toBe(expectedStatus);
});

it('summarizes a course as the doses of its days add up', () => {
  const recurrences = fc.oneof(
    fc.constant({ type: 'daily' }),
    fc.record({
      type: fc.constant('weekdays'),
      weekdays: fc.subarray([0, 1, 3, 6], { minLength: 1 }),
    }),
    fc.record({
      type: fc.constant('interval'),
      count: fc.integer({ min: 1, max: 9 }),
      unit: fc.constantFrom('day', 'week'),
    }),
  );
  const property = fc.property(
    recurrences,
    fc.integer({ min: 7, max: 80 }),
    (recurrence, dayCount) => {
      const dates = Array.from({ length: dayCount }, (_, index) =>
        addCalendarDays('2027-01-01', index),
      );
      const dosage = buildDosage({ recurrence, times: ['20:00', '08:00'], endDate: dates.at(-1) });

      const doseDates = dates.filter((date) => listDosageDoses(dosage, date).length > 0);

      expect(summarizeCourse(dosage)).toEqual({
        doseCount: 2 * doseDates.length,
        lastDate: doseDates.at(-1),
        lastTime: '20:00',
      });
    },
  );

  fc.assert(property, { seed: 20270118 });
});
