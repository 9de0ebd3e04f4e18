import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { calendarDateSchema, entryIdSchema } from '../fieldSchemas';

/**
 * One measurement. Of two phones' corrections, the later time and the higher value count.
 *
 * @type {import('./common').Kind}
 */
export const temperatureKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: entryIdSchema,
    /** The local day of `measuredAt` before any correction. */
    date: calendarDateSchema,
    measuredAt: z.iso.datetime(),
    celsius: z.number(),
  }),
  partition: 'log',
  fieldCombiners: {
    measuredAt: (instants) => [...instants].sort().pop(),
    celsius: (values) => Math.max(...values),
  },
  listReferencedIds: () => [],
  getDate: ({ date }) => date,
  describeFields: () => [],
};
