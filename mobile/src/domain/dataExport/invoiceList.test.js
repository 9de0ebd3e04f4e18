import Papa from 'papaparse';

import { buildInvoiceCsv } from './invoiceList';
import { buildSubmission } from '../../../test/factories/submissions';
import { translateToEnglish } from '../../../test/translateToEnglish';

const buildCsv = (fields) => buildInvoiceCsv([buildSubmission(fields)], translateToEnglish);
const parseRows = (csv) =>
  Papa.parse(csv, { delimiter: ';', header: true, skipEmptyLines: true }).data;

it('starts with a byte order mark and separates by semicolons', () => {
  expect(buildCsv()).toMatch(/^\ufeffReference;Type;/);
});

it('writes amounts and local dates in German notation', () => {
  const reimbursement = {
    invoicedCents: 123_405,
    reimbursedCents: 0,
    postedAt: '2027-01-31T23:30Z',
  };

  expect(parseRows(buildCsv({ reimbursement }))[0]).toMatchObject({
    'Invoiced (EUR)': '1234,05',
    'Reimbursed (EUR)': '0,00',
    'Settled on': '01.02.2027',
  });
});

it('leaves the amounts empty without a reimbursement', () => {
  expect(parseRows(buildCsv())[0]).toMatchObject({ 'Invoiced (EUR)': '', 'Reimbursed (EUR)': '' });
});

it.each([
  ['Zahnärztin; "Dr. Weiß"\nKrone', 'Zahnärztin; "Dr. Weiß"\nKrone'],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['- Mila', "'- Mila"],
  ['0351 123456', "'0351 123456"],
  ['1/2', "'1/2"],
])('keeps the note %j as text', (note, expected) => {
  expect(parseRows(buildCsv({ note }))[0].Note).toBe(expected);
});

it('leaves out contract documents', () => {
  expect(parseRows(buildCsv({ type: 'contractDoc' }))).toEqual([]);
});
