import { screen, waitFor } from '@testing-library/react-native';

import { EmailFormScreen } from './EmailFormScreen';
import { UNUSED_MAILBOX } from '../../../test/factories/mailbox';
import { renderMailboxScreen } from '../../../test/renderMailbox';

const NEW_EMAIL = 'erika@example.com';

async function enterActivationEmail(email, options) {
  const view = await renderMailboxScreen(EmailFormScreen, {
    params: { isActivation: true },
    mailbox: UNUSED_MAILBOX,
    ...options,
  });
  await view.user.paste(screen.getByLabelText('E-mail address'), email);
  return view;
}

it('activates the mailbox with the entered address', async () => {
  const { mailbox, pressButton, getCurrentRoute } = await enterActivationEmail(NEW_EMAIL);

  await pressButton('Activate mailbox');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'EmailStatus', params: { isActivation: true } }),
  );
  expect(mailbox).toMatchObject({ enabled: true, pendingEmail: NEW_EMAIL });
});

it('shows an error at an incomplete address', async () => {
  const { mailbox, pressButton } = await enterActivationEmail('erika@example');

  await pressButton('Activate mailbox');

  expect(screen.getByText('Please enter an address such as name@example.org.')).toBeVisible();
  expect(mailbox.enabled).toBe(false);
});

it('explains an address that only the server rejects', async () => {
  const { pressButton } = await enterActivationEmail('erika..lindt@example.com', {
    overrideRoutes: (server) =>
      server.onPatch('/mailbox').reply(422, { code: 'validation_failed' }),
  });

  await pressButton('Activate mailbox');

  expect(await screen.findByText(/an address such as name@example.org/)).toBeVisible();
});

it('keeps the input when the request is throttled', async () => {
  const { pressButton } = await enterActivationEmail(NEW_EMAIL, {
    overrideRoutes: (server) =>
      server.onPatch('/mailbox').reply(429, { code: 'too_many_attempts' }, { 'retry-after': 600 }),
  });

  await pressButton('Activate mailbox');

  expect(await screen.findByText(/try again in 10 minutes/)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(NEW_EMAIL);
});

it('asks before the input is discarded', async () => {
  const { pressButton } = await enterActivationEmail(NEW_EMAIL);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves the mailbox off when only the address changes', async () => {
  const { mailbox, user, pressButton } = await renderMailboxScreen(EmailFormScreen, {
    mailbox: { enabled: false },
  });
  await user.paste(await screen.findByLabelText('New e-mail address'), NEW_EMAIL);

  await pressButton('Send confirmation link');

  await waitFor(() => expect(mailbox).toMatchObject({ enabled: false, pendingEmail: NEW_EMAIL }));
});

it('prefills the field with initialEmail', async () => {
  await renderMailboxScreen(EmailFormScreen, { params: { initialEmail: NEW_EMAIL } });

  expect(await screen.findByLabelText('New e-mail address')).toHaveDisplayValue(NEW_EMAIL);
});
