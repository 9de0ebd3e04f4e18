import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { AppError } from '../../utils/AppError';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

const OFFLINE_ERROR = new AppError('network_unreachable', 'isOnline=false and isComplete=false');

/** `selector` takes the state of `createSubmissionRows`, and must not return a new object. */
export function useSubmissionRowStore(selector) {
  const { store } = useServices().submissionRows;
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}

/**
 * All submissions and kept invoices, also offline. Totals use `countedRows` and need `isLoaded`.
 * `query` has the fields that `OfflineNotice` and `PendingScreen` read.
 */
export function useSubmissionRows() {
  const { store, refresh } = useServices().submissionIndex;
  const index = useStore(store);
  const isOnline = useIsOnline();
  const error = index.error ?? (index.isComplete || isOnline ? null : OFFLINE_ERROR);
  return {
    ...useSubmissionRowStore((state) => state),
    unsupportedItemCount: index.unsupportedItemCount,
    error,
    refresh,
    query: { isError: error !== null, error, refetch: refresh },
  };
}

/** Returns undefined for an unknown `id`. */
export function useSubmissionRow(id) {
  return useSubmissionRowStore(({ rowsById }) => rowsById.get(id));
}
