import { launchServices, launchSignedInServices } from '../../../test/launchServices';
import { TEST_CREDENTIALS, mockAccountRoutes } from '../../../test/signInTestAccount';

const MINUTE_MS = 60_000;

let services;

const getStatus = () => services.lock.store.getState().status;
const advanceMinutes = (minutes) => jest.advanceTimersByTime(minutes * MINUTE_MS);
/** Moves the wall clock without running timers, as a sleep or the user does. */
const shiftClockMinutes = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

function simulateBackground(minutes) {
  services.adapters.appState.emit(false);
  shiftClockMinutes(minutes);
  services.adapters.appState.emit(true);
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  services = await launchSignedInServices();
});
afterEach(() => jest.useRealTimers());

it.each([
  [14, 'unlocked'],
  [15, 'locked'],
])('after %d idle minutes the app is %s', (minutes, expectedStatus) => {
  advanceMinutes(minutes);

  expect(getStatus()).toBe(expectedStatus);
});

it.each([
  [14, 'unlocked'],
  [16, 'locked'],
  [-60, 'locked'],
])(
  'after the clock moves by %d minutes in the background the app is %s',
  (minutes, expectedStatus) => {
    simulateBackground(minutes);

    expect(getStatus()).toBe(expectedStatus);
  },
);

it('measures the idle time from the last activity', () => {
  advanceMinutes(14);
  services.idleLock.recordActivity();
  advanceMinutes(14);

  expect(getStatus()).toBe('unlocked');
});

it('locks when activity arrives before the overdue timer', () => {
  shiftClockMinutes(16);

  services.idleLock.recordActivity();

  expect(getStatus()).toBe('locked');
});

it.each([0.5, 10, 600])('locks on time although the clock is set back by %d minutes', (minutes) => {
  shiftClockMinutes(-minutes);

  advanceMinutes(15);

  expect(getStatus()).toBe('locked');
});

it('withdraws the permission to choose a PIN after 15 minutes', async () => {
  services = await launchServices();
  mockAccountRoutes(services.adapters.server);
  await services.auth.completeSignIn(await services.auth.requestSignIn(TEST_CREDENTIALS));

  advanceMinutes(15);

  expect(getStatus()).toBe('signInRequired');
});

describe('with the timer suspended for 40 minutes', () => {
  let resumeTimer;
  beforeEach(() => {
    resumeTimer = services.idleLock.suspendTimer();
    advanceMinutes(40);
  });

  it.each([
    [14, 'unlocked'],
    [15, 'locked'],
  ])('%d minutes after it resumes the app is %s', (minutes, expectedStatus) => {
    resumeTimer();
    advanceMinutes(minutes);

    expect(getStatus()).toBe(expectedStatus);
  });

  it.each([
    [1, 'unlocked'],
    [16, 'locked'],
  ])('after %d minutes in the background the app is %s', (minutes, expectedStatus) => {
    simulateBackground(minutes);

    expect(getStatus()).toBe(expectedStatus);
  });
});
