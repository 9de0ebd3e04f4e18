import { createDeviceStatus } from './createDeviceStatus';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { createApiClient } from '../api/createApiClient';

let api;
let appState;
let network;
let server;
let store;
let cleanupFunctions;

const getProbeCount = () => server.history.get.filter(({ url }) => url === '/health').length;
const stopService = () => cleanupFunctions.forEach((cleanUp) => cleanUp());

async function emitSignal(signal, value) {
  signal.emit(value);
  await jest.advanceTimersByTimeAsync(0);
}

async function loseConnection() {
  server.onGet('/health').networkError();
  await emitSignal(network, false);
}

beforeEach(() => {
  jest.useFakeTimers();
  ({ appState, network, server } = createFakeAdapters());
  api = createApiClient({ httpTransport: server.adapter() });
  const deviceStatus = createDeviceStatus({ api, appState, network });
  store = deviceStatus.store;
  cleanupFunctions = deviceStatus.start();
});

afterEach(() => {
  stopService();
  jest.useRealTimers();
});

describe('while the phone reports a connection', () => {
  it('stays online after a failed request', async () => {
    server.onGet('/account').networkError();

    await expect(api.requestPublic({ url: '/account' })).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().isOnline).toBe(true);
  });

  it('sends no probe after a failed request', async () => {
    server.onGet('/account').networkError();

    await expect(api.requestPublic({ url: '/account' })).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getProbeCount()).toBe(0);
  });

  it('ignores the failure of a probe from before that report', async () => {
    server.onGet('/health').networkError();
    network.emit(false);

    await emitSignal(network, true);

    expect(store.getState().isOnline).toBe(true);
  });
});

describe('a stale report of no connection', () => {
  it.each([200, 503])('changes nothing when the probe gets status=%i', async (status) => {
    const listener = jest.fn();
    store.subscribe(listener);
    server.onGet('/health').reply(status);

    await emitSignal(network, false);

    expect(listener).not.toHaveBeenCalled();
  });

  it('leads to offline once requests fail', async () => {
    await emitSignal(network, false);
    server.onAny().networkError();

    await expect(api.requestPublic({ url: '/account' })).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().isOnline).toBe(false);
  });
});

describe('after a lost connection', () => {
  beforeEach(loseConnection);

  it('is offline', () => {
    expect(store.getState().isOnline).toBe(false);
  });

  it('probes with backoff', async () => {
    await jest.advanceTimersByTimeAsync(15_000);

    // At once, and after delays of at most 1, 2, 4 and 8 seconds.
    expect(getProbeCount()).toBe(5);
  });

  it('is online within 45 seconds of an unreported reconnection', async () => {
    await jest.advanceTimersByTimeAsync(600_000);
    server.onGet('/health').reply(200);

    await jest.advanceTimersByTimeAsync(45_000);

    expect(store.getState().isOnline).toBe(true);
  });

  it('is online when the phone reports a connection', () => {
    network.emit(true);

    expect(store.getState().isOnline).toBe(true);
  });

  it('is online after a response to any request', async () => {
    await expect(api.requestPublic({ url: '/unknown' })).rejects.toMatchObject({ status: 404 });

    expect(store.getState().isOnline).toBe(true);
  });

  it('probes at once on a return to the foreground', async () => {
    await emitSignal(appState, false);
    server.onGet('/health').reply(200);

    await emitSignal(appState, true);

    expect(store.getState().isOnline).toBe(true);
  });

  it.each([
    ['in the background', () => appState.emit(false)],
    ['after the service stops', stopService],
  ])('repeats no probe %s', async (_condition, applyCondition) => {
    applyCondition();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getProbeCount()).toBe(1);
  });
});
