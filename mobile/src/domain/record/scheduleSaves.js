// What the user's actions on schedules write. A save is one input of `record.saveEntries`.
import isEqual from 'fast-deep-equal';

import { addCompatibleIds, findContradictions } from './contradictions';
import { endDosageBefore } from './dosageEnds';
import { toDosage, toDosageFields } from './dosageForm';
import { getDosageStatus } from './dosages';
import { findEqualMedicine } from './medicineNames';
import { buildChangeSave } from './saves';
import { listMedicineSchedules, listPlanSchedules } from './schedules';
import { WEEKDAYS } from '../../utils/calendar';

/**
 * One answer to the editor's question.
 *
 * @typedef {{ name: 'exception' | 'replace' | 'both' | 'continue' | 'pause', saves: object[] }} SaveOption
 */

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
  const otherSchedules = listMedicineSchedules(entries, value.medicineId).filter(
    ({ id }) => id !== entryId,
  );
  return findContradictions([...otherSchedules, { id: entryId, value }], today)
    .filter((contradiction) => contradiction.schedules.some(({ id }) => id === entryId))
    .map((contradiction) => contradiction.schedules.find(({ id }) => id !== entryId));
}

function buildEndSave(schedule, successorSave, today) {
  const dosage = endDosageBefore(schedule.value.dosage, successorSave.value.dosage, today);
  return buildChangeSave(schedule, { dosage });
}

/**
 * Returns `dosage` without the weekdays of `exception`, or null unless the two then divide the week
 * from `today` to their common end.
 */
function omitWeekdays(dosage, exception, today) {
  const [period, exceptionPeriod] = [dosage, exception].map(({ periods }) => periods[0]);
  const isDivisible =
    [dosage, exception].every(({ periods }) => periods.length === 1) &&
    period.recurrence.type === 'daily' &&
    exceptionPeriod.recurrence.type === 'weekdays' &&
    period.lastDoseIndex === undefined &&
    exceptionPeriod.startDate <= today &&
    exceptionPeriod.endDate === period.endDate;
  if (!isDivisible) return null;
  const weekdays = WEEKDAYS.filter((day) => !exceptionPeriod.recurrence.weekdays.includes(day));
  const { startDate, endDate, doses } = period;
  const recurrence = { type: 'weekdays', weekdays };
  return weekdays.length > 0
    ? { ...dosage, periods: [{ startDate, endDate, recurrence, doses }] }
    : null;
}

/** A dosage for some weekdays can replace a daily one on those days only, as at weekends. */
function listExceptionOptions(save, otherSchedules, today) {
  const [schedule] = otherSchedules;
  const dosage =
    otherSchedules.length === 1 && omitWeekdays(schedule.value.dosage, save.value.dosage, today);
  return dosage
    ? [{ name: 'exception', saves: [save, buildChangeSave(schedule, { dosage })] }]
    : [];
}

/** A dosage that replaces an item of a plan joins that plan, unless it has one of its own. */
function listOverlapOptions(save, otherSchedules, today) {
  const otherIds = otherSchedules.map(({ id }) => id);
  const { planId, planIndex } =
    [save, ...otherSchedules].find(({ value }) => value.planId)?.value ?? save.value;
  const replacingSave = { ...save, value: { ...save.value, planId, planIndex } };
  return [
    {
      name: 'replace',
      saves: [replacingSave, ...otherSchedules.map((other) => buildEndSave(other, save, today))],
    },
    ...listExceptionOptions(replacingSave, otherSchedules, today),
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
      ...(!isUnchanged && { dosage }),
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
