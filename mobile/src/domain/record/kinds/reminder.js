import { PERSONAL_ENTRY } from './common';
import { createReminderLabels } from '../createReminderLabels';
import { reminderSchema } from '../reminderSchemas';

/**
 * The reminder of an appointment. That of a medicine is its schedule.
 *
 * @type {import('./common').Kind}
 */
export const reminderKind = {
  ...PERSONAL_ENTRY,
  schema: reminderSchema,
  isLoadedFirst: true,
  fieldGroups: {
    appointment: ['date', 'time'],
  },
  listReferencedIds: ({ personId, refId }) => (refId ? [personId, refId] : [personId]),
  applyDeletions: (value, deletedIds) =>
    [value.personId, value.refId].some((id) => deletedIds.has(id)) ? null : value,
  describeFields: (value, context) => createReminderLabels(context).listFields(value),
};
