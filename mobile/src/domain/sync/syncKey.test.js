import fc from 'fast-check';

import { chooseConfirmationIndices, encodeSyncKey, formatSyncKey, syncKeySchema } from './syncKey';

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
])('reads a key with %s', (_description, text) => {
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

it('reads back every key that it formats', () => {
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
