import { createStore } from 'zustand/vanilla';

/**
 * `isAvailable` is true while the app is signed in, unlocked, online and in the foreground.
 * Its change to true is the one signal to refetch, reconnect and sync.
 */
export function createServerAccess({ session, lock, deviceStatus }) {
  const store = createStore(() => ({ isAvailable: false }));

  function updateAvailability() {
    const { isOnline, isForeground } = deviceStatus.store.getState();
    const isAvailable =
      isOnline &&
      isForeground &&
      session.store.getState().status === 'signedIn' &&
      lock.store.getState().status === 'unlocked';
    if (isAvailable !== store.getState().isAvailable) store.setState({ isAvailable });
  }

  function start() {
    updateAvailability();
    return [session, lock, deviceStatus].map((service) =>
      service.store.subscribe(updateAvailability),
    );
  }

  return { store, start };
}
