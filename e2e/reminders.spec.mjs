import { restartApp, signIn, unlockApp } from './support/app.mjs';
import { pickDateOrTime, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { listScheduledNotifications } from './support/notifications.mjs';
import { addChild, addMedicine } from './support/record.mjs';

const START_TIME = '2027-01-12T09:41:10+01:00';
const NEXT_MINUTE = '2027-01-12T09:42:00+01:00';

const getNotification = (page) =>
  page.getByRole('status').filter({ hasText: 'Medication reminder' });
const getDoseCheckbox = (page) =>
  page.getByRole('checkbox', { name: 'Taken: Budesonide for Mila at 09:42' });

async function addReminder(page, time) {
  await page.getByRole('button', { name: 'Add dosage and reminder' }).click();
  await pickDateOrTime(page, 'Change 08:00', time);
  await pressButton(page, 'common.save');
  await expect.poll(() => listScheduledNotifications(page)).not.toHaveLength(0);
}

test.beforeEach(async ({ page, context, createPolicyholder }) => {
  await page.clock.setFixedTime(START_TIME);
  await signIn(page, await createPolicyholder());
  await context.setOffline(true);
  await addChild(page, 'Mila');
  await addMedicine(page, 'Budesonide');
  await addReminder(page, '09:42');
});

test('a child’s reminder for the next minute fires offline', async ({ page }) => {
  await expect(getNotification(page)).toBeHidden();

  await page.clock.setFixedTime(NEXT_MINUTE);

  await expect(getNotification(page)).toBeVisible();
  await expect(getNotification(page)).not.toContainText(/Mila|Budesonide/);
});

test('a tapped notification opens the due list after the unlock', async ({ page }) => {
  await page.reload();
  await page.clock.setFixedTime(NEXT_MINUTE);

  await getNotification(page).click();
  await unlockApp(page);

  await expect(page.getByRole('heading', { name: 'Reminders', exact: true })).toBeVisible();
  await expect(getDoseCheckbox(page)).not.toBeChecked();
});

test('a taken dose stays taken after a restart', async ({ page }) => {
  await restartApp(page);
  await getDoseCheckbox(page).click();
  await expect(getDoseCheckbox(page)).toBeChecked();

  await restartApp(page);

  await expect(getDoseCheckbox(page)).toBeChecked();
});

test('an unmarked dose gets a follow-up', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-12T10:12:00+01:00');

  await expect(
    page.getByRole('status').filter({ hasText: 'Has the dose been taken?' }),
  ).toBeVisible();
});

test('a dose that is taken early is silent that day and notifies the next', async ({ page }) => {
  await restartApp(page);

  await getDoseCheckbox(page).click();

  // 12 January 2027 is a Tuesday, which has weekday=2.
  await expect
    .poll(async () =>
      (await listScheduledNotifications(page))
        .filter(({ trigger }) => trigger.type !== 'date')
        .map(({ trigger }) => trigger.weekday),
    )
    .toEqual([1, 3, 4, 5, 6, 0]);
});
