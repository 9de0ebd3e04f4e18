import { FAMILY_COVERAGE } from '../../dev/seed/contracts.mjs';
import { withDatabaseClient } from '../../dev/stack/database.mjs';
import { expectText, signIn } from '../support/app.mjs';
import { openTab, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getStatementRow, openStatement } from '../support/mailbox.mjs';
import { addChild, SAMPLE_TIME, signInWithSampleRecord } from '../support/record.mjs';
import { findReducedStatement, openContract, showInvoices } from '../support/statements.mjs';

const REASON = 'Die Zahnaufhellung (120,00 €) ist in Ihrem Tarif nicht enthalten.';

test("a statement's invoices", async ({ page, createSeededPolicyholder, captureScreen }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  const policyholder = await createSeededPolicyholder();
  const { title, items } = await findReducedStatement(policyholder);
  await signInWithSampleRecord(page, policyholder);
  await openTab(page, 'Mailbox');
  await openStatement(page, title);
  await showInvoices(page, items.length);
  await expectText(page, 'mailbox.reason.ask');
  await captureScreen(page, 'statement-invoices');

  await pressButton(page, 'mailbox.reason.ask');
  await expectText(page, 'help.support.reference');
  await captureScreen(page, 'statement-support');
});

test('corrections', async ({ page, backoffice, createPolicyholder, files, captureScreen }) => {
  const policyholder = await createPolicyholder({ tariff: FAMILY_COVERAGE.tariff });
  await policyholder.enableMailbox(policyholder.email);
  async function buildItem(invoicedCents, reimbursedCents, reason) {
    const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
    return { submissionId: id, invoicedCents, reimbursedCents, reason };
  }
  const postStatement = (title, reimbursementItems, replacesId) =>
    backoffice.postStatement({ ...policyholder, title, reimbursementItems, replacesId });
  const paidItem = await buildItem(18_420, 5526);
  const { id } = await postStatement('Abrechnung 1', [paidItem]);
  const unlinkedItem = { invoicedCents: 9500, reimbursedCents: 2850 };
  const items = [paidItem, await buildItem(12_000, 0, REASON), unlinkedItem];
  await postStatement('Korrektur', items, id);
  await postStatement('Rückforderung 3', [
    { ...paidItem, invoicedCents: 0, reimbursedCents: -547 },
  ]);
  await policyholder.api.patch('/mailbox', { enabled: false });
  await postStatement('Abrechnung 4', [await buildItem(5000, 1500)]);
  await policyholder.api.patch('/mailbox', { enabled: true });

  await signIn(page, policyholder);
  await openTab(page, 'Mailbox');
  await expect(getStatementRow(page, 'Korrektur')).toBeVisible();
  await captureScreen(page, 'statement-list-corrections');
  await pressButton(page, 'mailbox.postal.enter');
  await captureScreen(page, 'statement-postal-invoices');
  await pressButton(page, 'common.close');

  await openStatement(page, 'Rückforderung 3');
  await showInvoices(page, 1);
  await captureScreen(page, 'statement-reclaim');
  await pressButton(page, 'common.back');

  await openStatement(page, 'Abrechnung 1');
  await captureScreen(page, 'statement-replaced');
  await pressButton(page, 'mailbox.replaced.open');
  await showInvoices(page, items.length);
  await page.getByText(REASON).scrollIntoViewIfNeeded();
  await captureScreen(page, 'statement-refused');
});

test('expired link', async ({ page, endpoints, createPolicyholder, captureScreen }) => {
  const policyholder = await createPolicyholder();
  await policyholder.api.patch('/mailbox', { enabled: true, email: policyholder.email });
  await withDatabaseClient(endpoints.databaseUrl, (database) =>
    database.query(
      "UPDATE mailboxes SET token_expires_at = now() - interval '1 hour' WHERE pending_email = $1",
      [policyholder.email],
    ),
  );
  await signIn(page, policyholder);
  await openTab(page, 'Mailbox');
  await pressButton(page, 'mailbox.addressNotice.expired.action');
  await expectText(page, 'mailbox.expired.resend');
  await captureScreen(page, 'mailbox-address-expired');
});

test('contract', async ({ page, createPolicyholder, captureScreen }) => {
  const policyholder = await createPolicyholder({ ...FAMILY_COVERAGE, endsOn: '2040-12-31' });
  await signIn(page, policyholder);
  await addChild(page, 'Mimi');
  await pressButton(page, 'common.back');
  await expectText(page, 'contract.offer.title');
  await captureScreen(page, 'contract-offer-in-record');

  await openContract(page, policyholder);
  await expectText(page, 'auth.cover.endsOn');
  await captureScreen(page, 'contract-tariffs-and-end-date');
  await pressButton(page, 'contract.link.open', { name: 'Mila' });
  await captureScreen(page, 'contract-link-sheet');
  await pressButtonContaining(page, 'Mimi');
  await expectText(page, 'contract.link.undo');
  await captureScreen(page, 'contract-linked');
});
