import { expect } from '@playwright/test';

import { signIn } from './app.mjs';
import { chooseFiles, openTab, pickDateOrTime, pressButton } from './controls.mjs';
import { translate } from './translate.mjs';

/** Signs in with the sample family of dev/preview/sampleRecord, and ends on Home. */
export async function signInWithSampleRecord(page, policyholder, options = {}) {
  await page.addInitScript((sampleOptions) => {
    globalThis.TILIA_SAMPLE_RECORD = sampleOptions;
  }, options);
  await signIn(page, policyholder);
  await expect(page.getByText(translate('record.counts.person', { count: 4 }))).toBeVisible();
}

/** Presses the first row or button whose label contains `text`. */
export async function pressRow(page, text) {
  await page.getByRole('button', { name: text }).first().click();
}

export async function openPerson(page, name) {
  await openTab(page, 'Record');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function openSection(page, section) {
  await pressRow(page, translate(`record.sections.${section}.title`));
}

export async function fillField(page, key, text) {
  await page.getByRole('textbox', { name: translate(key), exact: true }).fill(text);
}

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function addChild(page, name) {
  await openTab(page, 'Record');
  await pressButton(page, 'record.sections.person.add');
  await fillField(page, 'record.fields.name', name);
  await pickDateOrTime(page, 'Date of birth', '2017-05-03');
  await pressButton(page, 'common.save');
  await expect(getHeading(page, name)).toBeVisible();
}

export async function openNewEditor(page, section) {
  await pressButton(page, 'record.addEntry');
  await pressButton(page, `record.sections.${section}.one`);
}

export async function fillLetter(page, title, file) {
  await openNewEditor(page, 'doctorLetter');
  await fillField(page, 'record.fields.title', title);
  await pressButton(page, 'record.attachments.add');
  await chooseFiles(page, 'media.attachPdf', [file]);
}

/** In a browser, expo-camera reports readiness before the video has its first frame. */
export async function waitForCamera(page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
}
