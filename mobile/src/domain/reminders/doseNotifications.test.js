import { buildDoseNotifications } from './doseNotifications';
import { buildEntries, buildEntry, buildPeriod } from '../../../test/factories/record';
import { buildMark, buildSchedule, onWeekdays } from '../../../test/factories/reminders';
import { listFiringTimestamps } from '../../../test/listFiringTimestamps';
import { buildNotificationRequests } from '../notifications/buildNotificationRequests';

const NOON = new Date('2027-01-12T12:00');

const toTimestamp = (localTime) => new Date(localTime).getTime();

/** The first schedule has the id that `buildMark` refers to. */
function buildRequests(
  { schedules = [], marks = [], events = [], isFollowUpEnabled = false },
  now = NOON,
) {
  const entries = buildEntries([
    ...['medicine-1', 'medicine-2'].map((id) => buildEntry('medicine', {}, id)),
    ...schedules.map((value, index) => buildEntry('schedule', value, `schedule-${index + 1}`)),
    ...marks.map((value) => buildEntry('intake', value)),
  ]);
  const doseNotifications = buildDoseNotifications(entries, { now, isFollowUpEnabled });
  return buildNotificationRequests([doseNotifications, { events }], now);
}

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
    expect(listTriggers({ schedules: [buildSchedule(onWeekdays(1, 0))] })).toEqual([
      { type: 'weekly', weekday: 1, hour: 8, minute: 0 },
      { type: 'weekly', weekday: 0, hour: 8, minute: 0 },
    ]);
  });

  it('uses a daily trigger when the weekdays of the family add up to a week', () => {
    const schedules = [buildSchedule(onWeekdays(1, 2, 3)), buildSchedule(onWeekdays(4, 5, 6, 0))];

    expect(listTriggers({ schedules })).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
  });

  it.each([
    ['starts with its next dose', [{ startDate: '2027-01-13' }]],
    ['is a taper with an open last step', [{ endDate: '2027-02-15' }, { startDate: '2027-02-16' }]],
  ])('repeats a dosage that %s', (_name, periods) => {
    const schedules = [buildSchedule({ periods: periods.map((fields) => buildPeriod(fields)) })];

    expect(listTriggers({ schedules })).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
  });

  it('uses at most 40', () => {
    const times = Array.from({ length: 9 }, (_, index) => `1${index}:00`);
    const schedules = [buildSchedule({ times, ...onWeekdays(1, 2, 3, 4, 5) })];

    const triggers = listTriggers({ schedules });

    expect(triggers.filter(({ type }) => type === 'weekly')).toHaveLength(40);
  });

  it('uses date triggers for the times beyond the 40th', () => {
    const times = Array.from({ length: 9 }, (_, index) => `1${index}:00`);
    const schedules = [buildSchedule({ times, ...onWeekdays(1, 2, 3, 4, 5) })];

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

  it('does not ask to open the app when exactly 64 doses remain', () => {
    const requests = buildRequests({ schedules: [buildSchedule({ endDate: '2027-03-17' })] });

    expect(requests.map(({ data }) => data.topic)).toEqual(Array(64).fill('dose'));
  });

  it('asks to open the app at the first dose beyond 90 days and 8 doses', () => {
    const recurrence = { type: 'interval', count: 2, unit: 'week' };

    const requests = buildRequests({ schedules: [buildSchedule({ recurrence })] });

    expect(requests.findIndex(({ data }) => data.topic === 'continuation')).toBe(8);
    expect(requests[8].trigger.timestamp).toBe(toTimestamp('2027-05-07T08:00'));
  });

  it('gives a distant appointment priority over doses', () => {
    const events = [{ id: 'appointment', timestamp: toTimestamp('2029-01-01T09:00'), data: {} }];
    const schedules = [buildSchedule({ startDate: '2027-01-14', endDate: '2027-12-31' })];

    expect(buildRequests({ schedules, events }).map(({ id }) => id)).toContain('appointment');
  });
});

describe('marks', () => {
  const schedules = [buildSchedule({ times: ['13:00'], endDate: '2027-01-12' })];
  const snoozeMark = buildMark({
    time: '13:00',
    status: 'snoozed',
    snoozedUntil: '2027-01-12T12:30:00.000Z',
  });

  it.each(['taken', 'skipped'])('omits a dose that was %s early', (status) => {
    expect(listTriggers({ schedules, marks: [buildMark({ time: '13:00', status })] })).toEqual([]);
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
    expect(listTriggers({ schedules, marks: [snoozeMark, buildMark({ time: '13:00' })] })).toEqual(
      [],
    );
  });

  it('omits the snooze of a schedule that is silenced', () => {
    const silencedSchedules = [{ ...schedules[0], isNotifying: false }];

    expect(listTriggers({ schedules: silencedSchedules, marks: [snoozeMark] })).toEqual([]);
  });

  it('omits a snooze that ends after the next dose is due', () => {
    const twoDoses = [buildSchedule({ times: ['13:00', '13:15'], endDate: '2027-01-12' })];

    expect(listTimestamps({ schedules: twoDoses, marks: [snoozeMark] })).toEqual([
      toTimestamp('2027-01-12T13:15'),
    ]);
  });
});

