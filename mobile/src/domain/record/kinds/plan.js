import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  optionalDateSchema,
} from '../fieldSchemas';
import { createFieldDescribers, listFileNames } from '../fieldTexts';

/**
 * A plan's items are the schedules that refer to it.
 *
 * @type {import('./common').Kind}
 */
export const planKind = {
  ...PERSONAL_ENTRY,
  schema: z
    .object({
      personId: entryIdSchema,
      validFrom: calendarDateSchema,
      validTo: optionalDateSchema,
      attachments: attachmentsSchema,
    })
    .refine(({ validFrom, validTo }) => !validTo || validTo >= validFrom, {
      path: ['validTo'],
      message: 'record.validation.validToTooEarly',
    }),
  hasDependents: true,
  listFields: ['attachments'],
  listSearchTexts: listFileNames,
  sections: ['plan'],
  getDate: ({ validFrom }) => validFrom,
  describeFields(value, context) {
    const { describeDate, describeFiles } = createFieldDescribers(value, context);
    return [describeDate('validFrom'), describeDate('validTo'), describeFiles()];
  },
};
