import { restartApp, signIn } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  expectStatementPdf,
  getMailboxSwitch,
  getStatementRow,
  openStatement,
} from './support/mailbox.mjs';

const TITLE = 'Orthodontics for Mila';
const STATEMENT = {
  title: TITLE,
  reimbursementItems: [{ invoicedCents: 18_550, reimbursedCents: 14_840 }],
};

let policyholder;
let postStatement;

test.beforeEach(async ({ backoffice, createPolicyholder }) => {
  policyholder = await createPolicyholder();
  await policyholder.enableMailbox(policyholder.email);
  postStatement = (statement = STATEMENT) =>
    backoffice.postStatement({ policyNumber: policyholder.policyNumber, ...statement });
});

/** Signs in and waits until the server has confirmed the event subscription. */
async function signInWithLiveUpdates(page) {
  const subscription = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.once('framereceived', resolve)),
  );
  await signIn(page, policyholder);
  await subscription;
}

async function openMailbox(page) {
  await signInWithLiveUpdates(page);
  await openTab(page, 'Mailbox');
}

test('lists a posted statement as unread and e-mails the verified address', async ({
  page,
  mail,
}) => {
  await openMailbox(page);

  await postStatement();

  await expect(getStatementRow(page, TITLE)).toContainText('New');
  await expect(page.getByRole('tab', { name: 'Mailbox, 1 unread' })).toBeVisible();
  const { subject, text, html } = await mail.waitForMessage(policyholder.email);
  expect(subject).toBe('A new statement is in your mailbox');
  expect(text + html).not.toMatch(/Orthodontics|148[.,]40/);
});

test('neither lists nor e-mails a statement after the mailbox is switched off', async ({
  page,
  mail,
}) => {
  await postStatement({ title: 'Earlier statement' });
  await mail.waitForMessage(policyholder.email);
  await mail.deleteMessages(policyholder.email);
  await signIn(page, policyholder);
  await openTab(page, 'Profile');
  await getMailboxSwitch(page).click();
  await pressButton(page, 'mailbox.deactivation.confirm');
  await expect(page.getByRole('alert')).toHaveText('New statements will come by post');

  const { delivery } = await postStatement();

  expect(delivery).toBe('post');
  await restartApp(page);
  await openTab(page, 'Mailbox');
  await expect(page.getByText('Your statements come by post')).toBeVisible();
  await expect(getStatementRow(page, 'Earlier statement')).toBeVisible();
  // The outbox sends in order, so a notice would arrive before this later confirmation link.
  const laterAddress = `later.${policyholder.email}`;
  await policyholder.api.patch('/mailbox', { email: laterAddress });
  await mail.waitForMessage(laterAddress);
  expect(await mail.listMessages(policyholder.email)).toEqual([]);
  await expect(getStatementRow(page, TITLE)).toHaveCount(0);
});

test('opens a new statement from its toast', async ({ page }) => {
  await signInWithLiveUpdates(page);
  await postStatement();

  await page.getByRole('button', { name: 'A new statement has arrived' }).click();

  await expectStatementPdf(page);
  await expect(page.getByText(TITLE)).toBeVisible();
});

test('opens a rejected submission from its toast', async ({ page, backoffice, files }) => {
  const { id } = await policyholder.sendSubmission({ files: [await files.createInvoicePdf()] });
  await signInWithLiveUpdates(page);
  await backoffice.rejectSubmission(id, 'Page 2 is unreadable');

  await page.getByRole('button', { name: 'A submission was rejected' }).click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page.getByText('Page 2 is unreadable').last()).toBeVisible();
});

test('lists a statement that was posted while the phone was offline', async ({ page, context }) => {
  await openMailbox(page);
  await expect(page.getByText('No statements yet')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await postStatement();

  await context.setOffline(false);

  await expect(getStatementRow(page, TITLE)).toBeVisible();
});

test('returns to the sign-in when the server revokes the subscribed session', async ({
  page,
  backoffice,
}) => {
  await openMailbox(page);
  await expect(page.getByText('No statements yet')).toBeVisible();

  await backoffice.lockAccount(policyholder.policyNumber);

  await expect(page.getByRole('textbox', { name: 'User ID' })).toBeVisible();
});

test('opens a read statement after a restart in airplane mode', async ({ page, context }) => {
  await postStatement();
  await openMailbox(page);
  await openStatement(page, TITLE);
  await context.setOffline(true);
  await restartApp(page);
  await openTab(page, 'Mailbox');

  await getStatementRow(page, TITLE).click();

  await expectStatementPdf(page);
});

test('shows a statement as read on a second phone', async ({ page, createDevice }) => {
  await postStatement();
  const { page: secondPage } = await createDevice();
  await openMailbox(secondPage);
  await expect(getStatementRow(secondPage, TITLE)).toContainText('New');
  await openMailbox(page);

  await openStatement(page, TITLE);

  await expect(getStatementRow(secondPage, TITLE)).not.toContainText('New');
  await expect(secondPage.getByRole('tab', { name: 'Mailbox', exact: true })).toBeVisible();
});

test('finds a statement of an earlier year by its title', async ({ page }) => {
  await postStatement({ title: 'Glasses for Emil', issuedAt: '2025-03-04' });
  await postStatement();
  await openMailbox(page);
  await pressButton(page, 'mailbox.search.title');
  await expect(getStatementRow(page, 'Glasses for Emil')).toBeVisible();

  await page.getByRole('searchbox').fill(' GLASSES');

  await expect(getStatementRow(page, TITLE)).toHaveCount(0);
  await expect(getStatementRow(page, 'Glasses for Emil')).toBeVisible();
});
