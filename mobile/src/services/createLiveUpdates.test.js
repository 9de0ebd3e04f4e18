import { waitFor } from '@testing-library/react-native';

import { launchServices, launchSignedInServices } from '../../test/launchServices';

const EVENT = { type: 'statementPosted', id: 'statement-id' };

function collectEvent({ adapters, liveUpdates }) {
  const events = [];
  liveUpdates.subscribe((event) => events.push(event));
  adapters.pushGateway.emit(EVENT);
  return events;
}

afterEach(() => jest.useRealTimers());

it('delivers events after the sign-in', async () => {
  expect(collectEvent(await launchSignedInServices())).toEqual([EVENT]);
});

it('does not register before the sign-in', async () => {
  expect(collectEvent(await launchServices())).toEqual([]);
});

it.each([
  ['in the background', ({ adapters }) => adapters.appState.emit(false)],
  ['while offline', ({ adapters }) => adapters.network.emit(false)],
  ['when the services stop', ({ lifecycle }) => lifecycle.stop()],
])('unregisters %s', async (_description, interrupt) => {
  const services = await launchSignedInServices();

  interrupt(services);

  await waitFor(() => expect(collectEvent(services)).toEqual([]));
});

it('registers again in the foreground', async () => {
  const services = await launchSignedInServices();
  services.adapters.appState.emit(false);

  services.adapters.appState.emit(true);

  expect(collectEvent(services)).toEqual([EVENT]);
});

it.each([
  [true, 'after the gateway connects', () => {}],
  [false, 'after it disconnects', ({ pushGateway }) => pushGateway.setConnected(false)],
  [false, 'in the background', ({ appState }) => appState.emit(false)],
])('reports isConnected=%s %s', async (isConnected, _description, changeState) => {
  const { adapters, liveUpdates } = await launchSignedInServices();

  changeState(adapters);

  expect(liveUpdates.store.getState()).toEqual({ isConnected });
});

describe('without a connection', () => {
  let adapters;
  let listener;

  beforeEach(async () => {
    const services = await launchSignedInServices();
    jest.useFakeTimers();
    adapters = services.adapters;
    listener = jest.fn();
    services.liveUpdates.subscribe(listener);
    adapters.pushGateway.setConnected(false);
  });

  afterEach(() => jest.restoreAllMocks());

  it("emits 'ready' after 5 seconds", async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(listener.mock.calls).toEqual([[{ type: 'ready' }]]);
  });

  it.each([
    [15, 0],
    [30, 1],
  ])('repeats it every %i seconds for a jitter of %i', async (intervalSeconds, jitter) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);

    await jest.advanceTimersByTimeAsync(5000 + 4 * intervalSeconds * 1000);

    expect(listener).toHaveBeenCalledTimes(5);
  });

  it('polls for a registration that never connects', async () => {
    adapters.appState.emit(false);
    adapters.appState.emit(true);

    await jest.advanceTimersByTimeAsync(5000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['once the gateway connects', () => adapters.pushGateway.setConnected(true)],
    ['in the background', () => adapters.appState.emit(false)],
  ])('stops polling %s', async (_description, stopPolling) => {
    await jest.advanceTimersByTimeAsync(5000);

    stopPolling();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
