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

// One dose mark lists some days' intakes about twenty times, and a loaded month can have hundreds.
const groupByDate = memoize(new WeakMap(), (intakesById) => {
  const intakesByDate = new Map();
  for (const intake of intakesById.values()) {
    const date = getIntakeDate(intake.value);
    if (!intakesByDate.has(date)) intakesByDate.set(date, []);
    intakesByDate.get(date).push(intake);
  }
  return intakesByDate;
});

/** @returns {Intake[]} Those of the loaded months, in no order, with the ids of merged entries replaced. */
export function listIntakes(entries, { firstDate, lastDate, medicineId, personId }) {
  const successorIds = getSuccessorIds(entries);
  const isMatch = (id, expectedId) => !expectedId || (successorIds.get(id) ?? id) === expectedId;
  const isInRange = (date) => (!firstDate || date >= firstDate) && (!lastDate || date <= lastDate);
  return [...groupByDate(entries.intake)]
    .flatMap(([date, intakes]) => (isInRange(date) ? intakes : []))
    .filter(
      ({ value }) => isMatch(value.medicineId, medicineId) && isMatch(value.personId, personId),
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
