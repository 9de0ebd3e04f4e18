import { getDoseCheckbox, openRemindersOnTwoPhones } from './support/doses.mjs';
import { expect, test } from './support/fixtures.mjs';

const getDoseRow = (page) => page.getByRole('button', { name: /^Cetirizine.*Mila · 20:00/ });

test('a dose marked offline and a minute later on another phone warns on both', async ({
  page,
  context,
  createDevice,
  createPolicyholder,
}) => {
  const { page: secondPage } = await createDevice();
  await openRemindersOnTwoPhones([page, secondPage], await createPolicyholder());
  await context.setOffline(true);
  await page.clock.setSystemTime('2027-01-12T20:07+01:00');
  await getDoseCheckbox(page, 'Cetirizine').click();
  await expect(getDoseRow(page)).toContainText('Not sent yet');
  await secondPage.clock.setSystemTime('2027-01-12T20:08+01:00');
  await getDoseCheckbox(secondPage, 'Cetirizine').click();

  await context.setOffline(false);

  for (const device of [page, secondPage]) {
    await expect(getDoseRow(device)).toContainText(
      /phone\)?: taken\s20:07\s.*phone\)?: taken\s20:08\sMay have been given twice$/,
    );
  }
});
