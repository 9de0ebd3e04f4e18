import fc from 'fast-check';

import {
  chooseConfirmationIndices,
  encodeSyncKey,
  findConfirmationError,
  formatSyncKey,
  syncKeySchema,
} from './syncKey';

const SYNC_KEY = '7KQ4M2XD9HTBW6RAF3ZNC810';

it.each([
  ['lower case', '7kq4m2xd9htbw6raf3znc810'],
  ['dashes', '7KQ4-M2XD-9HTB-W6RA-F3ZN-C810'],
  ['uneven spaces and line breaks', ' 7KQ 4M2XD 9HTB\nW6RA\u00a0F3ZN C810 '],
  ['typographic dashes', '7KQ4–M2XD—9HTB‑W6RA−F3ZN\u200bC810'],
  ['bidirectional isolates', `\u2068${SYNC_KEY}\u2069`],
  ['Arabic digits', '٧KQ٤M٢XD٩HTBW٦RAF٣ZNC٨١٠'],
  ['I and O for 1 and 0', '7KQ4M2XD9HTBW6RAF3ZNC8IO'],
  ['l and o for 1 and 0', '7KQ4M2XD9HTBW6RAF3ZNC8lo'],
])('parses a key with %s', (_description, text) => {
  expect(syncKeySchema.parse(text)).toBe(SYNC_KEY);
});

it.each([
  [SYNC_KEY.slice(1), 'sync.restore.invalidLength'],
  [`${SYNC_KEY}0`, 'sync.restore.invalidLength'],
  [`U${SYNC_KEY.slice(1)}`, 'sync.restore.invalidCharacter'],
  [`Ä${SYNC_KEY.slice(1)}`, 'sync.restore.invalidCharacter'],
])('rejects %s with %s', (text, expectedMessage) => {
  expect(syncKeySchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

it('parses every key that it formats', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 15, maxLength: 15 }), (bytes) => {
      const syncKey = encodeSyncKey(bytes);
      expect(syncKeySchema.parse(formatSyncKey(syncKey))).toBe(syncKey);
    }),
    { seed: 1 },
  );
});

it('chooses four characters from four groups for confirmation', () => {
  const groupIndices = chooseConfirmationIndices().map((index) => Math.floor(index / 4));

  expect(new Set(groupIndices).size).toBe(4);
});

it.each([
  [['7', 'M', '1', '0'], null],
  [['7', 'm', 'l', 'o'], null],
  [['7', '', '1', '0'], 'incomplete'],
  [['M', '7', '1', '0'], 'mismatch'],
])('finds for the confirmation characters %j the error %s', (characters, expectedError) => {
  const indices = [0, 4, 22, 23];

  expect(findConfirmationError({ syncKey: SYNC_KEY, indices, characters })).toBe(expectedError);
});
