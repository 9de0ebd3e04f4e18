// Steps through the app's screens. Labels come from the app's translations, so they work in
// every project's language.
import { expect } from '@playwright/test';

import { translate } from './translate.mjs';

export async function signIn(page, { userId, password }) {
  await page.goto('/');
  await page.getByLabel(translate('auth.userId')).fill(userId);
  await page.getByLabel(translate('auth.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: translate('auth.signIn.submit') }).click();
  await expect(page.getByRole('tab', { name: translate('common.tabs.Home') })).toBeVisible();
}

/** Simulates a kill and a relaunch, and ends on Home. */
export async function restartApp(page) {
  await page.reload();
  await expect(page.getByRole('tab', { name: translate('common.tabs.Home') })).toBeVisible();
}
