import { Mutex } from 'async-mutex';

import { ApiError } from '../../api/ApiError';
import { zAccount } from '../../api/generated/schemas';

/** Keeps the stored account current, and the language of its e-mails equal to the app's. */
export function createAccountRefresh({
  api,
  crashReporter,
  liveUpdates,
  localization,
  serverAccess,
  session,
}) {
  const { i18n } = localization;
  const refreshMutex = new Mutex();

  async function fetchAccount() {
    const account = await api.requestJson(zAccount, { url: '/account' });
    const { language } = i18n;
    if (account.language === language) return account;
    return api.requestJson(zAccount, { method: 'patch', url: '/account', data: { language } });
  }

  // A failed refresh is repeated when the server next becomes available.
  const refreshAccount = () =>
    refreshMutex.runExclusive(async () => {
      if (!serverAccess.store.getState().isAvailable) return;
      try {
        const account = await fetchAccount();
        if (session.store.getState().status === 'signedIn') await session.saveAccount(account);
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.recordError('account_refresh', error);
      }
    });

  function handleEvent({ type }) {
    if (type === 'contractUpdated' || type === 'ready') refreshAccount();
  }

  function start() {
    i18n.on('languageChanged', refreshAccount);
    return [
      serverAccess.store.subscribe(refreshAccount),
      liveUpdates.subscribe(handleEvent),
      () => i18n.off('languageChanged', refreshAccount),
    ];
  }

  return { start, refreshAccount };
}
