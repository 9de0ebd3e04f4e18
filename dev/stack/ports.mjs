import { once } from 'node:events';
import net from 'node:net';

import { UsageError } from './UsageError.mjs';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const MAX_PORT = 65535;

export const PORT_SETTINGS = {
  api: { variable: 'TILIA_API_PORT', defaultPort: 8000 },
  partner: { variable: 'TILIA_PARTNER_PORT', defaultPort: 8090 },
  smtp: { variable: 'TILIA_SMTP_PORT', defaultPort: 1025 },
  mail: { variable: 'TILIA_MAIL_PORT', defaultPort: 1080 },
  metro: { variable: 'TILIA_METRO_PORT', defaultPort: 8081 },
};

export function buildUrl(port, host = LOOPBACK_ADDRESS) {
  return `http://${host}:${port}`;
}

async function openServer(port) {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return server;
}

async function closeServer(server) {
  await once(server.close(), 'close');
}

function readPort({ variable, defaultPort }) {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new UsageError(`${variable}=${process.env[variable]} must be from 1 to ${MAX_PORT}.`);
  }
  return port;
}

export function getConfiguredPorts() {
  return Object.fromEntries(
    Object.entries(PORT_SETTINGS).map(([name, setting]) => [name, readPort(setting)]),
  );
}

export async function findFreePorts() {
  const names = Object.keys(PORT_SETTINGS);
  // Holding all servers open together makes the ports distinct.
  const servers = await Promise.all(names.map(() => openServer(0)));
  const entries = servers.map((server, index) => [names[index], server.address().port]);
  await Promise.all(servers.map(closeServer));
  return Object.fromEntries(entries);
}

export async function assertPortFree(name, port) {
  try {
    await closeServer(await openServer(port));
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new UsageError(
      `Port ${port} is in use. Stop the program that listens on it, or set ${PORT_SETTINGS[name].variable} to a free port.`,
    );
  }
}
