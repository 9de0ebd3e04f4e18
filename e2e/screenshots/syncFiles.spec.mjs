import { expectText, pressRow, restartApp } from '../support/app.mjs';
import { openTab, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { openPerson } from '../support/record.mjs';
import { connectPhones, expectSyncStatus, openSync } from '../support/sync.mjs';
import { addLetter, damageStoredFiles, returnToTabs } from '../support/syncFiles.mjs';
import { translate } from '../support/translate.mjs';

test('files that wait, are on another phone or are damaged', async ({
  page,
  context,
  createDevice,
  createPolicyholder,
  captureScreen,
  files,
}) => {
  async function captureText(targetPage, text, name) {
    const locator = targetPage.getByText(text).filter({ visible: true }).first();
    await expect(locator).toBeVisible();
    await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureScreen(targetPage, `sync-files-${name}`);
  }
  const oneFile = translate('sync.counts.files_one');

  const policyholder = await createPolicyholder();
  const file = await files.createOversizedPdf({ byteCount: 100_000, name: 'letter.pdf' });
  const { page: secondPage } = await createDevice();
  await connectPhones([page, secondPage], policyholder);

  await page.route('**/sync/**', (route) => route.abort());
  await addLetter(page, 'Spirometry', file);
  await context.setOffline(true);
  await returnToTabs(page);
  await captureText(page, oneFile, 'privacy-notice');
  await openTab(page, 'Profile');
  await captureText(page, oneFile, 'profile-row');
  await pressRow(page, 'sync.title');
  await captureText(page, translate('sync.details.pendingUploadCount_one'), 'overview-offline');
  await pressButton(page, 'common.back');
  await pressButtonContaining(page, translate('profile.signOut.label'));
  await captureScreen(page, 'sync-files-sign-out');
  await pressButton(page, 'common.cancel');

  await page.unroute('**/sync/**');
  await page.route('**/sync/attachments/*', (route) => route.abort());
  await context.setOffline(false);
  await openSync(secondPage);
  await expectSyncStatus(secondPage, 'waitingForFiles');
  await captureScreen(secondPage, 'sync-files-overview-missing');
  await pressRow(secondPage, 'sync.switchOff.action');
  await secondPage.getByRole('radio').last().click();
  await captureText(secondPage, translate('sync.switchOff.missingFiles_one'), 'switch-off');

  await damageStoredFiles(page);
  await restartApp(page);
  await openPerson(page, 'Hanna');
  await pressButtonContaining(page, 'Spirometry');
  await captureText(page, translate('sync.missingFile.lost'), 'entry-lost');

  await pressButton(secondPage, 'sync.switchOff.delete.submit');
  await expectText(secondPage, 'sync.switchOff.success');
  await openPerson(secondPage, 'Hanna');
  await pressButtonContaining(secondPage, 'Spirometry');
  await captureText(secondPage, 'letter.pdf', 'entry-other-phone');
});
