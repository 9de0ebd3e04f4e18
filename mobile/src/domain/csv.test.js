import { formatTextCell } from './csv';

it.each([
  '=1+1',
  '0042',
  '1e5',
  '50%',
  '$12',
  '12 €',
  'März 2027',
  'JAN-27',
  'Mo 12.01.2027',
  'Tuesday, 12 January 2027',
  '2027-01-12T10:00',
  '10:30 AM',
  'WAHR',
  '#N/A',
])('marks %j, which a spreadsheet would convert, as text', (text) => {
  expect(formatTextCell(text)).toBe(`'${text}`);
});

it.each(['Dr. Mai', 'Mai', 'RE-2027', 'Praxis am 17. Juni', '3 Kronen', 'Отит 2'])(
  'leaves %j unchanged',
  (text) => {
    expect(formatTextCell(text)).toBe(text);
  },
);
