import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

describe('hasUnsyncedChanges', () => {
  it('is false while sync is off', async () => {
    const services = await launchSignedInServices();

    await addEntry(services, 'medicine');

    expect(services.sync.hasUnsyncedChanges()).toBe(false);
  });

  it('is true after an edit', async () => {
    const device = await launchSyncedDevice();

    await addEntry(device, 'medicine');

    expect(device.sync.hasUnsyncedChanges()).toBe(true);
  });

  it('is false once the edit has synced', async () => {
    const device = await launchSyncedDevice();
    await addEntry(device, 'medicine');

    await syncDevices(device);

    expect(device.sync.hasUnsyncedChanges()).toBe(false);
  });
});
