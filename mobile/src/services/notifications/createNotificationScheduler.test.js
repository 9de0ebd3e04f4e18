/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import {
  addSchedule,
  addReminder,
  buildVaccinationReminder,
  editDosage,
  listTodaysAgenda,
} from '../../../test/factories/reminders';
import { buildSubmission } from '../../../test/factories/submissions';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import {
  launchServices,
  launchSignedInServices,
  restartServices,
} from '../../../test/launchServices';
import { listFiringTimestamps } from '../../../test/listFiringTimestamps';
import { SCHEDULE_COLLECTION } from '../record/recordRows';

let services;
let notifications;

const toTimestamp = (localTime) => new Date(localTime).getTime();
const waitUntilScheduled = () => jest.advanceTimersByTimeAsync(0);

async function listRequests() {
  await waitUntilScheduled();
  return notifications.requests;
}

async function listFiringTimestampsUntil(localTime) {
  return listFiringTimestamps(await listRequests(), new Date(), new Date(localTime));
}

async function simulateBackground() {
  services.adapters.appState.emit(false);
  await waitUntilScheduled();
  services.adapters.appState.emit(true);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T07:00'), advanceTimers: true });
  services = await launchSignedInServices();
  services.preferences.store.setState({ isFollowUpEnabled: false });
  ({ notifications } = services.adapters);
});

afterEach(() => jest.useRealTimers());

describe('edits', () => {
  it('fires only at the new time after a time is changed', async () => {
    const schedule = await addSchedule(services, { times: ['16:00'] });

    await editDosage(services, schedule, { times: ['17:50'] });

    expect(await listFiringTimestampsUntil('2027-01-12T23:59')).toEqual([
      toTimestamp('2027-01-12T17:50'),
    ]);
  });

  it('fires the evening dose when the end date is set to today', async () => {
    const schedule = await addSchedule(services, { times: ['08:00', '20:00'] });
    await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
    jest.setSystemTime(new Date('2027-01-12T12:00'));

    await editDosage(services, schedule, { times: ['08:00', '20:00'], endDate: '2027-01-12' });

    expect(await listFiringTimestampsUntil('2027-12-31T23:59')).toEqual([
      toTimestamp('2027-01-12T20:00'),
    ]);
  });

  it('keeps the marks when the end date is set to today', async () => {
    const schedule = await addSchedule(services, { times: ['08:00', '20:00'] });
    await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
    jest.setSystemTime(new Date('2027-01-12T12:00'));

    await editDosage(services, schedule, { times: ['08:00', '20:00'], endDate: '2027-01-12' });

    expect(listTodaysAgenda(services)).toMatchObject([{ status: 'taken' }, { status: 'upcoming' }]);
  });

  it('schedules only the requests that an edit changes', async () => {
    await addSchedule(services, { times: ['08:00'] });
    await waitUntilScheduled();
    const replaceRequests = jest.spyOn(notifications, 'replaceRequests');

    await addSchedule(services, { times: ['20:00'] });
    await waitUntilScheduled();

    expect(replaceRequests.mock.lastCall[1].unchangedIds).toEqual(['daily-08:00']);
  });

  it('cancels the notifications of a deleted medicine', async () => {
    const schedule = await addSchedule(services);

    await services.record.deleteEntries('medicine', [schedule.value.medicineId]);

    expect(await listRequests()).toEqual([]);
  });

  it('cancels every notification when the local data is erased', async () => {
    await addSchedule(services);

    await services.lifecycle.eraseLocalData();

    expect(await listRequests()).toEqual([]);
  });

  it('replaces the requests one call at a time', async () => {
    await waitUntilScheduled();
    const replaceRequests = jest.spyOn(notifications, 'replaceRequests');
    replaceRequests.mockReturnValueOnce(new Promise(() => {}));

    await addSchedule(services, { times: ['08:00'] });
    await addSchedule(services, { times: ['09:00'] });
    await waitUntilScheduled();

    expect(replaceRequests).toHaveBeenCalledTimes(1);
  });
});

describe('follow-ups', () => {
  beforeEach(() => addSchedule(services));

  it('are planned once they are switched on', async () => {
    services.preferences.store.setState({ isFollowUpEnabled: true });

    expect(await listFiringTimestampsUntil('2027-01-12T23:59')).toEqual(
      ['2027-01-12T08:00', '2027-01-12T08:30'].map(toTimestamp),
    );
  });

  it('end for a dose when it is marked', async () => {
    services.preferences.store.setState({ isFollowUpEnabled: true });
    jest.setSystemTime(new Date('2027-01-12T08:10'));

    await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');

    expect(await listFiringTimestampsUntil('2027-01-12T23:59')).toEqual([]);
  });
});

