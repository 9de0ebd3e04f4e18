import { devices } from '@playwright/test';

import { fillField, restartApp, setUpPin, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { pickDateOrTime, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import {
  failReads,
  SAMPLE_TIME,
  signInWithSampleRecord,
  suspendReads,
} from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

async function openNewReminder(page, type) {
  await pressButton(page, 'reminders.add');
  await pressButtonContaining(page, translate(`reminders.new.${type}.subtitle`));
}

async function waitUntilSaved(page) {
  await expect(page.getByText(translate('reminders.editor.privacy'))).toBeHidden();
  await expect(page.getByText(translate('reminders.editor.saved'))).toBeHidden();
  await expect(page.getByText(translate('medicines.editor.saved'))).toBeHidden();
}

async function saveReminder(page) {
  await pressButton(page, 'common.save');
  await waitUntilSaved(page);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(SAMPLE_TIME));

test('appointments', async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await pressButton(page, 'reminders.all');
  await captureScreen(page, 'reminders-list-empty');
  await pressButton(page, 'reminders.add');
  await captureScreen(page, 'reminders-list-choose-type');
  await pressButtonContaining(page, translate('reminders.new.vaccination.subtitle'));
  await captureScreen(page, 'reminders-vaccination-new');
  await fillField(page, 'reminders.fields.vaccine', 'TBE');
  await pickDateOrTime(page, translate('common.chooseDate'), '2027-01-12');
  await pickDateOrTime(page, '09:00', '10:30');
  await captureScreen(page, 'reminders-vaccination-lead-time-passed');
  await saveReminder(page);
  await captureScreen(page, 'reminders-list-appointment');

  await pressButtonContaining(page, 'TBE');
  await pressButton(page, 'reminders.deletion.action');
  await captureScreen(page, 'reminders-confirm-deletion');
});

test('doses', async ({ page, createPolicyholder }) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await setNotificationPermission(page, 'granted');
  await pressButton(page, 'reminders.all');
  await captureScreen(page, 'reminders-list-today');
  for (const [time, state] of Object.entries({ '07:00': 'taken', '19:00': 'early' })) {
    await page.getByRole('checkbox', { name: time }).click();
    await captureScreen(page, `reminders-dose-${state}`);
    await pressButton(page, 'common.close');
  }
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-list-all');
  for (const name of ['Emil', 'Jonas']) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(page, `reminders-list-${name.toLowerCase()}`);
  }

  await page.clock.setSystemTime('2027-01-13T01:45:00+01:00');
  await restartApp(page);
  await page.getByRole('checkbox', { name: 'Cetirizine' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await captureScreen(page, 'reminders-home-after-midnight');

  await page.clock.setSystemTime('2027-01-13T08:20:00+01:00');
  await restartApp(page);
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-home-due');
  await pressButtonContaining(page, 'Levothyroxine ·');
  await captureScreen(page, 'reminders-dose-due');
  await pressButtonContaining(page, translate('reminders.dose.snooze'));
  await pressButtonContaining(page, 'Budesonide');
  await pressButton(page, 'reminders.dose.skip');
  await captureScreen(page, 'reminders-home-snoozed-and-skipped');

  await setNotificationPermission(page, 'denied');
  await pressButton(page, 'reminders.all');
  await captureScreen(page, 'reminders-list-permission-denied');
  await page.getByRole('radio', { name: '12' }).click();
  await captureScreen(page, 'reminders-list-log');
  for (let weekCount = 0; weekCount < 4; weekCount += 1) {
    await pressButton(page, 'reminders.agenda.previousWeek');
  }
  await captureScreen(page, 'reminders-list-start-of-log');
});

test('a dose after its time was replaced', async ({ page, createPolicyholder }) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await pressButton(page, 'reminders.all');
  await page
    .getByRole('button', { name: /^Levothyroxine/ })
    .last()
    .click();
  await pickDateOrTime(page, translate('reminders.times.change', { time: '08:00' }), '11:15');
  await saveReminder(page);
  await page.getByRole('checkbox', { name: '11:15' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-list-possible-duplicate');
  await page.getByRole('checkbox', { name: '11:15' }).click();
  await captureScreen(page, 'reminders-dose-possible-duplicate');
});

for (const [state, impairCollection] of Object.entries({
  loading: suspendReads,
  error: failReads,
})) {
  test(`the ${state} state of the record`, async ({ page, createPolicyholder }) => {
    await signIn(page, await createPolicyholder());
    await impairCollection(page, 'recordSchedule');
    await restartApp(page);
    await page
      .getByRole('heading', { name: translate('reminders.home.title') })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, `reminders-home-${state}`);
    await pressButton(page, 'reminders.all');
    await captureScreen(page, `reminders-list-${state}`);
  });
}

test('a record without people', async ({ page }) => {
  await page.goto('/?rooted');
  await pressButton(page, 'auth.rooted.continue');
  await setUpPin(page);
  await pressButton(page, 'reminders.all');
  await openNewReminder(page, 'medication');
  await captureScreen(page, 'reminders-editor-without-people');
});

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('exact alarms', async ({ page, createPolicyholder }) => {
    await signIn(page, await createPolicyholder());
    await pressButton(page, 'reminders.all');
    await openNewReminder(page, 'medication');
    await fillField(page, 'record.fields.name', 'Budesonide');
    await saveReminder(page);
    await captureScreen(page, 'reminders-exact-alarm-prompt');
    await pressButton(page, 'common.notNow');
    await captureScreen(page, 'reminders-list-exact-alarm');
  });
});
