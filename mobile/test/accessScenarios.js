import { createFakeAdapters } from './fakes/createFakeAdapters';
import { launchServices, launchSignedInServices } from './launchServices';
import { TEST_PIN } from './signInTestAccount';

export const WRONG_PIN = '135790';
export const OTHER_ACCOUNT = {
  id: '0b7d5a40-3c1e-4f6b-8a27-5e9c4d1f2a02',
  givenName: 'Jonas',
  policyNumber: 'KV 3000 4000',
};

/** Simulates a kill: returns new services on the same device storage, without entering the PIN. */
export function relaunchServices(services) {
  services.lifecycle.stop();
  return launchServices(services.adapters);
}

export async function launchLockedServices() {
  return relaunchServices(await launchSignedInServices());
}

export function createFaceIdAdapters() {
  const adapters = createFakeAdapters();
  adapters.biometrics.getMethod.mockResolvedValue('faceId');
  return adapters;
}

/** Returns locked services on a phone where Face ID unlocks the app. */
export async function launchFaceIdServices() {
  const services = await launchSignedInServices({ adapters: createFaceIdAdapters() });
  await services.biometricUnlock.enableBiometrics({});
  services.adapters.biometrics.authenticateUser.mockClear();
  return relaunchServices(services);
}

export function relaunchAsRooted(services) {
  services.adapters.deviceIntegrity.isRooted.mockResolvedValue(true);
  return relaunchServices(services);
}

/** Returns locked services on a rooted phone that has a PIN and has never signed in. */
export async function launchRootedServices() {
  const services = await relaunchAsRooted(await launchServices());
  services.auth.continueWithoutAccount();
  await services.lock.setPin(TEST_PIN);
  return relaunchServices(services);
}

export function submitWrongPins({ lock }, attemptCount) {
  return Promise.allSettled(
    Array.from({ length: attemptCount }, () => lock.unlockWithPin(WRONG_PIN)),
  );
}

export async function refuseSession({ adapters, accountRefresh }, code = 'invalid_token') {
  adapters.server.onGet('/account').reply(401, { code: 'invalid_token' });
  adapters.server.onPost('/session/refresh').reply(401, { code });
  await accountRefresh.refreshAccount();
}
