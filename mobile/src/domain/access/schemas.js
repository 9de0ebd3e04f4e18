import * as z from 'zod';

import {
  zActivateRequest,
  zChangePasswordRequest,
  zLoginRequest,
  zRegisterRequest,
} from '../../api/generated/schemas';
import { normalizeIdentifier } from '../normalizeInput';
import { createLineSchema, createPostcodeSchema, isAcceptedBy } from '../schemaRules';

const USER_ID_LENGTH = 8;
const ACTIVATION_CODE_LENGTH = 12;

const serverPasswordSchema = zActivateRequest.shape.password;

// An incomplete value would consume one of the server's throttled attempts.
function createIdentifierSchema(schema, expectedCount, messageKey) {
  const isComplete = (text) => normalizeIdentifier(text).length === expectedCount;
  return createLineSchema(schema).refine(isComplete, messageKey);
}

const userIdSchema = createIdentifierSchema(
  zLoginRequest.shape.userId,
  USER_ID_LENGTH,
  'auth.validation.userId',
);

const hasMinimumLength = isAcceptedBy(z.string().min(serverPasswordSchema.minLength));

const newPasswordSchema = z
  .string()
  .max(serverPasswordSchema.maxLength)
  .refine(isAcceptedBy(serverPasswordSchema), 'auth.validation.password');

export const registrationSchema = zRegisterRequest.extend({
  policyNumber: createLineSchema(zRegisterRequest.shape.policyNumber),
  surname: createLineSchema(zRegisterRequest.shape.surname),
  postcode: createPostcodeSchema(zRegisterRequest.shape.postcode, 'auth.validation.postcode'),
});

export const activationSchema = zActivateRequest.extend({
  userId: userIdSchema,
  activationCode: createIdentifierSchema(
    zActivateRequest.shape.activationCode,
    ACTIVATION_CODE_LENGTH,
    'auth.validation.activationCode',
  ),
  password: newPasswordSchema,
});

export const signInSchema = zLoginRequest.extend({ userId: userIdSchema });

export const passwordChangeSchema = zChangePasswordRequest
  .extend({
    newPassword: newPasswordSchema,
  })
  .refine(({ currentPassword, newPassword }) => newPassword !== currentPassword, {
    path: ['newPassword'],
    message: 'errors.password_unchanged',
  });

/** The server's password rule as the items of a checklist. */
export function checkPasswordRules(password) {
  return [
    { name: 'length', isMet: hasMinimumLength(password) },
    { name: 'letter', isMet: /[A-Za-zÀ-ÖØ-öø-\u1FFF\u3041-\uD7A3]/.test(password) },
    { name: 'digit', isMet: /[0-9]/.test(password) },
  ];
}
