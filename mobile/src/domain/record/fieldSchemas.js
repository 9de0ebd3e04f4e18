import * as z from 'zod';

export const MAX_TEXT_LENGTH = 100;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_ATTACHMENT_COUNT = 30;

export const entryIdSchema = z.string().min(1);
export const calendarDateSchema = z.iso.date();
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const percentSchema = z.int().min(0).max(100);
export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);

/** Stores a field that is missing or left empty as null. */
const makeOptional = (schema) =>
  z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());

export const createOptionalTextSchema = (maxLength) => makeOptional(z.string().max(maxLength));
export const optionalTextSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);
export const optionalNotesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
export const optionalDateSchema = makeOptional(calendarDateSchema);

/** Only an editor limits the count: two phones' additions together may exceed it. */
export const attachmentsSchema = z.array(z.looseObject({ id: z.string() })).default(() => []);
