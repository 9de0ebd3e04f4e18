import {
  WRONG_PIN,
  enterWrongPins,
  submitActivation,
  submitRegistration,
} from '../support/access.mjs';
import {
  PIN,
  enterPin,
  expectHome,
  expectText,
  fillField,
  getHeadline,
  pressRow,
  setUpPin,
  signIn,
  submitCredentials,
  unlockApp,
} from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { delayRequests } from '../support/delayRequests.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { translate } from '../support/translate.mjs';

test('registration and activation', async ({ page, captureScreen, createContract, backoffice }) => {
  const contract = await createContract();
  await page.goto('/');
  await expectText(page, 'auth.welcome.subtitle');
  await captureScreen(page, 'auth-welcome');

  await pressButton(page, 'auth.welcome.register');
  await captureScreen(page, 'auth-register-empty');
  await submitRegistration(page, { ...contract, postcode: 'Dresden' });
  await captureScreen(page, 'auth-register-invalid');
  await submitRegistration(page, await createContract({ contractType: 'abroadOnly' }));
  await expectText(page, 'auth.errors.abroad_only');
  await captureScreen(page, 'auth-register-travel-only');
  await submitRegistration(page, contract);
  await expectText(page, 'auth.letter.inTransit');
  await captureScreen(page, 'auth-letter');
  await pressButton(page, 'auth.letter.missing');
  await captureScreen(page, 'auth-letter-missing');
  await pressButton(page, 'auth.requestNewLetter');
  await captureScreen(page, 'auth-register-recovery');
  await submitRegistration(page, contract);
  await expectText(page, 'auth.letter.alreadyRequested');
  await captureScreen(page, 'auth-letter-already-requested');

  const [letter] = await backoffice.listLetters(contract.policyNumber);
  await pressButton(page, 'auth.letter.activate');
  await captureScreen(page, 'auth-activate-empty');
  await submitActivation(page, { ...letter, password: 'lindenblatt' });
  await captureScreen(page, 'auth-activate-invalid');
  await submitActivation(page, { ...letter, password: 'lindenblatt 27' });
  await expect(getHeadline(page, 'auth.pin.choose')).toBeVisible();
  await captureScreen(page, 'auth-pin-choose');
  await enterPin(page, 'auth.pin.choose');
  await enterPin(page, 'auth.pin.repeat', WRONG_PIN);
  await expectText(page, 'auth.errors.pin_mismatch');
  await captureScreen(page, 'auth-pin-mismatch');
  await enterPin(page, 'auth.pin.choose');
  await enterPin(page, 'auth.pin.repeat');
  await expectText(page, 'auth.biometrics.subtitle');
  await captureScreen(page, 'auth-biometrics-offer');

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'auth.biometrics.use', {
    name: translate('auth.biometrics.methods.faceId'),
  });
  await expectHome(page);
  await page.reload();
  await expectText(page, 'auth.unlock.subtitle');
  await page.keyboard.type(PIN.slice(0, 3));
  await captureScreen(page, 'auth-unlock');
  await page.keyboard.type(WRONG_PIN.slice(3));
  await expectText(page, 'auth.errors.wrong_pin', { count: 4 });
  await captureScreen(page, 'auth-unlock-wrong-pin');
  await enterWrongPins(page, 4);
  await expectText(page, 'auth.signIn.reasons.pinBlocked.title');
  await captureScreen(page, 'auth-sign-in-pin-blocked');
});

