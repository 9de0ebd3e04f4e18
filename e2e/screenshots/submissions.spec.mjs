import { expectText, signIn } from '../support/app.mjs';
import { chooseFiles, openTab, pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  draftPdf,
  getSubmissionRows,
  openCapture,
  photographPages,
  selectFilter,
} from '../support/submissions.mjs';
import { translate } from '../support/translate.mjs';

test('submitting', async ({ page, context, createSeededPolicyholder, files, captureScreen }) => {
  await signIn(page, await createSeededPolicyholder());
  await pressButton(page, 'submissions.card.takePhoto');
  await page.getByRole('switch').click();
  await expectText(page, 'submissions.foreign.beforeSending');
  await captureScreen(page, 'submit-type');

  await pressButton(page, 'common.continue');
  await photographPages(page, 2);
  await captureScreen(page, 'submit-capture');

  await pressButton(page, 'submissions.capture.review', { pageCount: 2 });
  await pressButton(page, 'invoices.review.addNote');
  await page.getByRole('textbox').fill('Emil’s ear infection on holiday in Bolzano.');
  await page.getByRole('heading').first().click();
  await captureScreen(page, 'submit-review');

  await pressButton(page, 'submissions.page.label', { pageRange: 2 });
  await expect(page.getByRole('img').first()).toBeAttached();
  await captureScreen(page, 'submit-page');

  await pressButton(page, 'submissions.page.remove');
  await captureScreen(page, 'submit-page-removal');

  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.close');
  await pressButton(page, 'submissions.page.add');
  await captureScreen(page, 'submit-review-sources');

  await chooseFiles(page, 'media.attachPdf', await files.createInvoicePdf({ pageCount: 19 }));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'submit-review-refusal');

  await context.setOffline(true);
  await pressButton(page, 'submissions.review.send');
  await getSubmissionRows(page, 'queued').click();
  await captureScreen(page, 'submission-queued');

  await pressButton(page, 'submissions.deletion.action');
  await captureScreen(page, 'submission-deletion');

  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.back');
  await context.setOffline(false);
  const postedButton = page.getByRole('button', {
    name: translate('submissions.foreign.markPosted'),
  });
  await expect(postedButton).toBeVisible();
  await captureScreen(page, 'submissions-sent');

  await openTab(page, 'Home');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'home-todos');
});

test('a first submission', async ({ page, createPolicyholder, files, captureScreen }) => {
  const heldRoutes = [];
  await page.route('**/submissions/changes*', (route) => heldRoutes.push(route));
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Submissions');
  await captureScreen(page, 'submissions-loading');

  await page.route('**/submissions/changes*', (route) => route.abort());
  await Promise.all(heldRoutes.splice(0).map((route) => route.abort()));
  await expectText(page, 'common.noConnection');
  await captureScreen(page, 'submissions-error');

  // The app retries by itself.
  await page.unroute('**/submissions/changes*');
  await expectText(page, 'submissions.empty.all.title');
  await captureScreen(page, 'submissions-empty');

  const pdf = await files.createInvoicePdf({ pageCount: 2, name: 'Dr. Weiß 03-2027.pdf' });
  await openTab(page, 'Home');
  await draftPdf(page, pdf);
  await page.route('**/submissions', (route) => heldRoutes.push(route), { times: 1 });
  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'uploading')).toBeVisible();
  await captureScreen(page, 'submissions-uploading');

  await heldRoutes[0].continue();
  await expect(getSubmissionRows(page, 'sent')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await selectFilter(page, 'rejected');
  await expectText(page, 'submissions.empty.rejected.title');
  await captureScreen(page, 'submissions-filter-empty');

  await openTab(page, 'Home');
  await draftPdf(page, pdf);
  await pressButton(page, 'submissions.review.send');
  await expectText(page, 'invoices.duplicateFile.question');
  await captureScreen(page, 'submit-review-duplicate');

  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.close');
  await pressButton(page, 'submissions.card.takePhoto');
  await captureScreen(page, 'home-draft-choice');
});

test.describe('without the camera', () => {
  test.use({ permissions: [] });

  test('capturing', async ({ page, createPolicyholder, captureScreen }) => {
    await signIn(page, await createPolicyholder());
    await openCapture(page);
    await expectText(page, 'media.cameraDenied.title');
    await captureScreen(page, 'submit-capture-denied');
  });
});
