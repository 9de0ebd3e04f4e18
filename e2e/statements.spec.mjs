import { signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getStatementRow, openStatement } from './support/mailbox.mjs';
import { openContract, showInvoices } from './support/statements.mjs';
import { FAMILY_COVERAGE } from '../dev/seed/contracts.mjs';

const REASON = 'Tooth whitening is not part of your tariff.';

test.describe('with a reduced invoice', () => {
  let submission;
  let postStatement;
  let statementId;

  test.beforeEach(async ({ page, backoffice, createPolicyholder, files }) => {
    const policyholder = await createPolicyholder({ tariff: FAMILY_COVERAGE.tariff });
    await policyholder.enableMailbox(policyholder.email);
    submission = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
    postStatement = (title, item, replacesId) =>
      backoffice.postStatement({
        policyNumber: policyholder.policyNumber,
        title,
        reimbursementItems: [{ submissionId: submission.id, ...item }],
        replacesId,
      });
    const reduction = { invoicedCents: 62_000, reimbursedCents: 15_000, reason: REASON };
    ({ id: statementId } = await postStatement('Dentist', reduction));
    await signIn(page, policyholder);
    await openTab(page, 'Mailbox');
    await openStatement(page, 'Dentist');
    await showInvoices(page, 1);
    await expect(page.getByText('€36.00 less than expected')).toBeVisible();
  });

  test('asks support about the reason, with the reference', async ({ page }) => {
    await pressButton(page, 'mailbox.reason.ask');

    await expect(
      page.getByText(`Please quote this reference${submission.reference}`),
    ).toBeVisible();
  });

  test('drops the shortfall when a further payment arrives', async ({ page }) => {
    await postStatement('Further payment', { invoicedCents: 0, reimbursedCents: 3600 });

    await expect(page.getByText('€36.00 less than expected')).toHaveCount(0);
    await pressButton(page, 'common.back');
    await expect(page.getByText('€620.00', { exact: true }).last()).toBeVisible();
    await expect(page.getByText('€186.00', { exact: true }).last()).toBeVisible();
  });

  test('marks the open statement when it is replaced, and counts only the new one', async ({
    page,
  }) => {
    const correction = { invoicedCents: 62_000, reimbursedCents: 18_600 };

    await postStatement('Correction', correction, statementId);

    await pressButton(page, 'mailbox.replaced.open');
    await expect(page.getByRole('heading', { name: 'Correction' })).toBeVisible();
    await pressButton(page, 'common.back');
    await expect(getStatementRow(page, 'Dentist')).toContainText('Replaced');
    await expect(page.getByText('€186.00', { exact: true }).last()).toBeVisible();
  });
});

test('offers the persons that the back office adds to the contract', async ({
  page,
  backoffice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const contract = await backoffice.getContract(policyholder.policyNumber);
  await signIn(page, policyholder);
  await openContract(page, policyholder);

  await backoffice.putContract({ ...contract, ...FAMILY_COVERAGE });
  await pressButton(page, 'contract.offer.add');

  await pressButton(page, 'common.back');
  await openTab(page, 'Record');
  await expect(page.getByRole('button', { name: /Mila Müller-Lindt/ }).first()).toBeVisible();
});
