import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../utils/AppError';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

const COLLECTION = 'submissionIndex';
const POSITION_ROW = { collection: 'submissionIndexPosition', id: 'current' };
const REFRESH_EVENT_TYPES = [
  'ready',
  'submissionSaved',
  'submissionUpdated',
  'reimbursementsUpdated',
];

/** The collections of the index, for `STORAGE_CACHES`. */
export const SUBMISSION_INDEX_COLLECTIONS = [COLLECTION, POSITION_ROW.collection];

/**
 * An encrypted copy of all of the server's submissions, kept current from its list of changes.
 * A submission leaves `uploadQueue` once the index has it.
 */
export function createSubmissionIndex({
  crashReporter,
  liveUpdates,
  record,
  serverAccess,
  storage,
  submissionApi,
  uploadQueue,
}) {
  const store = createStore(() => ({
    /** @type {Map<string, object>} The details by id. */
    submissions: new Map(),
    /** Whether the stored index has been read, or has failed to. */
    isRead: false,
    /** Whether the list of changes has ever been read to its end. */
    isComplete: false,
    /** The submissions whose latest change only a newer app can read. */
    unsupportedIds: new Set(),
    /** Why the last refresh failed. */
    error: null,
  }));
  const mutex = new Mutex();
  let initialRead;
  let cursor = null;
  let waitingRefresh = null;
  let hasWriteFailed = false;
  let failureCount = 0;
  let retryTimeoutId;
  let isStarted = false;

  async function readStoredIndex() {
    // Home's doses are in the record, so decrypting the index must not compete with it.
    await Promise.allSettled([record.waitUntilLoaded()]);
    const position = await storage.readRow(POSITION_ROW.collection, POSITION_ROW.id);
    const submissions = await storage.readRows(COLLECTION);
    // Starting over restores a damaged row, and whatever an older app could not read.
    const isIntact =
      position?.submissionCount === submissions.length &&
      position.unsupportedIds.length === 0 &&
      !submissions.some(({ unsupportedItemCount }) => unsupportedItemCount > 0);
    cursor = isIntact ? position.cursor : null;
    store.setState({
      submissions: new Map(submissions.map((submission) => [submission.id, submission])),
      isRead: true,
      isComplete: position?.isComplete ?? false,
      unsupportedIds: new Set(position?.unsupportedIds),
    });
  }

  /** After a failed write the stored cursor stays behind, so the next launch fetches the rest. */
  async function writeChanges(items, position) {
    if (hasWriteFailed) return;
    const puts = items.map((value) => ({ collection: COLLECTION, id: value.id, value }));
    try {
      await storage.commit({ puts: [...puts, { ...POSITION_ROW, value: position }] });
    } catch (error) {
      hasWriteFailed = true;
      crashReporter.recordError('submission_index_write', error);
    }
  }

  async function applyPage(page) {
    const state = store.getState();
    const isComplete = state.isComplete || !page.hasMore;
    if (page.endCursor === cursor && isComplete === state.isComplete) return;
    const submissions = new Map(state.submissions);
    const unsupportedIds = new Set([...state.unsupportedIds, ...page.unsupportedIds]);
    for (const item of page.items) {
      submissions.set(item.id, item);
      unsupportedIds.delete(item.id);
    }
    cursor = page.endCursor;
    await writeChanges(page.items, {
      cursor,
      isComplete,
      submissionCount: submissions.size,
      unsupportedIds: [...unsupportedIds],
    });
    store.setState({ submissions, isComplete, unsupportedIds });
  }

  async function clearIndex() {
    const ids = await storage.listRowIds(COLLECTION);
    await storage.commit({
      deletes: [...ids.map((id) => ({ collection: COLLECTION, id })), POSITION_ROW],
    });
    cursor = null;
    store.setState({ ...store.getInitialState(), isRead: true });
  }

  async function fetchPages() {
    let page;
    do {
      page = await submissionApi.listChanges(cursor);
      if (page.isRestart) await clearIndex();
      await applyPage(page);
    } while (page.hasMore);
  }

  function handleFailure(error) {
    if (!(error instanceof AppError)) crashReporter.recordError('submission_index', error);
    store.setState({ error });
    if (!isStarted || error.isPermanent) return;
    retryTimeoutId = setTimeout(refreshIfAvailable, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  async function fetchChanges() {
    waitingRefresh = null;
    clearTimeout(retryTimeoutId);
    try {
      await fetchPages();
      failureCount = 0;
      if (store.getState().error) store.setState({ error: null });
    } catch (error) {
      handleFailure(error);
    }
  }

  /**
   * Fetches the changes up to now. Calls during a refresh share the one that follows it.
   * It never rejects: a failure becomes the store's `error`.
   */
  function refresh() {
    waitingRefresh ??= mutex.runExclusive(fetchChanges);
    return waitingRefresh;
  }

  function refreshIfAvailable() {
    if (serverAccess.store.getState().isAvailable) refresh();
  }

  function removeIndexedFromQueue() {
    const { submissions } = store.getState();
    uploadQueue.store
      .getState()
      .submissions.filter(({ id, status }) => status !== 'uploading' && submissions.has(id))
      .forEach(({ id }) => {
        // A row that stays in the storage is removed again after the next launch.
        uploadQueue.removeSubmission(id).catch(() => {});
      });
  }

  function handleQueueChange({ submissions }, previousState) {
    if (submissions === previousState.submissions) return;
    removeIndexedFromQueue();
    const isNewlySent = (submission) =>
      submission.status === 'sent' && !previousState.submissions.includes(submission);
    if (uploadQueue.store.getState().submissions.some(isNewlySent)) refreshIfAvailable();
  }

  function stop() {
    isStarted = false;
    clearTimeout(retryTimeoutId);
  }

  /** Decrypting hundreds of rows must not delay the launch, so there is no `load`. */
  function start() {
    isStarted = true;
    initialRead = mutex.runExclusive(readStoredIndex).catch((error) => {
      crashReporter.recordError('submission_index_read', error);
      store.setState({ isRead: true });
    });
    refreshIfAvailable();
    return [
      stop,
      store.subscribe(removeIndexedFromQueue),
      uploadQueue.store.subscribe(handleQueueChange),
      serverAccess.store.subscribe(refreshIfAvailable),
      liveUpdates.subscribe(({ type }) => {
        if (REFRESH_EVENT_TYPES.includes(type)) refresh();
      }),
    ];
  }

  return {
    store,
    start,
    refresh,
    getSentAt: (id) => store.getState().submissions.get(id)?.sentAt ?? null,
    clear: () => mutex.runExclusive(clearIndex),
    waitUntilRead: () => initialRead,
  };
}