describe('launch and foreground', () => {
  it("fires tomorrow's dose once after a restart", async () => {
    await addSchedule(services);
    jest.setSystemTime(new Date('2027-01-12T08:10'));

    services = await restartServices(services);

    expect(await listFiringTimestampsUntil('2027-01-13T23:59')).toEqual([
      toTimestamp('2027-01-13T08:00'),
    ]);
  });

  it('keeps an unmarked dose due after a restart', async () => {
    await addSchedule(services);
    jest.setSystemTime(new Date('2027-01-12T08:10'));

    services = await restartServices(services);

    expect(listTodaysAgenda(services)).toMatchObject([{ time: '08:00', status: 'due' }]);
  });

  it('schedules at launch while the app is still locked', async () => {
    await addSchedule(services);
    await waitUntilScheduled();
    services.lifecycle.stop();
    notifications.requests = [];

    services = await launchServices(services.adapters);

    expect(services.lock.store.getState().status).toBe('locked');
    expect(await listRequests()).toHaveLength(1);
  });

  it('schedules after the session is refused', async () => {
    services.session.store.setState({ status: 'refused' });

    await addSchedule(services);

    expect(await listRequests()).toHaveLength(1);
  });

  it('keeps the requests when the record cannot be read', async () => {
    await addSchedule(services);
    const expectedRequests = await listRequests();
    const { database } = services.adapters;
    const { readRows } = database;
    database.readRows = async (collection) => {
      if (collection === SCHEDULE_COLLECTION) throw new Error('The database is busy');
      return readRows(collection);
    };

    services = await restartServices(services);
    await simulateBackground();

    await expect(services.record.waitUntilLoaded()).rejects.toThrow();
    expect(await listRequests()).toBe(expectedRequests);
  });

  it('restores lost alarms on returning to the foreground', async () => {
    await addSchedule(services);
    await waitUntilScheduled();
    notifications.requests = [];

    await simulateBackground();

    expect(await listRequests()).toHaveLength(1);
  });

  it('moves date triggers to the new time zone on returning to the foreground', async () => {
    await addSchedule(services, { endDate: '2027-01-12' });
    await waitUntilScheduled();
    setTimeZone('America/New_York');

    await simulateBackground();

    expect(await listFiringTimestampsUntil('2027-01-13T00:00')).toEqual([
      toTimestamp('2027-01-12T13:00Z'),
    ]);
  });
});

describe('failures', () => {
  beforeEach(async () => {
    await waitUntilScheduled();
    jest.spyOn(notifications, 'replaceRequests').mockRejectedValueOnce(new Error('Refused'));
    await addSchedule(services);
    await waitUntilScheduled();
  });

  it('reports requests that the system refused', () => {
    expect(services.notificationScheduler.store.getState().hasFailed).toBe(true);
  });

  it('schedules again once the user grants the permission', async () => {
    notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;

    await services.notificationScheduler.requestPermission();

    expect(notifications.requests).toHaveLength(1);
    expect(services.notificationScheduler.store.getState().hasFailed).toBe(false);
  });
});

describe('content', () => {
  it('names no person, medicine or vaccine', async () => {
    await addSchedule(services);
    await addReminder(services, buildVaccinationReminder());

    const requests = await listRequests();

    expect(requests).toHaveLength(2);
    expect(JSON.stringify(requests)).not.toMatch(/Erika|Cetirizine|tablet|TBE/);
  });

  it('follows the language of the app', async () => {
    await addSchedule(services);

    services.preferences.store.setState({ language: 'de' });

    expect(await listRequests()).toMatchObject([{ title: 'Erinnerung an Medikamente' }]);
  });
});

describe('other notifications', () => {
  const setSubmissionStatus = (status) =>
    services.uploadQueue.store.setState({ submissions: [buildSubmission({ status })] });

  beforeEach(() => services.adapters.network.emit(false));

  it('announces a vaccination appointment by its lead time', async () => {
    await addReminder(services, buildVaccinationReminder({ time: '15:30', leadMinutes: 60 }));

    expect(await listFiringTimestampsUntil('2027-12-31T00:00')).toEqual([
      toTimestamp('2027-01-12T14:30'),
    ]);
  });

  it('announces a scheduled visit 15 minutes ahead and at its start', async () => {
    const visits = [{ id: 'visit-1', slotAt: '2027-01-13T09:00:00Z' }];

    services.scheduledVisits.store.setState({ visits });

    expect(await listFiringTimestampsUntil('2027-12-31T00:00')).toEqual(
      ['2027-01-13T08:45Z', '2027-01-13T09:00Z'].map(toTimestamp),
    );
  });

  it('announces an unsent submission an hour after the app is closed', async () => {
    setSubmissionStatus('queued');
    await waitUntilScheduled();
    jest.setSystemTime(new Date('2027-01-12T07:10'));

    services.adapters.appState.emit(false);

    expect(await listFiringTimestampsUntil('2027-12-31T00:00')).toEqual([
      toTimestamp('2027-01-12T08:10'),
    ]);
  });

  it('marks only the unsent submission as not time-sensitive', async () => {
    await addSchedule(services);

    setSubmissionStatus('queued');

    expect(await listRequests()).toMatchObject([
      { data: { topic: 'dose' }, isTimeSensitive: true },
      { data: { topic: 'unsentSubmission' }, isTimeSensitive: false },
    ]);
  });

  it('does not announce an unsent submission twice while the app stays closed', async () => {
    setSubmissionStatus('queued');
    services.adapters.appState.emit(false);
    jest.setSystemTime(new Date('2027-01-12T09:00'));

    await services.notificationScheduler.rescheduleAll();

    expect(notifications.requests).toEqual([]);
  });

  it.each(['sent', 'rejected'])('cancels that notification once it is %s', async (status) => {
    setSubmissionStatus('queued');
    services.adapters.appState.emit(false);
    await waitUntilScheduled();

    setSubmissionStatus(status);

    expect(await listRequests()).toEqual([]);
  });
});
