import { AppError } from '../../utils/AppError';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

const isRejection = (error) => error.isPermanent || error.code === 'file_unreadable';

/** Uploads the queued submissions sequentially, also while the app is locked. */
export function createUploadWorker({
  crashReporter,
  deviceStatus,
  session,
  uploader,
  uploadQueue,
}) {
  // Each submission backs off on its own, so that a failing one does not block the others.
  const failureCounts = new Map();
  const retryTimeoutIds = new Map();
  let pauseTimeoutId;
  let abortController = null;
  let isStarted = false;
  let isProcessing = false;

  const canUpload = () =>
    isStarted &&
    uploadQueue.store.getState().pausedUntil === null &&
    deviceStatus.store.getState().isOnline &&
    session.store.getState().status === 'signedIn';

  function findNextSubmission() {
    if (!canUpload()) return null;
    return uploadQueue.store
      .getState()
      .submissions.find(({ id, status }) => status === 'queued' && !retryTimeoutIds.has(id));
  }

  async function uploadSubmission(submission) {
    abortController = new AbortController();
    uploadQueue.setUploadProgress(0);
    try {
      await uploadQueue.markUploading(submission);
      const response = await uploader.uploadSubmission(submission, {
        abortController,
        onProgress: uploadQueue.setUploadProgress,
      });
      await uploadQueue.markSent(submission, response);
    } catch (error) {
      uploadQueue.markQueued(submission);
      if (!isRejection(error)) throw error;
      await uploadQueue.markRejected(submission, error.code ?? null);
    }
  }

  function scheduleRetry({ id }, error) {
    const failureCount = failureCounts.get(id) ?? 0;
    failureCounts.set(id, failureCount + 1);
    const delayMs = Math.max(getRetryDelayMs(failureCount), error.retryAfterMs ?? 0);
    const timeoutId = setTimeout(() => {
      retryTimeoutIds.delete(id);
      processQueue();
    }, delayMs);
    retryTimeoutIds.set(id, timeoutId);
  }

  /** Pauses all uploads until the time `pausedUntil`. A past time or null resumes them. */
  function pauseUploads(pausedUntil) {
    clearTimeout(pauseTimeoutId);
    const isPaused = pausedUntil !== null && pausedUntil > Date.now();
    if (isPaused) pauseTimeoutId = setTimeout(() => pauseUploads(null), pausedUntil - Date.now());
    uploadQueue.setPausedUntil(isPaused ? pausedUntil : null);
  }

  async function processQueue() {
    if (isProcessing) return;
    isProcessing = true;
    for (let submission = findNextSubmission(); submission; submission = findNextSubmission()) {
      try {
        await uploadSubmission(submission);
      } catch (error) {
        if (!(error instanceof AppError)) crashReporter.recordError('upload', error);
        if (!isStarted) break;
        if (error.code === 'upload_limit_exceeded') pauseUploads(Date.now() + error.retryAfterMs);
        scheduleRetry(submission, error);
      }
    }
    isProcessing = false;
  }

  function cancelRetries() {
    retryTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    retryTimeoutIds.clear();
    failureCounts.clear();
  }

  function retryUploads() {
    cancelRetries();
    // Timers do not run in the background, so a pause may be over.
    pauseUploads(uploadQueue.store.getState().pausedUntil);
    processQueue();
  }

  function handleDeviceStatus({ isOnline, isForeground }, previousStatus) {
    // A request on a lost connection would hang until it stalls, and delay the retry.
    if (!isOnline) abortController?.abort();
    else if (!previousStatus.isOnline || (isForeground && !previousStatus.isForeground))
      retryUploads();
  }

  function stop() {
    isStarted = false;
    cancelRetries();
    pauseUploads(null);
    abortController?.abort();
  }

  function start() {
    isStarted = true;
    processQueue();
    return [
      stop,
      uploadQueue.store.subscribe(processQueue),
      deviceStatus.store.subscribe(handleDeviceStatus),
      session.store.subscribe((state, previousState) => {
        if (state.status === previousState.status) return;
        pauseUploads(null);
        retryUploads();
      }),
    ];
  }

  return { start, retryUploads };
}
