import { base64 } from '@scure/base';

import { AppError } from '../../utils/AppError';

const REPAIR_REQUEST_BODY = Uint8Array.of(1);

/**
 * A phone that cannot download a listed file stores an attachment under this id, which asks the
 * phones that have the file to replace it. It never deletes the file: the failure may pass.
 */
export const getRepairRequestId = (fileId) => `repair-${fileId}`;

/** Whether a download's `error` can be the fault of that file. */
export const isFileFailure = ({ code, status }) => code === 'sync_file_damaged' || status === 500;

/** Moves one file as its stored ciphertext, which is authenticated first in both directions. */
export function createFileTransfers({ crypto, record, storage, syncApi }) {
  const authenticate = (ciphertext, { key }) => crypto.decryptBytes(ciphertext, base64.decode(key));

  /** Returns null for a damaged file, which then counts as missing. */
  async function readLocalCopy(file) {
    try {
      const ciphertext = await storage.readEncryptedFile(file.id);
      await authenticate(ciphertext, file);
      return ciphertext;
    } catch {
      await record.markDamagedFile(file.id);
      return null;
    }
  }

  async function readRemoteCopy(file) {
    const ciphertext = await syncApi.downloadAttachment(file.id);
    const message = `The attachment id=${file.id} is missing or fails authentication`;
    if (!ciphertext) throw new AppError('sync_file_damaged', message);
    await authenticate(ciphertext, file).catch((cause) => {
      throw new AppError('sync_file_damaged', message, { cause });
    });
    return ciphertext;
  }

  async function isRemoteCopyIntact(file) {
    try {
      await readRemoteCopy(file);
      return true;
    } catch (error) {
      if (!isFileFailure(error)) throw error;
      return false;
    }
  }

  /** Returns false if this phone's copy is damaged. */
  async function uploadFile(file) {
    const ciphertext = await readLocalCopy(file);
    if (ciphertext) await syncApi.uploadAttachment(file.id, ciphertext);
    return ciphertext !== null;
  }

  /** Answers a repair request. Returns false if this phone's copy is damaged. */
  async function repairFile(file) {
    const ciphertext = await readLocalCopy(file);
    if (!ciphertext) return false;
    const isIntact = await isRemoteCopyIntact(file);
    // The server keeps the first content of an id. The upload is last, since it notifies the phones.
    if (!isIntact) await syncApi.deleteAttachment(file.id);
    await syncApi.deleteAttachment(getRepairRequestId(file.id));
    if (!isIntact) await syncApi.uploadAttachment(file.id, ciphertext);
    return true;
  }

  /** Rejects only without a response, which shows that the connection failed and not the file. */
  function requestRepair({ id }) {
    return syncApi.uploadAttachment(getRepairRequestId(id), REPAIR_REQUEST_BODY).catch((error) => {
      if (!error.status) throw error;
    });
  }

  return {
    uploadFile,
    downloadFile: async (file) => record.saveMissingFile(file.id, await readRemoteCopy(file)),
    repairFile,
    requestRepair,
  };
}
