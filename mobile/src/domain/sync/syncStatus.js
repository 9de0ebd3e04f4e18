import { ENTRIES_PARTITION } from '../record/partitions';

/** Errors after which syncing needs a decision from the user. */
const PAUSED_STATUS_BY_ERROR_CODE = {
  sync_blob_missing: 'blobMissing',
  sync_blob_damaged: 'blobDamaged',
  sync_key_mismatch: 'keyChanged',
};

export const isPausingError = (error) => Boolean(PAUSED_STATUS_BY_ERROR_CODE[error?.code]);

/** Whether the same request can succeed later. A 412 is a concurrent write by another phone. */
export const isTransientError = (error) => error.isPermanent === false || error.status === 412;

/** Whether `error` persists after an immediate retry, as the transient upload limit also does. */
export const isPersistentError = (error) =>
  !isTransientError(error) || error.code === 'upload_limit_exceeded';

export const isPausedStatus = (status) =>
  Object.values(PAUSED_STATUS_BY_ERROR_CODE).includes(status);

export function areFilesSynced({ partitions, fileCheck }) {
  const revision = partitions[ENTRIES_PARTITION]?.revision;
  return Boolean(revision) && fileCheck?.revision === revision;
}

/** Counts the edits in the record's partitions that their synced counterparts lack. */
export function countPendingChanges(recordPartitions, syncedPartitions) {
  return Object.values(recordPartitions)
    .map(({ name, editCount }) =>
      Math.max(0, editCount - (syncedPartitions[name]?.syncedEditCount ?? 0)),
    )
    .reduce((sum, count) => sum + count, 0);
}

/** Reduces the sync store's `state` to the one status that the user sees. */
export function getSyncStatus({ isSignedIn, isOnline, pendingChangeCount, ...state }) {
  if (!state.isEnabled) return 'off';
  if (!isSignedIn) return 'signedOut';
  if (isPausingError(state.blobError)) return PAUSED_STATUS_BY_ERROR_CODE[state.blobError.code];
  if (!isOnline) return 'offline';
  if (state.blobError || state.fileError) return 'failed';
  if (state.isSyncingBlob || state.isSyncingFiles) return 'syncing';
  if (pendingChangeCount > 0) return 'pending';
  if (state.awaitedFileCount > 0) return 'waitingForFiles';
  return areFilesSynced(state) ? 'synced' : 'pending';
}
