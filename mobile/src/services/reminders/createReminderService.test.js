import { format } from 'date-fns/format';

import { editEntry, getEntry } from '../../../test/factories/record';
import { addSchedule, editDosage, listTodaysAgenda } from '../../../test/factories/reminders';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { listAgenda } from '../../domain/reminders/agenda';

let firstDevice;
let secondDevice;

const formatLocalTime = (instant) => format(instant, 'yyyy-MM-dd HH:mm');
const getDose = (device) => listTodaysAgenda(device)[0];
const markDose = (device, status) => device.reminders.markDose(getDose(device), status);
const syncBothDevices = () => syncDevices(firstDevice, secondDevice, firstDevice);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  firstDevice = await launchSyncedDevice();
  secondDevice = await launchSyncedDevice(firstDevice.syncServer);
});

afterEach(() => jest.useRealTimers());

describe('a dose on two phones', () => {
  beforeEach(async () => {
    await addSchedule(firstDevice);
    await syncBothDevices();
  });

  it('is taken once when both mark it', async () => {
    await markDose(firstDevice, 'taken');
    await markDose(secondDevice, 'taken');

    await syncBothDevices();

    expect(listTodaysAgenda(firstDevice)).toMatchObject([{ status: 'taken' }]);
  });

  it('has no conflict when both mark it', async () => {
    await markDose(firstDevice, 'taken');
    await markDose(secondDevice, 'taken');

    await syncBothDevices();

    const logEntries = [...firstDevice.record.store.getState().entries.intake.values()];
    expect(logEntries.map(({ isConflicted }) => isConflicted)).toEqual([false, false]);
  });

  it('stays taken when one phone undoes its mark without having seen the other', async () => {
    await markDose(firstDevice, 'taken');
    const doseWithOwnMark = getDose(firstDevice);
    await markDose(secondDevice, 'taken');

    await firstDevice.reminders.undoMark(doseWithOwnMark);
    await syncBothDevices();

    expect(getDose(firstDevice).status).toBe('taken');
  });

  it('stays taken after an undo that has seen both marks', async () => {
    await markDose(firstDevice, 'taken');
    await markDose(secondDevice, 'taken');
    await syncBothDevices();

    await firstDevice.reminders.undoMark(getDose(firstDevice));
    await syncBothDevices();

    expect(getDose(secondDevice)).toMatchObject({ status: 'taken', marks: [{ status: 'taken' }] });
  });
});

describe('a mark', () => {
  let schedule;

  const listDay = (date) =>
    listAgenda(firstDevice.record.store.getState().entries, { date, now: new Date() });

  beforeEach(async () => {
    schedule = await addSchedule(firstDevice, { times: ['20:00'] });
  });

  it("has the real time if last night's dose is taken after midnight", async () => {
    jest.setSystemTime(new Date('2027-01-13T01:45'));

    await markDose(firstDevice, 'taken');

    const [{ mark }] = listDay('2027-01-12');
    expect(formatLocalTime(mark.takenAt)).toBe('2027-01-13 01:45');
  });

  it('has no time if it is added to an earlier day', async () => {
    await firstDevice.reminders.markDose(listDay('2027-01-10')[0], 'taken');

    expect(listDay('2027-01-10')).toMatchObject([{ status: 'taken', mark: { takenAt: null } }]);
  });

  it('has no time if its dose has lapsed, as when the morning is marked at night', async () => {
    await editDosage(firstDevice, schedule, { times: ['08:00', '20:00'] });
    jest.setSystemTime(new Date('2027-01-12T20:05'));

    await markDose(firstDevice, 'taken');

    expect(getDose(firstDevice)).toMatchObject({ time: '08:00', mark: { takenAt: null } });
  });

  it('has the strength of its day if it is added after a change of strength', async () => {
    const medicine = getEntry(firstDevice, { kind: 'medicine', id: schedule.value.medicineId });
    await editEntry(firstDevice, medicine, { strength: '20 mg' });

    await firstDevice.reminders.markDose(listDay('2027-01-10')[0], 'taken');

    expect(listDay('2027-01-10')[0].mark).toMatchObject({
      medicineName: 'Cetirizine',
      strength: '10 mg',
    });
  });
});
