import { fillField, pressRow } from './app.mjs';
import { openTab, pressButton } from './controls.mjs';

export async function openAccountDeletion(page) {
  await openTab(page, 'Profile');
  await pressRow(page, 'profile.deleteAccount.label');
}

export async function submitDeletionPassword(page, password) {
  await fillField(page, 'auth.password', password);
  await pressButton(page, 'profile.deleteAccount.confirmation.submit');
}
