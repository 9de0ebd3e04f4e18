import { createHash } from 'node:crypto';

/** Stands in for `@noble/hashes/argon2.js`, which takes a second per key under Jest. */
export async function argon2idAsync(password, salt) {
  return new Uint8Array(createHash('sha256').update(password).update(salt).digest());
}
