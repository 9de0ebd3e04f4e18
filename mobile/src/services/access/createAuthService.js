import { zRegistration } from '../../api/generated/schemas';
import { isSameContract } from '../../domain/access/contracts';
import { isDenialCode } from '../../domain/access/denials';
import { normalizeIdentifier } from '../../domain/normalizeInput';
import { AppError } from '../../utils/AppError';

const PASSWORD_CHANGE_ATTEMPT_COUNT = 2;

const isOutcomeUnknown = (error) => error.code === 'network_unreachable' || error.status >= 500;

/**
 * The flows that change both the session and the lock. `pendingSignIn` is a sign-in for which the
 * previous services erased another account's data.
 */
export function createAuthService({ api, session, lock, biometricUnlock, pendingSignIn }) {
  let mayBeActivated = false;
  let mayHaveChangedPassword = false;

  async function startPinSetup() {
    if (lock.store.getState().status === 'unlocked') return;
    await biometricUnlock.disableBiometrics();
    lock.allowPinSetup();
  }

  /**
   * The server denies access only after it has verified the password. A denial for the owner's
   * user ID therefore proves ownership: it opens the local data, and still rejects.
   */
  async function requestSignIn(credentials) {
    try {
      return await session.requestSession('/login', credentials);
    } catch (error) {
      const { account: owner } = session.store.getState();
      if (isDenialCode(error.code) && owner?.userId === normalizeIdentifier(credentials.userId)) {
        await session.saveDenial(error.code);
        await startPinSetup();
      }
      throw error;
    }
  }

  // An activation whose response was lost has consumed the code and set the password.
  async function requestActivation(accessData) {
    try {
      return await session.requestSession('/activate', accessData);
    } catch (error) {
      if (isOutcomeUnknown(error)) mayBeActivated = true;
      if (error.code !== 'invalid_activation_code' || !mayBeActivated) throw error;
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
    await startPinSetup();
  }

  async function postPasswordChange(passwords) {
    try {
      await api.request({ method: 'post', url: '/account/password', data: passwords });
    } catch (error) {
      if (isOutcomeUnknown(error)) mayHaveChangedPassword = true;
      // The server reports the repetition of a change that it has made as `password_unchanged`.
      if (error.code !== 'password_unchanged' || !mayHaveChangedPassword) throw error;
    }
    mayHaveChangedPassword = false;
  }

  /** Repeats a request of unknown outcome once, to learn whether it changed the password. */
  async function changePassword(passwords) {
    for (let attemptCount = 0; attemptCount < PASSWORD_CHANGE_ATTEMPT_COUNT; attemptCount += 1) {
      try {
        return await postPasswordChange(passwords);
      } catch (error) {
        if (!isOutcomeUnknown(error)) throw error;
      }
    }
    throw new AppError(
      'password_change_unconfirmed',
      'POST /account/password has no known outcome',
    );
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
    changePassword,
    signOut,
    /** Keeps the PIN and the record, which then belongs to no account. */
    leaveDeletedAccount: session.forgetAccount,
  };
}
