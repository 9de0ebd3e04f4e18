import { createStore, del, get, keys, set } from 'idb-keyval';

const fileStore = createStore('tilia-files', 'files');
const namesByUri = new Map();

const fetchBlob = async (uri) => (await fetch(uri)).blob();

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
  readTemporaryFile: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  getTemporaryFileSize: async (uri) => (await fetchBlob(uri)).size,
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  clearTemporaryFiles: async () => namesByUri.forEach((_name, uri) => URL.revokeObjectURL(uri)),
  createFormDataPart: async ({ uri, name, mediaType }) =>
    new File([await fetchBlob(uri)], name, { type: mediaType }),
};
