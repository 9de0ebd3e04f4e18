import { listDueDates } from './vaccinations';
import { buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';

const listStatuses = (...values) =>
  listDueDates(
    values.map((value) => buildEntry('vaccination', value)),
    TODAY,
  ).map(({ status }) => status);

it.each([
  ['2027-01-11', 'overdue'],
  ['2027-01-12', 'dueToday'],
  ['2027-02-11', 'dueSoon'],
  ['2027-02-12', 'dueLater'],
])('gives nextDue=%s the status %s', (nextDue, expectedStatus) => {
  expect(listStatuses({ nextDue })).toEqual([expectedStatus]);
});

it('treats a due date as fulfilled by a later dose of the same vaccine', () => {
  expect(
    listStatuses(
      { vaccine: 'tetanus', date: '2026-06-01' },
      { vaccine: 'Tetanus', date: '2016-05-01', nextDue: '2026-05-01' },
    ),
  ).toEqual([]);
});

it('lists the due dates of different vaccines, the earliest first', () => {
  expect(
    listStatuses(
      { vaccine: 'TBE', date: '2026-06-01', nextDue: '2029-06-01' },
      { vaccine: 'Tetanus', date: '2016-05-01', nextDue: '2026-05-01' },
    ),
  ).toEqual(['overdue', 'dueLater']);
});
