import { createHash } from 'node:crypto';

import { enterPin } from './support/app.mjs';
import { pressButton } from './support/controls.mjs';
import { openExport, readSharedExport, startExport, waitForExport } from './support/dataExport.mjs';
import { expect, test } from './support/fixtures.mjs';
import { signInWithSampleRecord } from './support/record.mjs';

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const readJson = (files, name) => JSON.parse(files[`data/${name}.json`].text);

/** The sample family's files are drawn in the page. This notes each one's hash as it is encrypted. */
function recordPlaintextHashes() {
  const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
  globalThis.plaintextHashes = [];
  crypto.subtle.encrypt = async (algorithm, key, plaintext) => {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', plaintext));
    const digits = [...digest].map((byte) => byte.toString(16).padStart(2, '0'));
    globalThis.plaintextHashes.push(digits.join(''));
    return encrypt(algorithm, key, plaintext);
  };
}

async function listServerFileHashes(api) {
  const urls = (await api.listItems('/statements')).map(({ id }) => `/statements/${id}/file`);
  for (const { id } of await api.listItems('/submissions')) {
    const { files } = await api.get(`/submissions/${id}`);
    urls.push(...files.map(({ index }) => `/submissions/${id}/files/${index}`));
  }
  const hashes = [];
  for (const url of urls) hashes.push(computeSha256(await api.get(url)));
  return hashes;
}

test("the sample family's export holds every file byte for byte", async ({
  page,
  createSeededPolicyholder,
}) => {
  test.slow();
  const policyholder = await createSeededPolicyholder();
  const statements = await policyholder.api.listItems('/statements');
  await page.addInitScript(recordPlaintextHashes);
  await signInWithSampleRecord(page, policyholder);

  await openExport(page);
  await startExport(page);
  await waitForExport(page, 'ready');
  const files = await readSharedExport(page);

  const attachments = readJson(files, 'record').entries.flatMap(
    ({ value }) => value.attachments ?? [],
  );
  const attachmentHashes = attachments.map(({ path }) => files[path].sha256);
  const thumbnailCount = attachments.filter(({ mediaType }) =>
    mediaType.startsWith('image/'),
  ).length;
  const plaintextHashes = await page.evaluate(() => globalThis.plaintextHashes);
  expect(attachments.length).toBeGreaterThan(0);
  expect(plaintextHashes).toEqual(expect.arrayContaining(attachmentHashes));
  expect(plaintextHashes.filter((hash) => !attachmentHashes.includes(hash))).toHaveLength(
    thumbnailCount,
  );

  // The pages of kept invoices are attachments below `Submissions/`.
  const serverPaths = Object.keys(files)
    .filter((path) => /^(Submissions|Statements)\//.test(path))
    .filter((path) => !attachments.some((attachment) => attachment.path === path));
  expect(serverPaths.map((path) => files[path].sha256).sort()).toEqual(
    (await listServerFileHashes(policyholder.api)).sort(),
  );
  expect(files['Health record/Mila/Health summary.pdf'].isPdf).toBe(true);
  expect(await policyholder.api.listItems('/statements')).toEqual(statements);
});

test('an offline export holds the record, and a second one online holds everything', async ({
  context,
  page,
  createPolicyholder,
}) => {
  test.slow();
  await signInWithSampleRecord(page, await createPolicyholder());
  await openExport(page);
  await context.setOffline(true);

  await startExport(page);
  await waitForExport(page, 'incomplete');
  const offlineFiles = await readSharedExport(page);

  expect(offlineFiles['Not included.txt'].text).toContain('Sent submissions');

  const pendingResponse = page.waitForResponse((response) => response.url().endsWith('/account'));
  await context.setOffline(false);
  await pendingResponse;
  await pressButton(page, 'dataExport.omissions.repeat');
  await enterPin(page, 'dataExport.pin');
  await waitForExport(page, 'ready');

  expect([...Object.keys(await readSharedExport(page)), 'Not included.txt']).toEqual(
    Object.keys(offlineFiles),
  );
});