describe('a daily dose of 23:30 that is taken at 23:25', () => {
  const now = new Date('2027-01-12T23:25');
  const schedule = buildSchedule({ times: ['23:30'] });
  const marks = [buildMark({ time: '23:30', markedAt: now.toISOString() })];

  it('is silent that night, and notifies on each of the next 60', () => {
    const requests = buildRequests({ schedules: [schedule], marks }, now);

    expect(listFiringTimestamps(requests, now, new Date('2027-03-13T23:59'))).toEqual(
      Array.from({ length: 60 }, (_, index) => new Date(2027, 0, 13 + index, 23, 30).getTime()),
    );
  });

  it('still notifies of an open dose at the same time', () => {
    const schedules = [schedule, buildSchedule({ times: ['23:30'], medicineId: 'medicine-2' })];

    expect(buildRequests({ schedules, marks }, now)).toMatchObject([
      { trigger: { type: 'daily' } },
    ]);
  });

  it('has its daily trigger again once the time has passed', () => {
    const requests = buildRequests({ schedules: [schedule], marks }, new Date('2027-01-12T23:31'));

    expect(requests).toMatchObject([{ trigger: { type: 'daily' } }]);
  });
});

describe.each([
  ['a course', [{ endDate: '2027-06-30' }]],
  ['a taper', [{ endDate: '2027-01-15' }, { startDate: '2027-01-16', endDate: '2027-06-30' }]],
])('%s with more doses than requests', (_name, periods) => {
  const schedules = [buildSchedule({ periods: periods.map((fields) => buildPeriod(fields)) })];

  const listTopicTimestamps = (topic) =>
    buildRequests({ schedules })
      .filter(({ data }) => data.topic === topic)
      .map(({ trigger }) => trigger.timestamp);

  it('never notifies after its end, even if the app stays closed', () => {
    const [endDate, laterDate] = [new Date('2027-06-30T08:00'), new Date('2028-06-30T08:00')];

    expect(listFiringTimestamps(buildRequests({ schedules }), endDate, laterDate)).toEqual([]);
  });

  it('notifies of each dose that fits', () => {
    expect(listTopicTimestamps('dose')).toEqual(
      Array.from({ length: 56 }, (_, index) => new Date(2027, 0, 13 + index, 8).getTime()),
    );
  });

  it('then asks to open the app at ever more distant doses', () => {
    const days = ['03-10', '03-11', '03-12', '03-14', '03-18', '03-27', '04-20', '05-22'];

    expect(listTopicTimestamps('continuation')).toEqual(
      days.map((day) => toTimestamp(`2027-${day}T08:00`)),
    );
  });

  it('leaves room for follow-ups', () => {
    const requests = buildRequests({ schedules, isFollowUpEnabled: true });

    expect(requests.map(({ id }) => id)).toContain(
      `doseFollowUp-${toTimestamp('2027-01-13T08:30')}`,
    );
  });

  it('has one request for each dose again when its end is near', () => {
    const requests = buildRequests({ schedules }, new Date('2027-06-28T12:00'));

    expect(requests.map(({ trigger }) => trigger.timestamp)).toEqual(
      ['2027-06-29T08:00', '2027-06-30T08:00'].map(toTimestamp),
    );
  });
});

it('notifies only from the first to the last dose of a course that starts in the evening', () => {
  const dates = { startDate: '2027-01-15', endDate: '2027-01-16' };
  const indexes = { firstDoseIndex: 1, lastDoseIndex: 0 };
  const schedules = [buildSchedule({ times: ['08:00', '20:00'], ...dates, ...indexes })];

  expect(listTimestamps({ schedules })).toEqual(
    ['2027-01-15T20:00', '2027-01-16T08:00'].map(toTimestamp),
  );
});

describe('follow-ups', () => {
  const listFollowUps = (input, now) =>
    buildRequests({ ...input, isFollowUpEnabled: true }, now)
      .filter(({ data }) => data.topic === 'doseFollowUp')
      .map(({ trigger }) => trigger.timestamp);
  const buildTodaysSchedule = (...times) => buildSchedule({ times, endDate: '2027-01-12' });

  it('come once, 30 minutes after each time with an unmarked dose', () => {
    const schedules = [buildTodaysSchedule('11:45', '20:00'), buildTodaysSchedule('20:00')];

    expect(listFollowUps({ schedules })).toEqual(
      ['2027-01-12T12:15', '2027-01-12T20:30'].map(toTimestamp),
    );
  });

  it("follow last night's dose across midnight", () => {
    const timestamps = listFollowUps(
      { schedules: [buildTodaysSchedule('23:45')] },
      new Date('2027-01-13T00:05'),
    );

    expect(timestamps).toEqual([toTimestamp('2027-01-13T00:15')]);
  });

  it.each([
    { status: 'taken' },
    { status: 'skipped' },
    { status: 'snoozed', snoozedUntil: '2027-01-12T12:00:00.000Z' },
  ])('omit a dose that is $status', (fields) => {
    const marks = [buildMark({ time: '11:45', ...fields })];

    expect(listFollowUps({ schedules: [buildTodaysSchedule('11:45')], marks })).toEqual([]);
  });

  it('omit an instant that has a first notification', () => {
    const schedules = [buildTodaysSchedule('20:00'), buildTodaysSchedule('20:30')];

    expect(listFollowUps({ schedules })).toEqual([toTimestamp('2027-01-12T21:00')]);
  });

  it('come although a course that starts later could take all requests', () => {
    const course = { medicineId: 'medicine-2', startDate: '2027-01-20', endDate: '2027-12-31' };
    const schedules = [buildSchedule({ times: ['20:00'] }), buildSchedule(course)];

    expect(listFollowUps({ schedules })).toEqual(
      Array.from({ length: 6 }, (_, index) => new Date(2027, 0, 12 + index, 20, 30).getTime()),
    );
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
    const schedules = [buildSchedule({ times: ['02:30'] })];
    const marks = [
      buildMark({ date: '2027-10-31', time: '02:30', status: 'snoozed', snoozedUntil }),
    ];

    const requests = buildRequests({ schedules, marks }, new Date('2027-10-31T00:30:20Z'));

    expect(requests.at(-1).trigger).toEqual({ type: 'date', timestamp: Date.parse(snoozedUntil) });
  });
});
