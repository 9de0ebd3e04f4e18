import { getSuccessorIds, replaceFormerIds } from './formerIds';
import { toCalendarDate } from '../../utils/dates';
import { memoize } from '../../utils/memoize';

/**
 * Its `date` is that of its occurrence, or without one the local day of `takenAt`.
 *
 * @typedef {import('zod').infer<typeof import('./scheduleSchemas').intakeSchema> &
 *   { id: string, deviceName: string | null }} Intake
 */

const getTakenDate = memoize(new WeakMap(), ({ takenAt }) => toCalendarDate(new Date(takenAt)));

const getIntakeDate = (value) =>
  value.occurrence || !value.takenAt ? value.date : getTakenDate(value);

/** @returns {Intake[]} Those of the loaded months, in no order, with the ids of merged entries replaced. */
export function listIntakes(entries, { firstDate, lastDate, medicineId, personId }) {
  const successorIds = getSuccessorIds(entries);
  const isMatch = (id, expectedId) => !expectedId || (successorIds.get(id) ?? id) === expectedId;
  const isInRange = (date) => (!firstDate || date >= firstDate) && (!lastDate || date <= lastDate);
  return [...entries.intake.values()]
    .filter(
      ({ value }) =>
        isInRange(getIntakeDate(value)) &&
        isMatch(value.medicineId, medicineId) &&
        isMatch(value.personId, personId),
    )
    .map(({ id, value, versions }) => ({
      ...replaceFormerIds(value, successorIds),
      id,
      date: getIntakeDate(value),
      deviceName: versions[0].deviceName,
    }));
}

export const listTakenIntakes = (entries, filter) =>
  listIntakes(entries, filter).filter(({ status }) => status === 'taken');
