import { base64 } from '@scure/base';
import { Mutex } from 'async-mutex';

import { createDamageRegistry } from './createDamageRegistry';
import { createFileReferenceIndex } from './createFileReferenceIndex';
import { openDeviceCipher } from './openDeviceCipher';
import { readFileReferences } from './readFileReferences';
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
 * A read treats a row that fails decryption as absent, and lists it in `damageStore`.
 * `open` applies `migrations` and `caches` as `runMigrations` describes.
 */
export function createStorage({
  crashReporter,
  crypto,
  database,
  files,
  secureStore,
  migrations = [],
  caches = [],
}) {
  const writeMutex = new Mutex();
  const fileReferences = createFileReferenceIndex();
  const damageRegistry = createDamageRegistry({ fileReferences, readDecryptedRows, writeChanges });
  const unreadableFileListeners = new Set();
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
    const storedFileIds = await files.listStoredFileIds();
    fileReferences.updateRows(await readFileReferences({ cipher, database, storedFileIds }));
    await damageRegistry.load();
    await runMigrations({
      storage: { readRow, readFullRows, listRowIds, commit },
      migrations,
      caches,
    });
    await migrateRefreshToken(secureStore);
    await deleteFiles(storedFileIds.filter((id) => !fileReferences.isReferenced(id)));
  }

  /** The `value` of a row that fails decryption is undefined. */
  async function readDecryptedRows(collection) {
    return mapWithoutBlocking(await database.readRows(collection), ({ id, payload }) => ({
      id,
      value: cipher.decryptValue(payload),
    }));
  }

  /** Moves rows to the damage registry. Those of a cache are deleted, since the server has them. */
  function setRowsAside(collection, ids) {
    return runWrite(async () => {
      // A write or another read may have replaced or moved a row since it was read.
      const payloads = await Promise.all(ids.map((id) => database.readRow(collection, id)));
      const rows = ids
        .map((id, index) => ({ collection, id, payload: payloads[index] }))
        .filter(({ payload }) => payload && cipher.decryptValue(payload) === undefined);
      if (rows.length === 0) return;
      crashReporter.recordError(
        'storage_row_damaged',
        new Error(`rowCount=${rows.length} rows of collection=${collection} fail decryption`),
      );
      const isCache = caches.some((cache) => cache.collection === collection);
      await (isCache ? writeChanges({ deletes: rows }) : damageRegistry.addRows(rows));
    });
  }

  /** Returns the row's value, or null if the row is missing or damaged. */
  async function readRow(collection, id) {
    const payload = await database.readRow(collection, id);
    const value = payload ? cipher.decryptValue(payload) : null;
    if (value === undefined) await setRowsAside(collection, [id]);
    return value ?? null;
  }

  async function readIntactRows(collection) {
    const rows = await readDecryptedRows(collection);
    const damagedIds = rows.filter((row) => row.value === undefined).map((row) => row.id);
    if (damagedIds.length > 0) await setRowsAside(collection, damagedIds);
    return rows.filter((row) => row.value !== undefined);
  }

  /** Returns the values of a collection in no particular order, without blocking the UI. */
  const readRows = async (collection) => (await readIntactRows(collection)).map((row) => row.value);

  const listRowIds = (collection) => database.listRowIds(collection);

  /** @returns {Promise<RowPut[]>} The rows of a collection, in the shape that `commit` takes. */
  async function readFullRows(collection) {
    return (await readIntactRows(collection)).map(({ id, value }) => ({
      collection,
      id,
      value,
      fileIds: fileReferences.listFileIds({ collection, id }),
    }));
  }

  async function writeChanges({ puts = [], deletes = [] }) {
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
  }

  /**
   * Applies all changes in one transaction, then deletes the files that no row refers to any more.
   *
   * @param {{ puts?: RowPut[], deletes?: { collection: string, id: string }[] }} changes
   */
  const commit = (changes) => runWrite(() => writeChanges(changes));

  /** Replaces a file of the same `id`, which the adapter's write does not. */
  const writeEncryptedFile = (id, ciphertext) =>
    runWrite(async () => {
      await files.deleteStoredFile(id);
      await files.writeStoredFile(id, ciphertext);
    });

  /** @returns {Promise<StoredFile>} The descriptor to keep in the row that owns the file. */
  async function writeFile(bytes) {
    const id = crypto.createUuid();
    const key = await crypto.getRandomBytes(FILE_KEY_LENGTH);
    const ciphertext = await crypto.encryptBytes(bytes, key);
    await runWrite(() => files.writeStoredFile(id, ciphertext));
    return { id, key: base64.encode(key), byteCount: bytes.length };
  }

  /** @param {StoredFile} storedFile */
  async function readFile({ id, key }) {
    try {
      return await crypto.decryptBytes(await files.readStoredFile(id), base64.decode(key));
    } catch (cause) {
      unreadableFileListeners.forEach((listener) => listener(id));
      throw new AppError('file_unreadable', `The stored file id=${id} is missing or damaged`, {
        cause,
      });
    }
  }

  /** Calls `listener(fileId)` whenever `readFile` fails. */
  function subscribeToUnreadableFiles(listener) {
    unreadableFileListeners.add(listener);
    return () => unreadableFileListeners.delete(listener);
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
    readFullRows,
    listRowIds,
    commit,
    damageStore: damageRegistry.store,
    checkDamagedRows: (rows, options) => runWrite(() => damageRegistry.checkRows(rows, options)),
    dismissDamagedRows: (rows) => runWrite(() => damageRegistry.dismissRows(rows)),
    listDamagedRowFileIds: damageRegistry.listFileIds,
    writeFile,
    readFile,
    subscribeToUnreadableFiles,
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
