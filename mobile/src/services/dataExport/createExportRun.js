import { AppError } from '../../utils/AppError';

/** By error code, the key under `dataExport.reasons`. */
const OMISSION_REASONS = {
  network_unreachable: 'offline',
  invalid_token: 'signedOut',
  account_deleted: 'noAccount',
  update_required: 'update',
  file_not_synced: 'notSynced',
  file_unreadable: 'damaged',
};

const createCancellationError = () => new AppError('export_cancelled', 'signal.aborted=true');

/** The state of one export: its cancellation, and the `{ name, reason }` that it leaves out. */
export function createExportRun({ crashReporter, t, signal, onProgress }) {
  const omissions = [];
  const addOmission = (omission) => omissions.push(omission);

  function throwIfCancelled() {
    if (signal.aborted) throw createCancellationError();
  }

  // A race against one long-lived promise would keep every result in memory.
  function rejectOnCancellation(promise) {
    return new Promise((resolve, reject) => {
      const handleAbort = () => reject(createCancellationError());
      signal.addEventListener('abort', handleAbort);
      promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
    });
  }

  /** Resolves to the result of `read`, or to undefined with an omission. Only a cancellation rejects. */
  async function attempt(name, read) {
    throwIfCancelled();
    try {
      return await rejectOnCancellation(Promise.resolve(read()));
    } catch (error) {
      throwIfCancelled();
      if (!(error instanceof AppError)) crashReporter.recordError('data_export', error);
      addOmission({ name, reason: OMISSION_REASONS[error.code] ?? 'failed' });
      return undefined;
    }
  }

  return { t, omissions, addOmission, attempt, throwIfCancelled, reportProgress: onProgress };
}
