import { ImageManipulator } from 'expo-image-manipulator';

import { imageEditor } from './imageEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const ENCODING = { mediaType: 'image/jpeg', quality: 0.8, maxEdgeLength: 2600 };

function mockImage(width, height) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    rotate: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

it.each([
  [4000, 3000, [[{ width: 2600 }]]],
  [3000, 4000, [[{ height: 2600 }]]],
  [800, 600, []],
])(
  'limits only the long edge of %i × %i and never upscales',
  async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);

    await imageEditor.encodeImage('file:///photo.jpg', ENCODING);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

it('re-encodes a photo that needs no resizing, which drops its metadata', async () => {
  const { image } = mockImage(800, 600);

  await imageEditor.encodeImage('file:///photo.jpg', ENCODING);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the native objects when saving fails', async () => {
  const { context, image } = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageEditor.encodeImage('file:///photo.jpg', ENCODING)).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
