import * as z from 'zod';

import { normalizeInput, normalizePostcode } from './normalizeInput';

/** Validates the input with `schema` after trimming it. */
export const trimInput = (schema) => z.string().trim().pipe(schema);

/** A predicate for `refine`, which gives a generated `schema` a message of its own. */
export const isAcceptedBy = (schema) => (value) => schema.safeParse(value).success;

/** Validates a name, address line or identifier with `schema` after `normalizeInput`. */
export const createLineSchema = (schema) => z.string().transform(normalizeInput).pipe(schema);

/** Validates a postcode with `schema` after `normalizePostcode`. */
export const createPostcodeSchema = (schema, messageKey) =>
  z.string().transform(normalizePostcode).refine(isAcceptedBy(schema), messageKey);
