import { buildAccount } from './factories/account';

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

export async function signInTestAccount({ adapters, session }, accountOverrides) {
  adapters.server.onPost('/login').reply(200, TOKENS);
  adapters.server.onPost('/session/refresh').reply(200, TOKENS);
  adapters.server.onGet('/account').reply(200, buildAccount(accountOverrides));
  await session.signIn({ userId: 'TESTUSER', password: 'test-password-1' });
}

export async function unlockTestDevice({ lock }) {
  lock.store.setState({ status: 'unlocked' });
}
