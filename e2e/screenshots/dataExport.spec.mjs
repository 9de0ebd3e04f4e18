import { enterPin, expectText, getHeadline } from '../support/app.mjs';
import { pressButton } from '../support/controls.mjs';
import { openExport, startExport, waitForExport } from '../support/dataExport.mjs';
import { delayRequests } from '../support/delayRequests.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { signInWithSampleRecord } from '../support/record.mjs';

test('the export', async ({ context, page, createPolicyholder, files, captureScreen }) => {
  test.slow();
  const policyholder = await createPolicyholder();
  await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
  await signInWithSampleRecord(page, policyholder);
  await openExport(page);
  await captureScreen(page, 'export-introduction');
  await pressButton(page, 'dataExport.introduction.start');
  await captureScreen(page, 'export-pin');

  const resumeDownloads = await delayRequests(page, '**/submissions/*/files/*');
  const pendingDownload = page.waitForRequest('**/submissions/*/files/*', { timeout: 90_000 });
  await enterPin(page, 'dataExport.pin');
  await pendingDownload;
  await captureScreen(page, 'export-running');
  await pressButton(page, 'common.back');
  await captureScreen(page, 'export-leave');
  await pressButton(page, 'dataExport.leave.stay');
  resumeDownloads();
  await waitForExport(page, 'ready');
  await captureScreen(page, 'export-ready');

  await pressButton(page, 'common.back');
  await openExport(page);
  await context.setOffline(true);
  await expectText(page, 'dataExport.localOnly.offline');
  await captureScreen(page, 'export-offline');

  // The preview's temporary files are object URLs, so this fails the first write.
  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('The disk is full');
    };
  });
  await startExport(page);
  await expect(getHeadline(page, 'dataExport.introduction')).toBeVisible();
  await captureScreen(page, 'export-disk-full');

  await startExport(page);
  await waitForExport(page, 'incomplete');
  await captureScreen(page, 'export-incomplete');
});
