// A page is a function that draws on a canvas context, in points, on A4.
import { createCanvas, GlobalFonts, PDFDocument } from '@napi-rs/canvas';

import { FONT_PATHS } from './fonts.mjs';

export const PAGE = { width: 595, height: 842, left: 60, right: 535 };
export const COLORS = { text: '#16201C', muted: '#59615B', rule: '#D5D5CF', brand: '#1F5C45' };

const JPEG_SCALE = 1.8;
const JPEG_QUALITY = 80;

for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
  GlobalFonts.registerFromPath(fontPath, name);
}

const euroFormat = new Intl.NumberFormat('de-DE', { style: 'currency', currency: 'EUR' });
const dateFormat = new Intl.DateTimeFormat('de-DE', { dateStyle: 'medium' });

export const formatCents = (cents) => euroFormat.format(cents / 100);
export const formatDate = (date) => dateFormat.format(date);

export function drawText(context, text, x, y, style = {}) {
  const { size = 10, font = 'body', color = COLORS.text, align = 'left', maxWidth } = style;
  context.font = `${size}px ${font}`;
  context.fillStyle = color;
  context.textAlign = align;
  context.fillText(text, x, y, maxWidth ?? PAGE.right - PAGE.left);
}

export function drawLines(context, lines, x, y, style) {
  lines.forEach((line, index) => drawText(context, line, x, y + index * 15, style));
}

export function drawRule(context, y, color = COLORS.rule) {
  context.fillStyle = color;
  context.fillRect(PAGE.left, y, PAGE.right - PAGE.left, 0.7);
}

export function renderPdf(pages, name) {
  const document = new PDFDocument();
  for (const drawPage of pages) {
    drawPage(document.beginPage(PAGE.width, PAGE.height));
    document.endPage();
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(document.close()) };
}

export async function renderJpeg(drawPage, name) {
  const canvas = createCanvas(PAGE.width * JPEG_SCALE, PAGE.height * JPEG_SCALE);
  const context = canvas.getContext('2d');
  context.scale(JPEG_SCALE, JPEG_SCALE);
  const lighting = context.createLinearGradient(0, 0, PAGE.width, PAGE.height);
  lighting.addColorStop(0, '#FFFFFF');
  lighting.addColorStop(1, '#F1EFE9');
  context.fillStyle = lighting;
  context.fillRect(0, 0, PAGE.width, PAGE.height);
  drawPage(context);
  return { name, mimeType: 'image/jpeg', buffer: await canvas.encode('jpeg', JPEG_QUALITY) };
}
