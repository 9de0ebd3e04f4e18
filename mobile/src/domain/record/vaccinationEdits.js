import { listActiveAppointments } from './appointments';
import { buildSave, buildUpdate, combineEdits } from './edits';
import { getRedirectedIds } from './formerIds';
import { KINDS } from './kinds';
import { findSeries, listVaccineSeries } from './vaccinations';
import { getVaccineKey, listDistinctVaccines } from './vaccineNames';
import { toCalendarDate, toLocalDate } from '../../utils/dates';

const listPersonSeries = (entries, personId) =>
  listVaccineSeries(
    [...entries.vaccination.values()].filter(({ value }) => value.personId === personId),
  );

function buildMergedVaccinesUpdate(entries, { doses, mergedVaccines }, author) {
  return combineEdits(
    doses.map((dose) =>
      buildUpdate(entries, { ...dose, value: { ...dose.value, mergedVaccines } }, author),
    ),
  );
}

/** Returns the edit that makes one series of the person's series of the given `vaccines`. */
export function buildSeriesMerge(entries, { personId, vaccines }, author) {
  const seriesList = listPersonSeries(entries, personId).filter((series) =>
    vaccines.some((vaccine) => findSeries([series], vaccine)),
  );
  const doses = seriesList.flatMap((series) => series.doses);
  const mergedVaccines = listDistinctVaccines(seriesList.flatMap(({ names }) => names).sort());
  return buildMergedVaccinesUpdate(entries, { doses, mergedVaccines }, author);
}

/** Returns the edit that makes the doses named `vaccine` a series of their own again. */
export function buildSeriesSeparation(entries, { personId, vaccine }, author) {
  const series = findSeries(listPersonSeries(entries, personId), vaccine);
  const { doses = [], names = [] } = series ?? {};
  const mergedVaccines = names.filter((name) => getVaccineKey(name) !== getVaccineKey(vaccine));
  return buildMergedVaccinesUpdate(entries, { doses, mergedVaccines }, author);
}

/**
 * Returns the edit that adds `newDoses`, each `{ entryId, vaccine }`, on `date`. It omits a vaccine
 * whose series has a dose on that date, so that it is safe to repeat.
 */
export function buildDoseAdditions(entries, { personId: formerId, date, newDoses }, author) {
  const personId = getRedirectedIds(entries).get(formerId) ?? formerId;
  const seriesList = listPersonSeries(entries, personId);
  const isMissing = ({ vaccine }) => !findSeries(seriesList, vaccine)?.dates.includes(date);
  const edits = newDoses.filter(isMissing).map(({ entryId, vaccine }) => {
    const value = KINDS.vaccination.schema.parse({ personId, vaccine, date });
    return buildSave(entries, { kind: 'vaccination', entryId, value, openedVersions: [] }, author);
  });
  return combineEdits(edits);
}

/**
 * Returns the reminders of the upcoming appointments that the doses of `vaccines` on `date` may
 * have made unnecessary. A dose from before the appointment was entered counts only if it follows
 * the dose that the appointment refers to.
 */
export function listAnticipatedAppointments(entries, { personId, date, vaccines }, now) {
  const seriesList = listPersonSeries(entries, personId);
  const advancedSeries = vaccines
    .map((vaccine) => findSeries(seriesList, vaccine))
    .filter((series) => series?.latest.value.date === date);

  function isAnticipated({ value, versions }) {
    const isReferencedDose = (dose) => dose.id === value.refId && dose.value.date < date;
    if (advancedSeries.some(({ doses }) => doses.some(isReferencedDose))) return true;
    const creationDate = toCalendarDate(new Date(versions[0].createdAt));
    return date >= creationDate && Boolean(findSeries(advancedSeries, value.vaccine));
  }

  return listActiveAppointments(entries)
    .filter(
      (appointment) => appointment.type === 'vaccination' && appointment.personId === personId,
    )
    .filter((appointment) => toLocalDate(appointment.date, appointment.time) > now)
    .map(({ reminderId }) => entries.reminder.get(reminderId))
    .filter(isAnticipated);
}
