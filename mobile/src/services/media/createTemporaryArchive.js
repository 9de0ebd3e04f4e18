import { createZipWriter } from './zipWriter';
import { AppError } from '../../utils/AppError';

function throwWriteError(cause) {
  throw new AppError('export_write_failed', 'A write to the archive failed', { cause });
}

/**
 * Writes an unencrypted ZIP of the files that `writeFiles(writer)` adds. Resolves to
 * `{ uri, name, entryCount, byteCount }`, and the caller deletes `uri`. A failure leaves no file.
 */
export async function createTemporaryArchive(
  { files, media },
  { name, writeFiles, throwIfCancelled },
) {
  const uri = await files
    .writeTemporaryFile({ name, bytes: new Uint8Array() })
    .catch(throwWriteError);
  const writer = createZipWriter({
    async appendBytes(bytes) {
      throwIfCancelled?.();
      await files.appendToTemporaryFile(uri, bytes).catch(throwWriteError);
    },
  });
  try {
    await writeFiles(writer);
    const totals = await writer.finishArchive();
    throwIfCancelled?.();
    return { uri, name, ...totals };
  } catch (error) {
    await media.deletePlaintextCopy(uri);
    throw error;
  }
}
