import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MEDIA_TYPES } from '../constants/mediaTypes';

const SAVE_FORMATS = { [MEDIA_TYPES.jpeg]: SaveFormat.JPEG, [MEDIA_TYPES.png]: SaveFormat.PNG };

export const imageEditor = {
  /**
   * Writes the image's upright pixels, without metadata, to a new temporary file.
   *
   * @returns {Promise<{ uri: string, width: number, height: number }>}
   */
  async encodeImage(uri, { mediaType, quality, maxEdgeLength = Infinity, rotationDegrees = 0 }) {
    const context = ImageManipulator.manipulate(uri);
    let image = null;
    try {
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      image = await context.renderAsync();
      // resize() also upscales, and distorts when it is given both dimensions.
      if (Math.max(image.width, image.height) > maxEdgeLength) {
        context.resize(
          image.width > image.height ? { width: maxEdgeLength } : { height: maxEdgeLength },
        );
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      return await image.saveAsync({ format: SAVE_FORMATS[mediaType], compress: quality });
    } finally {
      image?.release();
      context.release();
    }
  },
};
