import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+|\(native)\)?$/;

/** Keeps only the stack frames, since a message can quote health data. */
function sanitizeError(code, error) {
  const stack = String(error?.stack).replace(error?.message, '');
  const frames = stack.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  const sanitizedError = new Error(code);
  sanitizedError.stack = [`Error: ${code}`, ...frames].join('\n');
  return sanitizedError;
}

export function createCrashReporter() {
  // A build without the Google services files has no Firebase app, and getCrashlytics() throws.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  if (crashlytics) {
    // getCrashlytics() installs a global handler that uploads raw messages.
    const crashlyticsHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      crashlyticsHandler(sanitizeError('uncaught', error), isFatal),
    );
  }

  async function callCrashlytics(call) {
    try {
      if (crashlytics) await call();
    } catch {
      // Reporting must never affect the app, so the event is dropped.
    }
  }

  return {
    /** Called at each launch and on each change. Native uploads follow at the next launch. */
    setEnabled: (isEnabled) =>
      callCrashlytics(async () => {
        await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
        // Crashlytics stores native crashes without consent too, and sends them after a later one.
        if (!isEnabled) await deleteUnsentReports(crashlytics);
      }),
    /** `code` is a fixed string that names the failed operation. */
    recordError: (code, error) =>
      callCrashlytics(() => {
        // Without consent Crashlytics would store the event and send it after a later consent.
        if (crashlytics.isCrashlyticsCollectionEnabled)
          recordError(crashlytics, sanitizeError(code, error));
      }),
  };
}
