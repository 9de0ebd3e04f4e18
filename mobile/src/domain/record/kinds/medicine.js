import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  optionalNotesSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import { createFieldDescribers, listFileNames } from '../fieldTexts';
import { keepStrengthHistory, uniteFormerStrengths } from '../strengths';

const TEXT_FIELDS = ['name', 'strength', 'form', 'notes'];

/** @type {import('./common').Kind} */
export const medicineKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: entryIdSchema,
    name: requiredTextSchema,
    strength: optionalTextSchema,
    form: optionalTextSchema,
    notes: optionalNotesSchema,
    /** Counts only while the medicine has no schedule, since each of those is stopped by itself. */
    stoppedOn: calendarDateSchema.nullish(),
    attachments: attachmentsSchema,
    /** Each strength that was replaced on the day `replacedOn`, oldest first. */
    formerStrengths: z
      .array(z.looseObject({ strength: z.string(), replacedOn: calendarDateSchema }))
      .optional(),
  }),
  hasDependents: true,
  listFields: ['attachments'],
  fieldCombiners: { formerStrengths: uniteFormerStrengths },
  keepHistory: keepStrengthHistory,
  listSearchTexts: (value) => [...TEXT_FIELDS.map((name) => value[name]), ...listFileNames(value)],
  sections: ['medicine'],
  getName: ({ name }) => name,
  describeFields(value, context) {
    const { describeText, describeDate, describeFiles } = createFieldDescribers(value, context);
    return [
      ...TEXT_FIELDS.map((name) => describeText(name)),
      describeDate('stoppedOn'),
      describeFiles(),
    ];
  },
};
