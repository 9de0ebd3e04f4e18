import { waitFor } from '@testing-library/react-native';

import {
  addAsNeededMedicine,
  addDose,
  addTemperature,
  buildDoseFields,
} from '../../../test/factories/careLog';
import {
  addEntry,
  buildVersion,
  getEntry,
  listValues,
  mergeVersions,
} from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { checkDose } from '../../domain/reminders/asNeeded';
import { listTakenDoses } from '../../domain/reminders/careLog';
import { getFirstHistoryMonth } from '../../domain/reminders/medicineHistory';

const NOW = new Date('2027-02-01T00:20');
const LAST_MONTH_INSTANT = new Date('2027-01-31T23:50');

let services;
let medicine;

const listDoses = ({ record }) =>
  listTakenDoses(record.store.getState().entries, { firstDate: '2027-01-01' });

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('on one phone', () => {
  beforeEach(async () => {
    services = await launchSignedInServices();
    medicine = await addAsNeededMedicine(services);
  });

  it.each([
    ['within the day', '2027-02-01T00:05', '2027-02-01'],
    ['into the previous month', '2027-01-31T23:50', '2027-01-31'],
    ['by seven days', '2027-01-25T00:05', '2027-01-25'],
  ])('keeps one dose after a correction %s and a restart', async (_name, time, date) => {
    const dose = await addDose(services, medicine, NOW);

    await services.careLog.correctIntake(dose, { amount: '4 ml', instant: new Date(time) });
    services = await restartServices(services);
    await services.record.waitUntilLoaded();

    expect(listDoses(services)).toMatchObject([
      { id: dose.id, date, amount: '4 ml', takenAt: new Date(time).toISOString() },
    ]);
  });

  it("starts the medicine's history in the month into which a dose was corrected", async () => {
    const otherMedicine = await addEntry(services, 'medicine');
    const dose = await addDose(services, otherMedicine, NOW);

    await services.careLog.correctIntake(dose, { amount: '5 ml', instant: LAST_MONTH_INSTANT });

    expect(getFirstHistoryMonth(services.record.store.getState(), otherMedicine.id, NOW)).toBe(
      '2027-01',
    );
  });

  it('refuses a correction by more than seven days', async () => {
    const temperature = await addTemperature(services, NOW, 38.9);
    const fields = { celsius: 38.9, instant: new Date('2027-01-24T23:50') };

    const correction = services.careLog.correctTemperature(temperature, fields);

    await expect(correction).rejects.toMatchObject({ code: 'log_correction_too_far' });
  });

  it('keeps a corrected scheduled dose on its planned day', async () => {
    const occurrence = { scheduleId: 'schedule-1', doseId: '00:15', time: '00:15' };
    const dose = await addDose(services, medicine, NOW, { occurrence });

    await services.careLog.correctIntake(dose, { amount: '5 ml', instant: LAST_MONTH_INSTANT });

    expect(listValues(services, 'intake')).toMatchObject([{ date: '2027-02-01', occurrence }]);
  });

  it('keeps the phone that recorded a corrected dose', async () => {
    const version = buildVersion('intake', buildDoseFields(medicine, NOW));
    await mergeVersions(services, [version]);
    const dose = getEntry(services, { kind: 'intake', id: version.entryId });

    await services.careLog.correctIntake(dose, { amount: '4 ml', instant: NOW });

    const [{ versions }] = services.record.store.getState().entries.intake.values();
    expect(versions).toMatchObject([{ deviceName: 'Other phone', value: { amount: '4 ml' } }]);
  });

  it('refuses to correct a dose that was deleted meanwhile', async () => {
    const dose = await addDose(services, medicine, NOW);
    await services.careLog.deleteEntry(dose);

    const correction = services.careLog.correctIntake(dose, { amount: '4 ml', instant: NOW });

    await expect(correction).rejects.toMatchObject({ code: 'log_entry_missing' });
  });

  it('corrects a temperature into another month in one transaction', async () => {
    const temperature = await addTemperature(services, NOW, 38.9);
    const editListener = jest.fn();
    services.record.subscribeToEdits(editListener);

    const fields = { celsius: 39.1, instant: LAST_MONTH_INSTANT };
    await services.careLog.correctTemperature(temperature, fields);

    expect(editListener.mock.calls).toEqual([[{ partition: 'log-2027-02' }]]);
  });

  it('deletes the temperatures of a deleted person', async () => {
    const person = await addEntry(services, 'person');
    await addTemperature(services, NOW, 38.9, person.id);

    await services.record.deleteEntries('person', [person.id]);

    await waitFor(() => expect(listValues(services, 'temperature')).toEqual([]));
  });
});

it('checks a dose against one that another phone recorded last month', async () => {
  const firstPhone = await launchSyncedDevice();
  medicine = await addAsNeededMedicine(firstPhone);
  await syncDevices(firstPhone);
  const secondPhone = await launchSyncedDevice(firstPhone.syncServer);

  await addDose(firstPhone, medicine, LAST_MONTH_INSTANT);
  await syncDevices(firstPhone, secondPhone);

  const { entries } = secondPhone.record.store.getState();
  expect(checkDose(entries, { medicineId: medicine.id, instant: NOW }, '2027-02-01')).toEqual([
    { type: 'interval', value: 30, limit: 360 },
  ]);
});

describe('a dose that two phones correct at once', () => {
  async function correctOnBothPhones(...corrections) {
    const firstPhone = await launchSyncedDevice();
    const dose = await addDose(firstPhone, await addAsNeededMedicine(firstPhone), NOW);
    await syncDevices(firstPhone);
    const phones = [firstPhone, await launchSyncedDevice(firstPhone.syncServer)];
    for (const [index, phone] of phones.entries()) {
      const fields = { amount: '5 ml', instant: NOW, ...corrections[index] };
      await phone.careLog.correctIntake(getEntry(phone, dose), fields);
    }
    await syncDevices(...phones, firstPhone);
    return listDoses(firstPhone);
  }
  const [earlierInstant, laterInstant] = ['00:05', '00:10'].map(
    (time) => new Date(`2027-02-01T${time}`),
  );

  it.each([
    [
      'has one’s amount and the other’s time',
      [{ amount: '4 ml' }, { instant: earlierInstant }],
      { amount: '4 ml', takenAt: earlierInstant.toISOString() },
    ],
    [
      'has the later of two times',
      [{ instant: laterInstant }, { instant: earlierInstant }],
      { takenAt: laterInstant.toISOString() },
    ],
    [
      'is on the day to which both moved it',
      [{ instant: LAST_MONTH_INSTANT }, { instant: new Date('2027-01-31T23:40') }],
      { date: '2027-01-31', takenAt: LAST_MONTH_INSTANT.toISOString() },
    ],
    [
      'is on the day to which only one moved it',
      [{ instant: LAST_MONTH_INSTANT }, { amount: '4 ml' }],
      { date: '2027-01-31', amount: '4 ml' },
    ],
    [
      'is on the day of the later time',
      [{ instant: LAST_MONTH_INSTANT }, { instant: laterInstant }],
      { date: '2027-02-01', takenAt: laterInstant.toISOString() },
    ],
    [
      'names both amounts, not as a fraction',
      [{ amount: '2' }, { amount: '1' }],
      { amount: '1 | 2' },
    ],
  ])('stays one dose, and %s', async (_name, corrections, expectedFields) => {
    expect(await correctOnBothPhones(...corrections)).toMatchObject([expectedFields]);
  });
});
