import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createInvoiceJpeg } from './files.mjs';
import { renderDeskPhoto, renderPortrait } from '../../dev/documents/photos.mjs';

const RENDERERS = {
  invoice: async () => renderDeskPhoto((await createInvoiceJpeg()).buffer),
  giroCode: async () => renderDeskPhoto((await createInvoiceJpeg({ giroCode: true })).buffer),
  portrait: renderPortrait,
};

/** Returns the Chromium argument that replaces the fake camera's test pattern with a still image. */
export async function createCameraArgument(cameraImage, { project, workerIndex }) {
  const filePath = path.join(project.outputDir, `camera-${workerIndex}.mjpeg`);
  await mkdir(project.outputDir, { recursive: true });
  await writeFile(filePath, await RENDERERS[cameraImage]());
  return `--use-file-for-fake-video-capture=${filePath}`;
}

/** In a browser, expo-camera takes any webcam for a front camera and mirrors its image. */
export function disableCameraMirroring(page) {
  return page.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('video { transform: none !important; }');
    document.adoptedStyleSheets.push(styleSheet);
  });
}
