import { addChildWithDueCheckup, getCheckupRow } from './support/checkups.mjs';
import { chooseFiles, openTab, pressButton, pressButtonContaining } from './support/controls.mjs';
import { createInvoicePdf } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { SAMPLE_TIME } from './support/record.mjs';
import { connectPhones, setOffline } from './support/sync.mjs';

test('a check-up done on one phone and dismissed on the other is done on both', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  const secondPage = (await createDevice()).page;
  const pages = [page, secondPage];
  for (const device of pages) await device.clock.setSystemTime(SAMPLE_TIME);
  await connectPhones(pages, await createPolicyholder());
  await addChildWithDueCheckup(page);
  await getCheckupRow(page, 'U9').click();
  await openTab(secondPage, 'Home');
  await secondPage.getByRole('button', { name: 'View', exact: true }).click();
  await setOffline(pages, true);

  await getCheckupRow(page, 'U9').click();
  await pressButtonContaining(page, 'Mark as done');
  await pressButton(page, 'record.attachments.add');
  await chooseFiles(page, 'media.attachPdf', [await createInvoicePdf({ name: 'U9.pdf' })]);
  await expect(page.getByText('U9.pdf')).toBeVisible();
  await pressButton(page, 'common.save');
  await getCheckupRow(secondPage, 'U9').click();
  await pressButtonContaining(secondPage, 'Dismiss');
  await expect(getCheckupRow(secondPage, 'U9')).toContainText('Dismissed');
  await setOffline(pages, false);

  for (const device of pages) {
    await expect(getCheckupRow(device, 'U9')).toContainText(/On 12\sJanuary.*PDF.*Done/);
  }
});
