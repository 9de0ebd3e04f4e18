import { readFileSync } from 'node:fs';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';

import { acceptUpload } from './factories/submissions';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { openMemoryConnection } from './fakes/sqliteConnection';
import { createFakeSyncServer } from './fakes/syncServer';
import { launchServices } from './launchServices';
import { mockAccountRoutes, unlockTestDevice } from './signInTestAccount';
import { createDatabase } from '../src/adapters/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

export const FROZEN_DATE = new Date('2027-01-12T09:00:00+01:00');
export const FROZEN_STATEMENT_ID = '3e1f7c52-8b04-4d6a-9c37-2a5b6d8e9f10';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures/release1', name));
const readJsonFixture = (name) => JSON.parse(readFixture(`${name}.json`).toString());
const decodeBase64 = (text) => new Uint8Array(Buffer.from(text, 'base64'));

/** `name` is 'phoneA', 'phoneB' or 'merged'. */
export const readExpectedState = (name) => readJsonFixture(`${name}.expected`);

/** Stops `Date` at FROZEN_DATE. The timers stay real. */
export function freezeDate() {
  jest.useFakeTimers({
    now: FROZEN_DATE,
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

export function createFrozenSyncServer() {
  const { blob, etag, files } = readJsonFixture('cloud');
  const syncServer = createFakeSyncServer();
  syncServer.blob = { bytes: decodeBase64(blob), etag };
  for (const [id, text] of Object.entries(files))
    syncServer.attachments.set(id, decodeBase64(text));
  return syncServer;
}

export const readFrozenDatabaseBytes = (name) => new Uint8Array(readFixture(`${name}.db`));

async function openFrozenDatabase(name, connection) {
  openDatabaseAsync.mockResolvedValueOnce(
    connection ?? (await openMemoryConnection({ fileBytes: readFrozenDatabaseBytes(name) })),
  );
  const database = createDatabase();
  // The adapter connects at its first query, which must precede the next phone's.
  await database.listRowIds('storage');
  return database;
}

/**
 * Returns the adapters of 'phoneA' or 'phoneB' as release 1.0.0 left it. The phone is offline.
 * A SQLite `connection` replaces its database.
 */
export async function createFrozenAdapters(name, { connection } = {}) {
  const { files, preferences, secrets } = readJsonFixture(name);
  const adapters = createFakeAdapters({ database: await openFrozenDatabase(name, connection) });
  for (const [id, text] of Object.entries(files)) {
    await adapters.files.writeStoredFile(id, decodeBase64(text));
  }
  for (const item of Object.entries(preferences)) await adapters.preferenceStorage.setItem(...item);
  for (const item of Object.entries(secrets)) await adapters.secureStore.setItem(...item);
  adapters.network.emit(false);
  mockAccountRoutes(adapters.server);
  return adapters;
}

/** Launches the current services on a frozen phone, unlocked and offline. */
export async function launchFrozenPhone(name, syncServer = createFrozenSyncServer()) {
  const adapters = await createFrozenAdapters(name);
  const connection = syncServer.connect(adapters.server);
  const services = await launchServices(adapters);
  await unlockTestDevice(services);
  await services.record.waitUntilLoaded();
  return { ...services, connection, syncServer };
}

/** Ends airplane mode, and waits until the queued submissions are sent. */
export async function connectPhone(phone) {
  phone.adapters.server.onPost('/submissions').reply(acceptUpload);
  phone.adapters.network.emit(true);
  await waitFor(() => {
    const { submissions } = phone.uploadQueue.store.getState();
    expect(submissions.filter(({ status }) => status !== 'sent')).toEqual([]);
  });
}
