import { signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getStatementRow } from './support/mailbox.mjs';
import { draftPhotos, getSubmissionRows } from './support/submissions.mjs';
import { enableSync, expectSyncStatus } from './support/sync.mjs';
import { translate } from './support/translate.mjs';

let policyholder;

const getOfflineNotice = (page) => page.getByText(translate('common.offline.title'));

test.describe('a phone that keeps reporting no connection', () => {
  test.beforeEach(async ({ page, context, createPolicyholder }) => {
    // The preview's network stand-in reports this property.
    await context.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { get: () => false }),
    );
    policyholder = await createPolicyholder();
    await signIn(page, policyholder);
  });

  test('sends a queued submission once the server is reachable', async ({ page, context }) => {
    await context.setOffline(true);
    await draftPhotos(page, 1);
    await pressButton(page, 'submissions.review.send');
    await expect(getSubmissionRows(page, 'queued')).toBeVisible();
    await expect(getOfflineNotice(page).last()).toBeVisible();

    await context.setOffline(false);

    await expect(getSubmissionRows(page, 'sent')).toBeVisible({ timeout: 60_000 });
    await expect(getOfflineNotice(page)).toHaveCount(0);
  });

  test('syncs the record', async ({ page }) => {
    await enableSync(page);

    await expectSyncStatus(page, 'synced');
  });

  test('receives live events', async ({ page, backoffice }) => {
    const title = 'Orthodontics for Mila';
    await policyholder.enableMailbox(policyholder.email);
    await openTab(page, 'Mailbox');
    await expect(page.getByText('No statements yet')).toBeVisible();

    await backoffice.postStatement({
      policyNumber: policyholder.policyNumber,
      title,
      reimbursementItems: [{ invoicedCents: 18_550, reimbursedCents: 14_840 }],
    });

    await expect(getStatementRow(page, title)).toBeVisible();
  });
});
