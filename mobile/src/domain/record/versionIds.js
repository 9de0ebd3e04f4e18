import { base64urlnopad, hex } from '@scure/base';

/**
 * Returns 64 of the UUID's random bits as 11 characters. Superseded ids are kept for good, and
 * 100,000 of them collide with a probability below one in a billion.
 */
export function toVersionId(uuid) {
  return base64urlnopad.encode(hex.decode(uuid.slice(0, 8) + uuid.slice(-8)));
}

/** Returns the id of one of the versions into which a version of release 1.0.0 is converted. */
export const deriveVersionId = (sourceId, suffix) => `${sourceId}.${suffix}`;

/** Returns the id from which `id` was derived, otherwise `id`. */
export const getSourceId = (id) => (id.includes('.') ? id.slice(0, id.indexOf('.')) : id);

export const packIds = (ids) => ids.join(' ');
export const unpackIds = (text) => text.split(' ');
