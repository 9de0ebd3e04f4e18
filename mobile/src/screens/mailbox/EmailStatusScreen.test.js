import { screen, waitFor } from '@testing-library/react-native';

import { EmailStatusScreen } from './EmailStatusScreen';
import { renderMailboxScreen } from '../../../test/renderMailbox';
import { PREVIOUS_ROUTE } from '../../../test/renderScreen';
import { useMailbox } from '../../hooks/mailbox/useMailbox';

const PENDING_EMAIL = 'erika@example.com';

// The screen requires the loaded mailbox.
const LoadedEmailStatusScreen = (props) => useMailbox().data && <EmailStatusScreen {...props} />;

const renderPendingEmail = (options) =>
  renderMailboxScreen(LoadedEmailStatusScreen, {
    mailbox: { pendingEmail: PENDING_EMAIL },
    ...options,
  });

it('asks to confirm the pending address', async () => {
  await renderPendingEmail();

  expect(await screen.findByText('Check your inbox')).toBeVisible();
});

it('replaces an expired link with a new one', async () => {
  const { pressButton } = await renderPendingEmail({
    mailbox: { pendingEmail: PENDING_EMAIL, linkExpiresAt: '2020-01-01T09:00:00Z' },
  });
  await screen.findByText('The link has expired');

  await pressButton('Send a new link');

  expect(await screen.findByText('Check your inbox')).toBeVisible();
});

it('shows the previous address while the new one is pending', async () => {
  await renderPendingEmail();

  expect(await screen.findByText('In use until then')).toBeVisible();
  expect(screen.getByText('erika@example.org')).toBeVisible();
});

it('shows the confirmation without a refresh', async () => {
  const { mailbox, emitEvent } = await renderPendingEmail();
  await screen.findByText('Check your inbox');
  Object.assign(mailbox, { email: PENDING_EMAIL, pendingEmail: null });

  await emitEvent({ type: 'mailboxUpdated' });

  expect(
    await screen.findByText(`E-mails from your mailbox go to ${PENDING_EMAIL}.`),
  ).toBeVisible();
});

it('closes when the change is cancelled', async () => {
  const { mailbox, pressButton, getCurrentRoute } = await renderPendingEmail();

  await pressButton('Cancel change');

  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  expect(mailbox.pendingEmail).toBeNull();
});

it('opens the form with the pending address to correct it', async () => {
  const { pressButton, getCurrentRoute } = await renderPendingEmail();

  await pressButton('Correct address');

  expect(getCurrentRoute()).toEqual({ name: 'EmailForm', params: { initialEmail: PENDING_EMAIL } });
});

it('explains a resend that the server rejects', async () => {
  const { pressButton } = await renderPendingEmail({
    overrideRoutes: (server) =>
      server.onPost('/mailbox/pending-email/resend').reply(409, { code: 'no_pending_email' }),
  });

  await pressButton('Send link again');

  expect(await screen.findByText(/already been confirmed or removed/)).toBeOnTheScreen();
});
