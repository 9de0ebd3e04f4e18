import { getStrengthOn, keepStrengthHistory } from './strengths';

const changeStrength = (value, strength, today) =>
  keepStrengthHistory({ ...value, strength }, value, today);

it.each([
  ['2027-01-11', '10 mg'],
  ['2027-01-13', '20 mg'],
  ['2027-01-20', '40 mg'],
])('has on %s the strength %s', (date, expectedStrength) => {
  const value = changeStrength(
    changeStrength({ strength: '10 mg' }, '20 mg', '2027-01-13'),
    '40 mg',
    '2027-01-20',
  );

  expect(getStrengthOn(value, date)).toBe(expectedStrength);
});

it('keeps no strength that was corrected on the day it was entered', () => {
  const value = changeStrength(
    changeStrength({ strength: '10 mg' }, '200 mg', '2027-01-13'),
    '20 mg',
    '2027-01-13',
  );

  expect(value.formerStrengths).toEqual([{ strength: '10 mg', replacedOn: '2027-01-13' }]);
});
