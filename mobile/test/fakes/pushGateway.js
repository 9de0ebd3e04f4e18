/** `emit({ type, id })` delivers a message, provided that the app is registered. */
export function createFakePushGateway() {
  const listeners = new Set();
  let isRegistered = false;

  return {
    register() {
      isRegistered = true;
      return 'registration-token';
    },
    unregister() {
      isRegistered = false;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(message) {
      if (isRegistered) listeners.forEach((listener) => listener(message));
    },
  };
}
