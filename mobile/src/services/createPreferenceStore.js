import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = {
  /** @type {'system' | 'en' | 'de'} */
  language: 'system',
  /** @type {'system' | 'light' | 'dark'} */
  theme: 'system',
  isCrashReportingEnabled: false,
  isFollowUpEnabled: true,
};

/** Settings of this phone that need no protection. `setState` persists them. */
export function createPreferenceStore(preferenceStorage) {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'tilia.preferences',
      version: 1,
      storage: createJSONStorage(() => preferenceStorage),
      skipHydration: true,
    }),
  );
}
