// The QR code for a SEPA transfer, as EPC069-12 defines it.
import { electronicFormatIBAN, isValidIBAN } from 'ibantools';

const HEADER_PATTERN = /^BCD\n00[12]\n[1-8]\nSCT$/;
const HEADER_LINE_COUNT = 4;
const AMOUNT_PATTERN = /^EUR(\d{1,9})(?:\.(\d{1,2}))?$/;
const MAX_PAYEE_LENGTH = 70;
const MAX_REFERENCE_LENGTH = 140;
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * @typedef {object} PaymentCode A field that the code lacks is null.
 * @property {string | null} payee
 * @property {string | null} iban Without spaces.
 * @property {number | null} amountCents
 * @property {string | null} reference
 */

function parseAmountCents(line) {
  const [, euros = '0', cents = ''] = AMOUNT_PATTERN.exec(line.trim()) ?? [];
  return Number(euros) * 100 + Number(cents.padEnd(2, '0')) || null;
}

// Android decodes every character set as UTF-8, and a bank rejects a payee with a replaced umlaut.
function parseText(line, maxLength) {
  const text = line.trim();
  const isIntact = text.length <= maxLength && !text.includes(REPLACEMENT_CHARACTER);
  return text && isIntact ? text : null;
}

/** @returns {PaymentCode | null} Null for any other QR code, and for an invalid IBAN. */
export function parseGiroCode(text) {
  const lines = text.trimStart().split(/\r?\n/);
  if (!HEADER_PATTERN.test(lines.slice(0, HEADER_LINE_COUNT).join('\n'))) return null;
  const [, payee = '', account = '', amount = '', , structuredReference = '', remittanceText = ''] =
    lines.slice(HEADER_LINE_COUNT);
  const iban = electronicFormatIBAN(account);
  if (!isValidIBAN(iban)) return null;
  return {
    payee: parseText(payee, MAX_PAYEE_LENGTH),
    iban,
    amountCents: parseAmountCents(amount),
    reference: parseText(structuredReference.trim() || remittanceText, MAX_REFERENCE_LENGTH),
  };
}

/**
 * Parses all QR codes of one page. Of several GiroCodes, such as one per instalment, only the
 * fields on which they agree remain.
 *
 * @returns {PaymentCode | null}
 */
export function findPaymentCode(texts) {
  const [firstCode, ...otherCodes] = texts.map(parseGiroCode).filter(Boolean);
  if (!firstCode || otherCodes.some(({ iban }) => iban !== firstCode.iban)) return null;
  return Object.fromEntries(
    Object.entries(firstCode).map(([name, value]) => [
      name,
      otherCodes.every((code) => code[name] === value) ? value : null,
    ]),
  );
}
