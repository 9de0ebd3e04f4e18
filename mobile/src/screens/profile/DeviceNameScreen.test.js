import { screen, waitFor } from '@testing-library/react-native';

import { DeviceNameScreen } from './DeviceNameScreen';
import { ProfileScreen } from './ProfileScreen';
import { addEntry, getEntry } from '../../../test/factories/record';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { launchServices, launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';
import {
  addDoseMark,
  launchDevice,
  launchSyncedDevice,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

async function submitName(services, name) {
  const view = await renderScreen(DeviceNameScreen, { services });
  await view.user.clear(screen.getByLabelText('Phone name'));
  await view.user.paste(screen.getByLabelText('Phone name'), name);
  await pressButtons(view.user, 'Save');
  return view;
}

it('has no row in Profile without sync', async () => {
  await renderScreen(ProfileScreen, { services: await launchDevice() });

  expect(screen.queryByText('Phone name')).toBeNull();
});

it('opens from the row in Profile, which shows the prefilled name', async () => {
  const services = await launchSyncedDevice();
  const { user, getCurrentRoute } = await renderScreen(ProfileScreen, { services });

  await user.press(screen.getByRole('button', { name: /Test phone/ }));

  expect(getCurrentRoute().name).toBe('DeviceName');
});

it('keeps the trimmed name across a restart', async () => {
  const services = await launchSignedInServices();

  const { getCurrentRoute } = await submitName(services, ' Hanna’s phone ');
  await waitFor(() => expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE.name));
  screen.unmount();
  services.lifecycle.stop();

  expect((await launchServices(services.adapters)).deviceName.getName()).toBe('Hanna’s phone');
});

it.each(['  ', 'x'.repeat(31)])('rejects the name %p', async (name) => {
  const services = await launchSignedInServices();

  const { getCurrentRoute } = await submitName(services, name);

  expect(getCurrentRoute().name).toBe('Subject');
  expect(services.deviceName.getName()).toBe('Test phone');
});

it("truncates the system's name to the limit", async () => {
  const adapters = createFakeAdapters();
  adapters.systemSettings.getDeviceName = () => '📱'.repeat(40);

  const { deviceName } = await launchServices(adapters);

  expect(deviceName.getName()).toBe('📱'.repeat(30));
});

it('reaches another phone without appearing in any request', async () => {
  const name = 'HannasPhone';
  const first = await launchSyncedDevice();
  await first.deviceName.saveName(name);
  const medicine = await addEntry(first, 'medicine');
  await addDoseMark(first, '2027-01-12');

  await syncDevices(first);
  const second = await launchSyncedDevice(first.syncServer);

  const requestTexts = first.adapters.server.history.map(({ url, params, headers, data }) =>
    [JSON.stringify({ url, params, headers }), Buffer.from(data ?? '').toString()].join(),
  );
  expect(getEntry(second, medicine).versions[0].deviceName).toBe(name);
  expect(requestTexts).not.toHaveLength(0);
  expect(requestTexts.filter((text) => text.includes(name))).toEqual([]);
});
