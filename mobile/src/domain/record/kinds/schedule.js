import { PERSONAL_ENTRY } from './common';
import { describeDates, describeWholeDosage } from '../describeDosage';
import { stopDosage } from '../dosageEnds';
import { combineStops, keepDosageHistory, uniteHistories } from '../dosageHistory';
import { listRemainingPeriods } from '../dosages';
import { formatMedicineName } from '../fieldTexts';
import { scheduleSchema } from '../scheduleSchemas';

const listReferencedIds = ({ personId, medicineId, planId }) =>
  [personId, medicineId, planId].filter(Boolean);

/** The item of a deleted plan is stopped, so that its earlier days and its medicine's end stay. */
function applyDeletions(value, deletedIds, today) {
  const { personId, medicineId, planId, dosage } = value;
  if (deletedIds.has(personId) || deletedIds.has(medicineId)) return null;
  if (!deletedIds.has(planId)) return value;
  const isOver = listRemainingPeriods(dosage, today).length === 0;
  return { ...value, planId: null, dosage: isOver ? dosage : stopDosage(dosage, today) };
}

function describeFields({ medicineId, planId, dosage, isNotifying }, context) {
  const { t, entries } = context;
  const medicine = entries.medicine.get(medicineId)?.value;
  const plan = entries.plan.get(planId)?.value;
  return [
    {
      name: 'medicineId',
      label: t('record.sections.medicine.one'),
      text: medicine && formatMedicineName(medicine),
    },
    {
      name: 'dosage',
      label: t('medicines.fields.dosage'),
      text: describeWholeDosage(dosage, context),
    },
    {
      name: 'isNotifying',
      label: t('medicines.fields.isNotifying'),
      text: t(isNotifying ? 'reminders.on' : 'reminders.off'),
    },
    {
      name: 'planId',
      label: t('record.sections.plan.one'),
      text: plan && describeDates({ startDate: plan.validFrom, endDate: plan.validTo }, context),
    },
  ];
}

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
    dosage: combineStops,
    history: uniteHistories,
    planIndex: (indexes) => Math.min(...indexes),
  },
  keepHistory: keepDosageHistory,
  listReferencedIds,
  applyDeletions,
  describeFields,
};
