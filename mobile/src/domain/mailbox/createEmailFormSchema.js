import * as z from 'zod';

import { normalizeEmail } from '../normalizeInput';

// Checks only the format, since the generated pattern is ASCII-only and the server accepts any
// script. IDNA reads the ideographic and full-width full stops as dots.
const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,]+[.。．｡][^\s@,]+$/;

/** `currentEmail` is the mailbox's confirmed address, or null. */
export function createEmailFormSchema(currentEmail) {
  return z.object({
    email: z
      .string()
      .transform(normalizeEmail)
      .refine((email) => EMAIL_PATTERN.test(email), 'mailbox.emailForm.invalid')
      .refine((email) => email !== currentEmail?.toLowerCase(), 'mailbox.emailForm.unchanged'),
  });
}
