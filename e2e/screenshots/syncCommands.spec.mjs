import { expectText, getHeadline, pressRow, signIn } from '../support/app.mjs';
import { openMedicine } from '../support/careLog.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { delayRequests } from '../support/delayRequests.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { SAMPLE_TIME, signInWithSampleRecord } from '../support/record.mjs';
import {
  WRONG_SYNC_KEY,
  enableSync,
  expectSyncStatus,
  openSync,
  submitNewKey,
  submitSyncKey,
} from '../support/sync.mjs';
import { translate } from '../support/translate.mjs';

test('interrupted setups, restores and key changes', async ({
  page,
  context,
  createDevice,
  createPolicyholder,
  captureScreen,
}) => {
  async function captureOutcome(textKey, name) {
    await expect(getHeadline(page, `syncKeys.${textKey}`)).toBeVisible();
    await captureScreen(page, `sync-command-${name}`);
  }

  const policyholder = await createPolicyholder();
  const { page: otherPage } = await createDevice();
  await Promise.all([signIn(page, policyholder), signIn(otherPage, policyholder)]);
  await openSync(page);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await pressButton(page, 'sync.introduction.createKey');
  const syncKey = await enableSync(otherPage);

  await context.setOffline(true);
  await submitNewKey(page);
  await captureOutcome('newKey.pending', 'setup-pending');
  await context.setOffline(false);
  await captureOutcome('newKey.failed', 'setup-failed');
  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await captureScreen(page, 'sync-command-home');

  await pressButton(page, 'sync.open');
  await pressButton(page, 'syncKeys.newKey.enterKey');
  await context.setOffline(true);
  await submitSyncKey(page, WRONG_SYNC_KEY);
  await captureOutcome('restore.pending', 'restore-pending');
  await context.setOffline(false);
  await captureOutcome('restore.failed', 'restore-failed');
  await pressButton(page, 'syncKeys.restore.enterKey');
  await context.setOffline(true);
  await submitSyncKey(page, syncKey);
  await expect(getHeadline(page, 'syncKeys.restore.pending')).toBeVisible();
  await context.setOffline(false);
  await captureOutcome('restore.succeeded', 'restore-succeeded');
  await pressButton(page, 'common.continue');

  await pressRow(page, 'sync.lostKey.action');
  await pressButton(page, 'sync.lostKey.createKey');
  await page.route('**/sync/blob', (route) => route.fulfill({ status: 503 }));
  await submitNewKey(page);
  await captureOutcome('newKey.pending', 'key-change-pending');
  await page.unroute('**/sync/blob');
  await captureOutcome('newKey.succeeded', 'key-change-succeeded');
});

test('a restore that still lacks a month', async ({
  page,
  createDevice,
  createPolicyholder,
  captureScreen,
}) => {
  const policyholder = await createPolicyholder();
  const { page: otherPage } = await createDevice();
  await otherPage.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(otherPage, policyholder);
  const syncKey = await enableSync(otherPage);
  await page.clock.setSystemTime('2027-04-12T09:41:00+02:00');
  await signIn(page, policyholder);
  const resumeRequests = await delayRequests(page, '**/sync/partitions/log-2027-01');
  await pressButton(page, 'sync.restore.action');
  await submitSyncKey(page, syncKey);
  await expectSyncStatus(page, 'syncing');
  await pressButton(page, 'common.back');

  await openMedicine(page, 'Hanna', 'Levothyroxine');
  await expectText(page, 'sync.errors.log_not_synced');
  await captureScreen(page, 'sync-command-restore-missing-month');
  resumeRequests();
  await expect(page.getByText(translate('sync.errors.log_not_synced'))).toBeHidden();
});
