import { createDownloadCache } from './downloadCache';
import { FILE_EXTENSIONS, MEDIA_TYPES } from '../../constants/mediaTypes';

// On Android the receiving app may still be reading the file when the share sheet closes.
const SHARED_FILE_RETENTION_MS = 60_000;
// Android refuses to draw a bitmap above 100 MiB, at four bytes a pixel.
const MAX_DISPLAY_PIXEL_COUNT = 25_000_000;
const DISPLAY_QUALITY = 0.95;

/**
 * Opens and shares files. A `file` is an attachment, or `{ url, mediaType }` for a file that the
 * API serves at the path `url`.
 */
export function createMediaService({ api, crashReporter, files, imageEditor, sharing, storage }) {
  const downloadCache = createDownloadCache({ api, storage, crashReporter });
  const deletionTimeoutIds = [];

  const readBytes = (file) =>
    file.url ? downloadCache.readBytes(file.url) : storage.readFile(file);

  /** For bulk reads, which would evict what the user has opened. `beforeDownload` may throw. */
  async function readBytesWithoutCaching(file, { beforeDownload } = {}) {
    if (!file.url) return storage.readFile(file);
    const cachedBytes = await downloadCache.readCachedBytes(file.url);
    if (cachedBytes) return cachedBytes;
    beforeDownload?.();
    return api.downloadBytes(file.url);
  }

  /** Returns the URI of a plaintext copy. `baseName` becomes part of a path: never the user's text. */
  async function createPlaintextCopy(file, baseName = 'document') {
    const name = `${baseName}.${FILE_EXTENSIONS[file.mediaType]}`;
    return files.writeTemporaryFile({ name, bytes: await readBytes(file) });
  }

  const deletePlaintextCopy = (uri) =>
    files
      .deleteTemporaryFile(uri)
      .catch((error) => crashReporter.recordError('plaintext_deletion', error));

  async function downscaleForDisplay(uri, mediaType) {
    const { width, height } = await imageEditor.getImageSize(uri);
    if (width * height <= MAX_DISPLAY_PIXEL_COUNT) return uri;
    return imageEditor.withImage(uri, (image) =>
      image.withPixelLimit(MAX_DISPLAY_PIXEL_COUNT, (resizedImage) =>
        resizedImage.saveFile({ mediaType, quality: DISPLAY_QUALITY }),
      ),
    );
  }

  /** Like `createPlaintextCopy`, with a photo limited to MAX_DISPLAY_PIXEL_COUNT. */
  async function createDisplayCopy(file) {
    const uri = await createPlaintextCopy(file);
    if (file.mediaType === MEDIA_TYPES.pdf) return uri;
    let displayUri;
    try {
      displayUri = await downscaleForDisplay(uri, file.mediaType);
      return displayUri;
    } finally {
      if (displayUri !== uri) await deletePlaintextCopy(uri);
    }
  }

  /** Deletes the temporary file at `uri` after SHARED_FILE_RETENTION_MS. */
  function deleteSharedCopy(uri) {
    deletionTimeoutIds.push(setTimeout(() => deletePlaintextCopy(uri), SHARED_FILE_RETENTION_MS));
  }

  /** Opens the share sheet for the temporary file at `uri`, and deletes that file afterwards. */
  async function sharePlaintextCopy({ uri, mediaType }) {
    try {
      await sharing.shareFile({ uri, mediaType });
    } finally {
      deleteSharedCopy(uri);
    }
  }

  async function shareFile(file, baseName) {
    await sharePlaintextCopy({
      uri: await createPlaintextCopy(file, baseName),
      mediaType: file.mediaType,
    });
  }

  // The next launch deletes whatever copies remain.
  const start = () => [() => deletionTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId))];

  return {
    start,
    readBytes,
    readBytesWithoutCaching,
    cacheDownload: downloadCache.addFile,
    createPlaintextCopy,
    createDisplayCopy,
    deletePlaintextCopy,
    deleteSharedCopy,
    sharePlaintextCopy,
    shareFile,
  };
}
