import { getRetryDelayMs } from '../utils/getRetryDelayMs';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 20 s. A socket whose peer has vanished fires no close event.
const HEARTBEAT_TIMEOUT_MS = 50_000;

/** Keeps an authenticated WebSocket to `url` open until the returned function is called. */
function maintainConnection({ url, getAccessToken, onMessage, onConnectionChange }) {
  let socket = null;
  let timeoutId;
  let failureCount = 0;
  let rejectedToken;
  let isConnected = false;
  let isStopped = false;

  function setConnected(value) {
    if (isConnected === value) return;
    isConnected = value;
    onConnectionChange(value);
  }

  function restartTimer(onTimeout, delayMs) {
    clearTimeout(timeoutId);
    if (!isStopped) timeoutId = setTimeout(onTimeout, delayMs);
  }

  function closeSocket() {
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    closeSocket();
    restartTimer(openConnection, getRetryDelayMs(failureCount));
    failureCount += 1;
    setConnected(false);
  }

  function handleMessage({ data }) {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    const message = JSON.parse(data);
    // 'ready' does not reset the backoff: a server that drops each new connection sends it too.
    if (message.type === 'ready') setConnected(true);
    else failureCount = 0;
    if (message.type !== 'heartbeat') onMessage(message);
  }

  function openSocket(accessToken) {
    if (isStopped) return;
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) rejectedToken = accessToken;
      scheduleReconnect();
    };
    restartTimer(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
  }

  function openConnection() {
    getAccessToken({ rejectedToken }).then(openSocket).catch(scheduleReconnect);
  }

  openConnection();
  return function stopConnection() {
    isStopped = true;
    clearTimeout(timeoutId);
    closeSocket();
  };
}

/**
 * @typedef {object} PushGateway
 * @property {(options: { onConnectionChange: (isConnected: boolean) => void }) => string} register
 *   Starts the delivery and returns the registration's token. A registration begins disconnected.
 * @property {(token: string) => void} unregister
 * @property {(listener: (message: { type: string, id?: string }) => void) => () => void} onMessage
 *   A message of type 'ready' follows every gap in which others may have been lost.
 */

/** @returns {PushGateway} A gateway on the API's WebSocket. */
export function createPushGateway({ apiUrl, getAccessToken, createUuid }) {
  const listeners = new Set();
  const stopFunctionsByToken = new Map();

  return {
    register({ onConnectionChange }) {
      const token = createUuid();
      const stopConnection = maintainConnection({
        url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`,
        getAccessToken,
        onConnectionChange,
        onMessage: (message) => listeners.forEach((listener) => listener(message)),
      });
      stopFunctionsByToken.set(token, stopConnection);
      return token;
    },
    unregister(token) {
      stopFunctionsByToken.get(token)();
      stopFunctionsByToken.delete(token);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
