export function buildAccount(overrides) {
  return {
    id: '6f1c1c1e-7a52-4c57-9a55-0d6a3b1f4e01',
    userId: 'TESTUSER',
    policyNumber: 'KV 1000 2000',
    givenName: 'Erika',
    surname: 'Mustermann',
    birthDate: '1984-06-14',
    street: 'Lindenstraße 1',
    postcode: '01097',
    city: 'Dresden',
    contractType: 'full',
    telemedEligible: true,
    tariff: null,
    coInsuredPersons: [],
    earlierTariffs: [],
    status: 'active',
    language: 'en',
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function buildTariff(overrides) {
  return {
    name: 'Beihilfe Komfort 30',
    coveragePercent: 30,
    beihilfePercent: 70,
    deductibleCents: 0,
    premiumRefundCents: 0,
    ...overrides,
  };
}

export function buildCoInsuredPerson(overrides) {
  return {
    id: 'P-03',
    givenName: 'Mila',
    surname: 'Mustermann',
    birthDate: '2017-05-03',
    relation: 'child',
    telemedEligible: true,
    tariff: null,
    ...overrides,
  };
}