test('sign-in', async ({ page, context, captureScreen, createPolicyholder, backoffice }) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await backoffice.lockAccount(policyholder.policyNumber);
  await expectText(page, 'auth.signIn.reasons.account_locked.title');
  await captureScreen(page, 'auth-sign-in-locked');
  await pressButton(page, 'common.back');
  await captureScreen(page, 'auth-home-locked');

  await openTab(page, 'Profile');
  await pressButton(page, 'profile.signOut.label');
  await captureScreen(page, 'profile-sign-out');
  await pressButton(page, 'profile.signOut.confirm');
  await expectText(page, 'auth.welcome.subtitle');
  await pressButton(page, 'auth.welcome.signIn');
  await captureScreen(page, 'auth-sign-in-empty');
  const otherPolicyholder = await createPolicyholder();
  await backoffice.lockAccount(otherPolicyholder.policyNumber);
  await submitCredentials(page, otherPolicyholder);
  await expectText(page, 'auth.errors.account_locked');
  await captureScreen(page, 'auth-sign-in-account-locked');
  await context.setOffline(true);
  await submitCredentials(page, await createPolicyholder());
  await expectText(page, 'common.errors.network_unreachable');
  await captureScreen(page, 'auth-sign-in-offline');
  await context.setOffline(false);
  const resumeRequests = await delayRequests(page, '**/login');
  await pressButton(page, 'auth.signIn.submit');
  await captureScreen(page, 'auth-sign-in-busy');
  resumeRequests();
  await expectText(page, 'auth.otherAccount.title');
  await captureScreen(page, 'auth-sign-in-other-account');
});

test('rooted phone', async ({ page, captureScreen }) => {
  await page.goto('/?rooted');
  await expectText(page, 'auth.rooted.subtitle');
  await captureScreen(page, 'auth-rooted-warning');
  await pressButton(page, 'auth.rooted.continue');
  await setUpPin(page);
  await expectHome(page);
  await captureScreen(page, 'auth-home-rooted');
  await page.reload();
  await unlockApp(page);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-rooted');

  await page.reload();
  await enterWrongPins(page, 5);
  await expectText(page, 'auth.pin.delayMessage');
  await captureScreen(page, 'auth-unlock-delay');
  await pressButton(page, 'auth.pin.forgotten');
  await captureScreen(page, 'auth-forgotten-pin-rooted');
});

test('profile and help', async ({ page, captureScreen, createPolicyholder }) => {
  async function captureSubscreen(rowKey, name) {
    await pressRow(page, rowKey);
    await captureScreen(page, name);
    await pressButton(page, 'common.back');
  }

  const policyholder = await createPolicyholder();
  await policyholder.enableMailbox(policyholder.email);
  await signIn(page, policyholder);
  await openTab(page, 'Profile');
  await expect(page.getByText(policyholder.email)).toBeVisible();
  await captureScreen(page, 'profile');
  await captureSubscreen('profile.contract.types.full', 'profile-contract');
  await pressRow(page, 'profile.security.title');
  await captureScreen(page, 'profile-security');
  await captureSubscreen('profile.changePin.label', 'profile-change-pin');
  await pressButton(page, 'common.back');
  await captureSubscreen('profile.appearance.title', 'profile-appearance');
  await captureSubscreen('profile.privacy.title', 'profile-privacy');
  await captureSubscreen('help.support.link', 'help-support');
  await pressRow(page, 'profile.deleteData.label');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'profile-delete-data');
  await pressButton(page, 'common.cancel');
  await captureScreen(page, 'profile-account');

  await pressRow(page, 'help.faq.link');
  await captureScreen(page, 'help-faq');
  await pressRow(page, 'help.faq.topics.reminders.summary');
  await pressRow(page, 'help.faq.topics.reminders.entries.battery.question');
  await captureScreen(page, 'help-faq-topic');
  await pressButton(page, 'common.back');
  await page.getByRole('searchbox').fill('PDF');
  await captureScreen(page, 'help-faq-results');
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'help-faq-empty');
  await pressButton(page, 'common.back');

  await pressRow(page, 'profile.changePassword.label');
  await captureScreen(page, 'profile-change-password');
  await page.route('**/account/password', (route) => route.abort());
  await fillField(page, 'profile.changePassword.current', policyholder.password);
  await fillField(page, 'auth.newPassword', 'linden leaf 27');
  await pressButton(page, 'profile.changePassword.label');
  await expectText(page, 'auth.errors.password_change_unconfirmed');
  await captureScreen(page, 'profile-change-password-unconfirmed');
});
