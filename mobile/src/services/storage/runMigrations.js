import { AppError } from '../../utils/AppError';

export const FIRST_FORMAT_VERSION = 1;

/** Holds `{ version }`, the format version of all other rows. */
export const FORMAT_ROW = { collection: 'storage', id: 'format' };

/**
 * @typedef {import('./createStorage').RowPut} Row
 * @typedef {{ puts?: Row[], deletes?: { collection: string, id: string }[] }} Changes
 *
 * @typedef {object} Migration Converts the rows of the previous format version.
 * @property {number} version The resulting format version.
 * @property {(source: { readRows: (collection: string) => Promise<Row[]> }) => Promise<Changes>} buildChanges
 *   Must write nothing itself. A put replaces the row's `fileIds`, which `readRows` includes.
 *   Must leave converted rows intact: after damage to the format row, every migration runs again.
 *
 * @typedef {object} Cache A collection that a migration drops, because the server has its content.
 * @property {string} collection
 * @property {(id: string) => boolean} isRetained Exempts a row.
 */

export const getLatestVersion = (migrations) => migrations.at(-1)?.version ?? FIRST_FORMAT_VERSION;

async function listCacheDeletes(storage, caches) {
  const deletes = [];
  for (const { collection, isRetained } of caches) {
    const ids = await storage.listRowIds(collection);
    deletes.push(...ids.filter((id) => !isRetained(id)).map((id) => ({ collection, id })));
  }
  return deletes;
}

/**
 * Runs the `migrations` that are newer than the stored version. Each is one transaction with its
 * version, so the open that follows a kill resumes with the interrupted migration.
 *
 * @param {{ storage: object, migrations: Migration[], caches: Cache[] }} options
 */
export async function runMigrations({ storage, migrations, caches }) {
  const { version: storedVersion } = await storage.readRow(FORMAT_ROW.collection, FORMAT_ROW.id);
  const latestVersion = getLatestVersion(migrations);
  if (storedVersion > latestVersion) {
    throw new AppError(
      'storage_format_newer',
      `storedVersion=${storedVersion} exceeds latestVersion=${latestVersion}`,
    );
  }

  const pendingMigrations = migrations.filter(({ version }) => version > storedVersion);
  for (const { version, buildChanges } of pendingMigrations) {
    const { puts = [], deletes = [] } = await buildChanges({ readRows: storage.readFullRows });
    await storage.commit({
      puts: [...puts, { ...FORMAT_ROW, value: { version } }],
      deletes: [...deletes, ...(await listCacheDeletes(storage, caches))],
    });
  }
}
