import { useEffect, useMemo, useState } from 'react';

import { useMissingLog } from './useMissingLog';
import { getLogPartition } from '../../domain/record/partitions';
import { RECENT_DAY_COUNT } from '../../domain/reminders/careLog';
import { getStoredRange } from '../../domain/reminders/logRange';
import { addCalendarDays, getEarliestDate } from '../../utils/calendar';
import { getMonth, listMonths } from '../../utils/months';
import { useRecordStatus, useRecordStore } from '../record/useRecord';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

/** Loads the record and its log from `firstDate` to `lastDate`, for a view that ends on `lastShownDate`. */
export function useLogMonths({ firstDate, lastDate, lastShownDate = lastDate }) {
  const { record, adapters } = useServices();
  const recordStatus = useRecordStatus();
  const months = useMemo(() => listMonths(firstDate, lastDate), [firstDate, lastDate]);
  const today = useToday();
  // A dose can be recorded during a restore, so a view of today does not wait for the recent months.
  const firstRecentMonth = getMonth(addCalendarDays(today, -RECENT_DAY_COUNT));
  const neededMonths = months.filter((month) => lastShownDate < today || month < firstRecentMonth);
  const missingLog = useMissingLog(neededMonths[0], neededMonths.at(-1));
  const areMonthsLoaded = useRecordStore(({ loadedMonths }) =>
    months.every((month) => loadedMonths.includes(getLogPartition(month))),
  );
  const [failure, setFailure] = useState(null);
  const error = failure?.months === months ? failure.error : null;

  useEffect(() => {
    if (!recordStatus.isLoaded || areMonthsLoaded || error) return;
    Promise.all(months.map((month) => record.loadLogMonth(month))).catch((loadError) => {
      adapters.crashReporter.recordError('log_load', loadError);
      setFailure({ months, error: loadError });
    });
  }, [record, adapters, months, recordStatus.isLoaded, areMonthsLoaded, error]);

  if (missingLog) return { ...missingLog, areMonthsLoaded: false };
  return {
    areMonthsLoaded,
    isLoaded: recordStatus.isLoaded && areMonthsLoaded,
    error: recordStatus.error ?? error,
    retryLoad: recordStatus.error ? recordStatus.retryLoad : () => setFailure(null),
  };
}

/** Loads every month that can hold a dose or a temperature of `range`, corrected ones included. */
export function useLogDays(range) {
  const { firstDate, lastDate } = getStoredRange(range);
  // The clock of another phone can be past midnight already.
  const tomorrow = addCalendarDays(useToday(), 1);
  return useLogMonths({
    firstDate,
    lastDate: getEarliestDate([lastDate, tomorrow]),
    lastShownDate: range.lastDate,
  });
}
