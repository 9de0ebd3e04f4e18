import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { entryIdSchema } from '../fieldSchemas';

/**
 * Records that the entry `entryId` was deleted together with `dependentIds`. If another phone's
 * concurrent edit brings the entry back, the merge restores those too and sets `isRestored`, and the
 * app tells the user until the entry is kept or deleted again.
 *
 * @type {import('./common').Kind}
 */
export const deletionKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    entryId: entryIdSchema,
    kind: z.string(),
    partIds: z.array(z.string()),
    dependentIds: z.array(entryIdSchema),
    isRestored: z.boolean(),
    /** The dependents that could not return, because the restoring phone had never received them. */
    missingCount: z.int().default(0),
  }),
  fieldCombiners: { missingCount: (counts) => Math.min(...counts) },
  listReferencedIds: () => [],
  applyDeletions: (value, deletedIds) =>
    value.isRestored && deletedIds.has(value.entryId) ? null : value,
  describeFields: () => [],
};
