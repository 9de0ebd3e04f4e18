import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { buildMailbox } from '../test/factories/mailbox';
import { serveSubmissions } from '../test/factories/submissions';
import { buildPrescription, buildScheduledVisit } from '../test/factories/visits';
import { createFakeAdapters } from '../test/fakes/createFakeAdapters';
import { createFakeSyncServer } from '../test/fakes/syncServer';
import { launchSignedInServices } from '../test/launchServices';
import { renderApp } from '../test/renderApp';
import { SYNC_KEY } from '../test/syncDevices';

const MINUTE_MS = 60_000;
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const buildPage = (items) => ({ items, nextCursor: null });

function mockHomeRoutes(server) {
  server.onGet('/mailbox').reply(200, buildMailbox());
  server.onGet('/statements/summary').reply(200, { unreadCount: 0, years: [], unlinkedItems: [] });
  server.onGet('/statements').reply(200, buildPage([]));
  serveSubmissions({ adapters: { server } }, []);
  server.onGet('/visits').reply(200, buildPage([buildScheduledVisit()]));
  server.onGet('/prescriptions').reply(200, buildPage([buildPrescription()]));
}

/** Returns a transport that appends each URL to `urls` and refuses an expired access token. */
function createRecordingTransport(server, urls) {
  const refusingServer = new MockAdapter(axios.create());
  refusingServer.onAny().reply(401, { code: 'invalid_token', detail: 'The token has expired' });
  let tokenIssuedAt = Date.now();

  return (config) => {
    urls.push(config.url);
    if (config.url === '/session/refresh') tokenIssuedAt = Date.now();
    const isExpired = Date.now() - tokenIssuedAt > ACCESS_TOKEN_LIFETIME_MS;
    return (isExpired ? refusingServer : server).adapter()(config);
  };
}

async function advanceMinutes(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  }
}

/** Renders Home with sync on. `urls` collects the requests that follow the launch. */
async function renderIdleHome() {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:00:00Z'), advanceTimers: true });
  const urls = [];
  const adapters = createFakeAdapters();
  mockHomeRoutes(adapters.server);
  createFakeSyncServer().connect(adapters.server);
  const transport = createRecordingTransport(adapters.server, urls);
  const services = await launchSignedInServices({
    adapters: { ...adapters, httpTransport: transport, binaryHttpTransport: transport },
  });
  await services.sync.enable(SYNC_KEY);
  // The idle lock would end all requests after 15 minutes.
  services.idleLock.suspendTimer();
  await renderApp(services);
  await screen.findByRole('tab', { name: /Home/, selected: true });
  await advanceMinutes(1);
  urls.length = 0;
  return { ...adapters, services, urls };
}

afterEach(() => jest.useRealTimers());

it('makes at most 12 requests in an hour while the WebSocket is up', async () => {
  const { services, urls } = await renderIdleHome();

  await advanceMinutes(60);

  expect(services.liveUpdates.store.getState().isConnected).toBe(true);
  expect(urls.length).toBeLessThanOrEqual(12);
});

it('polls the lists and the cloud copy while the WebSocket is down', async () => {
  const { pushGateway, urls } = await renderIdleHome();

  pushGateway.setConnected(false);
  await advanceMinutes(1);

  expect(urls).toEqual(
    expect.arrayContaining([
      '/visits',
      '/prescriptions',
      '/submissions/changes',
      '/statements/summary',
      expect.stringMatching(/^\/sync\//),
    ]),
  );
});

it.each([
  ['doctorReady', '/visits'],
  ['prescriptionIssued', '/prescriptions'],
])('repeats the refetch after a %s event until %s responds', async (type, url) => {
  const { pushGateway, server, urls } = await renderIdleHome();
  server.onGet(url).networkError();
  await act(async () => pushGateway.emit({ type, id: 'changed-id' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  mockHomeRoutes(server);

  await advanceMinutes(5);

  expect(urls.filter((requestedUrl) => requestedUrl === url)).toHaveLength(2);
});
