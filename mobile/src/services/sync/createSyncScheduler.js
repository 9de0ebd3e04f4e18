import { Mutex } from 'async-mutex';

import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { isTransientError } from '../../domain/sync/syncStatus';
import { AppError } from '../../utils/AppError';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

const EDIT_DEBOUNCE_MS = 1000;
const SYNC_EVENT_TYPES = ['syncUpdated', 'ready'];

/** Returns a function that queues `task` on `mutex`. Calls made before it starts share one run. */
function coalesceCalls(mutex, task) {
  let queuedRun = null;
  return () =>
    (queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    }));
}

/**
 * Decides when to sync. The blob and the files have a queue each, so that a large file never
 * delays the upload of a marked dose.
 */
export function createSyncScheduler({
  blobSync,
  crashReporter,
  fileSync,
  liveUpdates,
  record,
  serverAccess,
  syncState: { store },
}) {
  const blobMutex = new Mutex();
  const fileMutex = new Mutex();
  let isStarted = false;
  let waitingCommandCount = 0;
  let failureCount = 0;
  let timeoutId;
  let retryAfterTimeoutId;

  const isServerAvailable = () => isStarted && serverAccess.store.getState().isAvailable;
  const canSync = () => isServerAvailable() && store.getState().isEnabled;
  const canSyncFiles = () => canSync() && waitingCommandCount === 0;

  const createAssertion = (isActive) => () => {
    if (!isActive()) throw new AppError('sync_interrupted', 'The file transfer was interrupted');
  };

  function scheduleSync(delayMs) {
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

  const requestFileSync = coalesceCalls(fileMutex, async () => {
    let fileError = null;
    if (canSyncFiles() && fileSync.isCheckDue()) {
      store.setState({ isSyncingFiles: true });
      fileError = await captureError(() => fileSync.syncFiles(createAssertion(canSyncFiles)));
    }
    if (!fileError) failureCount = 0;
    store.setState({ isSyncingFiles: false, fileError });
  });

  /** Resolves once the blob has synced or failed. The files follow in the background. */
  const syncNow = coalesceCalls(blobMutex, async () => {
    if (!canSync()) return;
    clearTimeout(timeoutId);
    store.setState({ isSyncingBlob: true });
    const blobError = await captureError(blobSync.syncPartitions);
    if (!blobError) requestFileSync();
    store.setState({ isSyncingBlob: false, blobError });
  });

  /** Runs `command(assertActive)` while nothing syncs, and starts a sync afterwards. */
  async function runCommand(command) {
    waitingCommandCount += 1;
    try {
      await blobMutex.runExclusive(() =>
        fileMutex.runExclusive(async () => {
          await command(createAssertion(isServerAvailable));
          store.setState({ blobError: null, fileError: null, awaitedFileCount: 0 });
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

  function start() {
    isStarted = true;
    syncNow();
    return [
      serverAccess.store.subscribe(syncNow),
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
