import { expect } from '@playwright/test';

import { getHeading, pressButton } from './controls.mjs';
import { fillLetter, openPerson } from './record.mjs';

/** Starts on a tab and ends on the new letter's screen. */
export async function addLetter(page, title, file) {
  await openPerson(page, 'Hanna');
  await fillLetter(page, title, file);
  await expect(page.getByText(file.name)).toBeVisible();
  await pressButton(page, 'common.save');
  await expect(getHeading(page, title)).toBeVisible();
}

export async function returnToTabs(page) {
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');
}

/** Overwrites every file in the preview's storage with bytes that fail authentication. */
export function damageStoredFiles(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('tilia-files').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('files', 'readwrite');
          const files = transaction.objectStore('files');
          files.getAllKeys().onsuccess = ({ target: { result: ids } }) =>
            ids.forEach((id) => files.put(new Uint8Array(64), id));
          transaction.oncomplete = () => resolve();
        };
      }),
  );
}
