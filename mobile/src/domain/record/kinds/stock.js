import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { entryIdSchema, textSchema } from '../fieldSchemas';

/**
 * A count of a medicine's stock, or a pack that was added to it. It is never edited, so the packs
 * of two phones both count, and it brings no deleted medicine back.
 *
 * @type {import('./common').Kind}
 */
export const stockKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: entryIdSchema,
    medicineId: entryIdSchema,
    type: z.enum(['count', 'pack']),
    quantity: z.number().nonnegative(),
    unit: textSchema,
    recordedAt: z.iso.datetime(),
  }),
  listReferencedIds: () => [],
  applyDeletions: (value, deletedIds) =>
    deletedIds.has(value.personId) || deletedIds.has(value.medicineId) ? null : value,
  describeFields: () => [],
};
