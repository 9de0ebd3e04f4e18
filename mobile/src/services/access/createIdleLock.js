import { IDLE_TIMEOUT_MS } from '../../domain/access/limits';

// Exceeds a network time correction, which must not lock the app.
const CLOCK_TOLERANCE_MS = 60_000;

const readClocks = () => ({ wallMs: Date.now(), monotonicMs: performance.now() });

// The user can set the wall clock, and the monotonic clock stops while the phone sleeps.
function measureElapsedMs(startClocks) {
  const { wallMs, monotonicMs } = readClocks();
  const wallElapsedMs = wallMs - startClocks.wallMs;
  const monotonicElapsedMs = monotonicMs - startClocks.monotonicMs;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack ? Infinity : Math.max(wallElapsedMs, monotonicElapsedMs);
}

/** Locks the app after IDLE_TIMEOUT_MS without activity. */
export function createIdleLock({ lock, deviceStatus }) {
  let lastActivityClocks = readClocks();
  let suspensionCount = 0;
  let timeoutId;

  function checkIdleTime() {
    clearTimeout(timeoutId);
    if (!lock.isAuthenticated()) return;
    const remainingMs = IDLE_TIMEOUT_MS - measureElapsedMs(lastActivityClocks);
    if (remainingMs <= 0) lock.lockApp();
    else if (suspensionCount === 0) timeoutId = setTimeout(checkIdleTime, remainingMs);
  }

  function resetIdleTime() {
    lastActivityClocks = readClocks();
    checkIdleTime();
  }

  function recordActivity() {
    // After a sleep, a touch can arrive before the overdue timer and must not cancel it.
    if (suspensionCount === 0) checkIdleTime();
    resetIdleTime();
  }

  /** Time in the foreground counts as activity until the returned function is called. */
  function suspendTimer() {
    recordActivity();
    suspensionCount += 1;
    clearTimeout(timeoutId);
    return function resumeTimer() {
      suspensionCount -= 1;
      if (deviceStatus.store.getState().isForeground) resetIdleTime();
    };
  }

  function handleLockChange({ status }, previousState) {
    if (status !== previousState.status) resetIdleTime();
  }

  // Timers stop in the background, so the return compares timestamps.
  function handleDeviceChange({ isForeground }, previousState) {
    if (isForeground === previousState.isForeground) return;
    if (isForeground) checkIdleTime();
    else if (suspensionCount > 0) resetIdleTime();
  }

  const start = () => [
    lock.store.subscribe(handleLockChange),
    deviceStatus.store.subscribe(handleDeviceChange),
    () => clearTimeout(timeoutId),
  ];

  return { start, recordActivity, suspendTimer };
}
