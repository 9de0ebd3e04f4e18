import { fillField } from './support/app.mjs';
import { openTab, pressButton, pressButtonContaining } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { openPerson } from './support/record.mjs';
import { connectPhones, setOffline } from './support/sync.mjs';

async function enterAllergies(page, allergies) {
  await openPerson(page, 'Hanna');
  await pressButton(page, 'common.edit');
  await fillField(page, 'record.optionalFields.allergies', allergies);
  await pressButton(page, 'common.save');
  await expect(page.getByRole('button', { name: 'Add entry' })).toBeVisible();
}

test('allergies from two phones both show until one phone chooses', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  const { page: secondPage } = await createDevice();
  await connectPhones([page, secondPage], policyholder);
  const pages = [page, secondPage];
  await setOffline(pages, true);
  await enterAllergies(page, 'Penicillin');
  await enterAllergies(secondPage, 'Pollen');

  await setOffline(pages, false);
  await expect(secondPage.getByText('Pollen or Penicillin')).toBeVisible();
  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await pressButtonContaining(page, '1 entry changed on two phones');
  await page.getByRole('radio', { name: /^Penicillin/ }).click();
  await pressButton(page, 'record.conflict.keep');

  await expect(secondPage.getByText('Penicillin', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('Changed on two phones', { exact: true })).toBeHidden();
});
