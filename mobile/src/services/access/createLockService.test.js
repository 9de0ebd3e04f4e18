import {
  WRONG_PIN,
  launchLockedServices,
  launchRootedServices,
  relaunchAsRooted,
  relaunchServices,
  submitWrongPins,
} from '../../../test/accessScenarios';
import { launchServices, launchSignedInServices } from '../../../test/launchServices';
import { TEST_PIN } from '../../../test/signInTestAccount';
import { SECRET_NAMES } from '../../constants/secretNames';

const getStatus = ({ lock }) => lock.store.getState().status;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('requires a sign-in on a fresh install', async () => {
  expect(getStatus(await launchServices())).toBe('signInRequired');
});

it('is locked after a restart', async () => {
  expect(getStatus(await launchLockedServices())).toBe('locked');
});

it('unlocks with the PIN while offline', async () => {
  const services = await launchLockedServices();
  services.adapters.network.emit(false);

  await services.lock.unlockWithPin(TEST_PIN);

  expect(getStatus(services)).toBe('unlocked');
});

it('salts the PIN hash', async () => {
  const { adapters, lock } = await launchSignedInServices();
  const readHash = () => JSON.parse(adapters.secureStore.items.get(SECRET_NAMES.pinHash)).hash;
  const firstHash = readHash();

  await lock.setPin(TEST_PIN);

  expect(readHash()).not.toBe(firstHash);
});

it('refuses to set a PIN while locked', async () => {
  const { lock } = await launchLockedServices();

  await expect(lock.setPin(WRONG_PIN)).rejects.toThrow('status=locked');
});

describe('the attempt count', () => {
  it('survives a restart', async () => {
    const services = await launchLockedServices();
    await submitWrongPins(services, 2);
    const { lock } = await relaunchServices(services);

    await expect(lock.unlockWithPin(WRONG_PIN)).rejects.toMatchObject({
      code: 'wrong_pin',
      values: { count: 2 },
    });
  });

  it('is reset by a correct fifth PIN', async () => {
    const services = await launchLockedServices();
    await submitWrongPins(services, 4);

    await services.lock.unlockWithPin(TEST_PIN);

    const { lock } = await relaunchServices(services);
    expect(lock.store.getState()).toMatchObject({ status: 'locked', failedAttemptCount: 0 });
  });

  it('includes an attempt that is interrupted before the comparison', async () => {
    const services = await launchLockedServices();
    jest
      .spyOn(services.adapters.crypto, 'computeSha256')
      .mockRejectedValueOnce(new Error('Killed'));

    await submitWrongPins(services, 1);

    const { lock } = await relaunchServices(services);
    expect(lock.store.getState().failedAttemptCount).toBe(1);
  });

  it('must be stored before any PIN is accepted', async () => {
    const services = await launchLockedServices();
    jest.spyOn(services.adapters.secureStore, 'setItem').mockRejectedValueOnce(new Error('Full'));

    await expect(services.lock.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
  });
});

describe('after five wrong PINs', () => {
  let services;
  beforeEach(async () => {
    services = await launchLockedServices();
    await submitWrongPins(services, 5);
  });

  it('requires a sign-in', () => {
    expect(getStatus(services)).toBe('signInRequired');
  });

  it('still requires a sign-in after a restart', async () => {
    expect(getStatus(await relaunchServices(services))).toBe('signInRequired');
  });

  it('refuses the correct PIN', async () => {
    await expect(services.lock.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'pin_blocked',
    });
  });

  it('asks for the PIN again once the phone is rooted and cannot sign in', async () => {
    expect(getStatus(await relaunchAsRooted(services))).toBe('locked');
  });
});

describe('after five wrong PINs on a rooted phone', () => {
  let services;
  beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true });
    services = await launchRootedServices();
    await submitWrongPins(services, 5);
  });

  it('refuses the correct PIN during the delay', async () => {
    await expect(services.lock.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'pin_blocked',
    });
  });

  it('accepts the correct PIN after the delay', async () => {
    jest.advanceTimersByTime(30_000);

    await services.lock.unlockWithPin(TEST_PIN);

    expect(getStatus(services)).toBe('unlocked');
  });

  it('lengthens the delay after a further wrong PIN', async () => {
    jest.advanceTimersByTime(30_000);

    await submitWrongPins(services, 1);

    expect(services.lock.getRemainingDelayMs()).toBeGreaterThan(30_000);
  });

  it.each([-86_400_000, 86_400_000])(
    'keeps the delay when the clock is set by %d ms',
    (offsetMs) => {
      const expectedDelayMs = services.lock.getRemainingDelayMs();

      jest.setSystemTime(Date.now() + offsetMs);

      expect(services.lock.getRemainingDelayMs()).toBe(expectedDelayMs);
    },
  );

  it('keeps the delay after a restart', async () => {
    const { lock } = await relaunchServices(services);

    expect(lock.getRemainingDelayMs()).toBeGreaterThan(0);
  });
});
