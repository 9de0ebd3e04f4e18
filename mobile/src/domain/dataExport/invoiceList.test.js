import Papa from 'papaparse';

import { buildInvoiceCsv } from './invoiceList';
import { buildEntry } from '../../../test/factories/record';
import { BEIHILFE_RATES } from '../../../test/factories/shares';
import { joinRows } from '../../../test/factories/submissionRows';
import { buildSubmission } from '../../../test/factories/submissions';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { getPaperClaimId } from '../submissions/paperClaims';

const people = new Map([['mila', buildEntry('person', { name: 'Mila' }, 'mila')]]);

const joinCsv = (sources) =>
  buildInvoiceCsv(joinRows(sources), { t: translateToEnglish, invoices: new Map(), people });
const buildCsv = (fields, invoice) =>
  joinCsv({
    server: [buildSubmission({ id: 'a', ...fields })],
    invoices: invoice && { a: invoice },
  });
const parseRows = (csv) =>
  Papa.parse(csv, { delimiter: ';', header: true, skipEmptyLines: true }).data;

it('starts with a byte order mark and separates by semicolons', async () => {
  expect(await buildCsv()).toMatch(/^\ufeffReference;Type;/);
});

it('writes amounts and local dates in German notation', async () => {
  const reimbursement = {
    invoicedCents: 123_405,
    reimbursedCents: 0,
    postedAt: '2027-01-31T23:30Z',
  };

  expect(parseRows(await buildCsv({ reimbursement }))[0]).toMatchObject({
    'Invoiced (EUR)': '1234,05',
    'Reimbursed (EUR)': '0,00',
    'Statement date': '01.02.2027',
  });
});

it('leaves the amounts empty without a reimbursement', async () => {
  expect(parseRows(await buildCsv())[0]).toMatchObject({
    'Invoiced (EUR)': '',
    'Reimbursed (EUR)': '',
  });
});

it.each([
  ['Zahnärztin; "Dr. Weiß"\nKrone', 'Zahnärztin; "Dr. Weiß"\nKrone'],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['- Mila', "'- Mila"],
  ['0351 123456', "'0351 123456"],
  ['1/2', "'1/2"],
])('keeps the note %j as text', async (note, expected) => {
  expect(parseRows(await buildCsv({ note }))[0].Note).toBe(expected);
});

it('leaves out contract documents', async () => {
  expect(parseRows(await buildCsv({ type: 'contractDoc' }))).toEqual([]);
});

it('lists the private details as text', async () => {
  const invoice = {
    personId: 'mila',
    provider: '=Dr. X',
    paidDate: '2027-01-06',
    reference: '0042',
  };

  expect(parseRows(await buildCsv({}, invoice))[0]).toMatchObject({
    Person: 'Mila',
    Provider: "'=Dr. X",
    'Paid on': '06.01.2027',
    'Payment reference': "'0042",
  });
});

it('keeps received and expected shares apart', async () => {
  const invoice = { amountCents: 18_420, rates: BEIHILFE_RATES, beihilfePaidCents: 14_000 };

  expect(parseRows(await buildCsv({}, invoice))[0]).toMatchObject({
    'Reimbursed (EUR)': '',
    'Still expected from the insurer (EUR)': '36,84',
    'Paid by Beihilfe (EUR)': '140,00',
    'Still expected from Beihilfe (EUR)': '',
    'Own share (EUR)': '7,36',
  });
});

it('does not mention Beihilfe to a family without it', async () => {
  expect(await buildCsv({}, { amountCents: 100 })).not.toContain('Beihilfe');
});

it('gives the amount of a resent invoice once', async () => {
  const csv = await joinCsv({
    server: [
      buildSubmission({ id: 'a', status: 'rejected', replacedById: 'b', reference: 'S-27-1' }),
      buildSubmission({ id: 'b', replacesId: 'a' }),
    ],
    invoices: { a: { amountCents: 6240 } },
  });

  expect(parseRows(csv)).toMatchObject([
    { Status: 'Resent', 'Invoiced (EUR)': '' },
    { Replaces: 'S-27-1', 'Invoiced (EUR)': '62,40' },
  ]);
});

it('adds no line for the answers about a claim on paper', async () => {
  const id = getPaperClaimId('statement', 0);
  const invoices = new Map([[id, buildEntry('invoice', { personId: 'mila' }, id)]]);

  const csv = await buildInvoiceCsv([], { t: translateToEnglish, invoices, people });

  expect(parseRows(csv)).toEqual([]);
});
