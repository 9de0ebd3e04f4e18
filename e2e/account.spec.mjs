import {
  expectText,
  fillField,
  pressRow,
  restartApp,
  setUpPin,
  signIn,
  submitCredentials,
} from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

test('a password change returns the other phone to the sign-in', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const { page: lostPhonePage } = await createDevice();
  await signIn(lostPhonePage, policyholder);
  await signIn(page, policyholder);

  await openTab(page, 'Profile');
  await pressRow(page, 'profile.changePassword.label');
  await fillField(page, 'profile.changePassword.current', policyholder.password);
  await fillField(page, 'auth.newPassword', 'another leaf 28');
  await pressButton(page, 'profile.changePassword.label');

  await expectText(page, 'profile.changePassword.success');
  await expectText(lostPhonePage, 'auth.signIn.reasons.refused.title');
});

test('the PIN opens the health record of a locked account', async ({
  page,
  backoffice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await backoffice.lockAccount(policyholder.policyNumber);
  await expectText(page, 'auth.signIn.reasons.account_locked.title');

  await restartApp(page);
  await openTab(page, 'Record');

  await expect(page.getByRole('button', { name: /Hanna/ })).toBeVisible();
});

test('another account replaces the local data without a second sign-in', async ({
  page,
  createPolicyholder,
}) => {
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Profile');
  await pressButton(page, 'profile.signOut.label');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectText(page, 'auth.welcome.subtitle');

  await pressButton(page, 'auth.welcome.signIn');
  await submitCredentials(page, await createPolicyholder({ givenName: 'Jonas' }));
  await page.getByRole('checkbox').click();
  await pressButton(page, 'auth.otherAccount.confirm');
  await setUpPin(page);

  await openTab(page, 'Record');
  await expect(page.getByRole('button', { name: /Jonas/ })).toBeVisible();
  await expect(page.getByText('Hanna')).toHaveCount(0);
});

test('deleting the local data leaves a fresh install', async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Profile');

  await pressButton(page, 'profile.deleteData.label');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'profile.deleteData.confirm');

  await expectText(page, 'auth.welcome.subtitle');
  await signIn(page, await createPolicyholder({ givenName: 'Jonas' }));
  await expect(page.getByRole('heading', { name: /Jonas/ })).toBeVisible();
});
