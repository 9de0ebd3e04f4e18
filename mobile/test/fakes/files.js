import { randomUUID } from 'node:crypto';

function getExistingFile(files, key) {
  if (!files.has(key)) throw new Error(`The file ${key} does not exist`);
  return files.get(key);
}

/** `storedFiles` (by id) and `temporaryFiles` (by URI) expose the raw bytes. */
export function createFakeFiles() {
  const storedFiles = new Map();
  const temporaryFiles = new Map();

  return {
    storedFiles,
    temporaryFiles,
    writeStoredFile: async (id, bytes) => void storedFiles.set(id, bytes),
    readStoredFile: async (id) => getExistingFile(storedFiles, id),
    deleteStoredFile: async (id) => void storedFiles.delete(id),
    listStoredFileIds: async () => [...storedFiles.keys()],

    async writeTemporaryFile({ name, bytes }) {
      const uri = `file:///cache/${randomUUID()}/${name}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    async appendToTemporaryFile(uri, bytes) {
      const content = Buffer.concat([getExistingFile(temporaryFiles, uri), bytes]);
      temporaryFiles.set(uri, new Uint8Array(content));
    },
    readTemporaryFile: async (uri) => getExistingFile(temporaryFiles, uri),
    getTemporaryFileSize: async (uri) => getExistingFile(temporaryFiles, uri).length,
    deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
    clearTemporaryFiles: async () => temporaryFiles.clear(),
    createFormDataPart: async ({ uri, name, mediaType }) =>
      new File([getExistingFile(temporaryFiles, uri)], name, { type: mediaType }),
  };
}
