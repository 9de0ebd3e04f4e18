import { screen } from '@testing-library/react-native';

import { MailboxSettingsSection } from './MailboxSettingsSection';
import { renderMailboxScreen } from '../../../test/renderMailbox';
import { Screen } from '../Screen';

// Screen renders the toasts.
const SettingsScreen = () => (
  <Screen>
    <MailboxSettingsSection />
  </Screen>
);

const findSwitch = (checked) => screen.findByRole('switch', { name: 'Digital mailbox', checked });

async function pressMailboxSwitch(options) {
  const view = await renderMailboxScreen(SettingsScreen, options);
  await view.user.press(await findSwitch(true));
  return view;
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

it('opens the form from the address', async () => {
  const { pressButton, getCurrentRoute } = await renderMailboxScreen(SettingsScreen);

  await pressButton(/E-mail address/);

  expect(getCurrentRoute().name).toBe('EmailForm');
});
