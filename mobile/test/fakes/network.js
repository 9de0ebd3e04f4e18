/** Returns `adapters` with transports that fail while `network` reports no connection. */
export function withAirplaneMode(adapters) {
  let isConnected;
  adapters.network.subscribe((value) => {
    isConnected = value;
  });
  const wrapTransport = (transport) => (config) =>
    isConnected ? transport(config) : Promise.reject(new Error('Network Error'));
  return {
    ...adapters,
    httpTransport: wrapTransport(adapters.httpTransport),
    binaryHttpTransport: wrapTransport(adapters.binaryHttpTransport),
  };
}
