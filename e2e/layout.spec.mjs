import { pressRow, signIn } from './support/app.mjs';
import { getHeading, openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { LONG_FILE_NAME, LONG_REJECT_REASON } from './support/longTexts.mjs';
import { addChild, fillLetter, openNewEditor } from './support/record.mjs';
import { addFiles, draftPdf, getSubmissionRows } from './support/submissions.mjs';
import { openBooking } from './support/visits.mjs';

// Fractional scroll offsets leave less than a pixel outside.
const FULLY_VISIBLE = { ratio: 0.98 };

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).last();

function countLines(locator) {
  return locator.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  );
}

const isTruncated = (locator) =>
  locator.evaluate((element) => element.scrollHeight > element.clientHeight + 1);

// Runs in the page. Returns each run of letters without a soft hyphen that spans two lines.
function findBrokenWords() {
  function isBroken(node, { 0: letters, index }) {
    const range = new Range();
    // The box of a run's first letter can include the hyphen at the end of the previous line.
    range.setStart(node, index + 1);
    range.setEnd(node, index + letters.length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
  }

  return [...document.querySelectorAll('.is_Text')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text)
    .flatMap((node) => [...node.data.matchAll(/\p{L}{2,}/gu)].filter((run) => isBroken(node, run)))
    .map(([letters]) => letters);
}

test.use({ viewport: { width: 360, height: 640 } });

test.describe('a toast', () => {
  let submission;

  test.beforeEach(async ({ page, createPolicyholder, files }) => {
    const policyholder = await createPolicyholder();
    submission = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
    await signIn(page, policyholder);
  });

  for (const [name, openScreen, role, controlName] of [
    ['the header', openBooking, 'button', 'Close'],
    ['the footer', openBooking, 'button', 'Continue'],
    ['the tab bar', (page) => openTab(page, 'Record'), 'tab', 'Home'],
  ]) {
    test(`leaves ${name} in place and uncovered`, async ({ page, backoffice }) => {
      await openScreen(page);
      const control = page.getByRole(role, { name: controlName, exact: true });
      await control.tap({ trial: true });
      const expectedBox = await control.boundingBox();

      await backoffice.receiveSubmission(submission.id);

      const toastBox = await page.getByRole('alert').boundingBox();
      expect(await control.boundingBox()).toEqual(expectedBox);
      const overlap =
        Math.min(toastBox.y + toastBox.height, expectedBox.y + expectedBox.height) -
        Math.max(toastBox.y, expectedBox.y);
      expect(overlap).toBeLessThanOrEqual(0);
    });
  }

  test('stands above an open sheet', async ({ page, backoffice }) => {
    await openTab(page, 'Profile');
    await pressButton(page, 'profile.signOut.label');

    await backoffice.receiveSubmission(submission.id);

    await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
  });
});

test.describe('an error is in view', () => {
  test.beforeEach(async ({ page, createPolicyholder }) => signIn(page, await createPolicyholder()));

  test('for a protected PDF below nine photos', async ({ page, files }) => {
    const photos = await Promise.all(Array.from({ length: 9 }, () => files.createInvoiceJpeg()));
    await draftPdf(page, await files.createInvoicePdf());
    await addFiles(page, 'media.choosePhotos', photos);
    await expect(page.getByRole('button', { name: 'Page 10', exact: true })).toBeVisible();

    await addFiles(page, 'media.attachPdf', await files.createProtectedPdf());

    await expect(page.getByRole('alert')).toContainText('This PDF needs a password.');
    await expect(page.getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
  });

  test('for a protected PDF in an editor of the record', async ({ page, files }) => {
    await addChild(page, 'Emil');

    await fillLetter(page, 'Findings', await files.createProtectedPdf());

    await expect(page.getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
  });

  test('for the first invalid field after each submit', async ({ page }) => {
    await addChild(page, 'Emil');
    await openNewEditor(page, 'vaccination');
    const error = page.getByRole('alert').first();

    for (let attempt = 1; attempt <= 2; attempt += 1) {
      await page.getByText('Photos', { exact: false }).last().scrollIntoViewIfNeeded();
      await expect(error).not.toBeInViewport();
      await pressButton(page, 'common.save');

      await expect(error).toBeInViewport(FULLY_VISIBLE);
    }
  });
});

test('a long rejection reason is clamped in lists and whole in the detail', async ({
  page,
  backoffice,
  createPolicyholder,
  files,
}) => {
  const policyholder = await createPolicyholder();
  const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
  await backoffice.rejectSubmission(id, LONG_REJECT_REASON);
  await signIn(page, policyholder);
  const reason = getVisibleText(page, LONG_REJECT_REASON);
  expect(await countLines(reason)).toBe(2);

  await openTab(page, 'Submissions');
  await expect(getSubmissionRows(page, 'rejected')).toBeVisible();
  expect(await countLines(reason)).toBe(2);

  await getSubmissionRows(page, 'rejected').click();
  await expect(getHeading(page, 'Invoice')).toBeVisible();
  expect(await isTruncated(reason)).toBe(false);
});

test.describe('a long file name', () => {
  test.beforeEach(async ({ page, createPolicyholder }) => signIn(page, await createPolicyholder()));

  test('is clamped in a draft and whole on its page', async ({ page, files }) => {
    await draftPdf(page, await files.createInvoicePdf({ name: LONG_FILE_NAME }));
    const name = getVisibleText(page, LONG_FILE_NAME);
    expect(await countLines(name)).toBe(2);

    await name.click();

    await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
    expect(await isTruncated(name)).toBe(false);
  });

  test('is clamped in the record and expands in the viewer', async ({ page, files }) => {
    await addChild(page, 'Emil');
    await fillLetter(page, 'Findings', await files.createInvoicePdf({ name: LONG_FILE_NAME }));
    const name = getVisibleText(page, LONG_FILE_NAME);
    expect(await countLines(name)).toBe(2);

    await name.click();
    await page.getByRole('button', { name: LONG_FILE_NAME, expanded: false }).last().click();

    expect(await isTruncated(name)).toBe(false);
  });
});

test('a scrolled screen shows its title in the header', async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Profile');
  await pressRow(page, 'help.faq.link');
  const heading = page.getByRole('heading').first();
  const title = await heading.innerText();

  await heading.hover();
  await page.mouse.wheel(0, 400);

  await expect(heading).not.toBeInViewport();
  await expect(page.getByText(title).and(page.locator('[aria-hidden]'))).toBeInViewport();
});

test.describe('German at 320 dp and 150% text', () => {
  test.use({ viewport: { width: 320, height: 640 }, fontScale: 1.5 });

  test.beforeEach(async ({ page, createPolicyholder }) => {
    await signIn(page, await createPolicyholder());
    await openTab(page, 'Profile');
    await pressRow(page, 'profile.appearance.title');
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await page.getByRole('button', { name: 'Zurück' }).click();
  });

  for (const rowName of [/^Datenschutz/, /^Cloud-Sync/, /^Hilfe und FAQ/]) {
    test(`breaks words only at syllables behind the row ${rowName}`, async ({ page }) => {
      await page.getByRole('button', { name: rowName }).click();
      await expect(page.getByRole('button', { name: 'Zurück' })).toBeVisible();

      expect(await page.evaluate(findBrokenWords)).toEqual([]);
    });
  }

  test('keeps the days of a week 44 dp wide', async ({ page }) => {
    await page.getByRole('tab', { name: 'Start' }).click();
    await page.getByRole('button', { name: 'Online-Arzt' }).click();

    await page.getByRole('radio', { name: 'Mit Termin' }).click();

    const day = page.getByRole('radio', { name: /^Montag/ });
    expect((await day.boundingBox()).width).toBeGreaterThanOrEqual(44);
  });

  test('shows a slot after the choice of Schedule', async ({ page }) => {
    await page.getByRole('tab', { name: 'Start' }).click();
    await page.getByRole('button', { name: 'Online-Arzt' }).click();

    await page.getByRole('radio', { name: 'Mit Termin' }).click();

    await expect(page.getByRole('radio', { name: /^\d\d:\d\d$/ }).first()).toBeInViewport(
      FULLY_VISIBLE,
    );
  });
});
