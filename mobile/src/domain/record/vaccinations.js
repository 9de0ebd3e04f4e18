import { listPossibleLists } from './alternatives';
import { getVaccineKey, listDistinctVaccines } from './vaccineNames';
import { addCalendarDays } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';

const DUE_SOON_DAY_COUNT = 30;

/**
 * The doses of one vaccine, the newest first. `names` has one spelling of each name that belongs
 * to it, and `keys` their sorted keys. Entries of one date are one dose that was entered twice, so
 * `dates` counts the doses given.
 *
 * @typedef {import('./versions').Entry} Entry
 * @typedef {{ keys: string[], names: string[], doses: Entry[], dates: string[], latest: Entry }} Series
 */

// Entries of one date sort by nextDue, then by whether they have a `dose`.
const getRecencyKey = ({ id, value }) =>
  `${value.date}/${value.nextDue ?? '0'}/${value.dose ? 1 : 0}/${id}`;

/** A dose that is renamed after a merge leaves the merged series. */
function listLinkedNames({ vaccine, mergedVaccines = [] }) {
  const isMerged = mergedVaccines.map(getVaccineKey).includes(getVaccineKey(vaccine));
  return isMerged ? [vaccine, ...mergedVaccines] : [vaccine];
}

/** Returns, for the key of each merged name, the sorted keys of all names that it is merged with. */
function indexMergedKeys(vaccinations) {
  const mergedKeysByKey = new Map();
  for (const { value } of vaccinations.filter((dose) => dose.value.mergedVaccines)) {
    const linkedKeys = listLinkedNames(value)
      .map(getVaccineKey)
      .flatMap((key) => mergedKeysByKey.get(key) ?? key);
    const keys = [...new Set(linkedKeys)].sort();
    keys.forEach((key) => mergedKeysByKey.set(key, keys));
  }
  return mergedKeysByKey;
}

/** @returns {Series[]} The series among one person's `vaccinations`, the most recent first. */
export function listVaccineSeries(vaccinations) {
  const mergedKeysByKey = indexMergedKeys(vaccinations);
  const seriesById = new Map();
  for (const dose of sortByKey(vaccinations, getRecencyKey).reverse()) {
    const key = getVaccineKey(dose.value.vaccine);
    const keys = mergedKeysByKey.get(key) ?? [key];
    if (!seriesById.has(keys[0])) seriesById.set(keys[0], { keys, doses: [], latest: dose });
    seriesById.get(keys[0]).doses.push(dose);
  }
  return [...seriesById.values()].map((series) => ({
    ...series,
    dates: [...new Set(series.doses.map(({ value }) => value.date))],
    names: listDistinctVaccines(series.doses.flatMap(({ value }) => listLinkedNames(value))),
  }));
}

/** Returns the series that a dose named `vaccine` belongs to, if `seriesList` has one. */
export function findSeries(seriesList, vaccine) {
  const key = getVaccineKey(vaccine);
  return seriesList.find(({ keys }) => keys.includes(key));
}

/**
 * Returns `{ id, alternatives }` for each series, the most recent first. `alternatives` has the
 * series for each result of `listPossibleLists`, or undefined where a disputed name leaves it out.
 */
export function listSeriesAlternatives(vaccinations) {
  const seriesLists = listPossibleLists(vaccinations).map(listVaccineSeries);
  const sortedSeries = sortByKey(seriesLists.flat(), ({ latest }) => getRecencyKey(latest));
  const ids = new Set(sortedSeries.reverse().map(({ keys }) => keys[0]));
  return [...ids].map((id) => ({
    id,
    alternatives: seriesLists.map((list) => list.find(({ keys }) => keys[0] === id)),
  }));
}

/** Moves the results of `listSeriesAlternatives` that have a due date first, the earliest first. */
export function sortByUrgency(rows) {
  const getNextDue = ({ alternatives }) =>
    alternatives
      .map((series) => series?.latest.value.nextDue)
      .filter(Boolean)
      .sort()[0];
  return [
    ...sortByKey(rows.filter(getNextDue), getNextDue),
    ...rows.filter((row) => !getNextDue(row)),
  ];
}

export const isUrgent = (dueDate) => dueDate.status !== 'dueLater';

export function getDueStatus(nextDue, today) {
  if (nextDue < today) return 'overdue';
  if (nextDue === today) return 'dueToday';
  return nextDue <= addCalendarDays(today, DUE_SOON_DAY_COUNT) ? 'dueSoon' : 'dueLater';
}

/**
 * Returns one person's open due dates as `{ entryId, nextDue, status }`, the earliest first.
 * A later dose of the same vaccine fulfils the due date of an earlier one.
 */
export function listDueDates(vaccinations, today) {
  const dueDates = listVaccineSeries(vaccinations)
    .map(({ latest }) => latest)
    .filter(({ value }) => value.nextDue)
    .map(({ id, value: { nextDue } }) => ({
      entryId: id,
      nextDue,
      status: getDueStatus(nextDue, today),
    }));
  return sortByKey(dueDates, ({ nextDue }) => nextDue);
}
