import { getPlanStatus } from './plans';

it.each([
  ['2027-01-13', null, 'upcoming'],
  ['2027-01-12', null, 'current'],
  ['2027-01-01', '2027-01-12', 'current'],
  ['2027-01-01', '2027-01-11', 'ended'],
])('treats a plan from %s to %s as %s on 12 January 2027', (validFrom, validTo, expectedStatus) => {
  expect(getPlanStatus({ validFrom, validTo }, '2027-01-12')).toBe(expectedStatus);
});
