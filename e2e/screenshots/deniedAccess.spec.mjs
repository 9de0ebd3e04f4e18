import { submitActivation, submitRegistration } from '../support/access.mjs';
import { expectText, restartApp, signIn, unlockApp } from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { test } from '../support/fixtures.mjs';
import { draftPdf } from '../support/submissions.mjs';

test('ended and travel-only contracts', async ({
  page,
  backoffice,
  captureScreen,
  createPolicyholder,
  files,
}) => {
  const policyholder = await createPolicyholder();
  const contract = await backoffice.getContract(policyholder.policyNumber);
  await backoffice.putContract({ ...contract, endsOn: '2020-12-31' });
  await signIn(page, policyholder);
  await captureScreen(page, 'denied-home-cover-ended');
  await openTab(page, 'Profile');
  await page.getByText(policyholder.policyNumber).click();
  await expectText(page, 'auth.cover.endedHint');
  await captureScreen(page, 'denied-contract-ended');
  await pressButton(page, 'common.back');

  await openTab(page, 'Home');
  await page.route('**/submissions', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await draftPdf(page, await files.createInvoicePdf());
  await pressButton(page, 'submissions.review.send');
  await openTab(page, 'Home');
  await backoffice.putContract({ ...contract, contractType: 'abroadOnly', telemedEligible: false });
  // The phone learns of the change with its next request.
  await page.reload();
  await unlockApp(page);
  await expectText(page, 'auth.signIn.reasons.abroad_only.title');
  await restartApp(page);
  await expectText(page, 'auth.blockedUploads.abroad_only');
  await captureScreen(page, 'denied-home-unsent');
});

test('activation on a shared phone', async ({
  page,
  backoffice,
  captureScreen,
  createContract,
  createPolicyholder,
}) => {
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Profile');
  await pressButton(page, 'profile.signOut.label');
  await pressButton(page.getByRole('dialog'), 'profile.signOut.confirm');
  await pressButton(page, 'auth.welcome.register');
  await submitRegistration(page, await createContract({ endsOn: '2020-12-31' }));
  await expectText(page, 'auth.errors.contract_ended');
  await captureScreen(page, 'denied-register-ended');

  const contract = await createContract();
  await submitRegistration(page, contract);
  await pressButton(page, 'auth.letter.activate');
  const [letter] = await backoffice.listLetters(contract.policyNumber);
  await submitActivation(page, { ...letter, password: 'linden leaf 27' });
  await pressButton(page, 'common.cancel');
  await expectText(page, 'auth.signIn.reasons.activated.title');
  await captureScreen(page, 'denied-sign-in-activated');
});
