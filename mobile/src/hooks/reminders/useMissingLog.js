import { useStore } from 'zustand';

import { getLogPartition } from '../../domain/record/partitions';
import { AppError } from '../../utils/AppError';
import { useServices } from '../useServices';

export const MISSING_LOG_ERROR = new AppError('log_not_synced', 'A month is in missingPartitions');

/**
 * Returns the load status of a view that needs the months from `firstMonth` to `lastMonth`, while a
 * restore lacks one of them. Otherwise, and without `firstMonth`, returns null.
 */
export function useMissingLog(firstMonth, lastMonth) {
  const { sync } = useServices();
  const isNeeded = (partition) =>
    Boolean(firstMonth) &&
    partition >= getLogPartition(firstMonth) &&
    partition <= getLogPartition(lastMonth);
  const isMissing = useStore(sync.store, (state) => state.missingPartitions.some(isNeeded));
  return isMissing ? { isLoaded: false, error: MISSING_LOG_ERROR, retryLoad: sync.syncNow } : null;
}
