import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SAFE_AREA_INSETS = { top: 47, bottom: 20 };

function findChromium() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
}

function defineScreenshotProject(name, options) {
  return {
    name: `screenshots-${name}`,
    testDir: 'e2e/screenshots',
    timeout: 600_000,
    use: {
      deviceScaleFactor: 2,
      cameraImage: 'invoice',
      contextOptions: { reducedMotion: 'reduce' },
      ...options,
    },
  };
}

export default defineConfig({
  testMatch: '*.spec.mjs',
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    // No server listens here: e2e/support/preview.mjs answers the requests. A name under
    // .localhost is a secure context, which the camera and Web Crypto require.
    baseURL: 'http://tilia.localhost',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['camera', 'microphone'],
    actionTimeout: 45_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    defineScreenshotProject('light', { colorScheme: 'light', safeAreaInsets: SAFE_AREA_INSETS }),
    {
      ...defineScreenshotProject('dark', { colorScheme: 'dark', safeAreaInsets: SAFE_AREA_INSETS }),
      testIgnore: 'largeText.spec.mjs',
    },
    defineScreenshotProject('german-320', {
      locale: 'de-DE',
      viewport: { width: 320, height: 640 },
    }),
  ],
});
