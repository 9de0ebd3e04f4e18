import { expectText, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import { signInWithSampleRecord } from '../support/record.mjs';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-01-12T09:41:00+01:00');
});

test('a family', async ({ page, context, createSeededPolicyholder, captureScreen }) => {
  await page.goto('/');
  await setNotificationPermission(page, 'granted');
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await expect(page.getByRole('tab', { name: /\d/ })).toBeVisible();
  await captureScreen(page, 'home-default');

  await context.setOffline(true);
  await expectText(page, 'common.offline.title');
  await captureScreen(page, 'home-offline');
});

test('a new supplementary contract', async ({ page, createPolicyholder, captureScreen }) => {
  await signIn(page, await createPolicyholder({ contractType: 'supplementary' }));
  await expectText(page, 'mailbox.tile.off');
  await captureScreen(page, 'home-empty');
});
