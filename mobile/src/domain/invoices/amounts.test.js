import fc from 'fast-check';

import { amountTextSchema, parseAmount } from './amounts';
import { createFormatters } from '../../i18n/createFormatters';
import { MAX_AMOUNT_CENTS } from '../record/kinds/invoice';

it.each([
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1234,56 €', 123456],
  ['EUR 1 234.56', 123456],
  ['€1\u202f234,56', 123456],
  ["1'234.56", 123456],
  ['\u200e184,20\u00a0Euro', 18420],
  ['١٬٢٣٤٫٥٦', 123456],
  ['۱۸۴,۲۰', 18420],
  ['１８４．２０', 18420],
  ['12,5', 1250],
  ['12,-', 1200],
  ['12,– €', 1200],
  ['12.', 1200],
  [',50', 50],
  ['0', 0],
  ['1.234', 123400],
  ['1,234', 123400],
  ['1.234.567', 123456700],
])('reads %j as %i cents', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

it.each([
  '',
  '€',
  ',',
  'abc',
  '-5',
  '1e3',
  '0,123',
  '1234,567',
  '1.23.45',
  '1.234.56',
  '12 34',
  '5 $',
])('reads no amount in %j', (text) => {
  expect(parseAmount(text)).toBeNull();
});

it.each(['en', 'de'])('reads back every amount that is formatted in language=%s', (language) => {
  const { formatAmount, formatMoney } = createFormatters(language);

  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_CENTS), (cents) => {
      expect([formatAmount(cents), formatMoney(cents)].map(parseAmount)).toEqual([cents, cents]);
    }),
    { seed: 1 },
  );
});

it('turns an empty field into null', () => {
  expect(amountTextSchema.parse(' ')).toBeNull();
});

it.each([
  ['twelve', 'invoices.validation.amount'],
  ['1000000000', 'invoices.validation.amountTooHigh'],
])('refuses %j with the message %s', (text, expectedMessage) => {
  expect(amountTextSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
