import { createStore } from 'zustand/vanilla';

// Exceeds an ordinary connect or reconnect, which ends with a 'ready' event of its own.
const FIRST_POLL_DELAY_MS = 5000;
// The interval is random, so that phones that lost their connections together do not poll together.
const MIN_POLL_INTERVAL_MS = 15_000;
const MAX_POLL_INTERVAL_MS = 30_000;

const getPollIntervalMs = () =>
  MIN_POLL_INTERVAL_MS + Math.random() * (MAX_POLL_INTERVAL_MS - MIN_POLL_INTERVAL_MS);

/**
 * Receives the server's events for as long as the server is available. While `isConnected` is
 * false, it emits 'ready' periodically instead, which makes the subscribers poll.
 */
export function createLiveUpdates({ api, config, createPushGateway, crypto, serverAccess }) {
  const store = createStore(() => ({ isConnected: false }));
  const pushGateway = createPushGateway({
    apiUrl: config.apiUrl,
    getAccessToken: api.getAccessToken,
    createUuid: crypto.createUuid,
  });
  const listeners = new Set();
  let registrationToken = null;
  let pollTimeoutId;

  const emitEvent = (event) => listeners.forEach((listener) => listener(event));

  function schedulePoll(delayMs) {
    pollTimeoutId = setTimeout(() => {
      schedulePoll(getPollIntervalMs());
      emitEvent({ type: 'ready' });
    }, delayMs);
  }

  function handleConnectionChange(isConnected) {
    clearTimeout(pollTimeoutId);
    if (!isConnected) schedulePoll(FIRST_POLL_DELAY_MS);
    store.setState({ isConnected });
  }

  function register() {
    schedulePoll(FIRST_POLL_DELAY_MS);
    registrationToken = pushGateway.register({ onConnectionChange: handleConnectionChange });
  }

  function unregister() {
    if (!registrationToken) return;
    pushGateway.unregister(registrationToken);
    registrationToken = null;
    clearTimeout(pollTimeoutId);
    store.setState({ isConnected: false });
  }

  function updateRegistration({ isAvailable }) {
    unregister();
    if (isAvailable) register();
  }

  function start() {
    const unsubscribeFromGateway = pushGateway.onMessage(emitEvent);
    updateRegistration(serverAccess.store.getState());
    return [serverAccess.store.subscribe(updateRegistration), unregister, unsubscribeFromGateway];
  }

  /** Calls `listener({ type, id })` for each event. Type 'ready' means that some may be missing. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { store, start, subscribe };
}
