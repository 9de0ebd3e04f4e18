import { restartApp, signIn } from './support/app.mjs';
import { pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { signInWithSampleRecord } from './support/record.mjs';
import { enableSync, expectSyncStatus, submitSyncKey } from './support/sync.mjs';
import { translate } from './support/translate.mjs';

test('a restore that stops during its first download resumes after a restart', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const { page: firstPage } = await createDevice();
  await signInWithSampleRecord(firstPage, policyholder);
  const syncKey = await enableSync(firstPage);
  await signIn(page, policyholder);
  await pressButton(page, 'sync.restore.action');
  await page.route('**/sync/blob', () => {}, { times: 1 });
  const download = page.waitForRequest('**/sync/blob');
  await submitSyncKey(page, syncKey);
  await download;

  await restartApp(page);

  await expect(page.getByText(translate('syncKeys.restore.succeeded.message'))).toBeVisible();
  await pressButton(page, 'sync.open');
  await pressButton(page, 'common.continue');
  await expectSyncStatus(page, 'synced');
});
