import { base64 } from '@scure/base';

import { AppError } from '../../utils/AppError';

const MAGIC = Uint8Array.of(0x54, 0x4c, 0x53, 0x59);
const FORMAT_VERSION = 2;

// The offsets are the same in every format version, so that damage is never read as a newer format.
const OFFSETS = {
  version: 4,
  memoryKib: 5,
  iterationCount: 9,
  parallelism: 10,
  salt: 11,
  nonce: 27,
  sealedDataKey: 51,
  checksum: 99,
};
export const HEADER_LENGTH = 131;
export const SALT_LENGTH = OFFSETS.nonce - OFFSETS.salt;

// The parameters are used before the blob is authenticated, so their cost needs a bound.
const MAX_MEMORY_KIB = 65_536;
const MAX_ITERATION_COUNT = 4;

/** @typedef {{ memoryKib: number, iterationCount: number, parallelism: number, salt: string }} KdfParameters */

export const createDamagedBlobError = (message, cause) =>
  new AppError('sync_blob_damaged', message, { cause });

export async function encodeHeader({ kdfParameters, nonce, sealedDataKey }, crypto) {
  const header = new Uint8Array(HEADER_LENGTH);
  header.set(MAGIC);
  header[OFFSETS.version] = FORMAT_VERSION;
  new DataView(header.buffer).setUint32(OFFSETS.memoryKib, kdfParameters.memoryKib);
  header[OFFSETS.iterationCount] = kdfParameters.iterationCount;
  header[OFFSETS.parallelism] = kdfParameters.parallelism;
  header.set(base64.decode(kdfParameters.salt), OFFSETS.salt);
  header.set(nonce, OFFSETS.nonce);
  header.set(sealedDataKey, OFFSETS.sealedDataKey);
  header.set(await crypto.computeSha256(header.slice(0, OFFSETS.checksum)), OFFSETS.checksum);
  return header;
}

function assertBoundedCost({ memoryKib, iterationCount, parallelism }) {
  const isMemoryValid = memoryKib >= 8 * parallelism && memoryKib <= MAX_MEMORY_KIB;
  const isIterationCountValid = iterationCount >= 1 && iterationCount <= MAX_ITERATION_COUNT;
  if (!isMemoryValid || !isIterationCountValid || parallelism < 1) {
    throw createDamagedBlobError(
      `memoryKib=${memoryKib}, iterationCount=${iterationCount} or parallelism=${parallelism} is out of range`,
    );
  }
}

export async function decodeHeader(header, crypto) {
  // Without the checksum, a damaged salt or sealed key would be reported as a wrong sync key.
  const checksum = await crypto.computeSha256(header.slice(0, OFFSETS.checksum));
  if (!checksum.every((byte, index) => byte === header[OFFSETS.checksum + index])) {
    throw createDamagedBlobError('The header does not match its checksum');
  }
  const version = header[OFFSETS.version];
  if (version > FORMAT_VERSION) {
    throw new AppError(
      'sync_format_newer',
      `version=${version} exceeds FORMAT_VERSION=${FORMAT_VERSION}`,
    );
  }
  const kdfParameters = {
    memoryKib: new DataView(header.buffer, header.byteOffset).getUint32(OFFSETS.memoryKib),
    iterationCount: header[OFFSETS.iterationCount],
    parallelism: header[OFFSETS.parallelism],
    salt: base64.encode(header.slice(OFFSETS.salt, OFFSETS.nonce)),
  };
  assertBoundedCost(kdfParameters);
  return {
    formatVersion: version,
    kdfParameters,
    nonce: header.slice(OFFSETS.nonce, OFFSETS.sealedDataKey),
    sealedDataKey: header.slice(OFFSETS.sealedDataKey, OFFSETS.checksum),
  };
}
