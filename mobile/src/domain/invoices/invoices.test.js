import { BLANK_INVOICE, isToPay } from './invoices';

const TODAY = '2027-01-12';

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
