// A stack is the API with its dependencies: a database, MailDev and the partner stand-in.
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, loadInstallationId } from './database.mjs';
import { BACKEND_DIRECTORY, resolvePackageBinary, ROOT_DIRECTORY } from './paths.mjs';
import { assertPortFree, buildUrl, LOOPBACK_ADDRESS } from './ports.mjs';
import { findBackendPython, PYTHON_ENVIRONMENT, runAlembic } from './python.mjs';
import { createService } from './service.mjs';
import { loadBackendSettings } from './settings.mjs';

const PORT_NAMES = ['api', 'partner', 'smtp', 'mail'];

/** Returns the addresses and keys that clients need, as JSON-serializable data. */
export function buildEndpoints(ports, settings) {
  return {
    apiUrl: buildUrl(ports.api),
    partnerUrl: buildUrl(ports.partner),
    mailUrl: buildUrl(ports.mail),
    databaseUrl: settings.DATABASE_URL,
    backofficeApiKey: settings.BACKOFFICE_API_KEY,
    partnerApiKey: settings.PARTNER_API_KEY,
  };
}

/**
 * Checks the prerequisites and returns a stack that has not started yet.
 *
 * @param {object} options
 * @param {Record<string, number>} options.ports
 * @param {string} options.dataDirectory Holds uploaded files, e-mails and the partner's state.
 * @param {Record<string, string>} [options.settings] Overrides the server's settings.
 * @param {number} [options.workerCount] The number of API processes.
 * @param {string} [options.lanAddress] Makes the API and the partner reachable at this address.
 */
export async function createStack(options) {
  const { ports, dataDirectory, workerCount = 1, lanAddress } = options;
  for (const name of PORT_NAMES) await assertPortFree(name, ports[name]);
  const pythonPath = await findBackendPython();

  const listenAddress = lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const dataPaths = {
    storage: path.join(dataDirectory, 'storage'),
    mail: path.join(dataDirectory, 'mail'),
    partner: path.join(dataDirectory, 'partner.json'),
  };
  const settings = {
    ...loadBackendSettings(),
    STORAGE_DIRECTORY: dataPaths.storage,
    PUBLIC_URL: buildUrl(ports.api, lanAddress),
    PARTNER_URL: buildUrl(ports.partner),
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(ports.smtp),
    ...options.settings,
  };
  const endpoints = buildEndpoints(ports, settings);

  const services = {
    api: createService({
      name: 'The API',
      command: pythonPath,
      args: [
        ['-m', 'uvicorn', 'tilia.main:create_app', '--factory', '--log-level', 'warning'],
        ['--host', listenAddress, '--port', ports.api, '--workers', workerCount],
      ].flat(),
      cwd: BACKEND_DIRECTORY,
      env: { ...PYTHON_ENVIRONMENT, ...settings },
      healthUrl: `${endpoints.apiUrl}/health`,
    }),
    mail: createService({
      name: 'MailDev',
      command: process.execPath,
      args: [
        [resolvePackageBinary('maildev'), '--silent', '--mail-directory', dataPaths.mail],
        ['--ip', LOOPBACK_ADDRESS, '--smtp', ports.smtp, '--web', ports.mail],
      ].flat(),
      healthUrl: `${endpoints.mailUrl}/healthz`,
    }),
    partner: createService({
      name: 'The partner stand-in',
      command: process.execPath,
      args: [path.join(ROOT_DIRECTORY, 'dev/partner/server.mjs')],
      env: {
        HOST: listenAddress,
        PORT: String(ports.partner),
        PUBLIC_URL: buildUrl(ports.partner, lanAddress),
        API_KEY: settings.PARTNER_API_KEY,
        STATE_PATH: dataPaths.partner,
      },
      healthUrl: `${endpoints.partnerUrl}/health`,
    }),
  };

  return {
    endpoints,
    settings,
    services,

    async start() {
      await createDatabaseIfMissing(endpoints.databaseUrl);
      await runAlembic(pythonPath, endpoints.databaseUrl, ['upgrade', 'head']);
      // A second checkout shares the database but not its files, which the API would refuse.
      const markerName = `installation-${await loadInstallationId(endpoints.databaseUrl)}`;
      await mkdir(path.join(dataPaths.storage, markerName), { recursive: true });
      await Promise.all(Object.values(services).map((service) => service.start()));
    },

    async stop() {
      // The API stops first, so that its jobs do not log the other two as unreachable.
      await services.api.stop();
      await Promise.all([services.mail.stop(), services.partner.stop()]);
    },

    async deleteData() {
      await dropDatabase(endpoints.databaseUrl);
      for (const dataPath of Object.values(dataPaths)) {
        await rm(dataPath, { recursive: true, force: true });
      }
    },
  };
}
