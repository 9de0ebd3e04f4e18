import { Mutex } from 'async-mutex';

const COLLECTION = 'downloads';

export const MAX_CACHE_BYTE_COUNT = 256 * 1024 * 1024;

/**
 * @typedef {object} CachedFile A row's value, under the API path as its id.
 * @property {string} id
 * @property {string} key
 * @property {number} byteCount
 * @property {number} [useSequence] Increases with each use of the cache, whatever the clock says.
 *   Version 1.0.0 stored none, so its files count as the least recently used.
 */

const getUseSequence = ({ useSequence = 0 }) => useSequence;

/** Returns the least recently used URLs, without which `filesByUrl` fits MAX_CACHE_BYTE_COUNT. */
function listEvictedUrls(filesByUrl) {
  const entries = [...filesByUrl].sort(
    ([, first], [, second]) => getUseSequence(second) - getUseSequence(first),
  );
  const evictedUrls = [];
  let byteCount = 0;
  for (const [url, file] of entries) {
    byteCount += file.byteCount;
    if (byteCount > MAX_CACHE_BYTE_COUNT) evictedUrls.push(url);
  }
  return evictedUrls;
}

/**
 * Downloads immutable files once and keeps them encrypted, so that they open offline.
 * Eviction deletes only the cache's row, so a file that another row lists stays.
 */
export function createDownloadCache({ api, storage, crashReporter }) {
  const pendingReads = new Map();
  const writeMutex = new Mutex();
  /** @type {Map<string, CachedFile> | null} The stored rows, loaded for the first write. */
  let filesByUrl = null;

  // The server has the original, so a failing cache only costs a download.
  async function ignoreCacheFailure(operation) {
    try {
      return await operation();
    } catch (error) {
      crashReporter.recordError('download_cache', error);
      return null;
    }
  }

  async function loadFiles() {
    const urls = await storage.listRowIds(COLLECTION);
    const files = await Promise.all(urls.map((url) => storage.readRow(COLLECTION, url)));
    return new Map(urls.map((url, index) => [url, files[index]]).filter(([, file]) => file));
  }

  const runWrite = (write) =>
    ignoreCacheFailure(() =>
      writeMutex.runExclusive(async () => {
        filesByUrl ??= await loadFiles();
        await write();
      }),
    );

  /** Stores the file as the most recently used one, and evicts others in the same transaction. */
  async function commitFile(url, { id, key, byteCount }) {
    const useSequence = Math.max(0, ...[...filesByUrl.values()].map(getUseSequence)) + 1;
    const value = { id, key, byteCount, useSequence };
    const evictedUrls = listEvictedUrls(new Map(filesByUrl).set(url, value));
    await storage.commit({
      puts: [{ collection: COLLECTION, id: url, value, fileIds: [id] }],
      deletes: evictedUrls.map((evictedUrl) => ({ collection: COLLECTION, id: evictedUrl })),
    });
    filesByUrl.set(url, value);
    evictedUrls.forEach((evictedUrl) => filesByUrl.delete(evictedUrl));
  }

  /** Makes `storedFile` the cached response of the API path `url`. */
  const addFile = (url, storedFile) => runWrite(() => commitFile(url, storedFile));

  // The file may have been evicted since it was read.
  const recordUse = (url) =>
    runWrite(() => filesByUrl.has(url) && commitFile(url, filesByUrl.get(url)));

  /** Resolves to null for a file that is not cached. It does not count as a use. */
  const readCachedBytes = (url) =>
    ignoreCacheFailure(async () => {
      const storedFile = await storage.readRow(COLLECTION, url);
      return storedFile && storage.readFile(storedFile);
    });

  async function readOrDownload(url) {
    const cachedBytes = await readCachedBytes(url);
    if (cachedBytes) {
      // Opening a cached file does not wait for a write.
      recordUse(url);
      return cachedBytes;
    }

    const bytes = await api.downloadBytes(url);
    await ignoreCacheFailure(async () => addFile(url, await storage.writeFile(bytes)));
    return bytes;
  }

  function readBytes(url) {
    if (!pendingReads.has(url)) {
      pendingReads.set(
        url,
        readOrDownload(url).finally(() => pendingReads.delete(url)),
      );
    }
    return pendingReads.get(url);
  }

  return { addFile, readBytes, readCachedBytes };
}
