import { expect } from '@playwright/test';

import { getHeadline } from './app.mjs';
import { openTab, pressButton, pressButtonContaining } from './controls.mjs';
import { translate } from './translate.mjs';

/** From any tab. */
export async function openCosts(page) {
  await openTab(page, 'Submissions');
  await pressButton(page, 'submissions.list.costs');
}

/** From any tab. */
export async function openBeihilfe(page) {
  await openCosts(page);
  await page
    .getByRole('button', { name: new RegExp(`^${translate('beihilfe.name')} \\d`) })
    .click();
  await expect(getHeadline(page, 'beihilfe')).toBeVisible();
}

export async function markSelectionAsFiled(page) {
  const name = new RegExp(translate('beihilfe.markFiled', { count: 2 }).replace('2', '\\d+'));
  await page.getByRole('button', { name }).click();
}

/** From any tab to the comparison that includes the kept invoice of `provider`. */
export async function openSendOrKeep(page, provider) {
  await openTab(page, 'Submissions');
  await page.getByRole('radio', { name: translate('submissions.filters.kept') }).click();
  await pressButtonContaining(page, provider);
  await pressButton(page, 'costs.sendOrKeep.name');
}
