import { addCalendarDays } from '../../utils/calendar';
import { sortByKey } from '../../utils/sortByKey';
import { normalizeText } from '../normalizeText';

const DUE_SOON_DAY_COUNT = 30;

const getRecencyKey = ({ value }) => `${value.date}/${value.nextDue ?? ''}`;

/** Returns `{ latest, doseCount }` for each vaccine among one person's `vaccinations`. */
export function listVaccineSeries(vaccinations) {
  const seriesByVaccine = new Map();
  for (const vaccination of vaccinations) {
    const vaccine = normalizeText(vaccination.value.vaccine);
    const { latest = vaccination, doseCount = 0 } = seriesByVaccine.get(vaccine) ?? {};
    seriesByVaccine.set(vaccine, {
      latest: getRecencyKey(vaccination) > getRecencyKey(latest) ? vaccination : latest,
      doseCount: doseCount + 1,
    });
  }
  return [...seriesByVaccine.values()];
}

export const isUrgent = (dueDate) => dueDate.status !== 'dueLater';

function getDueStatus(nextDue, today, lastDueSoonDate) {
  if (nextDue < today) return 'overdue';
  if (nextDue === today) return 'dueToday';
  return nextDue <= lastDueSoonDate ? 'dueSoon' : 'dueLater';
}

/**
 * Returns one person's open due dates as `{ entryId, nextDue, status }`, the earliest first.
 * A later dose of the same vaccine fulfils the due date of an earlier one.
 */
export function listDueDates(vaccinations, today) {
  const lastDueSoonDate = addCalendarDays(today, DUE_SOON_DAY_COUNT);
  const dueDates = listVaccineSeries(vaccinations)
    .map(({ latest }) => latest)
    .filter(({ value }) => value.nextDue)
    .map(({ id, value: { nextDue } }) => ({
      entryId: id,
      nextDue,
      status: getDueStatus(nextDue, today, lastDueSoonDate),
    }));
  return sortByKey(dueDates, ({ nextDue }) => nextDue);
}
