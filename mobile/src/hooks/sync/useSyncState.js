import { useStore } from 'zustand';

import { areFilesSynced, getSyncStatus, isPausedStatus } from '../../domain/sync/syncStatus';
import { useRecordStore } from '../record/useRecord';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export function useSyncState() {
  const state = useStore(useServices().sync.store);
  const editCount = useRecordStore((record) => record.editCount);
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  // editCount is 0 until the record has loaded.
  const pendingChangeCount = Math.max(0, editCount - state.syncedEditCount);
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
