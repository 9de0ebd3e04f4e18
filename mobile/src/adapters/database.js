import { Mutex } from 'async-mutex';
import { openDatabaseAsync } from 'expo-sqlite';

const SCHEMA_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS encrypted_rows (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    file_ids TEXT NOT NULL,
    payload BLOB NOT NULL,
    PRIMARY KEY (collection, id)
  );`;

async function openConnection() {
  // By default a second attempt shares the native connection of the first, and Android closes that
  // connection when the first handle is garbage-collected.
  const connection = await openDatabaseAsync('tilia.db', { useNewConnection: true });
  await connection.execAsync(SCHEMA_SQL);
  return connection;
}

export function createDatabase() {
  // withTransactionAsync is not exclusive: without the mutex, a read could see uncommitted rows.
  const mutex = new Mutex();
  let connection = null;

  function runExclusive(task) {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection();
      return task();
    });
  }

  const selectRows = (sql, parameters = []) =>
    runExclusive(() => connection.getAllAsync(sql, parameters));

  async function applyChanges({ puts, deletes }) {
    for (const { collection, id } of deletes) {
      await connection.runAsync('DELETE FROM encrypted_rows WHERE collection = ? AND id = ?', [
        collection,
        id,
      ]);
    }
    for (const { collection, id, fileIds, payload } of puts) {
      await connection.runAsync(
        'INSERT OR REPLACE INTO encrypted_rows (collection, id, file_ids, payload) VALUES (?, ?, ?, ?)',
        [collection, id, JSON.stringify(fileIds), payload],
      );
    }
  }

  return {
    async readRow(collection, id) {
      const [row] = await selectRows(
        'SELECT payload FROM encrypted_rows WHERE collection = ? AND id = ?',
        [collection, id],
      );
      return row?.payload ?? null;
    },

    readRows: (collection) =>
      selectRows('SELECT id, payload FROM encrypted_rows WHERE collection = ?', [collection]),

    async readAllPayloads() {
      const rows = await selectRows('SELECT payload FROM encrypted_rows');
      return rows.map((row) => row.payload);
    },

    async listRowIds(collection) {
      const rows = await selectRows('SELECT id FROM encrypted_rows WHERE collection = ?', [
        collection,
      ]);
      return rows.map((row) => row.id);
    },

    async readFileReferences() {
      const rows = await selectRows(
        "SELECT collection, id, file_ids AS fileIds FROM encrypted_rows WHERE file_ids != '[]'",
      );
      return rows.map((row) => ({ ...row, fileIds: JSON.parse(row.fileIds) }));
    },

    /** Applies `deletes`, then `puts`, in one transaction. */
    writeRows: (changes) =>
      runExclusive(() => connection.withTransactionAsync(() => applyChanges(changes))),

    deleteAllRows: () =>
      runExclusive(() =>
        connection.execAsync('DELETE FROM encrypted_rows; PRAGMA wal_checkpoint(TRUNCATE);'),
      ),
  };
}
