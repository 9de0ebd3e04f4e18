import { useCallback, useSyncExternalStore } from 'react';

import { useLock } from '../useLock';
import { useServices } from '../useServices';

const SECOND_MS = 1000;

/** Returns the whole seconds until the next PIN attempt is accepted, or 0. */
export function usePinDelay() {
  const { lock } = useServices();
  const hasDelay = useLock().delayEndMs > 0;
  const subscribeToTicks = useCallback(
    (onTick) => {
      const intervalId = hasDelay ? setInterval(onTick, SECOND_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [hasDelay],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(lock.getRemainingDelayMs() / SECOND_MS),
  );
}
