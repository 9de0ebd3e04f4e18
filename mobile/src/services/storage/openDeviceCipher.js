import { base64 } from '@scure/base';
import nacl from 'tweetnacl';

import { createRowCipher } from './createRowCipher';
import { SECRET_NAMES } from '../../constants/secretNames';
import { AppError } from '../../utils/AppError';

const STORAGE_FORMAT_VERSION = 1;
const FORMAT_ROW = { collection: 'storage', id: 'format' };

export async function deleteSecrets(secureStore) {
  await Promise.all(Object.values(SECRET_NAMES).map((name) => secureStore.deleteItem(name)));
}

async function initializeStorage({ crypto, database, secureStore }) {
  // The iOS keychain outlives an uninstall, so it can hold the secrets of a previous install.
  await deleteSecrets(secureStore);
  const deviceKey = await crypto.getRandomBytes(nacl.secretbox.keyLength);
  await secureStore.setItem(SECRET_NAMES.deviceKey, base64.encode(deviceKey));
  const cipher = createRowCipher({ crypto, deviceKey });
  const [payload] = await cipher.encryptValues([{ version: STORAGE_FORMAT_VERSION }]);
  await database.writeRows({ puts: [{ ...FORMAT_ROW, payload, fileIds: [] }], deletes: [] });
  return cipher;
}

/** Returns the row cipher, after checking that the device key and the stored data belong together. */
export async function openDeviceCipher({ crypto, database, secureStore }) {
  const formatPayload = await database.readRow(FORMAT_ROW.collection, FORMAT_ROW.id);
  if (!formatPayload) return initializeStorage({ crypto, database, secureStore });

  const encodedKey = await secureStore.getItem(SECRET_NAMES.deviceKey);
  if (!encodedKey) {
    throw new AppError(
      'device_key_missing',
      'Encrypted rows exist, but the keystore has no deviceKey',
    );
  }
  const cipher = createRowCipher({ crypto, deviceKey: base64.decode(encodedKey) });
  const { version } = cipher.decryptValue(formatPayload);
  if (version > STORAGE_FORMAT_VERSION) {
    throw new AppError(
      'storage_format_newer',
      `version=${version} exceeds STORAGE_FORMAT_VERSION=${STORAGE_FORMAT_VERSION}`,
    );
  }
  return cipher;
}
