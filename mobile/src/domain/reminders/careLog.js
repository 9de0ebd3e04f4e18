import { getStoredRange } from './logRange';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';
import { listPossibleValues } from '../record/alternatives';
import { getSuccessorIds, replaceFormerIds } from '../record/formerIds';
import { getIntakeTimestamp } from '../record/lastIntake';
import { listTakenIntakes } from '../record/listIntakes';

/** A launch loads the log of these days. */
export const RECENT_DAY_COUNT = 28;
const MAX_EPISODE_GAP_DAYS = 3;
const MAX_EPISODE_DAY_COUNT = 14;

/**
 * A taken dose or a temperature: the entry's value, and these fields.
 *
 * @typedef {object} CareEvent
 * @property {string} id
 * @property {'intake' | 'temperature'} kind
 * @property {number} timestamp
 * @property {string | null} deviceName
 */

export const hasPlannedTime = ({ kind, takenAt }) => kind === 'intake' && !takenAt;

/** For an intake that has no copy of the name, as while that is disputed. */
function getCurrentName(entries, medicineId) {
  const medicine = entries.medicine.get(medicineId);
  const names = medicine ? listPossibleValues(medicine).map(({ name }) => name) : ['?'];
  return [...new Set(names)].join(' / ');
}

const sortEvents = (events) => sortByKey(events, ({ timestamp }) => timestamp);

/** @returns {CareEvent[]} The taken doses that match the `filter` of `listIntakes`, the oldest first. */
export function listTakenDoses(entries, filter) {
  return sortEvents(
    listTakenIntakes(entries, filter).map((intake) => ({
      ...intake,
      kind: 'intake',
      timestamp: getIntakeTimestamp(intake),
      medicineName: intake.medicineName ?? getCurrentName(entries, intake.medicineId),
    })),
  );
}

function listTemperatures(entries, personId) {
  const successorIds = getSuccessorIds(entries);
  return [...entries.temperature.values()]
    .map(({ id, kind, value, versions }) => ({
      ...replaceFormerIds(value, successorIds),
      id,
      kind,
      timestamp: Date.parse(value.measuredAt),
      deviceName: versions[0].deviceName,
    }))
    .filter((temperature) => temperature.personId === personId);
}

/** @returns {CareEvent[]} Those from `firstDate` to `lastDate` in the phone's time zone, the oldest first. */
export function listCareEvents(entries, { personId, firstDate, lastDate }) {
  const startTimestamp = toLocalDate(firstDate).getTime();
  const endTimestamp = toLocalDate(addCalendarDays(lastDate, 1)).getTime();
  const events = [
    ...listTakenDoses(entries, { personId, ...getStoredRange({ firstDate, lastDate }) }),
    ...listTemperatures(entries, personId),
  ];
  return sortEvents(
    events.filter(({ timestamp }) => startTimestamp <= timestamp && timestamp < endTimestamp),
  );
}

/** @returns {{ date: string, events: CareEvent[] }[]} In the order of `events`. */
export function groupEventsByDate(events) {
  const days = [];
  for (const event of events) {
    const date = toCalendarDate(event.timestamp);
    if (days.at(-1)?.date !== date) days.push({ date, events: [] });
    days.at(-1).events.push(event);
  }
  return days;
}

/** A temperature, or a dose that no schedule asked for. */
export const isUnscheduled = ({ occurrence }) => !occurrence;

/**
 * Groups the days that have a temperature or an unscheduled dose into episodes, the newest first.
 *
 * @returns {{ firstDate: string, lastDate: string, events: CareEvent[] }[]}
 */
export function listEpisodes(events) {
  const episodes = [];
  for (const day of groupEventsByDate(events.filter(isUnscheduled)).reverse()) {
    const episode = episodes.at(-1);
    const isContinued =
      episode &&
      episode.firstDate <= addCalendarDays(day.date, MAX_EPISODE_GAP_DAYS) &&
      episode.lastDate < addCalendarDays(day.date, MAX_EPISODE_DAY_COUNT);
    if (isContinued) {
      episode.firstDate = day.date;
      episode.events.unshift(...day.events);
    } else {
      episodes.push({ firstDate: day.date, lastDate: day.date, events: day.events });
    }
  }
  return episodes;
}

/** The log opens on the episode that is still going on, and at least on yesterday and today. */
export function getCurrentFirstDate([latestEpisode], today) {
  const yesterday = addCalendarDays(today, -1);
  const isOngoing =
    latestEpisode && today <= addCalendarDays(latestEpisode.lastDate, MAX_EPISODE_GAP_DAYS);
  return isOngoing && latestEpisode.firstDate < yesterday ? latestEpisode.firstDate : yesterday;
}
