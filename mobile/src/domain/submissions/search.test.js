import { searchRows } from './search';
import { buildEntry } from '../../../test/factories/record';
import { joinRows } from '../../../test/factories/submissionRows';
import { buildSubmission } from '../../../test/factories/submissions';

const people = new Map([['mila', buildEntry('person', { name: 'Mila' }, 'mila')]]);
const rows = joinRows({
  server: [
    buildSubmission({ id: 'match', note: 'Nach Unfall' }),
    buildSubmission({
      type: 'prescription',
      status: 'received',
      reference: 'S-25-000777',
      createdAt: '2025-06-20T10:00:00Z',
    }),
  ],
  invoices: {
    match: {
      personId: 'mila',
      provider: 'Dr. Müller',
      amountCents: 118_420,
      treatmentDate: '2026-03-09',
      reference: 'RE 2027-0042',
      privateNote: 'Zahnspange',
    },
  },
});

const searchIds = (query) => searchRows(rows, query, people).map(({ id }) => id);

it.each([
  'müller',
  'Mueller',
  'MULLER',
  'mila müller',
  'Müller, Mila',
  '1184.20',
  '1.184,20 €',
  '€1,184.20',
  'S-27-004183',
  '2027-0042',
  'zahnspange',
  'unfall',
  'invoice',
  'Rechnung',
  'sent',
  'January 2027',
  'März',
  '9.3.2026',
  '04/01/2027',
])('finds the invoice by %j', (query) => {
  expect(searchIds(query)).toEqual(['match']);
});

it.each(['mila rezept', 'Müllers', '(.*'])('finds nothing by %j', (query) => {
  expect(searchIds(query)).toEqual([]);
});

it('returns every row for a blank query', () => {
  expect(searchRows(rows, '  ', people)).toBe(rows);
});
