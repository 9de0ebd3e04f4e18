import { expect } from '@playwright/test';

import { fillField, signIn } from './app.mjs';
import {
  chooseFiles,
  getHeading,
  openTab,
  pickDateOrTime,
  pressButton,
  pressButtonContaining,
} from './controls.mjs';
import { translate } from './translate.mjs';

// The sample record and the seeded documents are relative to the page's clock.
export const SAMPLE_DATE = '2027-01-12';
export const SAMPLE_TIME = `${SAMPLE_DATE}T09:41:00+01:00`;
/** Five minutes before the sample family's Cetirizine is due. */
export const SAMPLE_EVENING_TIME = `${SAMPLE_DATE}T19:55:00+01:00`;

/** Signs in with the sample family of dev/preview/sampleRecord, and ends on Home. */
export async function signInWithSampleRecord(page, policyholder, options = {}) {
  await page.addInitScript((sampleOptions) => {
    globalThis.TILIA_SAMPLE_RECORD = sampleOptions;
  }, options);
  await signIn(page, policyholder);
  await expect(page.getByText(translate('record.counts.person', { count: 4 }))).toBeVisible();
  await page.evaluate(() => globalThis.TILIA_SAMPLE_RECORD_PROMISE);
}

export async function openPerson(page, name) {
  await openTab(page, 'Record');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function openSection(page, section) {
  await pressButtonContaining(page, translate(`record.sections.${section}.title`));
}

export async function addChild(page, name) {
  await openTab(page, 'Record');
  await pressButton(page, 'record.sections.person.add');
  await fillField(page, 'record.fields.name', name);
  await pickDateOrTime(page, translate('record.fields.birthDate'), '2017-05-03');
  await pressButton(page, 'common.save');
  await expect(getHeading(page, name)).toBeVisible();
}

export async function openNewEditor(page, section) {
  await pressButton(page, 'record.addEntry');
  await pressButton(page, `record.sections.${section}.one`);
}

export async function addMedicine(page, name) {
  await openNewEditor(page, 'medicine');
  await fillField(page, 'record.fields.name', name);
  await pressButton(page, 'common.save');
  await expect(getHeading(page, name)).toBeVisible();
}

export async function fillLetter(page, title, file) {
  await openNewEditor(page, 'doctorLetter');
  await fillField(page, 'record.fields.title', title);
  await pressButton(page, 'record.attachments.add');
  await chooseFiles(page, 'media.attachPdf', [file]);
}

/** Adds a row that fails to decrypt to the preview's database. The app reads it after a restart. */
export function addDamagedRow(page, collection, id = 'damaged') {
  return page.evaluate(
    (rowKey) =>
      new Promise((resolve) => {
        indexedDB.open('tilia-rows').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('rows', 'readwrite');
          const row = { ...rowKey, fileIds: [], payload: new Uint8Array(64) };
          transaction.objectStore('rows').put(row, [row.collection, row.id]);
          transaction.oncomplete = () => resolve();
        };
      }),
    { collection, id },
  );
}

/** From the next launch on, reading `collection` from the preview's database never completes. */
export function suspendReads(page, collection) {
  return page.addInitScript((suspendedCollection) => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (range) {
      return range?.lower[0] === suspendedCollection ? {} : getAll.call(this, range);
    };
  }, collection);
}

/** From the next launch on, reading `collection` from the preview's database fails. */
export function failReads(page, collection) {
  return page.addInitScript((failingCollection) => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (range) {
      if (range?.lower[0] === failingCollection) throw new Error('The read failed');
      return getAll.call(this, range);
    };
  }, collection);
}
