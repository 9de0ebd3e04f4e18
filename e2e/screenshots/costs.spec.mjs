import { FAMILY_COVERAGE } from '../../dev/seed/contracts.mjs';
import { expectText, fillField, pressRow, signIn } from '../support/app.mjs';
import { getHeading, openTab, pressButton, pressButtonContaining } from '../support/controls.mjs';
import {
  markSelectionAsFiled,
  openBeihilfe,
  openCosts,
  openSendOrKeep,
} from '../support/costs.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { saveDetails } from '../support/invoices.mjs';
import { SAMPLE_DATE, SAMPLE_TIME, signInWithSampleRecord } from '../support/record.mjs';
import { draftPdf, selectFilter } from '../support/submissions.mjs';
import { translate } from '../support/translate.mjs';

// At SAMPLE_TIME, this year holds both invoices of the radiologist.
const SAMPLE_YEAR = '2026';

const scrollToHeading = (page, key) =>
  getHeading(page, translate(key)).evaluate((element) => element.scrollIntoView());
const goBack = (page) => pressButton(page, 'common.back');

test('costs', async ({ page, createSeededPolicyholder, captureScreen }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await openCosts(page);
  await page.getByRole('radio', { name: SAMPLE_YEAR }).click();
  await captureScreen(page, 'costs');
  await scrollToHeading(page, 'costs.overview.byPerson');
  await captureScreen(page, 'costs-breakdown');

  await pressButton(page, 'costs.export.action');
  await captureScreen(page, 'costs-export');
  await pressButton(page, 'common.close');

  await page.getByRole('button', { name: /^Hanna/ }).click();
  await expect(getHeading(page, 'Hanna')).toBeVisible();
  await captureScreen(page, 'costs-person');
  await pressButtonContaining(page, 'Radiologie Vogel');
  await scrollToHeading(page, 'costs.shares.title');
  await captureScreen(page, 'shares-settled');
});

test('Beihilfe', async ({ page, createSeededPolicyholder, captureScreen }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await openBeihilfe(page);
  await captureScreen(page, 'beihilfe-to-file');

  await pressButton(page, 'beihilfe.settings.action');
  await fillField(page, 'beihilfe.settings.months', '1');
  await page
    .getByRole('textbox', { name: translate('beihilfe.settings.percent', { name: 'Mila' }) })
    .fill('70');
  await captureScreen(page, 'beihilfe-settings');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'beihilfe-settings-question');
  await pressButton(page, 'beihilfe.settings.unfiled.decline');
  await expectText(page, 'beihilfe.settings.saved');
  await scrollToHeading(page, 'beihilfe.overdue.title');
  await captureScreen(page, 'beihilfe-overdue');

  await markSelectionAsFiled(page);
  await expectText(page, 'beihilfe.undo');
  await captureScreen(page, 'beihilfe-filed');

  await page.getByRole('tab').last().click();
  await captureScreen(page, 'beihilfe-waiting');
  await pressButtonContaining(page, 'Dr. Weiß');
  await captureScreen(page, 'beihilfe-payment');
});

test('reduced and kept invoices', async ({
  page,
  createSeededPolicyholder,
  files,
  captureScreen,
}) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await openTab(page, 'Submissions');
  await selectFilter(page, 'open');
  await pressRow(page, 'submissions.statuses.reduced');
  await scrollToHeading(page, 'costs.shares.title');
  await captureScreen(page, 'shares-reduced');
  await goBack(page);

  await openSendOrKeep(page, 'Radiologie Vogel');
  await captureScreen(page, 'send-or-keep');
  await goBack(page);
  await scrollToHeading(page, 'costs.shares.title');
  await captureScreen(page, 'shares-kept');
  await goBack(page);

  await openTab(page, 'Home');
  await draftPdf(page, await files.createInvoicePdf({ pageCount: 1 }));
  await page.getByRole('radio', { name: 'Jonas' }).click();
  await captureScreen(page, 'submit-refund-note');
  await goBack(page);
  await pressButton(page, 'common.close');

  await openSendOrKeep(page, 'Radiologie Vogel');
  await page.getByRole('button').last().click();
  await captureScreen(page, 'send-or-keep-question');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: translate('submissions.review.send') })
    .click();
  await expectText(page, 'costs.sendOrKeep.summaries.noneKept');
  await captureScreen(page, 'send-or-keep-sent');
});

