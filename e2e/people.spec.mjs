import { fillField, pressRow } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { addChildWithReminder, deleteChildDuringEdit, getNoticeTitle } from './support/people.mjs';
import { openPerson } from './support/record.mjs';
import { connectPhones, setOffline } from './support/sync.mjs';

let pages;

test.beforeEach(async ({ page, createDevice, createPolicyholder }) => {
  pages = [page, (await createDevice()).page];
  for (const device of pages) await device.clock.setSystemTime('2027-01-12T07:55+01:00');
  await connectPhones(pages, await createPolicyholder());
});

test('a child entered on both phones is merged on both', async () => {
  await setOffline(pages, true);
  await addChildWithReminder(pages[0], { allergies: 'Penicillin', dose: '5 ml' });
  await addChildWithReminder(pages[1], { allergies: 'Nuts', dose: '5ml' });
  await setOffline(pages, false);
  await expect(getNoticeTitle(pages[1], 'people.merge.title')).toBeVisible();

  await pressButton(pages[0], 'people.merge.review');
  await pressButton(pages[0], 'people.merge.confirm');

  await expect(getNoticeTitle(pages[1], 'people.merge.title')).toBeHidden();
  await openTab(pages[1], 'Home');
  await expect(pages[1].getByRole('checkbox', { name: /Amoxicillin/ })).toHaveCount(1);
  await openPerson(pages[1], 'Mila');
  await expect(pages[1].getByText(/Penicillin\s+Nuts|Nuts\s+Penicillin/)).toBeVisible();
});

test('a child deleted during an edit is announced by phone name until it is kept', async () => {
  await pressRow(pages[0], 'profile.deviceName.label');
  await fillField(pages[0], 'profile.deviceName.label', 'Hanna’s phone');
  await pressButton(pages[0], 'common.save');
  await addChildWithReminder(pages[0], { allergies: 'Penicillin', dose: '5 ml' });
  await expect(pages[1].getByRole('checkbox', { name: /Amoxicillin/ })).toBeVisible();

  await deleteChildDuringEdit(pages);

  for (const device of pages) {
    await expect(device.getByText(/Deleted on “Hanna’s phone”/).first()).toBeVisible();
  }
  await pressButton(pages[1], 'people.restored.keep');
  await expect(getNoticeTitle(pages[0], 'people.restored.personTitle')).toBeHidden();
});
