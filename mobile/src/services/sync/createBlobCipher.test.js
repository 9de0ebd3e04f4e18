import { createHash } from 'node:crypto';

import { base64 } from '@scure/base';
import { argon2id } from 'hash-wasm';

import { createBlobCipher } from './createBlobCipher';
import { buildVersion, createVersionId } from '../../../test/factories/record';
import { crypto } from '../../../test/fakes/crypto';

const CHECKSUM_OFFSET = 99;
const SNAPSHOT = { versions: [buildVersion('medicine')], supersededIds: [createVersionId()] };

const cipher = createBlobCipher({ crypto });
let syncKey;
let derivedKey;

beforeAll(async () => {
  syncKey = await cipher.generateSyncKey();
  derivedKey = await cipher.deriveNewKey(syncKey);
});

async function encryptWithHeaderByte(offset, byte) {
  const blob = await cipher.encryptEntries(SNAPSHOT, [], derivedKey);
  blob[offset] = byte;
  blob.set(createHash('sha256').update(blob.slice(0, CHECKSUM_OFFSET)).digest(), CHECKSUM_OFFSET);
  return blob;
}

it('generates a key of 24 Crockford base32 characters', () => {
  expect(syncKey).toMatch(/^[0-9A-HJKMNP-TV-Z]{24}$/);
});

it('derives the same key as hash-wasm', async () => {
  const expectedKey = await argon2id({
    password: syncKey,
    salt: base64.decode(derivedKey.kdfParameters.salt),
    memorySize: 4096,
    iterations: 1,
    parallelism: 1,
    hashLength: 32,
    outputType: 'binary',
  });

  expect(derivedKey.key).toBe(base64.encode(expectedKey));
});

it.each([
  ['an empty record', { versions: [], supersededIds: [] }],
  [
    'line breaks and characters beyond ASCII',
    { versions: [buildVersion('medicine', { notes: '200 µg\nGrößer 💊' })], supersededIds: [] },
  ],
  [
    'more items than fit in one line',
    {
      versions: Array.from({ length: 201 }, () => buildVersion('vaccination')),
      supersededIds: Array.from({ length: 300 }, () => createVersionId()),
    },
  ],
])('encrypts and decrypts %s', async (_description, snapshot) => {
  const blob = await cipher.encryptEntries(snapshot, ['log key'], derivedKey);

  expect(await cipher.decryptEntries(blob, derivedKey)).toEqual({
    snapshots: { entries: snapshot },
    logKeys: ['log key'],
  });
});

it.each([
  [
    'a changed byte',
    (blob, offset) => blob.map((byte, index) => byte ^ (index === offset ? 2 : 0)),
  ],
  ['a truncation', (blob, offset) => blob.slice(0, offset)],
])('reports %s at any offset as damage', async (_description, damageBlob) => {
  const blob = await cipher.encryptEntries(SNAPSHOT, [], derivedKey);

  const errorCodes = await Promise.all(
    Array.from(blob, (_, offset) =>
      cipher.decryptEntries(damageBlob(blob, offset), derivedKey).catch((error) => error.code),
    ),
  );

  expect(new Set(errorCodes)).toEqual(new Set(['sync_blob_damaged']));
});

it('reports a newer format', async () => {
  const blob = await encryptWithHeaderByte(4, 3);

  await expect(cipher.decryptEntries(blob, derivedKey)).rejects.toMatchObject({
    code: 'sync_format_newer',
  });
});

it('refuses a header that asks for gigabytes of memory', async () => {
  const blob = await encryptWithHeaderByte(5, 1);

  await expect(cipher.deriveKeyForBlob(syncKey, blob)).rejects.toMatchObject({
    code: 'sync_blob_damaged',
  });
});

it("reports one month's blob under the name of another as damage", async () => {
  const blob = await cipher.encryptMonth(SNAPSHOT, 'log-2027-01', derivedKey);

  await expect(cipher.decryptMonth(blob, 'log-2027-02', [derivedKey.key])).rejects.toMatchObject({
    code: 'sync_blob_damaged',
  });
});
