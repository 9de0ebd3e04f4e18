import { createStore } from 'zustand/vanilla';

import { zAccount, zSessionTokens } from '../../api/generated/schemas';
import { SECRET_NAMES } from '../../constants/secretNames';

const ACCOUNT_ROW = { collection: 'session', id: 'account' };

export function createSessionService({ api, storage }) {
  const store = createStore(() => ({
    /** @type {'signedOut' | 'signedIn' | 'refused'} */
    status: 'signedOut',
    /** @type {import('zod').infer<typeof zAccount> | null} */
    account: null,
  }));

  async function load() {
    const account = await storage.readRow(ACCOUNT_ROW.collection, ACCOUNT_ROW.id);
    const refreshToken = await storage.secrets.getItem(SECRET_NAMES.refreshToken);
    store.setState({ account, status: account && refreshToken ? 'signedIn' : 'signedOut' });
  }

  const start = () => [api.subscribeToSessionRefusal(() => store.setState({ status: 'refused' }))];

  async function signIn(credentials) {
    const loginResponse = await api.requestPublic({
      method: 'post',
      url: '/login',
      data: credentials,
    });
    const tokens = zSessionTokens.parse(loginResponse.data);
    const accountResponse = await api.requestWithToken({ url: '/account' }, tokens.accessToken);
    const account = zAccount.parse(accountResponse.data);
    await storage.commit({ puts: [{ ...ACCOUNT_ROW, value: account }] });
    await api.setTokens(tokens);
    store.setState({ account, status: 'signedIn' });
  }

  return { store, load, start, signIn };
}
