import { createPreferenceStore } from './createPreferenceStore';

export function createPreferenceService({ preferenceStorage, crashReporter }) {
  const store = createPreferenceStore(preferenceStorage);

  const applyCrashReportConsent = () =>
    crashReporter.setEnabled(store.getState().isCrashReportingEnabled);

  function start() {
    applyCrashReportConsent();
    return [store.subscribe(applyCrashReportConsent)];
  }

  return {
    store,
    load: () => store.persist.rehydrate(),
    start,
    // Consent is personal, so the next account is asked again.
    erase: () => store.setState({ isCrashReportingEnabled: false }),
  };
}
