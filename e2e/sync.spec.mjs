import { readFile } from 'node:fs/promises';

import { fillField, restartApp, signIn } from './support/app.mjs';
import { getHeading, openTab, pressButton, pressButtonContaining } from './support/controls.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { listScheduledNotifications } from './support/notifications.mjs';
import {
  fillLetter,
  openNewEditor,
  openPerson,
  SAMPLE_EVENING_TIME,
  SAMPLE_TIME,
  signInWithSampleRecord,
} from './support/record.mjs';
import { waitForSharedFile } from './support/sharing.mjs';
import {
  WRONG_SYNC_KEY,
  confirmSyncKey,
  enableSync,
  expectSyncStatus,
  openSync,
  restoreRecord,
  submitSyncKey,
} from './support/sync.mjs';
import { withDatabaseClient } from '../dev/stack/database.mjs';

const test = baseTest.extend({
  policyholder: async ({ createPolicyholder }, provide) => provide(await createPolicyholder()),
  signInOnSecondDevice: ({ createDevice, policyholder }, provide) =>
    provide(async () => {
      const { page } = await createDevice();
      await signIn(page, policyholder);
      return page;
    }),
});

const getRow = (page, name) => page.getByRole('button', { name }).first();

async function saveAndReturnToTabs(page, title) {
  await pressButton(page, 'common.save');
  await expect(getHeading(page, title)).toBeVisible();
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');
}

async function addVaccination(page, vaccine) {
  await openPerson(page, 'Hanna');
  await openNewEditor(page, 'vaccination');
  await fillField(page, 'record.fields.vaccine', vaccine);
  await saveAndReturnToTabs(page, vaccine);
}

test.describe('a vaccination added after enabling sync', () => {
  let syncKey;
  let secondPage;

  test.beforeEach(async ({ page, policyholder, signInOnSecondDevice }) => {
    await signIn(page, policyholder);
    syncKey = await enableSync(page);
    await pressButton(page, 'common.back');
    await addVaccination(page, 'Yellow fever');
    await openSync(page);
    await expectSyncStatus(page, 'synced');
    secondPage = await signInOnSecondDevice();
  });

  test('is restored on a second device with the key', async () => {
    await restoreRecord(secondPage, syncKey.toLowerCase().replace(/.../g, '$& '));

    await openPerson(secondPage, 'Hanna');
    await expect(getRow(secondPage, 'Yellow fever')).toBeVisible();
  });

  test('is not restored with a wrong key', async () => {
    await pressButton(secondPage, 'sync.restore.action');
    await submitSyncKey(secondPage, WRONG_SYNC_KEY);

    await expect(secondPage.getByText('Key does not match', { exact: true })).toBeVisible();
    await restartApp(secondPage);
    await openPerson(secondPage, 'Hanna');
    await expect(getRow(secondPage, 'Vaccinations')).toBeVisible();
    await expect(getRow(secondPage, 'Yellow fever')).toBeHidden();
  });
});

test('an attachment arrives intact on the second device', async ({
  page,
  policyholder,
  signInOnSecondDevice,
  files,
}) => {
  const file = await files.createOversizedPdf({ byteCount: 3_000_000, name: 'letter.pdf' });
  await signIn(page, policyholder);
  await openPerson(page, 'Hanna');
  await fillLetter(page, 'Spirometry', file);
  await expect(getRow(page, 'letter.pdf')).toBeVisible();
  await saveAndReturnToTabs(page, 'Spirometry');
  const syncKey = await enableSync(page);

  const secondPage = await signInOnSecondDevice();
  await restoreRecord(secondPage, syncKey);

  await openPerson(secondPage, 'Hanna');
  await pressButtonContaining(secondPage, 'Spirometry');
  await pressButtonContaining(secondPage, 'letter.pdf');
  const download = await waitForSharedFile(secondPage, () =>
    pressButton(secondPage, 'media.share'),
  );
  const sharedBytes = await readFile(await download.path());
  expect(sharedBytes.equals(file.buffer)).toBe(true);
});

test('restored reminders are scheduled on the second device', async ({
  page,
  policyholder,
  createDevice,
}) => {
  const { page: secondPage } = await createDevice();
  for (const device of [page, secondPage]) await device.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, policyholder);
  const syncKey = await enableSync(page);

  await signIn(secondPage, policyholder);

  await restoreRecord(secondPage, syncKey);

  await expect
    .poll(async () => (await listScheduledNotifications(secondPage)).map(({ trigger }) => trigger))
    .toContainEqual({ type: 'daily', hour: 19, minute: 0 });
});

test.describe('two phones with the same entries', () => {
  let secondPage;

  test.beforeEach(async ({ page, policyholder, createDevice }) => {
    ({ page: secondPage } = await createDevice());
    for (const device of [page, secondPage]) {
      await device.clock.setSystemTime(SAMPLE_EVENING_TIME);
    }
    await signInWithSampleRecord(page, policyholder);
    const syncKey = await enableSync(page);
    await pressButton(page, 'common.back');
    await signInWithSampleRecord(secondPage, policyholder);
    await restoreRecord(secondPage, syncKey);
  });

  test('merge without duplicates or conflicts', async () => {
    await openTab(secondPage, 'Record');

    await expect(getRow(secondPage, /^Mila/)).toContainText('20 entries');
    await expect(secondPage.getByText('Changed on two phones')).toBeHidden();
  });

  test('show a dose as taken as soon as one of them marks it', async ({ page }) => {
    const getDose = (device) => device.getByRole('checkbox', { name: /Cetirizine/ });
    await openTab(page, 'Home');
    await expect(getDose(secondPage)).not.toBeChecked();

    await getDose(page).click();

    await expect(getDose(secondPage)).toBeChecked();
  });
});

