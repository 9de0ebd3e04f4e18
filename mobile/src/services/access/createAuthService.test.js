import {
  OTHER_ACCOUNT,
  launchLockedServices,
  launchRootedServices,
  refuseSession,
  relaunchAsRooted,
  relaunchServices,
  submitWrongPins,
} from '../../../test/accessScenarios';
import {
  launchServices,
  launchSignedInServices,
  restartServices,
} from '../../../test/launchServices';
import {
  TEST_CREDENTIALS,
  mockAccountRoutes,
  unlockTestDevice,
} from '../../../test/signInTestAccount';
import { SECRET_NAMES } from '../../constants/secretNames';

const ACCESS_DATA = { ...TEST_CREDENTIALS, activationCode: 'ACDE-FHJK-MNPR' };

const NEW_ACCOUNT = { id: OTHER_ACCOUNT.id, userId: 'NEWUSER2', policyNumber: 'kv-1000-2000' };

const getLockStatus = ({ lock }) => lock.store.getState().status;
const getSessionStatus = ({ session }) => session.store.getState().status;

function requestSignIn({ adapters, auth }, accountOverrides) {
  mockAccountRoutes(adapters.server, accountOverrides);
  return auth.requestSignIn(TEST_CREDENTIALS);
}

async function signIn(services, accountOverrides) {
  await services.auth.completeSignIn(await requestSignIn(services, accountOverrides));
}

async function submitRefusedSignIn({ adapters, auth }, { status, code, userId }) {
  adapters.server.onPost('/login').reply(status, { code });
  await Promise.allSettled([auth.requestSignIn({ ...TEST_CREDENTIALS, userId })]);
}

async function launchBlockedServices() {
  const services = await launchLockedServices();
  await submitWrongPins(services, 5);
  return services;
}

async function launchSignedOutServices() {
  const services = await launchSignedInServices();
  await services.auth.signOut();
  return services;
}

describe.each([
  ['a forgotten PIN', launchLockedServices, 'locked'],
  ['five wrong PINs', launchBlockedServices, 'signInRequired'],
  ['a sign-out', launchSignedOutServices, 'signInRequired'],
])('after %s', (_scenario, launchScenario, initialStatus) => {
  it('lets the same account choose a new PIN', async () => {
    const services = await launchScenario();

    await signIn(services);

    expect(getLockStatus(services)).toBe('pinSetup');
  });

  it('keeps the local data for the same account', async () => {
    const services = await launchScenario();
    await services.storage.commit({ puts: [{ collection: 'notes', id: '1', value: 'kept' }] });

    await signIn(services);

    expect(await services.storage.readRow('notes', '1')).toBe('kept');
  });

  it('offers no PIN setup after a kill that follows the sign-in', async () => {
    const services = await launchScenario();
    await signIn(services);

    expect(getLockStatus(await relaunchServices(services))).toBe(initialStatus);
  });

  it('lets a new account of the same contract choose a new PIN', async () => {
    const services = await launchScenario();

    await signIn(services, NEW_ACCOUNT);

    expect(getLockStatus(services)).toBe('pinSetup');
  });

  it.each([
    [403, 'account_locked'],
    [422, 'abroad_only'],
  ])('lets the owner choose a new PIN despite a %i %s', async (status, code) => {
    const services = await launchScenario();

    await submitRefusedSignIn(services, { status, code, userId: 'test user' });

    expect(getLockStatus(services)).toBe('pinSetup');
  });

  it.each([
    ['a wrong password', { status: 401, code: 'invalid_credentials', userId: 'TESTUSER' }],
    ['another locked account', { status: 403, code: 'account_locked', userId: 'OTHERONE' }],
  ])('opens nothing for %s', async (_name, refusal) => {
    const services = await launchScenario();

    await submitRefusedSignIn(services, refusal);

    expect(getLockStatus(services)).toBe(initialStatus);
  });

  it('refuses to open the data for another account', async () => {
    await expect(signIn(await launchScenario(), OTHER_ACCOUNT)).rejects.toThrow('does not belong');
  });

  it('refuses a new PIN without a sign-in once the phone is rooted', async () => {
    const { auth } = await relaunchAsRooted(await launchScenario());

    expect(auth.continueWithoutAccount).toThrow('does not belong');
  });
});

it('revokes the session of a cancelled sign-in', async () => {
  const { adapters, auth } = await launchLockedServices();

  await auth.cancelSignIn({ tokens: { accessToken: 'other-token' } });

  expect(adapters.server.history.delete).toMatchObject([
    { url: '/session', headers: { Authorization: 'Bearer other-token' } },
  ]);
});

it('revokes the session that a new sign-in replaces', async () => {
  const services = await launchLockedServices();

  await signIn(services);

  expect(services.adapters.server.history.delete).toMatchObject([{ url: '/session' }]);
});

describe('an activation with a used code', () => {
  let services;
  beforeEach(async () => {
    services = await launchServices();
    mockAccountRoutes(services.adapters.server);
  });
  const mockUsedCode = () =>
    services.adapters.server.onPost('/activate').reply(401, { code: 'invalid_activation_code' });

  it('is refused', async () => {
    mockUsedCode();

    await expect(services.auth.requestActivation(ACCESS_DATA)).rejects.toMatchObject({
      code: 'invalid_activation_code',
    });
  });

  it('signs in with the password if the first response was lost', async () => {
    services.adapters.server.onPost('/activate').networkError();
    await Promise.allSettled([services.auth.requestActivation(ACCESS_DATA)]);
    mockUsedCode();

    const { account } = await services.auth.requestActivation(ACCESS_DATA);

    expect(account.userId).toBe(TEST_CREDENTIALS.userId);
  });
});

