import { relaunchAsRooted, relaunchServices } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { mockAccountRoutes } from '../../../test/signInTestAccount';
import { SECRET_NAMES } from '../../constants/secretNames';

const MAX_RETRY_DELAY_MS = 45_000;

let services, server;

const hasQueuedToken = () => services.adapters.secureStore.items.has(SECRET_NAMES.revocationQueue);

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  services = await launchSignedInServices();
  server = services.adapters.server;
  server.onDelete('/session').networkError();
  await services.auth.signOut();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  mockAccountRoutes(server);
  server.resetHistory();
});
afterEach(() => jest.useRealTimers());

it('revokes the session once the server is reachable', async () => {
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(server.history.delete).toMatchObject([{ url: '/session' }]);
  expect(hasQueuedToken()).toBe(false);
});

it('revokes the session after a restart', async () => {
  await relaunchServices(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.history.delete).toMatchObject([{ url: '/session' }]);
});

it('discards a token that the server refuses', async () => {
  server.onPost('/session/refresh').reply(401, { code: 'invalid_token' });

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(hasQueuedToken()).toBe(false);
});

it('discards the token on a rooted phone', async () => {
  await relaunchAsRooted(services);

  expect(hasQueuedToken()).toBe(false);
});
