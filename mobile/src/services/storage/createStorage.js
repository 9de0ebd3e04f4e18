import { base64 } from '@scure/base';
import { Mutex } from 'async-mutex';

import { createFileReferenceIndex } from './createFileReferenceIndex';
import { openDeviceCipher } from './openDeviceCipher';
import { getLatestVersion, runMigrations } from './runMigrations';
import { deleteSecrets, migrateRefreshToken } from './secrets';
import { AppError } from '../../utils/AppError';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

const FILE_KEY_LENGTH = 32;

/**
 * @typedef {{ id: string, key: string, byteCount: number }} StoredFile
 * @typedef {{ collection: string, id: string, value: unknown, fileIds?: string[] }} RowPut
 */

/**
 * Encrypted rows, encrypted files and keystore secrets.
 *
 * Collection names, row ids and file ids are stored in plaintext and must hold no personal data.
 * A file exists for as long as some row lists it in `fileIds`.
 * `open` applies `migrations` and `caches` as `runMigrations` describes.
 */
export function createStorage({
  crypto,
  database,
  files,
  secureStore,
  migrations = [],
  caches = [],
}) {
  const writeMutex = new Mutex();
  const fileReferences = createFileReferenceIndex();
  let cipher = null;
  let isErased = false;

  // Writes run in call order. Work still in flight at `erase` must not reach the next account.
  function runWrite(write) {
    return writeMutex.runExclusive(async () => {
      if (isErased) throw new AppError('storage_write_failed', 'The storage was erased');
      try {
        return await write();
      } catch (cause) {
        throw new AppError('storage_write_failed', 'A write to the device storage failed', {
          cause,
        });
      }
    });
  }

  // A file that cannot be deleted now is an orphan, which the next `open` deletes.
  const deleteFiles = (fileIds) =>
    Promise.allSettled(fileIds.map((id) => files.deleteStoredFile(id)));

  async function open() {
    const latestVersion = getLatestVersion(migrations);
    cipher = await openDeviceCipher({ crypto, database, secureStore, latestVersion });
    fileReferences.updateRows(await database.readFileReferences());
    await runMigrations({
      storage: { readRow, readFullRows, listRowIds, commit },
      migrations,
      caches,
    });
    await migrateRefreshToken(secureStore);
    const storedFileIds = await files.listStoredFileIds();
    await deleteFiles(storedFileIds.filter((id) => !fileReferences.isReferenced(id)));
  }

  /** Returns the row's value, or null if there is no such row. */
  async function readRow(collection, id) {
    const payload = await database.readRow(collection, id);
    return payload ? cipher.decryptValue(payload) : null;
  }

  /** Returns the values of a collection in no particular order, without blocking the UI. */
  async function readRows(collection) {
    return mapWithoutBlocking(await database.readRows(collection), cipher.decryptValue);
  }

  const listRowIds = (collection) => database.listRowIds(collection);

  /** @returns {Promise<RowPut[]>} The rows of a collection, in the shape that `commit` takes. */
  async function readFullRows(collection) {
    const ids = await listRowIds(collection);
    const payloads = await Promise.all(ids.map((id) => database.readRow(collection, id)));
    return mapWithoutBlocking(ids, (id, index) => ({
      collection,
      id,
      value: cipher.decryptValue(payloads[index]),
      fileIds: fileReferences.listFileIds({ collection, id }),
    }));
  }

  /**
   * Applies all changes in one transaction, then deletes the files that no row refers to any more.
   *
   * @param {{ puts?: RowPut[], deletes?: { collection: string, id: string }[] }} changes
   */
  function commit({ puts = [], deletes = [] }) {
    return runWrite(async () => {
      const payloads = await cipher.encryptValues(puts.map((put) => put.value));
      const encryptedPuts = puts.map(({ collection, id, fileIds = [] }, index) => ({
        collection,
        id,
        fileIds,
        payload: payloads[index],
      }));
      await database.writeRows({ puts: encryptedPuts, deletes });
      const deletedRows = deletes.map(({ collection, id }) => ({ collection, id }));
      await deleteFiles(fileReferences.updateRows([...deletedRows, ...encryptedPuts]));
    });
  }

  const writeEncryptedFile = (id, ciphertext) =>
    runWrite(() => files.writeStoredFile(id, ciphertext));

  /** @returns {Promise<StoredFile>} The descriptor to keep in the row that owns the file. */
  async function writeFile(bytes) {
    const id = crypto.createUuid();
    const key = await crypto.getRandomBytes(FILE_KEY_LENGTH);
    await writeEncryptedFile(id, await crypto.encryptBytes(bytes, key));
    return { id, key: base64.encode(key), byteCount: bytes.length };
  }

  /** @param {StoredFile} storedFile */
  async function readFile({ id, key }) {
    try {
      return await crypto.decryptBytes(await files.readStoredFile(id), base64.decode(key));
    } catch (cause) {
      throw new AppError('file_unreadable', `The stored file id=${id} is missing or damaged`, {
        cause,
      });
    }
  }

  /** Deletes every row, secret and file. This instance accepts no write afterwards. */
  function erase() {
    return writeMutex.runExclusive(async () => {
      // Rows go first: after an interruption, `open` finds none and deletes the rest.
      await database.deleteAllRows();
      isErased = true;
      await deleteSecrets(secureStore);
      await deleteFiles(await files.listStoredFileIds());
    });
  }

  return {
    open,
    erase,
    readRow,
    readRows,
    listRowIds,
    commit,
    writeFile,
    readFile,
    writeEncryptedFile,
    readEncryptedFile: (id) => files.readStoredFile(id),
    listFileIds: () => files.listStoredFileIds(),
    secrets: {
      getItem: async (name) => (isErased ? null : secureStore.getItem(name)),
      setItem: (name, value) => runWrite(() => secureStore.setItem(name, value)),
      deleteItem: (name) => runWrite(() => secureStore.deleteItem(name)),
    },
  };
}
