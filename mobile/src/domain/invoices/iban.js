import { ValidationErrorsIBAN, friendlyFormatIBAN, validateIBAN } from 'ibantools';
import * as z from 'zod';

import { normalizeIdentifier } from '../normalizeInput';

// A pasted line often includes its label.
const normalizeIban = (text) => normalizeIdentifier(text).replace(/^IBAN/, '');

function getIbanMessage(iban) {
  const { valid, errorCodes } = validateIBAN(iban);
  if (valid || iban === '') return null;
  if (errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry))
    return 'invoices.validation.ibanCountry';
  return errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)
    ? 'invoices.validation.ibanLength'
    : 'invoices.validation.ibanChecksum';
}

/** Turns the text of an IBAN field into the electronic format, and an empty one into null. */
export const ibanTextSchema = z
  .string()
  .transform(normalizeIban)
  .superRefine((iban, context) => {
    const message = getIbanMessage(iban);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .transform((iban) => iban || null);

/** Returns the IBAN in `text` in groups of four. */
export const formatIban = (text) => friendlyFormatIBAN(normalizeIban(text));
