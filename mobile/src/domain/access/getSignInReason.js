import { MAX_PIN_ATTEMPT_COUNT } from './limits';

/** Returns why a phone that has an account requires a sign-in, or null if the user chose it. */
export function getSignInReason({
  sessionStatus,
  denialCode,
  lockStatus,
  hasPin,
  failedAttemptCount,
}) {
  if (sessionStatus === 'signedOut') return null;
  if (lockStatus === 'unlocked')
    return sessionStatus === 'refused' ? (denialCode ?? 'refused') : null;
  if (!hasPin) return 'unfinishedSetup';
  return failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT ? 'pinBlocked' : 'forgottenPin';
}
