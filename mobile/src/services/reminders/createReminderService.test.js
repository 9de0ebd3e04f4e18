import { addEntry, buildPlanItem, getEntry } from '../../../test/factories/record';
import {
  addMedicationReminder,
  buildPlanItemReminder,
  listTodaysAgenda,
} from '../../../test/factories/reminders';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { getPlanItemReminderId } from '../../domain/record/schedules';

let firstDevice;
let secondDevice;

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
    await addMedicationReminder(firstDevice);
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

    const logEntries = [...firstDevice.record.store.getState().entries.doseLog.values()];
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

it('keeps one reminder when two phones switch on the same plan item', async () => {
  const medicine = await addEntry(firstDevice, 'medicine');
  const item = buildPlanItem({ medicineId: medicine.id });
  const plan = await addEntry(firstDevice, 'plan', { items: [item] });
  await syncBothDevices();
  const id = getPlanItemReminderId(item.id);
  const value = buildPlanItemReminder({ planId: plan.id, item });

  await firstDevice.reminders.saveReminder({ id, value });
  await secondDevice.reminders.saveReminder({ id, value });
  await syncBothDevices();

  expect(listTodaysAgenda(firstDevice)).toHaveLength(1);
  expect(getEntry(firstDevice, { kind: 'reminder', id }).isConflicted).toBe(false);
});
