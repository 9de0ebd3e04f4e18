import { signIn } from './support/app.mjs';
import { pickDateOrTime, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { addChild, openSection } from './support/record.mjs';

const MAX_TAPS_PER_DOSE = 3;
const MMR = 'Measles, mumps, rubella (MMR)';
const BOOKLET = [
  ['2017-06-16', 'Rotavirus'],
  ['2017-07-06', '6-in-1', 'Pneumococcal', 'Rotavirus', 'Meningococcal B'],
  ['2017-09-07', '6-in-1', 'Pneumococcal', 'Rotavirus', 'Meningococcal B'],
  ['2018-04-12', '6-in-1', 'Pneumococcal', MMR, 'Chickenpox (varicella)'],
  ['2018-05-14', 'Meningococcal B'],
  ['2018-08-09', MMR, 'Chickenpox (varicella)'],
  ['2022-06-02', 'Tetanus, diphtheria, whooping cough'],
  ['2023-03-06', 'TBE'],
  ['2023-04-17', 'TBE'],
  ['2024-02-05', 'TBE'],
];

/** Counts every click, and each date that is chosen in the picker as one more tap. */
function startTapCounter(page) {
  return page.evaluate(() => {
    globalThis.tapCount = 0;
    for (const type of ['click', 'change']) {
      document.addEventListener(type, () => (globalThis.tapCount += 1), { capture: true });
    }
  });
}

test('a booklet of 20 doses takes at most three taps a dose', async ({
  page,
  createPolicyholder,
}) => {
  await signIn(page, await createPolicyholder());
  await addChild(page, 'Mila');
  await openSection(page, 'vaccination');
  await startTapCounter(page);

  await pressButton(page, 'record.sections.vaccination.add');
  for (const [index, [date, vaccine, ...otherVaccines]] of BOOKLET.entries()) {
    if (index === 0) {
      await pickDateOrTime(page, /^Date/, date);
    } else {
      await page.getByLabel('Picker').fill(date);
      await pressButton(page, 'common.done');
    }
    await page.getByRole('button', { name: vaccine, exact: true }).click();
    for (const name of otherVaccines) await page.getByRole('checkbox', { name }).click();
    const isLast = index === BOOKLET.length - 1;
    await pressButton(page, isLast ? 'common.save' : 'record.vaccination.saveAndContinue');
  }

  await expect(page.getByRole('button', { name: /^TBE.*5 February 2024.*3 doses/ })).toBeVisible();
  const tapCount = await page.evaluate(() => globalThis.tapCount);
  await pressButton(page, 'common.back');
  await expect(page.getByRole('button', { name: /^Vaccinations.* 20$/ })).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(20 * MAX_TAPS_PER_DOSE);
});
