import { signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openConfirmationPage } from './support/mailbox.mjs';

async function confirmAddress(context, mail, address) {
  const browserPage = await openConfirmationPage(context, mail, address);
  await browserPage.getByRole('button', { name: 'Confirm address' }).click();
  await expect(browserPage.getByRole('heading')).toHaveText('Your address is confirmed');
  await browserPage.close();
}

test('activates the mailbox with a new address', async ({
  page,
  context,
  mail,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await openTab(page, 'Mailbox');

  await pressButton(page, 'mailbox.activate');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(policyholder.email);
  await pressButton(page, 'mailbox.emailForm.activate.submit');
  await confirmAddress(context, mail, policyholder.email);

  await expect(page.getByRole('heading', { name: 'Your address is confirmed' })).toBeVisible();
  expect(await policyholder.api.get('/mailbox')).toMatchObject({
    enabled: true,
    email: policyholder.email,
  });
});

test.describe('after a new address is entered', () => {
  let policyholder;
  let newAddress;

  test.beforeEach(async ({ page, createPolicyholder }) => {
    policyholder = await createPolicyholder();
    newAddress = `new.${policyholder.email}`;
    await policyholder.enableMailbox(policyholder.email);
    await signIn(page, policyholder);
    await openTab(page, 'Profile');
    await page.getByRole('button', { name: 'E-mail address' }).click();
    await page.getByRole('textbox', { name: 'New e-mail address' }).fill(newAddress);
    await pressButton(page, 'mailbox.emailForm.submit');
    await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  });

  test('keeps the old address while the link is only opened', async ({
    context,
    mail,
    backoffice,
  }) => {
    await openConfirmationPage(context, mail, newAddress);

    await backoffice.postStatement({ policyNumber: policyholder.policyNumber });

    await mail.waitForMessage(policyholder.email, /new statement/);
    expect(await mail.listMessages(newAddress)).toHaveLength(1);
  });

  test('uses the confirmed address and tells the old one', async ({ page, context, mail }) => {
    await confirmAddress(context, mail, newAddress);

    await expect(page.getByText(`E-mails from your mailbox go to ${newAddress}.`)).toBeVisible();
    const { subject } = await mail.waitForMessage(policyholder.email);
    expect(subject).toBe('Your e-mail address was changed');
  });

  test('sends a new link on request', async ({ page, mail }) => {
    const firstUrl = await mail.waitForConfirmationUrl(newAddress);

    await pressButton(page, 'mailbox.pending.resend');

    await expect.poll(() => mail.waitForConfirmationUrl(newAddress)).not.toBe(firstUrl);
  });

  test('invalidates the link when the change is cancelled', async ({ page, context, mail }) => {
    await mail.waitForConfirmationUrl(newAddress);

    await pressButton(page, 'mailbox.pending.cancel');

    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
    await expect(page.getByText(newAddress)).toHaveCount(0);
    const browserPage = await openConfirmationPage(context, mail, newAddress);
    await expect(browserPage.getByRole('heading', { name: 'no longer valid' })).toBeVisible();
  });
});
