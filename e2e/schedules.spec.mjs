import { restartApp, signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  chooseFrequency,
  chooseOption,
  fillAmount,
  fillMedicine,
  fillSteps,
  openScheduleEditor,
} from './support/medicines.mjs';
import { SAMPLE_TIME, addChild } from './support/record.mjs';

const getTapCount = (page) => page.evaluate(() => globalThis.tapCount);
const getRow = (page, text) => page.getByRole('button', { name: text });

test.beforeEach(async ({ page, createPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signIn(page, await createPolicyholder());
  await addChild(page, 'Emil');
  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  // Typing does not count, and the return key leads from the name to the amounts.
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('click', () => (globalThis.tapCount += 1), { capture: true });
  });
  await pressButton(page, 'reminders.all');
  await openScheduleEditor(page);
  await chooseOption(page, 'Emil');
});

test('a child’s antibiotic, three times daily for seven days, takes at most 8 taps', async ({
  page,
}) => {
  await fillMedicine(page, 'Amoxicillin');
  await fillAmount(page, '08:00', '5 ml');
  await chooseOption(page, '3');
  await chooseOption(page, '7 days');
  await expect(
    page.getByText('21 doses. The last is on Monday, 18 January at 20:00.'),
  ).toBeInViewport();

  await pressButton(page, 'common.save');

  await expect(getRow(page, '5 ml daily at 08:00, 14:00 and 20:00 · day 1 of 7')).toBeVisible();
  expect(await getTapCount(page)).toBeLessThanOrEqual(8);
});

test('a child’s weekly medicine takes at most 7 taps', async ({ page }) => {
  await fillMedicine(page, 'Methotrexate');
  await fillAmount(page, '08:00', '10 mg');
  await chooseFrequency(page, 'weekly');
  await chooseOption(page, 'Friday');

  await pressButton(page, 'common.save');

  await expect(getRow(page, '10 mg once a week on Friday at 08:00 · no end')).toBeVisible();
  expect(await getTapCount(page)).toBeLessThanOrEqual(7);
});

test('a child’s three-step taper takes at most 12 taps', async ({ page }) => {
  await fillMedicine(page, 'Prednisolone');
  await chooseFrequency(page, 'steps');
  await fillSteps(page, [
    ['20 mg', 3],
    ['10 mg', 3],
    ['5 mg', 2],
  ]);

  await pressButton(page, 'common.save');

  await expect(getRow(page, '20 mg daily at 08:00 · step 1 of 3 · day 1 of 8')).toBeVisible();
  expect(await getTapCount(page)).toBeLessThanOrEqual(12);
});

test('the input is back after a kill', async ({ page }) => {
  await fillMedicine(page, 'Amoxicillin');
  await chooseOption(page, '3');
  await fillAmount(page, '08:00', '5 ml');
  await chooseOption(page, '7 days');

  await restartApp(page);
  await openTab(page, 'Record');
  await pressButton(page, 'common.continue');

  await expect(page.getByText('5 ml three times a day for 7 days')).toBeVisible();
});
