import { addDose, addScheduledMedicine, buildDoseFields } from '../../../test/factories/careLog';
import { addChildWithSchedule, mergeFirstPair } from '../../../test/factories/duplicatePeople';
import { buildDosage, buildVersion, mergeVersions } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { describeDeletion } from '../../domain/record/describeDeletion';

const TABLET = { amount: '1 tablet' };

let services;
let medicine;

const setTime = (time) => jest.setSystemTime(new Date(time));
const toTablets = (quantity) => ({ quantity, unit: 'tablets' });
const saveCount = (quantity) => services.stock.saveCount(medicine, toTablets(quantity));

async function readStock({ record, stock } = services) {
  await record.waitUntilLoaded();
  await stock.waitUntilIdle();
  return stock.store.getState().stocks.get(medicine.id);
}

async function restartAt(time) {
  setTime(time);
  services = await restartServices(services);
  return readStock();
}

async function listNoticeDates() {
  await readStock();
  const { lowPriorityEvents } = services.stock.notificationSource.buildNotifications();
  return lowPriorityEvents.map(({ timestamp }) => new Date(timestamp));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T07:00'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('on one phone', () => {
  beforeEach(async () => {
    services = await launchSignedInServices();
    medicine = await addScheduledMedicine(services, buildDosage());
    await saveCount(30);
  });

  it('adds later packs and deducts later doses', async () => {
    await addDose(services, medicine, '2027-01-12T06:00', TABLET);
    await addDose(services, medicine, '2027-01-12T08:00', { amount: '½' });
    await services.stock.addPack(medicine, toTablets(20));

    expect((await readStock()).remainingQuantity).toBe(49.5);
  });

  it('returns a deleted dose to the stock', async () => {
    const dose = await addDose(services, medicine, '2027-01-12T08:00', TABLET);
    await readStock();

    await services.careLog.deleteEntry(dose);

    expect((await readStock()).remainingQuantity).toBe(30);
  });

  it.each([
    ['into the previous month', '2027-02-01T00:20', '2027-01-31T23:50'],
    ['into the next month', '2027-01-31T23:50', '2027-02-01T00:20'],
  ])('deducts a dose once that was corrected %s', async (_name, time, correctedTime) => {
    await restartAt('2027-02-01T09:00');
    const dose = await addDose(services, medicine, time, TABLET);
    await services.careLog.correctIntake(dose, { ...TABLET, instant: new Date(correctedTime) });

    expect((await restartAt('2027-06-01T09:00')).remainingQuantity).toBe(29);
  });

  it.each(['5 ml', 'a few', ''])('has no figure after a dose of %j', async (amount) => {
    await addDose(services, medicine, '2027-01-12T08:00', { amount });

    const { unknownAmount, remainingQuantity } = await readStock();

    expect([unknownAmount, remainingQuantity]).toEqual([amount, undefined]);
  });

  it('resets the quantity with a new count, even if the clock was set back', async () => {
    await services.stock.addPack(medicine, toTablets(20));
    setTime('2027-01-11T07:00');

    await saveCount(12);

    expect((await readStock()).remainingQuantity).toBe(12);
  });

  it('counts a pack although the clock was set back', async () => {
    setTime('2027-01-11T07:00');

    await services.stock.addPack(medicine, toTablets(20));

    expect((await readStock()).remainingQuantity).toBe(50);
  });

  it('deletes the stock with its medicine', async () => {
    await services.record.deleteEntries('medicine', [medicine.id]);

    expect(services.record.store.getState().entries.stock.size).toBe(0);
  });

  it('keeps the stock and the doses of a person who is merged into another', async () => {
    const kept = await addChildWithSchedule(services, 'a');
    const duplicate = await addChildWithSchedule(services, 'b');
    await services.stock.saveCount(duplicate.medicine, toTablets(10));
    await addDose(services, duplicate.medicine, '2027-01-12T08:00', TABLET);
    medicine = kept.medicine;

    await mergeFirstPair(services);

    expect((await readStock()).remainingQuantity).toBe(9);
  });

  it('is named in the question before its medicine is deleted', () => {
    const { entries } = services.record.store.getState();

    expect(describeDeletion(entries, medicine, translateToEnglish)).toContain('1 stock count');
  });

  describe('months later', () => {
    beforeEach(async () => {
      await addDose(services, medicine, '2027-01-12T08:00', TABLET);
      await addDose(services, medicine, '2027-02-12T08:00', TABLET);
      await restartAt('2027-06-15T07:00');
    });

    it('deducts the doses of months that stay unloaded', async () => {
      const { remainingQuantity } = await readStock();

      expect(remainingQuantity).toBe(28);
      expect(services.record.store.getState().entries.intake.size).toBe(0);
    });

    it('reads no old month at the next launch', async () => {
      const readSpy = jest.spyOn(services.adapters.database, 'readRows');

      await restartAt('2027-06-16T07:00');

      expect(readSpy.mock.calls.flat().filter((name) => /log-2027-0[12]/.test(name))).toEqual([]);
    });

    it('deducts a dose that another phone adds to an old month', async () => {
      const fields = buildDoseFields(medicine, '2027-02-13T08:00', TABLET);

      await mergeVersions(services, [buildVersion('intake', fields)]);

      expect((await readStock()).remainingQuantity).toBe(27);
    });
  });

  describe('the notice', () => {
    it('comes ten days before the first dose that is not covered', async () => {
      expect(await listNoticeDates()).toEqual([new Date('2027-02-01T09:00')]);
    });

    it('comes at the next 09:00 for a stock that is already low', async () => {
      setTime('2027-01-12T10:00');

      await saveCount(3);

      expect(await listNoticeDates()).toEqual([new Date('2027-01-13T09:00')]);
    });

    it('does not come again when unrecorded doses postpone the shortage', async () => {
      await listNoticeDates();

      await restartAt('2027-02-02T07:00');

      expect(await listNoticeDates()).toEqual([new Date('2027-02-01T09:00')]);
    });

    it('comes again after a new pack', async () => {
      await listNoticeDates();
      await restartAt('2027-02-02T07:00');

      await services.stock.addPack(medicine, toTablets(10));

      expect(await listNoticeDates()).toEqual([new Date('2027-03-04T09:00')]);
    });

    it('ends with the stock', async () => {
      await listNoticeDates();

      await services.stock.deleteStock(medicine.id);

      expect(await listNoticeDates()).toEqual([]);
    });

    it('reaches the system without the medicine’s name', async () => {
      const replaceSpy = jest.spyOn(services.adapters.notifications, 'replaceRequests');
      await readStock();

      await services.notificationScheduler.rescheduleAll();

      const [requests] = replaceSpy.mock.lastCall;
      expect(requests.filter(({ data }) => data.topic === 'stock')).toMatchObject([
        { title: 'A medicine is running low', body: 'Open Tilia to see which one.' },
      ]);
    });
  });
});

it('counts the packs that two phones add concurrently', async () => {
  services = await launchSyncedDevice();
  medicine = await addScheduledMedicine(services, buildDosage());
  await saveCount(5);
  await syncDevices(services);
  const otherPhone = await launchSyncedDevice(services.syncServer);

  await services.stock.addPack(medicine, toTablets(20));
  await otherPhone.stock.addPack(medicine, toTablets(20));
  await syncDevices(services, otherPhone, services);

  const stocks = [await readStock(), await readStock(otherPhone)];
  expect(stocks.map(({ remainingQuantity }) => remainingQuantity)).toEqual([45, 45]);
});
