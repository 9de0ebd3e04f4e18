import { createStore } from 'zustand/vanilla';

export const BIOMETRICS_FLAG_NAME = 'biometricUnlock';

/** `prompt` is the `{ promptMessage, cancelLabel }` of the system's dialog. */
export function createBiometricUnlock({
  biometrics,
  crashReporter,
  deviceStatus,
  flags,
  lock,
  session,
}) {
  const store = createStore(() => ({
    /** @type {'faceId' | 'touchId' | 'biometrics' | null} Null while none can be used. */
    method: null,
  }));
  let enrolledMethod = null;

  // Data without its session may be a backup on another phone, with another person's biometrics.
  const isPinRequired = () => session.store.getState().status === 'refused';
  const updateMethod = () => store.setState({ method: isPinRequired() ? null : enrolledMethod });

  async function detectMethod() {
    try {
      enrolledMethod = await biometrics.getMethod();
      updateMethod();
    } catch (error) {
      crashReporter.recordError('biometrics_detection', error);
    }
  }

  function start() {
    updateMethod();
    return [
      session.store.subscribe(updateMethod),
      deviceStatus.store.subscribe(({ isForeground }) => isForeground && detectMethod()),
    ];
  }

  /** Resolves to whether the user passed the prompt. */
  async function enableBiometrics(prompt) {
    const isAuthenticated = await biometrics.authenticateUser(prompt);
    if (isAuthenticated) await flags.setFlag(BIOMETRICS_FLAG_NAME, true);
    return isAuthenticated;
  }

  async function unlockWithBiometrics(prompt) {
    if (isPinRequired() || !flags.store.getState()[BIOMETRICS_FLAG_NAME]) return;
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
