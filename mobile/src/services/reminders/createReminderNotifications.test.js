import { createReminderNotifications } from './createReminderNotifications';
import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';

async function isPlannedAgainAfterSaving(kind) {
  const services = await launchSignedInServices();
  await services.record.waitUntilLoaded();
  const listener = jest.fn();
  createReminderNotifications(services).subscribe(listener);
  await addEntry(services, kind);
  return listener.mock.calls.length > 0;
}

it.each(['person', 'medicine', 'intake', 'reminder', 'checkup'])(
  'asks for new notifications after a save of kind=%s',
  async (kind) => {
    expect(await isPlannedAgainAfterSaving(kind)).toBe(true);
  },
);

it.each(['document', 'invoice'])('ignores a save of kind=%s', async (kind) => {
  expect(await isPlannedAgainAfterSaving(kind)).toBe(false);
});
