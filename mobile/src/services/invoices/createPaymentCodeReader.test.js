import { buildGiroCode, SAMPLE_PAYMENT } from '../../../test/factories/giroCode';
import { launchServices } from '../../../test/launchServices';

let services;

async function readPaymentCode(mediaType = 'image/jpeg') {
  const storedFile = await services.storage.writeFile(new Uint8Array(10));
  return services.paymentCodes.readPaymentCode({ ...storedFile, mediaType });
}

beforeEach(async () => {
  services = await launchServices();
  services.adapters.qrScanner.scanImage.mockResolvedValue([buildGiroCode()]);
});

it('returns the payment on a photo', async () => {
  expect(await readPaymentCode()).toEqual(SAMPLE_PAYMENT);
});

it('returns null for a PDF', async () => {
  expect(await readPaymentCode('application/pdf')).toBeNull();
});

it('returns null if the scanner fails', async () => {
  services.adapters.qrScanner.scanImage.mockRejectedValue(new Error('ML Kit is unavailable'));

  expect(await readPaymentCode()).toBeNull();
});

it('deletes the plaintext copy after a failed scan', async () => {
  services.adapters.qrScanner.scanImage.mockRejectedValue(new Error('ML Kit is unavailable'));

  await readPaymentCode();

  expect(services.adapters.files.temporaryFiles.size).toBe(0);
});
