import * as z from 'zod';

const MAX_TEXT_LENGTH = 100;

export const calendarDateSchema = z.iso.date();
export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);
