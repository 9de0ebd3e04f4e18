import { PERSONAL_ENTRY } from './common';
import { uniteLists } from './person';
import { keepDosageHistory, uniteHistories } from '../dosageHistory';
import { scheduleSchema } from '../scheduleSchemas';

const listReferencedIds = ({ personId, medicineId, planId }) =>
  [personId, medicineId, planId].filter(Boolean);

/**
 * How a person takes a medicine. A plan lists it as an item, and Reminders as a reminder.
 *
 * @type {import('./common').Kind}
 */
export const scheduleKind = {
  ...PERSONAL_ENTRY,
  schema: scheduleSchema,
  isLoadedFirst: true,
  fieldGroups: { dosage: ['personId', 'medicineId', 'dosage'] },
  fieldCombiners: {
    history: uniteHistories,
    compatibleIds: uniteLists,
    planIndex: (indexes) => Math.min(...indexes),
  },
  keepHistory: keepDosageHistory,
  listReferencedIds,
  applyDeletions: (value, deletedIds) =>
    listReferencedIds(value).some((id) => deletedIds.has(id)) ? null : value,
  describeFields: () => [],
};