test('claims on paper', async ({ page, backoffice, createSeededPolicyholder, captureScreen }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  const policyholder = await createSeededPolicyholder();
  await backoffice.postStatement({
    policyNumber: policyholder.policyNumber,
    issuedAt: SAMPLE_DATE,
    reimbursementItems: [
      { invoicedCents: 70_000, reimbursedCents: 10_000 },
      { invoicedCents: 9500, reimbursedCents: 1900 },
    ],
  });
  await signInWithSampleRecord(page, policyholder);
  await openSendOrKeep(page, 'Radiologie Vogel');
  await expectText(page, 'costs.paperClaim.notice', { count: 2 });
  await captureScreen(page, 'send-or-keep-paper-claims');

  await pressButton(page, 'costs.shares.actions.details');
  await captureScreen(page, 'paper-claim-choice');
  await page.getByRole('dialog').getByRole('button', { name: '700' }).click();
  await page.getByRole('radio', { name: 'Jonas' }).click();
  await captureScreen(page, 'paper-claim');

  await saveDetails(page, { treatmentDate: `${SAMPLE_YEAR}-01-01` });
  await expectText(page, 'costs.sendOrKeep.refundGone', { year: SAMPLE_YEAR });
  await captureScreen(page, 'send-or-keep-refund-gone');
});

test('a statement by post', async ({
  page,
  backoffice,
  createPolicyholder,
  files,
  captureScreen,
}) => {
  const policyholder = await createPolicyholder({ tariff: FAMILY_COVERAGE.tariff });
  const file = await files.createInvoicePdf({});
  await policyholder.sendSubmission({ type: 'contractDoc', files: [file] });
  await signIn(page, policyholder);
  await openCosts(page);
  await expectText(page, 'costs.overview.emptyTitle');
  await captureScreen(page, 'costs-empty');

  const { id } = await policyholder.sendSubmission({ files: [file] });
  await backoffice.postStatement({
    policyNumber: policyholder.policyNumber,
    reimbursementItems: [{ submissionId: id, invoicedCents: 62_000, reimbursedCents: 15_000 }],
  });
  await expectText(page, 'costs.gaps.postalPayment', { count: 1 });
  await captureScreen(page, 'costs-incomplete');

  await pressButton(page, 'costs.gaps.show');
  await pressRow(page, 'costs.gaps.labels.postalPayment');
  await captureScreen(page, 'shares-postal');
  await pressButton(page, 'costs.shares.actions.enterInsurer');
  await fillField(page, 'costs.overview.invoiceAmount', '620');
  await fillField(page, 'costs.insurerPayment.amount', '1500');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'insurer-payment');
});

test('without a tariff', async ({ page, backoffice, createPolicyholder, files, captureScreen }) => {
  const policyholder = await createPolicyholder();
  await policyholder.enableMailbox(policyholder.email);
  const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf({})] });
  await backoffice.postStatement({
    policyNumber: policyholder.policyNumber,
    reimbursementItems: [
      { submissionId: id, invoicedCents: 9000, reimbursedCents: 0 },
      { invoicedCents: 10_049, reimbursedCents: 9950 },
    ],
  });
  await signIn(page, policyholder);
  await openCosts(page);
  await expectText(page, 'costs.gaps.title');
  await captureScreen(page, 'costs-without-tariff');
  await goBack(page);

  await pressButtonContaining(page, translate('submissions.statuses.refused'));
  await expectText(page, 'costs.shares.states.refused');
  await captureScreen(page, 'shares-refused');
});
