import { ibanTextSchema } from './iban';

it.each([
  'DE89 3704 0044 0532 0130 00',
  'de89370400440532013000',
  'IBAN: DE89-3704-0044-0532-0130-00',
  '\u2068DE٨٩ 3704\u00a00044 0532 0130 00\u2069',
])('reads %j as an IBAN', (text) => {
  expect(ibanTextSchema.parse(text)).toBe('DE89370400440532013000');
});

it('turns an empty field into null', () => {
  expect(ibanTextSchema.parse(' ')).toBeNull();
});

it.each([
  ['3704 0044 0532 0130 00', 'ibanCountry'],
  ['DE89 3704 0044 0532 0130', 'ibanLength'],
  ['DE89 3704 0044 0532 0310 00', 'ibanChecksum'],
])('refuses %j with the message %s', (text, expectedName) => {
  expect(ibanTextSchema.safeParse(text).error.issues[0].message).toBe(
    `invoices.validation.${expectedName}`,
  );
});
