import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Returns the current Date, updated on each full minute and on returning to the foreground. */
export function useCurrentTime() {
  const { deviceStatus } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timeoutId = setTimeout(updateTime, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = deviceStatus.store.subscribe(updateTime);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [deviceStatus, now]);

  return now;
}
