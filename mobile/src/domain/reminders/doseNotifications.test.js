import { buildDoseNotifications } from './doseNotifications';
import { buildMark, buildSchedule } from '../../../test/factories/reminders';
import { listFiringTimestamps } from '../../../test/listFiringTimestamps';
import { buildNotificationRequests } from '../notifications/buildNotificationRequests';

const NOON = new Date('2027-01-12T12:00');

const toTimestamp = (localTime) => new Date(localTime).getTime();

const buildRequests = ({ schedules = [], marks = [], events = [] }, now = NOON) =>
  buildNotificationRequests([buildDoseNotifications({ schedules, marks }, now), { events }], now);

const listTriggers = (reminders) => buildRequests(reminders).map(({ trigger }) => trigger);
const listTimestamps = (reminders) => listTriggers(reminders).map(({ timestamp }) => timestamp);

describe('repeating triggers', () => {
  it('covers eight medicines for 30 days with three daily triggers', () => {
    const times = ['08:00', '14:00', '20:00'];
    const schedules = Array.from({ length: 8 }, () => buildSchedule({ times }));

    const requests = buildRequests({ schedules });

    expect(requests.map(({ trigger }) => trigger.type)).toEqual(['daily', 'daily', 'daily']);
    expect(listFiringTimestamps(requests, NOON, new Date('2027-02-11T23:59')).slice(-3)).toEqual(
      times.map((time) => toTimestamp(`2027-02-11T${time}`)),
    );
  });

  it('uses one weekly trigger for each chosen weekday', () => {
    expect(listTriggers({ schedules: [buildSchedule({ weekdays: [1, 0] })] })).toEqual([
      { type: 'weekly', weekday: 1, hour: 8, minute: 0 },
      { type: 'weekly', weekday: 0, hour: 8, minute: 0 },
    ]);
  });

  it('uses a daily trigger when the weekdays of the family add up to a week', () => {
    const schedules = [
      buildSchedule({ weekdays: [1, 2, 3] }),
      buildSchedule({ weekdays: [4, 5, 6, 0] }),
    ];

    expect(listTriggers({ schedules })).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
  });

  it('uses at most 40', () => {
    const times = Array.from({ length: 9 }, (_, index) => `1${index}:00`);
    const schedules = [buildSchedule({ times, weekdays: [1, 2, 3, 4, 5] })];

    const triggers = listTriggers({ schedules });

    expect(triggers.filter(({ type }) => type === 'weekly')).toHaveLength(40);
  });

  it('uses date triggers for the times beyond the 40th', () => {
    const times = Array.from({ length: 9 }, (_, index) => `1${index}:00`);
    const schedules = [buildSchedule({ times, weekdays: [1, 2, 3, 4, 5] })];

    const triggers = listTriggers({ schedules });

    expect(triggers[40]).toEqual({ type: 'date', timestamp: toTimestamp('2027-01-12T18:00') });
  });
});

describe('date triggers', () => {
  it('plans nothing before the start date or after the end date', () => {
    const schedules = [buildSchedule({ startDate: '2031-05-01', endDate: '2031-05-02' })];

    expect(listTimestamps({ schedules })).toEqual(
      ['2031-05-01T08:00', '2031-05-02T08:00'].map(toTimestamp),
    );
  });

  it('adds none at a time that a repeating trigger covers', () => {
    const schedules = [buildSchedule(), buildSchedule({ startDate: '2027-02-01' })];

    expect(listTriggers({ schedules })).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
  });

  it('asks to open the app at the first dose that does not fit', () => {
    const requests = buildRequests({ schedules: [buildSchedule({ endDate: '2027-12-31' })] });

    expect(requests).toHaveLength(64);
    expect(requests.slice(-2)).toMatchObject([
      { data: { topic: 'dose' }, trigger: { timestamp: toTimestamp('2027-03-16T08:00') } },
      { data: { topic: 'continuation' }, trigger: { timestamp: toTimestamp('2027-03-17T08:00') } },
    ]);
  });

  it('does not ask to open the app when exactly 64 doses remain', () => {
    const requests = buildRequests({ schedules: [buildSchedule({ endDate: '2027-03-17' })] });

    expect(requests.map(({ data }) => data.topic)).toEqual(Array(64).fill('dose'));
  });

  it('gives a distant appointment priority over doses', () => {
    const events = [{ id: 'appointment', timestamp: toTimestamp('2029-01-01T09:00'), data: {} }];
    const schedules = [buildSchedule({ endDate: '2027-12-31' })];

    expect(buildRequests({ schedules, events }).map(({ id }) => id)).toContain('appointment');
  });
});

describe('marks', () => {
  const schedules = [
    buildSchedule({ reminderId: 'reminder-1', times: ['13:00'], endDate: '2027-01-12' }),
  ];
  const snoozeMark = buildMark({ status: 'snoozed', snoozedUntil: '2027-01-12T12:30:00.000Z' });

  it.each(['taken', 'skipped'])('omits a dose that was %s early', (status) => {
    expect(listTriggers({ schedules, marks: [buildMark({ status })] })).toEqual([]);
  });

  it('moves a snoozed dose to the end of its snooze', () => {
    expect(listTimestamps({ schedules, marks: [snoozeMark] })).toEqual([
      toTimestamp('2027-01-12T13:30'),
    ]);
  });

  it('notifies at the new time of a dose that was moved past its snooze', () => {
    const marks = [{ ...snoozeMark, snoozedUntil: '2027-01-12T07:30:00.000Z' }];

    expect(listTimestamps({ schedules, marks })).toEqual([toTimestamp('2027-01-12T13:00')]);
  });

  it('omits the snooze of a dose that has since been taken', () => {
    expect(listTriggers({ schedules, marks: [snoozeMark, buildMark()] })).toEqual([]);
  });

  it('omits the snooze of a reminder that is switched off', () => {
    expect(listTriggers({ schedules: [], marks: [snoozeMark] })).toEqual([]);
  });
});

describe('daylight saving', () => {
  it.each([
    ['a repeating trigger', null],
    ['date triggers', '2027-04-01'],
  ])('keeps 08:00 local time across the change with %s', (_name, endDate) => {
    const now = new Date('2027-03-26T12:00');

    const requests = buildRequests({ schedules: [buildSchedule({ endDate })] }, now);

    expect(listFiringTimestamps(requests, now, new Date('2027-03-28T12:00'))).toEqual(
      ['2027-03-27T07:00Z', '2027-03-28T06:00Z'].map(toTimestamp),
    );
  });

  it('notifies once for a time in the skipped hour and the time that replaces it', () => {
    const schedules = [
      buildSchedule({ times: ['02:30', '03:30'], startDate: '2027-03-28', endDate: '2027-03-28' }),
    ];

    expect(listTimestamps({ schedules })).toEqual([toTimestamp('2027-03-28T01:30Z')]);
  });

  it('keeps a snooze that ends at the same time of day in the repeated hour', () => {
    const snoozedUntil = '2027-10-31T01:30:00.000Z';
    const schedules = [buildSchedule({ reminderId: 'reminder-1', times: ['02:30'] })];
    const marks = [buildMark({ date: '2027-10-31', status: 'snoozed', snoozedUntil })];

    const requests = buildRequests({ schedules, marks }, new Date('2027-10-31T00:30:20Z'));

    expect(requests.at(-1).trigger).toEqual({ type: 'date', timestamp: Date.parse(snoozedUntil) });
  });
});
