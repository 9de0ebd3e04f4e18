import { getSignInReason } from './getSignInReason';

const LOCKED_STATE = {
  sessionStatus: 'signedIn',
  lockStatus: 'locked',
  hasPin: true,
  failedAttemptCount: 0,
};

it.each([
  [null, { sessionStatus: 'signedOut' }],
  [null, { lockStatus: 'unlocked' }],
  ['refused', { lockStatus: 'unlocked', sessionStatus: 'refused' }],
  [
    'account_locked',
    { lockStatus: 'unlocked', sessionStatus: 'refused', denialCode: 'account_locked' },
  ],
  ['forgottenPin', { sessionStatus: 'refused', denialCode: 'account_locked' }],
  ['unfinishedSetup', { hasPin: false }],
  ['forgottenPin', { failedAttemptCount: 4 }],
  ['pinBlocked', { failedAttemptCount: 5 }],
])('returns %s for %j', (expectedReason, overrides) => {
  expect(getSignInReason({ ...LOCKED_STATE, ...overrides })).toBe(expectedReason);
});
