import { expect } from '@playwright/test';

import { fillField } from './app.mjs';
import { getHeading, openTab, pickDateOrTime, pressButton } from './controls.mjs';
import { translate } from './translate.mjs';

/** Adds Emil, whose U9 is due at SAMPLE_TIME, and ends on his screen. */
export async function addChildWithDueCheckup(page) {
  await openTab(page, 'Record');
  await pressButton(page, 'record.sections.person.add');
  await fillField(page, 'record.fields.name', 'Emil');
  await pickDateOrTime(page, translate('record.fields.birthDate'), '2021-12-20');
  await pressButton(page, 'common.save');
  await expect(getHeading(page, 'Emil')).toBeVisible();
}

export const getCheckupRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${translate('checkups.name', { name })}`) });
