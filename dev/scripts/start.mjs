// Runs the development stack until Ctrl-C, or until one of its processes exits.
import { readdirSync } from 'node:fs';
import os from 'node:os';

import { Argument, program } from 'commander';

import { formatLogins } from '../seed/logins.mjs';
import { seedDatabase } from '../seed/seed.mjs';
import { DATA_DIRECTORY, resolvePackageBinary, ROOT_DIRECTORY } from '../stack/paths.mjs';
import { assertPortFree, buildUrl, getConfiguredPorts, LOOPBACK_ADDRESS } from '../stack/ports.mjs';
import { createService } from '../stack/service.mjs';
import { EXPO_ENVIRONMENT } from '../stack/settings.mjs';
import { createStack } from '../stack/stack.mjs';
import { UsageError } from '../stack/UsageError.mjs';

const EXPO_ARGUMENTS = {
  preview: ['dev/preview', '--localhost'],
  phone: ['dev', '--dev-client', '--lan'],
};

function findLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.TILIA_LAN_ADDRESS || lanInterface?.address;
  if (!address) {
    throw new UsageError(
      "This computer has no LAN address. Join the phone's network, or set TILIA_LAN_ADDRESS.",
    );
  }
  return address;
}

function createMetroService(target, ports, lanAddress) {
  const apiUrl = buildUrl(ports.api, lanAddress ?? 'localhost');
  const addressVariables = lanAddress
    ? { TILIA_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress }
    : { EXPO_PUBLIC_TILIA_API_URL: apiUrl };
  return createService({
    name: 'Metro',
    command: process.execPath,
    args: [resolvePackageBinary('expo'), 'start', ...EXPO_ARGUMENTS[target], '--port', ports.metro],
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...addressVariables },
    // Expo's terminal interface shows the QR code that a phone scans.
    isInteractive: target === 'phone',
    healthUrl: `${buildUrl(ports.metro)}/status`,
  });
}

function printSummary(target, stack, previewUrl) {
  const lines = [
    '',
    'Tilia is running. Press Ctrl-C to stop it.',
    '',
    ...(target === 'preview'
      ? [`  App preview  ${previewUrl} (the first load takes a minute or two)`]
      : []),
    `  API          ${stack.settings.PUBLIC_URL}`,
    `  E-mail       ${stack.endpoints.mailUrl}`,
    '',
    formatLogins(),
  ];
  console.log(lines.join('\n'));
}

// A second checkout finds the first one's database, but not its files.
function warnAboutMissingFiles(storageDirectory) {
  if (readdirSync(storageDirectory).some((name) => !name.startsWith('installation-'))) return;
  console.warn(
    `The database refers to files that are not in ${storageDirectory}, so documents will not open. To recreate both, run: npm run dev -- --reset`,
  );
}

async function waitForServiceExit(service) {
  // Metro reads Ctrl-C from the terminal as a key, and then exits with 0.
  if ((await service.waitForExit()) !== 0) {
    throw new UsageError(`${service.name} stopped unexpectedly. See its output above.`);
  }
}

async function runStack(target, { reset }) {
  const ports = getConfiguredPorts();
  const lanAddress = target === 'phone' ? findLanAddress() : undefined;
  const metro = target === 'backend' ? null : createMetroService(target, ports, lanAddress);
  if (metro) await assertPortFree('metro', ports.metro);

  const previewUrls = ['localhost', LOOPBACK_ADDRESS].map((host) => buildUrl(ports.metro, host));
  const stack = await createStack({
    ports,
    lanAddress,
    dataDirectory: DATA_DIRECTORY,
    settings: { CORS_ORIGINS: JSON.stringify(previewUrls) },
  });

  async function runServices() {
    if (reset) await stack.deleteData();
    await stack.start();
    await seedDatabase(stack.endpoints);
    await metro?.start();
    printSummary(target, stack, previewUrls[0]);
    warnAboutMissingFiles(stack.settings.STORAGE_DIRECTORY);
    const services = [...Object.values(stack.services), metro].filter(Boolean);
    await Promise.race(services.map(waitForServiceExit));
  }

  // The listeners stay registered, because npm forwards a second copy of the terminal's signal.
  const signalPromise = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  try {
    await Promise.race([runServices(), signalPromise]);
  } finally {
    await stack.stop();
    await metro?.stop();
  }
}

try {
  await program
    .addArgument(new Argument('<target>').choices(['preview', 'backend', 'phone']))
    .option('--reset', 'delete the database at DATABASE_URL and its files first')
    .action(runStack)
    .parseAsync();
  // An interrupted start-up must not continue in the background.
  process.exit();
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  program.error(error.message);
}
