import { openAccountDeletion, submitDeletionPassword } from '../support/accountDeletion.mjs';
import { expectText, getHeadline, pressRow, signIn } from '../support/app.mjs';
import { pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { translate } from '../support/translate.mjs';

test('account deletion', async ({ page, createPolicyholder, captureScreen }) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await openAccountDeletion(page);
  await captureScreen(page, 'deletion-overview');
  const eraseName = translate('profile.deleteAccount.record.erase.title');
  await page.getByRole('radio', { name: eraseName }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion-record-options');

  await pressButton(page, 'common.continue');
  await page.route('**/account/deletion{,/status}', (route) => route.abort());
  await submitDeletionPassword(page, policyholder.password);
  await expectText(page, 'profile.deleteAccount.confirmation.unknownOutcome');
  await captureScreen(page, 'deletion-unknown-outcome');

  await page.unroute('**/account/deletion{,/status}');
  await submitDeletionPassword(page, policyholder.password);
  await expect(getHeadline(page, 'profile.accountDeleted')).toBeVisible();
  await captureScreen(page, 'deletion-done');
});

test('legal pages and the public deletion page', async ({ page, endpoints, captureScreen }) => {
  await page.goto('/');
  await pressButton(page, 'profile.legal.title');
  await captureScreen(page, 'legal-overview');
  await pressRow(page, 'profile.legal.licenses');
  await captureScreen(page, 'legal-licenses');
  await page.getByRole('button', { name: 'dm-sans' }).click();
  await captureScreen(page, 'legal-license');

  await page.goto(`${endpoints.apiUrl}/delete-account`);
  await page.locator('#userId').fill('K7MX4PRA');
  await page.locator('#password').fill('wrong password');
  await captureScreen(page, 'deletion-page-form');
  await page.getByRole('button').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'deletion-page-error');
});
