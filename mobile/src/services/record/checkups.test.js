import { mergeFirstPair } from '../../../test/factories/duplicatePeople';
import {
  addEntry,
  buildAttachment,
  buildVersion,
  editEntry,
  getEntries,
  listValues,
  mergeVersions,
} from '../../../test/factories/record';
import { addReminder, buildVaccinationReminder } from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { describeDeletion } from '../../domain/record/describeDeletion';
import { getCheckupId } from '../../domain/record/kinds/checkup';

// The U9 runs from 20 January to 19 June 2027.
const CHILD = { name: 'Emil', birthDate: '2022-02-20' };
const DISMISSAL = { isDismissed: true, date: null };

let services;
let child;

const addCheckup = (personId, fields) =>
  addEntry(services, 'checkup', { personId, ...fields }, getCheckupId(personId, 'U9'));

const addAppointment = (fields) =>
  addReminder(
    services,
    buildVaccinationReminder({ type: 'checkup', checkupName: 'U9', date: '2027-02-01', ...fields }),
  );

async function listNotificationDates(topic) {
  await jest.advanceTimersByTimeAsync(0);
  return services.adapters.notifications.requests
    .filter(({ data }) => data.topic === topic)
    .map(({ trigger }) => new Date(trigger.timestamp));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:00'), advanceTimers: true });
  services = await launchSignedInServices();
  child = await addEntry(services, 'person', CHILD, 'a');
});

afterEach(() => jest.useRealTimers());

describe('a check-up recorded on two phones', () => {
  it.each([
    [{ date: '2027-01-05' }, { date: '2027-01-07' }],
    [{ date: '2027-01-07' }, { date: '2027-01-05' }],
    [DISMISSAL, { date: '2027-01-05' }],
    [{ date: '2027-01-05' }, DISMISSAL],
  ])('merges %j and %j without a conflict', async (ownFields, otherFields) => {
    const { id } = await addCheckup('a', ownFields);

    await mergeVersions(services, [
      buildVersion('checkup', { personId: 'a', ...otherFields }, { entryId: id }),
    ]);

    expect([...getEntries(services).checkup.values()]).toMatchObject([
      { isConflicted: false, value: { isDismissed: false, date: '2027-01-05' } },
    ]);
  });
});

describe('a merge of duplicate people', () => {
  beforeEach(() => addEntry(services, 'person', CHILD, 'b'));

  it('moves a check-up to the id of the kept person', async () => {
    await addCheckup('b');

    await mergeFirstPair(services);

    expect([...getEntries(services).checkup.values()]).toMatchObject([
      { id: getCheckupId('a', 'U9'), value: { personId: 'a' } },
    ]);
  });

  it('combines a check-up that both have', async () => {
    const attachments = [buildAttachment()];
    await addCheckup('a', DISMISSAL);
    await addCheckup('b', { attachments });

    await mergeFirstPair(services);

    expect(listValues(services, 'checkup')).toMatchObject([
      { personId: 'a', isDismissed: false, date: '2027-01-05', attachments },
    ]);
  });

  it('keeps an appointment that both have once', async () => {
    await addAppointment({ personId: 'a' });
    await addAppointment({ personId: 'b' });

    await mergeFirstPair(services);

    expect(listValues(services, 'reminder')).toHaveLength(1);
  });
});

describe('the deletion of a child', () => {
  beforeEach(() => addCheckup('a'));

  it('names the check-ups', () => {
    expect(describeDeletion(getEntries(services), child, translateToEnglish)).toContain(
      '1 check-up',
    );
  });

  it('deletes the check-ups', async () => {
    await services.record.deleteEntries('person', ['a']);

    expect(listValues(services, 'checkup')).toEqual([]);
  });
});

describe('the notification of a check-up', () => {
  it('comes once on the first day of the period, also for twins', async () => {
    await addEntry(services, 'person', { ...CHILD, name: 'Ida' });

    expect(await listNotificationDates('checkup')).toEqual([new Date('2027-01-20T09:00')]);
  });

  it('names neither the child nor the check-up', async () => {
    await listNotificationDates('checkup');

    expect(JSON.stringify(services.adapters.notifications.requests)).not.toMatch(/Emil|U9/);
  });

  it('follows a corrected birth date', async () => {
    await editEntry(services, child, { birthDate: '2022-03-02' });

    expect(await listNotificationDates('checkup')).toEqual([new Date('2027-02-02T09:00')]);
  });

  it.each([
    ['it is done', () => addCheckup('a')],
    ['it is dismissed', () => addCheckup('a', DISMISSAL)],
    ['it has an appointment', () => addAppointment({ personId: 'a' })],
    ['the child is deleted', () => services.record.deleteEntries('person', ['a'])],
  ])('is cancelled when %s', async (_cause, changeRecord) => {
    await changeRecord();

    expect(await listNotificationDates('checkup')).toEqual([]);
  });
});

describe('an appointment saved within its lead time', () => {
  const addImminentAppointment = (time) =>
    addAppointment({ personId: 'a', date: '2027-01-12', time, leadMinutes: 60 });

  it.each([
    ['08:40', '08:10'],
    ['08:20', '08:20'],
  ])('at %s notifies at %s', async (time, expectedTime) => {
    await addImminentAppointment(time);

    expect(await listNotificationDates('appointment')).toEqual([
      new Date(`2027-01-12T${expectedTime}`),
    ]);
  });

  it('does not notify a second time', async () => {
    await addImminentAppointment('08:40');
    jest.setSystemTime(new Date('2027-01-12T08:15'));

    await editEntry(services, child, { allergies: 'Nuts' });

    expect(await listNotificationDates('appointment')).toEqual([]);
  });
});
