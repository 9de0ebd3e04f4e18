import { captureScreen } from '../support/captureScreen.mjs';
import { openTab, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { test } from '../support/fixtures.mjs';
import {
  openPerson,
  openSection,
  SAMPLE_TIME,
  signInWithSampleRecord,
} from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

test('conflicts and pending downloads', async ({ page, createPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createPolicyholder(), { isMidSync: true });
  await captureScreen(page, 'conflict-home');
  await openTab(page, 'Record');
  await captureScreen(page, 'conflict-people');
  await pressButtonContaining(page, translate('record.conflict.summary', { count: 4 }));
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'conflict-sheet-several');
  await pressButton(page, 'common.close');

  await openPerson(page, 'Emil');
  await openSection(page, 'vaccination');
  await page.getByRole('button', { name: /^TBE/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'conflict-vaccination-series');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');

  await openPerson(page, 'Mila');
  await captureScreen(page, 'conflict-person');
  await openSection(page, 'plan');
  await pressButtonContaining(page, 'Budesonide');
  await captureScreen(page, 'conflict-plan');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');

  await openSection(page, 'xray');
  await captureScreen(page, 'record-list-pending-files');
  await pressButtonContaining(page, 'Left wrist');
  await captureScreen(page, 'record-detail-pending-file');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');

  await openSection(page, 'medicine');
  await captureScreen(page, 'conflict-list');
  await pressButtonContaining(page, 'Cetirizine');
  await captureScreen(page, 'conflict-detail');
  await pressButton(page, 'record.conflict.compare');
  await captureScreen(page, 'conflict-sheet');
  await pressButton(page, 'common.close');
  await pressButton(page, 'common.edit');
  await captureScreen(page, 'conflict-editor');
});
