import { SELF_PERSON_ID } from './entries';
import { canSeeDoctor, isMinor } from './patients';
import { buildAccount, buildCoInsuredPerson } from '../../../test/factories/account';

const NOW = new Date(2027, 0, 12, 9);

it.each([
  ['2009-01-13', new Date(2027, 0, 12, 23, 59), true],
  ['2009-01-13', new Date(2027, 0, 13), false],
  ['2008-02-29', new Date(2026, 1, 28, 23, 59), true],
  ['2008-02-29', new Date(2026, 2, 1), false],
])('someone born on %s is at %s a minor: %s', (birthDate, time, expected) => {
  expect(isMinor({ birthDate }, time)).toBe(expected);
});

describe('canSeeDoctor', () => {
  const self = { id: SELF_PERSON_ID, value: {} };
  const child = { id: 'mila', value: { coInsuredId: 'P-03' } };
  const buildChildFields = (overrides) => ({ coInsuredPersons: [buildCoInsuredPerson(overrides)] });

  it.each([
    ['the policyholder', self, {}, true],
    ['the policyholder after the cover has ended', self, { endsOn: '2026-12-31' }, false],
    ['an eligible child', child, buildChildFields(), true],
    ['an ineligible child', child, buildChildFields({ telemedEligible: false }), false],
    ['a child of age', child, buildChildFields({ birthDate: '2009-01-12' }), false],
    ['a child who has left the contract', child, {}, false],
    [
      'a child on an ineligible contract',
      child,
      { ...buildChildFields(), telemedEligible: false },
      false,
    ],
  ])('decides for %s', (_description, person, accountFields, expected) => {
    expect(canSeeDoctor(buildAccount(accountFields), person, NOW)).toBe(expected);
  });
});
