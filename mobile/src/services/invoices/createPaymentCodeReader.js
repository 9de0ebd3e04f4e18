import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { findPaymentCode } from '../../domain/invoices/giroCode';

export function createPaymentCodeReader({ crashReporter, media, qrScanner }) {
  async function scanPhoto(photo) {
    const uri = await media.createPlaintextCopy(photo);
    try {
      return await qrScanner.scanImage(uri);
    } finally {
      await media.deletePlaintextCopy(uri);
    }
  }

  /**
   * Never rejects: without a result, the user types the details.
   *
   * @returns {Promise<import('../../domain/invoices/giroCode').PaymentCode | null>}
   */
  async function readPaymentCode(attachment) {
    if (attachment.mediaType === MEDIA_TYPES.pdf) return null;
    try {
      return findPaymentCode(await scanPhoto(attachment));
    } catch (error) {
      crashReporter.recordError('qr_scan', error);
      return null;
    }
  }

  return { readPaymentCode };
}
