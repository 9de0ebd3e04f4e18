const TRACKED_COLLECTION = 'syncFiles';
const RELEASED_COLLECTION = 'syncReleasedFiles';
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const toRowKeys = (collection, ids) => ids.map((id) => ({ collection, id }));

export const buildTrackingRows = (fileIds) =>
  fileIds.map((id) => ({ collection: TRACKED_COLLECTION, id, value: null, fileIds: [id] }));

/**
 * Stores the ids of the synced record's files, so that a file deleted from the record can be
 * distinguished from one that another phone has just uploaded.
 *
 * Its rows also keep a deleted file's ciphertext, without its key, for `RETENTION_MS`: an edit on a
 * phone that never downloaded the file can still restore its entry.
 */
export function createFileTracker({ crypto, storage }) {
  /** Tracks the record's `fileIds`, and returns the tracked ids that are no longer among them. */
  async function trackFiles(fileIds) {
    const trackedIds = new Set(await storage.listRowIds(TRACKED_COLLECTION));
    const newIds = fileIds.filter((id) => !trackedIds.has(id));
    if (newIds.length > 0) await storage.commit({ puts: buildTrackingRows(newIds) });
    fileIds.forEach((id) => trackedIds.delete(id));
    return [...trackedIds];
  }

  async function releaseFiles(fileIds) {
    if (fileIds.length === 0) return;
    const id = crypto.createUuid();
    const value = { id, releasedAt: Date.now() };
    await storage.commit({
      puts: [{ collection: RELEASED_COLLECTION, id, value, fileIds }],
      deletes: toRowKeys(TRACKED_COLLECTION, fileIds),
    });
  }

  async function deleteExpiredFiles() {
    const expiredIds = (await storage.readRows(RELEASED_COLLECTION))
      .filter(({ releasedAt }) => Date.now() - releasedAt > RETENTION_MS)
      .map(({ id }) => id);
    if (expiredIds.length === 0) return;
    await storage.commit({ deletes: toRowKeys(RELEASED_COLLECTION, expiredIds) });
  }

  async function listRowKeys() {
    return [
      ...toRowKeys(TRACKED_COLLECTION, await storage.listRowIds(TRACKED_COLLECTION)),
      ...toRowKeys(RELEASED_COLLECTION, await storage.listRowIds(RELEASED_COLLECTION)),
    ];
  }

  return { trackFiles, releaseFiles, deleteExpiredFiles, listRowKeys };
}
