/**
 * `emit({ type, id })` delivers a message, provided that the app is registered and connected.
 * A registration is connected at once, until `setConnected(false)`.
 */
export function createFakePushGateway() {
  const listeners = new Set();
  let registration = null;
  let isConnected = true;

  return {
    register(options) {
      registration = options;
      if (isConnected) registration.onConnectionChange(true);
      return 'registration-token';
    },
    unregister() {
      registration = null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(message) {
      if (registration && isConnected) listeners.forEach((listener) => listener(message));
    },
    setConnected(value) {
      isConnected = value;
      registration?.onConnectionChange(value);
    },
  };
}
