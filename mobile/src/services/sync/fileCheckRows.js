// Stores a `FileCheck`. Each remote file is the id of an empty row, so a read decrypts none of them
// and a write encrypts only those that changed.
const REVISION_ROW = { collection: 'sync', id: 'fileCheckRevision' };
const REMOTE_STATES = ['listed', 'unreadable'];

const getCollection = (remoteState) => `syncRemoteFiles/${remoteState}`;

/** @returns {Promise<import('../../domain/sync/syncStatus').FileCheck>} */
export async function readFileCheck(storage) {
  const remoteFiles = {};
  for (const remoteState of REMOTE_STATES) {
    for (const id of await storage.listRowIds(getCollection(remoteState)))
      remoteFiles[id] = remoteState;
  }
  return { revision: await storage.readRow(REVISION_ROW.collection, REVISION_ROW.id), remoteFiles };
}

function listRowsMissingFrom(remoteFiles, otherFiles) {
  return Object.keys(remoteFiles)
    .filter((id) => remoteFiles[id] !== otherFiles[id])
    .map((id) => ({ collection: getCollection(remoteFiles[id]), id, value: null }));
}

export async function saveFileCheck(storage, { revision, remoteFiles }) {
  const { remoteFiles: storedFiles } = await readFileCheck(storage);
  await storage.commit({
    puts: [{ ...REVISION_ROW, value: revision }, ...listRowsMissingFrom(remoteFiles, storedFiles)],
    deletes: listRowsMissingFrom(storedFiles, remoteFiles),
  });
}
