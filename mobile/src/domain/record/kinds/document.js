import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import { createFieldDescribers, listFileNames } from '../fieldTexts';

const SECTIONS = ['doctorLetter', 'xray'];

/** @type {import('./common').Kind} */
export const documentKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: entryIdSchema,
    kind: z.enum(SECTIONS),
    title: requiredTextSchema,
    date: calendarDateSchema,
    attachments: attachmentsSchema.refine(
      (list) => list.length > 0,
      'record.validation.noAttachments',
    ),
  }),
  listFields: ['attachments'],
  listSearchTexts: (value) => [value.title, ...listFileNames(value)],
  sections: SECTIONS,
  getSection: ({ kind }) => kind,
  getName: ({ title }) => title,
  getDate: ({ date }) => date,
  describeFields(value, context) {
    const { describeText, describeDate, describeFiles } = createFieldDescribers(value, context);
    return [describeText('title'), describeDate('date'), describeFiles()];
  },
};
