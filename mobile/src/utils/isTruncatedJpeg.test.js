import { isTruncatedJpeg } from './isTruncatedJpeg';

// The start marker, an EXIF segment with a thumbnail's markers, and the start of the pixels.
const HEADER_HEX = 'ffd8' + 'ffe10006ffd8ffd9' + 'ffda0002';

it.each([
  ['a complete JPEG', false, `${HEADER_HEX}1234ffd9`],
  ['a JPEG with data after its end marker', false, `${HEADER_HEX}1234ffd9ffda5678`],
  ['a JPEG whose only end marker is in its thumbnail', true, `${HEADER_HEX}1234`],
  ['a PNG', false, '89504e470d0a1a0a'],
])('for %s, returns %s', (_name, expected, hex) => {
  expect(isTruncatedJpeg(Buffer.from(hex, 'hex'))).toBe(expected);
});
