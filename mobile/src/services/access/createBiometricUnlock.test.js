import {
  createFaceIdAdapters,
  launchFaceIdServices,
  submitWrongPins,
} from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { signInTestAccount } from '../../../test/signInTestAccount';

async function attemptUnlock({ biometricUnlock, lock }) {
  await biometricUnlock.unlockWithBiometrics({});
  return lock.store.getState();
}

it('unlocks when the user is recognised', async () => {
  expect(await attemptUnlock(await launchFaceIdServices())).toMatchObject({ status: 'unlocked' });
});

it('resets the attempt count', async () => {
  const services = await launchFaceIdServices();
  await submitWrongPins(services, 3);

  expect(await attemptUnlock(services)).toMatchObject({ failedAttemptCount: 0 });
});

it('stays locked when the user is not recognised', async () => {
  const services = await launchFaceIdServices();
  services.adapters.biometrics.authenticateUser.mockResolvedValue(false);

  expect(await attemptUnlock(services)).toMatchObject({ status: 'locked' });
});

it('does not replace the sign-in after five wrong PINs', async () => {
  const services = await launchFaceIdServices();
  await submitWrongPins(services, 5);

  expect(await attemptUnlock(services)).toMatchObject({ status: 'signInRequired' });
});

it('is disabled by a sign-in that replaces the PIN', async () => {
  const services = await launchFaceIdServices();
  await signInTestAccount(services);
  services.lock.lockApp();

  expect(await attemptUnlock(services)).toMatchObject({ status: 'locked' });
});

it('stays disabled when the enabling prompt is cancelled', async () => {
  const services = await launchSignedInServices({ adapters: createFaceIdAdapters() });
  services.adapters.biometrics.authenticateUser.mockResolvedValueOnce(false);
  await services.biometricUnlock.enableBiometrics({});
  services.lock.lockApp();

  expect(await attemptUnlock(services)).toMatchObject({ status: 'locked' });
});
