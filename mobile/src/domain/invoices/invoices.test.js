import { BLANK_INVOICE, isToPay, listDuePayments } from './invoices';
import { buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';

const listDueDates = (fieldList) =>
  listDuePayments(
    new Map(fieldList.map((fields, index) => [index, buildEntry('invoice', fields)])),
    TODAY,
  ).map(({ value }) => value.dueDate);

it.each([
  [{ amountCents: 100 }, true],
  [{ dueDate: TODAY }, true],
  [{ iban: 'DE89370400440532013000' }, true],
  [{ amountCents: 0 }, false],
  [{ provider: 'Dr. Sommer' }, false],
  [{ amountCents: 100, paidDate: TODAY }, false],
])('an invoice with %j has isToPay=%s', (fields, expectedResult) => {
  expect(isToPay({ ...BLANK_INVOICE, ...fields })).toBe(expectedResult);
});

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
