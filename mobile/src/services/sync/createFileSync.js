import { millisecondsInHour } from 'date-fns/constants';

import { createFileTransfers, getRepairRequestId, isFileFailure } from './createFileTransfers';
import { saveFileCheck } from './fileCheckRows';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { isFileCheckCurrent } from '../../domain/sync/syncStatus';

// A file that the server loses and a repair request change no blob's revision.
const RECHECK_INTERVAL_MS = millisecondsInHour;

/** Returns the stored files of `versions`, smallest first so that thumbnails arrive early. */
function listFiles(versions) {
  const filesById = new Map();
  for (const { thumbnail, ...file } of versions.flatMap(({ value }) => value.attachments ?? [])) {
    filesById.set(file.id, file);
    if (thumbnail) filesById.set(thumbnail.id, { ...thumbnail, isThumbnail: true });
  }
  return [...filesById.values()].sort((left, right) => left.byteCount - right.byteCount);
}

/**
 * Gives the phone and the server an intact copy of each of the record's files. `assertActive` is
 * called before each transfer and ends the work by throwing.
 */
export function createFileSync({ crypto, fileTracker, record, storage, syncApi, syncState }) {
  const { store } = syncState;
  const transfers = createFileTransfers({ crypto, record, storage, syncApi });
  /** Files whose remote copy failed authentication. They are not downloaded until it is repaired. */
  const damagedRemoteIds = new Set();
  /** The time of the last check since the launch, or null if that did not finish. */
  let checkedAt = null;

  const isMissing = ({ id }) => record.store.getState().missingFileIds.has(id);

  function setRemoteState({ id }, remoteState) {
    if (store.getState().fileCheck.remoteFiles[id] === remoteState) return;
    store.setState(({ fileCheck }) => ({
      fileCheck: { ...fileCheck, remoteFiles: { ...fileCheck.remoteFiles, [id]: remoteState } },
    }));
  }

  /**
   * Runs the `queues` concurrently, so that a full quota or a full disk stops only one. A queue's
   * `transferFile` rejects to stop it, or returns an error to report once all have finished.
   */
  async function runQueues(queues, assertActive) {
    const allFiles = queues.flatMap(({ files }) => files);
    const totalCount = allFiles.filter((file) => !file.isThumbnail).length;
    let completedCount = 0;
    const fileErrors = [];
    const publishProgress = () =>
      store.setState({ fileProgress: totalCount > 0 ? { completedCount, totalCount } : null });

    async function runQueue({ files, transferFile }) {
      for (const file of files) {
        assertActive();
        const error = await transferFile(file);
        if (error) fileErrors.push(error);
        if (!file.isThumbnail) completedCount += 1;
        publishProgress();
      }
    }

    publishProgress();
    const results = await Promise.allSettled(queues.map(runQueue));
    store.setState({ fileProgress: null });
    const error = results.find((result) => result.status === 'rejected')?.reason ?? fileErrors[0];
    if (error) throw error;
  }

  async function sendFile(file, remoteIds) {
    try {
      const send = remoteIds.has(file.id) ? transfers.repairFile : transfers.uploadFile;
      if (await send(file)) setRemoteState(file, 'listed');
    } catch (error) {
      if (error.status !== 500) throw error;
      return error;
    }
  }

  async function receiveFile(file, remoteIds) {
    const requestId = getRepairRequestId(file.id);
    try {
      await transfers.downloadFile(file);
    } catch (error) {
      if (!isFileFailure(error)) throw error;
      await transfers.requestRepair(file);
      setRemoteState(file, 'unreadable');
      if (error.code !== 'sync_file_damaged') return error;
      damagedRemoteIds.add(file.id);
      return null;
    }
    setRemoteState(file, 'listed');
    if (remoteIds.has(requestId)) await syncApi.deleteAttachment(requestId);
  }

  function transferFiles(files, remoteIds, assertActive) {
    const hasRepairRequest = ({ id }) => remoteIds.has(getRepairRequestId(id));
    const awaitsRepair = (file) => hasRepairRequest(file) && damagedRemoteIds.has(file.id);
    const uploads = files.filter(
      (file) => !isMissing(file) && (!remoteIds.has(file.id) || hasRepairRequest(file)),
    );
    const downloads = files.filter(
      (file) => isMissing(file) && remoteIds.has(file.id) && !awaitsRepair(file),
    );
    return runQueues(
      [
        { files: uploads, transferFile: (file) => sendFile(file, remoteIds) },
        { files: downloads, transferFile: (file) => receiveFile(file, remoteIds) },
      ],
      assertActive,
    );
  }

  async function deleteFiles(fileIds, remoteIds, assertActive) {
    const attachmentIds = fileIds.flatMap((id) => [id, getRepairRequestId(id)]);
    for (const id of attachmentIds.filter((attachmentId) => remoteIds.has(attachmentId))) {
      assertActive();
      await syncApi.deleteAttachment(id);
    }
    await fileTracker.releaseFiles(fileIds);
    await fileTracker.deleteExpiredFiles();
  }

  const isCheckDue = () =>
    checkedAt === null ||
    Math.abs(Date.now() - checkedAt) > RECHECK_INTERVAL_MS ||
    !isFileCheckCurrent(store.getState()) ||
    record.store.getState().missingFileIds.size > 0;

  async function syncFiles(assertActive) {
    checkedAt = null;
    const { revision, syncedEditCount } = syncState.getPartition(ENTRIES_PARTITION);
    const { versions, editCount, isIncomplete } = await record.getSnapshot();
    const files = listFiles(versions);
    const deletedIds = await fileTracker.trackFiles(files.map((file) => file.id));
    const remoteIds = new Set(await syncApi.listAttachmentIds());
    const remoteFiles = Object.fromEntries(
      files
        .filter(({ id }) => remoteIds.has(id))
        .map(({ id }) => [id, remoteIds.has(getRepairRequestId(id)) ? 'unreadable' : 'listed']),
    );
    store.setState({ fileCheck: { revision, remoteFiles } });

    try {
      // The blob still refers to the files of a deletion that has not synced.
      if (editCount === syncedEditCount && !isIncomplete)
        await deleteFiles(deletedIds, remoteIds, assertActive);
      await transferFiles(files, remoteIds, assertActive);
    } finally {
      await saveFileCheck(storage, store.getState().fileCheck);
    }
    checkedAt = Date.now();
  }

  /** Downloads every intact file that the server has and this phone lacks, or rejects. */
  async function downloadMissingFiles(assertActive) {
    const files = listFiles((await record.getSnapshot()).versions).filter(isMissing);
    const transferFile = (file) =>
      transfers.downloadFile(file).catch((error) => {
        if (error.code !== 'sync_file_damaged') throw error;
      });
    await runQueues([{ files, transferFile }], assertActive);
  }

  return { isCheckDue, syncFiles, downloadMissingFiles };
}
