import { createReminderNotifications } from './createReminderNotifications';
import { addEntry } from '../../../test/factories/record';
import { buildMark } from '../../../test/factories/reminders';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { toCalendarDate } from '../../utils/dates';

async function isPlannedAgainAfterSaving(kind, fields) {
  const services = await launchSignedInServices();
  await services.record.waitUntilLoaded();
  const listener = jest.fn();
  createReminderNotifications(services).subscribe(listener);
  await addEntry(services, kind, fields);
  return listener.mock.calls.length > 0;
}

it.each(['person', 'medicine', 'reminder', 'checkup'])(
  'asks for new notifications after a save of kind=%s',
  async (kind) => {
    expect(await isPlannedAgainAfterSaving(kind)).toBe(true);
  },
);

it.each(['document', 'invoice'])('ignores a save of kind=%s', async (kind) => {
  expect(await isPlannedAgainAfterSaving(kind)).toBe(false);
});

it('asks for new notifications after a mark of today', async () => {
  const mark = buildMark({ date: toCalendarDate(new Date()) });

  expect(await isPlannedAgainAfterSaving('intake', mark)).toBe(true);
});

it('ignores an old month that is opened', async () => {
  const services = await launchSignedInServices();
  await addEntry(services, 'intake', buildMark({ date: '2020-03-04' }));
  const { record, preferences } = await restartServices(services);
  await record.waitUntilLoaded();
  const listener = jest.fn();
  createReminderNotifications({ record, preferences }).subscribe(listener);

  await record.loadLogMonth('2020-03-04');

  expect(record.store.getState().entries.intake.size).toBe(1);
  expect(listener).not.toHaveBeenCalled();
});
