import { z } from 'zod/v3';

import { zMailboxUpdate } from '../api/generated/schemas';

const ACCENTED_DOMAIN_LETTER_PATTERN = /[ß-öø-ÿ](?=[^@]*$)/g;

function isValidEmail(email) {
  // The server accepts a domain such as müller.de, but the generated pattern is ASCII-only.
  const asciiEmail = email.replace(ACCENTED_DOMAIN_LETTER_PATTERN, 'x');
  return zMailboxUpdate.shape.email.safeParse(asciiEmail).success;
}

/** `currentEmail` is the mailbox's confirmed address, or null. */
export function createEmailFormSchema(currentEmail) {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .refine(isValidEmail, 'mailbox.emailForm.invalid')
      .refine((email) => email !== currentEmail?.toLowerCase(), 'mailbox.emailForm.unchanged'),
  });
}
