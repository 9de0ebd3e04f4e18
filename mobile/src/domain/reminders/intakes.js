import { toCalendarDate } from '../../utils/dates';
import { getSuccessorIds, replaceFormerIds } from '../record/formerIds';

/**
 * @typedef {import('zod').infer<typeof import('../record/scheduleSchemas').intakeSchema> &
 *   { id: string, deviceName: string | null }} Intake
 */

/** @returns {Intake[]} Those of the loaded months, in no order, with the ids of merged entries replaced. */
export function listIntakes(entries, { firstDate, lastDate, medicineId, personId }) {
  const successorIds = getSuccessorIds(entries);
  const isMatch = (id, expectedId) => !expectedId || (successorIds.get(id) ?? id) === expectedId;
  return [...entries.intake.values()]
    .filter(
      ({ value }) =>
        value.date >= firstDate &&
        (!lastDate || value.date <= lastDate) &&
        isMatch(value.medicineId, medicineId) &&
        isMatch(value.personId, personId),
    )
    .map(({ id, value, versions }) => ({
      ...replaceFormerIds(value, successorIds),
      id,
      deviceName: versions[0].deviceName,
    }));
}

/** Returns the value of an intake that answers no scheduled dose. `takenAt` is a Date or ISO text. */
export function buildIntake(entries, { medicineId, amount, takenAt }) {
  const { personId, name, strength } = entries.medicine.get(medicineId).value;
  return {
    personId,
    medicineId,
    medicineName: name,
    strength,
    date: toCalendarDate(new Date(takenAt)),
    status: 'taken',
    amount,
    takenAt: new Date(takenAt).toISOString(),
    markedAt: new Date().toISOString(),
    snoozedUntil: null,
    occurrence: null,
  };
}
