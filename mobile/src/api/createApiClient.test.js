import { createApiClient } from './createApiClient';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { SECRET_NAMES } from '../constants/secretNames';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

let api;
let secrets;
let server;
let refusalListener;

const getAccount = () => api.request({ url: '/account' });

beforeEach(async () => {
  const adapters = createFakeAdapters();
  ({ server, secureStore: secrets } = adapters);
  api = createApiClient({ ...adapters, apiUrl: adapters.config.apiUrl, secrets });
  refusalListener = jest.fn();
  api.subscribeToSessionRefusal(refusalListener);
  await api.setTokens({ accessToken: 'expired-access', refreshToken: 'old-refresh' });
  server
    .onGet('/account')
    .reply(({ headers }) => [headers.Authorization === 'Bearer new-access' ? 200 : 401]);
});

afterEach(() => jest.useRealTimers());

it('refreshes once for all requests that got a 401', async () => {
  server.onPost('/session/refresh').reply(200, NEW_TOKENS);

  const responses = await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(server.history.post).toHaveLength(1);
});

it('stores the rotated refresh token', async () => {
  server.onPost('/session/refresh').reply(200, NEW_TOKENS);

  await getAccount();

  expect(await secrets.getItem(SECRET_NAMES.refreshToken)).toBe('new-refresh');
});

it('ends the session when the refresh is refused', async () => {
  server.onPost('/session/refresh').reply(401, { code: 'invalid_token' });

  await expect(getAccount()).rejects.toMatchObject({ status: 401 });

  expect(refusalListener).toHaveBeenCalledTimes(1);
  expect(await secrets.getItem(SECRET_NAMES.refreshToken)).toBeNull();
});

it.each([
  ['a network error', (handler) => handler.networkError()],
  ['a timeout', (handler) => handler.timeout()],
  ['a 429 response', (handler) => handler.reply(429)],
  ['a 503 response', (handler) => handler.reply(503)],
])('keeps the session when the refresh fails with %s', async (_name, failRequest) => {
  failRequest(server.onPost('/session/refresh'));

  await expect(getAccount()).rejects.toMatchObject({ isPermanent: false });

  expect(refusalListener).not.toHaveBeenCalled();
});

it("does not report a refresh's 404 as a refusal of the waiting request", async () => {
  server.onPost('/session/refresh').reply(404);

  await expect(getAccount()).rejects.toMatchObject({ isPermanent: false });
});

it('discards the tokens of a refresh that ends after sign-out', async () => {
  server.onPost('/session/refresh').reply(async () => {
    await api.clearTokens();
    return [200, NEW_TOKENS];
  });

  await expect(getAccount()).rejects.toMatchObject({ status: 401 });

  expect(await secrets.getItem(SECRET_NAMES.refreshToken)).toBeNull();
});

it('reads the error code from the body of a failed download', async () => {
  const body = new TextEncoder().encode('{"code":"not_found","detail":"No such file"}');
  const rejectRequest = async (config) => {
    throw {
      response: {
        status: 404,
        data: body,
        headers: { 'content-type': 'application/json' },
        config,
      },
    };
  };
  const binaryApi = createApiClient({ binaryHttpTransport: rejectRequest, secrets });
  await binaryApi.setTokens(NEW_TOKENS);

  await expect(binaryApi.downloadBytes('/file')).rejects.toMatchObject({ code: 'not_found' });
});

it('fails a download whose transport never settles', async () => {
  jest.useFakeTimers();
  server.onGet('/file').reply(() => new Promise(() => {}));

  const outcome = api.downloadBytes('/file').catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject({ code: 'network_unreachable' });
});
