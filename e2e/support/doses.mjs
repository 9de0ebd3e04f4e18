import { expect } from '@playwright/test';

import { signIn } from './app.mjs';
import { openTab, pressButton } from './controls.mjs';
import { SAMPLE_EVENING_TIME, signInWithSampleRecord } from './record.mjs';
import { enableSync, restoreRecord } from './sync.mjs';
import { translate } from './translate.mjs';

export const getDoseCheckbox = (page, medicine) => page.getByRole('checkbox', { name: medicine });

/** Gives both pages the synced sample record, and ends on their Reminders screens. */
export async function openRemindersOnTwoPhones(pages, policyholder) {
  const [firstPage, secondPage] = pages;
  for (const page of pages) await page.clock.setSystemTime(SAMPLE_EVENING_TIME);
  await signInWithSampleRecord(firstPage, policyholder);
  const syncKey = await enableSync(firstPage);
  await pressButton(firstPage, 'common.back');
  await signIn(secondPage, policyholder);
  await restoreRecord(secondPage, syncKey);
  for (const page of pages) {
    await openTab(page, 'Home');
    await pressButton(page, 'reminders.all');
    await expect(page.getByText(translate('reminders.check.checked')).last()).toBeVisible();
  }
}
