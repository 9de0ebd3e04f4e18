import { useCurrentTime } from './useCurrentTime';
import { toCalendarDate } from '../utils/dates';

/** Returns the local calendar date as `YYYY-MM-DD`, and follows it past midnight. */
export function useToday() {
  return toCalendarDate(useCurrentTime());
}
