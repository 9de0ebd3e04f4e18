import { useKeepAwake } from 'expo-keep-awake';

export function useScreenWakeLock() {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
