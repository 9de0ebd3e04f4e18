import { isTransientError } from '../../domain/sync/syncStatus';

// Android ends a short service after three minutes, but only since version 14. iOS ends a task sooner.
const MAX_TASK_DURATION_MS = 170_000;

/** A transient error means that a retry is scheduled. */
const hasUnfinishedSync = ({ isSyncingBlob, isSyncingFiles, blobError, fileError }) =>
  isSyncingBlob ||
  isSyncingFiles ||
  [blobError, fileError].some((error) => error && isTransientError(error));

/** Keeps the app running after it leaves the foreground, until the sync has finished. */
export function createBackgroundSync({
  backgroundTask,
  crashReporter,
  deviceStatus,
  localization: { i18n },
  syncState: { store },
}) {
  let endTask = null;

  function isTaskNeeded() {
    const { isForeground, isOnline } = deviceStatus.store.getState();
    return !isForeground && isOnline && hasUnfinishedSync(store.getState());
  }

  function startTask() {
    const completion = new Promise((resolve) => {
      const timeoutId = setTimeout(() => endTask(), MAX_TASK_DURATION_MS);
      endTask = () => {
        endTask = null;
        clearTimeout(timeoutId);
        resolve();
      };
    });
    const texts = { title: i18n.t('sync.title'), message: i18n.t('syncKeys.backgroundTask') };
    backgroundTask
      .start(completion, texts)
      .catch((error) => crashReporter.recordError('background_task', error));
  }

  function endUnneededTask() {
    if (!isTaskNeeded()) endTask?.();
  }

  // Android refuses a foreground service once the app has been in the background for a few seconds.
  function handleDeviceStatus(_status, previousStatus) {
    if (previousStatus.isForeground && isTaskNeeded()) startTask();
    else endUnneededTask();
  }

  /** Must follow the scheduler's `start`, whose listener requests the sync that the task is for. */
  const start = () => [
    deviceStatus.store.subscribe(handleDeviceStatus),
    store.subscribe(endUnneededTask),
    () => endTask?.(),
  ];

  return { start };
}
