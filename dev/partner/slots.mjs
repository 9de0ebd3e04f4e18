import { formatBerlinDate, formatBerlinTime, getBerlinDate } from './time.mjs';

const SLOT_TIMES = [
  '08:15',
  '09:00',
  '10:30',
  '12:45',
  '14:00',
  '16:30',
  '17:15',
  '18:00',
  '20:30',
];
const BOOKABLE_DAY_COUNT = 7;
const QUARTER_HOUR_MS = 15 * 60_000;

export function listFreeSlots(state) {
  const lastDate = getBerlinDate(BOOKABLE_DAY_COUNT - 1);
  const slots = [];
  let timestamp = Math.ceil(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  while (formatBerlinDate(timestamp) <= lastDate) {
    if (SLOT_TIMES.includes(formatBerlinTime(timestamp))) {
      slots.push(new Date(timestamp).toISOString());
    }
    timestamp += QUARTER_HOUR_MS;
  }
  return slots.filter((slot) => !state.takenSlots.includes(slot));
}
