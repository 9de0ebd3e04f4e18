import { createStore } from 'zustand/vanilla';

/** Mirrors connectivity and the foreground state into a store. */
export function createDeviceStatus({ network, appState }) {
  const store = createStore(() => ({ isOnline: true, isForeground: true }));

  const start = () => [
    network.subscribe((isOnline) => store.setState({ isOnline })),
    appState.subscribe((isForeground) => store.setState({ isForeground })),
  ];

  return { store, start };
}
