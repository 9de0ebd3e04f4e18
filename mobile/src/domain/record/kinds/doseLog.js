import { PERSONAL_ENTRY } from './common';
import { doseLogSchema } from '../reminderSchemas';

/**
 * One mark of one dose. It is never edited, and it brings no deleted entry back.
 *
 * @type {import('./common').Kind}
 */
export const doseLogKind = {
  ...PERSONAL_ENTRY,
  schema: doseLogSchema,
  partition: 'log',
  listReferencedIds: () => [],
  getDate: ({ date }) => date,
  describeFields: () => [],
};
