import { readFile } from 'node:fs/promises';

import { restartApp, signIn } from './support/app.mjs';
import { pressButton, pressButtonContaining } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openPerson } from './support/record.mjs';
import { waitForSharedFile } from './support/sharing.mjs';
import { enableSync, expectSyncStatus, submitSyncKey } from './support/sync.mjs';
import { addLetter, returnToTabs } from './support/syncFiles.mjs';

test('a file that is damaged on the server is replaced from the phone that has it', async ({
  page,
  createDevice,
  createPolicyholder,
  files,
}) => {
  const policyholder = await createPolicyholder();
  const file = await files.createOversizedPdf({ byteCount: 100_000, name: 'letter.pdf' });
  await signIn(page, policyholder);
  await addLetter(page, 'Spirometry', file);
  await returnToTabs(page);
  const upload = page.waitForRequest('**/sync/attachments/*');
  const syncKey = await enableSync(page);
  const attachmentPath = `/sync/attachments/${(await upload).url().split('/').at(-1)}`;
  await policyholder.api.delete(attachmentPath);
  await policyholder.api.put(attachmentPath, Buffer.alloc(64), {
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  const { page: secondPage } = await createDevice();
  await signIn(secondPage, policyholder);
  await pressButton(secondPage, 'sync.restore.action');
  await submitSyncKey(secondPage, syncKey);
  await expectSyncStatus(secondPage, 'waitingForFiles');

  await restartApp(page);

  await expectSyncStatus(secondPage, 'synced');
  await pressButton(secondPage, 'common.back');
  await openPerson(secondPage, 'Hanna');
  await pressButtonContaining(secondPage, 'Spirometry');
  await pressButtonContaining(secondPage, 'letter.pdf');
  const download = await waitForSharedFile(secondPage, () =>
    pressButton(secondPage, 'media.share'),
  );
  const sharedBytes = await readFile(await download.path());
  expect(sharedBytes.equals(file.buffer)).toBe(true);
});
