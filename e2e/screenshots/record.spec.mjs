import { fillField, restartApp, setUpPin, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import {
  chooseFiles,
  getHeading,
  openTab,
  pressButton,
  pressButtonContaining,
  waitForCamera,
} from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import {
  failReads,
  openPerson,
  openSection,
  SAMPLE_TIME,
  signInWithSampleRecord,
  suspendReads,
} from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

const SAMPLE_ROWS = {
  vaccination: 'Tetanus',
  medicine: 'Budesonide',
  plan: 'Budesonide',
  doctorLetter: 'Lung function test',
  xray: 'Left wrist',
};

test.beforeEach(({ page }) => page.clock.setSystemTime(SAMPLE_TIME));

test('people and search', async ({ page, createPolicyholder }) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await openTab(page, 'Record');
  await captureScreen(page, 'record-people');
  await page.getByRole('searchbox').fill('tet');
  await captureScreen(page, 'record-search-results');
  await page.getByRole('searchbox').fill('insulin');
  await captureScreen(page, 'record-search-empty');
  await pressButton(page, 'common.clearSearch');

  await openPerson(page, 'Jonas');
  await openSection(page, 'vaccination');
  await captureScreen(page, 'record-vaccination-list-overdue');
  await pressButtonContaining(page, 'Tetanus');
  await captureScreen(page, 'record-vaccination-detail-overdue');
  await pressButton(page, 'common.back');
  await pressButton(page, 'record.sections.vaccination.add');
  await captureScreen(page, 'record-vaccination-editor-new');
  await pressButton(page, 'common.close');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');

  await openPerson(page, 'Mila');
  await captureScreen(page, 'record-person');
  await pressButton(page, 'record.addEntry');
  await captureScreen(page, 'record-person-add');
  await pressButton(page, 'common.close');
  await pressButton(page, 'common.edit');
  await captureScreen(page, 'record-person-editor');
  await pressButton(page, 'record.sections.person.delete');
  await captureScreen(page, 'record-person-delete');
});

test('the list, detail and editor of each section', async ({ page, createPolicyholder }) => {
  await signInWithSampleRecord(page, await createPolicyholder());
  await setNotificationPermission(page, 'granted');
  await openPerson(page, 'Mila');
  for (const [section, rowText] of Object.entries(SAMPLE_ROWS)) {
    await openSection(page, section);
    await captureScreen(page, `record-${section}-list`);
    await pressButtonContaining(page, rowText);
    await captureScreen(page, `record-${section}-detail`);
    await pressButton(page, 'common.edit');
    await captureScreen(page, `record-${section}-editor`);
    await pressButton(page, 'common.close');
    await pressButton(page, 'common.back');
    await pressButton(page, 'common.back');
  }

  await openSection(page, 'xray');
  await pressButtonContaining(page, SAMPLE_ROWS.xray);
  await pressButton(page, 'record.attachments.open');
  await captureScreen(page, 'record-xray-viewer');
  await pressButton(page, 'common.close');
  await pressButton(page, 'record.sections.xray.delete');
  await pressButton(page, 'common.delete');
  await captureScreen(page, 'record-xray-deleted');
});

test('a new record', async ({ page, createPolicyholder, files }) => {
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Record');
  await captureScreen(page, 'record-people-new');
  await openPerson(page, 'Hanna');
  await captureScreen(page, 'record-person-empty');
  await openSection(page, 'doctorLetter');
  await captureScreen(page, 'record-list-empty');
  await pressButton(page, 'record.sections.doctorLetter.add');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'record-editor-invalid');

  await fillField(page, 'record.fields.title', 'Physiotherapy report');
  await pressButton(page, 'record.attachments.add');
  await pressButton(page, 'media.takePhoto');
  await waitForCamera(page);
  await pressButton(page, 'media.shutter');
  await expect(page.getByRole('button', { name: translate('common.done') })).toBeEnabled();
  await captureScreen(page, 'record-editor-camera');
  await pressButton(page, 'common.done');
  await pressButton(page, 'record.attachments.add');
  await chooseFiles(page, 'media.attachPdf', [
    await files.createInvoicePdf({ name: 'Bericht.pdf', pageCount: 2 }),
    await files.createOversizedPdf(),
  ]);
  await expect(page.getByText('scan.pdf')).toBeVisible();
  await captureScreen(page, 'record-editor-file-refused');

  await restartApp(page);
  await openTab(page, 'Record');
  await captureScreen(page, 'record-people-draft');
  await pressButton(page, 'common.continue');
  await captureScreen(page, 'record-editor-draft');
});

test('an unreadable record', async ({ page, createPolicyholder }) => {
  await signIn(page, await createPolicyholder());
  await failReads(page, 'recordEntries');
  await restartApp(page);
  await openTab(page, 'Record');
  await expect(getHeading(page, translate('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'record-people-error');
});

test('a loading record', async ({ page, createPolicyholder }) => {
  await suspendReads(page, 'recordEntries');
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Record');
  await captureScreen(page, 'record-people-loading');
});

test('a phone without a contract', async ({ page }) => {
  await page.goto('/?rooted');
  await pressButton(page, 'auth.rooted.continue');
  await setUpPin(page);
  await openTab(page, 'Record');
  await captureScreen(page, 'record-people-without-self');
  await pressButton(page, 'record.self.add');
  await captureScreen(page, 'record-self-editor');
});
