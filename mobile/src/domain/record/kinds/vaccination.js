import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { uniteLists } from './person';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  optionalDateSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import { createFieldDescribers, listFileNames } from '../fieldTexts';
import { listVaccineSynonyms } from '../vaccineNames';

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
      /** The names that the user declared to be one vaccine. */
      mergedVaccines: z.array(requiredTextSchema).optional(),
    })
    .refine(({ date, nextDue }) => !nextDue || nextDue > date, {
      path: ['nextDue'],
      message: 'record.validation.nextDueTooEarly',
    }),
  hasDependents: true,
  listFields: ['attachments'],
  fieldCombiners: { mergedVaccines: uniteLists },
  listSearchTexts: (value) => [
    value.vaccine,
    ...listVaccineSynonyms(value.vaccine),
    value.dose,
    ...listFileNames(value),
  ],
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
