import { useIsFocused } from '@react-navigation/native';

import { useLock } from './useLock';

/** False while another screen or the lock screen covers the calling screen. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const { status } = useLock();
  return isFocused && status === 'unlocked';
}
