import { useServices } from '@tilia/mobile/src/hooks/useServices';
import { useEffect } from 'react';

/** Counts key presses as activity for the idle lock, as the phone's keyboard controller does. */
export function KeyboardActivity() {
  const { recordActivity } = useServices().idleLock;

  useEffect(() => {
    document.addEventListener('keydown', recordActivity, true);
    return () => document.removeEventListener('keydown', recordActivity, true);
  }, [recordActivity]);

  return null;
}
