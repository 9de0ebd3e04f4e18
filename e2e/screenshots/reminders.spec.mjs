import { devices } from '@playwright/test';

import { fillField, restartApp, setUpPin, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { pickDateOrTime, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import {
  addDamagedRow,
  SAMPLE_TIME,
  signInWithSampleRecord,
  suspendReads,
} from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

async function openNewReminder(page, type) {
  await pressButton(page, 'reminders.add');
  await pressButtonContaining(page, translate(`reminders.new.${type}.subtitle`));
}

async function enterMedicine(page, name, strength) {
  await pressButtonContaining(page, translate('record.sections.medicine.add'));
  await fillField(page, 'record.fields.name', name);
  await fillField(page, 'record.optionalFields.strength', strength);
  await pressButton(page, 'common.save');
}

async function chooseMedicine(page, name) {
  await pressButtonContaining(
    page,
    `${translate('reminders.fields.medicine')}: ${translate('common.choose')}`,
  );
  await page.getByRole('radio', { name }).click();
}

async function enterMedicationReminder(page) {
  await enterMedicine(page, 'Budesonide', '200 µg');
  await pickDateOrTime(page, translate('reminders.times.change', { time: '08:00' }), '07:00');
  await pickDateOrTime(page, translate('reminders.times.add'), '19:00');
  await fillField(page, 'record.optionalFields.dose', '2 puffs');
}

async function waitUntilSaved(page) {
  await expect(page.getByText(translate('reminders.editor.privacy'))).toBeHidden();
  await expect(page.getByText(translate('reminders.editor.saved'))).toBeHidden();
}

async function saveReminder(page) {
  await pressButton(page, 'common.save');
  await waitUntilSaved(page);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(SAMPLE_TIME));

test('reminder editors', async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await captureScreen(page, 'reminders-home-empty');
  await pressButton(page, 'reminders.all');
  await captureScreen(page, 'reminders-list-empty');
  await pressButton(page, 'reminders.add');
  await captureScreen(page, 'reminders-list-choose-type');
  await pressButtonContaining(page, translate('reminders.new.medication.subtitle'));
  await pressButton(page, 'common.save');
  await captureScreen(page, 'reminders-medication-invalid');
  await enterMedicationReminder(page);
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'reminders-medication-filled');
  await saveReminder(page);

  await openNewReminder(page, 'medication');
  await chooseMedicine(page, 'Budesonide');
  await captureScreen(page, 'reminders-medication-overlap');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'reminders-medication-confirm-overlap');
  await pressButton(page, 'reminders.overlap.confirm');
  await waitUntilSaved(page);

  await openNewReminder(page, 'vaccination');
  await captureScreen(page, 'reminders-vaccination-new');
  await fillField(page, 'reminders.fields.vaccine', 'TBE');
  await pickDateOrTime(page, translate('common.chooseDate'), '2027-01-12');
  await pickDateOrTime(page, '09:00', '10:30');
  await captureScreen(page, 'reminders-vaccination-lead-time-passed');
  await saveReminder(page);
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-list-overlap');

  await pressButtonContaining(page, '07:00, 19:00');
  await captureScreen(page, 'reminders-medication-edit');
  await pressButton(page, 'reminders.deletion.action');
  await captureScreen(page, 'reminders-medication-confirm-deletion');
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
  await pressButtonContaining(page, translate('reminders.schedule.daily'));
  await captureScreen(page, 'reminders-plan-reminder');

  await page.clock.setSystemTime('2027-01-13T08:20:00+01:00');
  await restartApp(page);
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-home-due');
  await pressButtonContaining(page, 'Levothyroxine');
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

test('a dose after its reminder was replaced', async ({ page, createPolicyholder }) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await pressButton(page, 'reminders.all');
  await page.getByRole('switch', { name: 'Levothyroxine' }).click();
  await openNewReminder(page, 'medication');
  await chooseMedicine(page, 'Levothyroxine');
  await pickDateOrTime(page, translate('reminders.times.change', { time: '08:00' }), '09:00');
  await saveReminder(page);
  await captureScreen(page, 'reminders-list-possible-duplicate');
  await page.getByRole('checkbox', { name: '09:00' }).click();
  await captureScreen(page, 'reminders-dose-possible-duplicate');
});

for (const [state, impairCollection] of Object.entries({
  loading: suspendReads,
  error: addDamagedRow,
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
    await enterMedicationReminder(page);
    await saveReminder(page);
    await captureScreen(page, 'reminders-exact-alarm-prompt');
    await pressButton(page, 'common.notNow');
    await captureScreen(page, 'reminders-list-exact-alarm');
  });
});
