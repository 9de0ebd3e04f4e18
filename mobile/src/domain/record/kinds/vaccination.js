import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  optionalDateSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import { createFieldDescribers, listFileNames } from '../fieldTexts';

/** @type {import('./common').Kind} */
export const vaccinationKind = {
  ...PERSONAL_ENTRY,
  schema: z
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
  hasDependents: true,
  listFields: ['attachments'],
  listSearchTexts: (value) => [value.vaccine, value.dose, ...listFileNames(value)],
  sections: ['vaccination'],
  getName: ({ vaccine }) => vaccine,
  getDate: ({ date }) => date,
  describeFields(value, context) {
    const { describeText, describeDate, describeFiles } = createFieldDescribers(value, context);
    return [
      describeText('vaccine'),
      describeText('dose'),
      describeDate('date'),
      describeDate('nextDue'),
      describeFiles(),
    ];
  },
};
