import { z } from 'zod/v3';

const MAX_TEXT_LENGTH = 100;

export const calendarDateSchema = z.string().date();
export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);
