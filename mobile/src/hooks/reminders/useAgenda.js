import { useMemo } from 'react';

import { useLogMonths } from './useLogMonths';
import { listAgenda } from '../../domain/reminders/agenda';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { useAllEntries, useRecordStatus } from '../record/useRecord';
import { useCurrentTime } from '../useCurrentTime';

/** Returns the `items` of `date`, which are null while its marks load or after an `error`. */
export function useAgenda(date) {
  const entries = useAllEntries();
  const recordStatus = useRecordStatus();
  const now = useCurrentTime();
  const today = toCalendarDate(now);
  const log = useLogMonths({
    firstDate: date === today ? addCalendarDays(date, -1) : date,
    lastDate: date,
  });
  // A launch loads today's marks with the schedule, ahead of their month.
  const hasMarks =
    date > today || log.areMonthsLoaded || (date === today && !recordStatus.isLoaded);
  const isReady = recordStatus.isScheduleLoaded && hasMarks;
  const items = useMemo(
    () => (isReady ? listAgenda(entries, { date, now }) : null),
    [isReady, entries, date, now],
  );
  return { items, error: log.error, retryLoad: log.retryLoad };
}
