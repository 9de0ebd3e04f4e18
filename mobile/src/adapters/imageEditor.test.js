import { ImageManipulator } from 'expo-image-manipulator';

import { imageEditor } from './imageEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const URI = 'file:///photo.jpg';

/** Returns the list to which every native context and image is added. */
function mockManipulator(sourceSize) {
  const nativeObjects = [];
  function createNativeObject(properties) {
    nativeObjects.push({ ...properties, release: jest.fn() });
    return nativeObjects.at(-1);
  }
  ImageManipulator.manipulate.mockReset().mockImplementation((source) => {
    let { width, height } = source === URI ? sourceSize : source;
    const context = createNativeObject({
      resize(size) {
        ({ width, height } = size);
        return context;
      },
      rotate() {
        [width, height] = [height, width];
        return context;
      },
      renderAsync: async () =>
        createNativeObject({
          width,
          height,
          saveAsync: async ({ format, compress }) => ({
            uri: `${width}x${height}-${compress}.${format}`,
          }),
        }),
    });
    return context;
  });
  return nativeObjects;
}

const saveJpeg = (image) => image.saveFile({ mediaType: 'image/jpeg', quality: 0.8 });

const saveWithPixelLimit = (callback = saveJpeg) =>
  imageEditor.withImage(URI, (image) => image.withPixelLimit(5_000_000, callback));

it.each([
  ['a photo', 4000, 3000, '2581x1936-0.8.jpeg'],
  ['a scrolling screenshot', 1080, 14_400, '612x8164-0.8.jpeg'],
  ['a small image', 800, 600, '800x600-0.8.jpeg'],
])('limits the pixel count of %s of %i × %i', async (_name, width, height, expectedUri) => {
  mockManipulator({ width, height });

  expect(await saveWithPixelLimit()).toBe(expectedUri);
});

it('rotates an image', async () => {
  mockManipulator({ width: 800, height: 600 });

  const uri = await imageEditor.withImage(URI, (image) => image.withRotation(90, saveJpeg));

  expect(uri).toBe('600x800-0.8.jpeg');
});

it('derives images from the decoded pixels, not from the file', async () => {
  mockManipulator({ width: 4000, height: 3000 });

  await saveWithPixelLimit((image) => image.withPixelLimit(100_000, saveJpeg));

  expect(ImageManipulator.manipulate.mock.calls.filter(([source]) => source === URI)).toHaveLength(
    1,
  );
});

it('releases every native object when the callback fails', async () => {
  const nativeObjects = mockManipulator({ width: 4000, height: 3000 });

  await expect(saveWithPixelLimit(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow(
    'ENOSPC',
  );

  expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1, 1]);
});
