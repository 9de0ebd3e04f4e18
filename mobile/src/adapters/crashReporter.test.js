import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}));

const HEALTH_DATA_ERROR = new Error('Mila takes Budesonide\n    at home:08:00');
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  getApps.mockReturnValue([{}]);
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: true });
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
});

it("records a fixed code and the stack frames, without the error's message", async () => {
  await createCrashReporter().recordError('render', HEALTH_DATA_ERROR);

  const [, { message, stack }] = recordError.mock.lastCall;
  expect(message).toBe('render');
  expect(stack).toContain('crashReporter.test.js');
  expect(stack).not.toMatch(/Mila|home:08/);
});

it('hands an uncaught error to Crashlytics without its message', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(HEALTH_DATA_ERROR, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('uncaught'), true);
});

it('records nothing without consent', async () => {
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });

  await createCrashReporter().recordError('render', HEALTH_DATA_ERROR);

  expect(recordError).not.toHaveBeenCalled();
});

it('deletes the stored crashes while there is no consent', async () => {
  await createCrashReporter().setEnabled(false);

  expect(deleteUnsentReports).toHaveBeenCalledTimes(1);
});

it('keeps the stored crashes while there is consent', async () => {
  await createCrashReporter().setEnabled(true);

  expect(deleteUnsentReports).not.toHaveBeenCalled();
});

it('does not start Crashlytics in a build without a Firebase app', async () => {
  getApps.mockReturnValue([]);

  await createCrashReporter().recordError('render', HEALTH_DATA_ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('drops an event that Crashlytics fails to record', async () => {
  recordError.mockImplementation(() => {
    throw new Error('Unreachable');
  });

  await expect(
    createCrashReporter().recordError('render', HEALTH_DATA_ERROR),
  ).resolves.toBeUndefined();
});
