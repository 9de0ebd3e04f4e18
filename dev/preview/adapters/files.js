import { createStore, del, get, keys, set } from 'idb-keyval';

const fileStore = createStore('tilia-files', 'files');
const namesByUri = new Map();

// An object URL is immutable, so the parts that were appended to its file are kept beside it.
const appendedPartsByUri = new Map();

export async function fetchBlob(uri) {
  const blob = await (await fetch(uri)).blob();
  return appendedPartsByUri.has(uri) ? new Blob([blob, ...appendedPartsByUri.get(uri)]) : blob;
}

function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
  appendedPartsByUri.delete(uri);
}

export const getTemporaryFileName = (uri) => namesByUri.get(uri);

/** Stored files live in IndexedDB; temporary files are object URLs. */
export const files = {
  writeStoredFile: (id, bytes) => set(id, bytes, fileStore),
  async readStoredFile(id) {
    const bytes = await get(id, fileStore);
    if (!bytes) throw new Error(`The stored file id=${id} does not exist`);
    return bytes;
  },
  deleteStoredFile: (id) => del(id, fileStore),
  listStoredFileIds: () => keys(fileStore),

  async writeTemporaryFile({ name, bytes }) {
    const uri = URL.createObjectURL(new Blob([bytes]));
    namesByUri.set(uri, name);
    return uri;
  },
  async appendToTemporaryFile(uri, bytes) {
    if (!appendedPartsByUri.has(uri)) appendedPartsByUri.set(uri, []);
    appendedPartsByUri.get(uri).push(new Blob([bytes]));
  },
  readTemporaryFile: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  getTemporaryFileSize: async (uri) => (await fetchBlob(uri)).size,
  deleteTemporaryFile: async (uri) => deleteTemporaryFile(uri),
  clearTemporaryFiles: async () => namesByUri.forEach((_name, uri) => deleteTemporaryFile(uri)),
  createFormDataPart: async ({ uri, name, mediaType }) =>
    new File([await fetchBlob(uri)], name, { type: mediaType }),
};
