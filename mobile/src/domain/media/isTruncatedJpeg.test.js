import fc from 'fast-check';

import { isTruncatedJpeg } from './isTruncatedJpeg';
import { buildJpeg } from '../../../test/factories/jpeg';

// The start marker, an EXIF segment with a thumbnail's markers, and the start of the pixels.
const HEADER_HEX = 'ffd8' + 'ffe10006ffd8ffd9' + 'ffda0002';
const VENDOR_TRAILER = Buffer.from('\0\0Image_UTC_Data1700000000000\xff\xe1SEFHSEFT', 'latin1');
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const jpegs = fc
  .record({
    width: fc.integer({ min: 16, max: 300 }),
    height: fc.integer({ min: 16, max: 300 }),
    quality: fc.integer({ min: 30, max: 100 }),
  })
  .map(buildJpeg);

const removeEndMarker = (jpeg) => jpeg.subarray(0, -2);

/** A grey image of 24 × 8 pixels with a restart interval of one block, which is the byte 3f. */
function buildRestartJpeg({ frameMarker = 'ffc0', scan }) {
  const codeCounts = `01${'00'.repeat(15)}`;
  const segments = [
    `ffd8 ${frameMarker} 000b 08 0008 0018 01 011100`,
    `ffc4 0026 00 ${codeCounts} 00 10 ${codeCounts} 00`,
    'ffdd 0004 0001',
    `ffda 0008 01 0100 003f00 ${scan}`,
  ];
  return Buffer.from(segments.join('').replaceAll(' ', ''), 'hex');
}

it.each([
  ['a complete JPEG', false, `${HEADER_HEX}1234ffd9`],
  ['a JPEG with data after its end marker', false, `${HEADER_HEX}1234ffd9ffda5678`],
  ['a JPEG whose only end marker is in its thumbnail', true, `${HEADER_HEX}1234`],
  ['a PNG', false, '89504e470d0a1a0a'],
])('for %s, returns %s', async (_name, expected, hex) => {
  expect(await isTruncatedJpeg(Buffer.from(hex, 'hex'))).toBe(expected);
});

it.each([
  ['all restart intervals', false, { scan: '3f ffd0 3f ffd1 3f' }],
  ['a missing restart interval', true, { scan: '3f ffd0 3f ffd1' }],
  ['one progressive scan', true, { frameMarker: 'ffc2', scan: '3f ffd0 3f ffd1 3f' }],
])('for %s and no end marker, returns %s', async (_name, expected, options) => {
  expect(await isTruncatedJpeg(buildRestartJpeg(options))).toBe(expected);
});

it('accepts all pixels with a vendor trailer in place of the end marker', async () => {
  const bytes = Buffer.concat([removeEndMarker(buildJpeg()), VENDOR_TRAILER]);

  expect(await isTruncatedJpeg(bytes)).toBe(false);
});

it('refuses half of the pixels with a vendor trailer', async () => {
  const jpeg = buildJpeg();
  const bytes = Buffer.concat([jpeg.subarray(0, jpeg.length / 2), VENDOR_TRAILER]);

  expect(await isTruncatedJpeg(bytes)).toBe(true);
});

it('accepts all pixels with any trailer', () =>
  fc.assert(
    fc.asyncProperty(jpegs, fc.uint8Array(), async (jpeg, trailer) => {
      expect(await isTruncatedJpeg(Buffer.concat([removeEndMarker(jpeg), trailer]))).toBe(false);
    }),
    PROPERTY_OPTIONS,
  ));

it('refuses a JPEG that is truncated anywhere in its scan', () =>
  fc.assert(
    fc.asyncProperty(jpegs, fc.nat(), async (jpeg, offset) => {
      const scanIndex = Buffer.from(jpeg).lastIndexOf('ffda', undefined, 'hex') + 14;
      const byteCount = scanIndex + (offset % (removeEndMarker(jpeg).length - scanIndex));

      expect(await isTruncatedJpeg(jpeg.subarray(0, byteCount))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  ));

it('lets timers run while it reads a large scan', async () => {
  const jpeg = removeEndMarker(buildJpeg({ width: 800, height: 600 }));
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await isTruncatedJpeg(jpeg);

  expect(onTimeout).toHaveBeenCalled();
});
