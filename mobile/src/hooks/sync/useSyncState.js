import { useStore } from 'zustand';

import {
  areFilesSynced,
  countPendingChanges,
  getSyncStatus,
  isPausedStatus,
} from '../../domain/sync/syncStatus';
import { useRecordStore } from '../record/useRecord';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export function useSyncState() {
  const state = useStore(useServices().sync.store);
  const recordPartitions = useRecordStore((record) => record.partitions);
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const pendingChangeCount = countPendingChanges(recordPartitions, state.partitions);
  const status = getSyncStatus({ ...state, isSignedIn, isOnline, pendingChangeCount });
  return {
    ...state,
    status,
    pendingChangeCount,
    isPaused: isPausedStatus(status),
    areFilesSynced: areFilesSynced(state),
    error: state.blobError ?? state.fileError,
  };
}
