import { enterWrongPins } from './support/access.mjs';
import {
  PIN,
  expectHome,
  expectText,
  getHeadline,
  restartApp,
  setUpPin,
  signIn,
  submitCredentials,
  unlockApp,
} from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { draftPdf, draftPhotos, getSubmissionRows } from './support/submissions.mjs';

test('the PIN opens the app offline', async ({ page, context, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await context.setOffline(true);

  await restartApp(page);

  await expect(page.getByRole('heading', { name: /Hanna/ })).toBeVisible();
});

test('two pages and a PDF survive a picker that stays open for 16 minutes', async ({
  page,
  createPolicyholder,
  files,
}) => {
  await page.clock.install();
  await signIn(page, await createPolicyholder());
  await draftPhotos(page, 2);
  await pressButton(page, 'submissions.page.add');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'media.attachPdf');

  await page.clock.fastForward('16:00');
  await (await fileChooser).setFiles(await files.createInvoicePdf());
  await unlockApp(page);

  await expectText(page, 'submissions.review.send');
  await expectText(page, 'media.pageCount', { count: 3 });
});

test('a touch postpones the lock', async ({ page, createPolicyholder }) => {
  await page.clock.install();
  await signIn(page, await createPolicyholder());

  await page.clock.fastForward('10:00');
  await openTab(page, 'Profile');
  await page.clock.fastForward('10:00');

  await openTab(page, 'Home');
  await expect(getHeadline(page, 'auth.unlock')).toBeHidden();
});

test('a queued submission is sent behind the lock screen', async ({
  page,
  context,
  createPolicyholder,
  files,
}) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await draftPdf(page, await files.createInvoicePdf());
  await context.setOffline(true);
  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'queued')).toBeVisible();
  await page.reload();
  await expect(getHeadline(page, 'auth.unlock')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => policyholder.api.listItems('/submissions')).toHaveLength(1);
});

test('five wrong PINs and a sign-in return to the same screen', async ({
  page,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await page.clock.install();
  await signIn(page, policyholder);
  await draftPhotos(page, 2);
  await page.clock.fastForward('16:00');

  await enterWrongPins(page, 5);
  await submitCredentials(page, policyholder);
  await setUpPin(page, '730418');

  await expect(page.getByRole('button', { name: 'Page 2', exact: true })).toBeVisible();
});

test.describe('the PIN cells', () => {
  test.beforeEach(async ({ page, createPolicyholder }) => {
    await signIn(page, await createPolicyholder());
    await page.reload();
    await expect(page.getByRole('textbox').first()).toBeFocused();
  });

  test('take a correction by Backspace', async ({ page }) => {
    await page.keyboard.type(`${PIN.slice(0, 2)}00`);
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(PIN.slice(2));

    await expectHome(page);
  });

  test('start again when a later cell is chosen', async ({ page }) => {
    await page.keyboard.type('0');
    await page.getByRole('textbox').nth(3).click();
    await page.keyboard.press('Backspace');
    await page.keyboard.type(PIN);

    await expectHome(page);
  });
});
