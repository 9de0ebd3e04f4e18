import { beihilfeClaimSchema, insurerPaymentSchema } from './schemas';

const CLAIM = {
  stage: 'filed',
  percent: '70',
  filedDate: '2027-01-12',
  amountCents: '',
  paidCents: '',
};

const listMessages = (schema, values) =>
  schema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];

it.each(['70', ' 70 %', '70,0', '٧٠'])('reads the rate "%s" as 70', (percent) => {
  expect(beihilfeClaimSchema.parse({ ...CLAIM, percent }).percent).toBe(70);
});

it.each(['', '0', '101', '0,7', 'siebzig'])('refuses the rate "%s"', (percent) => {
  expect(listMessages(beihilfeClaimSchema, { ...CLAIM, percent })).toEqual([
    'costs.validation.claimPercent',
  ]);
});

it('ignores an invalid payment that its stage hides', () => {
  expect(listMessages(beihilfeClaimSchema, { ...CLAIM, paidCents: 'x' })).toEqual([]);
});

it.each([
  ['100', '0', []],
  ['100', '', ['costs.validation.paymentMissing']],
  ['100', '100,01', ['costs.validation.paymentTooHigh']],
  ['', '50', ['invoices.validation.amount']],
])('on an invoice of "%s", a payment of "%s" gives %j', (amountCents, paidCents, messages) => {
  expect(listMessages(insurerPaymentSchema, { amountCents, paidCents })).toEqual(messages);
});
