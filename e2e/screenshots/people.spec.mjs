import { fillField, pressRow, signIn } from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { addChildWithReminder, deleteChildDuringEdit, getNoticeTitle } from '../support/people.mjs';
import { connectPhones } from '../support/sync.mjs';

test('merging people', async ({ page, createPolicyholder, captureScreen }) => {
  await signIn(page, await createPolicyholder());
  await addChildWithReminder(page, { allergies: 'Penicillin', dose: '5 ml' });
  await addChildWithReminder(page, { allergies: 'Hazelnuts', dose: '5 ml' });
  await captureScreen(page, 'people-merge-offer');
  await pressButton(page, 'people.merge.review');
  await captureScreen(page, 'people-merge-preview');
  await pressButton(page, 'people.merge.confirm');

  await addChildWithReminder(page, { allergies: '', dose: '2.5 ml' });
  await pressButton(page, 'people.merge.review');
  await captureScreen(page, 'people-merge-different-dosages');
});

test('the phone name and a restored child', async ({
  page,
  createDevice,
  createPolicyholder,
  captureScreen,
}) => {
  const { page: secondPage } = await createDevice();
  for (const device of [page, secondPage])
    await device.clock.setSystemTime('2027-01-12T07:55+01:00');
  await connectPhones([page, secondPage], await createPolicyholder());
  await captureScreen(page, 'people-profile');
  await pressRow(page, 'profile.deviceName.label');
  await fillField(page, 'profile.deviceName.label', 'Hanna’s phone with a much too long name');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'people-device-name-error');
  await fillField(page, 'profile.deviceName.label', 'Hanna’s phone');
  await captureScreen(page, 'people-device-name');
  await pressButton(page, 'common.save');

  await addChildWithReminder(page, { allergies: 'Penicillin', dose: '5 ml' });
  await expect(secondPage.getByRole('checkbox', { name: /Amoxicillin/ })).toBeVisible();
  await deleteChildDuringEdit([page, secondPage]);
  await expect(getNoticeTitle(page, 'people.restored.personTitle')).toBeVisible();
  await captureScreen(page, 'people-restored');
  await openTab(page, 'Home');
  await captureScreen(page, 'people-restored-home');
});
