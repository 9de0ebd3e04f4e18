import { Mutex } from 'async-mutex';

import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { isTransientError } from '../../domain/sync/syncStatus';
import { AppError } from '../../utils/AppError';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

const EDIT_DEBOUNCE_MS = 1000;
const SYNC_EVENT_TYPES = ['syncUpdated', 'ready'];

/** Queues `task` on `mutex`. Requests made before it starts share one run. */
function createTaskQueue(mutex, task) {
  let queuedRun = null;
  return {
    hasQueuedRun: () => queuedRun !== null,
    requestRun: () =>
      (queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        return task();
      })),
  };
}

/**
 * Decides when to sync. The blob and the files have a queue each, so that a large file never
 * delays the upload of a marked dose.
 *
 * Only an open, unlocked app looks for other phones' changes. A sync that is already due goes on
 * in the background and behind the lock.
 */
export function createSyncScheduler({
  blobSync,
  commandRunner,
  crashReporter,
  deviceStatus,
  fileSync,
  liveUpdates,
  record,
  serverAccess,
  session,
  syncState: { store, getPendingCommand, loadProgress },
}) {
  const blobMutex = new Mutex();
  const fileMutex = new Mutex();
  let isStarted = false;
  let isSyncDue = false;
  let waitingCommandCount = 0;
  let failureCount = 0;
  let timeoutId;
  let retryAfterTimeoutId;

  const isServerReachable = () =>
    isStarted &&
    deviceStatus.store.getState().isOnline &&
    session.store.getState().status === 'signedIn';
  const hasPendingCommand = () => getPendingCommand() !== null;
  const canSync = () => isServerReachable() && (store.getState().isEnabled || hasPendingCommand());
  const canSyncFiles = () => canSync() && waitingCommandCount === 0 && !hasPendingCommand();
  const shouldSyncFiles = () => canSyncFiles() && fileSync.isCheckDue();

  const createAssertion = (isActive) => () => {
    if (!isActive()) throw new AppError('sync_interrupted', 'The file transfer was interrupted');
  };

  function scheduleSync(delayMs) {
    isSyncDue = true;
    clearTimeout(timeoutId);
    if (canSync()) timeoutId = setTimeout(syncNow, delayMs);
  }

  /** Retry-After has its own timer, so that it delays neither edits nor downloads. */
  function scheduleRetry({ retryAfterMs }) {
    if (!retryAfterMs) return scheduleSync(getRetryDelayMs(failureCount));
    clearTimeout(retryAfterTimeoutId);
    if (canSync()) retryAfterTimeoutId = setTimeout(syncNow, retryAfterMs);
  }

  /** Runs `task` and returns the error to show, or null. */
  async function captureError(task) {
    try {
      await task();
      return null;
    } catch (error) {
      if (error.code === 'sync_interrupted') return null;
      if (!(error instanceof AppError)) crashReporter.recordError('sync', error);
      if (isTransientError(error)) scheduleRetry(error);
      failureCount += 1;
      return error;
    }
  }

  const fileQueue = createTaskQueue(fileMutex, async () => {
    let fileError = null;
    if (shouldSyncFiles()) {
      store.setState({ isSyncingFiles: true });
      fileError = await captureError(() => fileSync.syncFiles(createAssertion(canSyncFiles)));
    }
    if (!fileError) failureCount = 0;
    store.setState({ isSyncingFiles: fileQueue.hasQueuedRun() && shouldSyncFiles(), fileError });
  });

  function requestFileSync() {
    if (shouldSyncFiles()) store.setState({ isSyncingFiles: true });
    fileQueue.requestRun();
  }

  async function syncBlobs() {
    if (hasPendingCommand()) await fileMutex.runExclusive(commandRunner.runPendingCommand);
    if (store.getState().isEnabled) await blobSync.syncPartitions();
  }

  const blobQueue = createTaskQueue(blobMutex, async () => {
    if (!canSync()) return store.setState({ isSyncingBlob: false });
    isSyncDue = false;
    clearTimeout(timeoutId);
    store.setState({ isSyncingBlob: true });
    const blobError = await captureError(syncBlobs);
    if (!blobError) requestFileSync();
    store.setState({ isSyncingBlob: blobQueue.hasQueuedRun() && canSync(), blobError });
  });

  /** Resolves once the blob has synced or failed. The files follow in the background. */
  function syncNow() {
    isSyncDue = true;
    if (canSync()) store.setState({ isSyncingBlob: true });
    return blobQueue.requestRun();
  }

  function syncIfAvailable() {
    if (serverAccess.store.getState().isAvailable) syncNow();
  }

  /** Sends a debounced edit when the app leaves the foreground, and an offline one on reconnect. */
  function syncIfDue() {
    if (isSyncDue) syncNow();
  }

  /** Runs `command(assertActive)` while nothing syncs, and starts a sync afterwards. */
  async function runCommand(command) {
    waitingCommandCount += 1;
    try {
      await blobMutex.runExclusive(() =>
        fileMutex.runExclusive(async () => {
          await command(createAssertion(isServerReachable));
          store.setState({ blobError: null, fileError: null });
        }),
      );
    } finally {
      waitingCommandCount -= 1;
      syncNow();
    }
  }

  async function waitUntilIdle() {
    while (blobMutex.isLocked() || fileMutex.isLocked()) {
      await Promise.all([blobMutex.waitForUnlock(), fileMutex.waitForUnlock()]);
    }
  }

  /** Home's doses go first. After a failure, the next sync merges every partition again. */
  async function loadProgressAfterSchedule() {
    await Promise.allSettled([record.waitUntilScheduleLoaded()]);
    await loadProgress().catch((error) => crashReporter.recordError('sync_progress_read', error));
  }

  function start() {
    isStarted = true;
    blobMutex.runExclusive(loadProgressAfterSchedule);
    syncIfAvailable();
    return [
      serverAccess.store.subscribe(syncIfAvailable),
      deviceStatus.store.subscribe(syncIfDue),
      liveUpdates.subscribe(({ type }) => SYNC_EVENT_TYPES.includes(type) && syncNow()),
      record.subscribeToEdits(({ partition }) =>
        partition === ENTRIES_PARTITION ? scheduleSync(EDIT_DEBOUNCE_MS) : syncNow(),
      ),
      () => {
        isStarted = false;
        clearTimeout(timeoutId);
        clearTimeout(retryAfterTimeoutId);
      },
    ];
  }

  return { start, syncNow, waitUntilIdle, runCommand };
}
