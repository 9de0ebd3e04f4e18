import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { expectText, fillField, pressRow, signIn } from './support/app.mjs';
import { pressButton } from './support/controls.mjs';
import { markSelectionAsFiled, openBeihilfe, openCosts } from './support/costs.mjs';
import { readSharedExport } from './support/dataExport.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openInvoice, saveDetails } from './support/invoices.mjs';
import { waitForSharedFile } from './support/sharing.mjs';
import { connectPhones } from './support/sync.mjs';
import { FAMILY_COVERAGE } from '../dev/seed/contracts.mjs';

const goBack = (page) => pressButton(page, 'common.back');

test('one phone files an invoice with Beihilfe, and the other enters its payment', async ({
  page,
  backoffice,
  createDevice,
  createPolicyholder,
  files,
}) => {
  test.slow();
  const policyholder = await createPolicyholder({ tariff: FAMILY_COVERAGE.tariff });
  await policyholder.enableMailbox(policyholder.email);
  const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf({})] });
  await backoffice.postStatement({
    policyNumber: policyholder.policyNumber,
    reimbursementItems: [{ submissionId: id, invoicedCents: 62_000, reimbursedCents: 18_600 }],
  });
  const { page: otherPage } = await createDevice();
  await connectPhones([page, otherPage], policyholder);

  await openBeihilfe(page);
  const archive = await readSharedExport(page, 'beihilfe.share');
  expect(archive['01-01 Invoice.pdf'].isPdf).toBe(true);
  expect(archive['List of invoices.csv'].text).toContain(';620,00;70;434,00;');
  await markSelectionAsFiled(page);

  await openInvoice(otherPage, '€620.00');
  await pressButton(otherPage, 'costs.shares.actions.enterBeihilfe');
  await fillField(otherPage, 'beihilfe.claim.amount', '400,-');
  await pressButton(otherPage, 'common.save');
  await expectText(otherPage, 'costs.shares.states.reduced', { amount: '€34.00' });

  await expect(page.getByRole('tab', { name: 'Waiting · 0' })).toBeVisible();
  await goBack(page);
  await expectText(page, 'costs.overview.amountReceived', { amount: '€586.00' });
});

test('a payment by post counts in the costs and their CSV', async ({
  page,
  backoffice,
  createPolicyholder,
  files,
}) => {
  const policyholder = await createPolicyholder();
  const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf({})] });
  await backoffice.postStatement({
    policyNumber: policyholder.policyNumber,
    reimbursementItems: [{ submissionId: id, invoicedCents: 123_456, reimbursedCents: 100_000 }],
  });
  await signIn(page, policyholder);
  await openInvoice(page, '1 page');
  await pressButton(page, 'invoices.details.edit');
  await saveDetails(page, { provider: '=Müller; Söhne', amountCents: '1.234,56' });
  await pressButton(page, 'costs.shares.actions.enterInsurer');
  await fillField(page, 'costs.insurerPayment.amount', '1.000');
  await pressButton(page, 'common.save');
  await goBack(page);

  await openCosts(page);
  await pressButton(page, 'costs.export.action');
  const download = await waitForSharedFile(page, () => pressRow(page, 'costs.export.csv'));

  const text = await readFile(await download.path(), 'utf8');
  expect(Papa.parse(text, { delimiter: ';', header: true }).data[0]).toMatchObject({
    Provider: "'=Müller; Söhne",
    Amount: '1234,56',
    'Insurer paid': '1000,00',
    'Not reimbursed': '234,56',
  });
});
