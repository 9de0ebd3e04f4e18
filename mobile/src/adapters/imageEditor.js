import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

import { MEDIA_TYPES } from '../constants/mediaTypes';

const SAVE_FORMATS = { [MEDIA_TYPES.jpeg]: SaveFormat.JPEG, [MEDIA_TYPES.png]: SaveFormat.PNG };

/** Renders `context`, passes the image to `callback`, and releases both afterwards. */
async function withRenderedImage(context, callback) {
  let imageRef = null;
  try {
    imageRef = await context.renderAsync();
    return await callback(wrapImageRef(imageRef));
  } finally {
    imageRef?.release();
    context.release();
  }
}

function wrapImageRef(imageRef) {
  const createContext = () => ImageManipulator.manipulate(imageRef);
  const image = {
    withRotation: (degrees, callback) =>
      degrees === 0
        ? callback(image)
        : withRenderedImage(createContext().rotate(degrees), callback),

    withSize: (size, callback) => withRenderedImage(createContext().resize(size), callback),

    /** Keeps the aspect ratio and never upscales. */
    withPixelLimit(maxPixelCount, callback) {
      const scale = Math.sqrt(maxPixelCount / (imageRef.width * imageRef.height));
      if (scale >= 1) return callback(image);
      // With one dimension, iOS derives a fractional other one, which leaves a translucent edge.
      const scaleLength = (length) => Math.max(1, Math.floor(length * scale));
      const size = { width: scaleLength(imageRef.width), height: scaleLength(imageRef.height) };
      return image.withSize(size, callback);
    },

    /** Writes the pixels, without metadata, to a new temporary file and returns its URI. */
    async saveFile({ mediaType, quality }) {
      const file = await imageRef.saveAsync({ format: SAVE_FORMATS[mediaType], compress: quality });
      return file.uri;
    },
  };
  return image;
}

/**
 * Each `with…` function passes an image to its callback and resolves to the callback's result. The
 * image holds native memory, so it is valid only until the callback settles.
 */
export const imageEditor = {
  /** Decodes the file upright. Images that derive from the result do not decode it again. */
  withImage: (uri, callback) => withRenderedImage(ImageManipulator.manipulate(uri), callback),

  getImageSize: (uri) =>
    new Promise((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    ),
};
