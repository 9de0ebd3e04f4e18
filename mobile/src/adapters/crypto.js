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

export const crypto = {
  createUuid: randomUUID,

  // The synchronous getRandomBytes can fall back to Math.random in development.
  getRandomBytes: getRandomBytesAsync,

  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },

  /** AES-256-GCM. The result is the 12-byte nonce, the ciphertext and the 16-byte tag. */
  async encryptBytes(plaintext, key, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },

  async decryptBytes(ciphertext, key, additionalData) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), { additionalData });
  },
};
