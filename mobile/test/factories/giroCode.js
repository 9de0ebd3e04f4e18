export const SAMPLE_PAYMENT = {
  payee: 'Dr. med. Anke Sommer',
  iban: 'DE89370400440532013000',
  amountCents: 18420,
  reference: 'RE 2027-0042',
};

/** Returns the text of a GiroCode for SAMPLE_PAYMENT. `overrides` replaces lines by name. */
export function buildGiroCode(overrides) {
  const lines = {
    serviceTag: 'BCD',
    version: '002',
    characterSet: '1',
    identification: 'SCT',
    bic: '',
    payee: SAMPLE_PAYMENT.payee,
    iban: SAMPLE_PAYMENT.iban,
    amount: 'EUR184.20',
    purpose: '',
    structuredReference: '',
    remittanceText: SAMPLE_PAYMENT.reference,
    ...overrides,
  };
  return Object.values(lines).join('\n');
}
