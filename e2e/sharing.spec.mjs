import { expectText, getHeadline, restartApp, signIn, unlockApp } from './support/app.mjs';
import { pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { shareFiles } from './support/sharing.mjs';
import { draftPdf, getSubmissionRows } from './support/submissions.mjs';
import { translate } from './support/translate.mjs';

let policyholder;

test.beforeEach(async ({ page, createPolicyholder }) => {
  policyholder = await createPolicyholder();
  await signIn(page, policyholder);
});

test('a PDF that is shared with the locked app is sent after the unlock', async ({
  page,
  files,
  backoffice,
}) => {
  const pdf = await files.createInvoicePdf({ pageCount: 2 });
  await page.reload();
  await expect(getHeadline(page, 'auth.unlock')).toBeVisible();

  await shareFiles(page, [pdf]);
  await unlockApp(page);
  await expect(getHeadline(page, 'sharedFiles')).toBeVisible();
  await pressButton(page, 'common.continue');
  await expect(getHeadline(page, 'submissions.type')).toBeVisible();
  await pressButton(page, 'common.continue');
  await pressButton(page, 'submissions.review.send');

  await expect(getSubmissionRows(page, 'sent')).toBeVisible();
  const [{ id }] = await policyholder.api.listItems('/submissions');
  expect((await backoffice.downloadSubmissionFile(id, 0)).equals(pdf.buffer)).toBe(true);
});

test('several shared PDFs become several invoices beside the draft', async ({ page, files }) => {
  await draftPdf(page, await files.createInvoicePdf({ pageCount: 3 }));
  await expect(getHeadline(page, 'submissions.review')).toBeVisible();
  await restartApp(page);

  await shareFiles(page, [await files.createInvoicePdf(), await files.createInvoicePdf()]);
  await page
    .getByRole('radio', { name: translate('sharedFiles.grouping.several', { fileCount: 2 }) })
    .click();
  await pressButton(page, 'sharedFiles.keepSeveral', { fileCount: 2 });

  await expect(getSubmissionRows(page, 'kept')).toHaveCount(2);
  await expectText(page, 'submissions.draft.title');
});
