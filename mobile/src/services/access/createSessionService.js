import { createStore } from 'zustand/vanilla';

import { REVOCATION_REQUEST, createRevocationQueue } from './createRevocationQueue';
import { zAccount, zSessionTokens } from '../../api/generated/schemas';
import { parseResponse } from '../../api/parseResponse';
import { SECRET_NAMES } from '../../constants/secretNames';
import { isDenialCode } from '../../domain/access/denials';
import { AppError } from '../../utils/AppError';

const COLLECTION = 'session';
// The account is stored twice, because nothing else on the phone names the owner of the data.
const ACCOUNT_ROWS = ['account', 'accountCopy'].map((id) => ({ collection: COLLECTION, id }));
const SIGN_OUT_ROW = { collection: COLLECTION, id: 'signOut' };
const DENIAL_ROW = { collection: COLLECTION, id: 'denial' };

/**
 * @typedef {import('zod').infer<typeof zAccount>} Account
 * @typedef {{ account: Account, tokens: import('zod').infer<typeof zSessionTokens> }} PendingSignIn
 *   A server session of which nothing is stored on the phone yet.
 */

const buildAccountPuts = (account) => ACCOUNT_ROWS.map((row) => ({ ...row, value: account }));

/** The server session, and the account that owns the local data. */
export function createSessionService({ api, storage, deviceIntegrity }) {
  const revocationQueue = createRevocationQueue({ api, secrets: storage.secrets });
  const store = createStore(() => ({
    /** @type {'signedOut' | 'signedIn' | 'refused' | 'blocked'} 'blocked' on a rooted phone. */
    status: 'signedOut',
    /** @type {'account_locked' | 'abroad_only' | null} The server's reason for 'refused'. */
    denialCode: null,
    /** @type {Account | null} */
    account: null,
    /** Whether the phone had an account when it launched, of which no row was readable. */
    wasAccountLost: false,
    /** The sign-ins since launch. */
    signInCount: 0,
  }));

  const readRow = ({ collection, id }) => storage.readRow(collection, id);
  const readRefreshToken = () => storage.secrets.getItem(SECRET_NAMES.refreshToken);
  const hasRefreshToken = async () => Boolean(await readRefreshToken());

  async function readStatus(account) {
    if (await deviceIntegrity.isRooted()) return 'blocked';
    if (!account || (await readRow(SIGN_OUT_ROW))) return 'signedOut';
    return (await hasRefreshToken()) ? 'signedIn' : 'refused';
  }

  async function readAccount() {
    const values = await Promise.all(ACCOUNT_ROWS.map(readRow));
    const account = values.find(Boolean) ?? null;
    // A full disk must not prevent the launch. The next one writes the missing row.
    if (account && values.includes(null)) {
      await Promise.allSettled([storage.commit({ puts: buildAccountPuts(account) })]);
    }
    return account;
  }

  const hasDamagedRow = () =>
    storage.damageStore.getState().rows.some((row) => row.collection === COLLECTION);

  async function restoreState() {
    const account = await readAccount();
    const status = await readStatus(account);
    if (status === 'blocked') await Promise.all([api.clearTokens(), revocationQueue.clearQueue()]);
    const denialCode = status === 'refused' ? await readRow(DENIAL_ROW) : null;
    store.setState({ account, status, denialCode, wasAccountLost: !account && hasDamagedRow() });
  }

  /** Ends the session, because the server denies its account access with `denialCode`. */
  async function saveDenial(denialCode) {
    store.setState({ status: 'refused', denialCode });
    await api.clearTokens();
    await storage.commit({ puts: [{ ...DENIAL_ROW, value: denialCode }], deletes: [SIGN_OUT_ROW] });
  }

  async function handleRefusal(errorCode) {
    if (store.getState().status !== 'signedIn') return;
    // After a failed write, the next launch shows a refusal without its reason.
    if (isDenialCode(errorCode)) await Promise.allSettled([saveDenial(errorCode)]);
    else store.setState({ status: 'refused' });
  }

  const start = () => [api.subscribeToSessionRefusal(handleRefusal), ...revocationQueue.start()];

  async function postCredentials(url, data) {
    if (store.getState().status === 'blocked') {
      throw new AppError('device_rooted', `POST ${url} is blocked on a rooted device`);
    }
    const response = await api.requestPublic({ method: 'post', url, data });
    return response.data;
  }

  /** Asks the server for the account of the stored session, unless that session has ended. */
  async function recoverLostAccount() {
    if (store.getState().account || !(await hasRefreshToken())) return;
    try {
      await saveAccount(await api.requestJson(zAccount, { url: '/account' }));
    } catch (error) {
      if (error.status !== 401) throw error;
    }
  }

  /** @returns {Promise<PendingSignIn>} */
  async function requestSession(url, credentials) {
    await recoverLostAccount();
    const tokens = zSessionTokens.parse(await postCredentials(url, credentials));
    const response = await api.requestWithToken({ url: '/account' }, tokens.accessToken);
    return { account: parseResponse(zAccount, response.data), tokens };
  }

  /** @param {PendingSignIn} pendingSignIn */
  async function saveSession({ account, tokens }) {
    await storage.commit({ puts: buildAccountPuts(account), deletes: [SIGN_OUT_ROW, DENIAL_ROW] });
    await api.setTokens(tokens);
    store.setState(({ signInCount }) => ({
      account,
      status: 'signedIn',
      denialCode: null,
      signInCount: signInCount + 1,
    }));
  }

  async function saveAccount(account) {
    await storage.commit({ puts: buildAccountPuts(account) });
    store.setState({ account });
  }

  async function clearSession() {
    await api.clearTokens();
    await storage.commit({ puts: [{ ...SIGN_OUT_ROW, value: true }] });
    store.setState({ status: 'signedOut', denialCode: null });
  }

  async function forgetAccount() {
    // The status changes first, so that an account refresh in progress stores nothing.
    store.setState({ status: 'signedOut' });
    await api.clearTokens();
    await storage.commit({ deletes: [...ACCOUNT_ROWS, DENIAL_ROW] });
    store.setState({ account: null, denialCode: null, wasAccountLost: false });
  }

  async function revokeSession() {
    if (store.getState().status !== 'signedIn') return;
    try {
      await api.request(REVOCATION_REQUEST);
    } catch {
      // A refused refresh has deleted the token, and its session is over.
      const refreshToken = await readRefreshToken();
      if (refreshToken) await revocationQueue.enqueueToken(refreshToken);
    }
  }

  async function revokePendingSession({ tokens }) {
    try {
      await api.requestWithToken(REVOCATION_REQUEST, tokens.accessToken);
    } catch {
      await revocationQueue.enqueueToken(tokens.refreshToken);
    }
  }

  /** Whether a sign-in can prove ownership of the local data. */
  function canOwnerSignIn() {
    const { account, status } = store.getState();
    return account !== null && status !== 'blocked';
  }

  return {
    store,
    start,
    restoreState,
    postCredentials,
    requestSession,
    saveSession,
    saveAccount,
    saveDenial,
    clearSession,
    forgetAccount,
    revokeSession,
    revokePendingSession,
    canOwnerSignIn,
  };
}
