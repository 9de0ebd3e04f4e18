import * as z from 'zod';

import { calendarDateSchema, requiredTextSchema, textSchema } from './fieldSchemas';
import { RELATIONS } from './people';
import { doseTimesSchema } from './reminderSchemas';

export const MAX_ATTACHMENT_COUNT = 30;
const MAX_NOTES_LENGTH = 1000;

const entryIdSchema = z.string().min(1);
const attachmentsSchema = z
  .array(z.looseObject({ id: z.string() }))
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

const optionalTextSchema = makeOptional(textSchema);
const optionalNotesSchema = makeOptional(z.string().max(MAX_NOTES_LENGTH));
const optionalDateSchema = makeOptional(calendarDateSchema);

const planItemSchema = z.object({
  id: z.string(),
  medicineId: entryIdSchema,
  dose: requiredTextSchema,
  times: doseTimesSchema,
});

/** The value of each kind of entry. Reminders and the dose log have their schemas elsewhere. */
export const ENTRY_SCHEMAS = {
  person: z.object({
    name: requiredTextSchema,
    birthDate: calendarDateSchema,
    relation: z.enum(RELATIONS),
    allergies: optionalNotesSchema,
  }),
  vaccination: z
    .object({
      personId: entryIdSchema,
      vaccine: requiredTextSchema,
      dose: optionalTextSchema,
      date: calendarDateSchema,
      nextDue: optionalDateSchema,
      attachments: attachmentsSchema,
    })
    .refine(({ date, nextDue }) => !nextDue || nextDue > date, {
      path: ['nextDue'],
      message: 'record.validation.nextDueTooEarly',
    }),
  medicine: z.object({
    personId: entryIdSchema,
    name: requiredTextSchema,
    strength: optionalTextSchema,
    form: optionalTextSchema,
    notes: optionalNotesSchema,
    attachments: attachmentsSchema,
  }),
  plan: z
    .object({
      personId: entryIdSchema,
      items: z.array(planItemSchema).min(1, 'record.validation.noPlanItems'),
      validFrom: calendarDateSchema,
      validTo: optionalDateSchema,
      attachments: attachmentsSchema,
    })
    .refine(({ validFrom, validTo }) => !validTo || validTo >= validFrom, {
      path: ['validTo'],
      message: 'record.validation.validToTooEarly',
    }),
  document: z.object({
    personId: entryIdSchema,
    kind: z.enum(['doctorLetter', 'xray']),
    title: requiredTextSchema,
    date: calendarDateSchema,
    attachments: attachmentsSchema.refine(
      (list) => list.length > 0,
      'record.validation.noAttachments',
    ),
  }),
};
