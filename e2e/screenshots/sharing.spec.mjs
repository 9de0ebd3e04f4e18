import {
  expectText,
  fillField,
  getHeadline,
  pressRow,
  restartApp,
  signIn,
} from '../support/app.mjs';
import { fillAddress, openChangeNotice } from '../support/changeNotices.mjs';
import { pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { shareFiles } from '../support/sharing.mjs';
import { translate } from '../support/translate.mjs';

const waitForImport = (page) =>
  expect(page.getByText(translate('sharedFiles.opening'))).toHaveCount(0);

test('shared files', async ({ page, createPolicyholder, files, captureScreen }) => {
  await signIn(page, await createPolicyholder());
  await shareFiles(page, [await files.createProtectedPdf({ name: 'Laborrechnung.pdf' })]);
  await expectText(page, 'media.errors.pdf_password_protected');
  await captureScreen(page, 'shared-refused');

  await pressButton(page, 'common.done');
  const pdf = await files.createInvoicePdf({ name: 'Rechnung 2027-0042.pdf' });
  await shareFiles(page, [pdf]);
  await expectText(page, 'sharedFiles.hint');
  await waitForImport(page);
  await captureScreen(page, 'shared-one');

  await pressButton(page, 'common.continue');
  await expect(getHeadline(page, 'submissions.type')).toBeVisible();
  await shareFiles(page, [await files.createInvoiceJpeg({ name: 'IMG_4821.jpg' })]);
  await expectText(page, 'sharedFiles.addToDraft');
  await waitForImport(page);
  await captureScreen(page, 'shared-beside-draft');

  await shareFiles(page, [await files.createInvoicePdf({ name: 'Physio.pdf', pageCount: 2 })]);
  await expectText(page, 'sharedFiles.grouping.question');
  await waitForImport(page);
  await captureScreen(page, 'shared-several');

  await shareFiles(page, [pdf]);
  await expectText(page, 'invoices.duplicateFile.inDraft');
  await captureScreen(page, 'shared-duplicate');
});

test('notice of change', async ({ page, createPolicyholder, captureScreen }) => {
  const chooseSubject = (subject) =>
    page.getByRole('radio', { name: translate(`changeNotice.subjects.${subject}`) }).click();
  await signIn(page, await createPolicyholder());
  await openChangeNotice(page);
  await chooseSubject('name');
  await captureScreen(page, 'change-notice-name');

  await chooseSubject('bankAccount');
  await fillField(page, 'changeNotice.fields.iban', 'DE88 3704 0044 0532 0130 00');
  await pressButton(page, 'changeNotice.preview');
  await expectText(page, 'invoices.validation.ibanChecksum');
  await captureScreen(page, 'change-notice-bank-error');

  await chooseSubject('address');
  await fillAddress(page);
  await captureScreen(page, 'change-notice-address');

  await pressButton(page, 'changeNotice.preview');
  await expectText(page, 'media.pageOfCount', { pageNumber: 1, pageCount: 1 });
  await captureScreen(page, 'change-notice-review');

  await restartApp(page);
  await pressRow(page, 'changeNotice.header');
  await expectText(page, 'record.draft.restoredTitle');
  await captureScreen(page, 'change-notice-restored');
});
