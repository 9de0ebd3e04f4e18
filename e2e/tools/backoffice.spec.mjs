import { readFile } from 'node:fs/promises';

import { activateAccount, registerPolicyholder } from '../../dev/clients/policyholder.mjs';
import { FAMILY_COVERAGE, PASSWORD } from '../../dev/seed/contracts.mjs';
import { test as baseTest, expect } from '../support/fixtures.mjs';
import { spawnScript } from '../support/script.mjs';

const POLICYHOLDER = ['--given-name', 'Lena', '--surname', 'Koch', '--birth-date', '1990-05-17'];

const test = baseTest.extend({
  runCommand: async ({ endpoints }, provide) => {
    const env = {
      TILIA_API_PORT: new URL(endpoints.apiUrl).port,
      TILIA_PARTNER_PORT: new URL(endpoints.partnerUrl).port,
    };
    await provide((...args) => spawnScript('dev/backoffice/cli.mjs', args, env).result);
  },

  policyholder: async ({ createPolicyholder }, provide) => {
    await provide(await createPolicyholder());
  },

  submission: async ({ policyholder, files }, provide) => {
    const file = await files.createInvoicePdf();
    await provide({ ...(await policyholder.sendSubmission({ files: [file] })), file });
  },
});

test('contract accepts an unquoted policy number', async ({ runCommand, backoffice }) => {
  await runCommand('contract', 'KV', '0100', '0200', ...POLICYHOLDER);

  expect(await backoffice.getContract('KV 0100 0200')).toMatchObject({ surname: 'Koch' });
});

test('contract sets the last day of cover and the tariff', async ({ runCommand, backoffice }) => {
  const options = ['--ends-on', '2027-12-31', '--tariff', 'Komfort 600:100:0:600:900,50'];

  await runCommand('contract', 'KV 0100 0300', ...POLICYHOLDER, ...options);

  expect(await backoffice.getContract('KV 0100 0300')).toMatchObject({
    endsOn: '2027-12-31',
    tariff: { coveragePercent: 100, deductibleCents: 60_000, premiumRefundCents: 90_050 },
  });
});

test('insure and uninsure change one co-insured person', async ({
  runCommand,
  createContract,
  backoffice,
}) => {
  const { policyNumber } = await createContract(FAMILY_COVERAGE);
  const baby = ['--id', 'P-05', '--given-name', 'Ida', '--birth-date', '2026-12-01'];

  await runCommand('insure', policyNumber, ...baby, '--tariff', 'Komfort 20:20:80');
  await runCommand('uninsure', policyNumber, '--id', 'P-02');

  const { coInsuredPersons } = await backoffice.getContract(policyNumber);
  expect(coInsuredPersons.map(({ id }) => id)).toEqual(['P-03', 'P-04', 'P-05']);
});

test('letters prints access data that activates the account', async ({
  runCommand,
  createContract,
  endpoints,
}) => {
  const contract = await createContract();
  await registerPolicyholder(endpoints, contract);

  const { stdout } = await runCommand('letters', contract.policyNumber);

  const { groups } = stdout.match(
    /User ID +(?<userId>\S+)\s+Activation code +(?<activationCode>\S+)/,
  );
  await expect(activateAccount(endpoints, groups, PASSWORD)).resolves.toHaveProperty('accessToken');
});

test('letters --dispatch empties the queue', async ({ runCommand, createContract, endpoints }) => {
  await registerPolicyholder(endpoints, await createContract());

  await runCommand('letters', '--dispatch');

  expect(await runCommand('letters')).toMatchObject({ stdout: 'No letters are pending.\n' });
});

test("lock refuses the policyholder's next request", async ({ runCommand, policyholder }) => {
  await runCommand('lock', policyholder.policyNumber);

  await expect(policyholder.api.get('/account')).rejects.toMatchObject({ status: 401 });
});

test('unlock makes a locked account active', async ({ runCommand, policyholder, backoffice }) => {
  await backoffice.lockAccount(policyholder.policyNumber);

  await runCommand('unlock', policyholder.policyNumber);

  expect(await backoffice.getAccount(policyholder.policyNumber)).toMatchObject({
    status: 'active',
  });
});

test('submissions lists a sent submission', async ({ runCommand, policyholder, submission }) => {
  const { stdout } = await runCommand('submissions', '--status', 'sent');

  expect(stdout).toMatch(new RegExp(`${submission.reference} .* ${policyholder.policyNumber} `));
});

test('download saves the uploaded bytes', async ({ runCommand, submission }) => {
  const outputDirectory = test.info().outputPath('downloads');

  const { stdout } = await runCommand(
    'download',
    submission.reference,
    '--output-directory',
    outputDirectory,
  );

  expect(await readFile(stdout.trim())).toEqual(submission.file.buffer);
});

test('receive marks the submission as received', async ({
  runCommand,
  policyholder,
  submission,
}) => {
  await runCommand('receive', submission.reference);

  expect(await policyholder.api.get(`/submissions/${submission.id}`)).toMatchObject({
    status: 'received',
  });
});

test('reject gives the policyholder the reason', async ({
  runCommand,
  policyholder,
  submission,
}) => {
  await runCommand('reject', submission.reference, 'Page 2 is unreadable');

  expect(await policyholder.api.get(`/submissions/${submission.id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Page 2 is unreadable',
  });
});

test('an unknown reference fails and names the list command', async ({ runCommand }) => {
  const { exitCode, stderr } = await runCommand('receive', 'S-00-000000');

  expect(exitCode).toBe(1);
  expect(stderr).toContain('npm run backoffice -- submissions');
});

test('statement links a reimbursement to the submission', async ({
  runCommand,
  policyholder,
  submission,
}) => {
  await policyholder.enableMailbox(policyholder.email);

  await runCommand(
    'statement',
    policyholder.policyNumber,
    '--item',
    `185,50:148.4:${submission.reference}`,
  );

  const { reimbursement } = await policyholder.api.get(`/submissions/${submission.id}`);
  expect(reimbursement).toMatchObject({ invoicedCents: 18550, reimbursedCents: 14840 });
});

test('statement replaces the statement whose id it printed', async ({
  runCommand,
  policyholder,
  submission,
}) => {
  await policyholder.enableMailbox(policyholder.email);
  const postStatement = (...options) =>
    runCommand('statement', policyholder.policyNumber, ...options);
  const { stdout } = await postStatement('--item', `100:90:${submission.reference}`);
  const [id] = stdout.match(/[\da-f-]{36}/);

  await postStatement('--replaces', id, '--item', `100:80:${submission.reference}:Rate: 80%`);

  const { reimbursement } = await policyholder.api.get(`/submissions/${submission.id}`);
  expect(reimbursement.items).toMatchObject([{ reimbursedCents: 8000, reason: 'Rate: 80%' }]);
});

test('statement reports delivery by post when the mailbox is off', async ({
  runCommand,
  policyholder,
}) => {
  const { stdout } = await runCommand('statement', policyholder.policyNumber);

  expect(stdout).toContain('must go by post');
});

test('statement refuses an item with one amount', async ({ runCommand }) => {
  const { exitCode, stderr } = await runCommand('statement', 'KV 0100 0200', '--item', '185.50');

  expect(exitCode).toBe(1);
  expect(stderr).toContain('Expected two amounts in euros');
});

test('partner outage makes the slots unavailable', async ({ runCommand, policyholder }) => {
  await runCommand('partner', 'outage');

  await expect(policyholder.api.get('/visits/slots')).rejects.toMatchObject({
    code: 'partner_unavailable',
  });
});
