import { zDeletionStatus } from '../../api/generated/schemas';
import { parseResponse } from '../../api/parseResponse';
import { isKept } from '../../domain/invoices/invoices';
import { unlinkAllPeople } from '../record/contractLinks';
import { STORAGE_CACHES } from '../storageMigrations';

/** Set from a request that also erases the phone until its outcome is known. */
export const ERASURE_FLAG_NAME = 'erasureAfterAccountDeletion';

/** Deletes the account, and removes what the phone holds of an account that is deleted. */
export function createAccountDeletion({
  api,
  auth,
  changeNotices,
  flags,
  invoices,
  lifecycle,
  queryClient,
  record,
  scheduledVisits,
  session,
  storage,
  submissionIndex,
  sync,
  uploadQueue,
  visitDraft,
}) {
  const isErasureRequested = () => Boolean(flags.store.getState()[ERASURE_FLAG_NAME]);

  // A deletion of the account needs no free space on the phone unless the flag changes.
  async function setErasureRequested(isRequested) {
    if (isRequested !== isErasureRequested()) await flags.setFlag(ERASURE_FLAG_NAME, isRequested);
  }

  async function deleteCachedRows() {
    for (const { collection } of STORAGE_CACHES) {
      const ids = await storage.listRowIds(collection);
      await storage.commit({ deletes: ids.map((id) => ({ collection, id })) });
    }
  }

  /** The details of an invoice go with its unsent pages. A kept invoice holds its own pages. */
  async function emptyUploadQueue() {
    await record.waitUntilLoaded();
    for (const { id, status } of uploadQueue.store.getState().submissions) {
      const invoice = record.store.getState().entries.invoice.get(id);
      if (invoice && status !== 'sent' && !isKept(invoice.value)) await invoices.deleteInvoice(id);
      await uploadQueue.removeSubmission(id);
    }
  }

  /** The account is dropped last, so that `checkDeletion` resumes an interrupted run. */
  async function removeAccountData() {
    if (isErasureRequested()) return lifecycle.eraseLocalData();
    await sync.resetAfterAccountDeletion();
    await scheduledVisits.replaceVisits([]);
    await visitDraft.deleteDraft();
    await changeNotices.discardInput();
    await emptyUploadQueue();
    // Another contract may use the same ids for other people.
    await unlinkAllPeople(record);
    await submissionIndex.clear();
    await deleteCachedRows();
    await auth.leaveDeletedAccount();
    queryClient.resetQueries();
  }

  /** Resolves with whether the account is deleted, by any phone or the web page. */
  async function checkDeletion() {
    const response = await api.requestPublic({
      method: 'post',
      url: '/account/deletion/status',
      data: { accountId: session.store.getState().account.id },
    });
    const { isDeleted } = parseResponse(zDeletionStatus, response.data);
    await (isDeleted ? removeAccountData() : setErasureRequested(false));
    return isDeleted;
  }

  async function deleteAccount({ password, shouldEraseLocalData }) {
    await setErasureRequested(shouldEraseLocalData);
    try {
      if (!shouldEraseLocalData) await sync.pullBeforeAccountDeletion();
      await api.request({ method: 'post', url: '/account/deletion', data: { password } });
    } catch (error) {
      // The response to this request, or to an earlier one, may have been lost.
      if (await checkDeletion()) return;
      throw error;
    }
    await removeAccountData();
  }

  return { checkDeletion, deleteAccount };
}
