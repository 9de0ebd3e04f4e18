// What the user's actions on schedules write. A save is one input of `record.saveEntries`.
import isEqual from 'fast-deep-equal';

import { listContradictions } from './contradictions';
import { endDosageBefore } from './dosageEnds';
import { toDosage, toDosageFields } from './dosageForm';
import { getDosageStatus } from './dosages';
import { listMedicineSchedules, listPlanSchedules } from './schedules';
import { normalizeText } from '../normalizeText';

/**
 * One answer to the editor's question.
 *
 * @typedef {{ name: 'replace' | 'both' | 'continue' | 'pause', saves: object[] }} SaveOption
 */

export const buildChangeSave = ({ kind, id, value, versions }, changes) => ({
  kind,
  entryId: id,
  value: { ...value, ...changes },
  openedVersions: versions,
});

const toComparisonKey = (text) => normalizeText(text ?? '').replace(/\s/g, '');

/** Another strength is another medicine. A form that only one of the two states is no difference. */
export function findEqualMedicine(entries, { personId, name, strength, form }) {
  const isSame = (left, right) => toComparisonKey(left) === toComparisonKey(right);
  return [...entries.medicine.values()].find(
    ({ value }) =>
      value.personId === personId &&
      isSame(value.name, name) &&
      isSame(value.strength, strength) &&
      (!value.form || !form || isSame(value.form, form)),
  );
}

function resolveMedicine(entries, values, newMedicineId) {
  const medicineId = values.medicineId ?? findEqualMedicine(entries, values)?.id;
  if (medicineId) return { medicineId, saves: [] };
  const { personId, name, strength, form } = values;
  const value = { personId, name, strength, form };
  return {
    medicineId: newMedicineId,
    saves: [{ kind: 'medicine', entryId: newMedicineId, value }],
  };
}

function getPlanFields(entries, planId, openedValue) {
  if (!entries.plan.has(planId)) return { planId: null };
  if (openedValue?.planId === planId) return { planId };
  const indexes = listPlanSchedules(entries, planId).map(({ value }) => value.planIndex);
  return { planId, planIndex: Math.max(-1, ...indexes) + 1 };
}

function listContradictingSchedules(entries, { entryId, value }, today) {
  const schedules = [...listMedicineSchedules(entries, value.medicineId), { id: entryId, value }];
  const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
  return listContradictions({ ...entries, schedule: schedulesById }, today)
    .filter((contradiction) => contradiction.schedules.some(({ id }) => id === entryId))
    .map((contradiction) => contradiction.schedules.find(({ id }) => id !== entryId));
}

function buildEndSave(schedule, successorSave, today) {
  const dosage = endDosageBefore(schedule.value.dosage, successorSave.value.dosage, today);
  return buildChangeSave(schedule, { dosage });
}

/** A dosage that replaces an item of a plan joins that plan, unless it has one of its own. */
function listOverlapOptions(save, otherSchedules, today) {
  const addCompatibleIds = ({ compatibleIds }, ids) => ({
    compatibleIds: [...new Set([...compatibleIds, ...ids])].sort(),
  });
  const otherIds = otherSchedules.map(({ id }) => id);
  const { planId, planIndex } =
    [save, ...otherSchedules].find(({ value }) => value.planId)?.value ?? save.value;
  const replacingSave = { ...save, value: { ...save.value, planId, planIndex } };
  return [
    {
      name: 'replace',
      saves: [replacingSave, ...otherSchedules.map((other) => buildEndSave(other, save, today))],
    },
    {
      name: 'both',
      saves: [
        { ...save, value: { ...save.value, ...addCompatibleIds(save.value, otherIds) } },
        ...otherSchedules.map((other) =>
          buildChangeSave(other, addCompatibleIds(other.value, [save.entryId])),
        ),
      ],
    },
  ];
}

/** A running dosage that is changed from a later day either goes on until then, or pauses. */
function listPostponementOptions(save, { openedEntry, newScheduleId, today }) {
  const value = { ...save.value, history: [] };
  return [
    {
      name: 'continue',
      saves: [
        buildEndSave(openedEntry, save, today),
        { kind: 'schedule', entryId: newScheduleId, value },
      ],
    },
    { name: 'pause', saves: [save] },
  ];
}

/**
 * Returns the `saves` for the editor's `values`, or a `question` for the user: its `topic`, the
 * `schedules` that it is about, and the `options`.
 *
 * @returns {{ saves: object[] } | { question: { topic: string, schedules: object[], options: SaveOption[] } }}
 */
export function prepareScheduleSave(entries, values, context) {
  const { openedEntry, newScheduleId, newMedicineId, today } = context;
  const openedValue = openedEntry?.value;
  const medicine = resolveMedicine(entries, values, newMedicineId);
  const dosage = toDosage(values);
  const isUnchanged =
    openedValue?.dosage.stoppedOn === null &&
    isEqual(dosage, toDosage(toDosageFields(openedValue.dosage)));
  const save = {
    kind: 'schedule',
    entryId: openedEntry?.id ?? newScheduleId,
    openedVersions: openedEntry?.versions,
    value: {
      ...openedValue,
      ...getPlanFields(entries, values.planId, openedValue),
      personId: values.personId,
      medicineId: medicine.medicineId,
      isNotifying: values.isNotifying,
      ...(!isUnchanged && { dosage, compatibleIds: [] }),
    },
  };

  const isRunning = openedValue && getDosageStatus(openedValue.dosage, today) === 'current';
  if (isRunning && getDosageStatus(dosage, today) === 'upcoming') {
    const options = listPostponementOptions(save, context);
    return { question: { topic: 'postponement', schedules: [openedEntry], options } };
  }
  const schedules = listContradictingSchedules(entries, save, today);
  if (schedules.length === 0) return { saves: [...medicine.saves, save] };
  const options = listOverlapOptions(save, schedules, today);
  return { question: { topic: 'overlap', schedules, options } };
}
