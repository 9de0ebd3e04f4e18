import { expect } from '@playwright/test';

import { fillField } from './app.mjs';
import { openTab, pressButton, pressButtonContaining } from './controls.mjs';
import { addMedicine, openPerson } from './record.mjs';
import { setOffline } from './sync.mjs';
import { translate } from './translate.mjs';

/** Home and the record tab both stay mounted, and show the same notices. */
export const getNoticeTitle = (page, key) =>
  page.getByText(translate(key, { name: 'Mila' })).first();

/** Starts and ends on the record tab. The reminder is for 08:00. */
export async function addChildWithReminder(page, { allergies, dose }) {
  await openTab(page, 'Record');
  await pressButton(page, 'record.sections.person.add');
  await fillField(page, 'record.fields.name', 'Mila');
  await page.getByRole('button', { name: translate('record.fields.birthDate') }).click();
  await page.getByLabel('Picker').fill('2017-05-03');
  await pressButton(page, 'common.done');
  await fillField(page, 'record.optionalFields.allergies', allergies);
  await pressButton(page, 'common.save');
  await addMedicine(page, 'Amoxicillin');
  await pressButtonContaining(page, translate('medicines.add'));
  await page.getByLabel(translate('medicines.editor.amountAt', { time: '08:00' })).fill(dose);
  await pressButton(page, 'common.save');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');
}

/** While both are offline, `page` deletes Mila and `secondPage` adds a medicine for her. */
export async function deleteChildDuringEdit([page, secondPage]) {
  await setOffline([page, secondPage], true);
  await openPerson(page, 'Mila');
  await pressButton(page, 'common.edit');
  await pressButton(page, 'record.sections.person.delete');
  await pressButton(page, 'common.delete');
  await expect(page.getByRole('button', { name: /^Mila/ })).toHaveCount(0);
  await openPerson(secondPage, 'Mila');
  await addMedicine(secondPage, 'Insulin');
  await pressButton(secondPage, 'common.back');
  await pressButton(secondPage, 'common.back');
  await setOffline([page, secondPage], false);
}
