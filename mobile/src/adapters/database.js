import { Mutex } from 'async-mutex';
import { openDatabaseAsync } from 'expo-sqlite';

// Only the payload is authenticated. The other columns form the row's header, which is stored twice
// more, so that two intact instances identify and replace a damaged one.
const HEADER_SQL = 'json_array(collection, id, file_ids)';

const CREATE_TABLE_SQL = `
  CREATE TABLE IF NOT EXISTS encrypted_rows (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    file_ids TEXT NOT NULL,
    payload BLOB NOT NULL,
    header_copy_1 TEXT,
    header_copy_2 TEXT,
    PRIMARY KEY (collection, id)
  );`;

const ADD_HEADER_COPIES_SQL = `
  ALTER TABLE encrypted_rows ADD COLUMN header_copy_1 TEXT;
  ALTER TABLE encrypted_rows ADD COLUMN header_copy_2 TEXT;`;

const FIND_HEADER_MISMATCH_SQL = `
  SELECT 1 FROM encrypted_rows
  WHERE header_copy_1 IS NOT ${HEADER_SQL} OR header_copy_2 IS NOT header_copy_1
  LIMIT 1`;

// An UPDATE of a damaged key fails with SQLITE_CORRUPT, because the index has no such entry.
// Of two rows with the same header, the one written last is kept.
const REBUILD_TABLE_SQL = `
  ALTER TABLE encrypted_rows RENAME TO previous_rows;
  ${CREATE_TABLE_SQL}
  INSERT OR REPLACE INTO encrypted_rows
    SELECT header ->> 0, header ->> 1, header ->> 2, payload, header, header
    FROM (
      SELECT rowid AS row_number, payload,
        iif(header_copy_1 = header_copy_2, header_copy_1, ${HEADER_SQL}) AS header
      FROM previous_rows
    )
    ORDER BY row_number;
  DROP TABLE previous_rows;`;

const PUT_ROW_SQL = `
  INSERT OR REPLACE INTO encrypted_rows
  VALUES (?1, ?2, ?3, ?4, json_array(?1, ?2, ?3), json_array(?1, ?2, ?3))`;

/** Also fills the header copies of a table from version 1.0.0, which has none. */
async function repairHeaders(connection) {
  const columns = await connection.getAllAsync('PRAGMA table_info(encrypted_rows)');
  if (!columns.some(({ name }) => name === 'header_copy_1')) {
    await connection.execAsync(ADD_HEADER_COPIES_SQL);
  }
  const mismatches = await connection.getAllAsync(FIND_HEADER_MISMATCH_SQL);
  if (mismatches.length > 0) await connection.execAsync(REBUILD_TABLE_SQL);
}

/** Returns null for malformed JSON, which a header that was damaged before its copy can hold. */
function parseFileIds(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function openConnection() {
  // By default a second attempt shares the native connection of the first, and Android closes that
  // connection when the first handle is garbage-collected.
  const connection = await openDatabaseAsync('tilia.db', { useNewConnection: true });
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;');
  await connection.execAsync(CREATE_TABLE_SQL);
  await connection.withTransactionAsync(() => repairHeaders(connection));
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

  // `runAsync` would prepare and finalize the statement for each row, which triples the native calls.
  async function executeForEach(sql, parameterLists) {
    if (parameterLists.length === 0) return;
    const statement = await connection.prepareAsync(sql);
    try {
      for (const parameters of parameterLists) await statement.executeAsync(parameters);
    } finally {
      await statement.finalizeAsync();
    }
  }

  async function applyChanges({ puts, deletes }) {
    await executeForEach(
      'DELETE FROM encrypted_rows WHERE collection = ? AND id = ?',
      deletes.map(({ collection, id }) => [collection, id]),
    );
    await executeForEach(
      PUT_ROW_SQL,
      puts.map(({ collection, id, fileIds, payload }) => [
        collection,
        id,
        JSON.stringify(fileIds),
        payload,
      ]),
    );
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
      return rows.map((row) => ({ ...row, fileIds: parseFileIds(row.fileIds) }));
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
