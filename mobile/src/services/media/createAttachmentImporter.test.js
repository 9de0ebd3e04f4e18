import { buildJpeg } from '../../../test/factories/jpeg';
import { buildPdfBytes } from '../../../test/fakes/PdfView';
import { launchServices } from '../../../test/launchServices';
import { MAX_PDF_BYTE_COUNT, MEBIBYTE, PHOTO_PROFILES } from '../../constants/attachmentLimits';

let services;
let imageEditor;

const writeTemporaryFile = (bytes) =>
  services.adapters.files.writeTemporaryFile({ name: 'source', bytes });

async function importPhoto(mediaType = 'image/jpeg') {
  const uri = await writeTemporaryFile(new Uint8Array(10));
  return services.attachmentImporter.importPhoto({ uri, mediaType }, PHOTO_PROFILES.document);
}

const importPdf = async (bytes) =>
  services.attachmentImporter.importPdf({ uri: await writeTemporaryFile(bytes), name: 'a.pdf' });

function mockEncodedSize(getByteCount) {
  imageEditor.encodeImage.mockImplementation((encoding) => new Uint8Array(getByteCount(encoding)));
}

beforeEach(async () => {
  services = await launchServices();
  imageEditor = services.adapters.imageEditor;
  jest.spyOn(services.pdfInspection, 'countPages').mockResolvedValue(3);
});

describe('importPhoto', () => {
  it('compresses further until the photo fits 2 MiB', async () => {
    mockEncodedSize(({ quality }) => (quality >= 0.8 ? 2 * MEBIBYTE + 1 : 2 * MEBIBYTE));

    expect(await importPhoto()).toMatchObject({ byteCount: 2 * MEBIBYTE });
  });

  it('refuses a photo that no encoding fits', async () => {
    mockEncodedSize(() => 3 * MEBIBYTE);

    await expect(importPhoto()).rejects.toMatchObject({ code: 'photo_too_large' });
  });

  it.each([
    ['image/png', 'image/png'],
    ['image/heic', 'image/jpeg'],
  ])('stores a small %s as %s', async (sourceMediaType, expectedMediaType) => {
    expect(await importPhoto(sourceMediaType)).toMatchObject({ mediaType: expectedMediaType });
  });

  it('decodes the source once, however many encodings it tries', async () => {
    mockEncodedSize(({ quality }) => (quality >= 0.65 ? 3 * MEBIBYTE : 1));

    await importPhoto('image/png');

    expect(imageEditor.withImage).toHaveBeenCalledTimes(1);
  });

  it('stores a transparent WebP as a PNG', async () => {
    imageEditor.source.alpha = 0;

    expect(await importPhoto('image/webp')).toMatchObject({ mediaType: 'image/png' });
  });

  it.each([
    ['transparent', 0, 'image/png'],
    ['opaque', 255, 'image/jpeg'],
  ])('compresses a %s PNG of 4.5 MB with alpha=%i to %s', async (_name, alpha, expectedType) => {
    Object.assign(imageEditor.source, { width: 1500, height: 2000, alpha });
    mockEncodedSize(
      ({ mediaType, pixelCount }) => pixelCount * (mediaType === 'image/png' ? 1.5 : 0.25),
    );

    expect(await importPhoto('image/png')).toMatchObject({ mediaType: expectedType });
  });

  it('refuses a JPEG that is cut in half', async () => {
    const jpeg = buildJpeg();
    const uri = await writeTemporaryFile(jpeg.subarray(0, jpeg.length / 2));

    await expect(
      services.attachmentImporter.importPhoto({ uri }, PHOTO_PROFILES.document),
    ).rejects.toMatchObject({ code: 'image_damaged' });
  });

  it('refuses an image that cannot be decoded', async () => {
    imageEditor.withImage.mockRejectedValue(new Error('Decoding failed'));

    await expect(importPhoto()).rejects.toMatchObject({ code: 'image_damaged' });
  });

  it('leaves no plaintext file', async () => {
    await importPhoto();

    expect(services.adapters.files.temporaryFiles.size).toBe(0);
  });
});

describe('importPdf', () => {
  it('accepts exactly 20 MiB, with padding after the end marker', async () => {
    const bytes = new Uint8Array(MAX_PDF_BYTE_COUNT);
    bytes.set(buildPdfBytes());

    expect(await importPdf(bytes)).toMatchObject({ byteCount: MAX_PDF_BYTE_COUNT });
  });

  it.each([
    ['one byte over 20 MiB', 'pdf_too_large', () => new Uint8Array(MAX_PDF_BYTE_COUNT + 1)],
    ['a truncated file', 'pdf_damaged', () => buildPdfBytes().subarray(0, -20)],
    ['an empty file', 'pdf_damaged', () => new Uint8Array()],
  ])('refuses %s with %s', async (_name, code, createBytes) => {
    await expect(importPdf(createBytes())).rejects.toMatchObject({ code });
  });

  it('leaves no plaintext file of an accepted PDF', async () => {
    await importPdf(buildPdfBytes());

    expect(services.adapters.files.temporaryFiles.size).toBe(0);
  });

  it('leaves no plaintext file of a refused PDF', async () => {
    await expect(importPdf(new Uint8Array())).rejects.toThrow('incomplete');

    expect(services.adapters.files.temporaryFiles.size).toBe(0);
  });
});
