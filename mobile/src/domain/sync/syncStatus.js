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

const isPausedStatus = (status) => Object.values(PAUSED_STATUS_BY_ERROR_CODE).includes(status);

/**
 * The server's list of files at the `entries` blob's `revision`, with this phone's later transfers.
 *
 * @typedef {{ revision: string | null, remoteFiles: Record<string, 'listed' | 'unreadable'> }} FileCheck
 */

export function isFileCheckCurrent({ partitions, fileCheck }) {
  const revision = partitions[ENTRIES_PARTITION]?.revision;
  return Boolean(revision) && fileCheck?.revision === revision;
}

/** Counts the edits in the record's partitions that their synced counterparts lack. */
function countPendingChanges(recordPartitions, syncedPartitions) {
  return Object.values(recordPartitions)
    .map(({ name, editCount }) =>
      Math.max(0, editCount - (syncedPartitions[name]?.syncedEditCount ?? 0)),
    )
    .reduce((sum, count) => sum + count, 0);
}

function getRemoteFiles({ isEnabled, lastSyncAt, blobError, fileCheck }) {
  // Before the first sync, `fileCheck` can describe an earlier cloud copy.
  const hasCloudCopy = isEnabled && lastSyncAt && blobError?.code !== 'sync_blob_missing';
  return (hasCloudCopy && fileCheck?.remoteFiles) || {};
}

/** Counts attachments, of which a thumbnail is a part. */
function countFiles({ attachments, missingFileIds }, remoteFiles) {
  const isListed = ({ id }) => remoteFiles[id] === 'listed';
  const isMissing = ({ id }) => missingFileIds.has(id);
  const needsUpload = (file) => file && !isMissing(file) && !isListed(file);
  const files = [...attachments.values()];
  const missingFiles = files.filter(isMissing);
  const uploads = files.filter(
    (file) => !isMissing(file) && [file, file.thumbnail].some(needsUpload),
  );
  const pendingDownloadCount = missingFiles.filter(isListed).length;
  return {
    pendingUploadCount: uploads.length,
    pendingDownloadCount,
    /** Neither this phone nor the server has an intact copy. */
    unavailableFileCount: missingFiles.length - pendingDownloadCount,
  };
}

function getSyncStatus({ isSignedIn, isOnline, pendingChangeCount, ...state }) {
  if (!state.isEnabled) return 'off';
  if (!isSignedIn) return 'signedOut';
  if (isPausingError(state.blobError)) return PAUSED_STATUS_BY_ERROR_CODE[state.blobError.code];
  if (!isOnline) return 'offline';
  if (state.blobError || state.fileError) return 'failed';
  if (state.isSyncingBlob || state.isSyncingFiles || state.isRecordLoading) return 'syncing';
  const hasPendingFiles = state.pendingUploadCount > 0 || state.pendingDownloadCount > 0;
  if (pendingChangeCount > 0 || hasPendingFiles || !isFileCheckCurrent(state)) return 'pending';
  return state.unavailableFileCount > 0 ? 'waitingForFiles' : 'synced';
}

/** Derives all that the user is told about sync. Each argument is the state of that service. */
export function describeSync({ deviceStatus, record, session, sync }) {
  const remoteFiles = getRemoteFiles(sync);
  const state = {
    ...sync,
    ...countFiles(record, remoteFiles),
    pendingChangeCount: countPendingChanges(record.partitions, sync.partitions),
    isRecordLoading: !record.isLoaded,
    isSignedIn: session.status === 'signedIn',
    isOnline: deviceStatus.isOnline,
  };
  const status = getSyncStatus(state);
  return {
    ...state,
    status,
    remoteFiles,
    isPaused: isPausedStatus(status),
    isFileCheckCurrent: isFileCheckCurrent(sync),
    error: sync.blobError ?? sync.fileError,
  };
}
