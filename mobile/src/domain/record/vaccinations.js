import { listPossibleLists } from './alternatives';
import { getVaccineKey, listDistinctVaccines } from './vaccineNames';
import { addCalendarDays } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';

const DUE_SOON_DAY_COUNT = 30;

/**
 * The doses of one vaccine, the oldest first. `names` has one spelling of each name that belongs
 * to it, and `keys` their sorted keys.
 *
 * @typedef {import('./versions').Entry} Entry
 * @typedef {{ keys: string[], names: string[], doses: Entry[], latest: Entry }} Series
 */

const getRecencyKey = ({ id, value }) => `${value.date}/${value.nextDue ?? '0'}/${id}`;

/** A dose that is renamed after a merge leaves the merged series. */
function listLinkedNames({ vaccine, mergedVaccines = [] }) {
  const isMerged = mergedVaccines.map(getVaccineKey).includes(getVaccineKey(vaccine));
  return isMerged ? [vaccine, ...mergedVaccines] : [vaccine];
}

/** @returns {Series[]} The series among one person's `vaccinations`, the most recent first. */
export function listVaccineSeries(vaccinations) {
  let seriesList = [];
  for (const dose of sortByKey(vaccinations, getRecencyKey)) {
    const linkedNames = listLinkedNames(dose.value);
    const linkedKeys = linkedNames.map(getVaccineKey);
    const linkedSeries = seriesList.filter(({ keys }) =>
      keys.some((key) => linkedKeys.includes(key)),
    );
    const names = listDistinctVaccines([
      ...linkedNames,
      ...linkedSeries.flatMap((series) => series.names),
    ]);
    const doses = [...linkedSeries.flatMap((series) => series.doses), dose];
    seriesList = [
      { keys: names.map(getVaccineKey).sort(), names, doses, latest: dose },
      ...seriesList.filter((series) => !linkedSeries.includes(series)),
    ];
  }
  return seriesList.map((series) => ({ ...series, doses: sortByKey(series.doses, getRecencyKey) }));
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
