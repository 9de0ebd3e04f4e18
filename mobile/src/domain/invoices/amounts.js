import * as z from 'zod';

import { normalizeInput } from '../normalizeInput';
import { MAX_AMOUNT_CENTS } from '../record/kinds/invoice';

const CURRENCY_PATTERN = /^(?:€|eur(?:o)?)|(?:€|eur(?:os?)?)$/i;
// "12,-" and "12.--" mean whole euros.
const NO_CENTS_PATTERN = /[.,][-\u2010-\u2015\u2212]{1,2}$/;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const GROUP_SEPARATOR_PATTERN = /[\s'’\u066c]/g;
// One or two final digits are cents. Three are a group of thousands, so "1.234" is never 1.23.
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Returns the cents of an amount typed in either language, or null if `text` is no amount. */
export function parseAmount(text) {
  const match = normalizeInput(text.normalize('NFKC'))
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(GROUP_SEPARATOR_PATTERN, ' ')
    .replace(ARABIC_DECIMAL_SEPARATOR, ',')
    .replace(NO_CENTS_PATTERN, '')
    .match(AMOUNT_PATTERN);
  if (!match) return null;
  const [, euros, groupSeparator, decimalSeparator, cents = ''] = match;
  if ((!euros && !cents) || (groupSeparator && groupSeparator === decimalSeparator)) return null;
  return Number(euros.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Turns the text of a money field into cents, and an empty one into null. */
export const amountTextSchema = z
  .string()
  .transform(normalizeInput)
  .refine((text) => text === '' || parseAmount(text) !== null, 'invoices.validation.amount')
  .transform(parseAmount)
  .refine((cents) => cents <= MAX_AMOUNT_CENTS, 'invoices.validation.amountTooHigh');
