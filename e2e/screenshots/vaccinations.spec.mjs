import { captureScreen } from '../support/captureScreen.mjs';
import { pressButton, pressButtonContaining, waitForCamera } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  openPerson,
  openSection,
  SAMPLE_TIME,
  signInWithSampleRecord,
} from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

test('vaccination series', async ({ page, createPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createPolicyholder());
  await openPerson(page, 'Emil');
  await openSection(page, 'vaccination');
  await captureScreen(page, 'vaccinations-list');

  await pressButtonContaining(page, '6-in-1');
  await captureScreen(page, 'vaccinations-series');
  await pressButton(page, 'record.series.merge');
  await captureScreen(page, 'vaccinations-merge-choice');
  await page.getByRole('dialog').getByRole('button', { name: 'TBE' }).click();
  await captureScreen(page, 'vaccinations-merge-question');
  await pressButton(page, 'common.cancel');
  await pressButton(page, 'common.back');

  await pressButton(page, 'record.sections.vaccination.add');
  await page.getByRole('button', { name: 'TBE', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Hepatitis A' }).click();
  await captureScreen(page, 'vaccinations-editor-several');
  await pressButton(page, 'record.vaccination.saveAndContinue');
  await captureScreen(page, 'vaccinations-appointment-question');
  await pressButton(page, 'record.appointment.end');
  await expect(page.getByLabel('Picker')).toBeVisible();
  await captureScreen(page, 'vaccinations-editor-next-date');
  await pressButton(page, 'common.done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'common.close');

  await pressButtonContaining(page, translate('record.booklet.add'));
  await pressButton(page, 'record.attachments.add');
  await pressButton(page, 'media.takePhoto');
  await waitForCamera(page);
  await pressButton(page, 'media.shutter');
  await pressButton(page, 'common.done');
  await captureScreen(page, 'vaccinations-booklet-editor');
  await pressButton(page, 'common.save');
  await page
    .getByRole('button', { name: translate('record.attachments.photoNumber', { number: 1 }) })
    .first()
    .waitFor();
  await page.getByText(translate('record.booklet.edit')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vaccinations-booklet');
});
