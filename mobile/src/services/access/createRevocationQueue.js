import { Mutex } from 'async-mutex';

import { zSessionTokens } from '../../api/generated/schemas';
import { SECRET_NAMES } from '../../constants/secretNames';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

export const REVOCATION_REQUEST = { method: 'delete', url: '/session', timeout: 5000 };

/** Revokes the sessions that the phone left while the server was unreachable. */
export function createRevocationQueue({ api, secrets }) {
  const queueMutex = new Mutex();
  let isRunning = false;
  let timeoutId;

  const readTokens = async () =>
    JSON.parse((await secrets.getItem(SECRET_NAMES.revocationQueue)) ?? '[]');

  const updateTokens = (update) =>
    queueMutex.runExclusive(async () => {
      const refreshTokens = update(await readTokens());
      await (refreshTokens.length > 0
        ? secrets.setItem(SECRET_NAMES.revocationQueue, JSON.stringify(refreshTokens))
        : secrets.deleteItem(SECRET_NAMES.revocationQueue));
    });

  // The successor of refreshToken is never used, so refreshToken stays valid for a retry.
  async function revokeToken(refreshToken) {
    try {
      const request = { method: 'post', url: '/session/refresh', data: { refreshToken } };
      const { accessToken } = zSessionTokens.parse((await api.requestPublic(request)).data);
      await api.requestWithToken(REVOCATION_REQUEST, accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    await updateTokens((refreshTokens) => refreshTokens.filter((token) => token !== refreshToken));
  }

  async function processQueue(failureCount) {
    try {
      for (const refreshToken of await readTokens()) await revokeToken(refreshToken);
    } catch {
      scheduleRetry(failureCount + 1);
    }
  }

  function scheduleRetry(failureCount) {
    clearTimeout(timeoutId);
    if (!isRunning) return;
    timeoutId = setTimeout(() => processQueue(failureCount), getRetryDelayMs(failureCount));
  }

  async function enqueueToken(refreshToken) {
    await updateTokens((refreshTokens) => [...refreshTokens, refreshToken]);
    scheduleRetry(0);
  }

  function start() {
    isRunning = true;
    processQueue(0);
    return [
      () => {
        isRunning = false;
        clearTimeout(timeoutId);
      },
    ];
  }

  return { start, enqueueToken, clearQueue: () => updateTokens(() => []) };
}
