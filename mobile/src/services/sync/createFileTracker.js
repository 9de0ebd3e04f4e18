import { millisecondsInDay } from 'date-fns/constants';

const TRACKED_COLLECTION = 'syncFiles';
const RELEASED_COLLECTION = 'syncReleasedFiles';
const RETENTION_DAY_COUNT = 30;

const toRowKeys = (collection, ids) => ids.map((id) => ({ collection, id }));

export const buildTrackingRows = (fileIds) =>
  fileIds.map((id) => ({ collection: TRACKED_COLLECTION, id, value: null, fileIds: [id] }));

/**
 * Stores the ids of the synced record's files, so that a file deleted from the record can be
 * distinguished from one that another phone has just uploaded.
 *
 * Its rows also keep a deleted file's ciphertext, without its key, for `RETENTION_DAY_COUNT` days of
 * use: an edit on a phone that never downloaded the file can still restore its entry.
 */
export function createFileTracker({ crypto, storage }) {
  /**
   * Tracks the record's `fileIds`, and returns the tracked ids that are no longer among them. The
   * files of a damaged row are absent from the record but were not deleted.
   */
  async function trackFiles(fileIds) {
    const trackedIds = new Set(await storage.listRowIds(TRACKED_COLLECTION));
    const newIds = fileIds.filter((id) => !trackedIds.has(id));
    if (newIds.length > 0) await storage.commit({ puts: buildTrackingRows(newIds) });
    [...fileIds, ...storage.listDamagedRowFileIds()].forEach((id) => trackedIds.delete(id));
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

  /** A call counts at most one day, so that a wrong date cannot end the retention. */
  async function deleteExpiredFiles() {
    const now = Date.now();
    const puts = [];
    const deletes = [];
    for (const row of await storage.readFullRows(RELEASED_COLLECTION)) {
      const { releasedAt, countedAt = releasedAt, dayCount = 0 } = row.value;
      if (Math.abs(now - countedAt) < millisecondsInDay) continue;
      const value = { ...row.value, countedAt: now, dayCount: dayCount + Number(now > countedAt) };
      if (value.dayCount < RETENTION_DAY_COUNT) puts.push({ ...row, value });
      else deletes.push({ collection: RELEASED_COLLECTION, id: row.id });
    }
    if (puts.length + deletes.length > 0) await storage.commit({ puts, deletes });
  }

  async function listRowKeys() {
    return [
      ...toRowKeys(TRACKED_COLLECTION, await storage.listRowIds(TRACKED_COLLECTION)),
      ...toRowKeys(RELEASED_COLLECTION, await storage.listRowIds(RELEASED_COLLECTION)),
    ];
  }

  return { trackFiles, releaseFiles, deleteExpiredFiles, listRowKeys };
}
