import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen awake while it is mounted. */
export function ScreenWakeLock() {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
