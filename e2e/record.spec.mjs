import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib';

import { restartApp, signIn } from './support/app.mjs';
import {
  getHeading,
  openTab,
  pressButton,
  pressButtonContaining,
  waitForCamera,
} from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  addChild,
  addMedicine,
  fillLetter,
  openNewEditor,
  openPerson,
  openSection,
  SAMPLE_TIME,
  signInWithSampleRecord,
} from './support/record.mjs';
import { waitForSharedFile } from './support/sharing.mjs';

test.beforeEach(({ page }) => page.clock.setSystemTime(SAMPLE_TIME));

test('the record works offline and survives a restart', async ({
  page,
  context,
  createPolicyholder,
  files,
}) => {
  await signIn(page, await createPolicyholder());
  await context.setOffline(true);
  await addChild(page, 'Zoë');
  await fillLetter(page, 'Spirometry', await files.createInvoicePdf({ name: 'Dr. Weiß.pdf' }));
  await pressButton(page, 'common.save');
  await expect(getHeading(page, 'Spirometry')).toBeVisible();

  await restartApp(page);
  await openPerson(page, 'Zoë');
  await pressButtonContaining(page, 'Spirometry');

  await expect(page.getByRole('button', { name: 'Dr. Weiß.pdf' })).toBeVisible();
});

test('no request carries the record', async ({ page, createPolicyholder, endpoints }) => {
  await signIn(page, await createPolicyholder());
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

  await addChild(page, 'Wilhelmine');
  await addMedicine(page, 'Budesonide');
  await restartApp(page);

  await expect.poll(() => requests.join()).toContain(endpoints.apiUrl);
  expect(requests.join()).not.toMatch(/Wilhelmine|Budesonide/);
});

test('a draft with its file is restored after a kill', async ({
  page,
  createPolicyholder,
  files,
}) => {
  await signIn(page, await createPolicyholder());
  await openPerson(page, 'Hanna');
  await fillLetter(
    page,
    'Blood test',
    await files.createInvoicePdf({ name: 'lab.pdf', pageCount: 2 }),
  );
  await pressButtonContaining(page, 'lab.pdf');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Record');
  await pressButton(page, 'common.continue');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Blood test');
  await pressButtonContaining(page, 'lab.pdf');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('a 25 MB PDF is refused and the input stays', async ({ page, createPolicyholder, files }) => {
  await signIn(page, await createPolicyholder());
  await openPerson(page, 'Hanna');

  await fillLetter(page, 'Scan', await files.createOversizedPdf());

  await expect(page.getByText('This PDF is larger than 20 MB')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Scan');
});

test('a vaccination takes several photographed pages', async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await openPerson(page, 'Hanna');
  await openNewEditor(page, 'vaccination');
  await pressButtonContaining(page, 'TBE');

  await pressButton(page, 'record.attachments.add');
  await pressButton(page, 'media.takePhoto');
  await waitForCamera(page);
  await pressButton(page, 'media.shutter');
  await pressButton(page, 'media.shutter');
  await pressButton(page, 'common.done');
  await pressButton(page, 'common.save');

  await expect(getHeading(page, 'TBE')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d/ })).toHaveCount(2);
});

test('recording the next dose clears an overdue vaccination', async ({
  page,
  createPolicyholder,
}) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await openPerson(page, 'Jonas');
  await openSection(page, 'vaccination');
  await pressButtonContaining(page, 'Overdue');

  await pressButton(page, 'record.vaccination.addNextDose');
  await pressButton(page, 'common.save');
  await pressButton(page, 'common.back');

  await expect(page.getByText('Next dose given')).toBeVisible();
  await expect(page.getByText(/^(1\so|O)verdue$/).filter({ visible: true })).toHaveCount(0);
});

test('the summary is shared as a named PDF', async ({ page, createPolicyholder }) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await openPerson(page, 'Mila');

  const download = await waitForSharedFile(page, () => pressButton(page, 'record.sharePdf'));

  expect(download.suggestedFilename()).toBe('health-summary.pdf');
  expect((await PDFDocument.load(await readFile(await download.path()))).getPageCount()).toBe(1);
});
