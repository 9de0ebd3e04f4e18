import { expect } from '@playwright/test';

import { chooseFiles, pressButton, waitForCamera } from './controls.mjs';
import { translate } from './translate.mjs';

/** On the capture screen of an empty draft. */
export async function photographPages(page, pageCount) {
  await waitForCamera(page);
  for (let count = 1; count <= pageCount; count += 1) {
    await pressButton(page, 'media.shutter');
    await expect(
      page.getByText(translate('submissions.capture.review', { pageCount: count })),
    ).toBeVisible();
  }
}

/** From Home to the capture screen. */
export async function openCapture(page) {
  await pressButton(page, 'submissions.card.takePhoto');
  await pressButton(page, 'common.continue');
}

/** From Home to the review screen. */
export async function draftPhotos(page, pageCount) {
  await openCapture(page);
  await photographPages(page, pageCount);
  await pressButton(page, 'submissions.capture.review', { pageCount });
}

/** From Home to the review screen, if the app accepts `file`. */
export async function draftPdf(page, file) {
  await pressButton(page, 'submissions.card.attachPdf');
  await chooseFiles(page, 'common.continue', file);
}

/** On the review screen. `sourceKey` is 'media.attachPdf' or 'media.choosePhotos'. */
export async function addFiles(page, sourceKey, files) {
  await pressButton(page, 'submissions.page.add');
  await chooseFiles(page, sourceKey, files);
}

/** The rows of the Submissions list that have `status`. */
export function getSubmissionRows(page, status) {
  return page.getByRole('button', {
    name: new RegExp(`${translate(`submissions.statuses.${status}`)}$`),
  });
}

export function selectFilter(page, filterName) {
  return page.getByRole('radio', { name: translate(`submissions.filters.${filterName}`) }).click();
}

/** From Home to the review screen. */
export async function draftLibraryPhoto(page, photo) {
  await openCapture(page);
  await chooseFiles(page, 'media.choosePhotos', photo);
  await pressButton(page, 'submissions.capture.review', { pageCount: 1 });
}
