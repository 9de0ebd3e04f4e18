import { argon2idAsync } from '@noble/hashes/argon2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import nacl from 'tweetnacl';

import { decodeBody, encodeBody } from './blobBody';
import {
  HEADER_LENGTH,
  SALT_LENGTH,
  createDamagedBlobError,
  decodeHeader,
  encodeHeader,
} from './blobHeader';
import { ENTRIES_PARTITION, splitIntoPartitions } from '../../domain/record/partitions';
import { SYNC_KEY_BYTE_COUNT, encodeSyncKey } from '../../domain/sync/syncKey';
import { AppError } from '../../utils/AppError';

const { keyLength, nonceLength } = nacl.secretbox;
const FINGERPRINT_BYTE_COUNT = 3;
// The sync key has 120 bits of entropy, so the cost can be low enough for an engine without a JIT.
const KDF_COST = { memoryKib: 4096, iterationCount: 1, parallelism: 1 };

/** @typedef {{ key: string, kdfParameters: import('./blobHeader').KdfParameters }} DerivedKey */

/** @returns {Promise<DerivedKey>} */
async function deriveKey(syncKey, kdfParameters) {
  const key = await argon2idAsync(utf8ToBytes(syncKey), base64.decode(kdfParameters.salt), {
    m: kdfParameters.memoryKib,
    t: kdfParameters.iterationCount,
    p: kdfParameters.parallelism,
    dkLen: keyLength,
  });
  return { key: base64.encode(key), kdfParameters };
}

/** The sync key and the blob's encryption, as docs/sync.md describes them. */
export function createBlobCipher({ crypto }) {
  const generateSyncKey = async () =>
    encodeSyncKey(await crypto.getRandomBytes(SYNC_KEY_BYTE_COUNT));

  async function computeFingerprint(syncKey) {
    const digest = await crypto.computeSha256(utf8ToBytes(syncKey));
    return bytesToHex(digest.slice(0, FINGERPRINT_BYTE_COUNT)).toUpperCase();
  }

  async function deriveNewKey(syncKey) {
    const salt = base64.encode(await crypto.getRandomBytes(SALT_LENGTH));
    return deriveKey(syncKey, { ...KDF_COST, salt });
  }

  async function deriveKeyForBlob(syncKey, blob) {
    const { kdfParameters } = await decodeHeader(blob.slice(0, HEADER_LENGTH), crypto);
    return deriveKey(syncKey, kdfParameters);
  }

  const generateLogKey = async () => base64.encode(await crypto.getRandomBytes(keyLength));

  // The partition's name is authenticated, so that the server cannot exchange two blobs.
  const buildAdditionalData = (header, partition) => concatBytes(header, utf8ToBytes(partition));

  async function encryptBlob(content, partition, { key, kdfParameters }) {
    const dataKey = await crypto.getRandomBytes(keyLength);
    const nonce = await crypto.getRandomBytes(nonceLength);
    const sealedDataKey = nacl.secretbox(dataKey, nonce, base64.decode(key));
    const header = await encodeHeader({ kdfParameters, nonce, sealedDataKey }, crypto);
    const body = await encodeBody(content);
    return concatBytes(
      header,
      await crypto.encryptBytes(body, dataKey, buildAdditionalData(header, partition)),
    );
  }

  /** Returns null if none of `keys` opens the blob. */
  async function decryptBlob(blob, partition, keys) {
    const header = blob.slice(0, HEADER_LENGTH);
    const { formatVersion, nonce, sealedDataKey } = await decodeHeader(header, crypto);
    const dataKey = keys
      .map((key) => nacl.secretbox.open(sealedDataKey, nonce, base64.decode(key)))
      .find(Boolean);
    if (!dataKey) return null;
    const additionalData = formatVersion === 1 ? header : buildAdditionalData(header, partition);
    const body = await crypto
      .decryptBytes(blob.slice(HEADER_LENGTH), dataKey.slice(), additionalData)
      .catch((cause) => {
        throw createDamagedBlobError('The body fails authentication under dataKey', cause);
      });
    return decodeBody(body, formatVersion);
  }

  /** Returns the `logKeys`, and `snapshots` by partition: `entries`, and the months of format 1. */
  async function decryptEntries(blob, { key }) {
    const content = await decryptBlob(blob, ENTRIES_PARTITION, [key]);
    if (!content) {
      throw new AppError('sync_key_mismatch', 'The derived key does not open sealedDataKey');
    }
    return { snapshots: splitIntoPartitions(content.snapshot), logKeys: content.logKeys };
  }

  async function decryptMonth(blob, partition, logKeys) {
    const content = await decryptBlob(blob, partition, logKeys);
    if (!content) throw createDamagedBlobError(`No log key opens partition=${partition}`);
    return content.snapshot;
  }

  return {
    generateSyncKey,
    computeFingerprint,
    deriveNewKey,
    deriveKeyForBlob,
    generateLogKey,
    encryptEntries: (snapshot, logKeys, derivedKey) =>
      encryptBlob({ ...snapshot, logKeys }, ENTRIES_PARTITION, derivedKey),
    decryptEntries,
    encryptMonth: encryptBlob,
    decryptMonth,
  };
}
