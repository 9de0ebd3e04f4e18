export const PASSWORD = 'lindenblatt1';

const CHILD_TARIFF = { name: 'Beihilfe Komfort 20', coveragePercent: 20, beihilfePercent: 80 };

/** A civil servant's family. The names and birth dates equal those of the sample record. */
export const FAMILY_COVERAGE = {
  tariff: { name: 'Beihilfe Komfort 30', coveragePercent: 30, beihilfePercent: 70 },
  coInsuredPersons: [
    {
      id: 'P-02',
      givenName: 'Jonas',
      surname: 'Müller-Lindt',
      birthDate: '1984-09-27',
      relation: 'partner',
      telemedEligible: true,
      tariff: {
        name: 'Komfort 600',
        coveragePercent: 100,
        deductibleCents: 60_000,
        premiumRefundCents: 90_000,
      },
    },
    {
      id: 'P-03',
      givenName: 'Mila',
      surname: 'Müller-Lindt',
      birthDate: '2017-05-03',
      relation: 'child',
      telemedEligible: true,
      tariff: CHILD_TARIFF,
    },
    {
      id: 'P-04',
      givenName: 'Emil',
      surname: 'Müller-Lindt',
      birthDate: '2021-12-20',
      relation: 'child',
      telemedEligible: true,
      tariff: CHILD_TARIFF,
    },
  ],
};

export const FULL_ACCOUNT = {
  userId: 'HANNA347',
  email: 'hanna@example.org',
  contract: {
    policyNumber: 'KV 4821 0937',
    givenName: 'Hanna',
    surname: 'Müller-Lindt',
    birthDate: '1986-03-14',
    street: 'Lindenstraße 12',
    postcode: '01097',
    city: 'Dresden',
    contractType: 'full',
    telemedEligible: true,
  },
};

export const SUPPLEMENTARY_ACCOUNT = {
  userId: 'MAREK479',
  contract: {
    policyNumber: 'KV 7305 1164',
    givenName: 'Marek',
    surname: 'Nowak',
    birthDate: '1979-11-02',
    street: 'Holbeinstraße 27',
    postcode: '04229',
    city: 'Leipzig',
    contractType: 'supplementary',
    telemedEligible: false,
  },
};

export const UNREGISTERED_CONTRACTS = [
  {
    policyNumber: 'KV 5590 2218',
    givenName: 'Katrin',
    surname: 'Größer',
    birthDate: '1984-06-14',
    street: 'Rähnitzgasse 5',
    postcode: '01097',
    city: 'Dresden',
    contractType: 'full',
    telemedEligible: true,
  },
  {
    policyNumber: 'KV 6147 8803',
    givenName: 'Deniz',
    surname: 'Aksoy',
    birthDate: '1992-09-21',
    street: 'Körnerstraße 48',
    postcode: '50823',
    city: 'Köln',
    contractType: 'supplementary',
    telemedEligible: false,
  },
  {
    policyNumber: 'KV 9012 4475',
    givenName: 'Felix',
    surname: 'Brandt',
    birthDate: '1998-01-30',
    street: 'Eppendorfer Weg 103',
    postcode: '20259',
    city: 'Hamburg',
    contractType: 'abroadOnly',
    telemedEligible: false,
  },
];
