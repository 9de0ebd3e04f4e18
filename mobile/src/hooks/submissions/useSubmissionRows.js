import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { AppError } from '../../utils/AppError';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

const OFFLINE_ERROR = new AppError('network_unreachable', 'isOnline=false and isComplete=false');
const UPDATE_ERROR = new AppError('update_required', 'unsupportedIds includes openedId');

/** `selector` takes the state of `createSubmissionRows`, and must not return a new object. */
export function useSubmissionRowStore(selector) {
  const { store } = useServices().submissionRows;
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}

/**
 * All submissions and kept invoices, also offline. Totals use `countedRows` and need `isLoaded`.
 * `query` has the fields that `OfflineNotice` and `PendingScreen` read. It also fails if the
 * submission `openedId` needs a newer app.
 */
export function useSubmissionRows(openedId) {
  const { store, refresh } = useServices().submissionIndex;
  const index = useStore(store);
  const isOnline = useIsOnline();
  const refreshError = index.error ?? (index.isComplete || isOnline ? null : OFFLINE_ERROR);
  const error = index.unsupportedIds.has(openedId) ? UPDATE_ERROR : refreshError;
  return {
    ...useSubmissionRowStore((state) => state),
    unsupportedItemCount: index.unsupportedIds.size,
    error,
    refresh,
    query: { isError: error !== null, error, refetch: refresh },
  };
}

/** Returns undefined for an unknown `id`. */
export function useSubmissionRow(id) {
  return useSubmissionRowStore(({ rowsById }) => rowsById.get(id));
}
