import { PERSONAL_ENTRY } from './common';
import { intakeSchema } from '../scheduleSchemas';

/**
 * One dose that was taken, skipped or snoozed. It brings no deleted entry back.
 *
 * @type {import('./common').Kind}
 */
export const intakeKind = {
  ...PERSONAL_ENTRY,
  schema: intakeSchema,
  partition: 'log',
  listReferencedIds: () => [],
  getDate: ({ date }) => date,
  describeFields: () => [],
};
