import { PERSONAL_ENTRY } from './common';
import { getLatestDate } from '../../../utils/calendar';
import { createReminderLabels } from '../createReminderLabels';
import { reminderSchema } from '../reminderSchemas';

/** @type {import('./common').Kind} */
export const reminderKind = {
  ...PERSONAL_ENTRY,
  schema: reminderSchema,
  isLoadedFirst: true,
  fieldGroups: {
    dosage: ['personId', 'refId', 'dose', 'times', 'weekdays', 'startDate', 'endDate'],
    appointment: ['date', 'time'],
  },
  fieldCombiners: { activeSince: getLatestDate },
  listReferencedIds: ({ personId, refId }) => (refId ? [personId, refId] : [personId]),
  applyDeletions: (value, deletedIds) =>
    [value.personId, value.refId, value.planItemId].some((id) => deletedIds.has(id)) ? null : value,
  describeFields: (value, context) => createReminderLabels(context).listFields(value),
};
