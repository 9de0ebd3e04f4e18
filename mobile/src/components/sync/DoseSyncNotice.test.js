import { screen } from '@testing-library/react-native';

import { DoseSyncNotice } from './DoseSyncNotice';
import { renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const WARNING = 'Couldn’t check your other phones';

let device;

beforeEach(async () => {
  device = await launchSyncedDevice();
  device.connection.requests.length = 0;
});

it('syncs when its screen is focused', async () => {
  await renderScreen(DoseSyncNotice, { services: device });

  expect(device.connection.requests).toEqual(['GET /sync/blob 304']);
});

it('does not warn after a successful sync', async () => {
  await renderScreen(DoseSyncNotice, { services: device });

  expect(screen.queryByText(WARNING)).toBeNull();
});

it('warns when the sync fails', async () => {
  device.connection.interceptOnce('GET /sync/blob', () => [400]);

  await renderScreen(DoseSyncNotice, { services: device });

  expect(await screen.findByText(WARNING)).toBeVisible();
});

it('warns while the phone is offline', async () => {
  device.adapters.network.emit(false);

  await renderScreen(DoseSyncNotice, { services: device });

  expect(await screen.findByText(WARNING)).toBeVisible();
});

it('does not warn on a phone without sync', async () => {
  await device.sync.disable({ shouldDeleteBlob: false });
  device.adapters.network.emit(false);

  await renderScreen(DoseSyncNotice, { services: device });

  expect(screen.queryByText(WARNING)).toBeNull();
});
