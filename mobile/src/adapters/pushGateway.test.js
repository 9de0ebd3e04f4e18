import { createPushGateway } from './pushGateway';

const EVENT = { type: 'statementPosted', id: 'statement-id' };

let sockets;
let getAccessToken;
let listener;
let onConnectionChange;
let gateway;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

const receiveMessage = (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) });
const dropConnection = (code = 1006) => sockets.at(-1).onclose({ code });

async function registerGateway() {
  const token = gateway.register({ onConnectionChange });
  await jest.advanceTimersByTimeAsync(0);
  return token;
}

async function measureReconnectDelayMs() {
  const startMs = Date.now();
  dropConnection();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  // Removes the jitter from the delays.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  getAccessToken = jest.fn(async ({ rejectedToken }) => (rejectedToken ? 'refreshed' : 'initial'));
  listener = jest.fn();
  onConnectionChange = jest.fn();
  gateway = createPushGateway({
    apiUrl: 'https://api.tilia.test/v1/',
    getAccessToken,
    createUuid: () => 'registration-token',
  });
  gateway.onMessage(listener);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('connects to /events below apiUrl', async () => {
  await registerGateway();

  expect(sockets[0].url).toBe('wss://api.tilia.test/v1/events');
});

it('sends the access token as the first message', async () => {
  await registerGateway();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"initial"}');
});

it('delivers every message except heartbeats', async () => {
  await registerGateway();

  [{ type: 'ready' }, { type: 'heartbeat' }, EVENT].forEach(receiveMessage);

  expect(listener.mock.calls).toEqual([[{ type: 'ready' }], [EVENT]]);
});

it('reports no connection until the server is ready', async () => {
  await registerGateway();

  sockets[0].onopen();
  dropConnection();

  expect(onConnectionChange).not.toHaveBeenCalled();
});

it.each([
  ['the socket closes', () => dropConnection()],
  ['the heartbeats stop', () => jest.advanceTimersByTime(50_000)],
])('reports a connection until %s', async (_description, loseConnection) => {
  await registerGateway();
  receiveMessage({ type: 'ready' });

  loseConnection();

  expect(onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

it('doubles the reconnect delay while the server drops each new connection', async () => {
  await registerGateway();
  const delaysMs = [];

  for (let attempt = 0; attempt < 3; attempt += 1) {
    receiveMessage({ type: 'ready' });
    delaysMs.push(await measureReconnectDelayMs());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000]);
});

it('resets the reconnect delay after a heartbeat', async () => {
  await registerGateway();
  await measureReconnectDelayMs();

  receiveMessage({ type: 'heartbeat' });

  expect(await measureReconnectDelayMs()).toBe(1000);
});

it.each([
  [4401, 'refreshed'],
  [1013, 'initial'],
])('reconnects after close code %i with the %s token', async (code, accessToken) => {
  await registerGateway();

  dropConnection(code);
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith(JSON.stringify({ accessToken }));
});

it('retries when getAccessToken rejects', async () => {
  getAccessToken.mockRejectedValueOnce(new Error('Network Error'));
  await registerGateway();

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(1);
});

it('replaces a socket whose handshake times out', async () => {
  await registerGateway();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('replaces a socket that receives no heartbeat', async () => {
  await registerGateway();
  receiveMessage({ type: 'ready' });

  await jest.advanceTimersByTimeAsync(51_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', async () => {
  await registerGateway();

  for (let count = 0; count < 10; count += 1) {
    receiveMessage({ type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(20_000);
  }

  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('closes the socket and does not reconnect after unregister', async () => {
  const token = await registerGateway();

  gateway.unregister(token);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it('opens no socket when unregister precedes the access token', async () => {
  gateway.unregister(gateway.register({ onConnectionChange }));

  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toEqual([]);
});
