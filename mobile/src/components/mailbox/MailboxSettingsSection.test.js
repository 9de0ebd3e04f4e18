import { screen } from '@testing-library/react-native';

import { renderMailboxApp } from '../../../test/renderMailboxApp';

const findSwitch = (checked) => screen.findByRole('switch', { name: 'Digital mailbox', checked });

async function pressMailboxSwitch(options) {
  const app = await renderMailboxApp({ tabName: 'Profile', ...options });
  await app.user.press(await findSwitch(true));
  return app;
}

it('switches the mailbox off after a confirmation', async () => {
  const { mailbox, pressButton } = await pressMailboxSwitch();

  await pressButton('Switch off');

  expect(await findSwitch(false)).toBeVisible();
  expect(mailbox.enabled).toBe(false);
});

it('leaves the mailbox on when the confirmation is cancelled', async () => {
  const { mailbox, pressButton } = await pressMailboxSwitch();

  await pressButton('Cancel');

  expect(await findSwitch(true)).toBeVisible();
  expect(mailbox.enabled).toBe(true);
});

it('reverts the switch and shows the cause when the request fails', async () => {
  const { pressButton } = await pressMailboxSwitch({
    overrideRoutes: (server) => server.onPatch('/mailbox').networkError(),
  });

  await pressButton('Switch off');

  expect(await screen.findByText(/We couldn’t reach your insurer/)).toBeOnTheScreen();
  expect(await findSwitch(true)).toBeVisible();
});
