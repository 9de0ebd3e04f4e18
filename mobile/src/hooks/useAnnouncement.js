import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True for the screens behind the lock screen. */
export const IsContentHiddenContext = createContext(false);

/** Has the screen reader speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  const isHidden = useContext(IsContentHiddenContext);
  useEffect(() => {
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isHidden]);
}