describe('a sign-out', () => {
  it('revokes the server session', async () => {
    const { adapters } = await launchSignedOutServices();

    expect(adapters.server.history.delete).toMatchObject([{ url: '/session' }]);
  });

  it('discards the refresh token although the server is unreachable', async () => {
    const { adapters, auth } = await launchSignedInServices();
    adapters.server.onDelete('/session').networkError();

    await auth.signOut();

    expect(adapters.secureStore.items.has(SECRET_NAMES.refreshToken)).toBe(false);
  });

  it('survives a restart', async () => {
    const services = await relaunchServices(await launchSignedOutServices());

    expect([getSessionStatus(services), getLockStatus(services)]).toEqual([
      'signedOut',
      'signInRequired',
    ]);
  });
});

describe('after a refused session', () => {
  let services;
  beforeEach(async () => {
    services = await launchSignedInServices();
    await refuseSession(services);
  });

  it('the PIN still unlocks after a restart', async () => {
    services = await restartServices(services);

    expect([getSessionStatus(services), getLockStatus(services)]).toEqual(['refused', 'unlocked']);
  });

  it('a sign-in keeps the PIN', async () => {
    await signIn(services);

    expect([getSessionStatus(services), getLockStatus(services)]).toEqual(['signedIn', 'unlocked']);
  });
});

describe('after a lock', () => {
  let services;
  beforeEach(async () => {
    services = await launchSignedInServices();
    await refuseSession(services, 'account_locked');
  });
  const getDenialCode = ({ session }) => session.store.getState().denialCode;

  it('the reason survives a restart', async () => {
    expect(getDenialCode(await restartServices(services))).toBe('account_locked');
  });

  it('a sign-out hides the reason', async () => {
    await services.auth.signOut();

    expect(getDenialCode(await restartServices(services))).toBeNull();
  });

  it('a sign-in discards the reason', async () => {
    await signIn(services);

    await refuseSession(services);

    expect(getDenialCode(await restartServices(services))).toBeNull();
  });
});

describe('a password change', () => {
  const PASSWORDS = { currentPassword: 'old password 1', newPassword: 'new password 2' };
  const UNCHANGED_RESPONSE = [422, { code: 'password_unchanged' }];
  let auth, mockChangeRoute;
  beforeEach(async () => {
    const services = await launchSignedInServices();
    auth = services.auth;
    mockChangeRoute = () => services.adapters.server.onPost('/account/password');
  });

  it('succeeds if its repetition finds the new password set', async () => {
    mockChangeRoute().networkErrorOnce();
    mockChangeRoute().reply(...UNCHANGED_RESPONSE);

    await expect(auth.changePassword(PASSWORDS)).resolves.toBeUndefined();
  });

  it('is unconfirmed while no response arrives', async () => {
    mockChangeRoute().networkError();

    await expect(auth.changePassword(PASSWORDS)).rejects.toMatchObject({
      code: 'password_change_unconfirmed',
    });
  });

  it('to the current password is refused', async () => {
    mockChangeRoute().reply(...UNCHANGED_RESPONSE);

    await expect(auth.changePassword(PASSWORDS)).rejects.toMatchObject({
      code: 'password_unchanged',
    });
  });
});

describe('after leaving a deleted account', () => {
  let services;
  beforeEach(async () => {
    services = await launchSignedInServices();
    await services.auth.leaveDeletedAccount();
  });

  it('the phone holds no refresh token', () => {
    expect(services.adapters.secureStore.items.has(SECRET_NAMES.refreshToken)).toBe(false);
  });

  it('the PIN unlocks without an account after a restart', async () => {
    services = await restartServices(services);

    expect([services.session.store.getState().account, getLockStatus(services)]).toEqual([
      null,
      'unlocked',
    ]);
  });

  it('the data joins the account that signs in after the PIN', async () => {
    await signIn(services, NEW_ACCOUNT);

    expect(getSessionStatus(services)).toBe('signedIn');
  });

  it('the data stays closed to a sign-in without the PIN', async () => {
    await expect(signIn(await relaunchServices(services), OTHER_ACCOUNT)).rejects.toThrow(
      'does not belong',
    );
  });
});

describe('a rooted phone', () => {
  it.each(['requestLetter', 'requestActivation', 'requestSignIn'])('refuses %s', async (name) => {
    const { auth } = await launchRootedServices();

    await expect(auth[name](ACCESS_DATA)).rejects.toMatchObject({ code: 'device_rooted' });
  });

  it('loses the session that it had before', async () => {
    const { api } = await relaunchAsRooted(await launchSignedInServices());

    await expect(api.request({ url: '/account' })).rejects.toMatchObject({ code: 'invalid_token' });
  });
});

describe('data entered while the phone was rooted', () => {
  let services;
  beforeEach(async () => {
    services = await launchRootedServices();
    services.adapters.deviceIntegrity.isRooted.mockResolvedValue(false);
    services = await relaunchServices(services);
  });

  it('joins the account that signs in after the PIN', async () => {
    await unlockTestDevice(services);

    await signIn(services);

    expect(getSessionStatus(services)).toBe('signedIn');
  });

  it('stays closed to an account that signs in without the PIN', async () => {
    await expect(signIn(services)).rejects.toThrow('does not belong');
  });
});
