import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

describe('describeState', () => {
  it('is off while sync is off', async () => {
    const services = await launchSignedInServices();

    await addEntry(services, 'medicine');

    expect(services.sync.describeState().status).toBe('off');
  });

  it('is pending after an edit', async () => {
    const device = await launchSyncedDevice();

    await addEntry(device, 'medicine');

    expect(device.sync.describeState()).toMatchObject({ status: 'pending', pendingChangeCount: 1 });
  });

  it('is synced once the edit has synced', async () => {
    const device = await launchSyncedDevice();
    await addEntry(device, 'medicine');

    await syncDevices(device);

    expect(device.sync.describeState().status).toBe('synced');
  });
});
