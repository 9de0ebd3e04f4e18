import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { FAMILY_COVERAGE } from '../../dev/seed/contracts.mjs';
import { expectText, fillField, signIn } from '../support/app.mjs';
import { openTab, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { openBeihilfe } from '../support/costs.mjs';
import { GIRO_CODE_PAYMENT } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { expectSentDetail, openInvoice, saveDetails } from '../support/invoices.mjs';
import { signInWithSampleRecord } from '../support/record.mjs';
import { draftPhotos } from '../support/submissions.mjs';
import { connectPhones } from '../support/sync.mjs';
import { translate } from '../support/translate.mjs';

const getRelativeDate = (dayCount) => format(addDays(new Date(), dayCount), 'yyyy-MM-dd');

test.use({ cameraImage: 'giroCode' });

test('an invoice with a payment code', async ({
  page,
  createSeededPolicyholder,
  captureScreen,
}) => {
  test.slow();
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await draftPhotos(page, 1);
  await expectText(page, 'invoices.details.scanned');
  await page.getByRole('radio', { name: 'Mila' }).click();
  await pressButtonContaining(page, GIRO_CODE_PAYMENT.payee);
  await captureScreen(page, 'invoice-form');

  await fillField(page, 'invoices.fields.iban', 'DE89 3704 0044 0532 0310 00');
  await pressButton(page, 'common.save');
  await expectText(page, 'invoices.validation.ibanChecksum');
  await captureScreen(page, 'invoice-form-error');

  await saveDetails(page, {
    iban: GIRO_CODE_PAYMENT.iban,
    provider: 'Dr. Sommer',
    invoiceDate: getRelativeDate(-8),
    dueDate: getRelativeDate(3),
  });
  await expectText(page, 'invoices.details.scanned');
  await captureScreen(page, 'invoice-review');

  await pressButton(page, 'invoices.review.keep');
  await pressButtonContaining(page, 'Dr. Sommer');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'invoice-kept');

  await pressButton(page, 'invoices.kept.delete');
  await captureScreen(page, 'invoice-kept-deletion');

  await pressButton(page, 'common.cancel');
  await pressButtonContaining(page, translate('invoices.kept.edit'));
  await expectText(page, 'invoices.review.saveKept');
  await captureScreen(page, 'invoice-kept-editing');

  await pressButton(page, 'common.back');
  await pressButton(page, 'submissions.review.send');
  await expectSentDetail(page);
  await page.getByRole('heading', { name: 'Dr. Sommer' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'invoice-to-pay');

  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-payments');

  await openInvoice(page, 'Dr. Sommer');
  await pressButton(page, 'invoices.payment.markPaid');
  await expectText(page, 'invoices.payment.undo');
  await captureScreen(page, 'invoice-paid');

  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await draftPhotos(page, 1);
  await expectText(page, 'invoices.duplicate.title');
  await captureScreen(page, 'invoice-review-duplicate');
});

test('a submission without details', async ({ page, createPolicyholder, files, captureScreen }) => {
  const policyholder = await createPolicyholder();
  const pages = [await files.createInvoiceJpeg(), await files.createInvoicePdf({ pageCount: 2 })];
  await policyholder.sendSubmission({ files: pages });
  await signIn(page, policyholder);
  await openInvoice(page, translate('media.pageCount', { count: 3 }));
  await expectText(page, 'invoices.details.add');
  await captureScreen(page, 'invoice-without-details');

  await pressButton(page, 'invoices.details.edit');
  await saveDetails(page, {
    provider: 'Gemeinschaftspraxis für Orthopädie und Unfallchirurgie am Großen Garten',
    amountCents: '12.480,55',
    dueDate: getRelativeDate(-12),
    reference: 'Rechnungsnummer 2027-000482113-0091 Patientennummer 88213 Kundennummer 4711',
  });
  await expectText(page, 'invoices.payment.markPaid');
  await captureScreen(page, 'invoice-overdue');
});

test('a disputed amount', async ({
  page,
  context,
  createDevice,
  createPolicyholder,
  files,
  captureScreen,
}) => {
  test.slow();
  const policyholder = await createPolicyholder({ tariff: FAMILY_COVERAGE.tariff });
  await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
  const second = await createDevice();
  await connectPhones([page, second.page], policyholder);
  const devices = [
    { page, context, amountCents: '184,20' },
    { ...second, amountCents: '148,20' },
  ];
  for (const device of devices) {
    await openInvoice(device.page, translate('media.pageCount', { count: 1 }));
    await device.context.setOffline(true);
    await pressButton(device.page, 'invoices.details.edit');
    await saveDetails(device.page, { provider: 'Dr. Sommer', amountCents: device.amountCents });
  }
  await Promise.all(devices.map((device) => device.context.setOffline(false)));
  await expectText(page, 'record.conflict.title');
  await captureScreen(page, 'invoice-disputed');

  await pressButton(page, 'common.back');
  await openBeihilfe(page);
  await captureScreen(page, 'beihilfe-disputed');
});
