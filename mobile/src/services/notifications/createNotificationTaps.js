import { createStore } from 'zustand/vanilla';

/** Holds the data of the last tapped notification until the app is unlocked and can open it. */
export function createNotificationTaps({ notifications }) {
  const store = createStore(() => ({ pendingTap: null }));

  return {
    store,
    start: () => [notifications.subscribeToTaps((pendingTap) => store.setState({ pendingTap }))],
    clearPendingTap: () => store.setState({ pendingTap: null }),
  };
}
