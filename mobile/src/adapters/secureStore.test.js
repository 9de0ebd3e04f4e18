import { setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';
import { SECRET_NAMES } from '../constants/secretNames';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it.each(['deviceKey', 'pinHash', 'pinAttempts', 'syncKey'])(
  'stores %s so that it survives a phone restore and a change of biometrics',
  async (secret) => {
    await secureStore.setItem(SECRET_NAMES[secret], 'value');

    expect(setItemAsync).toHaveBeenLastCalledWith(SECRET_NAMES[secret], 'value', {
      keychainAccessible: 'afterFirstUnlock',
    });
  },
);

it.each(['refreshToken', 'revocationQueue', 'deviceId'])(
  'stores %s for this device only',
  async (secret) => {
    await secureStore.setItem(SECRET_NAMES[secret], 'value');

    expect(setItemAsync).toHaveBeenLastCalledWith(SECRET_NAMES[secret], 'value', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  },
);
