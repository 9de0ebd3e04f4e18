import { RECENT_DAY_COUNT, isUnscheduled, listTakenDoses } from './careLog';
import { getStrictestLimits, listExceededLimits, summarizeDoses } from './doseLimits';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';
import { listPossibleValues } from '../record/alternatives';
import { findDosage } from '../record/dosageHistory';
import { findPeriod, isAsNeeded } from '../record/dosages';
import { listNamesakes } from '../record/medicineNames';
import { sortPeople } from '../record/people';

/**
 * While its dosages are disputed or contradict each other, a medicine has all their `amounts`, and
 * the strictest of their `limits`.
 *
 * @typedef {object} AsNeededMedicine
 * @property {import('../record/versions').Entry} medicine
 * @property {string[]} amounts
 * @property {import('./doseLimits').Limits} limits
 */

/** A dosage that was upgraded without a reminder has no history, and holds on all its days. */
function listRecurrences(entries, date) {
  const today = toCalendarDate(new Date());
  return [...entries.schedule.values()].flatMap(listPossibleValues).flatMap((value) => {
    const dosage = value.history.length > 0 ? findDosage(value, date, today) : value.dosage;
    const period = dosage && findPeriod(dosage, date);
    return period && isAsNeeded(period)
      ? [{ ...period.recurrence, medicineId: value.medicineId }]
      : [];
  });
}

/** @returns {AsNeededMedicine[]} By person, then by name. */
export function listAsNeededMedicines(entries, date) {
  const allRecurrences = listRecurrences(entries, date);
  const medicineIds = new Set(allRecurrences.map(({ medicineId }) => medicineId));
  const medicines = sortByKey(
    [...medicineIds].map((id) => entries.medicine.get(id)).filter(Boolean),
    ({ value }) => value.name.toLowerCase(),
  );
  function describeMedicine(medicine) {
    const recurrences = allRecurrences.filter(({ medicineId }) => medicineId === medicine.id);
    return {
      medicine,
      amounts: [...new Set(recurrences.map(({ amount }) => amount))],
      limits: getStrictestLimits(recurrences),
    };
  }
  return sortPeople([...entries.person.values()]).flatMap((person) =>
    medicines.filter(({ value }) => value.personId === person.id).map(describeMedicine),
  );
}

export const findAsNeededMedicine = (entries, medicineId, date) =>
  listAsNeededMedicines(entries, date).find(({ medicine }) => medicine.id === medicineId);

/** The dates of the log that the checks of a dose on `date` read. */
export const getCheckedRange = (date) => ({
  firstDate: addCalendarDays(date, -RECENT_DAY_COUNT),
  lastDate: addCalendarDays(date, 1),
});

/**
 * Scheduled doses count as well, from whichever phone, and so do those of the person's other
 * medicines with the same name: its suppositories beside its syrup, or another phone's entry of it.
 */
function listCountedDoses(entries, medicineId, dateRange) {
  const doses = listNamesakes(entries, entries.medicine.get(medicineId).value).flatMap(({ id }) =>
    listTakenDoses(entries, { medicineId: id, ...dateRange }),
  );
  return sortByKey(doses, ({ timestamp }) => timestamp);
}

const listNearbyDoses = (entries, medicineId, date) =>
  listCountedDoses(entries, medicineId, getCheckedRange(date));

const listTimestamps = (doses) => doses.map(({ timestamp }) => timestamp);

/** Returns `summarizeDoses`, the `lastDose`, and the `exceededLimits` of a dose at `now`. */
export function getDoseStatus(entries, { medicine, limits }, now) {
  const doses = listNearbyDoses(entries, medicine.id, toCalendarDate(now));
  return {
    ...summarizeDoses(limits, listTimestamps(doses), now),
    lastDose: doses.at(-1) ?? null,
    exceededLimits: listExceededLimits(limits, listTimestamps(doses), now.getTime()),
  };
}

/**
 * Checks a dose at `instant` that replaces the intake `intakeId`, if any. A dose from before the
 * dosage was entered is checked against today's limits.
 */
export function checkDose(entries, { medicineId, intakeId, instant }, today) {
  const date = toCalendarDate(instant);
  const { limits } =
    findAsNeededMedicine(entries, medicineId, date) ??
    findAsNeededMedicine(entries, medicineId, today) ??
    {};
  if (!limits) return [];
  const others = listNearbyDoses(entries, medicineId, date).filter(({ id }) => id !== intakeId);
  return listExceededLimits(limits, listTimestamps(others), instant.getTime());
}

/** Gives each unscheduled dose among `events` the `exceededLimits` of its day and its earlier doses. */
export function addExceededLimits(entries, events) {
  const dosesByMedicineId = new Map();
  function listEarlierDoses({ id, medicineId }) {
    if (!dosesByMedicineId.has(medicineId)) {
      const { firstDate } = getCheckedRange(events[0].date);
      dosesByMedicineId.set(medicineId, listCountedDoses(entries, medicineId, { firstDate }));
    }
    const doses = dosesByMedicineId.get(medicineId);
    return doses.slice(
      0,
      doses.findIndex((dose) => dose.id === id),
    );
  }
  return events.map((event) => {
    const isChecked = event.kind === 'intake' && isUnscheduled(event);
    const asNeeded = isChecked && findAsNeededMedicine(entries, event.medicineId, event.date);
    const exceededLimits = asNeeded
      ? listExceededLimits(
          asNeeded.limits,
          listTimestamps(listEarlierDoses(event)),
          event.timestamp,
        )
      : [];
    return { ...event, exceededLimits };
  });
}
