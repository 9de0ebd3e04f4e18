import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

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

/** False when the server answers a changed retry with the visit that an earlier attempt created. */
export function doesVisitMatchRequest(visit, request) {
  return (
    visit.symptoms === request.symptoms && toTimestamp(visit.slotAt) === toTimestamp(request.slotAt)
  );
}
