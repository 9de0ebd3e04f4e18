import {
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  aesDecryptAsync,
  aesEncryptAsync,
  digest,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const crypto = {
  createUuid: randomUUID,

  // The synchronous getRandomBytes can fall back to Math.random in development.
  getRandomBytes: getRandomBytesAsync,

  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },

  /** AES-256-GCM. The result is the nonce, the ciphertext and the tag. */
  async encryptBytes(plaintext, key, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },

  async decryptBytes(ciphertext, key, additionalData) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Before Android 10, the cipher's output buffer is too long, and expo-crypto returns all of it.
    return plaintext.subarray(0, ciphertext.length - NONCE_LENGTH - TAG_LENGTH);
  },
};
