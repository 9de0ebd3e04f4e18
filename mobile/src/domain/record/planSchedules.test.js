import { followPlanDates } from './planSchedules';
import { buildDosage, buildPeriod } from '../../../test/factories/record';

const today = '2027-01-12';
const toPlan = ([validFrom, validTo]) => ({ validFrom, validTo });

it.each([
  [
    'an open dosage ends with the plan',
    ['2027-01-01', null],
    ['2027-01-01', '2027-02-01'],
    ['2027-01-01', null],
    ['2027-01-01', '2027-02-01'],
  ],
  [
    'an ended plan is extended',
    ['2027-01-01', '2027-01-05'],
    ['2027-01-01', '2027-02-01'],
    ['2027-01-01', '2027-01-05'],
    ['2027-01-01', '2027-02-01'],
  ],
  [
    'a shorter course is not extended',
    ['2027-01-01', '2027-01-20'],
    ['2027-01-01', null],
    ['2027-01-01', '2027-01-14'],
    ['2027-01-01', '2027-01-14'],
  ],
  [
    'a postponed course keeps its length',
    ['2027-01-13', null],
    ['2027-01-20', null],
    ['2027-01-13', '2027-01-19'],
    ['2027-01-20', '2027-01-26'],
  ],
  [
    'a corrected past start moves nothing',
    ['2027-01-01', null],
    ['2026-12-31', null],
    ['2027-01-01', null],
    ['2027-01-01', null],
  ],
  [
    'unchanged dates leave a longer dosage',
    ['2027-01-01', '2027-01-20'],
    ['2027-01-01', '2027-01-20'],
    ['2027-01-01', null],
    ['2027-01-01', null],
  ],
])('%s', (_name, openedDates, dates, [startDate, endDate], expectedDates) => {
  const change = { openedPlan: toPlan(openedDates), plan: toPlan(dates), today };

  const [period] = followPlanDates(buildDosage({ startDate, endDate }), change).periods;

  expect([period.startDate, period.endDate]).toEqual(expectedDates);
});

it('does not extend the last step of a taper', () => {
  const dosage = buildDosage({
    periods: [
      buildPeriod({ endDate: '2027-01-10' }),
      buildPeriod({ startDate: '2027-01-11', endDate: '2027-01-20' }),
    ],
  });
  const change = {
    openedPlan: toPlan(['2027-01-01', '2027-01-20']),
    plan: toPlan(['2027-01-01', null]),
    today,
  };

  expect(followPlanDates(dosage, change)).toEqual(dosage);
});
