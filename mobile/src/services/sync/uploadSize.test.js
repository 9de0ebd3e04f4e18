import { buildVersion, mergeVersions } from '../../../test/factories/record';
import { buildMark } from '../../../test/factories/reminders';
import { SYNC_KEY, addDoseMark, launchDevice, syncDevices } from '../../../test/syncDevices';
import { addCalendarDays } from '../../utils/calendar';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

/** Returns the transfers of one mark in a record that has `versions`, all of them in other months. */
async function listTransfersOfMark(versions) {
  const device = await launchDevice();
  await mergeVersions(device, versions);
  await device.sync.enable(SYNC_KEY);
  await syncDevices(device);
  const { server } = device.adapters;
  server.resetHistory();

  await addDoseMark(device, '2027-01-12');
  await syncDevices(device);

  return {
    monthCount: device.syncServer.months.size,
    uploads: server.history.put.map(({ url, data }) => ({ url, byteCount: data.byteLength })),
  };
}

it('uploads the same bytes for a mark in a new record as in one of ten years', async () => {
  const versions = Array.from({ length: 120 }, (_, index) => [
    buildVersion('medicine'),
    buildVersion(
      'intake',
      buildMark({ date: addCalendarDays('2017-01-15', Math.round(index * 30.4)) }),
    ),
  ]).flat();

  const newRecord = await listTransfersOfMark([]);
  const oldRecord = await listTransfersOfMark(versions);

  expect(newRecord.uploads).toMatchObject([{ url: '/sync/partitions/log-2027-01' }]);
  expect(oldRecord).toEqual({ monthCount: 121, uploads: newRecord.uploads });
});
