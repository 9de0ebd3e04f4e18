import { useEffect, useMemo, useState } from 'react';

import { getLogPartition } from '../../domain/record/partitions';
import { listAgenda } from '../../domain/reminders/agenda';
import { addCalendarDays } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { useAllEntries, useRecordStatus, useRecordStore } from '../record/useRecord';
import { useCurrentTime } from '../useCurrentTime';
import { useServices } from '../useServices';

/** Loads the months of the log that hold `firstDate` and `lastDate`. */
function useLogMonths(firstDate, lastDate) {
  const { record, adapters } = useServices();
  const { isLoaded } = useRecordStatus();
  const areMonthsLoaded = useRecordStore(({ loadedMonths }) =>
    [firstDate, lastDate].every((date) => loadedMonths.includes(getLogPartition(date))),
  );
  const [failure, setFailure] = useState(null);
  const error = failure?.lastDate === lastDate ? failure.error : null;

  useEffect(() => {
    if (!isLoaded || areMonthsLoaded || error) return;
    Promise.all([firstDate, lastDate].map(record.loadLogMonth)).catch((loadError) => {
      adapters.crashReporter.recordError('log_load', loadError);
      setFailure({ lastDate, error: loadError });
    });
  }, [record, adapters, firstDate, lastDate, isLoaded, areMonthsLoaded, error]);

  return { areMonthsLoaded, error, retryLoad: () => setFailure(null) };
}

/** Returns the `items` of `date`, which are null while its marks load or after an `error`. */
export function useAgenda(date) {
  const entries = useAllEntries();
  const recordStatus = useRecordStatus();
  const now = useCurrentTime();
  const today = toCalendarDate(now);
  const log = useLogMonths(date === today ? addCalendarDays(date, -1) : date, date);
  // A launch loads today's marks with the schedule, ahead of their month.
  const hasMarks =
    date > today || log.areMonthsLoaded || (date === today && !recordStatus.isLoaded);
  const isReady = recordStatus.isScheduleLoaded && hasMarks;
  const items = useMemo(
    () => (isReady ? listAgenda(entries, { date, now }) : null),
    [isReady, entries, date, now],
  );
  const { error, retryLoad } = recordStatus.error ? recordStatus : log;
  return { items, error, retryLoad };
}
