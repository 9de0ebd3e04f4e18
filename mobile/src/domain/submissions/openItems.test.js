import { NO_OPEN_ITEMS, buildOpenItems, listDueClaims, listDuePayments } from './openItems';
import { buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';

function listDueDates(fieldList) {
  const invoices = new Map(fieldList.map((fields, id) => [id, buildEntry('invoice', fields)]));
  const openItems = buildOpenItems({ rows: [], invoices, isLoaded: true });
  return listDuePayments(openItems, TODAY).map(({ dueDate }) => dueDate);
}

it('lists the overdue invoices and those of the next seven days, the earliest first', () => {
  const dueDates = ['2027-01-20', '2027-01-19', null, '2026-11-30'];

  expect(listDueDates(dueDates.map((dueDate) => ({ dueDate })))).toEqual([
    '2026-11-30',
    '2027-01-19',
  ]);
});

it('lists no paid invoice as due', () => {
  expect(listDueDates([{ dueDate: TODAY, paidDate: TODAY }])).toEqual([]);
});

it.each([
  ['2027-01-11', 0],
  ['2027-01-12', 1],
  ['2027-02-11', 1],
  ['2027-02-12', 0],
])('counts a stored claim with deadline=%s as %i due', (deadline, expectedCount) => {
  const openItems = { ...NO_OPEN_ITEMS, claims: [{ state: 'toFile', deadline }] };

  expect(listDueClaims(openItems, TODAY)).toHaveLength(expectedCount);
});
