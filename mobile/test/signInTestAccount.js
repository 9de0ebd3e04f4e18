import { buildAccount } from './factories/account';

export const TEST_PIN = '482916';
export const TEST_CREDENTIALS = { userId: 'TESTUSER', password: 'test-password-1' };

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

/** Makes the mock server accept any credentials as those of the test account. */
export function mockAccountRoutes(server, accountOverrides) {
  server.onPost('/login').reply(200, TOKENS);
  server.onPost('/activate').reply(200, TOKENS);
  server.onPost('/session/refresh').reply(200, TOKENS);
  server.onDelete('/session').reply(204);
  server.onGet('/account').reply(200, buildAccount(accountOverrides));
}

export async function signInTestAccount({ adapters, auth, lock }, accountOverrides) {
  mockAccountRoutes(adapters.server, accountOverrides);
  await auth.completeSignIn(await auth.requestSignIn(TEST_CREDENTIALS));
  await lock.setPin(TEST_PIN);
  lock.unlockApp();
}

/** Enters the PIN if the app asks for it. */
export async function unlockTestDevice({ lock }) {
  if (lock.store.getState().status === 'locked') await lock.unlockWithPin(TEST_PIN);
}
