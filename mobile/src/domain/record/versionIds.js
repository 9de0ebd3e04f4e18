import { base64urlnopad, hex } from '@scure/base';

/**
 * Returns 64 of the UUID's random bits as 11 characters. Superseded ids are kept for good, and
 * 100,000 of them collide with a probability below one in a billion.
 */
export function toVersionId(uuid) {
  return base64urlnopad.encode(hex.decode(uuid.slice(0, 8) + uuid.slice(-8)));
}

export const packIds = (ids) => ids.join(' ');
export const unpackIds = (text) => text.split(' ');
