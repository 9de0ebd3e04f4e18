import { createAuthService } from './createAuthService';
import { createBiometricUnlock } from './createBiometricUnlock';
import { createIdleLock } from './createIdleLock';
import { createLockService } from './createLockService';
import { createSessionService } from './createSessionService';

export function createAccessServices(dependencies) {
  const session = createSessionService(dependencies);
  const lock = createLockService({ ...dependencies, session });
  const biometricUnlock = createBiometricUnlock({ ...dependencies, lock, session });
  return {
    session,
    lock,
    biometricUnlock,
    idleLock: createIdleLock({ ...dependencies, lock }),
    auth: createAuthService({ ...dependencies, session, lock, biometricUnlock }),
  };
}
