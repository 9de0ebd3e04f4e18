import { subDays } from 'date-fns/subDays';

import { getStorageRules } from './kinds';
import { toCalendarDate } from '../../utils/dates';

// The log shows 30 days; the margin covers phones in other time zones.
const RETENTION_DAY_COUNT = 32;

/** Dose log entries before this date expire on each phone by themselves and supersede nothing. */
export function getFirstRetainedDate(now) {
  return toCalendarDate(subDays(now, RETENTION_DAY_COUNT));
}

export function omitExpiredVersions(versions, now) {
  const firstRetainedDate = getFirstRetainedDate(now);
  return versions.filter(
    ({ kind, value }) =>
      getStorageRules(kind).partition !== 'log' || value.date >= firstRetainedDate,
  );
}
