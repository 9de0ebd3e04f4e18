import { translate } from './translate.mjs';

/** Presses the button whose whole label is the translation of `key`. */
export async function pressButton(page, key, values) {
  await page.getByRole('button', { name: translate(key, values), exact: true }).click();
}

/** Presses the first row or button whose label contains `text`. */
export async function pressButtonContaining(page, text) {
  await page.getByRole('button', { name: text }).first().click();
}

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function openTab(page, routeName) {
  await page.getByRole('tab', { name: translate(`common.tabs.${routeName}`) }).click();
}

/** Opens the picker behind the button `name` and confirms `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page, name, value) {
  await page.getByRole('button', { name }).first().click();
  await page.getByLabel('Picker').fill(value);
  await pressButton(page, 'common.done');
}

/** Answers the file chooser that the button with the translation of `key` opens. */
export async function chooseFiles(page, key, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, key);
  await (await fileChooser).setFiles(files);
}

/** In a browser, expo-camera reports readiness before the video has its first frame. */
export async function waitForCamera(page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