test('entries added offline on two phones end up on both', async ({
  page,
  policyholder,
  signInOnSecondDevice,
}) => {
  await signIn(page, policyholder);
  const syncKey = await enableSync(page);
  await pressButton(page, 'common.back');
  const pages = [page, await signInOnSecondDevice()];
  await restoreRecord(pages[1], syncKey);
  for (const device of pages) await device.context().setOffline(true);
  await addVaccination(pages[0], 'Yellow fever');
  await addVaccination(pages[1], 'Rabies');

  await Promise.all(pages.map((device) => device.context().setOffline(false)));

  for (const device of pages) {
    await openPerson(device, 'Hanna');
    await expect(getRow(device, 'Yellow fever')).toBeVisible();
    await expect(getRow(device, 'Rabies')).toBeVisible();
  }
});

test('after a fresh start, the phone with the old key rejoins with its entries', async ({
  page,
  policyholder,
  signInOnSecondDevice,
}) => {
  await signIn(page, policyholder);
  await addVaccination(page, 'Yellow fever');
  await enableSync(page);
  const secondPage = await signInOnSecondDevice();

  for (const key of ['restore.action', 'lostKey.action', 'lostKey.startFresh', 'lostKey.confirm']) {
    await pressButton(secondPage, `sync.${key}`);
  }
  const newSyncKey = await confirmSyncKey(secondPage);
  await pressButton(page, 'sync.paused.keyChanged.action');
  await submitSyncKey(page, newSyncKey);

  await pressButton(secondPage, 'common.back');
  await openPerson(secondPage, 'Hanna');
  await expect(getRow(secondPage, 'Yellow fever')).toBeVisible();
});

function recordTraffic(page, apiUrl) {
  const contents = [];
  page.on('request', (request) => {
    if (!request.url().startsWith(apiUrl)) return;
    contents.push(request.url(), JSON.stringify(request.headers()), request.postDataBuffer() ?? '');
  });
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => contents.push(payload)));
  return contents;
}

function readAllRows(databaseUrl) {
  return withDatabaseClient(databaseUrl, async (client) => {
    const tables = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const values = [];
    for (const { tablename } of tables.rows) {
      const { rows } = await client.query(`SELECT * FROM ${client.escapeIdentifier(tablename)}`);
      values.push(...rows.flatMap(Object.values));
    }
    return values.map((value) => (Buffer.isBuffer(value) ? value : JSON.stringify(value)));
  });
}

/** Reads through the API, which removes the server's own encryption at rest. */
async function readSyncedBytes(request, apiUrl, { api, accessToken }) {
  const { ids } = await api.get('/sync/attachments');
  const { items } = await api.get('/sync/partitions');
  const paths = [
    ...items.map(({ name }) => (name === 'entries' ? 'blob' : `partitions/${name}`)),
    ...ids.map((id) => `attachments/${id}`),
  ];
  const headers = { Authorization: `Bearer ${accessToken}` };
  return Promise.all(
    paths.map(async (path) => (await request.get(`${apiUrl}/sync/${path}`, { headers })).body()),
  );
}

test('no request and nothing on the server holds the sync key or any plaintext', async ({
  page,
  request,
  policyholder,
  createDevice,
  endpoints: { apiUrl, databaseUrl },
}) => {
  const { page: secondPage } = await createDevice();
  const traffic = [page, secondPage].map((device) => recordTraffic(device, apiUrl));

  await signInWithSampleRecord(page, policyholder);
  const syncKey = await enableSync(page);
  await signIn(secondPage, policyholder);
  await restoreRecord(secondPage, syncKey);

  const syncedBytes = await readSyncedBytes(request, apiUrl, policyholder);
  const sentBytes = Buffer.concat(traffic.flat().map((content) => Buffer.from(content)));
  // The recording holds every upload, so searching it also searches every stored file.
  const { items } = await policyholder.api.get('/sync/partitions');
  expect(items.map(({ name }) => name)).toContainEqual(expect.stringMatching(/^log-/));
  expect(syncedBytes.length).toBeGreaterThan(items.length);
  expect(syncedBytes.every((bytes) => sentBytes.includes(bytes))).toBe(true);
  const rows = await readAllRows(databaseUrl);
  const serverBytes = Buffer.concat([sentBytes, ...rows.map((value) => Buffer.from(value))]);
  const { derivedKey } = await page.evaluate(() =>
    JSON.parse(Object.entries(localStorage).find(([name]) => name.endsWith('syncKey'))[1]),
  );
  const secrets = [
    ...['', '-', ' '].map((separator) => syncKey.match(/..../g).join(separator)),
    Buffer.from(derivedKey.key, 'base64'),
    ...['Budesonide', 'Lung function test', 'Left wrist', '"entryId"', '%PDF-1.', '\0\x10JFIF'],
    ...['Preview phone', '"markedAt"', '"logKeys"'],
  ].flatMap((secret) => {
    const bytes = Buffer.from(secret);
    return [bytes, bytes.toString('hex'), bytes.toString('base64')];
  });
  expect(secrets.filter((secret) => serverBytes.includes(secret))).toEqual([]);
});
