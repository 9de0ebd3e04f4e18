import { Zip, ZipPassThrough, strToU8 } from 'fflate';

import { AppError } from '../../utils/AppError';
import { yieldToEventLoop } from '../../utils/mapWithoutBlocking';

// The limits of a ZIP without the ZIP64 extension, which not every reader has.
export const MAX_ARCHIVE_BYTE_COUNT = 2 ** 32 - 2;
export const MAX_ENTRY_COUNT = 65_535;
// The CRC-32 runs in JavaScript, so each chunk is a task of its own.
export const CHUNK_BYTE_COUNT = 256 * 1024;
// The local header, the data descriptor and the central directory header, without the two paths.
const ENTRY_OVERHEAD_BYTE_COUNT = 30 + 16 + 46;
const END_RECORD_BYTE_COUNT = 22;

export function assertWithinZipLimits({ entryCount, byteCount }) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError(
      'export_too_many_files',
      `entryCount=${entryCount} exceeds MAX_ENTRY_COUNT=${MAX_ENTRY_COUNT}`,
    );
  }
  if (byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new AppError(
      'export_too_large',
      `byteCount=${byteCount} exceeds MAX_ARCHIVE_BYTE_COUNT=${MAX_ARCHIVE_BYTE_COUNT}`,
    );
  }
}

/** Streams an uncompressed ZIP to `appendBytes`. Calls must not overlap. */
export function createZipWriter({ appendBytes }) {
  const totals = { entryCount: 0, byteCount: END_RECORD_BYTE_COUNT };
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  async function addFile(path, bytes) {
    totals.entryCount += 1;
    totals.byteCount += ENTRY_OVERHEAD_BYTE_COUNT + 2 * strToU8(path).length + bytes.length;
    assertWithinZipLimits(totals);

    const entry = new ZipPassThrough(path);
    zip.add(entry);
    const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTE_COUNT));
    for (let index = 0; index < chunkCount; index += 1) {
      const offset = index * CHUNK_BYTE_COUNT;
      entry.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), index === chunkCount - 1);
      await flushChunks();
      await yieldToEventLoop();
    }
  }

  /** Writes the central directory, and returns the archive's `entryCount` and `byteCount`. */
  async function finishArchive() {
    zip.end();
    await flushChunks();
    return totals;
  }

  return { addFile, finishArchive };
}
