import { expect } from '@playwright/test';

import { fillField } from './app.mjs';
import { openTab, pickDateOrTime, pressButton, pressButtonContaining } from './controls.mjs';
import { translate } from './translate.mjs';

/** Fills the open details form, by the names of the entry's fields, and saves it. */
export async function saveDetails(page, fields) {
  for (const [name, value] of Object.entries(fields)) {
    const key = `invoices.fields.${name}`;
    if (name.endsWith('Date')) await pickDateOrTime(page, `${translate(key)}:`, value);
    else await fillField(page, key, value);
  }
  await pressButton(page, 'common.save');
}

/** From any tab to the detail of the first submission whose row contains `text`. */
export async function openInvoice(page, text) {
  await openTab(page, 'Submissions');
  await pressButtonContaining(page, text);
}

/** The detail shows a reference only once the server has the submission. */
export async function expectSentDetail(page) {
  const references = page.getByText(/S-\d\d-\d{6}/).filter({ visible: true });
  await expect(references.first()).toBeVisible();
}
