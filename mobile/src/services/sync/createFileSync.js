import { base64 } from '@scure/base';

import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { areFilesSynced } from '../../domain/sync/syncStatus';
import { AppError } from '../../utils/AppError';

// A server rollback can lose files without changing the blob's revision.
const RECHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Returns the stored files of `versions`, smallest first so that thumbnails arrive early. */
function listFiles(versions) {
  const filesById = new Map();
  for (const { thumbnail, ...file } of versions.flatMap(({ value }) => value.attachments ?? [])) {
    filesById.set(file.id, file);
    if (thumbnail) filesById.set(thumbnail.id, { ...thumbnail, isThumbnail: true });
  }
  return [...filesById.values()].sort((left, right) => left.byteCount - right.byteCount);
}

const countAttachments = (files) => files.filter((file) => !file.isThumbnail).length;

/**
 * Transfers the record's files as their stored ciphertext. `assertActive` is called
 * before each transfer and ends the work by throwing.
 */
export function createFileSync({ crypto, fileTracker, record, storage, syncApi, syncState }) {
  const { store } = syncState;

  async function partitionFiles(files) {
    const storedIds = new Set(await storage.listFileIds());
    return {
      localFiles: files.filter(({ id }) => storedIds.has(id)),
      missingFiles: files.filter(({ id }) => !storedIds.has(id)),
    };
  }

  async function uploadFile({ id }) {
    await syncApi.uploadAttachment(id, await storage.readEncryptedFile(id));
  }

  /** A file that the server lacks, or that fails authentication, stays missing. */
  async function downloadFile({ id, key }) {
    const ciphertext = await syncApi.downloadAttachment(id);
    if (!ciphertext) return;
    await crypto.decryptBytes(ciphertext, base64.decode(key)).catch((cause) => {
      throw new AppError('sync_file_damaged', `The file id=${id} fails authentication`, { cause });
    });
    await record.saveMissingFile(id, ciphertext);
  }

  /** Both directions run concurrently, so that a full quota or a full disk stops only one. */
  async function transferFiles({ uploads = [], downloads }, assertActive) {
    const totalCount = countAttachments([...uploads, ...downloads]);
    let completedCount = 0;
    let damageError = null;
    const publishProgress = () =>
      store.setState({ fileProgress: totalCount > 0 ? { completedCount, totalCount } : null });

    async function transferQueue(files, transferFile) {
      for (const file of files) {
        assertActive();
        await transferFile(file).catch((error) => {
          if (error.code !== 'sync_file_damaged') throw error;
          damageError = error;
        });
        if (!file.isThumbnail) completedCount += 1;
        publishProgress();
      }
    }

    publishProgress();
    const results = await Promise.allSettled([
      transferQueue(uploads, uploadFile),
      transferQueue(downloads, downloadFile),
    ]);
    store.setState({ fileProgress: null });
    const error = results.find((result) => result.status === 'rejected')?.reason ?? damageError;
    if (error) throw error;
  }

  async function deleteFiles(fileIds, remoteIds, assertActive) {
    for (const id of fileIds.filter((fileId) => remoteIds.has(fileId))) {
      assertActive();
      await syncApi.deleteAttachment(id);
    }
    await fileTracker.releaseFiles(fileIds);
    await fileTracker.deleteExpiredFiles();
  }

  function isCheckDue() {
    const state = store.getState();
    return !areFilesSynced(state) || Date.now() - state.fileCheck.checkedAt > RECHECK_INTERVAL_MS;
  }

  async function syncFiles(assertActive) {
    const { revision, syncedEditCount } = syncState.getPartition(ENTRIES_PARTITION);
    const { versions, editCount, isIncomplete } = await record.getSnapshot();
    const files = listFiles(versions);
    const deletedIds = await fileTracker.trackFiles(files.map((file) => file.id));
    const { localFiles, missingFiles } = await partitionFiles(files);
    const remoteIds = new Set(await syncApi.listAttachmentIds());
    const isRemote = (file) => remoteIds.has(file.id);

    // The blob still refers to the files of a deletion that has not synced.
    if (editCount === syncedEditCount && !isIncomplete)
      await deleteFiles(deletedIds, remoteIds, assertActive);
    const uploads = localFiles.filter((file) => !isRemote(file));
    await transferFiles({ uploads, downloads: missingFiles.filter(isRemote) }, assertActive);

    const { missingFileIds } = record.store.getState();
    const awaitedFiles = missingFiles.filter(
      (file) => !isRemote(file) || missingFileIds.has(file.id),
    );
    store.setState({ awaitedFileCount: countAttachments(awaitedFiles) });
    if (awaitedFiles.length > 0) return;
    await syncState.saveFileCheck({ revision, checkedAt: Date.now() });
  }

  /** Downloads every intact file that the server has and this phone lacks. */
  async function downloadMissingFiles(assertActive) {
    const { versions } = await record.getSnapshot();
    const { missingFiles } = await partitionFiles(listFiles(versions));
    try {
      await transferFiles({ downloads: missingFiles }, assertActive);
    } catch (error) {
      if (error.code !== 'sync_file_damaged') throw error;
    }
  }

  return { isCheckDue, syncFiles, downloadMissingFiles };
}
