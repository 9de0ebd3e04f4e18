import { screen } from '@testing-library/react-native';

import { UNUSED_MAILBOX } from '../../../test/factories/mailbox';
import { renderMailboxApp } from '../../../test/renderMailboxApp';

const NEW_EMAIL = 'erika@example.com';

async function enterActivationEmail(email, options) {
  const app = await renderMailboxApp({ mailbox: UNUSED_MAILBOX, ...options });
  await app.pressButton('Activate');
  await app.user.paste(screen.getByLabelText('E-mail address'), email);
  return app;
}

it('activates the mailbox with the entered address', async () => {
  const { mailbox, pressButton } = await enterActivationEmail(NEW_EMAIL);

  await pressButton('Activate mailbox');

  expect(await screen.findByText('Check your inbox')).toBeVisible();
  expect(mailbox).toMatchObject({ enabled: true, pendingEmail: NEW_EMAIL });
});

it('shows an error at an incomplete address', async () => {
  const { mailbox, pressButton } = await enterActivationEmail('erika@example');

  await pressButton('Activate mailbox');

  expect(screen.getByText('Please enter an address such as name@example.org.')).toBeVisible();
  expect(mailbox.enabled).toBe(false);
});

it('explains an address that only the server refuses', async () => {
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
  const { mailbox, user, pressButton } = await renderMailboxApp({
    tabName: 'Profile',
    mailbox: { enabled: false },
  });
  await pressButton(/E-mail address/);
  await user.paste(screen.getByLabelText('New e-mail address'), NEW_EMAIL);

  await pressButton('Send confirmation link');

  expect(await screen.findByText('In use until then')).toBeVisible();
  expect(mailbox).toMatchObject({ enabled: false, pendingEmail: NEW_EMAIL });
});
