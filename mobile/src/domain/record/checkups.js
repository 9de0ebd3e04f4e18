import { listActiveAppointments } from './appointments';
import { listCheckupPeriods } from './checkupPeriods';
import { getCheckupId } from './kinds/checkup';
import { getEarliestDate } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';

/**
 * One check-up of one child. status=tolerated is after the period and within its tolerance, and
 * status=unrecorded says nothing about whether the check-up took place.
 *
 * @typedef {object} Checkup
 * @property {string} entryId
 * @property {string} personId
 * @property {string} name
 * @property {string} startDate
 * @property {string} endDate
 * @property {string} toleranceEndDate
 * @property {'done' | 'dismissed' | 'upcoming' | 'due' | 'tolerated' | 'unrecorded'} status
 * @property {import('./versions').Entry} [entry]
 * @property {object} [appointment] Its next active appointment, from today on.
 */

const ADULT_RELATIONS = ['self', 'partner'];
const OPEN_STATUSES = ['due', 'tolerated', 'upcoming'];

export const isOpenCheckup = ({ status }) => OPEN_STATUSES.includes(status);

function getAddedDate({ versions }, today) {
  const createdDates = versions.map(({ createdAt }) => toCalendarDate(new Date(createdAt)));
  return getEarliestDate([today, ...createdDates]);
}

function getStatus({ startDate, endDate, toleranceEndDate }, entry, { addedDate, today }) {
  if (entry) return entry.value.isDismissed ? 'dismissed' : 'done';
  if (today < startDate) return 'upcoming';
  if (today <= endDate) return 'due';
  return addedDate <= endDate && today <= toleranceEndDate ? 'tolerated' : 'unrecorded';
}

/** @returns {Checkup[]} U1 to J1, or none for an adult who has no recorded check-up. */
export function listCheckups(entries, person, today) {
  const { id: personId, value } = person;
  const periods = listCheckupPeriods(value.birthDate);
  const ownEntries = [...entries.checkup.values()].filter(
    (entry) => entry.value.personId === personId,
  );
  const isChild =
    !ADULT_RELATIONS.includes(value.relation) && today <= periods.at(-1).toleranceEndDate;
  if (!isChild && ownEntries.length === 0) return [];

  const addedDate = getAddedDate(person, today);
  const appointments = sortByKey(
    listActiveAppointments(entries).filter(
      (appointment) => appointment.personId === personId && appointment.date >= today,
    ),
    ({ date, time }) => `${date}/${time}`,
  );
  return periods.map((period) => {
    const entry = ownEntries.find((ownEntry) => ownEntry.value.name === period.name);
    return {
      ...period,
      entryId: entry?.id ?? getCheckupId(personId, period.name),
      personId,
      status: getStatus(period, entry, { addedDate, today }),
      entry,
      appointment: appointments.find(({ checkupName }) => checkupName === period.name),
    };
  });
}

export const listFamilyCheckups = (entries, today) =>
  [...entries.person.values()].flatMap((person) => listCheckups(entries, person, today));

/** Returns the check-up that is due, or else the first that is still possible or yet to come. */
export const findCurrentCheckup = (checkups) =>
  checkups.find(({ status }) => status === 'due') ?? checkups.find(isOpenCheckup);

/** Returns the sentence that says when `checkup` is, or was done. */
export function describeCheckup(checkup, { t, formatters: { formatPattern, formatShortDate } }) {
  const { status, entry, startDate, endDate, toleranceEndDate } = checkup;
  if (status === 'done') {
    const { date } = entry.value;
    return date ? t('checkups.doneOn', { date: formatShortDate(date) }) : t('checkups.noDate');
  }
  if (status === 'tolerated') {
    return t('checkups.toleratedUntil', { date: formatShortDate(toleranceEndDate) });
  }
  return startDate === endDate
    ? t('checkups.atBirth')
    : t('checkups.between', {
        start: formatPattern(startDate, 'PP'),
        end: formatPattern(endDate, 'PP'),
      });
}
