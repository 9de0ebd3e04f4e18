import { base32crockford } from '@scure/base';
import * as z from 'zod';

import { normalizeInput } from '../normalizeInput';

export const SYNC_KEY_LENGTH = 24;
export const SYNC_KEY_BYTE_COUNT = 15;
export const KEY_GROUP_LENGTH = 4;
const CONFIRMATION_LENGTH = 4;

const GROUP_PATTERN = new RegExp(`.{1,${KEY_GROUP_LENGTH}}`, 'g');
// U+2212 is the minus sign.
const SEPARATOR_PATTERN = /[\s\p{P}\u2212]/gu;

export const encodeSyncKey = (bytes) => base32crockford.encode(bytes);

export const splitKeyIntoGroups = (syncKey) => syncKey.match(GROUP_PATTERN) ?? [];

export const formatSyncKey = (syncKey) => splitKeyIntoGroups(syncKey).join('-');

/** Removes the grouping, and folds case and look-alike characters as Crockford base32 defines. */
export function normalizeSyncKey(text) {
  return normalizeInput(text)
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const syncKeySchema = z
  .string()
  .transform(normalizeSyncKey)
  .pipe(
    z
      .string()
      .regex(/^[0-9A-HJKMNP-TV-Z]*$/, 'sync.restore.invalidCharacter')
      .length(SYNC_KEY_LENGTH, 'sync.restore.invalidLength'),
  );

export const restoreFormSchema = z.object({ syncKey: syncKeySchema });

/** Returns the ascending indices of the characters to retype, each from a different group. */
export function chooseConfirmationIndices() {
  const getRandomIndex = (length) => Math.floor(Math.random() * length);
  const indices = Array.from(
    { length: SYNC_KEY_LENGTH / KEY_GROUP_LENGTH },
    (_, groupIndex) => groupIndex * KEY_GROUP_LENGTH + getRandomIndex(KEY_GROUP_LENGTH),
  );
  while (indices.length > CONFIRMATION_LENGTH) indices.splice(getRandomIndex(indices.length), 1);
  return indices;
}

/**
 * Compares the typed `characters` with those of `syncKey` at `indices`.
 *
 * @returns {'incomplete' | 'mismatch' | null}
 */
export function findConfirmationError({ syncKey, indices, characters }) {
  if (characters.includes('')) return 'incomplete';
  const expectedText = indices.map((index) => syncKey[index]).join('');
  return normalizeSyncKey(characters.join('')) === expectedText ? null : 'mismatch';
}
