import { expectText, restartApp, signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { draftPdf, getSubmissionRows } from './support/submissions.mjs';
import { withDatabaseClient } from '../dev/stack/database.mjs';

const OLD_SUBMISSION_COUNT = 700;

let policyholder;

/** Adds older copies of a submission, without files. The last one has the reference `OLD-700`. */
function addOldSubmissions(endpoints, { id }) {
  return withDatabaseClient(endpoints.databaseUrl, (client) =>
    client.query(
      `INSERT INTO submissions (id, contract_id, reference, type, is_foreign, page_count, status,
         original_posted, dismissed, created_at)
       SELECT gen_random_uuid(), contract_id, reference || '-OLD-' || number, type, false, 1,
         'received', false, false, created_at - number * interval '5 days'
       FROM submissions, generate_series(1, $2::int) AS number WHERE id = $1`,
      [id, OLD_SUBMISSION_COUNT],
    ),
  );
}

async function fixRejection(page) {
  await page.getByRole('button', { name: /Invoice rejected/ }).click();
  await pressButton(page, 'submissions.rejection.resend');
  await expectText(page, 'submissions.review.send');
}

test.beforeEach(async ({ createPolicyholder }) => {
  policyholder = await createPolicyholder();
});

test('700 submissions take a decision in at most 3 requests, and are searchable offline', async ({
  page,
  context,
  endpoints,
  backoffice,
  files,
}) => {
  const submission = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
  await addOldSubmissions(endpoints, submission);
  await signIn(page, policyholder);
  await openTab(page, 'Submissions');
  await pressButton(page, 'submissions.search.open');
  await page.getByRole('searchbox').fill('invoice');
  await expect(page.getByText('701 results')).toBeVisible();
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await backoffice.rejectSubmission(submission.id, 'Unreadable');

  await expect(page.getByRole('button', { name: 'A submission was rejected' })).toBeVisible();
  await expect(getSubmissionRows(page, 'rejected')).toBeVisible();
  expect(requestUrls.filter((url) => url.startsWith(endpoints.apiUrl)).length).toBeLessThan(4);

  await context.setOffline(true);
  await restartApp(page);
  await openTab(page, 'Submissions');
  await pressButton(page, 'submissions.search.open');
  await page.getByRole('searchbox').fill('OLD-700');
  await expect(getSubmissionRows(page, 'received')).toHaveCount(1);
});

test('a posted foreign invoice that two phones resend reaches the insurer once, with its mark', async ({
  page,
  createDevice,
  backoffice,
  files,
}) => {
  const pdf = await files.createInvoicePdf();
  const { id } = await policyholder.sendSubmission({ foreign: true, files: [pdf] });
  await policyholder.api.patch(`/submissions/${id}`, { originalPosted: true });
  await backoffice.rejectSubmission(id, 'Page 2 is missing');
  const { page: secondPage } = await createDevice();
  for (const phone of [page, secondPage]) {
    await signIn(phone, policyholder);
    await fixRejection(phone);
    await expect(phone.getByText('Page 2 is missing').last()).toBeVisible();
  }

  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'sent')).toContainText('Original posted');
  await expect(getSubmissionRows(page, 'resent')).toBeVisible();
  await secondPage.context().setOffline(true);
  await pressButton(secondPage, 'submissions.review.send');
  await secondPage.context().setOffline(false);

  await expect(getSubmissionRows(secondPage, 'rejected')).toContainText('another phone');
  await expect(getSubmissionRows(secondPage, 'sent')).toBeVisible();
  expect(await policyholder.api.listItems('/submissions')).toMatchObject([
    { replacesId: id, originalPosted: true },
    { id },
  ]);
});

test('a submission whose response was lost turns out as sent when it is deleted', async ({
  page,
  files,
}) => {
  await signIn(page, policyholder);
  let isChangeListBlocked = true;
  await page.route('**/submissions/changes*', (route) =>
    isChangeListBlocked ? route.fulfill({ status: 400 }) : route.continue(),
  );
  await page.route('**/submissions', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await draftPdf(page, await files.createInvoicePdf());
  await pressButton(page, 'submissions.review.send');
  await getSubmissionRows(page, 'queued').click();
  await pressButton(page, 'submissions.deletion.action');
  await expectText(page, 'submissions.deletion.uncertainMessage', { count: 1 });

  isChangeListBlocked = false;
  await pressButton(page, 'submissions.deletion.confirm');

  await expectText(page, 'submissions.history.pending.received');
  expect(await policyholder.api.listItems('/submissions')).toHaveLength(1);
});
