import { createStore } from 'zustand/vanilla';

export const BIOMETRICS_FLAG_NAME = 'biometricUnlock';

/** `prompt` is the `{ promptMessage, cancelLabel }` of the system's dialog. */
export function createBiometricUnlock({ biometrics, crashReporter, deviceStatus, flags, lock }) {
  const store = createStore(() => ({
    /** @type {'faceId' | 'touchId' | 'biometrics' | null} Null while none is enrolled. */
    method: null,
  }));

  async function detectMethod() {
    try {
      store.setState({ method: await biometrics.getMethod() });
    } catch (error) {
      crashReporter.recordError('biometrics_detection', error);
    }
  }

  const start = () => [
    deviceStatus.store.subscribe(({ isForeground }) => isForeground && detectMethod()),
  ];

  /** Resolves to whether the user passed the prompt. */
  async function enableBiometrics(prompt) {
    const isAuthenticated = await biometrics.authenticateUser(prompt);
    if (isAuthenticated) await flags.setFlag(BIOMETRICS_FLAG_NAME, true);
    return isAuthenticated;
  }

  async function unlockWithBiometrics(prompt) {
    if (!flags.store.getState()[BIOMETRICS_FLAG_NAME]) return;
    const isAuthenticated = await biometrics.authenticateUser(prompt);
    if (!isAuthenticated || lock.store.getState().status !== 'locked') return;
    await lock.resetAttemptCount();
    lock.unlockApp();
  }

  return {
    store,
    load: detectMethod,
    start,
    enableBiometrics,
    disableBiometrics: () => flags.setFlag(BIOMETRICS_FLAG_NAME, false),
    unlockWithBiometrics,
  };
}
