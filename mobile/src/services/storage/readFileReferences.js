/**
 * Returns the rows that refer to files. `fileIds` is not authenticated, so a list that is malformed
 * or names a missing file is completed with the `storedFileIds` that occur in the row's value.
 */
export async function readFileReferences({ cipher, database, storedFileIds }) {
  const storedIds = new Set(storedFileIds);
  const isStored = (fileId) => storedIds.has(fileId);

  async function completeFileIds({ collection, id, fileIds }) {
    const payload = await database.readRow(collection, id);
    const value = payload && cipher.decryptValue(payload);
    const strings = JSON.stringify([id, value]).split('"');
    const completedIds = new Set([...(fileIds ?? []), ...strings.filter(isStored)]);
    return { collection, id, fileIds: [...completedIds] };
  }

  const rows = await database.readFileReferences();
  return Promise.all(
    rows.map((row) => (row.fileIds?.every(isStored) ? row : completeFileIds(row))),
  );
}
