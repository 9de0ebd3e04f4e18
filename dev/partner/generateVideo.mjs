// Draws room/exercise.mp4, the video of a completed visit. Needs ffmpeg on PATH.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { drawText } from '../documents/drawing.mjs';

const WIDTH = 640;
const HEIGHT = 360;
const FRAME_RATE = 20;
const PHASE_SECONDS = 4;
const CIRCLES = [
  { scale: 1.5, color: '#EAEFE4' },
  { scale: 1.25, color: '#DFEBDC' },
  { scale: 1, color: '#1F5C45' },
];

function renderFrame(seconds) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = '#F6F3EC';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  const radius = 82 - 26 * Math.cos((Math.PI * seconds) / PHASE_SECONDS);
  for (const { scale, color } of CIRCLES) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(WIDTH / 2, HEIGHT / 2, radius * scale, 0, 2 * Math.PI);
    context.fill();
  }
  const count = String(Math.floor(seconds % PHASE_SECONDS) + 1);
  const style = { size: 56, font: 'heading', color: '#F7F4EA', align: 'center' };
  drawText(context, count, WIDTH / 2, HEIGHT / 2 + 19, style);
  return canvas.toBuffer('image/png');
}

const frameCount = 2 * PHASE_SECONDS * FRAME_RATE;
const frames = Array.from({ length: frameCount }, (_, index) => renderFrame(index / FRAME_RATE));

execFileSync(
  'ffmpeg',
  [
    ['-y', '-loglevel', 'error', '-f', 'image2pipe', '-framerate', String(FRAME_RATE), '-i', '-'],
    ['-codec:v', 'libx264', '-crf', '26', '-pix_fmt', 'yuv420p', '-movflags', '+faststart'],
    path.join(import.meta.dirname, 'room/exercise.mp4'),
  ].flat(),
  { input: Buffer.concat(frames) },
);
