import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const concatenateBytes = (...parts) => new Uint8Array(Buffer.concat(parts));

/** The crypto adapter on Node's implementation, with the same byte layout. */
export const crypto = {
  createUuid: () => randomUUID(),
  getRandomBytes: async (length) => new Uint8Array(randomBytes(length)),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),

  async encryptBytes(plaintext, key, additionalData = new Uint8Array()) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    return concatenateBytes(nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
  },

  async decryptBytes(ciphertext, key, additionalData = new Uint8Array()) {
    const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, NONCE_LENGTH))
      .setAAD(additionalData)
      .setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    return concatenateBytes(
      decipher.update(ciphertext.subarray(NONCE_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    );
  },
};
