import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { SECRET_NAMES } from '../../constants/secretNames';

const PIN_HASH_FORMAT_VERSION = 1;
const SALT_LENGTH = 16;

/** The salted PIN hash and the count of failed attempts, both in the keystore. */
export function createPinStorage({ crypto, storage: { secrets } }) {
  // A slow hash would add nothing: the keystore that holds the hash also holds the device key.
  const computeHash = async (pin, salt) =>
    base64.encode(await crypto.computeSha256(utf8ToBytes(salt + pin)));

  async function savePin(pin) {
    const salt = base64.encode(await crypto.getRandomBytes(SALT_LENGTH));
    const hash = await computeHash(pin, salt);
    await secrets.setItem(
      SECRET_NAMES.pinHash,
      JSON.stringify({ version: PIN_HASH_FORMAT_VERSION, salt, hash }),
    );
  }

  async function matchesPin(pin) {
    const { salt, hash } = JSON.parse(await secrets.getItem(SECRET_NAMES.pinHash));
    return (await computeHash(pin, salt)) === hash;
  }

  return {
    savePin,
    matchesPin,
    hasPin: async () => Boolean(await secrets.getItem(SECRET_NAMES.pinHash)),
    deletePin: () => secrets.deleteItem(SECRET_NAMES.pinHash),
    readAttemptCount: async () => Number(await secrets.getItem(SECRET_NAMES.pinAttempts)),
    saveAttemptCount: (count) => secrets.setItem(SECRET_NAMES.pinAttempts, String(count)),
  };
}
