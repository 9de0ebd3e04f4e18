import * as z from 'zod';

import { normalizeNumberText } from '../record/quantities';

// The range of clinical thermometers. The texts under careLog.validation name both limits.
const MIN_CELSIUS = 32;
const MAX_CELSIUS = 43;

const TEMPERATURE_PATTERN = /^(\d+(?:[.,]\d{0,2})?) ?(?:[°o˚]|grad|degrees?)? ?(c|celsius|f)?$/i;

const isPlausible = (celsius) => MIN_CELSIUS <= celsius && celsius <= MAX_CELSIUS;

/** Returns `{ celsius }`, or a `{ cause }` under careLog.validation. */
export function parseTemperature(text) {
  const [, digits, scale] = TEMPERATURE_PATTERN.exec(normalizeNumberText(text)) ?? [];
  if (!digits) return { cause: 'temperatureUnreadable' };
  const value = Number(digits.replace(',', '.'));
  if (scale?.toLowerCase() === 'f' || isPlausible((value - 32) / 1.8))
    return { cause: 'fahrenheit' };
  if (isPlausible(value / 10)) return { cause: 'separatorMissing' };
  return isPlausible(value) ? { celsius: value } : { cause: 'temperatureImplausible' };
}

/** Takes the typed text and yields degrees Celsius. */
export const temperatureInputSchema = z.string().transform((text, context) => {
  const { celsius, cause } = parseTemperature(text);
  if (cause) context.addIssue({ code: 'custom', message: `careLog.validation.${cause}` });
  return celsius;
});
