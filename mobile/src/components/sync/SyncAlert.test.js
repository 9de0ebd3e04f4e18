import { screen } from '@testing-library/react-native';

import { SyncAlert } from './SyncAlert';
import { launchServices, launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { launchDevice, launchSyncedDevice } from '../../../test/syncDevices';
import { SECRET_NAMES } from '../../constants/secretNames';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

it('is hidden for an account without a blob', async () => {
  await renderScreen(SyncAlert, { services: await launchDevice() });

  expect(screen.queryByText(/cloud/i)).toBeNull();
});

it('offers a restore of the unchanged blob after the keystore lost the device key', async () => {
  const { adapters, lifecycle, syncServer } = await launchSyncedDevice();
  const { blob } = syncServer;
  lifecycle.stop();
  await adapters.secureStore.deleteItem(SECRET_NAMES.deviceKey);
  await (await launchServices(adapters)).lifecycle.eraseLocalData();

  await renderScreen(SyncAlert, { services: await launchSignedInServices({ adapters }) });

  expect(await screen.findByRole('button', { name: 'Restore on this device' })).toBeVisible();
  expect(syncServer.blob).toBe(blob);
});
