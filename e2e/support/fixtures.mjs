// The `test` that every spec imports. dev/README.md describes its fixtures.
/* eslint no-empty-pattern: [error, { allowObjectPatternsAsParameters: true }] */
import { randomInt } from 'node:crypto';

import { test as baseTest } from '@playwright/test';

import { createCameraArgument, disableCameraMirroring } from './camera.mjs';
import { captureScreen } from './captureScreen.mjs';
import {
  createInvoiceJpeg,
  createInvoicePdf,
  createOversizedPdf,
  createProtectedPdf,
} from './files.mjs';
import { installPreview } from './preview.mjs';
import { createBackofficeClient } from '../../dev/clients/backoffice.mjs';
import { createMailClient } from '../../dev/clients/mail.mjs';
import { createPartnerClient } from '../../dev/clients/partner.mjs';
import { activateAccount, registerPolicyholder } from '../../dev/clients/policyholder.mjs';
import { FULL_ACCOUNT, PASSWORD } from '../../dev/seed/contracts.mjs';
import { seedHistory } from '../../dev/seed/seed.mjs';

export { expect } from '@playwright/test';

// Calls and redemptions stay open until the test ends them, however slow the machine is.
const TEST_SCENARIO = { callSeconds: 3600, redemptionSeconds: 3600 };

const generateDigits = () => randomInt(1000, 10_000);

async function emulateSafeArea(page, insets) {
  if (!insets) return;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend({
  safeAreaInsets: [null, { option: true }],
  fontScale: [null, { option: true }],
  cameraImage: [null, { option: true, scope: 'worker' }],

  // The dates that a test computes must fall on the same day as those of the page.
  processTimeZone: [
    async ({}, provide, { project }) => {
      process.env.TZ = project.use.timezoneId;
      await provide(process.env.TZ);
    },
    { auto: true, scope: 'worker' },
  ],

  launchOptions: async ({ launchOptions, cameraImage }, provide, workerInfo) => {
    const cameraArguments = cameraImage
      ? [await createCameraArgument(cameraImage, workerInfo)]
      : [];
    await provide({ ...launchOptions, args: [...launchOptions.args, ...cameraArguments] });
  },

  endpoints: async ({}, provide, testInfo) => {
    await provide(JSON.parse(process.env.TILIA_STACK_ENDPOINTS)[testInfo.parallelIndex]);
  },

  context: async ({ context, baseURL, endpoints, fontScale }, provide) => {
    await installPreview(context, { baseURL, apiUrl: endpoints.apiUrl, fontScale });
    await provide(context);
  },

  page: async ({ page, cameraImage, safeAreaInsets }, provide) => {
    if (['invoice', 'giroCode'].includes(cameraImage)) await disableCameraMirroring(page);
    await emulateSafeArea(page, safeAreaInsets);
    await provide(page);
  },

  createDevice: async ({ browser, baseURL, endpoints, safeAreaInsets }, provide) => {
    const contexts = [];
    await provide(async ({ apiUrl = endpoints.apiUrl, ...options } = {}) => {
      // The test runner applies the project's options to every new context.
      const context = await browser.newContext(options);
      contexts.push(context);
      await installPreview(context, { baseURL, apiUrl });
      const page = await context.newPage();
      await emulateSafeArea(page, safeAreaInsets);
      return { context, page };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  backoffice: async ({ endpoints }, provide) => {
    await provide(createBackofficeClient(endpoints));
  },

  mail: async ({ endpoints }, provide) => {
    await provide(createMailClient(endpoints));
  },

  partner: [
    async ({ endpoints }, provide) => {
      const partner = createPartnerClient(endpoints);
      await partner.reset();
      await partner.updateScenario(TEST_SCENARIO);
      await provide(partner);
    },
    { auto: true },
  ],

  createContract: async ({ backoffice }, provide) => {
    await provide(async ({ contractType = 'full', ...overrides } = {}) => {
      const contract = {
        ...FULL_ACCOUNT.contract,
        policyNumber: `KV ${generateDigits()} ${generateDigits()}`,
        contractType,
        telemedEligible: contractType === 'full',
        ...overrides,
      };
      await backoffice.putContract(contract);
      return contract;
    });
  },

  createPolicyholder: async ({ endpoints, createContract }, provide) => {
    await provide(async (overrides) => {
      const contract = await createContract(overrides);
      const letter = await registerPolicyholder(endpoints, contract);
      const client = await activateAccount(endpoints, letter, PASSWORD);
      return {
        ...contract,
        ...client,
        userId: letter.userId,
        password: PASSWORD,
        email: `hanna.${generateDigits()}${generateDigits()}@example.org`,
      };
    });
  },

  createSeededPolicyholder: async ({ endpoints, createPolicyholder, locale, page }, provide) => {
    await provide(async (overrides) => {
      const policyholder = await createPolicyholder(overrides);
      await seedHistory(endpoints, policyholder, {
        language: new Intl.Locale(locale).language,
        now: await page.evaluate(() => new Date()),
      });
      return policyholder;
    });
  },

  files: { createInvoicePdf, createInvoiceJpeg, createOversizedPdf, createProtectedPdf },

  captureScreen: async ({}, provide) => {
    await provide(captureScreen);
  },
});
