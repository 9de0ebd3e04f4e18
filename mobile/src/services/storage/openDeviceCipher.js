import { base64 } from '@scure/base';
import nacl from 'tweetnacl';

import { createRowCipher } from './createRowCipher';
import { FORMAT_ROW } from './runMigrations';
import { deleteSecrets } from './secrets';
import { SECRET_NAMES } from '../../constants/secretNames';
import { AppError } from '../../utils/AppError';

async function initializeStorage({ crypto, database, secureStore, latestVersion }) {
  // The iOS keychain outlives an uninstall, so it can hold the secrets of a previous install.
  await deleteSecrets(secureStore);
  const deviceKey = await crypto.getRandomBytes(nacl.secretbox.keyLength);
  await secureStore.setItem(SECRET_NAMES.deviceKey, base64.encode(deviceKey));
  const cipher = createRowCipher({ crypto, deviceKey });
  const [payload] = await cipher.encryptValues([{ version: latestVersion }]);
  await database.writeRows({ puts: [{ ...FORMAT_ROW, payload, fileIds: [] }], deletes: [] });
  return cipher;
}

/** Returns the row cipher. An empty database gets a new device key and starts at `latestVersion`. */
export async function openDeviceCipher({ crypto, database, secureStore, latestVersion }) {
  const formatPayload = await database.readRow(FORMAT_ROW.collection, FORMAT_ROW.id);
  if (!formatPayload) return initializeStorage({ crypto, database, secureStore, latestVersion });

  const encodedKey = await secureStore.getItem(SECRET_NAMES.deviceKey);
  if (!encodedKey) {
    throw new AppError(
      'device_key_missing',
      'Encrypted rows exist, but the keystore has no deviceKey',
    );
  }
  return createRowCipher({ crypto, deviceKey: base64.decode(encodedKey) });
}
