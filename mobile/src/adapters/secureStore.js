import {
  AFTER_FIRST_UNLOCK,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import { SECRET_NAMES } from '../constants/secretNames';

// An iOS backup can carry keychain items to another phone. The restored data needs its keys and its
// PIN there, but a session and an id belong to one phone. iOS applies the level only to a
// new item.
const DEVICE_ONLY_NAMES = [
  SECRET_NAMES.refreshToken,
  SECRET_NAMES.revocationQueue,
  SECRET_NAMES.deviceId,
];
const getAccessibility = (name) =>
  DEVICE_ONLY_NAMES.includes(name) ? AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY : AFTER_FIRST_UNLOCK;

export const secureStore = {
  getItem: (name) => getItemAsync(name),
  setItem: (name, value) =>
    setItemAsync(name, value, { keychainAccessible: getAccessibility(name) }),
  deleteItem: (name) => deleteItemAsync(name),
};
