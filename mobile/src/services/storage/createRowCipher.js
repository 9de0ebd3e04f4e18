import { concatBytes } from '@noble/hashes/utils.js';
import nacl from 'tweetnacl';

import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

const { nonceLength } = nacl.secretbox;

/** Converts between a JSON value and its stored payload: the nonce, then the secretbox. */
export function createRowCipher({ crypto, deviceKey }) {
  const textEncoder = new TextEncoder();
  const textDecoder = new TextDecoder();

  function encryptValue(value, nonce) {
    const plaintext = textEncoder.encode(JSON.stringify(value));
    return concatBytes(nonce, nacl.secretbox(plaintext, nonce, deviceKey));
  }

  async function encryptValues(values) {
    const nonces = await Promise.all(
      await mapWithoutBlocking(values, () => crypto.getRandomBytes(nonceLength)),
    );
    return mapWithoutBlocking(values, (value, index) => encryptValue(value, nonces[index]));
  }

  /** Returns undefined, which is no JSON value, if `payload` fails authentication. */
  function decryptValue(payload) {
    const nonce = payload.subarray(0, nonceLength);
    const box = payload.subarray(nonceLength);
    const plaintext = box.length > 0 && nacl.secretbox.open(box, nonce, deviceKey);
    return plaintext ? JSON.parse(textDecoder.decode(plaintext)) : undefined;
  }

  return { encryptValues, decryptValue };
}
