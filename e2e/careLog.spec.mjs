import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib';

import { fillField } from './support/app.mjs';
import { openCareLog, openMedicine } from './support/careLog.mjs';
import { openTab, pickDateOrTime, pressButton } from './support/controls.mjs';
import { openRemindersOnTwoPhones } from './support/doses.mjs';
import { expect, test } from './support/fixtures.mjs';
import { SAMPLE_TIME, signInWithSampleRecord } from './support/record.mjs';
import { waitForSharedFile } from './support/sharing.mjs';

const getButton = (page, name) => page.getByRole('button', { name });
const getSheetButton = (page, name) => getButton(page.getByRole('dialog'), name);

test.describe('on one phone', () => {
  test.beforeEach(async ({ page, createPolicyholder }) => {
    await page.clock.setSystemTime(SAMPLE_TIME);
    await signInWithSampleRecord(page, await createPolicyholder());
  });

  test('an as-needed dose takes three taps from Home, and can be corrected', async ({ page }) => {
    await getButton(page, 'As-needed dose').click();
    await getSheetButton(page, /^Ibuprofen · 5 ml/).click();
    await getSheetButton(page, 'Record 5 ml now').click();

    await openCareLog(page, 'Emil');
    await getButton(page, /^09:4\d.*Ibuprofen · 5 ml/).click();
    await fillField(page, 'careLog.fields.amount', '4 ml');
    await pickDateOrTime(page, 'Time', '09:00');
    await pressButton(page, 'common.save');

    await expect(getButton(page, /^09:00.*Ibuprofen · 4 ml/)).toBeVisible();
    await expect(getButton(page, /^Ibuprofen.*2\sof\s3\sin\s24\sh.*From 15:00/)).toBeVisible();
  });

  test('a typed temperature joins the care log, which is shared as a PDF', async ({ page }) => {
    await openCareLog(page, 'Emil');
    await pressButton(page, 'careLog.temperature.addLabel');
    await fillField(page, 'careLog.temperature.field', '39,1');
    await pressButton(page, 'common.save');
    await expect(getButton(page, /^09:4\d.*39\.1\s°C/)).toBeVisible();

    const download = await waitForSharedFile(page, () => pressButton(page, 'record.sharePdf'));

    expect(download.suggestedFilename()).toBe('Care log.pdf');
    expect((await PDFDocument.load(await readFile(await download.path()))).getPageCount()).toBe(1);
  });

  test('the stock follows a corrected day and a new pack', async ({ page }) => {
    await openMedicine(page, 'Hanna', 'Levothyroxine');
    await expect(page.getByText('9 tablets · enough until 21 January')).toBeVisible();

    await getButton(page, /^5 January/).click();
    await page.getByRole('checkbox', { name: 'Levothyroxine' }).click();
    await pressButton(page, 'reminders.dose.undo');
    await pressButton(page, 'reminders.marks.removal.confirm');
    await pressButton(page, 'common.back');
    await expect(page.getByText('Not recorded on the 5th')).toBeVisible();
    await pressButton(page, 'stock.actions.pack');
    await fillField(page, 'stock.editor.pack.field', '100');
    await pressButton(page, 'common.save');

    await expect(page.getByText('110 days left')).toBeVisible();
  });
});

test('a dose that the other phone has just recorded raises a warning', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  const { page: secondPage } = await createDevice();
  await openRemindersOnTwoPhones([page, secondPage], await createPolicyholder());
  for (const device of [page, secondPage]) {
    await pressButton(device, 'common.back');
    await openTab(device, 'Home');
    await getButton(device, 'As-needed dose').click();
    await getSheetButton(device, /^Ibuprofen · 5 ml/).click();
  }

  await getSheetButton(page, 'Record 5 ml now').click();

  await expect(secondPage.getByRole('dialog')).toContainText('Too soon after another dose');
  await expect(getSheetButton(secondPage, 'Record 5 ml anyway')).toBeVisible();
});
