import { z } from 'zod/v3';

import { RELATIONS } from './people';
import { doseTimesSchema } from '../reminders/schemas';

export const MAX_ATTACHMENT_COUNT = 30;
const MAX_NAME_LENGTH = 100;
const MAX_NOTES_LENGTH = 1000;

const requiredText = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const entryId = z.string().min(1);
const calendarDate = z.string().date();
const attachments = z
  .array(z.object({ id: z.string() }).passthrough())
  .max(MAX_ATTACHMENT_COUNT)
  .default([]);

/** Stores a field that is missing or left empty as null. */
const makeOptional = (schema) =>
  z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());

const optionalText = makeOptional(z.string().max(MAX_NAME_LENGTH));
const optionalNotes = makeOptional(z.string().max(MAX_NOTES_LENGTH));
const optionalDate = makeOptional(calendarDate);

const planItem = z.object({
  id: z.string(),
  medicineId: entryId,
  dose: requiredText,
  times: doseTimesSchema,
});

/** The value of each kind of entry. Reminders and the dose log have their schemas elsewhere. */
export const ENTRY_SCHEMAS = {
  person: z.object({
    name: requiredText,
    birthDate: calendarDate,
    relation: z.enum(RELATIONS),
    allergies: optionalNotes,
  }),
  vaccination: z
    .object({
      personId: entryId,
      vaccine: requiredText,
      dose: optionalText,
      date: calendarDate,
      nextDue: optionalDate,
      attachments,
    })
    .refine(({ date, nextDue }) => !nextDue || nextDue > date, {
      path: ['nextDue'],
      message: 'record.validation.nextDueTooEarly',
    }),
  medicine: z.object({
    personId: entryId,
    name: requiredText,
    strength: optionalText,
    form: optionalText,
    notes: optionalNotes,
    attachments,
  }),
  plan: z
    .object({
      personId: entryId,
      items: z.array(planItem).min(1, 'record.validation.noPlanItems'),
      validFrom: calendarDate,
      validTo: optionalDate,
      attachments,
    })
    .refine(({ validFrom, validTo }) => !validTo || validTo >= validFrom, {
      path: ['validTo'],
      message: 'record.validation.validToTooEarly',
    }),
  document: z.object({
    personId: entryId,
    kind: z.enum(['doctorLetter', 'xray']),
    title: requiredText,
    date: calendarDate,
    attachments: attachments.refine((list) => list.length > 0, 'record.validation.noAttachments'),
  }),
};
