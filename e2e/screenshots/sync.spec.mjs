import { expectText, getHeadline, pressRow, signIn } from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { delayRequests } from '../support/delayRequests.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { SAMPLE_EVENING_TIME, signInWithSampleRecord } from '../support/record.mjs';
import {
  WRONG_SYNC_KEY,
  confirmSyncKey,
  enableSync,
  expectSyncStatus,
  openSync,
  readSyncKey,
  submitSyncKey,
  typeRequestedCharacters,
} from '../support/sync.mjs';
import { translate } from '../support/translate.mjs';

const BLOB_URL = '**/sync/blob';
const PARTITIONS_URL = '**/sync/partitions';
const ATTACHMENT_URL = '**/sync/attachments/*';

const getText = (page, key) =>
  page.getByText(translate(key), { exact: true }).filter({ visible: true });

test('setting up and switching off sync', async ({
  page,
  context,
  createPolicyholder,
  captureScreen,
}) => {
  await page.clock.setSystemTime(SAMPLE_EVENING_TIME);
  await signInWithSampleRecord(page, await createPolicyholder());
  await getText(page, 'sync.suggestion.accept').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-home-suggestion');

  await context.setOffline(true);
  await pressButton(page, 'sync.suggestion.accept');
  await expectText(page, 'common.errors.network_unreachable');
  await captureScreen(page, 'sync-introduction-offline');
  await context.setOffline(false);
  await expectText(page, 'sync.introduction.createKey');
  await captureScreen(page, 'sync-introduction');

  await pressButton(page, 'sync.introduction.createKey');
  const syncKey = await readSyncKey(page);
  await captureScreen(page, 'sync-key');
  await pressButton(page, 'sync.key.continue');
  await captureScreen(page, 'sync-confirmation');
  await typeRequestedCharacters(page, 'U'.repeat(24));
  await pressButton(page, 'sync.confirmation.submit');
  await captureScreen(page, 'sync-confirmation-error');

  const resumeUploads = await delayRequests(page, ATTACHMENT_URL, 4);
  await typeRequestedCharacters(page, syncKey);
  await pressButton(page, 'sync.confirmation.submit');
  await expectSyncStatus(page, 'syncing');
  await expect(getText(page, 'sync.confirmation.success')).toBeHidden();
  await captureScreen(page, 'sync-overview-syncing');
  resumeUploads();
  await expectSyncStatus(page, 'synced');
  await captureScreen(page, 'sync-overview-synced');

  await page.route(PARTITIONS_URL, (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'sync.overview.syncNow');
  await expectSyncStatus(page, 'failed');
  await captureScreen(page, 'sync-overview-failed');
  await context.setOffline(true);
  await page.unroute(PARTITIONS_URL);
  await pressButton(page, 'common.back');
  await getText(page, 'sync.doses.failedTitle').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-home-doses-offline');
  await page.getByRole('checkbox').last().click();
  await openSync(page);
  await captureScreen(page, 'sync-overview-offline');

  await pressRow(page, 'sync.switchOff.action');
  await captureScreen(page, 'sync-switch-off');
  await page.getByRole('radio').last().click();
  await pressButton(page, 'sync.switchOff.delete.submit');
  await expectText(page, 'common.errors.network_unreachable');
  await captureScreen(page, 'sync-switch-off-error');
  await context.setOffline(false);
  await pressButton(page, 'sync.switchOff.delete.submit');
  await expectText(page, 'sync.switchOff.success');
  await captureScreen(page, 'sync-switch-off-success');
});

test('restoring and replacing the key', async ({
  page,
  createDevice,
  createPolicyholder,
  captureScreen,
}) => {
  const policyholder = await createPolicyholder();
  const { page: firstPage } = await createDevice();
  await signInWithSampleRecord(firstPage, policyholder);
  const syncKey = await enableSync(firstPage);

  await signIn(page, policyholder);
  await expectText(page, 'sync.offer.title');
  await captureScreen(page, 'sync-home-offer');
  await openSync(page);
  await captureScreen(page, 'sync-introduction-restore');
  await pressButton(page, 'sync.lostKey.action');
  await captureScreen(page, 'sync-lost-key');
  await pressButton(page, 'sync.lostKey.startFresh');
  await captureScreen(page, 'sync-lost-key-confirmation');
  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.back');

  await pressButton(page, 'sync.restore.action');
  await captureScreen(page, 'sync-restore');
  await submitSyncKey(page, WRONG_SYNC_KEY.slice(0, 12));
  await captureScreen(page, 'sync-restore-invalid');
  await submitSyncKey(page, WRONG_SYNC_KEY);
  await expectText(page, 'sync.errors.sync_key_mismatch');
  await captureScreen(page, 'sync-restore-mismatch');
  const headers = { ETag: '"damaged"', 'Access-Control-Expose-Headers': 'ETag' };
  await page.route(BLOB_URL, (route) => route.fulfill({ body: 'damaged', headers }), { times: 1 });
  await submitSyncKey(page, syncKey);
  await expectText(page, 'sync.errors.sync_blob_damaged');
  await captureScreen(page, 'sync-restore-damaged');
  const resumeDownload = await delayRequests(page, BLOB_URL);
  await page.route(ATTACHMENT_URL, (route) => route.fulfill({ status: 404 }));
  await submitSyncKey(page, syncKey);
  await captureScreen(page, 'sync-restore-busy');
  resumeDownload();
  await expectSyncStatus(page, 'waitingForFiles');
  await expect(getText(page, 'sync.restore.success')).toBeHidden();
  await captureScreen(page, 'sync-overview-waiting-for-files');

  await pressRow(firstPage, 'sync.lostKey.action');
  await expect(getHeadline(firstPage, 'sync.lostKey')).toBeVisible();
  await captureScreen(firstPage, 'sync-lost-key-synced-phone');
  await pressButton(firstPage, 'sync.lostKey.createKey');
  await confirmSyncKey(firstPage);
  await expectText(page, 'sync.paused.keyChanged.action');
  await captureScreen(page, 'sync-overview-key-changed');

  await policyholder.api.delete('/sync/blob');
  await expectText(page, 'sync.paused.blobMissing.action');
  await captureScreen(page, 'sync-overview-copy-missing');
  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await captureScreen(page, 'sync-home-paused');
});
