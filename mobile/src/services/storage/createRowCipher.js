import { concatBytes } from '@noble/hashes/utils.js';
import nacl from 'tweetnacl';

import { AppError } from '../../utils/AppError';

const { nonceLength } = nacl.secretbox;

/** Converts between a JSON value and its stored payload: the nonce, then the secretbox. */
export function createRowCipher({ crypto, deviceKey }) {
  const textEncoder = new TextEncoder();
  const textDecoder = new TextDecoder();

  async function encryptValue(value) {
    const nonce = await crypto.getRandomBytes(nonceLength);
    const plaintext = textEncoder.encode(JSON.stringify(value));
    return concatBytes(nonce, nacl.secretbox(plaintext, nonce, deviceKey));
  }

  function decryptValue(payload) {
    const nonce = payload.subarray(0, nonceLength);
    const box = payload.subarray(nonceLength);
    const plaintext = box.length > 0 && nacl.secretbox.open(box, nonce, deviceKey);
    if (!plaintext) {
      throw new AppError(
        'storage_unreadable',
        'The row payload fails authentication under deviceKey',
      );
    }
    return JSON.parse(textDecoder.decode(plaintext));
  }

  return { encryptValue, decryptValue };
}
