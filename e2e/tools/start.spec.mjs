import { execFileSync } from 'node:child_process';

import { signInPolicyholder } from '../../dev/clients/policyholder.mjs';
import { FULL_ACCOUNT, PASSWORD } from '../../dev/seed/contracts.mjs';
import { STATEMENTS, SUBMISSIONS } from '../../dev/seed/history.mjs';
import { withDatabaseClient } from '../../dev/stack/database.mjs';
import { assertPortFree, buildUrl, PORT_SETTINGS } from '../../dev/stack/ports.mjs';
import { allocateTemporaryResources } from '../../dev/stack/temporaryStack.mjs';
import { waitUntil } from '../../dev/stack/waitUntil.mjs';
import { test as baseTest, expect } from '../support/fixtures.mjs';
import { spawnScript } from '../support/script.mjs';

const READY_TEXT = 'Tilia is running';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  resources: async ({}, provide) => {
    const resources = await allocateTemporaryResources();
    await provide(resources);
    await resources.release();
  },

  startBackend: async ({ resources }, provide) => {
    const env = {
      DATABASE_URL: resources.databaseUrl,
      TILIA_DATA_DIRECTORY: resources.dataDirectory,
    };
    for (const [name, port] of Object.entries(resources.ports))
      env[PORT_SETTINGS[name].variable] = port;

    let script;
    await provide((overrides) => {
      script = spawnScript('dev/scripts/start.mjs', ['backend'], { ...env, ...overrides });
      return script;
    });
    await script?.interrupt();
  },
});

function signInSampleAccount({ ports }) {
  return signInPolicyholder({ apiUrl: buildUrl(ports.api) }, FULL_ACCOUNT.userId, PASSWORD);
}

function waitForFirstStatement({ databaseUrl }) {
  return withDatabaseClient(databaseUrl, (database) =>
    waitUntil(async () => (await database.query('SELECT FROM statements')).rowCount > 0, {
      description: 'the first statement',
      timeoutMs: 120_000,
    }),
  );
}

async function expectFailure(script, expectedLine) {
  const { exitCode, stderr } = await script.result;
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(expectedLine)]);
  expect(exitCode).toBe(1);
}

test('prints installation instructions when Poetry is not on PATH', async ({ startBackend }) => {
  const script = startBackend({ PATH: test.info().outputPath('empty') });

  await expectFailure(script, /^Poetry is not on PATH\. Install it/);
});

test("prints the install command when the server's packages are missing", async ({
  startBackend,
}) => {
  const emptyEnvironment = test.info().outputPath('venv');
  execFileSync('python3', ['-m', 'venv', '--without-pip', emptyEnvironment]);

  const script = startBackend({ VIRTUAL_ENV: emptyEnvironment });

  await expectFailure(script, /packages are not installed\. Run: poetry -C backend install$/);
});

test('names DATABASE_URL when PostgreSQL is unreachable', async ({ startBackend, resources }) => {
  const closedPort = resources.ports.metro;

  const script = startBackend({
    DATABASE_URL: `postgresql://postgres@127.0.0.1:${closedPort}/tilia`,
  });

  await expectFailure(
    script,
    `^Cannot connect to PostgreSQL at .*:${closedPort} .* set DATABASE_URL`,
  );
});

test('states the form of DATABASE_URL when it is malformed', async ({ startBackend }) => {
  const script = startBackend({ DATABASE_URL: 'tilia' });

  await expectFailure(script, /^DATABASE_URL must have the form postgresql:/);
});

test("names a port's variable when the port is in use", async ({ startBackend, endpoints }) => {
  const { port } = new URL(endpoints.apiUrl);

  const script = startBackend({ TILIA_API_PORT: port });

  await expectFailure(script, `^Port ${port} is in use.* set TILIA_API_PORT`);
});

test('prints a login that signs in', async ({ startBackend, resources }) => {
  const stdout = await startBackend().waitForOutput(READY_TEXT);

  expect(stdout).toContain(`${FULL_ACCOUNT.userId}  ${PASSWORD}`);
  await expect(signInSampleAccount(resources)).resolves.toHaveProperty('accessToken');
});

test('frees every port after an interrupt', async ({ startBackend, resources }) => {
  const script = startBackend();
  await script.waitForOutput('Adding sample data');

  const { exitCode } = await script.interrupt();

  expect(exitCode).toBe(0);
  for (const [name, port] of Object.entries(resources.ports)) await assertPortFree(name, port);
});

test('completes an interrupted seed without duplicates', async ({ startBackend, resources }) => {
  const firstScript = startBackend();
  await firstScript.waitForOutput('Adding sample data');
  await waitForFirstStatement(resources);
  await firstScript.interrupt();

  await startBackend().waitForOutput(READY_TEXT);

  const { api } = await signInSampleAccount(resources);
  const submissions = await api.listItems('/submissions');
  expect(submissions.filter(({ replacedById }) => !replacedById)).toHaveLength(SUBMISSIONS.length);
  const statements = await api.listItems('/statements');
  expect(statements.filter(({ replaced }) => !replaced)).toHaveLength(STATEMENTS.length);
});
