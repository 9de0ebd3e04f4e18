import { useKeepAwake } from 'expo-keep-awake';

import { useIdleLockSuspension } from '../hooks/useIdleLockSuspension';

/** Keeps the screen awake and the app unlocked while it is mounted. */
export function IdleInhibitor() {
  // Releasing the wake lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useIdleLockSuspension();
  return null;
}
