import fc from 'fast-check';

import {
  activationSchema,
  checkPasswordRules,
  registrationSchema,
  passwordChangeSchema,
} from './schemas';

const { activationCode, password, userId } = activationSchema.shape;

it.each([
  'ACDE-FHJK-MNPR',
  'acdefhjkmnpr',
  ' acde fhjk mnpr\n',
  'ACDE–FHJK–MNPR',
  '\u2068ACDE-FHJK-٣٤٧٩\u2069',
])('accepts the activation code %j', (code) => {
  expect(activationCode.safeParse(code).success).toBe(true);
});

it.each([
  ['an activation code', activationCode, 'ACDE-FHJK-MNP', 'auth.validation.activationCode'],
  ['a user ID', userId, 'ACDE FHJ', 'auth.validation.userId'],
])('names the length of %s that lacks a character', (_name, schema, value, message) => {
  expect(schema.safeParse(value).error.issues).toMatchObject([{ message }]);
});

it.each(['  ', '\u200b'])('rejects the blank surname %j', (surname) => {
  expect(registrationSchema.shape.surname.safeParse(surname).success).toBe(false);
});

it('keeps the spaces around a password', () => {
  expect(password.parse(' linden leaf 27 ')).toBe(' linden leaf 27 ');
});

it('completes the checklist for exactly the passwords that the form accepts', () => {
  const passwords = fc.string({
    unit: fc.constantFrom(...'aß7Я -×!😀'),
    maxLength: 14,
    size: 'max',
  });

  fc.assert(
    fc.property(passwords, (value) => {
      const isChecklistComplete = checkPasswordRules(value).every(({ isMet }) => isMet);
      expect(isChecklistComplete).toBe(password.safeParse(value).success);
    }),
    { seed: 27, numRuns: 500 },
  );
});

it('refuses a new password that equals the current one', () => {
  const passwords = { currentPassword: 'linden leaf 27', newPassword: 'linden leaf 27' };

  expect(passwordChangeSchema.safeParse(passwords).error.issues).toMatchObject([
    { path: ['newPassword'], message: 'errors.password_unchanged' },
  ]);
});
