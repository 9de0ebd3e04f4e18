import { zRegistration } from '../../api/generated/schemas';
import { normalizeIdentifier } from '../../domain/normalizeInput';

// A contract has one account at a time, and one that replaces a deleted account may have a new id.
const isSameContract = (first, second) =>
  normalizeIdentifier(first.policyNumber) === normalizeIdentifier(second.policyNumber);

/**
 * The flows that change both the session and the lock. `pendingSignIn` is a sign-in for which the
 * previous services erased another account's data.
 */
export function createAuthService({ api, session, lock, biometricUnlock, pendingSignIn }) {
  let hasInterruptedActivation = false;

  const requestSignIn = (credentials) => session.requestSession('/login', credentials);

  // An activation whose response was lost has consumed the code and set the password.
  async function requestActivation(accessData) {
    try {
      return await session.requestSession('/activate', accessData);
    } catch (error) {
      if (error.code === 'network_unreachable' || error.status >= 500)
        hasInterruptedActivation = true;
      if (error.code !== 'invalid_activation_code' || !hasInterruptedActivation) throw error;
      const { userId, password } = accessData;
      return requestSignIn({ userId, password }).catch(() => Promise.reject(error));
    }
  }

  /** Whether the phone holds data that `account` has not proved to be its own. */
  function hasOtherAccountData(account) {
    const { account: owner, wasAccountLost } = session.store.getState();
    if (owner) return !account || !isSameContract(owner, account);
    // Data entered on a rooted phone has no owning account, so only its PIN proves ownership.
    // The same holds for data whose account is unreadable.
    const { hasPin, status } = lock.store.getState();
    return (hasPin || wasAccountLost) && status !== 'unlocked';
  }

  function assertDataOwnership(account) {
    if (hasOtherAccountData(account)) {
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
    await session.clearSession();
    await lock.removePin();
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
    requestActivation,
    requestSignIn,
    hasOtherAccountData,
    completeSignIn,
    cancelSignIn: session.revokePendingSession,
    continueWithoutAccount,
    changePassword: (data) => api.request({ method: 'post', url: '/account/password', data }),
    signOut,
    /** Keeps the PIN and the record, which then belongs to no account. */
    leaveDeletedAccount: session.forgetAccount,
  };
}
