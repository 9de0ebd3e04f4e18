import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  DATA_DIRECTORY,
  MOBILE_DIRECTORY,
  resolvePackageBinary,
  ROOT_DIRECTORY,
} from '../../dev/stack/paths.mjs';
import { EXPO_ENVIRONMENT } from '../../dev/stack/settings.mjs';

const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'preview');
const FINGERPRINT_PATH = path.join(EXPORT_DIRECTORY, 'fingerprint');
const UNBUNDLED_NAME_PATTERN = /^(\..*|node_modules|dist|ios|android)$|\.(test\.js|md)$/;

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !UNBUNDLED_NAME_PATTERN.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(entryPath) : entryPath;
    });
}

function computeFingerprint() {
  const filePaths = [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...listSourceFiles(MOBILE_DIRECTORY),
    ...listSourceFiles(path.join(ROOT_DIRECTORY, 'dev')),
  ];
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Bundles dev/preview, unless the last export was made from the same source files. */
export async function exportPreview() {
  const fingerprint = computeFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint)
    return;

  console.log('Bundling the preview…');
  await promisify(execFile)(
    process.execPath,
    [
      [resolvePackageBinary('expo'), 'export', '--platform', 'web'],
      ['--no-minify', '--output-dir', EXPORT_DIRECTORY],
    ].flat(),
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}

/**
 * Serves the export to `context` from disk. Unlike a web server, this also works while the context
 * is offline, as an installed app starts in airplane mode.
 */
export async function installPreview(context, { baseURL, apiUrl, fontScale }) {
  // A page served from disk has no loopback address, so Chromium asks before it may call one.
  await context.grantPermissions(['local-network-access']);
  await context.addInitScript((globals) => Object.assign(globalThis, globals), {
    TILIA_API_URL: apiUrl,
    TILIA_FONT_SCALE: fontScale,
  });
  await context.route(`${baseURL}/**`, (route) => {
    const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
}
