import { act, screen, waitFor } from '@testing-library/react-native';

import { SyncScreen } from './SyncScreen';
import { renderScreen } from '../../../test/renderScreen';
import {
  OTHER_KEY,
  SYNC_KEY,
  launchDevice,
  launchSyncedDevice,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let device;

beforeEach(async () => {
  const { syncServer } = await launchSyncedDevice();
  device = await launchDevice(syncServer);
});

async function renderOfflineCommand(commandName, syncKey) {
  device.adapters.network.emit(false);
  await device.sync[commandName](syncKey);
  await device.sync.waitUntilIdle();
  return renderScreen(SyncScreen, { services: device, name: 'Sync' });
}

function reconnect() {
  return act(async () => {
    device.adapters.network.emit(true);
    await syncDevices(device);
  });
}

it('says that the key of an offline setup is not confirmed', async () => {
  await renderOfflineCommand('enable', OTHER_KEY);

  expect(screen.getByText(/tells you whether the key is in use/)).toBeVisible();
});

it('leads the loser of a concurrent setup to the restore', async () => {
  const { user, getCurrentRoute } = await renderOfflineCommand('enable', OTHER_KEY);
  await reconnect();

  await user.press(screen.getByRole('button', { name: 'Enter the other phone’s key' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('SyncRestore'));
});

it.each([
  ['success', SYNC_KEY, /recent doses are on this phone/],
  ['wrong key', OTHER_KEY, 'Key does not match'],
])('shows the %s of a resumed restore', async (_description, syncKey, expectedText) => {
  await renderOfflineCommand('restore', syncKey);

  await reconnect();

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('shows a later pause instead of an undismissed success', async () => {
  await renderOfflineCommand('restore', SYNC_KEY);
  await reconnect();
  device.syncServer.blob = null;

  await act(() => syncDevices(device));

  expect(screen.getByText('Your cloud copy is gone')).toBeVisible();
});
