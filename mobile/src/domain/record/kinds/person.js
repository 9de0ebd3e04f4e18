import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { calendarDateSchema, optionalNotesSchema, requiredTextSchema } from '../fieldSchemas';
import { createFieldDescribers } from '../fieldTexts';

export const RELATIONS = ['self', 'partner', 'child', 'other'];

/** @type {import('./common').Kind} */
export const personKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    name: requiredTextSchema,
    birthDate: calendarDateSchema,
    relation: z.enum(RELATIONS),
    allergies: optionalNotesSchema,
  }),
  isLoadedFirst: true,
  hasDependents: true,
  hasLog: true,
  listSearchTexts: ({ name, allergies }) => [name, allergies],
  getName: ({ name }) => name,
  describeFields(value, context) {
    const { describeText, describeDate } = createFieldDescribers(value, context);
    return [
      describeText('name'),
      describeDate('birthDate'),
      describeText('relation', (relation) => context.t(`record.relations.${relation}`)),
      describeText('allergies'),
    ];
  },
};
