import { expectText, restartApp, signIn } from '../support/app.mjs';
import { pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import { addDamagedRow, signInWithSampleRecord } from '../support/record.mjs';
import { enableSync } from '../support/sync.mjs';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-01-12T09:41:00+01:00');
});

test('a family', async ({ page, context, createSeededPolicyholder, captureScreen }) => {
  await page.goto('/');
  await setNotificationPermission(page, 'granted');
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  await expect(page.getByRole('tab', { name: /\d/ })).toHaveCount(2);
  await expectText(page, 'common.todos.title');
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

test('damaged data', async ({ page, createPolicyholder, captureScreen }) => {
  await signIn(page, await createPolicyholder());
  await addDamagedRow(page, 'recordEntries');
  await restartApp(page);
  await expectText(page, 'common.damage.entries.lost', { count: 1 });
  await captureScreen(page, 'home-damage-entry');

  await pressButton(page, 'common.damage.dismiss');
  await expect(page.getByRole('alert')).toBeHidden();
  await addDamagedRow(page, 'uploadQueue');
  await addDamagedRow(page, 'submissionDraft', 'current');
  await restartApp(page);
  await expectText(page, 'common.damage.submissions.lost', { count: 1 });
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'home-damage-submissions');
});

test('damaged data with a cloud copy', async ({
  page,
  context,
  createPolicyholder,
  captureScreen,
}) => {
  await signIn(page, await createPolicyholder());
  await enableSync(page);
  await context.setOffline(true);
  await addDamagedRow(page, 'recordSchedule');
  await restartApp(page);
  await expectText(page, 'common.damage.entries.repairable', { count: 1 });
  await captureScreen(page, 'home-damage-repairable');
});
