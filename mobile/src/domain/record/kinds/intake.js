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
  // Corrections of two phones are never a question. The later time leaves the shorter interval to
  // the next dose. A slash would turn the amounts 1 and 2 into a half.
  fieldCombiners: {
    takenAt: (instants) => [...instants].sort().pop(),
    amount: (amounts) => amounts.filter(Boolean).sort().join(' | '),
  },
  listReferencedIds: () => [],
  getDate: ({ date }) => date,
  describeFields: () => [],
};
