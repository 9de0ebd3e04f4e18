import { setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores a value that survives a phone restore and a change of biometrics', async () => {
  await secureStore.setItem('name', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
