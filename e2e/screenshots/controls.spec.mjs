import { signIn } from '../support/app.mjs';
import { openTab } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { LONG_FILE_NAME, LONG_REJECT_REASON } from '../support/longTexts.mjs';
import { addFiles, draftPdf } from '../support/submissions.mjs';

test('a toast and long texts', async ({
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

  await openTab(page, 'Home');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await draftPdf(page, await files.createInvoicePdf({ name: LONG_FILE_NAME }));
  await addFiles(page, 'media.attachPdf', await files.createProtectedPdf());
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'controls-refused-file');
});
