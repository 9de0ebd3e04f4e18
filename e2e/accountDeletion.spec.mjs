import { submitActivation } from './support/access.mjs';
import { openAccountDeletion, submitDeletionPassword } from './support/accountDeletion.mjs';
import { expectText, getHeadline, restartApp, signIn } from './support/app.mjs';
import { getHeading, openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { addChild, openPerson } from './support/record.mjs';
import { enableSync } from './support/sync.mjs';
import { translate } from './support/translate.mjs';
import { registerPolicyholder } from '../dev/clients/policyholder.mjs';

test('a kept record opens by PIN and joins the next account', async ({
  page,
  endpoints,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const { password } = policyholder;
  await signIn(page, policyholder);
  await enableSync(page);
  await restartApp(page);
  await addChild(page, 'Mila');
  await restartApp(page);

  await openAccountDeletion(page);
  await pressButton(page, 'common.continue');
  await submitDeletionPassword(page, password);
  await expect(getHeadline(page, 'profile.accountDeleted')).toBeVisible();

  await restartApp(page);
  await pressButton(page, 'auth.welcome.signIn');
  await pressButton(page, 'auth.signIn.activate');
  const letter = await registerPolicyholder(endpoints, policyholder);
  await submitActivation(page, { ...letter, password });
  await openTab(page, 'Profile');
  await expectText(page, 'profile.deleteAccount.label');
  await expect(page.getByText(translate('profile.deviceName.label'))).toBeHidden();
  await openPerson(page, 'Mila');
  await expect(getHeading(page, 'Mila')).toBeVisible();
});

test('a lost response still erases this phone, and the other phone is told', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const { page: otherPage } = await createDevice();
  await Promise.all([signIn(page, policyholder), signIn(otherPage, policyholder)]);
  await page.route('**/account/deletion', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await openAccountDeletion(page);
  await page.getByRole('radio', { name: 'Delete it too' }).click();
  await pressButton(page, 'common.continue');
  await submitDeletionPassword(page, policyholder.password);

  await expectText(page, 'auth.welcome.subtitle');
  await expect(getHeadline(otherPage, 'profile.accountDeleted')).toBeVisible();
});
