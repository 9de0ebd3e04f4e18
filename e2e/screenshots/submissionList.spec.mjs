import { openAccountDeletion } from '../support/accountDeletion.mjs';
import { expectText, signIn } from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { signInWithSampleRecord } from '../support/record.mjs';
import { draftPdf, getSubmissionRows, selectFilter } from '../support/submissions.mjs';
import { translate } from '../support/translate.mjs';

async function searchSubmissions(page, text) {
  const searchField = page.getByRole('searchbox');
  if (!(await searchField.isVisible())) await pressButton(page, 'submissions.search.open');
  await searchField.fill(text);
}

test('a year of invoices', async ({ page, context, createSeededPolicyholder, captureScreen }) => {
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await openTab(page, 'Submissions');
  await expect(getSubmissionRows(page, 'sent').first()).toBeVisible();
  await captureScreen(page, 'submissions-list');

  for (const filterName of ['toPay', 'open', 'settled', 'kept']) {
    await selectFilter(page, filterName);
    await captureScreen(page, `submissions-${filterName}`);
  }

  await pressButton(page, 'submissions.selection.start');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'submissions-selection');

  await pressButton(page, 'common.cancel');
  await selectFilter(page, 'all');
  await searchSubmissions(page, 'mila');
  await captureScreen(page, 'submissions-search');

  await searchSubmissions(page, 'xyz');
  await expectText(page, 'submissions.empty.search.title');
  await captureScreen(page, 'submissions-search-empty');

  await pressButton(page, 'submissions.empty.showAll');
  await context.setOffline(true);
  await expectText(page, 'common.offline.title');
  await captureScreen(page, 'submissions-offline');

  await getSubmissionRows(page, 'sent').first().click();
  await captureScreen(page, 'submission-offline');
});

test('a rejection', async ({ page, createPolicyholder, backoffice, files, captureScreen }) => {
  const policyholder = await createPolicyholder();
  const pdf = await files.createInvoicePdf();
  const { id } = await policyholder.sendSubmission({ foreign: true, files: [pdf] });
  await policyholder.api.patch(`/submissions/${id}`, { originalPosted: true });
  await backoffice.rejectSubmission(id, 'Die zweite Seite mit der Diagnose fehlt.');
  await signIn(page, policyholder);
  await openTab(page, 'Submissions');
  await getSubmissionRows(page, 'rejected').click();
  await captureScreen(page, 'submission-rejected');

  await pressButton(page, 'submissions.rejection.resend');
  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'sent')).toBeVisible();
  await captureScreen(page, 'submissions-resent');

  await getSubmissionRows(page, 'resent').click();
  await captureScreen(page, 'submission-resent');

  await pressButton(page, 'submissions.resend.replacement.open');
  await expectText(page, 'submissions.resend.replaced.open');
  await captureScreen(page, 'submission-replacement');

  await page.getByRole('button', { name: pdf.name }).first().click();
  await expect(page.locator('canvas:visible').first()).toBeAttached();
  await captureScreen(page, 'submission-viewer');
});

test('an interrupted upload', async ({
  page,
  context,
  createPolicyholder,
  files,
  captureScreen,
}) => {
  await signIn(page, await createPolicyholder());
  await draftPdf(page, await files.createInvoicePdf());
  await page.route('**/submissions', () => context.setOffline(true));
  await pressButton(page, 'submissions.review.send');
  await getSubmissionRows(page, 'queued').click();
  await pressButton(page, 'submissions.deletion.action');
  await expectText(page, 'submissions.deletion.uncertainMessage', { count: 1 });
  await captureScreen(page, 'submission-deletion-uncertain');

  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.back');
  await openAccountDeletion(page);
  await page
    .getByText(translate('profile.deleteData.unsent', { count: 1 }))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion-loss-warning');
});
