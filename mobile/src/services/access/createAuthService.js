import { zRegistration } from '../../api/generated/schemas';

/**
 * The flows that change both the session and the lock. `pendingSignIn` is a sign-in for which the
 * previous services erased another account's data.
 */
export function createAuthService({ api, session, lock, biometricUnlock, pendingSignIn }) {
  /** Whether the phone holds data that `account` has not proved to be its own. */
  function hasForeignData(account) {
    const owner = session.store.getState().account;
    if (owner) return owner.id !== account?.id;
    // Data entered on a rooted phone has no owning account, so only its PIN proves ownership.
    const { hasPin, status } = lock.store.getState();
    return hasPin && status !== 'unlocked';
  }

  function assertDataOwnership(account) {
    if (hasForeignData(account)) {
      throw new Error(`The local data does not belong to account.id=${account?.id}`);
    }
  }

  async function completeSignIn({ account, tokens }) {
    assertDataOwnership(account);
    await session.revokeSession();
    await session.saveSession({ account, tokens });
    if (lock.store.getState().status === 'unlocked') return;
    await biometricUnlock.disableBiometrics();
    lock.allowPinSetup();
  }

  /** Starts the health record on a rooted phone that holds no data. */
  function continueWithoutAccount() {
    assertDataOwnership(null);
    lock.allowPinSetup();
  }

  async function signOut() {
    await session.revokeSession();
    await Promise.all([session.clearSession(), lock.removePin()]);
  }

  async function load() {
    await session.restoreState();
    await lock.restoreState();
    if (pendingSignIn) await completeSignIn(pendingSignIn);
  }

  return {
    load,
    requestLetter: async (details) =>
      zRegistration.parse(await session.postCredentials('/register', details)),
    requestActivation: (accessData) => session.requestSession('/activate', accessData),
    requestSignIn: (credentials) => session.requestSession('/login', credentials),
    hasForeignData,
    completeSignIn,
    cancelSignIn: session.revokePendingSession,
    continueWithoutAccount,
    changePassword: (data) => api.request({ method: 'post', url: '/account/password', data }),
    signOut,
  };
}
