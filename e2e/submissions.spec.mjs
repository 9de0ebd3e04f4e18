import { restartApp, signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { createOrientedPhoto, describePhoto } from './support/exifPhoto.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  addFiles,
  draftLibraryPhoto,
  draftPdf,
  draftPhotos,
  getSubmissionRows,
  openCapture,
  photographPages,
} from './support/submissions.mjs';

let policyholder;

/** Sends the draft and returns it as the back office sees it. */
async function sendDraft(page, backoffice) {
  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'sent')).toBeVisible();
  const [{ id }] = await policyholder.api.listItems('/submissions');
  return backoffice.getSubmission(id);
}

test.beforeEach(async ({ page, createPolicyholder }) => {
  policyholder = await createPolicyholder();
  await signIn(page, policyholder);
});

test('the back office downloads the PDF that was attached', async ({ page, files, backoffice }) => {
  const pdf = await files.createInvoicePdf({ pageCount: 3 });
  await draftPdf(page, pdf);

  const { id, pageCount } = await sendDraft(page, backoffice);

  expect(pageCount).toBe(3);
  expect((await backoffice.downloadSubmissionFile(id, 0)).equals(pdf.buffer)).toBe(true);
});

test('a photographed invoice shows as received once the back office marks it', async ({
  page,
  backoffice,
}) => {
  await draftPhotos(page, 1);
  const { id } = await sendDraft(page, backoffice);

  await backoffice.receiveSubmission(id);

  await expect(getSubmissionRows(page, 'received')).toBeVisible();
});

test('two pages sent in airplane mode are queued, then sent within a minute of reconnecting', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await draftPhotos(page, 2);
  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'queued')).toBeVisible();

  await context.setOffline(false);

  await expect(getSubmissionRows(page, 'sent')).toBeVisible({ timeout: 60_000 });
  expect(await policyholder.api.listItems('/submissions')).toMatchObject([{ pageCount: 2 }]);
});

test('a sent page opens after a restart in airplane mode', async ({
  page,
  context,
  backoffice,
}) => {
  await draftPhotos(page, 1);
  await sendDraft(page, backoffice);
  await openTab(page, 'Home');
  await context.setOffline(true);
  await restartApp(page);
  await openTab(page, 'Submissions');

  await getSubmissionRows(page, 'sent').click();

  await expect(page.getByRole('button', { name: 'Page 1' }).locator('img')).toBeAttached();
});

test('a PDF of 25 MB is refused with the size message', async ({ page, files }) => {
  await draftPdf(page, await files.createOversizedPdf());

  await expect(page.getByRole('alert')).toContainText('This PDF is larger than 20 MB.');
});

test('a foreign invoice shows the notice about the original before and after sending', async ({
  page,
  backoffice,
}) => {
  await pressButton(page, 'submissions.card.takePhoto');
  await page.getByRole('switch', { name: 'Foreign invoice' }).click();
  await expect(page.getByText('Please also post the original')).toBeVisible();
  await pressButton(page, 'common.continue');
  await photographPages(page, 1);
  await pressButton(page, 'submissions.capture.review', { pageCount: 1 });

  const { reference } = await sendDraft(page, backoffice);

  await expect(page.getByRole('button', { name: 'I’ve posted it' })).toBeVisible();
  await expect(page.getByText('Tilia Krankenversicherung').last()).toContainText(reference);
});

test('Home drops the to-do for a foreign original once it is marked as posted', async ({
  page,
  files,
}) => {
  await policyholder.sendSubmission({ foreign: true, files: [await files.createInvoicePdf()] });
  await page.getByRole('button', { name: 'Post the original' }).click();

  await pressButton(page, 'submissions.foreign.markPosted');

  await expect(page.getByText('Original posted')).toBeVisible();
  await pressButton(page, 'common.back');
  await expect(page.getByRole('heading', { name: 'To do' })).toBeHidden();
});

test('dragging a page changes the order in which the back office gets it', async ({
  page,
  files,
  backoffice,
}) => {
  await draftPdf(page, await files.createInvoicePdf({ name: 'first.pdf' }));
  await addFiles(page, 'media.attachPdf', await files.createInvoicePdf({ name: 'second.pdf' }));
  const getTile = (name) => page.getByRole('button', { name, exact: true });
  await getTile('second.pdf').hover();
  const target = await getTile('first.pdf').boundingBox();

  await page.mouse.down();
  // The held tile grows once the drag has begun.
  await expect
    .poll(async () => (await getTile('second.pdf').boundingBox()).width)
    .toBeGreaterThan(target.width * 1.05);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await expect
    .poll(async () => (await getTile('first.pdf').boundingBox()).x)
    .toBeGreaterThan(target.x + target.width);
  await page.mouse.up();
  await expect(getTile('second.pdf')).toContainText('1');

  expect((await sendDraft(page, backoffice)).files).toMatchObject([
    { name: 'second.pdf' },
    { name: 'first.pdf' },
  ]);
});

for (const orientation of [6, 8]) {
  test(`a photo with EXIF orientation ${orientation} and GPS tags arrives upright and without metadata`, async ({
    page,
    backoffice,
  }) => {
    await draftLibraryPhoto(page, await createOrientedPhoto(orientation));

    const { id } = await sendDraft(page, backoffice);

    const photo = await describePhoto(await backoffice.downloadSubmissionFile(id, 0));
    expect(photo).toEqual({ width: 300, height: 400, markedCorner: 'topLeft', hasExif: false });
  });
}

test('a rotated page arrives rotated', async ({ page, backoffice }) => {
  await draftLibraryPhoto(page, await createOrientedPhoto(6));
  await pressButton(page, 'submissions.page.label', { pageRange: 1 });

  await pressButton(page, 'submissions.page.rotate');
  await expect(page.locator('img:visible')).toHaveJSProperty('naturalWidth', 400);
  await pressButton(page, 'common.close');

  const { id } = await sendDraft(page, backoffice);
  expect(await describePhoto(await backoffice.downloadSubmissionFile(id, 0))).toMatchObject({
    width: 400,
    markedCorner: 'topRight',
  });
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('the capture screen offers PDF attach and a settings link', async ({ page }) => {
    await openCapture(page);

    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Attach PDF' })).toBeVisible();
  });
});
