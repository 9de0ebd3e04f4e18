import { base64 } from '@scure/base';
import nacl from 'tweetnacl';

import { createRowCipher } from './createRowCipher';
import { FIRST_FORMAT_VERSION, FORMAT_ROW } from './runMigrations';
import { deleteSecrets } from './secrets';
import { SECRET_NAMES } from '../../constants/secretNames';
import { AppError } from '../../utils/AppError';

async function writeFormatRow({ cipher, database, version }) {
  const [payload] = await cipher.encryptValues([{ version }]);
  await database.writeRows({ puts: [{ ...FORMAT_ROW, payload, fileIds: [] }], deletes: [] });
}

async function initializeStorage({ crypto, database, secureStore, latestVersion }) {
  // The iOS keychain outlives an uninstall, so it can hold the secrets of a previous install.
  await deleteSecrets(secureStore);
  const deviceKey = await crypto.getRandomBytes(nacl.secretbox.keyLength);
  await secureStore.setItem(SECRET_NAMES.deviceKey, base64.encode(deviceKey));
  const cipher = createRowCipher({ crypto, deviceKey });
  await writeFormatRow({ cipher, database, version: latestVersion });
  return cipher;
}

async function readDeviceCipher({ crypto, secureStore }) {
  const encodedKey = await secureStore.getItem(SECRET_NAMES.deviceKey);
  if (!encodedKey) {
    throw new AppError(
      'device_key_missing',
      'Encrypted rows exist, but the keystore has no deviceKey',
    );
  }
  return createRowCipher({ crypto, deviceKey: base64.decode(encodedKey) });
}

/**
 * Returns the row cipher, and leaves a readable format row. An empty database gets a new device key
 * and starts at `latestVersion`. A damaged format row restarts at FIRST_FORMAT_VERSION.
 */
export async function openDeviceCipher({ crypto, database, secureStore, latestVersion }) {
  const formatPayload = await database.readRow(FORMAT_ROW.collection, FORMAT_ROW.id);
  const isEmpty = !formatPayload && (await database.readAllPayloads()).length === 0;
  if (isEmpty) return initializeStorage({ crypto, database, secureStore, latestVersion });

  const cipher = await readDeviceCipher({ crypto, secureStore });
  const isReadable = (payload) => cipher.decryptValue(payload) !== undefined;
  if (formatPayload && isReadable(formatPayload)) return cipher;

  const payloads = await database.readAllPayloads();
  const hasDataRows = payloads.length > (formatPayload ? 1 : 0);
  if (hasDataRows && !payloads.some(isReadable)) {
    throw new AppError('storage_unreadable', 'Every row fails authentication under deviceKey');
  }
  await writeFormatRow({ cipher, database, version: FIRST_FORMAT_VERSION });
  return cipher;
}
