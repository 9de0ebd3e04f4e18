import { fillField, pressRow } from './app.mjs';
import { openTab, pressButton } from './controls.mjs';

export async function openChangeNotice(page) {
  await openTab(page, 'Profile');
  await pressRow(page, 'profile.contract.types.full');
  await pressButton(page, 'changeNotice.open');
}

export async function fillAddress(page) {
  await fillField(page, 'changeNotice.fields.street', 'Am Elbhang 12');
  await fillField(page, 'changeNotice.fields.postcode', '01326');
  await fillField(page, 'changeNotice.fields.city', 'Dresden');
}
