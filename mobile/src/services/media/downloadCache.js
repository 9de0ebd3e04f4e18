const COLLECTION = 'downloads';

/** Returns the row that makes `storedFile` the cached response of the API path `url`. */
export function buildDownloadRow(url, { id, key, byteCount }) {
  return { collection: COLLECTION, id: url, value: { id, key, byteCount }, fileIds: [id] };
}

/** Downloads immutable files once and keeps them encrypted, so that they open offline. */
export function createDownloadCache({ api, storage, crashReporter }) {
  const pendingReads = new Map();

  // The server has the original, so a failing cache only costs a download.
  async function ignoreCacheFailure(operation) {
    try {
      return await operation();
    } catch (error) {
      crashReporter.recordError('download_cache', error);
      return null;
    }
  }

  async function readOrDownload(url) {
    const cachedBytes = await ignoreCacheFailure(async () => {
      const storedFile = await storage.readRow(COLLECTION, url);
      return storedFile && storage.readFile(storedFile);
    });
    if (cachedBytes) return cachedBytes;

    const bytes = await api.downloadBytes(url);
    await ignoreCacheFailure(async () =>
      storage.commit({ puts: [buildDownloadRow(url, await storage.writeFile(bytes))] }),
    );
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

  return { readBytes };
}
