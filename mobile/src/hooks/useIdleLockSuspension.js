import { useEffect } from 'react';

import { useServices } from './useServices';

/** Keeps the app from locking in the foreground for as long as the component is mounted. */
export function useIdleLockSuspension() {
  const { idleLock } = useServices();
  useEffect(() => idleLock.suspendTimer(), [idleLock]);
}
