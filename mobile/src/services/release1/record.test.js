import {
  describeAgenda,
  describeEntries,
  describeFiles,
  getExpectedEntries,
  listFirings,
} from '../../../test/describeFrozenPhone';
import { getEntries } from '../../../test/factories/record';
import {
  connectPhone,
  createFrozenSyncServer,
  freezeDate,
  launchFrozenPhone,
  readExpectedState,
} from '../../../test/frozenPhones';
import { getStatus, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { listContradictions } from '../../domain/record/contradictions';

/** Syncs both phones, `firstName` first, and returns that one. */
async function launchMergedPhone(firstName, secondName) {
  const firstPhone = await launchFrozenPhone(firstName);
  const secondPhone = await launchFrozenPhone(secondName, firstPhone.syncServer);
  for (const phone of [firstPhone, secondPhone]) {
    await connectPhone(phone);
    await syncDevices(phone);
  }
  await syncDevices(firstPhone);
  return firstPhone;
}

beforeEach(freezeDate);

afterEach(() => jest.useRealTimers());

describe.each([
  ['phone A', 'phoneA', () => launchFrozenPhone('phoneA')],
  ['phone B', 'phoneB', () => launchFrozenPhone('phoneB')],
  ['phone A after both have synced', 'merged', () => launchMergedPhone('phoneA', 'phoneB')],
  ['phone B after both have synced', 'merged', () => launchMergedPhone('phoneB', 'phoneA')],
])('%s', (_title, stateName, launchPhone) => {
  const expected = readExpectedState(stateName);
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
  });

  it('has every entry with its conflicting values', () => {
    expect(describeEntries(phone)).toEqual(getExpectedEntries(expected));
  });

  it('reads every attachment and thumbnail', async () => {
    expect(await describeFiles(phone)).toEqual(expected.files);
  });

  it('shows the same doses, marks and appointments on each day', () => {
    expect(describeAgenda(phone, Object.keys(expected.agenda))).toEqual(expected.agenda);
  });

  it('plans the same notifications', async () => {
    await phone.notificationScheduler.rescheduleAll();

    // Release 1.0.0 had no follow-ups.
    const notifications = phone.adapters.notifications.requests
      .map(({ data, trigger }) => ({ topic: data.topic, trigger }))
      .filter(({ topic }) => topic !== 'doseFollowUp');
    expect(listFirings(notifications)).toEqual(listFirings(expected.notifications));
  });

  it("asks about Budesonide's two dosages", () => {
    const entries = getEntries(phone);

    const contradictions = listContradictions(entries, '2027-01-12');

    expect(
      contradictions.map(({ medicineId }) => entries.medicine.get(medicineId).value.name),
    ).toEqual(['Budesonide']);
  });

  it('reports no error', () => {
    expect(phone.adapters.crashReporter.recordError).not.toHaveBeenCalled();
  });
});

describe('the cloud copy', () => {
  const expected = readExpectedState('phoneA');

  it('restores every entry on a new phone', async () => {
    const phone = await launchSyncedDevice(createFrozenSyncServer());

    expect(describeEntries(phone)).toEqual(getExpectedEntries(expected));
  });

  it('restores every file on a new phone', async () => {
    const phone = await launchSyncedDevice(createFrozenSyncServer());

    expect(await describeFiles(phone)).toEqual(expected.files);
  });

  it('syncs with phone A without asking for the key', async () => {
    const phone = await launchFrozenPhone('phoneA');
    await connectPhone(phone);

    await syncDevices(phone);

    expect(getStatus(phone)).toBe('synced');
  });
});
