import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { enterPin, getHeadline, pressRow } from './app.mjs';
import { openTab, pressButton } from './controls.mjs';
import { waitForSharedFile } from './sharing.mjs';
import { findBackendPython } from '../../dev/stack/python.mjs';

const READER_PATH = path.join(import.meta.dirname, 'readZip.py');
const EXPORT_TIMEOUT_MS = 90_000;

export async function openExport(page) {
  await openTab(page, 'Profile');
  await pressRow(page, 'profile.export.label');
}

export async function startExport(page) {
  await pressButton(page, 'dataExport.introduction.start');
  await enterPin(page, 'dataExport.pin');
}

/** `outcome` is 'ready' or 'incomplete'. */
export const waitForExport = (page, outcome) =>
  expect(getHeadline(page, `dataExport.${outcome}`)).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });

/** Shares a ZIP and reads it with Python's zipfile. Returns `{ sha256, isPdf, text }` by path. */
export async function readSharedExport(page, buttonKey = 'dataExport.share') {
  const download = await waitForSharedFile(page, () => pressButton(page, buttonKey));
  const zipPath = await download.path();
  const { stdout } = await promisify(execFile)(await findBackendPython(), [READER_PATH, zipPath], {
    maxBuffer: Infinity,
  });
  return JSON.parse(stdout);
}
