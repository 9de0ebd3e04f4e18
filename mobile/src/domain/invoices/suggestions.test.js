import { filterProviders, findDuplicateInvoice, listProviders } from './suggestions';
import { buildEntry, buildValue } from '../../../test/factories/record';

const IBAN = 'DE89370400440532013000';

function buildInvoices(...fieldList) {
  const entries = fieldList.map((fields) => buildEntry('invoice', fields));
  return new Map(entries.map((entry) => [entry.id, entry]));
}

describe('suggested providers', () => {
  const providers = listProviders(
    buildInvoices(
      { provider: 'dr mueller', invoiceDate: '2026-03-01' },
      { provider: 'Dr. Müller', invoiceDate: '2026-09-01' },
      { provider: null, payee: 'Labor Elbtal', invoiceDate: '2026-12-01' },
      { provider: null },
    ),
  );

  it.each([
    ['', ['Labor Elbtal', 'Dr. Müller']],
    ['muller', ['Dr. Müller']],
    ['elb lab', ['Labor Elbtal']],
    ['Dr. Müller', []],
  ])('for %j are %j', (text, expectedNames) => {
    expect(filterProviders(providers, text).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('a duplicate', () => {
  const original = { reference: 'RE 2027-0042', iban: IBAN, invoiceDate: '2027-01-04' };
  const invoices = buildInvoices(original);
  const findDuplicate = (fields, invoiceId = 'new') =>
    findDuplicateInvoice(invoices, {
      invoiceId,
      value: buildValue('invoice', { reference: original.reference, ...fields }),
    });

  it.each([
    { provider: 'dr sommer', reference: 're2027/0042' },
    { provider: null, payee: 'Dr. Sommer' },
    { provider: null, iban: IBAN },
    { reference: null, invoiceDate: '2027-01-04' },
  ])('is found for %j', (fields) => {
    expect(findDuplicate(fields)).toBeDefined();
  });

  it.each([
    { provider: 'Dr. Winter' },
    { amountCents: 18421 },
    { reference: 'RE 2027-0043', invoiceDate: '2027-01-04' },
    { reference: null },
  ])('is not found for %j', (fields) => {
    expect(findDuplicate(fields)).toBeUndefined();
  });

  it('is never the invoice itself', () => {
    const [invoiceId] = invoices.keys();

    expect(findDuplicate({}, invoiceId)).toBeUndefined();
  });
});
