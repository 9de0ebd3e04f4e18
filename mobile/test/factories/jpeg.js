import { createCanvas } from '@napi-rs/canvas';

/** Returns a baseline JPEG with detail in every block. It ends with the marker FFD9. */
export function buildJpeg({ width = 203, height = 117, quality = 90 } = {}) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  for (let x = 0; x < width; x += 3) {
    context.fillStyle = `hsl(${x * 37} 90% 50%)`;
    context.fillRect(x, (x * 7) % 5, 2, height);
  }
  return new Uint8Array(canvas.encodeSync('jpeg', quality));
}
