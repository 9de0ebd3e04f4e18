import pg from 'pg';

import { UsageError } from './UsageError.mjs';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAINTENANCE_DATABASE = 'postgres';
const INSUFFICIENT_PRIVILEGE = '42501';

function parseDatabaseUrl(databaseUrl) {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new UsageError(
      'DATABASE_URL must have the form postgresql://user:password@host:port/database.',
    );
  }
  return url;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Calls `callback` with a connected pg client, and disconnects afterwards. */
export async function withDatabaseClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error) => {
      throw new UsageError(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL=postgresql://user:password@host:port/tilia.`,
      );
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}

function withMaintenanceClient(databaseUrl, callback) {
  return withDatabaseClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), callback);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount > 0) return;
    await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`).catch((error) => {
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new UsageError(
        `The PostgreSQL role "${client.user}" may not create the database "${name}". Grant it CREATEDB, or name another role in DATABASE_URL.`,
      );
    });
  });
}

/** Returns the id that names the storage marker, and creates it if the API has never started. */
export function loadInstallationId(databaseUrl) {
  return withDatabaseClient(databaseUrl, async (client) => {
    await client.query(
      'INSERT INTO installation (id, is_singleton) VALUES (gen_random_uuid(), true) ON CONFLICT DO NOTHING',
    );
    return (await client.query('SELECT id FROM installation')).rows[0].id;
  });
}

export async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async (client) => {
    // WITH (FORCE) fails for a role without superuser rights while autovacuum runs.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
