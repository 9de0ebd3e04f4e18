import { buildRateTable, getRates } from './rates';
import { BEIHILFE_RATES, buildRates, REFUND_RATES } from '../../../test/factories/shares';

const SELF = { id: 'self', value: {} };
const LINKED_CHILD = { id: 'mila', value: { coInsuredId: 'P-03' } };
const UNLINKED_CHILD = { id: 'emil', value: {} };
const PEOPLE = [SELF, LINKED_CHILD, UNLINKED_CHILD];

const buildAccount = (tariff, ...coInsuredTariffs) => ({
  tariff,
  coInsuredPersons: coInsuredTariffs.map((childTariff) => ({ id: 'P-03', tariff: childTariff })),
});

it('gives a linked person their own tariff', () => {
  const rateTable = buildRateTable(buildAccount(buildRates(), BEIHILFE_RATES), PEOPLE);

  expect(getRates(rateTable, 'mila')).toMatchObject(BEIHILFE_RATES);
});

it("prefers a person's edited Beihilfe rate", () => {
  const self = { id: 'self', value: { beihilfePercent: 50 } };

  const rateTable = buildRateTable(buildAccount(BEIHILFE_RATES), [self]);

  expect(getRates(rateTable, 'self').beihilfePercent).toBe(50);
});

it.each([
  ['only the policyholder is insured', buildAccount(REFUND_RATES), REFUND_RATES],
  ['all tariffs are equal', buildAccount(BEIHILFE_RATES, BEIHILFE_RATES), BEIHILFE_RATES],
  ['the tariffs differ', buildAccount(buildRates(), BEIHILFE_RATES), null],
  ['one tariff is missing', buildAccount(buildRates(), null), null],
  ['each has a deductible', buildAccount(REFUND_RATES, REFUND_RATES), null],
  ['the account was stored by 1.0.0', {}, null],
  ['there is no account', null, null],
])('finds the rates of an unknown person when %s', (_name, account, expectedRates) => {
  expect(getRates(buildRateTable(account, PEOPLE), null)).toEqual(
    expectedRates && expect.objectContaining(expectedRates),
  );
});

it("does not apply the policyholder's tariff to a person whom the contract does not list", () => {
  expect(getRates(buildRateTable(buildAccount(BEIHILFE_RATES), PEOPLE), 'emil')).toBeNull();
});
