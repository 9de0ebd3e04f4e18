import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// A `_THIS_DEVICE_ONLY` level would leave the data of a restored iPhone without its key.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStore = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteItem: (name) => deleteItemAsync(name, OPTIONS),
};
