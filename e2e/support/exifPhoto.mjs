import { createCanvas, loadImage } from '@napi-rs/canvas';

const MARK_SIZE = 60;
const START_OF_IMAGE_LENGTH = 2;

// The sensor's image is 400 × 300. Each position becomes the top left corner once it is upright.
const MARK_POSITIONS = { 6: [0, 300 - MARK_SIZE], 8: [400 - MARK_SIZE, 0] };

function buildExifSegment(orientation) {
  const fields = [
    'ffe1 0040 457869660000', // APP1 marker, length, "Exif"
    '4d4d 002a 00000008 0002', // Big-endian TIFF header, two entries
    `0112 0003 00000001 000${orientation}0000`, // Orientation
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
    '0001 0001 0002 00000002 4e000000 00000000', // One entry: GPSLatitudeRef "N"
  ];
  return Buffer.from(fields.join('').replaceAll(' ', ''), 'hex');
}

/** Returns a portrait photo as a phone stores it: sideways, with EXIF orientation 6 or 8. */
export async function createOrientedPhoto(orientation) {
  const canvas = createCanvas(400, 300);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.fillRect(...MARK_POSITIONS[orientation], MARK_SIZE, MARK_SIZE);
  const jpeg = await canvas.encode('jpeg');
  const parts = [
    jpeg.subarray(0, START_OF_IMAGE_LENGTH),
    buildExifSegment(orientation),
    jpeg.subarray(START_OF_IMAGE_LENGTH),
  ];
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat(parts) };
}

export async function describePhoto(buffer) {
  const image = await loadImage(buffer);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const corners = {
    topLeft: [0, 0],
    topRight: [width - 1, 0],
    bottomLeft: [0, height - 1],
    bottomRight: [width - 1, height - 1],
  };
  const markedCorner = Object.keys(corners).find(
    (name) => context.getImageData(...corners[name], 1, 1).data[0] < 128,
  );
  return { width, height, markedCorner, hasExif: buffer.includes('Exif') };
}
