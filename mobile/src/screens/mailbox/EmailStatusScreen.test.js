import { screen } from '@testing-library/react-native';

import { renderMailboxApp } from '../../../test/renderMailboxApp';

const PENDING_EMAIL = 'erika@example.com';

async function openPendingEmail(options) {
  const app = await renderMailboxApp({ mailbox: { pendingEmail: PENDING_EMAIL }, ...options });
  await app.pressButton('Didn’t get it?');
  return app;
}

it('shows the confirmation without a refresh', async () => {
  const { mailbox, emitEvent } = await openPendingEmail();
  Object.assign(mailbox, { email: PENDING_EMAIL, pendingEmail: null });

  await emitEvent({ type: 'mailboxUpdated' });

  expect(
    await screen.findByText(`E-mails from your mailbox go to ${PENDING_EMAIL}.`),
  ).toBeVisible();
});

it('closes when the change is cancelled', async () => {
  const { pressButton } = await openPendingEmail();

  await pressButton('Cancel change');

  expect(await screen.findByText('No statements yet')).toBeVisible();
  expect(screen.queryByText('Confirm your e-mail address')).toBeNull();
});

it('prefills the form to correct the address', async () => {
  const { pressButton } = await openPendingEmail();

  await pressButton('Correct address');

  expect(screen.getByLabelText('New e-mail address')).toHaveDisplayValue(PENDING_EMAIL);
});

it('explains a resend that the server refuses', async () => {
  const { pressButton } = await openPendingEmail({
    overrideRoutes: (server) =>
      server.onPost('/mailbox/pending-email/resend').reply(409, { code: 'no_pending_email' }),
  });

  await pressButton('Send link again');

  expect(await screen.findByText(/already been confirmed or removed/)).toBeOnTheScreen();
});
