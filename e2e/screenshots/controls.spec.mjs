import { pressRow, signIn } from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { LONG_FILE_NAME, LONG_REJECT_REASON } from '../support/longTexts.mjs';
import { addFiles, draftPdf } from '../support/submissions.mjs';

test('captures toasts, long texts and scrolled screens', async ({
  page,
  backoffice,
  createPolicyholder,
  files,
  captureScreen,
}) => {
  const policyholder = await createPolicyholder();
  const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
  await signIn(page, policyholder);
  await openTab(page, 'Submissions');
  await backoffice.rejectSubmission(id, LONG_REJECT_REASON);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'controls-toast');

  await openTab(page, 'Profile');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressRow(page, 'profile.deleteData.label');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'controls-erasure');

  await pressButton(page, 'common.cancel');
  await captureScreen(page, 'controls-scrolled-tab');

  await openTab(page, 'Home');
  await draftPdf(page, await files.createInvoicePdf({ name: LONG_FILE_NAME }));
  await addFiles(page, 'media.attachPdf', await files.createProtectedPdf());
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'controls-refused-file');
});
