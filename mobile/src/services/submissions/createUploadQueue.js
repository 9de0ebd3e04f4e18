import { createStore } from 'zustand/vanilla';

import { getAttachmentFileIds } from '../../domain/media/attachments';
import { countPages } from '../../domain/submissions/submissions';
import { AppError } from '../../utils/AppError';

const COLLECTION = 'uploadQueue';

const buildRow = (submission) => ({
  collection: COLLECTION,
  id: submission.id,
  value: submission,
  fileIds: getAttachmentFileIds(submission.files),
});

/**
 * The submissions that the index does not have yet. Their status is 'queued', 'uploading'
 * (never stored, so that a kill requeues), 'sent', or 'rejected' with a `rejectCode`.
 * `pausedUntil` is the time at which the account's upload limit ends, or null.
 */
export function createUploadQueue({ storage }) {
  const store = createStore(() => ({ submissions: [], uploadProgress: 0, pausedUntil: null }));

  const updateSubmissions = (update) =>
    store.setState(({ submissions }) => ({ submissions: update(submissions) }));

  function updateInMemory(id, changes) {
    updateSubmissions((submissions) =>
      submissions.map((submission) =>
        submission.id === id ? { ...submission, ...changes } : submission,
      ),
    );
  }

  const removeFromMemory = (id) =>
    updateSubmissions((submissions) => submissions.filter((submission) => submission.id !== id));

  async function saveChanges(submission, changes) {
    await storage.commit({ puts: [buildRow({ ...submission, ...changes })] });
    updateInMemory(submission.id, changes);
  }

  async function load() {
    const submissions = await storage.readRows(COLLECTION);
    submissions.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    // Release 1.0.0 did not store `wasAttempted`.
    store.setState({
      submissions: submissions.map((submission) => ({ wasAttempted: true, ...submission })),
    });
  }

  /**
   * Queues `drafts`, each with an `id`, a `type` and `files`, in place of the local submissions that
   * they repeat or replace. `commitRows` can add other changes to the transaction.
   */
  async function enqueueSubmissions(drafts, commitRows = storage.commit) {
    const queuedSubmissions = drafts.map((draft) => ({
      foreign: false,
      note: '',
      replacesId: null,
      ...draft,
      pageCount: countPages(draft.files),
      status: 'queued',
      wasAttempted: false,
      createdAt: new Date().toISOString(),
    }));
    const replacedIds = drafts.flatMap(({ replacesId }) => replacesId ?? []);
    await commitRows({
      puts: queuedSubmissions.map(buildRow),
      deletes: replacedIds.map((id) => ({ collection: COLLECTION, id })),
    });
    const removedIds = [...replacedIds, ...drafts.map(({ id }) => id)];
    updateSubmissions((submissions) => [
      ...submissions.filter(({ id }) => !removedIds.includes(id)),
      ...queuedSubmissions,
    ]);
  }

  /** Stores `wasAttempted` before the request starts, since its response may never arrive. */
  async function markUploading(submission) {
    updateInMemory(submission.id, { status: 'uploading' });
    if (!submission.wasAttempted) await saveChanges(submission, { wasAttempted: true });
  }

  const markSent = (submission, { reference, sentAt }) =>
    saveChanges(submission, { status: 'sent', reference, sentAt });

  const markRejected = (submission, rejectCode) =>
    saveChanges(submission, { status: 'rejected', rejectCode });

  async function removeSubmission(id) {
    // The worker must not start the upload while the row is being deleted.
    removeFromMemory(id);
    await storage.commit({ deletes: [{ collection: COLLECTION, id }] });
  }

  /**
   * Deletes a submission for the user, unless an upload began while they were confirming. After an
   * earlier upload, it needs `isAttemptExpected`: the user knows that the server may have it.
   */
  async function cancelSubmission(id, { isAttemptExpected = false } = {}) {
    const submission = store.getState().submissions.find((candidate) => candidate.id === id);
    const status = submission?.status;
    const isCancellable =
      status === 'rejected' ||
      (status === 'queued' && (isAttemptExpected || !submission.wasAttempted));
    if (!isCancellable) {
      const code = !status || status === 'sent' ? 'submission_arrived' : 'submission_in_transit';
      throw new AppError(code, `The submission id=${id} has status=${status}`);
    }
    try {
      await removeSubmission(id);
    } catch (error) {
      updateSubmissions((submissions) => [...submissions, submission]);
      throw error;
    }
  }

  return {
    store,
    load,
    enqueueSubmissions,
    markUploading,
    markQueued: ({ id }) => updateInMemory(id, { status: 'queued' }),
    markSent,
    markRejected,
    setUploadProgress: (uploadProgress) => store.setState({ uploadProgress }),
    setPausedUntil: (pausedUntil) => store.setState({ pausedUntil }),
    removeSubmission,
    cancelSubmission,
  };
}
