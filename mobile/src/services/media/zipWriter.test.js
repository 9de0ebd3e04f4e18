import { unzipSync } from 'fflate';

import {
  CHUNK_BYTE_COUNT,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ENTRY_COUNT,
  assertWithinZipLimits,
  createZipWriter,
} from './zipWriter';

function createMemoryWriter() {
  const chunks = [];
  return { chunks, ...createZipWriter({ appendBytes: async (bytes) => chunks.push(bytes) }) };
}

it.each([0, 1, CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT + 1])('stores %i bytes', async (length) => {
  const bytes = Buffer.alloc(length, 'content');
  const writer = createMemoryWriter();

  await writer.addFile('Jörg/ä.pdf', bytes);
  const { byteCount } = await writer.finishArchive();

  const archive = Buffer.concat(writer.chunks);
  expect(bytes.equals(unzipSync(archive)['Jörg/ä.pdf'])).toBe(true);
  expect(byteCount).toBe(archive.length);
});

it('lets other tasks run after the first chunk of a file', async () => {
  const writer = createMemoryWriter();
  let writtenByteCount;
  setTimeout(() => (writtenByteCount = Buffer.concat(writer.chunks).length), 0);

  await writer.addFile('large.pdf', new Uint8Array(4 * CHUNK_BYTE_COUNT));

  expect(writtenByteCount).toBeLessThan(2 * CHUNK_BYTE_COUNT);
});

it('refuses a file whose headers exceed the size limit, before writing any of it', async () => {
  const writer = createMemoryWriter();

  const result = writer.addFile('large.pdf', { length: MAX_ARCHIVE_BYTE_COUNT - 50 });

  await expect(result).rejects.toMatchObject({ code: 'export_too_large' });
  expect(writer.chunks).toEqual([]);
});

it('refuses more than MAX_ENTRY_COUNT files', () => {
  expect(() => assertWithinZipLimits({ entryCount: MAX_ENTRY_COUNT + 1, byteCount: 0 })).toThrow(
    expect.objectContaining({ code: 'export_too_many_files' }),
  );
});
