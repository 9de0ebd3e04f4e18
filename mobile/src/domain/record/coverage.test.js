import { getCoverage, listTariffs } from './coverage';
import { buildAccount, buildCoInsuredPerson, buildTariff } from '../../../test/factories/account';

const tariff = buildTariff();
const childTariff = buildTariff({ coveragePercent: 20, beihilfePercent: 80 });
const child = buildCoInsuredPerson({ tariff: childTariff });
const partner = buildCoInsuredPerson({ id: 'P-02', relation: 'partner' });
const account = buildAccount({ tariff, coInsuredPersons: [partner, child] });
const SELF = { id: 'self', value: {} };

const buildLinkedPerson = (coInsuredId) => ({ id: 'person', value: { coInsuredId } });

it("gives the policyholder the contract's tariff", () => {
  expect(getCoverage(account, SELF)).toMatchObject({ coInsuredId: null, tariff });
});

it('gives a linked person their own tariff', () => {
  expect(getCoverage(account, buildLinkedPerson(child.id))).toEqual({
    coInsuredId: child.id,
    birthDate: child.birthDate,
    tariff: childTariff,
    telemedEligible: true,
  });
});

it("does not pass the contract's tariff on to a co-insured person", () => {
  expect(getCoverage(account, buildLinkedPerson(partner.id)).tariff).toBeNull();
});

it.each([undefined, null, 'P-99'])('has no coverage for coInsuredId=%s', (coInsuredId) => {
  expect(getCoverage(account, buildLinkedPerson(coInsuredId))).toBeNull();
});

it("lists the family's tariffs", () => {
  expect(listTariffs(account)).toEqual([tariff, childTariff]);
});

it('reads an account stored by version 1.0.0 as one without a tariff', () => {
  const storedAccount = buildAccount({ tariff: undefined, coInsuredPersons: undefined });

  expect(getCoverage(storedAccount, SELF).tariff).toBeNull();
  expect(listTariffs(storedAccount)).toEqual([]);
});
