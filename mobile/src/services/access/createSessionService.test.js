import { OTHER_ACCOUNT, relaunchServices } from '../../../test/accessScenarios';
import { buildAccount } from '../../../test/factories/account';
import { damageRow } from '../../../test/flipBit';
import { launchSignedInServices } from '../../../test/launchServices';
import { TEST_CREDENTIALS, unlockTestDevice } from '../../../test/signInTestAccount';

const OWNER = buildAccount();
const ACCOUNT_ROW_KEYS = ['session/account', 'session/accountCopy'];

let services;

function relaunchWithDamage(previousServices, rowKeys) {
  rowKeys.forEach((rowKey) => damageRow(previousServices.adapters, rowKey));
  return relaunchServices(previousServices);
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

it.each(ACCOUNT_ROW_KEYS)('stays signed in after damage to %s', async (rowKey) => {
  const { session } = await relaunchWithDamage(services, [rowKey]);

  expect(session.store.getState()).toMatchObject({ status: 'signedIn', account: OWNER });
});

it('rewrites a damaged account row, so that it survives damage to the other', async () => {
  const repairedServices = await relaunchWithDamage(services, ['session/account']);

  const { session } = await relaunchWithDamage(repairedServices, ['session/accountCopy']);

  expect(session.store.getState().account).toEqual(OWNER);
});

it('requires a sign-in after damage to the sign-out row', async () => {
  await services.auth.signOut();

  const { lock } = await relaunchWithDamage(services, ['session/signOut']);

  expect(lock.store.getState().status).toBe('signInRequired');
});

describe('without a readable account row', () => {
  it('learns the owner from the stored session at the next sign-in', async () => {
    const { auth } = await relaunchWithDamage(services, ACCOUNT_ROW_KEYS);

    const { account } = await auth.requestSignIn(TEST_CREDENTIALS);

    expect(auth.hasOtherAccountData(account)).toBe(false);
  });

  it('withholds the data from another account, even after the PIN', async () => {
    const damagedServices = await relaunchWithDamage(services, ACCOUNT_ROW_KEYS);
    await unlockTestDevice(damagedServices);

    await damagedServices.auth.requestSignIn(TEST_CREDENTIALS);

    expect(damagedServices.auth.hasOtherAccountData(OTHER_ACCOUNT)).toBe(true);
  });

  it('accepts the PIN as proof of ownership if the stored session has ended', async () => {
    const damagedServices = await relaunchWithDamage(services, ACCOUNT_ROW_KEYS);
    services.adapters.server.onPost('/session/refresh').reply(401, { code: 'invalid_token' });
    await unlockTestDevice(damagedServices);

    const { account } = await damagedServices.auth.requestSignIn(TEST_CREDENTIALS);

    expect(damagedServices.auth.hasOtherAccountData(account)).toBe(false);
  });

  it('withholds the data of a signed-out phone at every later launch', async () => {
    await services.auth.signOut();

    const { auth } = await relaunchServices(await relaunchWithDamage(services, ACCOUNT_ROW_KEYS));

    expect(auth.hasOtherAccountData(OTHER_ACCOUNT)).toBe(true);
  });
});
