import { scanFromURLAsync } from 'expo-camera';

export const qrScanner = {
  /** Returns the texts of the QR codes in the image file at `uri`. */
  async scanImage(uri) {
    const results = await scanFromURLAsync(uri, ['qr']);
    // On Android, `data` is shortened for display. iOS has no `raw`, and no `data` for binary codes.
    return results.map(({ raw, data }) => raw ?? data).filter(Boolean);
  },
};
