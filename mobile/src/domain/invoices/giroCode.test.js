import fc from 'fast-check';

import { findPaymentCode, parseGiroCode } from './giroCode';
import { buildGiroCode, SAMPLE_PAYMENT } from '../../../test/factories/giroCode';

describe('parseGiroCode', () => {
  it.each([
    ['LF', buildGiroCode()],
    ['CRLF', buildGiroCode().replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${buildGiroCode()}`],
    ['version 001 and a BIC', buildGiroCode({ version: '001', bic: 'COBADEFFXXX' })],
    ['a note for the payer', buildGiroCode({ note: 'Vielen Dank' })],
    ['spaces in the IBAN', buildGiroCode({ iban: 'DE89 3704 0044 0532 0130 00' })],
  ])('reads a code with %s', (_name, text) => {
    expect(parseGiroCode(text)).toEqual(SAMPLE_PAYMENT);
  });

  it.each([
    ['EUR184.20', 18420],
    ['EUR184.2', 18420],
    ['EUR20', 2000],
    ['EUR0.07', 7],
    ['EUR0.00', null],
    ['', null],
    ['CHF20.00', null],
    ['EUR1.234', null],
    ['EUR-5', null],
  ])('reads the amount %j as %p cents', (amount, amountCents) => {
    expect(parseGiroCode(buildGiroCode({ amount })).amountCents).toBe(amountCents);
  });

  it('reads every amount exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999_999 }), (cents) => {
        const amount = `EUR${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

        expect(parseGiroCode(buildGiroCode({ amount })).amountCents).toBe(cents);
      }),
      { seed: 17 },
    );
  });

  it('reads a code that ends after the IBAN', () => {
    const text = buildGiroCode({ amount: '', remittanceText: '' }).trimEnd();

    expect(parseGiroCode(text)).toEqual({ ...SAMPLE_PAYMENT, amountCents: null, reference: null });
  });

  it('reads a structured reference', () => {
    const text = buildGiroCode({ structuredReference: 'RF18539007547034', remittanceText: '' });

    expect(parseGiroCode(text).reference).toBe('RF18539007547034');
  });

  it('keeps the payee unchanged', () => {
    const payee = 'PVS  Sachsen GmbH & Co. / Dr. Weiß';

    expect(parseGiroCode(buildGiroCode({ payee })).payee).toBe(payee);
  });

  it('omits a payee whose umlaut the scanner replaced', () => {
    const text = buildGiroCode({ characterSet: '2', payee: 'Dr. M\uFFFDller' });

    expect(parseGiroCode(text)).toEqual({ ...SAMPLE_PAYMENT, payee: null });
  });

  it.each([
    ['a web address', 'https://praxis.example/termine'],
    ['an empty text', ''],
    ['a Swiss QR bill', buildGiroCode({ serviceTag: 'SPC' })],
    ['an unknown version', buildGiroCode({ version: '003' })],
    ['a direct debit', buildGiroCode({ identification: 'SDD' })],
    ['a wrong check digit', buildGiroCode({ iban: 'DE88370400440532013000' })],
    ['a header without an IBAN', 'BCD\n002\n1\nSCT'],
  ])('ignores %s', (_name, text) => {
    expect(parseGiroCode(text)).toBeNull();
  });
});

describe('findPaymentCode', () => {
  it('finds the GiroCode among other QR codes', () => {
    expect(findPaymentCode(['https://praxis.example', buildGiroCode()])).toEqual(SAMPLE_PAYMENT);
  });

  it('omits an amount on which two codes disagree', () => {
    const texts = [buildGiroCode(), buildGiroCode({ amount: 'EUR92.10' })];

    expect(findPaymentCode(texts)).toEqual({ ...SAMPLE_PAYMENT, amountCents: null });
  });

  it('returns null for codes with different IBANs', () => {
    const texts = [buildGiroCode(), buildGiroCode({ iban: 'DE02120300000000202051' })];

    expect(findPaymentCode(texts)).toBeNull();
  });
});
