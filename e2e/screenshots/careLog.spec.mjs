import { fillField, pressRow } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { openCareLog, openMedicine } from '../support/careLog.mjs';
import { pickDateOrTime, pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { SAMPLE_TIME, signInWithSampleRecord } from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

const getButton = (page, name) => page.getByRole('button', { name });
const getText = (page, key, values) => page.getByText(translate(key, values)).last();

test.beforeEach(async ({ page, createSeededPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createSeededPolicyholder());
});

test('as-needed doses', async ({ page }) => {
  await pressButton(page, 'careLog.asNeeded.title');
  await expect(getButton(page, /^Ibuprofen/)).toBeVisible();
  await captureScreen(page, 'as-needed-list');
  await getButton(page, /^Ibuprofen/).click();
  await captureScreen(page, 'as-needed-dose');
  await pressButton(page, 'common.close');

  await pressButton(page, 'careLog.asNeeded.title');
  await getButton(page, /^Paracetamol/).click();
  await captureScreen(page, 'as-needed-too-soon');
  await pressButton(page, 'careLog.asNeeded.change');
  await pickDateOrTime(page, translate('careLog.fields.time'), '09:15');
  await captureScreen(page, 'as-needed-editor');
});

test('care log', async ({ page }) => {
  await openCareLog(page, 'Emil');
  await expect(getButton(page, /^Ibuprofen/)).toBeVisible();
  await captureScreen(page, 'care-log');
  await getButton(page, /^07:40/).click();
  await captureScreen(page, 'care-log-correction');
  await pressButton(page, 'common.close');
  await pressButton(page, 'careLog.temperature.addLabel');
  await fillField(page, 'careLog.temperature.field', '389');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'care-log-temperature');
  await fillField(page, 'careLog.temperature.field', '38,9');
  await pressButton(page, 'common.save');

  await getText(page, 'careLog.earlier.title').scrollIntoViewIfNeeded();
  await captureScreen(page, 'care-log-timeline');
  await getButton(page, /^2\.? Januar/).click();
  await captureScreen(page, 'care-log-episode');
  for (let count = 0; count < 3; count += 1) await pressButton(page, 'common.back');

  await openCareLog(page, 'Jonas');
  await captureScreen(page, 'care-log-empty');
});

test('stock and history', async ({ page }) => {
  await openMedicine(page, 'Hanna', 'Levothyroxine');
  await expect(getText(page, 'stock.daysLeft', { count: 9 })).toBeVisible();
  await captureScreen(page, 'stock-card');
  await pressButton(page, 'stock.actions.pack');
  await fillField(page, 'stock.editor.pack.field', '100');
  await captureScreen(page, 'stock-pack');
  await pressButton(page, 'common.save');
  await getButton(page, /^109/).click();
  await captureScreen(page, 'stock-details');
  await pressButton(page, 'common.back');
  await pressButton(page, 'careLog.intake.log');
  await pressButton(page, 'careLog.intake.logExtra');
  await fillField(page, 'careLog.fields.amount', '1–2');
  await pressButton(page, 'common.save');
  await expect(getText(page, 'careLog.history.unscheduled')).toBeVisible();
  await pressButton(page, 'common.back');
  await getText(page, 'stock.unknown.title').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stock-unknown');
  for (let count = 0; count < 3; count += 1) await pressButton(page, 'common.back');

  await openMedicine(page, 'Mila', 'Cetirizine');
  await pressRow(page, 'stock.start.title');
  await captureScreen(page, 'stock-count');
  await pressButton(page, 'common.close');
  await getButton(page, /^12\.? Januar/).evaluate((day) => day.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'history-month');
  await getButton(page, /^8\.? Januar/).click();
  await captureScreen(page, 'history-day');
});
