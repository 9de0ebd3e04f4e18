import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { isVisitActive, isVisitScheduled } from './visits';
import { toCalendarDate } from '../../utils/dates';

/**
 * Returns a week of `{ date, slots }` in the phone's time zone, with every slot after `now`. Far
 * from the partner's time zone, its seven days can span eight dates.
 */
export function groupSlotsByDate(slots, now) {
  const futureSlots = slots.filter((slot) => new Date(slot) > now);
  const end = max([addDays(now, daysInWeek - 1), ...futureSlots]);
  const start = min([addDays(end, 1 - daysInWeek), ...futureSlots]);
  return eachDayOfInterval({ start, end })
    .map(toCalendarDate)
    .map((date) => ({ date, slots: futureSlots.filter((slot) => toCalendarDate(slot) === date) }));
}

/** Adds `symptom` to the end of the user's `text`, as the next item of a list. */
export function appendSymptom(text, symptom) {
  const trimmedText = text.trimEnd();
  if (trimmedText === '') return symptom;
  return /[.,;:!?]$/.test(trimmedText) ? `${trimmedText} ${symptom}` : `${trimmedText}, ${symptom}`;
}

/** Returns the `symptoms` that `text` does not contain, ignoring case. */
export function listUnmentionedSymptoms(symptoms, text) {
  return symptoms.filter((symptom) => !text.toLowerCase().includes(symptom.toLowerCase()));
}

const toTimestamp = (instant) => instant && Date.parse(instant);

const getPatientId = ({ patient }) => patient?.id ?? null;

/** False when the server answers a changed retry with the visit that an earlier attempt created. */
export function doesVisitMatchRequest(visit, request) {
  return (
    // The server stores composed characters.
    visit.symptoms.normalize() === request.symptoms.normalize() &&
    toTimestamp(visit.slotAt) === toTimestamp(request.slotAt) &&
    getPatientId(visit) === request.patientId
  );
}

/** Returns the patient's visit for which the server would refuse this request. */
export function findCompetingVisit(visits, { patientId, mode, slotAt }) {
  const isSimultaneous = (visit) =>
    mode === 'now'
      ? isVisitActive(visit)
      : isVisitScheduled(visit) && toTimestamp(visit.slotAt) === toTimestamp(slotAt);
  return visits.find(
    (visit) =>
      getPatientId(visit) === patientId &&
      (visit.pendingRequest === 'booking' || isSimultaneous(visit)),
  );
}

/**
 * Returns the `patientId` and `symptoms` that a booking opens with. `request` and `draft` may each
 * hold both. Symptoms never pass from one patient to another.
 */
export function getInitialInput(request, draft, children) {
  const { patientId = draft?.patientId ?? null } = request;
  if (patientId !== null && !children.some(({ id }) => id === patientId)) {
    return { patientId: null, symptoms: '' };
  }
  const draftSymptoms = draft?.patientId === patientId ? draft.symptoms : undefined;
  return { patientId, symptoms: draftSymptoms ?? request.symptoms ?? '' };
}
