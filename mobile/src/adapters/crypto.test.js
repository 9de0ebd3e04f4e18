import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes) => ({ bytes }) },
  AESSealedData: { fromCombined: (bytes) => ({ bytes }) },
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
}));

const KEY = new Uint8Array(32);
const PLAINTEXT = new Uint8Array([1, 2, 0]);
const CIPHERTEXT = new Uint8Array(12 + PLAINTEXT.length + 16);
const additionalData = new Uint8Array([9]);

it('authenticates additionalData when it encrypts', async () => {
  aesEncryptAsync.mockResolvedValue({ combined: async () => CIPHERTEXT });

  await crypto.encryptBytes(PLAINTEXT, KEY, additionalData);

  expect(aesEncryptAsync).toHaveBeenLastCalledWith(PLAINTEXT, { bytes: KEY }, { additionalData });
});

it('verifies additionalData when it decrypts', async () => {
  aesDecryptAsync.mockResolvedValue(PLAINTEXT);

  await crypto.decryptBytes(CIPHERTEXT, KEY, additionalData);

  expect(aesDecryptAsync).toHaveBeenLastCalledWith(
    { bytes: CIPHERTEXT },
    { bytes: KEY },
    { additionalData },
  );
});

it.each([0, 16, 32])(
  'returns only the plaintext of a buffer with %d unused bytes',
  async (count) => {
    aesDecryptAsync.mockResolvedValue(new Uint8Array([...PLAINTEXT, ...new Uint8Array(count)]));

    expect(await crypto.decryptBytes(CIPHERTEXT, KEY)).toEqual(PLAINTEXT);
  },
);
