// Renders the app icons and splash images from mobile/assets/logo.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { MOBILE_DIRECTORY } from '../stack/paths.mjs';

const readText = (filePath) => readFileSync(path.join(MOBILE_DIRECTORY, filePath), 'utf8');

const logoSvg = readText('assets/logo.svg');
const { light, dark } = JSON.parse(readText('src/constants/colors.json'));

const IMAGES = [
  { name: 'icon', size: 1024, logoScale: 0.62, color: light.onHero, hasBackground: true },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', size: 1024, logoScale: 0.44, color: light.onHero },
  { name: 'notification-icon', size: 96, logoScale: 0.92, color: light.paperWhite },
  { name: 'splash-light', size: 512, logoScale: 1, color: light.brand },
  { name: 'splash-dark', size: 512, logoScale: 1, color: dark.brand },
];

for (const { name, size, logoScale, color, hasBackground } of IMAGES) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (hasBackground) {
    const gradient = context.createLinearGradient(0, 0, size, size);
    gradient.addColorStop(0, light.heroStart);
    gradient.addColorStop(1, light.heroEnd);
    context.fillStyle = gradient;
    context.fillRect(0, 0, size, size);
  }
  const logoSize = Math.round(size * logoScale);
  const sizedSvg = logoSvg
    .replace('currentColor', color)
    .replace('<svg ', `<svg width="${logoSize}" height="${logoSize}" `);
  const offset = (size - logoSize) / 2;
  context.drawImage(await loadImage(Buffer.from(sizedSvg)), offset, offset);
  writeFileSync(path.join(MOBILE_DIRECTORY, `assets/${name}.png`), await canvas.encode('png'));
}
