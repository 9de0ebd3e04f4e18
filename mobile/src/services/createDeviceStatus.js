import { createStore } from 'zustand/vanilla';

import { getRetryDelayMs } from '../utils/getRetryDelayMs';

const PROBE_REQUEST = { url: '/health', timeout: 10_000 };

/**
 * Connectivity and the foreground state.
 *
 * The phone's "no connection" can be stale, so it is only a reason to probe the server. `isOnline`
 * becomes false when that probe fails too, and true with any response or reported connection.
 */
export function createDeviceStatus({ api, network, appState }) {
  const store = createStore(() => ({ isOnline: true, isForeground: true }));
  let isStarted = false;
  let isConnectionReported = true;
  let isProbing = false;
  let failureCount = 0;
  let timeoutId;

  const shouldProbe = () => isStarted && !isConnectionReported;

  function setOnline(isOnline) {
    if (store.getState().isOnline !== isOnline) store.setState({ isOnline });
  }

  function markOnline() {
    clearTimeout(timeoutId);
    failureCount = 0;
    setOnline(true);
  }

  function markOffline() {
    if (store.getState().isForeground) {
      timeoutId = setTimeout(probeServer, getRetryDelayMs(failureCount));
      failureCount += 1;
    }
    setOnline(false);
  }

  // A response reaches `handleRequestOutcome` like that of any other request.
  async function probeServer() {
    if (isProbing || !shouldProbe()) return;
    clearTimeout(timeoutId);
    isProbing = true;
    try {
      await api.requestPublic(PROBE_REQUEST);
    } catch (error) {
      if (error.code === 'network_unreachable' && shouldProbe()) markOffline();
    } finally {
      isProbing = false;
    }
  }

  function handleConnectionReport(isConnected) {
    isConnectionReported = isConnected;
    if (isConnected) markOnline();
    else probeServer();
  }

  // After a stale report, the phone sends no second one when the connection is really lost.
  function handleRequestOutcome({ hasResponse }) {
    if (hasResponse) markOnline();
    else if (store.getState().isOnline) probeServer();
  }

  function handleAppState(isForeground) {
    store.setState({ isForeground });
    failureCount = 0;
    if (isForeground) probeServer();
    else clearTimeout(timeoutId);
  }

  function stop() {
    isStarted = false;
    clearTimeout(timeoutId);
  }

  function start() {
    isStarted = true;
    return [
      stop,
      api.subscribeToRequestOutcomes(handleRequestOutcome),
      network.subscribe(handleConnectionReport),
      appState.subscribe(handleAppState),
    ];
  }

  return { store, start };
}
