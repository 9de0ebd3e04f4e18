/** `share(sources)` acts as another app. A source is `{ name, mediaType, bytes }`. */
export function createFakeIncomingFiles(files) {
  const listeners = new Set();
  const pendingSources = [];

  const writeCopy = async ({ name, mediaType, bytes }) => ({
    uri: await files.writeTemporaryFile({ name, bytes }),
    name,
    mediaType,
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async consumeFiles(handleFiles) {
      if (pendingSources.length === 0) return;
      const copies = await Promise.all(pendingSources.splice(0).map(writeCopy));
      await handleFiles(copies);
      await Promise.all(copies.map(({ uri }) => files.deleteTemporaryFile(uri)));
    },
    async share(sources) {
      pendingSources.push(...sources);
      await Promise.all([...listeners].map((listener) => listener()));
    },
  };
}
