import { createCipheriv } from 'node:crypto';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { signIn } from './support/app.mjs';
import { pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { draftLibraryPhoto, draftPdf, getSubmissionRows } from './support/submissions.mjs';

let policyholder;

function drawText(width, height, background) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'black';
  context.font = '36px sans-serif';
  for (let y = 80; y < height; y += 54) {
    context.fillText(`${y} Manuelle Therapie, Ziffer 21201, Betrag 38,50 EUR`, 40, y);
  }
  return canvas;
}

/** Seeded noise, which compresses as poorly as any photo. */
function drawNoise(canvas, { top, width, height }) {
  const context = canvas.getContext('2d');
  const imageData = context.createImageData(width, height);
  const keyStream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const noise = keyStream.update(Buffer.alloc(imageData.data.length));
  imageData.data.set(noise.map((value, index) => (index % 4 === 3 ? 255 : value)));
  context.putImageData(imageData, 0, top);
}

async function encodeFile(canvas, format) {
  const buffer = await canvas.encode(format);
  return { name: `picture.${format}`, mimeType: `image/${format}`, buffer };
}

const createTransparentWebp = () => encodeFile(drawText(1240, 1754, 'transparent'), 'webp');

/** Black text on a transparent background above a photo, about 4.5 MB. */
function createLargeTransparentPng() {
  const canvas = drawText(1654, 2339, 'transparent');
  drawNoise(canvas, { top: 1539, width: 1654, height: 800 });
  return encodeFile(canvas, 'png');
}

const createScrollingScreenshot = () => encodeFile(drawText(1080, 14_400, 'white'), 'png');

/** Returns the width, and the share of dark pixels in the upper half when shown on white. */
async function measurePicture(buffer) {
  const image = await loadImage(buffer);
  const { width } = image;
  const height = Math.floor(image.height / 2);
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const darkPixelCount = data.filter((value, index) => index % 4 === 0 && value < 128).length;
  return { width, darkRatio: darkPixelCount / (width * height) };
}

/** Sends the draft and returns its first file as the back office downloads it. */
async function sendDraft(page, backoffice) {
  await pressButton(page, 'submissions.review.send');
  await expect(getSubmissionRows(page, 'sent')).toBeVisible();
  const [{ id }] = await policyholder.api.listItems('/submissions');
  return backoffice.downloadSubmissionFile(id, 0);
}

test.beforeEach(async ({ page, createPolicyholder }) => {
  policyholder = await createPolicyholder();
  await signIn(page, policyholder);
});

for (const [name, createPicture, minWidth] of [
  ['a transparent WebP', createTransparentWebp, 1240],
  ['a transparent PNG of 4.5 MB', createLargeTransparentPng, 900],
  ['a scrolling screenshot', createScrollingScreenshot, 500],
]) {
  test(`${name} arrives readable`, async ({ page, backoffice }) => {
    await draftLibraryPhoto(page, await createPicture());

    const { width, darkRatio } = await measurePicture(await sendDraft(page, backoffice));

    expect(width).toBeGreaterThanOrEqual(minWidth);
    expect(darkRatio).toBeGreaterThan(0.02);
    expect(darkRatio).toBeLessThan(0.3);
  });
}

test('a JPEG with a vendor trailer in place of its end marker arrives', async ({
  page,
  backoffice,
}) => {
  const photo = await encodeFile(drawText(1240, 1754, 'white'), 'jpeg');
  const buffer = Buffer.concat([photo.buffer.subarray(0, -2), Buffer.from('\0\0SEFHSEFT')]);
  await draftLibraryPhoto(page, { ...photo, buffer });

  expect(await measurePicture(await sendDraft(page, backoffice))).toMatchObject({ width: 1240 });
});

for (const [name, alterPdf] of [
  ['is followed by 3 KB of HTML', (pdf) => Buffer.concat([pdf, Buffer.alloc(3000, '<p>OK</p>')])],
  ['ends in %%E', (pdf) => pdf.subarray(0, pdf.lastIndexOf('OF'))],
  ['has 1,023 bytes before its header', (pdf) => Buffer.concat([Buffer.alloc(1023, 'x'), pdf])],
]) {
  test(`a PDF that ${name} arrives unchanged`, async ({ page, files, backoffice }) => {
    const pdf = await files.createInvoicePdf();
    const buffer = alterPdf(pdf.buffer);
    await draftPdf(page, { ...pdf, buffer });

    expect((await sendDraft(page, backoffice)).equals(buffer)).toBe(true);
  });
}
