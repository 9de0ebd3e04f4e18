import { captureScreen } from '../support/captureScreen.mjs';
import { pressButton } from '../support/controls.mjs';
import { delayRequests } from '../support/delayRequests.mjs';
import { getDoseCheckbox, openRemindersOnTwoPhones } from '../support/doses.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import { translate } from '../support/translate.mjs';

const getText = (page, key) => page.getByText(translate(key)).last();

async function captureText(page, key, name) {
  await getText(page, key).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

async function changeEveningAmount(page, amount) {
  await page
    .getByRole('button', { name: /^Budesonide/ })
    .last()
    .click();
  await page.getByLabel(translate('medicines.editor.amountAt', { time: '19:00' })).fill(amount);
  await pressButton(page, 'common.save');
  await expect(page.getByRole('button', { name: translate('common.save') })).toBeHidden();
}

test('doses on two phones', async ({ page, context, createDevice, createPolicyholder }) => {
  const { page: secondPage } = await createDevice();
  await openRemindersOnTwoPhones([page, secondPage], await createPolicyholder());
  await setNotificationPermission(page, 'granted');

  await context.setOffline(true);
  await getDoseCheckbox(page, 'Cetirizine').click();
  await captureText(page, 'reminders.upload.unsent', 'doses-unsent');
  await getDoseCheckbox(secondPage, 'Cetirizine').click();
  const resumeRequests = await delayRequests(page, '**/sync/partitions');
  await context.setOffline(false);
  await expect(getText(page, 'sync.doses.slowTitle')).toBeVisible();
  await captureText(page, 'reminders.upload.sending', 'doses-checking');
  resumeRequests();

  await captureText(page, 'reminders.marks.takenTwice.title', 'doses-taken-twice');
  await getDoseCheckbox(page, 'Cetirizine').click();
  await captureScreen(page, 'doses-taken-twice-sheet');
  await page
    .getByRole('button', { name: translate('reminders.marks.remove') })
    .last()
    .click();
  await expect(getText(page, 'reminders.marks.removal.confirm')).toBeVisible();
  await captureScreen(page, 'doses-confirm-removal');
  await pressButton(page, 'reminders.marks.removal.confirm');

  await getDoseCheckbox(page, '19:00').click();
  await captureScreen(page, 'doses-other-phone-sheet');
  await pressButton(page, 'reminders.dose.undo');
  await expect(getText(page, 'reminders.marks.removal.confirm')).toBeVisible();
  await pressButton(page, 'reminders.marks.removal.confirm');

  await context.setOffline(true);
  await changeEveningAmount(page, '1 puff');
  await changeEveningAmount(secondPage, '3 puffs');
  await context.setOffline(false);
  await expect(getText(page, 'record.conflict.title')).toBeVisible();
  await captureText(page, 'record.conflict.title', 'doses-disputed-reminder');
  await page
    .getByRole('checkbox', { name: '19:00' })
    .evaluate((box) => box.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'doses-disputed');
  await getDoseCheckbox(page, '19:00').click();
  await captureScreen(page, 'doses-disputed-sheet');
});

test('a dose that one phone skips and another takes', async ({
  page,
  context,
  createDevice,
  createPolicyholder,
}) => {
  const { page: secondPage } = await createDevice();
  await openRemindersOnTwoPhones([page, secondPage], await createPolicyholder());
  await context.setOffline(true);
  await page
    .getByRole('button', { name: /^Cetirizine/ })
    .first()
    .click();
  await pressButton(page, 'reminders.dose.skip');
  await getDoseCheckbox(secondPage, 'Cetirizine').click();
  await context.setOffline(false);

  await expect(getText(page, 'reminders.marks.takenAndSkipped.title')).toBeVisible();
  await getDoseCheckbox(page, 'Cetirizine').click();
  await captureScreen(page, 'doses-taken-and-skipped-sheet');
});
