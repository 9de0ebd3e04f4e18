import { z } from 'zod/v3';

/** Validates the input with `schema` after trimming it. */
export const trimInput = (schema) => z.string().trim().pipe(schema);

/** A predicate for `refine`, which gives a generated `schema` a message of its own. */
export const isAcceptedBy = (schema) => (value) => schema.safeParse(value).success;
