import { enterWrongPins, submitRegistration } from './support/access.mjs';
import { enterPin, expectText, restartApp, signIn, submitCredentials } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

const LOCK_TITLE_KEY = 'auth.signIn.reasons.account_locked.title';

test.describe('a locked account', () => {
  let policyholder;
  test.beforeEach(async ({ page, backoffice, createPolicyholder }) => {
    policyholder = await createPolicyholder();
    await signIn(page, policyholder);
    await backoffice.lockAccount(policyholder.policyNumber);
    await expectText(page, LOCK_TITLE_KEY);
  });

  test('names the lock after a restart', async ({ page }) => {
    await restartApp(page);

    await expectText(page, LOCK_TITLE_KEY);
  });

  test('opens its health record by password after five wrong PINs', async ({ page }) => {
    await page.reload();
    await enterWrongPins(page, 5);

    await submitCredentials(page, policyholder);
    await enterPin(page, 'auth.pin.choose');
    await enterPin(page, 'auth.pin.repeat');

    await openTab(page, 'Record');
    await expect(page.getByRole('button', { name: /Hanna/ })).toBeVisible();
  });
});

test('a sign-out in airplane mode revokes the session on reconnect', async ({
  page,
  context,
  createPolicyholder,
}) => {
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Profile');
  await context.setOffline(true);
  await pressButton(page, 'profile.signOut.label');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectText(page, 'auth.welcome.subtitle');
  const revocation = page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.url().endsWith('/session'),
  );

  await context.setOffline(false);

  expect((await revocation).status()).toBe(204);
});

test('an ended contract cannot register', async ({ page, createContract }) => {
  await page.goto('/');
  await pressButton(page, 'auth.welcome.register');

  await submitRegistration(page, await createContract({ endsOn: '2020-12-31' }));

  await expectText(page, 'auth.errors.contract_ended');
});

test('the account of an ended contract says when the cover ended', async ({
  page,
  backoffice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const contract = await backoffice.getContract(policyholder.policyNumber);
  await backoffice.putContract({ ...contract, endsOn: '2020-12-31' });
  await signIn(page, policyholder);

  await openTab(page, 'Profile');
  await page.getByText(policyholder.policyNumber).click();

  await expect(page.getByText(/Your cover ended on .*2020/)).toBeVisible();
});
