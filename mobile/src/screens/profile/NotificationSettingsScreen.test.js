import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { renderMailboxApp } from '../../../test/renderMailboxApp';

async function openNotificationSettings(options) {
  const app = await renderMailboxApp({ tabName: 'Profile', ...options });
  await app.pressButton('Notifications');
  return app;
}

it.each([
  ['New statement', { notifyOnStatement: false, notifyOnRejection: true }],
  ['Rejected submission', { notifyOnStatement: true, notifyOnRejection: false }],
])('switches off only the e-mail notice "%s"', async (name, expectedSettings) => {
  const { mailbox, user } = await openNotificationSettings();

  await user.press(screen.getByRole('switch', { name }));

  expect(await screen.findByRole('switch', { name, checked: false })).toBeVisible();
  expect(mailbox).toMatchObject(expectedSettings);
});

it('disables the e-mail notices while the mailbox is off', async () => {
  await openNotificationSettings({ mailbox: { enabled: false } });

  expect(screen.getByRole('switch', { name: 'New statement' })).toBeDisabled();
});

it('links to the system settings when the permission is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = NOTIFICATION_PERMISSIONS.denied;
  const { pressButton } = await openNotificationSettings({ adapters });

  await pressButton('Open settings');

  expect(adapters.systemSettings.openAppSettings).toHaveBeenCalled();
});

it('shows only the permission on a phone without a session', async () => {
  const services = await launchSignedInServices();
  services.adapters.deviceIntegrity.isRooted.mockResolvedValue(true);
  const user = await renderApp(await restartServices(services));
  await user.press(screen.getByRole('tab', { name: 'Profile' }));

  await user.press(screen.getByRole('button', { name: 'Notifications' }));

  expect(await screen.findByText('Reminders are allowed')).toBeVisible();
  expect(screen.queryByText('By e-mail')).toBeNull();
});
