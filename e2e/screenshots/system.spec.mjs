import { expectText } from '../support/app.mjs';
import { pressButton } from '../support/controls.mjs';
import { test } from '../support/fixtures.mjs';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'auth.welcome.activate');
});

test('captures the screen after a render error', async ({ page, captureScreen }) => {
  // The FAQ normalizes its search text as it renders.
  await page.evaluate(() => delete String.prototype.normalize);
  await pressButton(page, 'help.faq.link');
  await page.getByRole('searchbox').press('a');
  await expectText(page, 'common.crash.title');
  await captureScreen(page, 'system-crash');
});

test('captures the launch without the device key', async ({ page, captureScreen }) => {
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expectText(page, 'common.unreadableData.title');
  await captureScreen(page, 'system-unreadable-data');

  await pressButton(page, 'common.unreadableData.restore');
  await expectText(page, 'common.unreadableData.confirmTitle');
  await captureScreen(page, 'system-unreadable-data-confirmation');
});

test('captures the launch with a database that does not open', async ({ page, captureScreen }) => {
  await page.addInitScript(() => delete IDBFactory.prototype.open);
  await page.reload();
  await expectText(page, 'common.loadFailed');
  await captureScreen(page, 'system-launch-error');
});
