import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const FUTURE_TIMESTAMP = Date.parse('2099-01-12T07:00:00Z');
const TAP_RESPONSE = { notification: { request: { content: { data: { topic: 'dose' } } } } };

const buildRequest = (overrides) => ({
  id: 'daily-08:05',
  title: 'Title',
  body: 'Body',
  data: { topic: 'dose' },
  isTimeSensitive: true,
  trigger: { type: 'daily', hour: 8, minute: 5 },
  ...overrides,
});

const replaceRequests = (...requests) =>
  createNotifications().replaceRequests(requests, { channelName: 'Reminders' });

const listScheduledRequests = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];

afterEach(() => jest.clearAllMocks());

describe('scheduling', () => {
  it.each([
    ['a daily', { type: 'daily', hour: 8, minute: 5 }, { type: 'daily', hour: 8, minute: 5 }],
    [
      'a Sunday',
      { type: 'weekly', weekday: 0, hour: 20, minute: 0 },
      { type: 'weekly', weekday: 1, hour: 20, minute: 0 },
    ],
    [
      'a Saturday',
      { type: 'weekly', weekday: 6, hour: 0, minute: 30 },
      { type: 'weekly', weekday: 7, hour: 0, minute: 30 },
    ],
    [
      'a date',
      { type: 'date', timestamp: FUTURE_TIMESTAMP },
      { type: 'date', date: FUTURE_TIMESTAMP },
    ],
  ])('hands %s trigger to expo-notifications', async (_name, trigger, expectedTrigger) => {
    await replaceRequests(buildRequest({ trigger }));

    expect(listScheduledRequests().map((request) => request.trigger)).toStrictEqual([
      { ...expectedTrigger, channelId: 'reminders' },
    ]);
  });

  it.each([
    [true, 'timeSensitive'],
    [false, 'active'],
  ])('maps isTimeSensitive=%s to the level %s', async (isTimeSensitive, interruptionLevel) => {
    await replaceRequests(buildRequest({ isTimeSensitive }));

    expect(listScheduledRequests()[0].content).toStrictEqual({
      title: 'Title',
      body: 'Body',
      data: { topic: 'dose' },
      sound: true,
      interruptionLevel,
    });
  });

  it('omits a date that has passed', async () => {
    await replaceRequests(buildRequest({ trigger: { type: 'date', timestamp: Date.now() - 1 } }));

    expect(listScheduledRequests()).toEqual([]);
  });

  it('rejects an unknown trigger type, which would fire immediately', async () => {
    const request = buildRequest({ trigger: { type: 'hourly' } });

    await expect(replaceRequests(request)).rejects.toThrow('Unknown trigger type=hourly');
    expect(listScheduledRequests()).toEqual([]);
  });

  it('cancels only the obsolete requests', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: 'kept' },
      { identifier: 'obsolete' },
    ]);

    await replaceRequests(buildRequest({ id: 'kept' }));

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
  });

  it('schedules a request again although the system lists it', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'kept' }]);

    await replaceRequests(buildRequest({ id: 'kept' }));

    expect(listScheduledRequests()).toMatchObject([{ identifier: 'kept' }]);
  });

  it('leaves an unchanged request scheduled as it is', async () => {
    const requests = [buildRequest({ id: 'unchanged' }), buildRequest({ id: 'new' })];

    await createNotifications().replaceRequests(requests, { unchangedIds: ['unchanged'] });

    expect(listScheduledRequests()).toMatchObject([{ identifier: 'new' }]);
  });

  it('schedules the remaining requests before it reports a failure', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));

    await expect(
      replaceRequests(buildRequest({ id: 'first' }), buildRequest({ id: 'second' })),
    ).rejects.toThrow('Refused');
    expect(listScheduledRequests()[1].identifier).toBe('second');
  });

  it('removes scheduled and delivered notifications', async () => {
    await createNotifications().removeAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('shows notifications while the app is in the foreground', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });
});

describe('on Android', () => {
  let platformReplacement;

  beforeEach(() => {
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => platformReplacement.restore());

  it('creates a channel of high importance before the first request', async () => {
    await replaceRequests(buildRequest());

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
      getCallOrder(Notifications.scheduleNotificationAsync),
    );
  });

  it.each([
    [30, false],
    [31, true],
  ])('at API level %i reports needsExactAlarmPermission=%s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);

    expect(createNotifications().needsExactAlarmPermission).toBe(expected);
  });
});

describe('permission', () => {
  it.each([
    [{ status: 'denied', granted: false, canAskAgain: true }, 1],
    [{ status: 'denied', granted: false, canAskAgain: false }, 0],
    [{ status: 'granted', granted: true, canAskAgain: true }, 0],
  ])('for %j shows %i system dialogs', async (permission, dialogCount) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

    await createNotifications().requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(dialogCount);
  });
});

describe('taps', () => {
  it('delivers and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    const listener = jest.fn();

    createNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ topic: 'dose' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('delivers a tap while the app runs', () => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);
    const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

    emitResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[{ topic: 'dose' }]]);
  });
});
