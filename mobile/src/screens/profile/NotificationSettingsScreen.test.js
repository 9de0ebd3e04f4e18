import { screen } from '@testing-library/react-native';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { pressButton } from '../../../test/accessActions';
import { buildMailbox } from '../../../test/factories/mailbox';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

async function renderSettings({ adapters, mailbox: mailboxOverrides } = {}) {
  const services = await launchSignedInServices({ adapters });
  const { server } = services.adapters;
  const mailbox = buildMailbox(mailboxOverrides);
  server.onGet('/mailbox').reply(() => [200, mailbox]);
  server.onPatch('/mailbox').reply(({ data }) => [200, Object.assign(mailbox, JSON.parse(data))]);
  const { user } = await renderScreen(NotificationSettingsScreen, { services });
  return { mailbox, services, user };
}

it.each([
  ['New statement', { notifyOnStatement: false, notifyOnRejection: true }],
  ['Rejected submission', { notifyOnStatement: true, notifyOnRejection: false }],
])('disables only the e-mail notice "%s"', async (name, expectedSettings) => {
  const { mailbox, user } = await renderSettings();

  await user.press(await screen.findByRole('switch', { name }));

  expect(await screen.findByRole('switch', { name, checked: false })).toBeVisible();
  expect(mailbox).toMatchObject(expectedSettings);
});

it('switches off the follow-ups of doses', async () => {
  const { services, user } = await renderSettings();

  await user.press(screen.getByRole('switch', { name: /^Remind me again/, checked: true }));

  expect(services.preferences.store.getState().isFollowUpEnabled).toBe(false);
});

it('disables the e-mail notices while the mailbox is off', async () => {
  await renderSettings({ mailbox: { enabled: false } });

  expect(await screen.findByRole('switch', { name: 'New statement' })).toBeDisabled();
});

it('links to the system settings when the permission is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = NOTIFICATION_PERMISSIONS.denied;
  const { user } = await renderSettings({ adapters });

  await pressButton(user, 'Open settings');

  expect(adapters.systemSettings.openAppSettings).toHaveBeenCalled();
});

it('shows only the permission on a phone without a session', async () => {
  const services = await launchSignedInServices();
  services.adapters.deviceIntegrity.isRooted.mockResolvedValue(true);

  await renderScreen(NotificationSettingsScreen, { services: await restartServices(services) });

  expect(await screen.findByText('Reminders are allowed')).toBeVisible();
  expect(screen.queryByText('By e-mail')).toBeNull();
});
