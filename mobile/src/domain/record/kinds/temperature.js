import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { calendarDateSchema, entryIdSchema } from '../fieldSchemas';

/**
 * One measurement. A correction replaces the entry, so two phones never dispute it.
 *
 * @type {import('./common').Kind}
 */
export const temperatureKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: entryIdSchema,
    date: calendarDateSchema,
    measuredAt: z.iso.datetime(),
    celsius: z.number(),
  }),
  partition: 'log',
  listReferencedIds: () => [],
  getDate: ({ date }) => date,
  describeFields: () => [],
};
