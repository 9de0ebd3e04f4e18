import UPNG from 'upng-js';

const buildUniformPng = (alpha) =>
  new Uint8Array(UPNG.encode([new Uint8Array(16 * 16 * 4).fill(alpha).buffer], 16, 16, 0));

/**
 * Every file decodes to `source`, which a test may change. `encodeImage` returns the bytes of a
 * saved image: by default those of the decoded file.
 */
export function createFakeImageEditor(files) {
  const source = { width: 1200, height: 1600, alpha: 255 };
  const encodeImage = jest.fn(({ sourceBytes }) => sourceBytes);
  const writeFile = (bytes) => files.writeTemporaryFile({ name: 'image', bytes });

  function createImage(sourceBytes, pixelCount) {
    const image = {
      withRotation: (_degrees, callback) => callback(image),
      withSize: (_size, callback) =>
        callback({ saveFile: () => writeFile(buildUniformPng(source.alpha)) }),
      withPixelLimit: (maxPixelCount, callback) =>
        callback(createImage(sourceBytes, Math.min(pixelCount, maxPixelCount))),
      saveFile: (encoding) => writeFile(encodeImage({ ...encoding, pixelCount, sourceBytes })),
    };
    return image;
  }

  return {
    source,
    encodeImage,
    withImage: jest.fn(async (uri, callback) =>
      callback(createImage(await files.readTemporaryFile(uri), source.width * source.height)),
    ),
    getImageSize: async () => source,
  };
}
