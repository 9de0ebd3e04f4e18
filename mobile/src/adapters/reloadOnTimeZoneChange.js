import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const getSystemTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the time zone for the life of its runtime, and React Native never resets that
 * cache. Without a reload, a traveller's doses would be listed and planned in the previous zone.
 */
export function reloadOnTimeZoneChange(appState) {
  const launchTimeZone = getSystemTimeZone();
  appState.subscribe((isForeground) => {
    if (isForeground && getSystemTimeZone() !== launchTimeZone) {
      reloadAppAsync('The system time zone changed');
    }
  });
}
