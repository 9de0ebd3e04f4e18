import decodeQrCode from 'jsqr';

import { fetchBlob } from './files';

/** Finds at most one code, and decodes it as UTF-8 like Android's scanner. */
export const qrScanner = {
  async scanImage(uri) {
    const image = await createImageBitmap(await fetchBlob(uri));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const code = decodeQrCode(data, width, height, { inversionAttempts: 'dontInvert' });
    return code ? [new TextDecoder().decode(Uint8Array.from(code.binaryData))] : [];
  },
};
