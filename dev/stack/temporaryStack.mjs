import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { dropDatabase, replaceDatabaseName } from './database.mjs';
import { findFreePorts } from './ports.mjs';
import { loadBackendSettings } from './settings.mjs';
import { createStack } from './stack.mjs';

/** Returns free ports, an unused database URL and an unused directory, and their cleanup. */
export async function allocateTemporaryResources() {
  const name = `tilia_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(loadBackendSettings().DATABASE_URL, name);
  const dataDirectory = path.join(os.tmpdir(), name);
  return {
    ports: await findFreePorts(),
    databaseUrl,
    dataDirectory,
    async release() {
      await rm(dataDirectory, { recursive: true, force: true });
      await dropDatabase(databaseUrl);
    },
  };
}

/** Starts a stack with an empty database on free ports. Its `stop` also deletes all its data. */
export async function startTemporaryStack({ workerCount, settings } = {}) {
  const { ports, databaseUrl, dataDirectory, release } = await allocateTemporaryResources();
  const stack = await createStack({
    ports,
    dataDirectory,
    workerCount,
    settings: { ...settings, DATABASE_URL: databaseUrl },
  });

  async function stop() {
    await stack.stop();
    await release();
  }

  try {
    await stack.start();
  } catch (error) {
    await stop();
    throw error;
  }
  return { endpoints: stack.endpoints, settings: stack.settings, services: stack.services, stop };
}
