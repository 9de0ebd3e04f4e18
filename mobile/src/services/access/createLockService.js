import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createPinStorage } from './createPinStorage';
import { MAX_PIN_ATTEMPT_COUNT } from '../../domain/access/limits';
import { getPinDelayMs } from '../../domain/access/pinRules';
import { AppError } from '../../utils/AppError';

/** Guards the local data with the PIN, independently of the server session. */
export function createLockService({ crypto, storage, session }) {
  const pinStorage = createPinStorage({ crypto, storage });
  const attemptMutex = new Mutex();
  const store = createStore(() => ({
    /**
     * 'pinSetup' is never persisted, so a restart withdraws the permission to choose a PIN.
     * @type {'signInRequired' | 'pinSetup' | 'locked' | 'unlocked'}
     */
    status: 'signInRequired',
    hasPin: false,
    /** True from the first unlock until sign-out. The screens stay mounted for that time. */
    hasBeenUnlocked: false,
    failedAttemptCount: 0,
    /** On the `performance.now()` clock, which the user cannot set. */
    delayEndMs: 0,
  }));

  function applyAttemptCount(failedAttemptCount) {
    if (!session.canOwnerSignIn()) {
      const delayMs = getPinDelayMs(failedAttemptCount);
      store.setState({ failedAttemptCount, delayEndMs: delayMs && performance.now() + delayMs });
    } else if (failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
      store.setState({ failedAttemptCount, status: 'signInRequired' });
    } else {
      store.setState({ failedAttemptCount });
    }
  }

  async function resetAttemptCount() {
    await pinStorage.saveAttemptCount(0);
    applyAttemptCount(0);
  }

  async function restoreState() {
    if (!(await pinStorage.hasPin())) return;
    store.setState({ status: 'locked', hasPin: true });
    applyAttemptCount(await pinStorage.readAttemptCount());
  }

  const getRemainingDelayMs = () => Math.max(0, store.getState().delayEndMs - performance.now());

  /** Resolves if `pin` is correct, and otherwise counts the attempt and rejects. */
  const verifyPin = (pin) =>
    attemptMutex.runExclusive(async () => {
      const { status, failedAttemptCount } = store.getState();
      if (status === 'signInRequired' || getRemainingDelayMs() > 0) {
        throw new AppError('pin_blocked', `No attempt at failedAttemptCount=${failedAttemptCount}`);
      }
      // The attempt is stored before the comparison, so a kill cannot undo a failure.
      const attemptCount = failedAttemptCount + 1;
      await pinStorage.saveAttemptCount(attemptCount);
      if (await pinStorage.matchesPin(pin)) return resetAttemptCount();

      applyAttemptCount(attemptCount);
      const remainingCount = MAX_PIN_ATTEMPT_COUNT - attemptCount;
      throw new AppError(
        remainingCount > 0 ? 'wrong_pin' : 'pin_blocked',
        `pin does not match at attemptCount=${attemptCount}`,
        { values: { count: remainingCount } },
      );
    });

  function unlockApp() {
    store.setState({ status: 'unlocked', hasBeenUnlocked: true });
  }

  /** Whether the user has proved ownership of the data, by PIN, biometrics or sign-in. */
  const isAuthenticated = () => ['unlocked', 'pinSetup'].includes(store.getState().status);

  /** Locks the app. An unfinished PIN setup has to start again. */
  function lockApp() {
    const { hasPin, failedAttemptCount } = store.getState();
    store.setState({ status: hasPin ? 'locked' : 'signInRequired' });
    applyAttemptCount(failedAttemptCount);
  }

  async function unlockWithPin(pin) {
    await verifyPin(pin);
    unlockApp();
  }

  async function setPin(pin) {
    if (!isAuthenticated())
      throw new Error(`Cannot set a PIN at status=${store.getState().status}`);
    await pinStorage.savePin(pin);
    store.setState({ hasPin: true });
    await resetAttemptCount();
  }

  async function removePin() {
    await pinStorage.deletePin();
    store.setState(store.getInitialState());
  }

  return {
    store,
    restoreState,
    isAuthenticated,
    getRemainingDelayMs,
    verifyPin,
    unlockWithPin,
    resetAttemptCount,
    unlockApp,
    lockApp,
    setPin,
    removePin,
    allowPinSetup: () => store.setState({ status: 'pinSetup' }),
    requireSignIn: () => store.setState({ status: 'signInRequired' }),
  };
}
