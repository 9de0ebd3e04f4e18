/** Receives the server's events for as long as the server is available. */
export function createLiveUpdates({ api, config, createPushGateway, crypto, serverAccess }) {
  const pushGateway = createPushGateway({
    apiUrl: config.apiUrl,
    getAccessToken: api.getAccessToken,
    createUuid: crypto.createUuid,
  });
  let registrationToken = null;

  function updateRegistration({ isAvailable }) {
    if (registrationToken) pushGateway.unregister(registrationToken);
    registrationToken = isAvailable ? pushGateway.register() : null;
  }

  function start() {
    updateRegistration(serverAccess.store.getState());
    return [
      serverAccess.store.subscribe(updateRegistration),
      () => updateRegistration({ isAvailable: false }),
    ];
  }

  return {
    start,
    /** Calls `listener({ type, id })` for each event, and with type 'ready' after each connect. */
    subscribe: (listener) => pushGateway.onMessage(listener),
  };
}
