const DAY_MS = 24 * 60 * 60_000;

// The Swedish locale formats as YYYY-MM-DD and HH:mm.
const dateFormat = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin', dateStyle: 'short' });
const timeFormat = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin', timeStyle: 'short' });

export const formatBerlinDate = (timestamp) => dateFormat.format(timestamp);
export const formatBerlinTime = (timestamp) => timeFormat.format(timestamp);

/** Returns the calendar date in Berlin, `dayOffset` days from today. */
export function getBerlinDate(dayOffset = 0) {
  const today = Date.parse(formatBerlinDate(Date.now()));
  return formatBerlinDate(today + dayOffset * DAY_MS);
}

export function getSecondsSince(instant) {
  return (Date.now() - Date.parse(instant)) / 1000;
}
