// Steps through the app's screens. Labels come from the app's translations, so they work in
// every project's language.
import { expect } from '@playwright/test';

import { pressButton } from './controls.mjs';
import { translate } from './translate.mjs';

export const PIN = '482916';

/** Locates the heading made of the translations of `<key>.title` and `<key>.titleAccent`. */
export function getHeadline(page, key) {
  const name = `${translate(`${key}.title`)} ${translate(`${key}.titleAccent`)}`;
  return page.getByRole('heading', { name });
}

/** Fills the visible input whose label is the translation of `key`. */
export async function fillField(page, key, value) {
  await page.getByRole('textbox', { name: translate(key), exact: true }).fill(value);
}

/** Presses the row whose title or subtitle is the translation of `key`. */
export async function pressRow(page, key) {
  await page.getByRole('button', { name: translate(key) }).click();
}

export async function expectText(page, key, values) {
  const matches = page.getByText(translate(key, values)).filter({ visible: true });
  await expect(matches.first()).toBeVisible();
}

export async function expectHome(page) {
  await expect(page.getByRole('tab', { name: translate('common.tabs.Home') })).toBeVisible();
}

/** Types `pin` into the cells below the headline `headlineKey`. */
export async function enterPin(page, headlineKey, pin = PIN) {
  await expect(getHeadline(page, headlineKey)).toBeVisible();
  const cells = page.getByRole('textbox', { name: translate('auth.pin.label'), exact: true });
  await expect(cells.first()).toBeEmpty();
  await cells.first().focus();
  await page.keyboard.type(pin);
}

/** Chooses and repeats the PIN, and declines biometrics. */
export async function setUpPin(page, pin = PIN) {
  await enterPin(page, 'auth.pin.choose', pin);
  await enterPin(page, 'auth.pin.repeat', pin);
  await pressButton(page, 'common.notNow');
}

export async function submitCredentials(page, { userId, password }) {
  await fillField(page, 'auth.userId', userId);
  await fillField(page, 'auth.password', password);
  await pressButton(page, 'auth.signIn.submit');
}

/** Signs in on a fresh install, and ends on Home. */
export async function signIn(page, credentials) {
  await page.goto('/');
  await pressButton(page, 'auth.welcome.signIn');
  await submitCredentials(page, credentials);
  await setUpPin(page);
  await expectHome(page);
}

/** Enters the PIN on the lock screen, and ends on the screen below it. */
export async function unlockApp(page, pin = PIN) {
  await enterPin(page, 'auth.unlock', pin);
  await expect(getHeadline(page, 'auth.unlock')).toBeHidden();
}

/** Simulates a kill and a relaunch, and ends on Home. */
export async function restartApp(page) {
  await page.reload();
  await unlockApp(page);
  await expectHome(page);
}
