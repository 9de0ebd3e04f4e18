import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { toCalendarDate } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/**
 * Returns a week of `{ date, slots }` in the phone's time zone, with every slot after `now`. Far
 * from the partner's time zone, its seven days can touch eight dates.
 */
export function groupSlotsByDate(slots, now) {
  const futureSlots = slots.filter((slot) => new Date(slot) > now);
  const end = max([addDays(now, DAYS_PER_WEEK - 1), ...futureSlots]);
  const start = min([addDays(end, 1 - DAYS_PER_WEEK), ...futureSlots]);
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

const toTimestamp = (instant) => instant && Date.parse(instant);

/** False when the server answers a changed retry with the visit that an earlier attempt created. */
export function isVisitAsRequested(visit, request) {
  return (
    visit.symptoms === request.symptoms && toTimestamp(visit.slotAt) === toTimestamp(request.slotAt)
  );
}
